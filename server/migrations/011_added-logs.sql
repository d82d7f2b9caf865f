-- The files whose samples have joined a session since it was recorded, by fingerprint.
ALTER TABLE sessions ADD added_logs jsonb NOT NULL DEFAULT '{}';
