import { DELETED_DAYS } from '@rtd/core/wall/wire/listing';
import type { Database } from './database.ts';
import type { Limits } from './limits.ts';
import { forgetOldMeetings } from './official/meetingShelf.ts';
import { IS_GOOD } from './wall/access.ts';

const EXPIRED = 'now() - make_interval(days => $1)';

/** Teams and their cars stay, so that a car is still in its team next season. */
export async function deleteExpired(database: Database, retentionDays: number, limits: Limits) {
  await database.query(`DELETE FROM tokens WHERE NOT ${IS_GOOD}`);
  for (const [table, order, kept] of [
    ['orders', 'sent_at', limits.ordersPerCar],
    ['race_edits', 'number', limits.raceEditsPerCar],
  ]) {
    await database.query(
      `DELETE FROM ${table} WHERE id IN (SELECT old.id FROM cars,
         LATERAL (SELECT id FROM ${table} WHERE car_id = cars.id ORDER BY ${order} DESC OFFSET $1) AS old)`,
      [kept],
    );
  }
  await database.query(`DELETE FROM sessions WHERE deleted_at < ${EXPIRED}`, [DELETED_DAYS]);
  await forgetOldMeetings(database, retentionDays);
  for (const statement of [
    `DELETE FROM sessions WHERE updated_at < ${EXPIRED}`,
    `DELETE FROM shares WHERE made_at < ${EXPIRED}`,
    `DELETE FROM orders WHERE sent_at < ${EXPIRED}`,
    `DELETE FROM race_edits WHERE made_at < ${EXPIRED}`,
    `DELETE FROM events WHERE day < ${EXPIRED}`,
    `UPDATE cars SET run = NULL, report = NULL, reported_at = NULL WHERE reported_at < ${EXPIRED}`,
  ]) {
    await database.query(statement, [retentionDays]);
  }
}
