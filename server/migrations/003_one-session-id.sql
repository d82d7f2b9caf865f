-- Up Migration
-- A session is known by the id that it has on the phone, within its team.

-- A phone that joined again under another number left its team two copies of a session. The older keeps the id that the
-- server gave it.
CREATE TEMPORARY TABLE new_keys ON COMMIT DROP AS
SELECT sessions.id AS session_id, team_id,
  CASE row_number() OVER (PARTITION BY team_id, id_on_phone ORDER BY updated_at DESC)
    WHEN 1 THEN id_on_phone ELSE sessions.id::text END AS id
FROM sessions JOIN cars ON cars.id = car_id;

CREATE TABLE new_sessions (
  team_id uuid,
  id text,
  car_id uuid NOT NULL,
  started_utc_ms double precision NOT NULL,
  start_ms bigint NOT NULL,
  -- The spans of the session clock whose samples are all here.
  held int8multirange NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The team's `last_edit` when this session's entries last changed.
  last_edit bigint NOT NULL DEFAULT 0
);
INSERT INTO new_sessions
SELECT team_id, new_keys.id, car_id, started_utc_ms, start_ms, held, updated_at
FROM sessions JOIN new_keys ON session_id = sessions.id;

CREATE TABLE channel_lists (
  team_id uuid,
  session_id text,
  id text,
  channels json NOT NULL,
  ordinal bigint GENERATED ALWAYS AS IDENTITY
);
INSERT INTO channel_lists
SELECT team_id, id, digest, channels FROM layouts JOIN new_keys USING (session_id) ORDER BY ordinal;

CREATE TABLE new_batches (
  team_id uuid,
  session_id text,
  from_ms bigint,
  to_ms bigint NOT NULL,
  channel_list_id text NOT NULL,
  data bytea NOT NULL
);
INSERT INTO new_batches SELECT team_id, id, from_ms, to_ms, layout, data FROM batches JOIN new_keys USING (session_id);

CREATE TABLE new_pages (
  team_id uuid,
  session_id text,
  name text,
  index integer,
  digest integer NOT NULL,
  items json NOT NULL
);
INSERT INTO new_pages SELECT team_id, id, name, index, digest, items FROM pages JOIN new_keys USING (session_id);

-- As text, since PostgreSQL's JSON functions refuse characters that a logger's channel names can hold.
UPDATE cars SET run = regexp_replace(run::text, '"layout":("[^"]*"})$', '"channelListId":\1')::json;
UPDATE cars SET run = replace(run::text, session_id::text, new_keys.id)::json
FROM new_keys WHERE session_id::text = substring(run::text FROM '^\{"sessionId":"([^"]*)"');

DROP TABLE layouts, batches, pages, sessions;
ALTER TABLE new_sessions RENAME TO sessions;
ALTER TABLE new_batches RENAME TO batches;
ALTER TABLE new_pages RENAME TO pages;

ALTER TABLE sessions ADD PRIMARY KEY (team_id, id), ADD FOREIGN KEY (car_id) REFERENCES cars ON DELETE CASCADE;
CREATE INDEX ON sessions (car_id, started_utc_ms);
ALTER TABLE channel_lists ADD PRIMARY KEY (team_id, session_id, id),
  ADD FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE;
ALTER TABLE batches ADD PRIMARY KEY (team_id, session_id, from_ms),
  ADD FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE;
ALTER TABLE pages ADD PRIMARY KEY (team_id, session_id, name, index),
  ADD FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE;

CREATE TABLE entries (
  team_id uuid,
  session_id text,
  kind text,
  id text,
  -- Null marks a deletion.
  json text,
  revision bigint NOT NULL,
  digest integer NOT NULL,
  PRIMARY KEY (team_id, session_id, kind, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);

-- Rises with each change to any of the team's entries, so that a device can ask what has changed since it last looked.
ALTER TABLE teams ADD last_edit bigint NOT NULL DEFAULT 0;
