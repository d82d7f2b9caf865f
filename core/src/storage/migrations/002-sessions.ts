export default `
CREATE TABLE sessions (
  id TEXT NOT NULL PRIMARY KEY,
  is_removed INTEGER NOT NULL DEFAULT 0,
  json TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE layouts (
  session_id TEXT NOT NULL,
  layout INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (session_id, layout)
) WITHOUT ROWID;

CREATE TABLE chunks (
  session_id TEXT NOT NULL,
  from_ms INTEGER NOT NULL,
  to_ms INTEGER NOT NULL,
  end_row INTEGER NOT NULL,
  layout INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  UNIQUE (session_id, to_ms, end_row)
);

CREATE TABLE tail_chunks (
  session_id TEXT NOT NULL,
  from_ms INTEGER NOT NULL,
  to_ms INTEGER NOT NULL,
  end_row INTEGER NOT NULL,
  layout INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  written_utc_ms INTEGER NOT NULL
);
`;
