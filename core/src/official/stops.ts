import { median, sumBy } from 'es-toolkit';
import { countUpTo, flagsBetween, isPractice, wasGreen, type Entrant, type Passing, type Run } from './run.ts';

/** A lap that loses this much holds a stop. A drive-through may lose less, and a spin more. */
const STOP_LOSES_MS = 45_000;
/** Under a flag everyone is slow, but only a car that stops is passed by this share of those running. */
const PASSED_BY_SHARE = 0.25;
const HEARTBEAT_MS = 1000;
const FIRST_LAP_MS = 600_000;
export const PACE_LAPS = 10;
const PACE_OVER_BEST = 1.03;

/** The median of its last green laps, among its first `before` passings. */
export function greenPaceMs({ passings }: Entrant, lapCount: number, before = passings.length) {
  const lapsMs: number[] = [];
  for (let index = before - 1; index >= 0 && lapsMs.length < lapCount; index--) {
    const { kind, lapMs } = passings[index];
    if (kind === 'green' && lapMs && passings[index - 1]?.kind !== 'stop') lapsMs.push(lapMs);
  }
  return lapsMs.length > 0 ? median(lapsMs) : undefined;
}

/** With no green lap of its own yet, as after a late start: by its best lap, unless that is a stop too. */
function likelyPaceMs({ entrants }: Run, { best }: Entrant) {
  const bestsMs = entrants.flatMap((other) => other.best?.timeMs ?? []);
  if (bestsMs.length === 0) return undefined;
  const usualMs = median(bestsMs);
  return PACE_OVER_BEST * (best?.timeMs && best.timeMs < usualMs + STOP_LOSES_MS ? best.timeMs : usualMs);
}

export const paceOf = (run: Run, entrant: Entrant, lapCount: number, before?: number) =>
  greenPaceMs(entrant, lapCount, before) ?? likelyPaceMs(run, entrant);

/** A car that crosses the line more often than the one judged has passed it on the road. */
function wasPassedByMany({ entrants }: Run, entrant: Entrant, fromMs: number, toMs: number, lapCount: number) {
  const counts = entrants
    .filter((other) => other !== entrant)
    .map(({ passings }) => countUpTo(passings, toMs) - countUpTo(passings, fromMs))
    .filter((count) => count > 0);
  return counts.length > 0 && counts.filter((count) => count > lapCount).length >= PASSED_BY_SHARE * counts.length;
}

/** Judges the lap that ended at a passing, by what had happened until then. */
export function judgeLap(run: Run, entrant: Entrant, index: number): Pick<Passing, 'kind' | 'lostMs'> {
  const { atMs, laps = 0, lapMs, isByLoops } = entrant.passings[index];
  const before: Passing | undefined = entrant.passings[index - 1];
  const lapCount = lapMs ? 1 : laps - (before?.laps ?? laps);
  const paceMs = paceOf(run, entrant, PACE_LAPS, index) ?? lapMs;
  if (lapCount < 1 || !paceMs) return { kind: 'unknown', lostMs: undefined };

  const fromMs = lapMs ? atMs - lapMs : before.atMs;
  const lostMs = Math.round(atMs - fromMs - lapCount * paceMs);
  const isGreen = wasGreen(run, fromMs, atMs);
  const isSlow = lostMs >= STOP_LOSES_MS;
  // Cars idle to the chequered flag, or wait for it in the pits.
  if (isSlow && !isByLoops && flagsBetween(run, atMs, atMs + HEARTBEAT_MS).includes('finish')) {
    return { kind: 'slowed', lostMs };
  }
  // A red flag sends a practice to the pits, but halts a race where it is.
  const wasCalledIn = () => isPractice(run) && flagsBetween(run, fromMs, atMs).includes('red');
  const hasStopped =
    isByLoops || (isSlow && (isGreen || wasCalledIn() || wasPassedByMany(run, entrant, fromMs, atMs, lapCount)));
  return { kind: hasStopped ? 'stop' : isGreen ? 'green' : 'slowed', lostMs };
}

/** A rival's stop. It is known only once the slow lap has ended, and unless `isByLoops`, it may have been a spin. */
export interface RivalStop {
  /** The first lap that it slowed. */
  lap?: number;
  /** When the last lap that it slowed ended. */
  endMs: number;
  lostMs: number;
  /** From the end of the stop before, or from the car's first passing, to the start of the first slow lap. */
  stint?: { laps: number; timeMs: number };
  wasGreen: boolean;
  isByLoops: boolean;
}

/** After a late start, nobody knows when a car's first stint began. */
export const wasSeenFromStart = ({ entrants }: Run) =>
  entrants.some(({ passings }) => passings[0]?.atMs < FIRST_LAP_MS);

export function stopsOf(run: Run, { passings }: Entrant): RivalStop[] {
  const stops: RivalStop[] = [];
  let stintStart = wasSeenFromStart(run) ? 0 : undefined;
  for (let first = 0; first < passings.length; first++) {
    if (passings[first].kind !== 'stop') continue;
    let last = first;
    while (passings[last + 1]?.kind === 'stop' && !passings[last + 1].isByLoops) last++;
    const slowed = passings.slice(first, last + 1);
    const { atMs, lapMs, laps, isByLoops = false } = slowed[0];
    const fromMs = lapMs ? atMs - lapMs : passings[first - 1].atMs;
    stops.push({
      lap: laps,
      endMs: passings[last].atMs,
      lostMs: sumBy(slowed, ({ lostMs = 0 }) => lostMs),
      stint:
        stintStart === undefined
          ? undefined
          : { laps: first - 1 - stintStart, timeMs: fromMs - passings[stintStart].atMs },
      wasGreen: wasGreen(run, fromMs, passings[last].atMs),
      isByLoops,
    });
    stintStart = first = last;
  }
  return stops;
}
