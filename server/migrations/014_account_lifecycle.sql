ALTER TABLE sessions ADD device_name text;

ALTER TABLE users
	ADD language_preference text NOT NULL DEFAULT 'system',
	ADD system_language text NOT NULL DEFAULT 'en',
	ADD suspended_at timestamptz,
	-- Set by the final erasure pass of a deleted account.
	ADD erased_at timestamptz;
ALTER TABLE users ADD language text
	GENERATED ALWAYS AS (coalesce(nullif(language_preference, 'system'), system_language)) STORED;
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL AND erased_at IS NULL;

-- Every deleted account has the empty username.
ALTER TABLE users DROP CONSTRAINT users_username_key;
CREATE UNIQUE INDEX users_username_key ON users (username) WHERE deleted_at IS NULL;

-- Account deletion clears `direct_key`, and such a conversation refuses contact as a blocked one does.
CREATE OR REPLACE VIEW blocked_conversations AS
SELECT conversations.id FROM conversations LEFT JOIN blocks USING (direct_key)
WHERE conversations.type = 'direct' AND (blocks.blocker_id IS NOT NULL OR conversations.direct_key IS NULL);

-- For erasure and export.
CREATE INDEX ON messages (forwarded_from_id) WHERE forwarded_from_id IS NOT NULL;
CREATE INDEX ON reactions (user_id);
CREATE INDEX ON poll_votes (user_id);
CREATE INDEX ON hidden_messages (user_id);
