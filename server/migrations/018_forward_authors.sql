-- Who wrote the content of a forwarded copy, so that account deletion finds it after its source has been deleted.
-- Never sent to a client.
ALTER TABLE messages ADD original_sender_id uuid;

WITH RECURSIVE forwards AS (
	SELECT forward.id, source.sender_id
	FROM messages forward JOIN messages source ON source.id = forward.forwarded_from_id
	WHERE NOT EXISTS (SELECT FROM messages WHERE id = source.forwarded_from_id)
	UNION ALL
	SELECT messages.id, forwards.sender_id FROM messages JOIN forwards ON forwards.id = forwarded_from_id
)
UPDATE messages SET original_sender_id = forwards.sender_id FROM forwards WHERE messages.id = forwards.id;

CREATE INDEX ON messages (original_sender_id) WHERE original_sender_id IS NOT NULL;
DROP INDEX messages_forwarded_from_id_idx;

CREATE FUNCTION record_original_sender() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	SELECT coalesce(original_sender_id, sender_id) INTO NEW.original_sender_id
	FROM messages WHERE id = NEW.forwarded_from_id;
	RETURN NEW;
END
$$;

CREATE TRIGGER record_original_sender BEFORE INSERT ON messages
	FOR EACH ROW WHEN (NEW.forwarded_from_id IS NOT NULL) EXECUTE FUNCTION record_original_sender();
