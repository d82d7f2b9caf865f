import { revised, type Entry, type EntryChange, entryKey } from '@rtd/core/database/entry';
import {
  raceEditSchema,
  type RaceEdit,
  type RaceHeld,
  type RaceNews,
  type StoredEdit,
} from '@rtd/core/wall/wire/raceEdits';
import { digestedEntry } from '@rtd/core/wall/wire/record';
import { differenceFrom } from '@rtd/core/wall/wire/summary';
import { isRaceEntry, isRaceSetting, WALL_ENTRY_KINDS } from '@rtd/core/wall/wire/wallEntries';
import { uniqBy } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { inTransaction, type Queries } from '../../database.ts';
import { perMinute } from '../../limits.ts';
import { Refusal } from '../../refusal.ts';
import { idParams, requireBearer, utcMsOf, type Access } from '../access.ts';
import type { Wall } from '../context.ts';
import { entryShelf } from '../entryShelf.ts';
import { NoRoom, spaceUsed } from '../quota.ts';
import { IS_ON_WALL, sessionShelf } from '../sessionShelf.ts';
import { editsWaiting, logEdit, loggedEdits } from './editLog.ts';

type CrewOfCar = Access & { carId: string };

/** The database's, so that every process gives the same. */
export const dateOf = async (database: Queries): Promise<number> =>
  (await database.query(`SELECT ${utcMsOf('now()')} AS "utcMs"`)).rows[0].utcMs;

export function takeRaceEdits(app: FastifyInstance, wall: Wall) {
  const { database, limits } = wall;

  async function requireCrew(request: FastifyRequest): Promise<CrewOfCar> {
    const [crew, { id }] = [await requireBearer(wall, request, 'crew'), idParams.parse(request.params)];
    const { rowCount } = await database.query('SELECT FROM cars WHERE team_id = $1 AND id = $2', [crew.teamId, id]);
    if (!rowCount) throw new Refusal(404, 'The team has no such car.');
    return { ...crew, carId: id };
  }

  app.get('/api/cars/:id/edits', async (request) => {
    const { teamId, carId } = await requireCrew(request);
    return loggedEdits(database, teamId, carId);
  });

  app.post(
    '/api/cars/:id/edits',
    { bodyLimit: limits.raceEditBytes, ...perMinute(limits.raceEditsPerMinute) },
    async (request) => {
      const [crew, edit] = [await requireCrew(request), raceEditSchema.parse(request.body)];
      if (!edit.settings.every(isRaceSetting) || !edit.entries.every(isRaceEntry))
        throw new Refusal(403, 'A crew link can change only the race, and only to values that the app accepts.');
      if ((await spaceUsed(wall, crew.teamId)).bytes >= limits.bytesPerTeam) throw new NoRoom();
      const stored = await inTransaction(database, (transaction) => store(wall, transaction, crew, edit));
      await entryShelf(wall, crew).announce(crew.carId);
      return stored;
    },
  );
}

async function store(
  wall: Wall,
  transaction: Queries,
  { teamId, carId, tokenId }: CrewOfCar,
  edit: RaceEdit,
): Promise<StoredEdit> {
  const utcMs = await dateOf(transaction);
  const sessionId = edit.entries.length > 0 ? edit.sessionId : null;

  async function write(shelf: ReturnType<typeof entryShelf>, changes: EntryChange[]) {
    const latest = uniqBy(changes.toReversed(), entryKey);
    const dated = (held: Entry[]) =>
      latest.map((change) =>
        revised(
          change,
          held.find((entry) => entryKey(entry) === entryKey(change)),
          utcMs,
        ),
      );
    return shelf.store(transaction, latest, dated);
  }

  if (sessionId) {
    const query = `SELECT FROM sessions WHERE team_id = $1 AND id = $2 AND car_id = $3 AND ${IS_ON_WALL}`;
    const { rowCount } = await transaction.query(query, [teamId, sessionId, carId]);
    if (!rowCount) throw new Refusal(404, 'The car has no such session on the wall.');
  }
  const settings = await write(entryShelf(wall, { teamId, carId }), edit.settings);
  const entries = sessionId ? await write(entryShelf(wall, { teamId, sessionId }), edit.entries) : undefined;
  const { rows: links } = await transaction.query('SELECT name FROM tokens WHERE id = $1', [tokenId]);
  await logEdit(transaction, {
    ...{ teamId, carId, sessionId, undoes: edit.undoes, settings: settings?.changes, entries: entries?.changes },
    number: (entries ?? settings)?.number ?? 0,
    author: { role: 'crew', name: edit.name, link: links[0]?.name ?? '' },
  });
  return { settings: settings?.newer ?? [], entries: entries?.newer ?? [] };
}

/** What a wall lacks of one car's race. */
export async function raceNewsFor(
  wall: Wall,
  teamId: string,
  { carId, sessionId, ...held }: RaceHeld,
): Promise<RaceNews> {
  const { database } = wall;
  const isOnWall = sessionId !== null && (await sessionShelf(database, { teamId, sessionId }).isOnWall());
  // A library's shelf is named by an id too, so this must be a car's.
  const { rowCount: isCar } = await database.query('SELECT FROM cars WHERE team_id = $1 AND id = $2', [teamId, carId]);
  const settings = isCar ? await entryShelf(wall, { teamId, carId }).all() : [];
  const entries = isOnWall ? await entryShelf(wall, { teamId, sessionId }, WALL_ENTRY_KINDS).all() : [];
  return {
    ofSessionId: sessionId,
    settings: differenceFrom(held.settings, settings, digestedEntry),
    entries: differenceFrom(held.entries, entries, digestedEntry),
    waiting: await editsWaiting(database, teamId, carId),
    utcMs: await dateOf(database),
  };
}
