CREATE TABLE conversations (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	type text NOT NULL CHECK (type IN ('direct', 'group', 'channel')),
	title text,
	owner_id uuid NOT NULL REFERENCES users,
	-- Both user ids in ascending order, so that a pair has one direct conversation.
	direct_key text UNIQUE,
	disappear_seconds integer,
	-- Incremented under the row lock, which makes its values gap-free and commit-ordered.
	last_change_id integer NOT NULL DEFAULT 0,
	created_at timestamptz NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE memberships (
	conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	role text NOT NULL CHECK (role IN ('owner', 'admin', 'member', 'subscriber')),
	-- The first sequence that the member may see: 0 in channels, and in a direct conversation until they delete it.
	joined_sequence integer NOT NULL DEFAULT 0,
	delivered_sequence integer NOT NULL DEFAULT 0,
	read_sequence integer NOT NULL DEFAULT 0,
	cache_version integer NOT NULL DEFAULT 0,
	muted boolean NOT NULL DEFAULT false,
	pinned boolean NOT NULL DEFAULT false,
	-- An empty direct conversation is listed only for a member who opened it.
	has_opened boolean NOT NULL DEFAULT false,
	-- Posting in a direct conversation reveals the member's presence to the other member.
	has_posted boolean NOT NULL DEFAULT false,
	joined_at timestamptz NOT NULL,
	PRIMARY KEY (conversation_id, user_id)
) WITH (fillfactor = 80);
CREATE INDEX ON memberships (user_id);

CREATE TABLE messages (
	id uuid PRIMARY KEY,
	conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
	-- No foreign key: the insert reads the sender's membership, and user rows are never deleted.
	sender_id uuid NOT NULL,
	client_id uuid NOT NULL,
	sequence integer NOT NULL,
	change_id integer NOT NULL,
	kind text NOT NULL,
	body text,
	media_id uuid,
	-- No foreign keys: the referenced message may expire first.
	reply_to_id uuid,
	forwarded_from_id uuid,
	pinned boolean NOT NULL DEFAULT false,
	deleted boolean NOT NULL DEFAULT false,
	expires_at timestamptz,
	edited_at timestamptz,
	created_at timestamptz NOT NULL,
	UNIQUE (conversation_id, sequence),
	UNIQUE (sender_id, client_id)
);
-- Sync finds unchanged rows by sequence, so a new message adds no entry to this index.
CREATE INDEX ON messages (conversation_id, change_id) WHERE change_id > sequence;

-- "Delete for me".
CREATE TABLE hidden_messages (
	message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	PRIMARY KEY (message_id, user_id)
);

-- The one visibility rule. Every query that returns message content to a user selects from it.
-- The planner inlines the body, so the caller's conditions still use the indexes.
CREATE FUNCTION visible_messages(viewer_id uuid, viewed_at timestamptz) RETURNS SETOF messages
LANGUAGE sql STABLE AS $$
	SELECT messages.*
	FROM messages
	JOIN memberships ON memberships.conversation_id = messages.conversation_id AND memberships.user_id = viewer_id
	WHERE messages.sequence >= memberships.joined_sequence
		AND (messages.expires_at IS NULL OR messages.expires_at > viewed_at)
		AND NOT EXISTS (SELECT FROM hidden_messages WHERE message_id = messages.id AND user_id = viewer_id)
$$;
