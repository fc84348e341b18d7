-- Each task write increments its user's counter under the row lock, so change ids are in commit order.
CREATE TABLE task_counters (
	user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
	last_change_id bigint NOT NULL
);

-- A deleted task stays as a row without content, so that other devices learn of the deletion.
CREATE TABLE tasks (
	id uuid PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	change_id bigint NOT NULL,
	title text NOT NULL,
	notes text,
	deadline timestamptz,
	progress integer NOT NULL CHECK (progress BETWEEN 0 AND 100),
	status text NOT NULL CHECK (status IN ('open', 'done')),
	edit_times jsonb NOT NULL,
	reminded_deadline timestamptz,
	completed_at timestamptz,
	created_at timestamptz NOT NULL,
	is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON tasks (user_id, change_id);
CREATE INDEX ON tasks (user_id, deadline);
CREATE INDEX ON tasks (deadline) WHERE status = 'open';

CREATE TABLE calendar_links (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	provider text NOT NULL CHECK (provider IN ('google', 'outlook')),
	account_label text NOT NULL,
	state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'expired')),
	encrypted_tokens text NOT NULL,
	-- The provider's sync token, and the time of the full listing that it continues.
	sync_cursor text,
	baseline_at timestamptz,
	last_sync_at timestamptz,
	-- No sync starts before this time: one is running, or a failed one is backing off.
	locked_until timestamptz,
	failure_count integer NOT NULL DEFAULT 0,
	UNIQUE (user_id, provider)
);

-- A copy of each linked calendar. An all-day event stores its dates as midnights in UTC.
CREATE TABLE calendar_events (
	link_id uuid NOT NULL REFERENCES calendar_links ON DELETE CASCADE,
	id text NOT NULL,
	etag text NOT NULL,
	series_id text,
	-- The task that the event's description links to.
	referenced_task_id uuid,
	title text NOT NULL,
	start_at timestamptz NOT NULL,
	end_at timestamptz NOT NULL,
	is_all_day boolean NOT NULL,
	is_busy boolean NOT NULL,
	PRIMARY KEY (link_id, id)
);
CREATE INDEX ON calendar_events (link_id, end_at, start_at);
CREATE INDEX ON calendar_events (referenced_task_id) WHERE referenced_task_id IS NOT NULL;

-- A task's event in one linked calendar, with the values that both had after their last sync.
CREATE TABLE task_events (
	link_id uuid NOT NULL REFERENCES calendar_links ON DELETE CASCADE,
	task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
	event_id text NOT NULL,
	etag text NOT NULL,
	title text NOT NULL,
	deadline timestamptz NOT NULL,
	PRIMARY KEY (task_id, link_id)
);
CREATE INDEX ON task_events (link_id, event_id);
