-- Up Migration
-- Links to laps. Each holds a session file, and only the hash of the token that fetches it.
CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  hash text NOT NULL UNIQUE,
  title text NOT NULL,
  file bytea NOT NULL,
  made_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON shares (team_id);
