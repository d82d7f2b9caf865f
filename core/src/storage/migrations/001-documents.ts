export default `
CREATE TABLE documents (
  session_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  json TEXT NOT NULL,
  UNIQUE (collection, session_id, id)
);
CREATE INDEX documents_by_session ON documents (session_id);
`;
