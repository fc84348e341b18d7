ALTER TABLE users ADD COLUMN group_add_policy text NOT NULL DEFAULT 'everyone'
	CHECK (group_add_policy IN ('everyone', 'messaged', 'nobody'));

CREATE TABLE blocks (
	blocker_id uuid NOT NULL REFERENCES users,
	blocked_id uuid NOT NULL REFERENCES users,
	-- Equals `conversations.direct_key` for the same pair.
	direct_key text GENERATED ALWAYS AS (
		least(blocker_id, blocked_id)::text || ':' || greatest(blocker_id, blocked_id)::text
	) STORED,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (direct_key);

-- The one block rule: a block by either user stops contact in both directions.
CREATE FUNCTION is_blocked(user_id uuid, other_user_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((user_id, other_user_id), (other_user_id, user_id)));

-- The direct conversations of blocked pairs. Unlike a function, a view is inlined into the batched message insert.
CREATE VIEW blocked_conversations AS SELECT conversations.id FROM conversations JOIN blocks USING (direct_key);

-- The one receipt rule: read state is revealed only when both the member and the viewer share theirs,
-- and never in the direct conversation of a blocked pair.
CREATE FUNCTION visible_receipts(viewer_id uuid)
RETURNS TABLE (conversation_id uuid, user_id uuid, joined_sequence integer, delivered_sequence integer, read_sequence integer)
LANGUAGE sql STABLE AS $$
	SELECT memberships.conversation_id, memberships.user_id,
		CASE conversations.type WHEN 'group' THEN memberships.joined_sequence ELSE 0 END, memberships.delivered_sequence,
		CASE
			WHEN member.read_receipts AND viewer.read_receipts
				AND (SELECT count(*) = 0 FROM blocks WHERE direct_key = conversations.direct_key)
			THEN memberships.read_sequence ELSE 0
		END
	FROM memberships
	JOIN conversations ON conversations.id = memberships.conversation_id AND conversations.type <> 'channel'
	JOIN users member ON member.id = memberships.user_id
	JOIN users viewer ON viewer.id = viewer_id
	WHERE memberships.user_id <> viewer_id
$$;

CREATE TABLE reports (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	reporter_id uuid NOT NULL REFERENCES users,
	target_type text NOT NULL CHECK (target_type IN ('user', 'message', 'assistant_reply')),
	reported_user_id uuid REFERENCES users,
	-- No foreign key: a report outlives its message.
	message_id uuid,
	-- The text of the message or assistant reply when it was reported.
	content text,
	reason text NOT NULL,
	details text NOT NULL,
	created_at timestamptz NOT NULL
);
