ALTER TABLE dose_logs ADD COLUMN as_needed boolean NOT NULL DEFAULT false;
