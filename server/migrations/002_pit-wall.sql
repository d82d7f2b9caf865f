-- Up Migration
-- What cars send is kept as `json`, since `jsonb` refuses characters that a logger's channel names can hold.
CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL
);

CREATE TABLE cars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  number text NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT now(),
  run json,
  report json,
  reported_at timestamptz,
  UNIQUE (team_id, number)
);

CREATE TABLE tokens (
  hash text PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('car', 'crew', 'viewer')),
  car_id uuid REFERENCES cars ON DELETE CASCADE CHECK ((car_id IS NOT NULL) = (role = 'car'))
);
CREATE INDEX ON tokens (team_id);
CREATE INDEX ON tokens (car_id);

-- However a token goes, every server process hears of it and closes its sockets. The payload is the relay's.
CREATE FUNCTION announce_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(TG_TABLE_SCHEMA, OLD.hash || ' 0 null');
  RETURN NULL;
END $$;
CREATE TRIGGER revoked AFTER DELETE ON tokens FOR EACH ROW EXECUTE FUNCTION announce_revocation();

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  id_on_phone text NOT NULL,
  started_utc_ms double precision NOT NULL,
  start_ms bigint NOT NULL,
  -- The spans of the session clock whose samples are all here.
  held int8multirange NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (car_id, id_on_phone)
);

CREATE TABLE layouts (
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  digest text,
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  channels json NOT NULL,
  PRIMARY KEY (session_id, digest)
);

CREATE TABLE batches (
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  from_ms bigint,
  to_ms bigint NOT NULL,
  layout text NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (session_id, from_ms)
);

CREATE TABLE pages (
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  name text,
  index integer,
  digest integer NOT NULL,
  items json NOT NULL,
  PRIMARY KEY (session_id, name, index)
);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  body json NOT NULL,
  sent_at timestamptz NOT NULL DEFAULT now(),
  is_displayed boolean NOT NULL DEFAULT false,
  answer text
);
CREATE INDEX ON orders (car_id, sent_at);
