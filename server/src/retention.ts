import type { Database } from './database.ts';

const EXPIRED = 'now() - make_interval(days => $1)';

/** Teams and their links stay, so that a wall still works next season. */
export async function deleteExpired(database: Database, retentionDays: number) {
  for (const statement of [
    `DELETE FROM sessions WHERE updated_at < ${EXPIRED}`,
    `DELETE FROM orders WHERE sent_at < ${EXPIRED}`,
    `DELETE FROM events WHERE day < ${EXPIRED}`,
    `UPDATE cars SET run = NULL, report = NULL, reported_at = NULL WHERE reported_at < ${EXPIRED}`,
  ]) {
    await database.query(statement, [retentionDays]);
  }
}
