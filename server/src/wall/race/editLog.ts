import { LONGEST_RACE_ENTRY, type Author, type LoggedChange, type LoggedEdit } from '@rtd/core/wall/wire/raceEdits';
import { isRaceEntry, isRaceSetting } from '@rtd/core/wall/wire/wallEntries';
import type { Queries } from '../../database.ts';
import { utcMsOf } from '../access.ts';
import type { Wall } from '../context.ts';
import { IS_ON_WALL } from '../sessionShelf.ts';

const SHOWN = 300;

interface Edit extends Partial<Pick<LoggedEdit, 'sessionId' | 'settings' | 'entries'>> {
  teamId: string;
  carId: string;
  number: number;
  author: Author;
  undoes?: string;
}

const isShort = ({ json, before }: LoggedChange) =>
  Math.max(json?.length ?? 0, before?.length ?? 0) <= LONGEST_RACE_ENTRY;

/** Notes whatever of a change is the race's. */
export async function logEdit(
  transaction: Queries,
  { teamId, carId, sessionId, number, author, undoes, ...changes }: Edit,
) {
  const settings = (changes.settings ?? []).filter(isShort).filter(isRaceSetting);
  const entries = (changes.entries ?? []).filter(isShort).filter(isRaceEntry);
  if (settings.length + entries.length === 0) return;
  await transaction.query(
    `INSERT INTO race_edits (team_id, car_id, session_id, number, author, settings, entries, undoes, is_in_car)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      teamId,
      carId,
      sessionId,
      number,
      author,
      JSON.stringify(settings),
      JSON.stringify(entries),
      undoes,
      author.role === 'car',
    ],
  );
}

/** Newest first. */
export async function loggedEdits(database: Queries, teamId: string, carId: string) {
  const { rows } = await database.query<LoggedEdit>(
    `SELECT id, session_id AS "sessionId", author, settings, entries, ${utcMsOf('made_at')} AS "utcMs",
       is_in_car AS "isInCar", undoes IS NOT NULL AS "isUndo",
       id IN (SELECT undoes FROM race_edits WHERE car_id = $2 AND undoes IS NOT NULL) AS "isUndone"
     FROM race_edits WHERE team_id = $1 AND car_id = $2
       AND (session_id IS NULL OR session_id IN (SELECT id FROM sessions WHERE team_id = $1 AND ${IS_ON_WALL}))
     ORDER BY number DESC LIMIT ${SHOWN}`,
    [teamId, carId],
  );
  return rows;
}

export async function editsWaiting(database: Queries, teamId: string, carId: string): Promise<number> {
  const query = 'SELECT count(*)::int FROM race_edits WHERE team_id = $1 AND car_id = $2 AND NOT is_in_car';
  return (await database.query(query, [teamId, carId])).rows[0].count;
}

export async function noteEditsTaken({ database, relay }: Wall, teamId: string, carId: string, lastEdit: number) {
  const { rowCount } = await database.query(
    'UPDATE race_edits SET is_in_car = true WHERE car_id = $1 AND number <= $2 AND NOT is_in_car',
    [carId, lastEdit],
  );
  if (rowCount) await relay.publish(teamId, { type: 'raceEdited', carId });
}
