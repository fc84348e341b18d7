-- The wire format of a time. Queries use it inside JSON, where the driver's type parser does not apply.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	display_name text NOT NULL DEFAULT '',
	-- The C collation lets the unique index serve prefix searches.
	username text COLLATE "C" NOT NULL UNIQUE,
	email text UNIQUE,
	email_confirmed boolean NOT NULL DEFAULT false,
	phone_e164 text UNIQUE,
	region_code text,
	time_zone text NOT NULL,
	plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro', 'business')),
	read_receipts boolean NOT NULL DEFAULT true,
	show_last_seen boolean NOT NULL DEFAULT true,
	last_seen_at timestamptz,
	password_hash text NOT NULL,
	failed_password_count integer NOT NULL DEFAULT 0,
	locked_until timestamptz,
	created_at timestamptz NOT NULL,
	deleted_at timestamptz
);

-- One row per signed-in device.
CREATE TABLE sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	-- Incremented by each refresh. Tokens carry the generation that issued them.
	generation integer NOT NULL DEFAULT 1,
	-- When the device first proved that it received the current generation.
	generation_confirmed_at timestamptz,
	created_at timestamptz NOT NULL,
	refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE verification_codes (
	identifier text NOT NULL,
	scope text NOT NULL,
	code_hash text NOT NULL,
	attempt_count integer NOT NULL DEFAULT 0,
	expires_at timestamptz NOT NULL,
	PRIMARY KEY (identifier, scope)
);

-- The table layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);
