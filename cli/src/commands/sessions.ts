import { UserError } from '@rtd/core/base/errors';
import { countOf } from '@rtd/core/channels/numbers';
import { carNameOf } from '@rtd/core/sessions/cars';
import { isoDateOf } from '@rtd/core/sessions/dating';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import { damagedMs, describeLosses } from '@rtd/core/storage/rescue/outcome';
import type { Storage } from '@rtd/core/storage/storage';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { compact, pick } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { readStored, type Stored } from '../openStored.ts';
import { report, table } from '../terminal.ts';

export const usage =
  "sessions FILE [--json]\n  The sessions in a backup, a session file or the app's database. The file is left unchanged.";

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
  const { sessions, documents, garage } = storage;
  if (losses) console.error('The database is damaged. This is what could be read.');
  return Array.fromAsync(await sessions.list(), async (session) => ({
    ...pick(session, ['id', 'name', 'notes', 'whose', 'conditions']),
    car: carNameOf(session, garage.state.get().all) || null,
    track: session.trackName,
    startedUtc: isoDateOf(session),
    rows: await countReadableRows(storage, session.id),
    lost:
      describeLosses({
        id: session.id,
        lost: losses?.find(({ id }) => id === session.id)?.lost ?? [],
        missingMs: damagedMs(await documents.of(sessionGaps, session.id).all()),
      }) || null,
    laps: (await documents.of(sessionLaps, session.id).all()).map((lap) =>
      pick(lap, ['number', 'timeMs', 'isBest', 'driver', 'courseName', 'isInTenths']),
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
      laps.map(({ number, timeMs, driver, isBest, courseName, ...lap }) => [
        `${number}`,
        formatTimeOf(lap, timeMs),
        driver ?? '',
        compact([isBest && 'best', courseName]).join(', '),
      ]),
    ),
  ];
}
