import { doubtsOnAxis } from '@rtd/core/analysis/chart/doubts';
import { axisOf } from '@rtd/core/analysis/chart/strips';
import { compareLaps, wholeSession } from '@rtd/core/analysis/comparison';
import { valueAt } from '@rtd/core/analysis/series';
import { elapsedIn, wholeOf } from '@rtd/core/analysis/stretch';
import { sizeOf } from '@rtd/core/channels/scale';
import { memoize, sumBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../test/support/referenceData.ts';
import { openLogs } from './openLogs.ts';

describe.skipIf(!hasReferenceData)('how real cars moved', () => {
  const opened = memoize((file) => openLogs([referencePath('logs', file)]));
  const holding =
    (place) =>
    ({ from, to }) =>
      from < place && place < to;

  // How far out the first release was, by GPS alone. Only these two state a time that does not come from their own GPS.
  test.each([
    ['nmea/orlando-kart-transponder.nmea', 71],
    ['vbo/road-america-vbox-hd2.vbo', 40],
  ])('the lap of %s is no further from its transponder or dash than %i ms', async (file, beforeMs) => {
    const all = JSON.parse(readFileSync(referencePath('logs/expected.json'), 'utf8'));
    const { lapTimesMs, lapEndsS } = all.find((log) => log.file === file);
    const lap = (await opened(file)).laps.find(({ endMs }) => Math.abs(endMs / 1000 - lapEndsS[0]) < 15);
    expect(Math.abs(lap.timeMs - lapTimesMs[0])).toBeLessThanOrEqual(beforeMs);
  });

  describe('at The Ridge, GPS speed falls to 31 km/h in lap 33 as the engine pulls away in second', () => {
    const SLOWEST_MS = 4_493_400;

    test('which the lap marks as doubtful and does not believe', async () => {
      const { sessions, session, laps } = await opened('racecapture/rc_adj.log');
      const picks = [laps[32], laps[30]].map((lap) => ({ ...lap, sessionId: session.id }));
      const comparison = await compareLaps(sessions, picks, picks);
      const [{ distance, speed, doubt, doubtful }] = comparison.aligned;
      const elapsedMs = elapsedIn(picks[0], SLOWEST_MS);
      const alongM = valueAt(distance, elapsedMs);
      expect(doubtful.filter(holding(alongM))).toHaveLength(1);
      expect(doubtsOnAxis(comparison, axisOf(comparison, 'time')).find(holding(elapsedMs))).toMatchObject({ slot: 0 });
      expect(valueAt(doubt, alongM)).toBeGreaterThan(2);
      // The engine never falls below 2,500 rpm, and second gear gives 58 rpm for each km/h.
      expect(3.6 * valueAt(speed, alongM)).toBeGreaterThan(40);
    });

    test('as does the whole session, with no look ahead', async () => {
      const { sessions, session } = await opened('racecapture/rc_adj.log');
      const { doubtfulMs } = await wholeSession(sessions, wholeOf(session));
      expect(doubtfulMs.filter(holding(SLOWEST_MS))).toHaveLength(1);
    });
  });

  test.each([
    ['a road car', 'racecapture/sonoma.log'],
    ['a prototype with no accelerometer', 'vbo/road-america-vbox-hd2.vbo'],
    ['a student car with wheelspin and broken wheel sensors', 'racecapture/transpolis-2022-57ch.log'],
    ['a car whose OBD link dies', 'racechrono/tianma-one-lap-v3.csv'],
    ['a phone with slow OBD', 'trackaddict/goodwood-obd.csv'],
  ])('the sound receiver of %s is believed for 99%% of its laps', async (_, file) => {
    const { sessions, session, laps } = await opened(file);
    const driven = wholeOf({ id: session.id, startMs: laps[0].startMs, endMs: laps.at(-1).endMs });
    expect(sumBy((await wholeSession(sessions, driven)).doubtfulMs, sizeOf)).toBeLessThan(0.01 * driven.timeMs);
  });
});
