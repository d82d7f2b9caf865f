import { maxBy, minBy, sumBy } from 'es-toolkit';
import { chanceOfStopping, examplesFor, isOverdue, outlooksOf, weightOver, type Outlook } from './outlook.ts';
import type { Run } from './run.ts';

/** By then a stop has shown in the lap times, wherever the line crosses the pit lane. */
export const REJOIN_AFTER_LAPS = 3;
/** Traffic moves a lap by about this much. */
const LAP_SPREAD_MS = 2000;
const LOSS_SPREAD = 0.15;
/** The range holds all outcomes but this share at each end. */
const TAIL = 0.05;

export interface Place {
  likeliest: number;
  best: number;
  worst: number;
}

export interface Neighbour {
  reg: string;
  /** At the line, if it stays out. */
  gapMs: number;
  chanceOfStopping: number;
}

export interface Rejoin {
  overall: Place;
  inClass: Place;
  /** The nearest in class that are expected to stay out. */
  ahead?: Neighbour;
  behind?: Neighbour;
}

interface Rival {
  car: Outlook;
  chanceAhead: number;
  /** Absent for a car that is not running. A negative gap is behind. */
  neighbour?: Neighbour;
}

/** Our car, as it completes this many laps. */
interface Arrival {
  laps: number;
  atMs: number;
  lossMs: number;
}

/**
 * Where a car will stand three laps after its last passing, if it stops on the way and loses this long. It assumes a
 * green flag. `atMs` is for scoring against a race that has been run.
 */
export function predictRejoin(run: Run, reg: string, lossMs: number, atMs?: number): Rejoin | undefined {
  const field = outlooksOf(run);
  const ours = field.find(({ entrant }) => entrant.reg === reg);
  const last = ours?.entrant.passings.at(-1);
  if (!ours?.paceMs || !last) return undefined;

  const laps = (ours.entrant.standing!.laps ?? 0) + REJOIN_AFTER_LAPS;
  const arrival = { laps, lossMs, atMs: atMs ?? last.atMs + REJOIN_AFTER_LAPS * ours.paceMs + lossMs };
  // Our own stint ends here, which says something of everyone's tank.
  const others = field.filter((car) => car !== ours);
  const withUsStopped = [...others, { ...ours, lateMs: lossMs }];
  const rivals = others.map((car) => judgeRival(car, withUsStopped, arrival));

  const ofClass = rivals.filter(({ car }) => car.entrant.classId === ours.entrant.classId);
  const stayingOut = ofClass.flatMap(({ neighbour }) =>
    neighbour && neighbour.chanceOfStopping < 0.5 ? neighbour : [],
  );
  const gapOf = ({ gapMs }: Neighbour) => gapMs;
  return {
    overall: placeAmong(rivals),
    inClass: placeAmong(ofClass),
    ahead: minBy(
      stayingOut.filter(({ gapMs }) => gapMs > 0),
      gapOf,
    ),
    behind: maxBy(
      stayingOut.filter(({ gapMs }) => gapMs <= 0),
      gapOf,
    ),
  };
}

const greenLossesMs = ({ stops }: Outlook) =>
  stops.flatMap(({ wasGreen, lostMs }) => (wasGreen && lostMs > 0 ? lostMs : []));

function judgeRival(car: Outlook, field: readonly Outlook[], { laps, atMs, lossMs }: Arrival): Rival {
  const { entrant, paceMs, lateMs } = car;
  const lapsNeeded = laps - (entrant.standing!.laps ?? 0);
  const last = entrant.passings.at(-1);
  if (lapsNeeded <= 0) return { car, chanceAhead: 1 };
  if (!last || !paceMs) return { car, chanceAhead: 0 };

  const gapMs = Math.round(atMs - last.atMs - lapsNeeded * paceMs);
  const aheadIfOut = 1 / (1 + Math.exp(-gapMs / (LAP_SPREAD_MS * Math.sqrt(lapsNeeded))));
  const losses = [
    ...examplesFor(car, field, greenLossesMs),
    { ms: Math.max(1, lossMs), weight: 3 },
    // It may never come back, and that grows likelier the longer it is gone.
    { ms: Infinity, weight: 1 },
  ];
  const losing = (ms: number) => weightOver(losses, Math.max(0, ms, lateMs), LOSS_SPREAD);
  const stops = chanceOfStopping(car, field, lapsNeeded * paceMs);
  return {
    car,
    chanceAhead: aheadIfOut * (1 - (stops * losing(gapMs)) / losing(0)),
    neighbour: isOverdue(car) ? undefined : { reg: entrant.reg, gapMs, chanceOfStopping: stops },
  };
}

function placeAmong(rivals: readonly Rival[]): Place {
  // The chance of each count of rivals being ahead.
  let chances = [1];
  for (const { chanceAhead } of rivals) {
    const before = chances;
    chances = [...before, 0].map(
      (chance, count) => chance * (1 - chanceAhead) + (before[count - 1] ?? 0) * chanceAhead,
    );
  }
  function placeAt(share: number) {
    let total = 0;
    return 1 + chances.findIndex((chance) => (total += chance) >= share);
  }
  const [best, worst] = [placeAt(TAIL), placeAt(1 - TAIL)];
  return { likeliest: Math.round(1 + sumBy(rivals, ({ chanceAhead }) => chanceAhead)), best, worst };
}
