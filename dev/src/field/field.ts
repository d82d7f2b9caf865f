import { createListeners } from '@rtd/core/base/listeners';
import type { SimulatedCar } from '../car/car.ts';
import { noise } from '../car/noise.ts';
import { clockOf, record } from './rmonitor.ts';
import { createTimekeeper } from './timekeeper.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const YELLOW_MPS = 22;
const OUR_CLASS = 2;
/** A lap, by class, as a share of our car's. */
const CLASS_PACE = [0.94, 1, 1.08];

/** Made up. */
const TEAMS = {
  3: 'Halfshaft Heroes',
  8: 'Blue Heron Motorsport',
  11: 'Second Wind Racing',
  16: 'Kestrel GT',
  19: 'Marbles and Co',
  23: 'Tin Top Collective',
  27: 'Northgate Engineering',
  31: 'Slipstream Sisters',
  38: 'Barn Find Racing',
  46: 'Copperhead Autosport',
  52: 'Night Shift',
  58: 'Three Wheels Down',
  64: 'Ironwood Racing',
  71: 'Gravel Trap Gardeners',
  85: 'Spare Parts Club',
  93: 'Redline Ridge',
  96: 'Long Way Round',
};

export interface FieldOptions {
  /** Our car's. */
  number?: string;
  runId?: number;
  runName?: string;
  lengthMs?: number;
  /** The time of day at the start. */
  startDayMs?: number;
}

/** Gives the moments at which it crosses the line in the second up to `nowMs`. */
function driveRival(seed: number, lapMs: number, yellowLapMs: number) {
  const stintMs = (20 + 3 * noise(seed, -1)) * MINUTE_MS;
  let [toLine, fuelledMs, leavesMs, laps] = [0.02 + 0.006 * seed, 0, 0, 0];
  return function step(nowMs: number, isSlowed: boolean): number | undefined {
    const paceMs = isSlowed ? yellowLapMs : lapMs * (1 + 0.012 * noise(seed, laps));
    toLine -= Math.min(1000, Math.max(0, nowMs - leavesMs)) / paceMs;
    if (toLine > 0) return undefined;
    const atMs = nowMs + toLine * paceMs;
    toLine++;
    laps++;
    if (atMs - fuelledMs > (isSlowed ? 0.7 : 1) * stintMs)
      fuelledMs = leavesMs = atMs + 85_000 + 15_000 * noise(-seed, laps);
    return atMs;
  };
}

/** Seventeen made-up cars in three classes, which race our car on its own drive time from the moment that begins. */
export function simulatedField(car: SimulatedCar, options: FieldOptions = {}) {
  const {
    number = '42',
    runId = 1,
    runName = 'Simulated Enduro',
    lengthMs = 480 * MINUTE_MS,
    startDayMs = DAY_MS / 2,
  } = options;
  const timekeeper = createTimekeeper(runId, runName);
  const { emit, subscribe } = createListeners<string[]>();
  const [lapMs, yellowLapMs] = [car.lapMsAt(Infinity), car.lapMsAt(YELLOW_MPS)];
  const ours: SimulatedCar[] = [];
  /** What really happened, on the race clock. */
  const yellows: { fromMs: number; toMs: number }[] = [];
  let passings: { atMs: number; pass(atMs: number): string[] }[] = [];
  let [raceMs, driveMs] = [0, 0];

  const rivals = Object.entries(TEAMS).map(([own, team], index) => {
    const classId = 1 + (index % CLASS_PACE.length);
    const paceMs = lapMs * (CLASS_PACE[classId - 1] + 0.015 * noise(index, -2));
    return {
      ...timekeeper.enter({ number: own, team, classId }),
      own,
      step: driveRival(index + 1, paceMs, yellowLapMs),
    };
  });

  function enter(entered: SimulatedCar, ownNumber: string) {
    const { pass, renumber } = timekeeper.enter({ number: ownNumber, team: 'Simulated car', classId: OUR_CLASS });
    let [crossed, aheadMs] = [entered.truth.crossingsMs.length, entered === car ? 0 : undefined];
    ours.push(entered);
    entered.onStep(({ driver: { truth, timeMs } }) => {
      aheadMs ??= driveMs - timeMs;
      if (truth.crossingsMs.length > crossed) passings.push({ atMs: truth.crossingsMs[crossed++] + aheadMs, pass });
    });
    function takeNumber(wanted: string) {
      emit([
        ...rivals.flatMap((rival) => rival.renumber(rival.own === wanted ? `${wanted}x` : rival.own)),
        ...renumber(wanted),
      ]);
    }
    takeNumber(ownNumber);
    return takeNumber;
  }

  const isYellow = () => yellows.some(({ fromMs, toMs }) => fromMs <= raceMs && raceMs < toMs);

  function stepSecond() {
    raceMs += 1000;
    for (const { step, pass } of rivals) {
      const atMs = step(raceMs, isYellow());
      if (atMs !== undefined) passings.push({ atMs, pass });
    }
    for (const each of ours) each.holdTo(isYellow() ? YELLOW_MPS : Infinity);
    const due = passings.filter(({ atMs }) => atMs <= raceMs).sort((one, other) => one.atMs - other.atMs);
    passings = passings.filter(({ atMs }) => atMs > raceMs);
    const flag = raceMs >= lengthMs ? 'Finish' : isYellow() ? 'Yellow' : 'Green ';
    const clocks = [Math.max(0, lengthMs - raceMs), (startDayMs + raceMs) % DAY_MS, raceMs].map(clockOf);
    emit([...due.flatMap(({ atMs, pass }) => pass(atMs)), record('F', 9999, ...clocks, flag)]);
  }

  const renumber = enter(car, number);
  car.onStep(({ driver }) => {
    driveMs = driver.timeMs;
    while (raceMs + 1000 <= driveMs) stepSecond();
  });

  return {
    listing: timekeeper.listing,
    onLines: subscribe,
    order: timekeeper.order,
    yellows,
    raceMs: () => raceMs,
    renumber,
    /** A second car of ours, which must be driven at the same speed as the first. */
    enter: (another: SimulatedCar, itsNumber: string) => void enter(another, itsNumber),
    /** From the next second, or later. Our cars slow down too. Gives the way to end it sooner. */
    throwYellow(forMs = Infinity, inMs = 0) {
      const yellow = { fromMs: raceMs + 1000 + inMs, toMs: raceMs + 1000 + inMs + forMs };
      yellows.push(yellow);
      return () => void (yellow.toMs = Math.min(yellow.toMs, raceMs + 1000));
    },
  };
}

export type SimulatedField = ReturnType<typeof simulatedField>;
