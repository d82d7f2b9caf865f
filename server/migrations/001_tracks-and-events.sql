-- Up Migration
CREATE TABLE track_libraries (
  version integer PRIMARY KEY,
  json text NOT NULL,
  loaded_at timestamptz NOT NULL DEFAULT now()
);

-- A day and no more, so that an event cannot be matched to a person by its time.
CREATE TABLE events (
  day date NOT NULL DEFAULT current_date,
  name text NOT NULL,
  fields jsonb NOT NULL,
  count bigint NOT NULL DEFAULT 1,
  PRIMARY KEY (day, name, fields)
);
