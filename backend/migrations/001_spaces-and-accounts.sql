-- A space is a household or one person's own records. A write locks its row, and takes its next version from it.
CREATE TABLE spaces (
  id uuid PRIMARY KEY,
  version bigint NOT NULL,
  stamp text NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE past_versions (
  space_id uuid NOT NULL,
  version bigint NOT NULL,
  stamp text NOT NULL,
  ended_at timestamptz NOT NULL,
  PRIMARY KEY (space_id, version)
);

CREATE TABLE changes (
  space_id uuid NOT NULL,
  collection text COLLATE "C" NOT NULL,
  record_id uuid NOT NULL,
  audience uuid NOT NULL,
  version bigint NOT NULL,
  removed_at timestamptz,
  PRIMARY KEY (space_id, collection, record_id, audience)
);
CREATE INDEX ON changes (space_id, version, collection, record_id);
CREATE INDEX ON changes (removed_at) WHERE removed_at IS NOT NULL;

CREATE DOMAIN short_name AS text CHECK (char_length(VALUE) BETWEEN 1 AND 120);
CREATE DOMAIN hex_colour AS text CHECK (VALUE ~ '^#[0-9A-F]{6}$');
CREATE DOMAIN visibility AS text CHECK (VALUE IN ('shared', 'personal'));
CREATE DOMAIN member_role AS text CHECK (VALUE IN ('admin', 'member', 'child'));
-- A date, or an ISO instant in UTC.
CREATE DOMAIN moment AS text COLLATE "C" CHECK (char_length(VALUE) IN (10, 24));

CREATE TABLE profiles (
  id uuid PRIMARY KEY REFERENCES spaces,
  display_name short_name NOT NULL,
  email text NOT NULL,
  prefs jsonb NOT NULL,
  has_recovery_code boolean NOT NULL
);

CREATE TABLE credentials (
  email text PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES profiles,
  password_hash text NOT NULL,
  recovery_hash text
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  id uuid NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES profiles,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE receipts (
  user_id uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  session_id uuid NOT NULL,
  route text NOT NULL,
  status smallint NOT NULL,
  code text,
  record_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE TABLE households (
  id uuid PRIMARY KEY REFERENCES spaces,
  name short_name NOT NULL,
  time_zone text NOT NULL,
  child_task_approval boolean NOT NULL,
  holiday_country text,
  holiday_region text,
  created_by uuid NOT NULL
);

-- A member outlives their account, so that what they shared keeps an author.
CREATE TABLE members (
  household_id uuid NOT NULL REFERENCES households,
  id uuid NOT NULL,
  user_id uuid NOT NULL CHECK (user_id = id),
  display_name short_name NOT NULL,
  colour_index integer NOT NULL,
  role member_role NOT NULL,
  allowed_modules text[] NOT NULL,
  joined_at timestamptz NOT NULL,
  left_at timestamptz,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON members (user_id);

CREATE TABLE memberships (
  user_id uuid NOT NULL REFERENCES profiles,
  id uuid NOT NULL REFERENCES households,
  role member_role NOT NULL,
  allowed_modules text[] NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON memberships (id);

CREATE TABLE invites (
  code text PRIMARY KEY CHECK (char_length(code) = 8),
  household_id uuid NOT NULL REFERENCES households,
  role member_role NOT NULL CHECK (role <> 'admin'),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (household_id);
