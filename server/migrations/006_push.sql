-- A token belongs to one session, so signing out deletes it and a second account on the phone takes it over.
CREATE TABLE push_tokens (
	session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
	kind text NOT NULL CHECK (kind IN ('apns', 'voip', 'fcm')),
	token text NOT NULL,
	registered_at timestamptz NOT NULL,
	PRIMARY KEY (kind, token)
);
CREATE INDEX ON push_tokens (session_id);

-- Null until the device changes a default.
ALTER TABLE sessions ADD COLUMN notification_settings jsonb;
