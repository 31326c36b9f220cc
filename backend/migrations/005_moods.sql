CREATE TABLE moods (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  mood integer NOT NULL CHECK (mood BETWEEN 1 AND 5),
  note text,
  PRIMARY KEY (household_id, id),
  UNIQUE (household_id, user_id, date),
  FOREIGN KEY (household_id, user_id) REFERENCES members
);
