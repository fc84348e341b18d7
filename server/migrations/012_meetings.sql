CREATE TABLE meetings (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	host_id uuid NOT NULL REFERENCES users,
	title text NOT NULL,
	start_at timestamptz NOT NULL,
	duration_min integer NOT NULL,
	allow_recording boolean NOT NULL,
	link_code text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
	state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'live', 'ended', 'cancelled')),
	-- The start time that a reminder was sent for, so that a moved meeting is reminded again.
	reminded_start_at timestamptz,
	started_at timestamptz,
	time_limit_at timestamptz,
	is_near_time_limit boolean NOT NULL DEFAULT false,
	empty_since timestamptz,
	-- Also set when the meeting is cancelled or never starts.
	ended_at timestamptz,
	recording_started_at timestamptz,
	recording_state text CHECK (recording_state IN ('processing', 'ready', 'failed')),
	recording_media_id uuid,
	summary_state text CHECK (summary_state IN ('processing', 'ready', 'failed', 'no_speech', 'unavailable')),
	summary text,
	decisions text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON meetings (host_id);
CREATE INDEX ON meetings (state, start_at);
CREATE INDEX ON meetings (id) WHERE summary_state = 'processing';
CALL add_media_reference('meetings', 'recording_media_id');

CREATE TABLE meeting_members (
	meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	sequence bigint GENERATED ALWAYS AS IDENTITY,
	role text NOT NULL CHECK (role IN ('host', 'invitee', 'guest')),
	response text NOT NULL CHECK (response IN ('pending', 'accepted', 'declined')),
	admission text NOT NULL DEFAULT 'admitted' CHECK (admission IN ('waiting', 'admitted', 'denied')),
	has_joined boolean NOT NULL DEFAULT false,
	PRIMARY KEY (meeting_id, user_id)
);
CREATE INDEX ON meeting_members (user_id);

-- The one access rule: a meeting is open to its admitted members, unless they and the host have blocked each other.
CREATE VIEW meeting_viewers AS
SELECT meeting_members.*, role <> 'guest' AS can_open_results
FROM meeting_members JOIN meetings ON meetings.id = meeting_id
WHERE admission = 'admitted' AND NOT is_blocked(host_id, user_id);

CREATE TABLE meeting_screen_shares (
	meeting_id uuid NOT NULL,
	user_id uuid NOT NULL,
	started_at timestamptz NOT NULL,
	ended_at timestamptz,
	FOREIGN KEY (meeting_id, user_id) REFERENCES meeting_members ON DELETE CASCADE
);
CREATE INDEX ON meeting_screen_shares (meeting_id);

-- The SFU names a recorded file after its feed, and a room remembers only each participant's current feed.
CREATE TABLE meeting_feeds (
	feed_id uuid PRIMARY KEY,
	meeting_id uuid NOT NULL,
	user_id uuid NOT NULL,
	FOREIGN KEY (meeting_id, user_id) REFERENCES meeting_members ON DELETE CASCADE
);
CREATE INDEX ON meeting_feeds (meeting_id);

CREATE FUNCTION record_meeting_feed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO meeting_feeds (feed_id, meeting_id, user_id)
	SELECT NEW.feed_id, meeting_id, user_id FROM meeting_members WHERE meeting_id = NEW.room_id AND user_id = NEW.user_id;
	RETURN NULL;
END
$$;

CREATE TRIGGER record_meeting_feed AFTER UPDATE OF feed_id ON media_room_members
	FOR EACH ROW WHEN (NEW.feed_id IS NOT NULL AND NEW.feed_id IS DISTINCT FROM OLD.feed_id)
	EXECUTE FUNCTION record_meeting_feed();

-- The parts of a recording, until the meeting has ended and they are joined.
CREATE TABLE meeting_segments (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
	started_at timestamptz NOT NULL,
	-- Null while the SFU is writing the segment.
	ended_at timestamptz,
	-- Null until the segment is composed.
	duration_ms integer
);
CREATE INDEX ON meeting_segments (meeting_id);

CREATE TABLE meeting_transcript_lines (
	id uuid PRIMARY KEY,
	meeting_id uuid NOT NULL,
	speaker_id uuid NOT NULL,
	offset_ms integer NOT NULL,
	-- Null while the line's audio waits in storage for transcription.
	text text,
	FOREIGN KEY (meeting_id, speaker_id) REFERENCES meeting_members ON DELETE CASCADE
);
CREATE INDEX ON meeting_transcript_lines (meeting_id, offset_ms);

CREATE TABLE meeting_action_items (
	id uuid PRIMARY KEY,
	meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
	sequence bigint GENERATED ALWAYS AS IDENTITY,
	title text NOT NULL,
	owner_id uuid REFERENCES users,
	deadline date
);
CREATE INDEX ON meeting_action_items (meeting_id);
CREATE INDEX ON meeting_action_items (owner_id);
