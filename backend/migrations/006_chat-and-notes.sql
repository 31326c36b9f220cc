CREATE TABLE chat_threads (
  household_id uuid NOT NULL REFERENCES households,
  id uuid NOT NULL CHECK (id = household_id),
  last_seq integer NOT NULL,
  PRIMARY KEY (household_id, id)
);

CREATE TABLE chat_bookmarks (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  seq integer NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, id) REFERENCES members
);

CREATE TABLE messages (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  seq integer NOT NULL,
  author_id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 4000),
  reply_to_id uuid,
  reactions jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  deleted boolean NOT NULL CHECK (deleted = (text = '')),
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, author_id) REFERENCES members,
  FOREIGN KEY (household_id, reply_to_id) REFERENCES messages
);
-- Deleting a household looks for replies to each of its messages.
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

CREATE TABLE polls (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  message_id uuid NOT NULL CHECK (message_id = id),
  question short_name NOT NULL,
  options jsonb NOT NULL CHECK (jsonb_array_length(options) BETWEEN 2 AND 10),
  closes_at timestamptz NOT NULL,
  closed boolean NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, id) REFERENCES messages
);
CREATE INDEX ON polls (closed, closes_at);

CREATE TABLE note_groups (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  name short_name NOT NULL,
  created_by uuid NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, created_by) REFERENCES members
);

CREATE TABLE notes (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'checklist')),
  title short_name NOT NULL,
  body text CHECK (body IS NULL OR type = 'text'),
  items jsonb NOT NULL CHECK (items = '[]' OR type = 'checklist'),
  colour hex_colour,
  created_by uuid NOT NULL,
  edited_by uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  locked_by uuid,
  locked_at timestamptz CHECK ((locked_at IS NULL) = (locked_by IS NULL)),
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, group_id) REFERENCES note_groups,
  FOREIGN KEY (household_id, created_by) REFERENCES members,
  FOREIGN KEY (household_id, edited_by) REFERENCES members,
  FOREIGN KEY (household_id, locked_by) REFERENCES members
);
CREATE INDEX ON notes (group_id);
