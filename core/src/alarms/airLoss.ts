import { median } from 'es-toolkit';
import { STALE_AFTER_MS } from '../channels/readings.ts';

const LOOK_BACK_MS = 600_000;
const MARK_EVERY_MS = 5000;
/** Long enough to change a wheel or bleed a tyre. */
const HALT_MS = 5000;
/** Sensors sleep while the car stands, and the logger repeats their last values until each has woken. */
const WAKING_MS = 60_000;
/** The tyre that worked hardest also cools furthest. */
const COOLING_SPREAD = 1.5;
/** No two tyres are run so far apart. */
const FLAT_BELOW = 0.5;

/** The share of its pressure that a tyre has lost since `before`, beyond what cooling has taken from the others. */
function lossOf(tyre: number, before: number[], now: number[]) {
  const drops = now.map((pressure, each) => 1 - pressure / before[each]);
  const others = drops.filter((drop, each) => each !== tyre && Number.isFinite(drop));
  return others.length ? drops[tyre] - COOLING_SPREAD * Math.max(0, median(others)) : NaN;
}

function shortfallOf(tyre: number, now: number[]) {
  const share = now[tyre] / median(now.filter((pressure, each) => each !== tyre && pressure > 0));
  return share < FLAT_BELOW ? 1 - share : 0;
}

/** Tells a leak from cooling, which takes pressure from all the tyres at once. Pressures are gauge, in any one unit. */
export function watchAirLoss(tyreCount: number) {
  const tyres = Array.from({ length: tyreCount }, () => ({ pressure: NaN, heardMs: -Infinity }));
  let run = { startMs: -Infinity, movingMs: -Infinity, marks: [] as { atMs: number; pressures: number[] }[] };

  /** The logger reads 0 for a sensor that it has yet to hear, so 0 counts only straight after a real reading. */
  function hear(tyre: number, atMs: number, pressure: number) {
    if (pressure > 0 || atMs - tyres[tyre].heardMs <= STALE_AFTER_MS) tyres[tyre] = { pressure, heardMs: atMs };
  }

  /** Each tyre's loss since the car last moved off, from 0 to 1. Undefined for one that is not heard. */
  function lossesAt(atMs: number, isMoving: boolean) {
    if (atMs - run.movingMs > HALT_MS) run = { startMs: atMs, movingMs: -Infinity, marks: [] };
    if (isMoving) run.movingMs = atMs;
    const pressures = tyres.map(({ pressure, heardMs }) => (atMs - heardMs <= STALE_AFTER_MS ? pressure : NaN));
    if (atMs - run.startMs >= WAKING_MS && atMs - (run.marks.at(-1)?.atMs ?? -Infinity) >= MARK_EVERY_MS) {
      run.marks = [...run.marks.filter((mark) => atMs - mark.atMs < LOOK_BACK_MS), { atMs, pressures }];
    }
    return pressures.map((pressure, tyre) => {
      if (Number.isNaN(pressure)) return undefined;
      const losses = run.marks.map((mark) => lossOf(tyre, mark.pressures, pressures)).filter(Number.isFinite);
      return Math.max(atMs > run.startMs ? shortfallOf(tyre, pressures) : 0, ...losses);
    });
  }

  return { hear, lossesAt };
}
