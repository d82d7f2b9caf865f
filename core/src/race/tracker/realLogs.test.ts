import { diskFile } from '@rtd/cli/diskFile';
import { clamp, memoize, minBy, range, sumBy, uniqBy, windowed } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { channel } from '../../../../test/support/testCar.ts';
import { forEachSample } from '../../channels/sample.ts';
import { deriveAgain } from '../../engine/finishedDrive.ts';
import { sessionEntriesOf } from '../../engine/sessionEntries.ts';
import { importTexts } from '../../logs/testing/logs.ts';
import { fixBetween } from '../../timing/fixes/fix.ts';
import { gpsBlocks, readFixes } from '../../timing/fixes/fixReader.ts';
import { bearingDeg, moved, stepM } from '../../tracks/geo.ts';
import { pitRulesSchema } from '../rules.ts';
import { enteringRules } from '../sessionRules.ts';
import { lengthMs, overlapMs, stopsMade } from '../stops/stop.ts';
import { raceCar } from '../testing/raceCar.ts';
import { PitTracker } from './pitTracker.ts';
import { typicalLaps } from './racingLine.ts';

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

async function importRecording({ file, format }) {
  const path = referencePath('logs', file);
  return importTexts(format === 'gps-csv' ? withHeader(path) : await diskFile(path));
}

describe.skipIf(!hasReferenceData)('real logs', () => {
  test.for(withHalts)(
    'in $file, each mid-race visit and nothing else is one confirmed stop, in one outing',
    async (recording) => {
      const imported = await importRecording(recording);
      const { session, timedTrack, laps } = imported;
      const unmapped = timedTrack && {
        ...timedTrack,
        track: { ...timedTrack.track, pitEntry: undefined, pitExit: undefined },
      };
      async function stopsOn(track, rules) {
        const entries = sessionEntriesOf(enteringRules(0, { pit: pitRulesSchema.parse(rules) }));
        return (await deriveAgain(imported, session, entries, { asTimed: { timedTrack: track, laps } })).stops;
      }
      expect(imported).toMatchObject({ outings: { length: 1 }, restingLaps: [] });
      const visits = recording.pitVisits.filter(({ kind }) => kind === 'mid');

      for (const stops of [imported.stops, await stopsOn(timedTrack, { minStopS: 300 }), await stopsOn(unmapped, {})]) {
        const confirmed = stops.filter((stop) => stop.confirmed);
        expect(confirmed).toHaveLength(visits.length);
        visits.forEach(({ startS, endS, stationaryS }, index) => {
          const visit = { startMs: 1000 * startS, endMs: 1000 * endS };
          expect(overlapMs(confirmed[index], visit) / 1000).toBeGreaterThan(endS - startS - 10);
          expect(confirmed[index].stationaryMs / 1000).toBeGreaterThan(
            sumBy(stationaryS, ([from, to]) => to - from) - 1,
          );
        });
      }
    },
  );

  test('real laps at half speed, as under a yellow flag, confirm no stop even for a moment', async () => {
    const { sessions, session, timedTrack, laps } = await importRecording({ file: 'racecapture/rc_adj.log' });
    const fixes = await readFixes(sessions, session.id);
    const confirmedOn = new Set();
    for (const { number, startMs, endMs } of laps.slice(2, -1)) {
      const onStop = (stop) => stop.confirmed && confirmedOn.add(number);
      const tracker = new PitTracker(pitRulesSchema.parse({}), { onStop, onWithdrawn() {} });
      const before = typicalLaps(laps.filter((lap) => lap.endMs <= startMs));
      tracker.setVenue({ track: timedTrack.track, laps: before.map((lap) => fixes.ofLap(lap)) });
      for (const fix of fixes.ofLap({ startMs, endMs: endMs + 30_000 })) {
        tracker.takeFix({ ...fix, tMs: 2 * fix.tMs, speedMps: fix.speedMps / 2 });
      }
    }
    expect(laps.length).toBeGreaterThan(30);
    expect([...confirmedOn]).toEqual([]);
  });

  describe('the Thunderhill race, at 1 Hz', () => {
    const race = memoize(async () => {
      const imported = await importRecording({ file: 'gps-csv/thunderhill-endurance.csv', format: 'gps-csv' });
      const fixes = await readFixes(imported.sessions, imported.session.id);
      const { track } = imported.timedTrack;

      /** All that is said of stops on this drive, in order. */
      function saidOn(drive) {
        const said = [];
        const listener = { onStop: (stop) => said.push(stop), onWithdrawn: (id) => said.push({ id }) };
        const tracker = new PitTracker(pitRulesSchema.parse({}), listener);
        const before = typicalLaps(imported.laps.filter(({ endMs }) => endMs <= drive[0].tMs));
        tracker.setVenue({ track, laps: before.map((lap) => fixes.ofLap(lap)) });
        for (const fix of drive) tracker.takeFix(fix);
        return said;
      }
      const confirms = (drive) => saidOn(drive).some(({ confirmed }) => confirmed);
      const makesStop = (drive) => stopsMade(uniqBy(saidOn(drive).reverse(), ({ id }) => id)).length > 0;
      const between = (fromS, toS) => fixes.ofLap({ startMs: 1000 * fromS, endMs: 1000 * toS });

      /** Laps at a quarter of the speed, each with a halt of 30 s on the start/finish line. */
      const yellows = typicalLaps(imported.laps, 12)
        .slice(3)
        .map(({ startMs, endMs }) => {
          const lap = between(startMs / 1000 + 20, endMs / 1000 + 170);
          const halt = minBy(lap, (fix) => stepM(fix, track.startFinish));
          const slowed = (fix, waitedS, speedMps = fix.speedMps / 4) => ({
            ...fix,
            speedMps,
            tMs: startMs + 4 * (fix.tMs - startMs) + 1000 * waitedS,
          });
          return lap.flatMap((fix) =>
            fix === halt ? range(30).map((second) => slowed(fix, second, 0)) : slowed(fix, fix.tMs > halt.tMs ? 30 : 0),
          );
        });
      return { track, yellows, between, confirms, makesStop };
    });
    const shifted = (fix, headingDeg, metres) => ({ ...fix, ...moved(fix, headingDeg, metres) });
    const COMPASS = range(0, 360, 45);

    test.for([-90, 90])('its halt 450 m from pit entry is no stop, even 25 m up an escape road', async (sideDeg) => {
      const { between, confirms } = await race();
      const drive = between(63_300, 63_600);
      const halt = drive.find(({ tMs }) => tMs > 63_561_000);
      const headingDeg = bearingDeg(
        drive.find(({ odometerM }) => halt.odometerM - odometerM < 120),
        halt,
      );
      const asideM = ({ odometerM }) => clamp((120 - Math.abs(halt.odometerM - odometerM)) / 2, 0, 25);
      expect(confirms(drive.map((fix) => shifted(fix, headingDeg + sideDeg, asideM(fix))))).toBe(false);
    });

    test.for([10, 15, 25])('%i m of drift make no stop of a yellow flag that halts beside the pits', async (driftM) => {
      const { yellows, confirms } = await race();
      for (const yellow of yellows) {
        expect(COMPASS.filter((toDeg) => confirms(yellow.map((fix) => shifted(fix, toDeg, driftM))))).toEqual([]);
      }
    });

    test.for([10, 15, 25])(
      '%i m of drift that set in at pit entry leave no stop to change the driver',
      async (driftM) => {
        const { track, yellows, makesStop } = await race();
        const atOneHertz = (drive) =>
          windowed(drive, 2).flatMap(([from, to]) =>
            from.speedMps && to.speedMps ? [0.25, 0.5, 0.75, 1].map((share) => fixBetween(from, to, share, share)) : to,
          );
        for (const yellow of yellows.map(atOneHertz)) {
          const entryM = minBy(yellow, (fix) => stepM(fix, track.pitEntry)).odometerM;
          const drifting = (toDeg) =>
            yellow.map((fix) => shifted(fix, toDeg, clamp((fix.odometerM - entryM) / 3, 0, driftM)));
          expect(COMPASS.filter((toDeg) => makesStop(drifting(toDeg)))).toEqual([]);
        }
      },
    );

    test('a real stop is still confirmed through 10 m of drift, unless that puts it on the circuit', async () => {
      const { track, between, confirms } = await race();
      const alongDeg = bearingDeg(track.pitEntry, track.pitExit);
      const drifted = (turnDeg) => between(68_300, 68_600).map((fix) => shifted(fix, alongDeg + turnDeg, 10));
      expect([0, 90, 180, 270].filter((turnDeg) => confirms(drifted(turnDeg))).length).toBeGreaterThanOrEqual(3);
    });
  });

  const races = withHalts.filter(({ pitVisits }) => pitVisits.some(({ kind }) => kind === 'mid'));

  test.for(races)('$file gives the same stops live as imported', async (recording) => {
    const { sessions, session, laps, stops } = await importRecording(recording);
    const car = await raceCar();
    const withClock = memoize((channels) => [channel('Interval', 'ms', 0), ...channels]);
    for await (const block of gpsBlocks(sessions, session.id)) {
      forEachSample(block, ({ tMs, channels, values }) => car.send(withClock(channels), [tMs, ...values]));
      await car.clock.advance(0);
    }
    const [live, imported] = [stopsMade(car.status().stops), stopsMade(stops)];
    expect(imported.length).toBeGreaterThan(0);
    expect(live.map(({ stationaryMs }) => stationaryMs)).toEqual(imported.map(({ stationaryMs }) => stationaryMs));
    // Where no mapped line was crossed, either end may lie a fix away: live, the racing line is that of earlier laps.
    const fixes = (await readFixes(sessions, session.id)).ofLap(laps[1]);
    const mostMs = (2 * laps[1].timeMs) / (fixes.length - 2);
    live.forEach((stop, index) =>
      expect(Math.abs(lengthMs(stop) - lengthMs(imported[index]))).toBeLessThanOrEqual(mostMs),
    );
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
    expect(imported.stops).toMatchObject([
      { startMs: expect.closeTo(20_000, -2.5), endMs: expect.closeTo(65_000, -2.5), confirmed: false },
      { startMs: expect.closeTo(100_000, -2.5), endMs: expect.closeTo(160_000, -2.5), confirmed: true },
    ]);
  }
});
