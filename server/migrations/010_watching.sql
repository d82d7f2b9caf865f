-- Up Migration
ALTER TABLE cars ADD acknowledged text[] NOT NULL DEFAULT '{}';

-- What the car's math channels read, for a batch that came live.
ALTER TABLE batches ADD math_list_id text, ADD math bytea;

-- A few minutes of a session, thinned. It is made when a wall first asks, and holds while `held` is what the session has there.
CREATE TABLE trends (
  team_id uuid,
  session_id text,
  from_ms bigint,
  held text NOT NULL,
  batches json NOT NULL,
  PRIMARY KEY (team_id, session_id, from_ms),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE TRIGGER counted AFTER INSERT OR UPDATE ON trends FOR EACH ROW EXECUTE FUNCTION count_bytes();
