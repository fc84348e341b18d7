-- The distinct folded words of 1,000 consecutive sequences, which lets a search skip a block that cannot match.
-- A job writes the rows, so a send pays nothing. A block without a row is searched message by message.
CREATE TABLE search_blocks (
	conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
	block_index integer NOT NULL,
	words text NOT NULL,
	PRIMARY KEY (conversation_id, block_index)
);

-- One of 256 advisory locks. A change of text holds it shared and the job exclusively, so a row never has stale words.
CREATE FUNCTION get_search_lock_key(conversation_id uuid) RETURNS bigint
LANGUAGE sql IMMUTABLE
RETURN hashtextextended('search_blocks', get_byte(uuid_send(conversation_id), 0));

CREATE FUNCTION delete_search_block() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_advisory_xact_lock_shared(get_search_lock_key(OLD.conversation_id));
	DELETE FROM search_blocks WHERE conversation_id = OLD.conversation_id AND block_index = OLD.sequence / 1000;
	RETURN NULL;
END
$$;

CREATE TRIGGER delete_search_block AFTER DELETE OR UPDATE OF body, poll, media_id ON messages
FOR EACH ROW EXECUTE FUNCTION delete_search_block();
