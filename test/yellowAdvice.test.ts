import { maxBy, medianBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { LONG_RACES, replay } from '../bench/race/recordings.ts';
import { yellowStopsIn } from '../bench/race/yellowStops.ts';
import { hasReferenceData } from './support/referenceData.ts';

test.skipIf(!hasReferenceData).for(LONG_RACES)(
  'at %s, stops under yellow saved about what is advised, and none paid for an extra stop',
  (name) => {
    const stops = yellowStopsIn(
      maxBy(replay(name), ({ entrants }) => sumBy(entrants, ({ passings }) => passings.length)),
    );
    const outlasted = stops.filter(({ wasOutlasted }) => wasOutlasted);
    const [savedMs, advisedMs] = ['savedMs', 'advisedMs'].map((field) => medianBy(outlasted, (stop) => stop[field]));
    expect(outlasted.length).toBeGreaterThanOrEqual(5);
    expect(Math.abs(savedMs / advisedMs - 1)).toBeLessThan(1 / 3);
    expect(stops.filter((stop) => stop.savedMs >= stop.greenLossMs)).toEqual([]);
  },
);
