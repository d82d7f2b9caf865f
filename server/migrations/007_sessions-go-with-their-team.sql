-- Up Migration
-- One that is only in the library has no car to be deleted with.
DELETE FROM sessions WHERE team_id NOT IN (SELECT id FROM teams);
ALTER TABLE sessions ADD FOREIGN KEY (team_id) REFERENCES teams ON DELETE CASCADE;
