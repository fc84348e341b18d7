-- What remains of an expired or cleared message, so that a late retry of its send is still a duplicate.
CREATE TABLE message_tombstones (
	sender_id uuid NOT NULL,
	client_id uuid NOT NULL,
	sent_on date NOT NULL,
	PRIMARY KEY (sender_id, client_id)
);
CREATE INDEX ON message_tombstones (sent_on);

-- A deleted conversation refuses every send, so its messages need no tombstones.
CREATE FUNCTION insert_message_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO message_tombstones
	SELECT sender_id, client_id, created_at FROM deleted_rows
	WHERE kind <> 'system' AND EXISTS (SELECT FROM conversations WHERE conversations.id = conversation_id)
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END $$;

CREATE TRIGGER insert_message_tombstones AFTER DELETE ON messages
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION insert_message_tombstones();

-- Former members whose sockets may still be in the conversation's room on some process. They are kept on the row that
-- a send locks, so that every message committed after a removal sees it.
ALTER TABLE conversations ADD COLUMN departed_user_ids uuid[], ADD COLUMN last_departure_at timestamptz;

-- Within the interval, each process has either applied the revocation or closed its sockets.
-- It is measured on the database's clock, which all processes share.
CREATE FUNCTION get_recent_departures(departed_user_ids uuid[], last_departure_at timestamptz) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN CASE WHEN last_departure_at > now() - interval '1 minute' THEN departed_user_ids END;

-- The slice bounds the array in a channel that never goes a minute without a departure.
CREATE FUNCTION record_departure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE conversations SET
		departed_user_ids = (OLD.user_id || get_recent_departures(departed_user_ids, last_departure_at))[1:1000],
		last_departure_at = now()
	WHERE id = OLD.conversation_id;
	IF FOUND THEN
		PERFORM pg_notify('access_revoked', OLD.user_id::text);
	END IF;
	RETURN NULL;
END $$;

CREATE TRIGGER record_departure AFTER DELETE ON memberships FOR EACH ROW EXECUTE FUNCTION record_departure();

CREATE FUNCTION clear_departure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE conversations SET departed_user_ids = array_remove(departed_user_ids, NEW.user_id)
	WHERE id = NEW.conversation_id AND NEW.user_id = ANY(departed_user_ids);
	RETURN NULL;
END $$;

CREATE TRIGGER clear_departure AFTER INSERT ON memberships FOR EACH ROW EXECUTE FUNCTION clear_departure();

CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify('access_revoked', OLD.user_id::text);
	RETURN NULL;
END $$;

CREATE TRIGGER notify_session_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION notify_session_end();
