CREATE TABLE calendar_feeds (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  name short_name NOT NULL,
  colour hex_colour NOT NULL,
  visibility visibility NOT NULL,
  default_reminder integer CHECK (default_reminder >= 0),
  kind text NOT NULL CHECK (kind IN ('address', 'file', 'device')),
  source_key text,
  filled_by uuid CHECK ((filled_by IS NOT NULL) = (kind = 'device')),
  refreshed_at timestamptz NOT NULL,
  event_count integer NOT NULL,
  summary jsonb NOT NULL,
  skips jsonb NOT NULL,
  problem jsonb,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, owner_id) REFERENCES members
);

-- Not a collection: no read, pull or export can reach an address.
CREATE TABLE feed_addresses (
  feed_id uuid PRIMARY KEY,
  household_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  url text NOT NULL,
  failures integer NOT NULL,
  next_refresh_at timestamptz NOT NULL,
  FOREIGN KEY (household_id, feed_id) REFERENCES calendar_feeds
);
CREATE INDEX ON feed_addresses (household_id, owner_id);
CREATE INDEX ON feed_addresses (next_refresh_at);
CREATE INDEX ON calendar_feeds (owner_id);

CREATE TABLE events (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  title short_name NOT NULL,
  location text,
  notes text,
  all_day boolean NOT NULL,
  start_at moment NOT NULL CHECK (all_day = (char_length(start_at) = 10)),
  end_at moment NOT NULL CHECK (end_at >= start_at),
  time_zone text NOT NULL,
  rrule text,
  visibility visibility NOT NULL,
  reminders integer[] NOT NULL,
  remind_only uuid,
  is_birthday boolean NOT NULL,
  colour hex_colour NOT NULL,
  excluded_dates text[] NOT NULL,
  extra_dates jsonb NOT NULL,
  series_id uuid,
  recurrence_id moment,
  source text NOT NULL CHECK (source IN ('app', 'google', 'device')),
  feed_id uuid CHECK ((feed_id IS NULL) = (source = 'app')),
  external_id text,
  defined_zone jsonb,
  repeats_from text,
  repeats_before moment,
  source_private boolean NOT NULL,
  reminders_from text NOT NULL CHECK (reminders_from IN ('source', 'calendar', 'person')),
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, owner_id) REFERENCES members,
  FOREIGN KEY (household_id, feed_id) REFERENCES calendar_feeds
);
CREATE INDEX ON events (feed_id) WHERE feed_id IS NOT NULL;
CREATE INDEX ON events (series_id) WHERE series_id IS NOT NULL;
