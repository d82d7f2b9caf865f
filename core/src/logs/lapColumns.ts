import { indexOfMeaning } from '../channels/meanings.ts';
import type { SampleBlock } from '../channels/sample.ts';
import { HARMLESS_GAP_MS, isHole } from '../timing/timer/openLap.ts';

export interface StatedLap {
  startMs: number;
  endMs: number;
}

/** A change in the lap counter. */
interface Step {
  atMs: number;
  from: number;
  to: number;
  /** How much of the time up to it had no rows. */
  unseenMs: number;
  /** It came at some time in a hole. */
  isHidden: boolean;
  /** The first value of LapTime from then on, in whatever unit it really has. */
  lapTime?: number;
}

const MINUTE_MS = 60_000;
/** A column that changes more often than this counts something else. */
const MOST_STEPS = 10_000;
/** Logged once a second, a step can come this long after the line. */
const LATEST_STEP_MS = 1000;
/** A wait for the next row is a hole where this many would have fitted. */
const HOLE_ROWS = 5;

/** Reads the laps that one recording states in its lap columns. */
export function createLapColumns(blankMeansNoLap = false) {
  const steps: Step[] = [];
  let [lap, firstLap] = [NaN, NaN];
  let [endMs, rowMs] = [0, 0];
  let [unseenMs, isAfterHole] = [0, false];
  /** LapCount counts laps finished. Any other column numbers the lap under way, and has 0 outside one. */
  let countsFinished = false;

  function add({ channels, tMs, columns }: SampleBlock) {
    const finished = indexOfMeaning(channels, 'lapCount');
    countsFinished = finished >= 0;
    const counter = columns[countsFinished ? finished : indexOfMeaning(channels, 'currentLap')];
    const lapTimes = countsFinished ? columns[indexOfMeaning(channels, 'lapTime')] : undefined;
    const elapsedMinutes = countsFinished
      ? columns[channels.findIndex(({ name }) => name === 'ElapsedTime')]
      : undefined;
    for (let row = 0; counter && row < tMs.length && steps.length <= MOST_STEPS; row++) {
      const stepMs = tMs[row] - endMs;
      if (stepMs > HARMLESS_GAP_MS && rowMs > 0 && stepMs > HOLE_ROWS * rowMs)
        [unseenMs, isAfterHole] = [unseenMs + stepMs, true];
      rowMs = stepMs || rowMs;
      endMs = tMs[row];
      const now = blankMeansNoLap ? counter[row] || 0 : counter[row];
      if (now !== lap && !Number.isNaN(now)) {
        const lateMs = (elapsedMinutes?.[row] ?? 0) * MINUTE_MS;
        // Where only a run's rows have its number, the last of them is on the finish.
        const sinceLineMs = blankMeansNoLap && now === 0 ? stepMs : lateMs;
        const atMs = Math.round(tMs[row] - (sinceLineMs > 0 && sinceLineMs <= LATEST_STEP_MS ? sinceLineMs : 0));
        if (Number.isNaN(lap)) firstLap = now;
        else steps.push({ atMs, from: lap, to: now, unseenMs, isHidden: isAfterHole });
        lap = now;
      }
      isAfterHole &&= Number.isNaN(now);
      if (lapTimes && lapTimes[row] > 0 && steps.length > 0) steps[steps.length - 1].lapTime ??= lapTimes[row];
    }
  }

  function stated(): { laps: StatedLap[]; crossingsMs: number[] } {
    if (steps.length > MOST_STEPS) return { laps: [], crossingsMs: [] };
    const endsRun = ({ to }: Step) => to === 0 && firstLap === 0 && !countsFinished;
    const isCrossing = (step: Step) => step.to === step.from + 1 || (step.from === 0 && step.to > 0) || endsRun(step);
    const wasSeen = (step?: Step) => step && isCrossing(step) && !step.isHidden;
    const found = steps.flatMap((step, index): StatedLap[] => {
      const before = steps[index - 1] as Step | undefined;
      if (!isCrossing(step) || (step.from === 0 && !countsFinished)) return [];
      const sinceMs = step.atMs - (before?.atMs ?? 0);
      const seenMs = sinceMs - step.unseenMs + (before?.unseenMs ?? 0);
      if (isHole(sinceMs, seenMs) || (step.isHidden && seenMs < sinceMs / 2)) return [];
      const timeMs =
        statedTimeMs(step.lapTime, sinceMs, before && seenMs) ?? (wasSeen(before) && wasSeen(step) ? sinceMs : 0);
      return timeMs > 0 ? [{ startMs: step.atMs - timeMs, endMs: step.atMs }] : [];
    });
    // A file that was cut just before the line holds the last moments of the lap before.
    const laps = found.filter((lap) => found.length === 1 || !isHole(lap.endMs - lap.startMs, lap.endMs));
    const crossingsMs = steps.filter(wasSeen).map(({ atMs }) => atMs);
    const opensOnFirstLap =
      (firstLap === 1 || (firstLap === 0 && countsFinished)) && steps.every(({ lapTime }) => !lapTime);
    return { laps: opensOnFirstLap ? withWholeEnds(laps, endMs, rowMs) : laps, crossingsMs };
  }

  return { add, stated };
}

/** The logger writes minutes whatever its label says, and others do not, so the time since the last step decides. */
function statedTimeMs(lapTime: number | undefined, sinceMs: number, seenMs: number | undefined) {
  if (!lapTime) return undefined;
  const readings = [MINUTE_MS, 1000, 1].map((unitMs) => Math.round(lapTime * unitMs));
  // The first lap may have begun before the file did.
  if (seenMs === undefined) return readings.find((timeMs) => timeMs <= sinceMs + 10 * MINUTE_MS);
  return readings.find((timeMs) => timeMs > seenMs / 10 && timeMs <= 1.01 * sinceMs + 2 * LATEST_STEP_MS);
}

/** A file cut at the line has whole laps before its first step and after its last. They show by their length. */
function withWholeEnds(laps: StatedLap[], endMs: number, rowMs: number) {
  if (laps.length === 0) return laps;
  const timeOf = (lap: StatedLap) => lap.endMs - lap.startMs;
  const ifWhole = (end: StatedLap) =>
    laps.some((lap) => timeOf(end) > 0 && Math.abs(timeOf(end) - timeOf(lap)) <= 0.1 * timeOf(lap) + rowMs)
      ? [end]
      : [];
  return [
    ...ifWhole({ startMs: 0, endMs: laps[0].startMs }),
    ...laps,
    ...ifWhole({ startMs: laps[laps.length - 1].endMs, endMs }),
  ];
}

export const lapsBetween = (crossingsMs: readonly number[]): StatedLap[] =>
  crossingsMs
    .slice(1)
    .flatMap((endMs, index) => (endMs > crossingsMs[index] ? { startMs: crossingsMs[index], endMs } : []));
