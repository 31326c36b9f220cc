CREATE TABLE medications (
  user_id uuid NOT NULL REFERENCES profiles,
  id uuid NOT NULL,
  name short_name NOT NULL,
  dose short_name,
  times text[] NOT NULL,
  time_zone text NOT NULL,
  stock integer CHECK (stock >= 0),
  low_stock integer NOT NULL CHECK (low_stock >= 0),
  created_at timestamptz NOT NULL,
  stopped_at timestamptz,
  times_since jsonb NOT NULL,
  unchecked_from timestamptz CHECK (unchecked_from IS NULL OR stopped_at IS NULL),
  full_stock integer NOT NULL,
  refill_notice_sent boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON medications (unchecked_from, user_id, id) WHERE unchecked_from IS NOT NULL;

CREATE TABLE dose_logs (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  medication_id uuid NOT NULL,
  scheduled_at timestamptz NOT NULL,
  action text NOT NULL CHECK (action IN ('taken', 'skipped', 'missed')),
  at timestamptz NOT NULL,
  dose short_name,
  as_needed boolean NOT NULL,
  took_stock boolean NOT NULL CHECK (NOT took_stock OR action = 'taken'),
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, medication_id, scheduled_at),
  FOREIGN KEY (user_id, medication_id) REFERENCES medications
);

CREATE TABLE bin_types (
  household_id uuid NOT NULL REFERENCES households,
  id uuid NOT NULL,
  name short_name NOT NULL,
  colour hex_colour NOT NULL,
  start_date date NOT NULL,
  interval_weeks integer NOT NULL CHECK (interval_weeks >= 1),
  remind_at text NOT NULL CHECK (remind_at ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  rotation uuid[] NOT NULL,
  moves jsonb NOT NULL,
  PRIMARY KEY (household_id, id)
);
