-- The last state that a store reported. The primary key binds one subscription to one account.
CREATE TABLE subscriptions (
	store text NOT NULL CHECK (store IN ('apple', 'google')),
	-- The App Store's environment and original transaction id, or Google Play's purchase token.
	external_id text NOT NULL,
	-- Google Play issues a new purchase token for a plan change, and names the previous one.
	replaced_external_id text,
	user_id uuid NOT NULL REFERENCES users,
	product_id text NOT NULL,
	plan text NOT NULL CHECK (plan IN ('pro', 'business')),
	seat_count integer NOT NULL,
	status text NOT NULL CHECK (status IN ('active', 'grace_period', 'on_hold', 'paused', 'pending', 'expired', 'revoked')),
	expires_at timestamptz NOT NULL,
	will_renew boolean NOT NULL,
	fetched_at timestamptz NOT NULL,
	-- When to fetch the state again. Null once the subscription has ended.
	refresh_at timestamptz,
	PRIMARY KEY (store, external_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (replaced_external_id) WHERE replaced_external_id IS NOT NULL;
CREATE INDEX ON subscriptions (refresh_at) WHERE refresh_at IS NOT NULL;

CREATE VIEW current_subscriptions AS
SELECT *, status IN ('active', 'grace_period') AS is_entitled
FROM subscriptions
WHERE status NOT IN ('expired', 'revoked') AND NOT EXISTS (
	SELECT FROM subscriptions successor
	WHERE successor.store = subscriptions.store AND successor.replaced_external_id = subscriptions.external_id
);

CREATE TABLE teams (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL,
	admin_id uuid NOT NULL UNIQUE REFERENCES users,
	activity_counted_at timestamptz NOT NULL
);

CREATE SEQUENCE team_seat_order;

CREATE TABLE team_members (
	user_id uuid PRIMARY KEY REFERENCES users,
	team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
	-- From team_seat_order. Null when no seat is assigned.
	seat_order bigint,
	joined_at timestamptz NOT NULL
);
CREATE INDEX ON team_members (team_id, seat_order);

CREATE TABLE team_invitations (
	team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON team_invitations (user_id);

-- Totals per 15 minutes, which add up to whole days in every time zone.
CREATE TABLE team_activity (
	team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
	bucket_start timestamptz NOT NULL,
	message_count integer NOT NULL,
	call_seconds integer NOT NULL,
	meeting_count integer NOT NULL,
	PRIMARY KEY (team_id, bucket_start)
);

CREATE FUNCTION count_paid_seats(subscriber_id uuid) RETURNS integer
LANGUAGE sql STABLE
RETURN (SELECT coalesce(max(seat_count), 0) FROM current_subscriptions WHERE user_id = subscriber_id AND is_entitled);

-- When more seats are assigned than paid for, the earliest assignments apply and the others are suspended.
CREATE FUNCTION has_team_seat(member_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (
	SELECT FROM team_members member
	JOIN teams ON teams.id = member.team_id
	WHERE member.user_id = member_id AND member.seat_order IS NOT NULL AND count_paid_seats(teams.admin_id) > (
		SELECT count(*) FROM team_members earlier
		WHERE earlier.team_id = member.team_id AND earlier.seat_order < member.seat_order
	)
);

-- The one plan rule: the better of the user's own subscription and their team seat. users.plan stores the result.
CREATE FUNCTION compute_plan(account_id uuid) RETURNS text
LANGUAGE sql STABLE
RETURN (
	SELECT CASE
		WHEN has_team_seat(account_id) OR bool_or(plan = 'business') THEN 'business'
		WHEN bool_or(plan = 'pro') THEN 'pro'
		ELSE 'free'
	END
	FROM current_subscriptions WHERE user_id = account_id AND is_entitled
);
