import { newId } from '../../base/ids.ts';
import type { Sql } from '../../database/database.ts';
import { putDocumentRows, selectDocumentRows, type DocumentRow } from '../../database/documents.ts';
import { DEVICE, GARAGE, putEntries } from '../../database/entries.ts';
import { selectSessions } from '../../sessions/store/sessionRows.ts';
import { settingsIn, upgradeGarage } from '../version1/garage.ts';
import { upgradeSession } from '../version1/session.ts';

const TABLES = `
CREATE TABLE entries (
  owner TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  json TEXT,
  revision INTEGER NOT NULL,
  PRIMARY KEY (owner, kind, id)
) WITHOUT ROWID;

ALTER TABLE layouts RENAME TO channel_lists;
ALTER TABLE channel_lists RENAME layout TO channel_list;
ALTER TABLE chunks RENAME layout TO channel_list;
ALTER TABLE tail_chunks RENAME layout TO channel_list;
`;

const SESSIONS = `
  SELECT id, json ->> 'source' AS source, json ->> 'name' AS name, json ->> 'notes' AS notes,
    max(json ->> 'updatedUtcMs', ifnull((SELECT max(written_utc_ms) FROM tail_chunks WHERE session_id = id), 0))
      AS updatedUtcMs
  FROM sessions WHERE json_valid(json)`;

type SessionRow = Parameters<typeof upgradeSession>[0] & { id: string; updatedUtcMs: number };

/** Moves what people said out of the documents and into entries, and gives it all to a first car. */
export default async function migrate(sql: Sql) {
  await sql.exec(TABLES);
  // Reading them mends any that is damaged, so that its name and notes are upgraded too.
  await selectSessions(sql, 'true');
  const sessions = await sql.all<SessionRow>(SESSIONS);
  const car = { id: newId(), name: 'My car' };

  async function replaceDocuments(sessionId: string, rows: DocumentRow[]) {
    await sql.run('DELETE FROM documents WHERE session_id = ?', sessionId);
    await putDocumentRows(sql, sessionId, rows);
  }

  const latestUtcMs = sessions.reduce((latest, { updatedUtcMs }) => Math.max(latest, updatedUtcMs), 0);
  const origin = { rank: 'undatedOnDevice', latestUtcMs } as const;
  const garageRows = await selectDocumentRows(sql, '');
  const [garage, settings] = [upgradeGarage(garageRows, origin), settingsIn(garageRows)];
  await replaceDocuments('', garage.documents);
  await putEntries(sql, GARAGE, [
    { kind: 'cars', id: car.id, json: JSON.stringify(car), revision: 0 },
    ...garage.entries,
  ]);
  await putEntries(sql, car.id, garage.carEntries);
  await putEntries(sql, DEVICE, garage.deviceEntries);

  for (const session of sessions) {
    const rows = await selectDocumentRows(sql, session.id);
    const { documents, entries } = upgradeSession(session, rows, { settings, carId: car.id }, origin);
    await replaceDocuments(session.id, documents);
    await putEntries(sql, session.id, entries);
    await sql.run(`UPDATE sessions SET json = json_remove(json, '$.name', '$.notes') WHERE id = ?`, session.id);
  }
}
