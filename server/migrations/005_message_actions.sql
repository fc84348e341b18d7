-- `poll` holds the question, options and settings, so that a poll is written by the one batched insert.
ALTER TABLE messages ADD poll jsonb, ADD poll_closed boolean NOT NULL DEFAULT false;
CREATE INDEX ON messages (conversation_id, sequence) WHERE pinned;

CREATE TABLE reactions (
	message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	emoji_code text NOT NULL,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (message_id, user_id)
);

CREATE TABLE poll_votes (
	message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	option_index integer NOT NULL,
	PRIMARY KEY (message_id, user_id, option_index)
);
