-- Up Migration
-- What a team has heard of official timing: the meeting as it stood after `saved_count` pieces of news, and those since.
CREATE TABLE meetings (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  count integer NOT NULL,
  saved_count integer NOT NULL DEFAULT 0,
  saved json,
  -- When the track gave its last heartbeat.
  heard_at timestamptz,
  -- Null once the meeting has been forgotten. The row stays, so that the count never goes back.
  updated_at timestamptz
);

CREATE TABLE meeting_news (
  team_id uuid REFERENCES meetings ON DELETE CASCADE,
  count integer,
  news json NOT NULL,
  PRIMARY KEY (team_id, count)
);
