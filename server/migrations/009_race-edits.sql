-- Up Migration
-- Who changed what of a car's race. The entries themselves are with their session or shelf.
CREATE TABLE race_edits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  session_id text,
  -- The team's number for the change, which the car names once it has taken it in.
  number bigint NOT NULL,
  author json NOT NULL,
  settings json NOT NULL,
  entries json NOT NULL,
  undoes uuid,
  is_in_car boolean NOT NULL,
  made_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON race_edits (car_id, number);
CREATE INDEX ON race_edits (team_id, session_id);

-- Corrections of driver and fuel once travelled as orders. Those that a car carried out are among its entries.
DELETE FROM orders WHERE body ->> 'kind' <> 'message';
