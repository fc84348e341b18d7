-- The ids of the message or action item that a task was made from.
ALTER TABLE tasks ADD COLUMN source jsonb;

ALTER TABLE users ADD COLUMN share_availability boolean NOT NULL DEFAULT false;

-- A row is deleted once its message is sent.
CREATE TABLE scheduled_messages (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	sequence bigint GENERATED ALWAYS AS IDENTITY,
	sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
	client_id uuid NOT NULL,
	body text NOT NULL,
	reply_to_id uuid,
	send_at timestamptz NOT NULL,
	-- Why the send was refused. Null while the message is waiting.
	error_code text,
	UNIQUE (sender_id, client_id)
);
CREATE INDEX ON scheduled_messages (conversation_id);
CREATE INDEX ON scheduled_messages (send_at) WHERE error_code IS NULL;
