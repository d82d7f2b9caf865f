import { UserError } from '@rtd/core/base/errors';
import { countOf, formatLapTime } from '@rtd/core/channels/numbers';
import { cars } from '@rtd/core/garage/cars';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import { damagedMs, describeLosses } from '@rtd/core/storage/rescue/outcome';
import type { Storage } from '@rtd/core/storage/storage';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { compact, pick } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { readStored, type Stored } from '../openStored.ts';
import { report, table } from '../terminal.ts';

export const usage =
  "sessions FILE [--json]\n  The sessions in a backup, or in the app's database. The file is left unchanged.";

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { json: { type: 'boolean' } } });
  if (positionals.length !== 1) throw new UserError('Name one backup or database to read.');
  const sessions = await readStored(positionals[0], listSessions);
  await report(values.json, sessions, [countOf(sessions.length, 'session'), ...sessions.flatMap(forPeople)]);
}

async function countReadableRows({ sessions }: Storage, sessionId: string) {
  let rows = 0;
  for await (const { tMs } of sessions.asSent.packed(sessionId)) rows += tMs.length;
  return rows;
}

async function listSessions({ storage, losses }: Stored) {
  const { sessions, documents, entries } = storage;
  if (losses) console.error('The database is damaged. This is what could be read.');
  const garage = await entries.of(cars).all();
  return Array.fromAsync(await sessions.list(), async ({ id, name, notes, carId, trackName, startedUtcMs }) => ({
    id,
    name,
    notes,
    car: garage.find((car) => car.id === carId)?.name ?? null,
    track: trackName,
    startedUtc: new Date(startedUtcMs).toISOString(),
    rows: await countReadableRows(storage, id),
    lost:
      describeLosses({
        id,
        lost: losses?.find((outcome) => outcome.id === id)?.lost ?? [],
        missingMs: damagedMs(await documents.of(sessionGaps, id).all()),
      }) || null,
    laps: (await documents.of(sessionLaps, id).all()).map((lap) =>
      pick(lap, ['number', 'timeMs', 'isBest', 'driver', 'courseName']),
    ),
  }));
}

function forPeople({
  name,
  notes,
  car,
  track,
  startedUtc,
  rows,
  lost,
  laps,
}: Awaited<ReturnType<typeof listSessions>>[0]) {
  return [
    '',
    compact([startedUtc, name, track, car, countOf(rows, 'row'), countOf(laps.length, 'lap')]).join(', '),
    ...compact([notes, lost]),
    ...table(
      ['Lap', 'Time', 'Driver', 'Notes'],
      laps.map(({ number, timeMs, driver, isBest, courseName }) => [
        `${number}`,
        formatLapTime(timeMs),
        driver ?? '',
        compact([isBest && 'best', courseName]).join(', '),
      ]),
    ),
  ];
}
