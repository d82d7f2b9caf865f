-- Up Migration
-- A device of the team's library has a token of its own, which it gets for an invitation that works once.
ALTER TABLE tokens DROP CONSTRAINT tokens_role_check,
  ADD CHECK (role IN ('car', 'crew', 'viewer', 'device', 'invitation'));

-- The id of the car's token that opened the library. Every other device is invited.
ALTER TABLE teams ADD library_opener uuid;

-- A session with a car is on the pit wall. It may be in the library too, or only there.
ALTER TABLE sessions
  ALTER car_id DROP NOT NULL,
  ADD in_library boolean NOT NULL DEFAULT false,
  ADD card json,
  ADD is_whole boolean NOT NULL DEFAULT false,
  ADD positions_added integer NOT NULL DEFAULT 0,
  -- `stored_bytes` when the team was last told of new samples or pages.
  ADD listed_bytes bigint NOT NULL DEFAULT 0,
  ADD deleted_at timestamptz;

-- A list of changes goes on from the last number that it gave, so no two sessions may share one.
UPDATE sessions SET last_edit = number FROM (
  SELECT team_id, id, row_number() OVER (PARTITION BY team_id ORDER BY started_utc_ms) AS number
  FROM sessions WHERE last_edit = 0
) AS unedited WHERE unedited.team_id = sessions.team_id AND unedited.id = sessions.id;
UPDATE teams SET last_edit = greatest(last_edit, (SELECT max(last_edit) FROM sessions WHERE team_id = teams.id));
CREATE INDEX ON sessions (team_id, last_edit);

-- Numbers a change, and tells the library's devices once it is committed. The team's row stays locked until then, so
-- numbers rise in the order of commits. They keep up with the date, so that none comes twice after a restore.
CREATE FUNCTION next_edit(team uuid) RETURNS bigint LANGUAGE sql AS $$
  SELECT pg_notify(current_schema, 'library:' || team || ' 0 null');
  UPDATE teams SET last_edit = greatest(last_edit + 1, extract(epoch FROM now()) * 1000) WHERE id = team RETURNING last_edit;
$$;

CREATE FUNCTION announce_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(TG_TABLE_SCHEMA, 'library:' || OLD.team_id || ' 0 null');
  RETURN NULL;
END $$;
CREATE TRIGGER removed AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION announce_removal();

-- For entries that belong to no session.
CREATE TABLE shelves (
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  id text,
  -- The car whose settings on the pit wall these are. The library's shelves have none.
  car_id uuid REFERENCES cars ON DELETE CASCADE,
  last_edit bigint NOT NULL DEFAULT 0,
  stored_bytes bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (team_id, id)
);
CREATE INDEX ON shelves (car_id);

CREATE TABLE shelf_entries (
  team_id uuid,
  shelf_id text,
  kind text,
  id text,
  json text,
  revision bigint NOT NULL,
  digest integer NOT NULL,
  PRIMARY KEY (team_id, shelf_id, kind, id),
  FOREIGN KEY (team_id, shelf_id) REFERENCES shelves ON DELETE CASCADE
);
