ALTER TABLE conversations ADD COLUMN description text NOT NULL DEFAULT '';

-- Orders members by seniority, also when one request added several.
ALTER TABLE memberships ADD COLUMN join_order bigint GENERATED ALWAYS AS IDENTITY;

-- Set when `kind` is 'system'. It holds user ids and never names.
ALTER TABLE messages ADD COLUMN system_event jsonb;

CREATE TABLE invite_links (
	conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
	code text NOT NULL UNIQUE
);

-- Users whom an admin removed. An invite link does not admit them until an admin adds them again.
CREATE TABLE removed_members (
	conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	PRIMARY KEY (conversation_id, user_id)
);
