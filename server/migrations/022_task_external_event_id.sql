-- A copy of one `task_events.event_id`, so that a change of it can take a change id. Each link's next sync fills it.
ALTER TABLE tasks ADD COLUMN external_event_id text;
