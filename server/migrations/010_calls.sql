CREATE TABLE media_rooms (
	-- The id of the call or meeting that owns the room.
	id uuid PRIMARY KEY,
	-- The Janus instance that carries the room's media.
	sfu_url text NOT NULL
);

-- A row admits one device of one user to a room.
CREATE TABLE media_room_members (
	room_id uuid NOT NULL REFERENCES media_rooms ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	-- No foreign key: the row must outlive a sign-out, so that the room's owner notices the absence.
	session_id uuid NOT NULL,
	feed_id uuid UNIQUE,
	is_publishing boolean NOT NULL DEFAULT false,
	is_muted boolean NOT NULL DEFAULT false,
	is_camera_on boolean NOT NULL DEFAULT false,
	admitted_at timestamptz NOT NULL,
	absent_since timestamptz,
	PRIMARY KEY (room_id, user_id)
);
CREATE INDEX ON media_room_members (user_id);

CREATE TABLE calls (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	-- No foreign key: a call that is live when its group is deleted must still be ended.
	conversation_id uuid NOT NULL,
	-- The group's title when the call started. Null in a direct conversation.
	group_title text,
	caller_id uuid NOT NULL REFERENCES users,
	kind text NOT NULL CHECK (kind IN ('voice', 'video')),
	state text NOT NULL DEFAULT 'ringing' CHECK (state IN ('ringing', 'active', 'ended', 'missed', 'declined')),
	version integer NOT NULL DEFAULT 0,
	started_at timestamptz NOT NULL,
	answered_at timestamptz,
	ended_at timestamptz
);
CREATE UNIQUE INDEX calls_live_conversation_key ON calls (conversation_id) WHERE ended_at IS NULL;

CREATE TABLE call_participants (
	call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	state text NOT NULL CHECK (state IN ('ringing', 'joined', 'left', 'declined', 'missed', 'busy')),
	inviter_id uuid REFERENCES users,
	ring_expires_at timestamptz,
	joined_at timestamptz,
	left_at timestamptz,
	PRIMARY KEY (call_id, user_id)
);
CREATE INDEX ON call_participants (user_id, state);

-- The one access rule: a group's call is open to its current members, any other call to its participants.
CREATE FUNCTION visible_calls(viewer_id uuid) RETURNS SETOF calls
LANGUAGE sql STABLE AS $$
	SELECT calls.* FROM calls JOIN memberships USING (conversation_id)
	WHERE group_title IS NOT NULL AND user_id = viewer_id
	UNION ALL
	SELECT calls.* FROM calls JOIN call_participants ON call_id = calls.id
	WHERE group_title IS NULL AND user_id = viewer_id
$$;
