-- Stored with the write that caused them, until the gateway has taken them. One for a deleted account is dropped then.
CREATE TABLE pending_notices (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  next_try_at timestamptz NOT NULL
);
CREATE INDEX ON pending_notices (next_try_at);

CREATE TABLE notices (
  user_id uuid NOT NULL REFERENCES profiles,
  id uuid NOT NULL,
  kind text,
  title text NOT NULL,
  body text NOT NULL,
  link jsonb,
  about_household uuid,
  about_record uuid,
  created_at timestamptz NOT NULL,
  read boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notices (about_record) WHERE about_record IS NOT NULL;
CREATE INDEX ON notices (created_at);
