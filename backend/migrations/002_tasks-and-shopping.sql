CREATE TABLE tasks (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  title short_name NOT NULL,
  notes text,
  assignees uuid[] NOT NULL,
  due_at moment,
  time_zone text NOT NULL,
  reminder_minutes integer CHECK (reminder_minutes >= 0),
  rrule text CHECK (rrule IS NULL OR due_at IS NOT NULL),
  status text NOT NULL CHECK (status IN ('pending_approval', 'active', 'done')),
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  completed_by uuid,
  completed_at timestamptz CHECK ((completed_at IS NOT NULL) = (status = 'done')),
  repeats_from moment,
  turn integer NOT NULL,
  untouched boolean NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, created_by) REFERENCES members,
  FOREIGN KEY (household_id, completed_by) REFERENCES members
);

CREATE TABLE shopping_items (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  name short_name NOT NULL,
  qty short_name,
  store short_name,
  category short_name,
  room short_name,
  bought boolean NOT NULL,
  added_by uuid NOT NULL,
  added_at timestamptz NOT NULL,
  favourite_id uuid NOT NULL,
  aliases uuid[] NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, added_by) REFERENCES members
);
CREATE INDEX ON shopping_items (household_id, favourite_id);

CREATE TABLE item_favourites (
  household_id uuid NOT NULL REFERENCES households,
  id uuid NOT NULL,
  name short_name NOT NULL,
  store short_name,
  category short_name,
  room short_name,
  use_count integer NOT NULL CHECK (use_count >= 0),
  starred boolean NOT NULL,
  PRIMARY KEY (household_id, id)
);
