import { isEqual, omit, sortBy, uniqBy } from 'es-toolkit';
import type { Span } from '../channels/sample.ts';
import { overlapMs, type Sighting } from '../race/stops/stop.ts';
import { holdsMoment, type MeasuredLap } from '../timing/laps/lap.ts';
import type { Measured } from './results.ts';

// A session that came as chosen laps has holes where the others were. The engine would take each for a lost link.

const SAME_LAP_WITHIN_MS = 1000;

export const touchesAny = (spans: readonly Required<Span>[], spell: { startMs: number; endMs: number | null }) =>
  spans.some(({ fromMs, toMs }) => spell.startMs < toMs && fromMs < (spell.endMs ?? Infinity));

const withOthers = (known: readonly Sighting[], others: readonly Sighting[]) =>
  sortBy([...known, ...others.filter((other) => !known.some((each) => overlapMs(each, other)))], ['startMs']);

/** What a new search has found, less whatever spans a hole. Laps keep their numbers in the whole session. */
export function besideHoles(found: Measured, holes: readonly Required<Span>[], before: Measured): Measured {
  const laps: MeasuredLap[] = [];
  for (const lap of found.laps.filter((each) => !touchesAny(holes, each))) {
    const known = before.laps.find(({ halfwayMs }) => holdsMoment(lap, halfwayMs));
    const isSame =
      known && Math.abs(known.startMs - lap.startMs) + Math.abs(known.endMs - lap.endMs) < SAME_LAP_WITHIN_MS;
    laps.push({
      ...lap,
      number: Math.max(known?.number ?? 0, (laps.at(-1)?.number ?? 0) + 1),
      ...(known?.inWhole && { inWhole: isSame ? known.inWhole : omit(known.inWhole, ['tags']) }),
    });
  }
  const partlyShown = before.sightings.filter((each) => touchesAny(holes, each));
  const shown = found.sightings.filter((each) => !touchesAny(holes, each));
  return { ...found, legs: before.legs, restingLaps: [], laps, sightings: withOthers(partlyShown, shown) };
}

const inOrder = <T extends { startMs: number }>(...lists: (readonly T[])[]) =>
  sortBy(
    uniqBy(lists.flat(), ({ startMs }) => startMs),
    ['startMs'],
  );

/** Two choices of one session's laps as one, unless they were timed differently. */
export function joinChosenLaps(ours: Measured, theirs: Measured): Measured | undefined {
  const laps = inOrder(theirs.laps, ours.laps);
  const follows = (lap: MeasuredLap, before: MeasuredLap) => lap.number > before.number && lap.startMs >= before.endMs;
  const isAlike =
    isEqual(ours.timedTrack, theirs.timedTrack) && laps.slice(1).every((lap, at) => follows(lap, laps[at]));
  return isAlike
    ? {
        ...theirs,
        laps,
        legs: inOrder(theirs.legs, ours.legs),
        sightings: withOthers(theirs.sightings, ours.sightings),
      }
    : undefined;
}
