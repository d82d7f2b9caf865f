import { diskFile } from '@rtd/cli/diskFile';
import { sumBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { importTexts } from '../formats/testing/logs.ts';
import { readFixes } from '../timing/gpsLog.ts';
import { findStops } from './findStops.ts';
import { pitRulesSchema } from './rules.ts';
import { overlapMs } from './stop.ts';

const recordings = hasReferenceData ? JSON.parse(readFileSync(referencePath('logs/expected.json'), 'utf8')) : [];
const withHalts = recordings.filter(({ pitVisits, otherStopsS }) => pitVisits.length + otherStopsS.length > 0);

/** One team's trace has no header. Its columns are clock, Unix seconds, lap, latitude, longitude and mph. */
function withHeader(path) {
  const rows = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((row) => row.split(','));
  const lines = rows.map(([, seconds, , ...rest]) => [Math.round(1000 * (seconds - rows[0][1])), ...rest.slice(0, 3)]);
  return ['"Interval"|"ms"|0|0|1,"Latitude"|""|0|0|1,"Longitude"|""|0|0|1,"Speed"|"mph"|0|0|1', ...lines].join('\n');
}

describe.skipIf(!hasReferenceData)('real logs', () => {
  test.for(withHalts)('in $file, each mid-race visit and nothing else is one confirmed stop', async (recording) => {
    const path = referencePath('logs', recording.file);
    const imported = await importTexts(recording.format === 'gps-csv' ? withHeader(path) : await diskFile(path));
    const { sessions, session, timedTrack } = imported;
    const unmapped = timedTrack && { track: { ...timedTrack.track, pitEntry: undefined, pitExit: undefined } };
    const drive = { ...imported, fixes: await readFixes(sessions, session.id) };
    const visits = recording.pitVisits.filter(({ kind }) => kind === 'mid');

    for (const stops of [
      await findStops(sessions, drive, pitRulesSchema.parse({})),
      await findStops(sessions, drive, pitRulesSchema.parse({ minStopS: 300 })),
      await findStops(sessions, { ...drive, timedTrack: unmapped }, pitRulesSchema.parse({})),
    ]) {
      const confirmed = stops.filter((stop) => stop.confirmed);
      expect(confirmed).toHaveLength(visits.length);
      visits.forEach(({ startS, endS, stationaryS }, index) => {
        const visit = { startMs: 1000 * startS, endMs: 1000 * endS };
        expect(overlapMs(confirmed[index], visit) / 1000).toBeGreaterThan(endS - startS - 10);
        expect(confirmed[index].stationaryMs / 1000).toBeGreaterThan(sumBy(stationaryS, ([from, to]) => to - from) - 1);
      });
    }
  });
});

test('a log with speed alone has its stops found, in mph as in km/h', async () => {
  for (const [units, perKmh] of [
    ['kph', 1],
    ['mph', 0.621371],
  ]) {
    const kmhAt = (second) => (second >= 20 && second < 65 ? 30 : second >= 100 && second < 160 ? 0 : 55);
    const rows = Array.from({ length: 1800 }, (_, step) => `${step * 100},${(kmhAt(step / 10) * perKmh).toFixed(2)}`);
    const imported = await importTexts([`"Interval"|"ms"|0|0|10,"Speed"|"${units}"|0|0|10`, ...rows].join('\n'));
    const fixes = await readFixes(imported.sessions, imported.session.id);
    expect(await findStops(imported.sessions, { ...imported, fixes }, pitRulesSchema.parse({}))).toMatchObject([
      { startMs: expect.closeTo(20_000, -2.5), endMs: expect.closeTo(65_000, -2.5), confirmed: false },
      { startMs: expect.closeTo(100_000, -2.5), endMs: expect.closeTo(160_000, -2.5), confirmed: true },
    ]);
  }
});
