ALTER TABLE users ADD COLUMN assistant_consent boolean NOT NULL DEFAULT false;

-- The current quota period. The first reservation after reset_at starts the next one.
CREATE TABLE assistant_usage (
	user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
	-- Includes replies in progress.
	used_count integer NOT NULL CHECK (used_count >= 0),
	-- Each counted reply adds one, and each summary spends one.
	summary_credit_count integer NOT NULL DEFAULT 0 CHECK (summary_credit_count >= 0),
	reset_at timestamptz NOT NULL
);

-- A hash by which a device recognises the user's key. The key itself never reaches the server.
CREATE TABLE assistant_keys (
	user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
	fingerprint text NOT NULL
);

CREATE TABLE assistant_threads (
	id uuid PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES assistant_keys ON DELETE CASCADE,
	encrypted_topic text NOT NULL,
	encrypted_context text,
	updated_at timestamptz NOT NULL
);
CREATE INDEX ON assistant_threads (user_id);

CREATE TABLE assistant_messages (
	thread_id uuid NOT NULL REFERENCES assistant_threads ON DELETE CASCADE,
	id uuid NOT NULL,
	sequence bigint GENERATED ALWAYS AS IDENTITY,
	role text NOT NULL CHECK (role IN ('user', 'assistant')),
	ciphertext text NOT NULL,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (thread_id, id)
);
CREATE INDEX ON assistant_messages (thread_id, sequence);
