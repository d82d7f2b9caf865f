import { groupBy, mean, median, minBy, sortBy } from 'es-toolkit';
import { courseName } from '../../tracks/direction.ts';
import type { Track } from '../../tracks/track.ts';
import type { DriverChange, LapEdit } from './edits.ts';
import { SURE_WITHIN_M } from './gate.ts';
import { courseOf, isClean, scoredMs, type Crossing, type Lap, type MeasuredLap } from './lap.ts';

type PitVisit = { startMs: number; endMs: number };

interface Judging {
  /** As timed. */
  tracks?: readonly Track[];
  /** In time order. */
  changes?: readonly DriverChange[];
  edits?: readonly LapEdit[];
  pitVisits?: readonly PitVisit[];
  /** A yellow or a red flag flew during it. */
  isFlagged?(lap: MeasuredLap): boolean;
  conePenaltyMs?: number;
}

/** Racing lines and speed errors make honest laps differ in length by less than this. */
const cutBelowM = (usualM: number) => usualM * 0.98 - 20;
/** A lap that began in a gap can be a normal lap, if its start is known better than this. */
const MOST_DOUBT_MS = 2000;
/** No pit lane allows more. */
const PIT_LANE_MPS = 100 / 3.6;

/** Compares a session's laps with each other, and applies what the user and the pit timer have said of them. */
export function judgeLaps(measured: readonly MeasuredLap[], judging: Judging = {}): Lap[] {
  const laps = applyEdits(measured, judging);
  const courses = Object.values(groupBy(laps, courseOf));
  for (const course of courses) {
    const track = judging.tracks?.find(({ id }) => id === course[0].trackId);
    if (track && courses.length > 1) nameCourse(course, track);
    tagPitLane(course);
    tagPitVisits(course, judging.pitVisits ?? []);
    tagDoubtful(course, track);
    tagInvalid(course);
    for (const lap of course) if (judging.isFlagged?.(lap)) tag(lap, 'flag');
    course.forEach(tagAsInWhole);
    markBest(course);
  }
  return laps;
}

function nameCourse(laps: Lap[], track: Track) {
  const name = courseName(track, laps[0].direction);
  for (const lap of laps) lap.courseName = name;
}

function tag(lap: Lap, name: Lap['tags'][number]) {
  if (!lap.tags.includes(name)) lap.tags.push(name);
}

function applyEdits(measured: readonly MeasuredLap[], { changes = [], edits = [], conePenaltyMs = 0 }: Judging): Lap[] {
  const inOrder = sortBy(edits, ['atMs']);
  let [nextChange, nextEdit] = [0, 0];
  return measured.map((facts) => {
    while (changes[nextChange]?.atMs <= facts.halfwayMs) nextChange++;
    const said: Partial<LapEdit> = { driver: changes[nextChange - 1]?.driver };
    for (; inOrder[nextEdit]?.atMs <= facts.endMs; nextEdit++) {
      if (inOrder[nextEdit].atMs > facts.startMs) Object.assign(said, inOrder[nextEdit]);
    }
    const { driver, excluded = false, cones = 0, didNotFinish = facts.didNotFinish } = said;
    return {
      ...facts,
      didNotFinish,
      tags: [],
      valid: true,
      isBest: false,
      driver: driver?.name ?? null,
      driverId: driver?.id ?? null,
      excluded,
      cones,
      penaltyMs: cones * conePenaltyMs,
    };
  });
}

/** A crossing beside the usual one and slower than it was made in the pit lane. At full speed it is GPS drift. */
function tagPitLane(laps: Lap[]) {
  const crossings = [laps[0].entry, ...laps.map(({ exit }) => exit)].filter((crossing) => crossing !== undefined);
  const onTrack = crossings.filter(({ offsetM }) => Math.abs(offsetM) <= SURE_WITHIN_M);
  const fastest = sortBy(onTrack.length > 0 ? onTrack : crossings, ['speedMps']);
  const racing = fastest.slice(Math.floor(fastest.length / 2));
  const usualMps = median(racing.map(({ speedMps }) => speedMps));
  // One other crossing may have been on the far side of the road, so it takes two to outvote the line's middle.
  const usualOffsetM = crossings.length > 2 ? median(racing.map(({ offsetM }) => offsetM)) : 0;

  function isInPitLane({ offsetM, speedMps, doubtMs }: Crossing) {
    const asideM = Math.abs(offsetM - usualOffsetM);
    const slowerThan = asideM > SURE_WITHIN_M ? 0.85 : asideM > 7 ? 0.6 : 0;
    return !doubtMs && speedMps < Math.min(PIT_LANE_MPS, slowerThan * usualMps);
  }

  for (const lap of laps) {
    if ((lap === laps[0] && isFromRest(lap, usualMps)) || (lap.entry && isInPitLane(lap.entry))) tag(lap, 'out');
    if (lap.exit && isInPitLane(lap.exit)) tag(lap, 'in');
  }
}

/** A lap that is gentle all the way round also begins gently, so its own pace has a say. */
function isFromRest({ entry, distanceM, timeMs }: Lap, usualMps: number) {
  return entry !== undefined && entry.speedMps < 0.5 * mean([usualMps, (1000 * distanceM) / timeMs]);
}

function tagPitVisits(laps: Lap[], visits: readonly PitVisit[]) {
  for (const visit of visits) {
    for (const lap of laps) {
      if (visit.startMs < lap.halfwayMs && visit.endMs > lap.startMs) tag(lap, 'out');
      if (visit.startMs < lap.endMs && visit.endMs >= lap.halfwayMs) tag(lap, 'in');
    }
  }
}

function tagDoubtful(laps: Lap[], track: Track | undefined) {
  const whole = laps.filter((lap) => !lap.hasGap && !lap.didNotFinish && !lap.entry?.doubtMs);
  const lengthsM = whole.filter(({ tags }) => tags.length === 0).map(({ distanceM }) => distanceM);
  // Until laps can outvote it, the mapped length has a say. A racing line is a little shorter than a centre line.
  if (lengthsM.length < 3 && track?.lengthM) lengthsM.push(0.97 * track.lengthM);
  const shortestM = cutBelowM(median(lengthsM));
  for (const lap of laps) {
    const isStartInDoubt = lap.isStartInDoubt || (lap.entry?.doubtMs ?? 0) > MOST_DOUBT_MS;
    if (isStartInDoubt || lap.hasGap || lap.exit?.doubtMs) tag(lap, 'estimated');
    // A pit lane may be the shorter way, and the distance driven in a gap is a guess.
    const isRough = lap.tags.length > 0 || lap.entry?.doubtMs;
    const isShort = isRough ? lap.distanceM < 0.8 * shortestM : lap.distanceM < shortestM || lap.hasShortCut;
    if (isShort && !lap.hasGap && !lap.didNotFinish) tag(lap, 'cut');
  }
}

/**
 * Under half the best clean lap. The fastest is held against the next only where a third lap can bear that out, or one
 * red-flag lap would void the lap after it. Without GPS no lap is known to be clean, so the usual lap stands in.
 */
function tagInvalid(laps: Lap[]) {
  const timesMs = laps.flatMap((lap) => (lap.tags.length === 0 && !lap.didNotFinish ? lap.timeMs : []));
  const [firstMs, secondMs, thirdMs] = timesMs.sort((one, other) => one - other);
  const fastestMs = thirdMs && firstMs < secondMs / 2 ? secondMs : firstMs;
  const bestMs = laps.some(({ distanceM }) => distanceM > 0) ? fastestMs : median(timesMs);
  for (const lap of laps) {
    lap.valid = !(lap.timeMs < bestMs / 2);
    if (!lap.valid) tag(lap, 'invalid');
  }
}

function tagAsInWhole(lap: Lap) {
  const tags = lap.inWhole?.tags;
  if (tags) Object.assign(lap, { tags: [...tags], valid: !tags.includes('invalid') });
}

/** A lap that began in a gap is estimated after all, if its doubt is all that makes it the fastest. */
function markBest(laps: Lap[]) {
  const clean = laps.filter(isClean);
  const best = minBy(clean, (lap) => scoredMs(lap) + (lap.entry?.doubtMs ?? 0));
  if (!best) return;
  best.isBest = true;
  for (const lap of clean) if (scoredMs(lap) < scoredMs(best)) tag(lap, 'estimated');
}
