-- Set by a meeting's host. `is_muted` stays what the participant's device last reported.
ALTER TABLE media_room_members ADD COLUMN is_force_muted boolean NOT NULL DEFAULT false;
