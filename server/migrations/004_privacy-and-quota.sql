-- Up Migration
-- The spans in which the car held back its position. It may send that later.
ALTER TABLE sessions ADD without_position int8multirange NOT NULL DEFAULT '{}';

-- A link is made to end at `due_at`, and a race puts `ends_at` off. Links from before have no dates, and never end.
ALTER TABLE tokens
  ADD id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD name text NOT NULL DEFAULT '',
  ADD made_at timestamptz,
  ADD due_at timestamptz,
  ADD ends_at timestamptz;

-- About what a session takes on disk. Its rows are only ever deleted with it.
ALTER TABLE sessions ADD stored_bytes bigint NOT NULL DEFAULT 0;

-- With the row's share of an index.
CREATE FUNCTION bytes_of(anyelement) RETURNS bigint LANGUAGE sql STABLE AS 'SELECT pg_column_size($1) + 100::bigint';

CREATE FUNCTION count_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sessions SET stored_bytes = stored_bytes + bytes_of(NEW) - CASE TG_OP WHEN 'UPDATE' THEN bytes_of(OLD) ELSE 0 END
  WHERE team_id = NEW.team_id AND id = NEW.session_id;
  RETURN NULL;
END $$;
CREATE TRIGGER counted AFTER INSERT OR UPDATE ON batches FOR EACH ROW EXECUTE FUNCTION count_bytes();
CREATE TRIGGER counted AFTER INSERT OR UPDATE ON channel_lists FOR EACH ROW EXECUTE FUNCTION count_bytes();
CREATE TRIGGER counted AFTER INSERT OR UPDATE ON pages FOR EACH ROW EXECUTE FUNCTION count_bytes();
CREATE TRIGGER counted AFTER INSERT OR UPDATE ON entries FOR EACH ROW EXECUTE FUNCTION count_bytes();

UPDATE sessions SET stored_bytes = totals.bytes FROM (
  SELECT team_id, session_id, sum(bytes) AS bytes FROM (
    SELECT team_id, session_id, bytes_of(batches) AS bytes FROM batches
    UNION ALL SELECT team_id, session_id, bytes_of(channel_lists) FROM channel_lists
    UNION ALL SELECT team_id, session_id, bytes_of(pages) FROM pages
    UNION ALL SELECT team_id, session_id, bytes_of(entries) FROM entries
  ) AS stored GROUP BY team_id, session_id
) AS totals WHERE totals.team_id = sessions.team_id AND session_id = id;
