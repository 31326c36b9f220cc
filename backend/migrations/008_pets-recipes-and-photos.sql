-- A shared photo outlives its uploader's account. The row goes only together with its file.
CREATE TABLE photos (
  path text COLLATE "C" PRIMARY KEY,
  file_name text NOT NULL,
  uploader_id uuid REFERENCES profiles ON DELETE SET NULL,
  -- Null once a record has taken it.
  unattached_since timestamptz
);
CREATE INDEX ON photos (uploader_id, unattached_since);
CREATE INDEX ON photos (unattached_since) WHERE unattached_since IS NOT NULL;

CREATE TABLE pets (
  household_id uuid NOT NULL REFERENCES households,
  id uuid NOT NULL,
  name short_name NOT NULL,
  species text NOT NULL,
  birth_date date,
  photo_path text COLLATE "C" REFERENCES photos,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON pets (photo_path) WHERE photo_path IS NOT NULL;

CREATE TABLE vaccines (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  pet_id uuid NOT NULL,
  name short_name NOT NULL,
  given_on date NOT NULL,
  next_due date CHECK (next_due >= given_on),
  added_by uuid NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, pet_id) REFERENCES pets,
  FOREIGN KEY (household_id, added_by) REFERENCES members
);
CREATE INDEX ON vaccines (household_id, pet_id);

CREATE TABLE weight_entries (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  pet_id uuid NOT NULL,
  date date NOT NULL,
  kg numeric NOT NULL CHECK (kg > 0 AND kg < 200),
  added_by uuid NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, pet_id) REFERENCES pets,
  FOREIGN KEY (household_id, added_by) REFERENCES members
);
CREATE INDEX ON weight_entries (household_id, pet_id);

CREATE TABLE recipes (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  visibility visibility NOT NULL,
  title short_name NOT NULL,
  photo_path text COLLATE "C" REFERENCES photos,
  servings integer NOT NULL CHECK (servings > 0),
  ingredients jsonb NOT NULL,
  steps text[] NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, owner_id) REFERENCES members
);
CREATE INDEX ON recipes (photo_path) WHERE photo_path IS NOT NULL;
