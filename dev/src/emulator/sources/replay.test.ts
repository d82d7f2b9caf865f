import { diskFile } from '@rtd/cli/diskFile';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { simulate } from '../../simulate.mjs';
import { clientOf, connected } from '../testing/client.ts';
import { replay } from './replay.ts';

/** Each row's filled cells by name, read without our own parser. */
function rowsOf(csv) {
  const [header, ...rows] = csv
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const names = header.map((cell) => cell.split('"')[1]);
  return rows.map((cells) =>
    Object.fromEntries(cells.flatMap((cell, at) => (cell ? [[names[at], Number(cell) + 0]] : []))),
  );
}

async function played(log, rateHz) {
  const source = await replay(log);
  const { client, clock } = connected({ source, speed: 100 });
  await clock.advance(5000);
  const take = await client.stream(rateHz);
  await clock.advance(source.durationMs / 100 + 1000);
  return take();
}

test('a replay waits for the first stream, then sends every GPS row once, even to a slower stream', async () => {
  const { csv } = simulate({ laps: 1, hz: 25 });
  expect(await played(csv, 10)).toEqual(rowsOf(csv));
});

test.skipIf(!hasReferenceData)('a real log arrives value for value', async () => {
  const path = referencePath('logs/racecapture/sonoma.log');
  expect(await played(await diskFile(path), 50)).toEqual(rowsOf(readFileSync(path, 'utf8')));
});

const dampers = [
  '"Interval"|"ms"|0|0|1,"Damper"|"mm"|0|400|200',
  ...range(400).map((row) => `${90_000 + row * 5},${row}`),
].join('\n');

test('200 Hz rows are thinned to the rate of the stream', async () => {
  expect((await played(dampers, 50)).map(({ Damper }) => Damper)).toEqual(range(0, 400, 4));
});

test('the drive goes on through a power cut, and the uptime starts again', async () => {
  const { client, clock, emulator } = connected({ source: await replay(dampers) });
  await client.stream();
  emulator.stop();
  await clock.advance(1100);
  emulator.start();
  const take = await clientOf(emulator).stream();
  await clock.advance(100);
  expect((await take())[0]).toEqual({ Interval: 5, Damper: 201 });
});
