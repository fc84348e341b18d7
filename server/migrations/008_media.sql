CREATE TABLE media (
	id uuid PRIMARY KEY,
	owner_id uuid NOT NULL REFERENCES users,
	kind text NOT NULL CHECK (kind IN ('image', 'video', 'voice', 'file')),
	mime text NOT NULL,
	bytes bigint NOT NULL,
	file_name text NOT NULL,
	width integer,
	height integer,
	duration_ms integer,
	waveform smallint[],
	created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);

-- At due_at, the media is deleted unless something references it. No foreign key: the entry is written
-- before the bytes and removed after them, so an interruption at any step leaves nothing in storage.
CREATE TABLE media_deletion_checks (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	media_id uuid NOT NULL,
	due_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON media_deletion_checks (due_at);
CREATE INDEX ON media_deletion_checks (media_id);

-- Resumable uploads. Each received part is an object in storage, so any process can continue one.
CREATE TABLE media_uploads (
	id uuid PRIMARY KEY,
	owner_id uuid NOT NULL REFERENCES users,
	metadata jsonb NOT NULL,
	total_bytes bigint NOT NULL,
	received_bytes bigint NOT NULL DEFAULT 0,
	part_keys text[] NOT NULL DEFAULT '{}',
	updated_at timestamptz NOT NULL
);
CREATE INDEX ON media_uploads (owner_id);

-- The one reference rule: media is in use while any foreign key points at it. Returns whether the row is gone.
CREATE FUNCTION delete_media_if_unreferenced(media_id uuid) RETURNS boolean
LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM media WHERE id = media_id;
	RETURN true;
EXCEPTION WHEN foreign_key_violation THEN
	RETURN false;
END
$$;

CREATE FUNCTION queue_media_deletion_check() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO media_deletion_checks (media_id) VALUES ((to_jsonb(OLD) ->> TG_ARGV[0])::uuid);
	RETURN NULL;
END
$$;

-- Makes a uuid column a reference to media: the bytes are kept while it is set, and checked when it is cleared.
CREATE PROCEDURE add_media_reference(table_name text, column_name text)
LANGUAGE plpgsql AS $$
BEGIN
	EXECUTE format(
		'ALTER TABLE %1$I ADD FOREIGN KEY (%2$I) REFERENCES media;
		CREATE INDEX ON %1$I (%2$I) WHERE %2$I IS NOT NULL;
		CREATE TRIGGER %3$I AFTER DELETE OR UPDATE OF %2$I ON %1$I
			FOR EACH ROW WHEN (OLD.%2$I IS NOT NULL) EXECUTE FUNCTION queue_media_deletion_check(%2$L)',
		table_name, column_name, 'release_' || column_name
	);
END
$$;

CALL add_media_reference('messages', 'media_id');
CREATE INDEX messages_gallery_idx ON messages (conversation_id, sequence) WHERE media_id IS NOT NULL;

ALTER TABLE users ADD avatar_media_id uuid;
ALTER TABLE users ADD avatar_url text GENERATED ALWAYS AS ('/media/' || avatar_media_id::text || '/thumbnail') STORED;
CALL add_media_reference('users', 'avatar_media_id');

ALTER TABLE conversations ADD avatar_media_id uuid;
ALTER TABLE conversations ADD avatar_url text GENERATED ALWAYS AS ('/media/' || avatar_media_id::text || '/thumbnail') STORED;
CALL add_media_reference('conversations', 'avatar_media_id');
