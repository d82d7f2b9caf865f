/** What a plan is made from. Drivers go by name, and Infinity stands where there is no such limit. */

/** More than this comes from a slip in the settings. */
export const MOST_STOPS = 200;

export interface DriverLimits {
  name: string;
  leastMs: number;
  mostMs: number;
}

export interface Wish {
  number: number;
  driver?: string;
  lengthMs?: number;
  isAdded?: boolean;
}

/** The stint that the plan begins in. */
export interface Seat {
  number: number;
  driver: string | null;
  goneMs: number;
  /** The car is in the pits, `driver` came in, and the plan is to say who goes out. */
  isOpen: boolean;
}

export interface Situation {
  fromMs: number;
  seat: Seat;
  /** Driving time on the fuel that is left, and on a full tank. */
  fuelMs: number;
  tankMs: number;
  /** Fuel must also last for the lap on which time runs out. */
  lastLapMs: number;
  limitMs: number;
  stopMs: number;
  drivers: readonly (DriverLimits & { drivenMs: number })[];
  wishes: readonly Wish[];
}

export interface Brief extends Situation {
  flagMs: number;
}

/** A stint that is asked to outlast its fuel by less of a tank than this is cut short, and not given a stop. */
const WORTH_A_STOP = 0.25;

// Here and in the search, stints are counted from the seat's, which is 0, and their lengths from `fromMs`.

export const wishFor = ({ wishes, seat }: Situation, index: number) =>
  wishes.find(({ number }) => number === seat.number + index);

export const limitLeftMs = ({ limitMs, seat }: Situation, index: number) =>
  Math.max(0, limitMs - (index === 0 ? seat.goneMs : 0));

export const fuelReachMs = ({ fuelMs, tankMs, stopMs }: Situation, index: number, fuelStops: number) =>
  (index === 0 ? fuelMs : tankMs) + (fuelStops && fuelStops * (stopMs + tankMs));

/** The length that the crew has asked for, as far as the stint limit and the fuel allow. */
export function askedOf(situation: Situation, index: number) {
  const lengthMs = wishFor(situation, index)?.lengthMs;
  if (lengthMs === undefined) return undefined;
  const wishedMs = Math.max(0, lengthMs - (index === 0 ? situation.seat.goneMs : 0));
  const allowedMs = Math.min(wishedMs, limitLeftMs(situation, index));
  const spareMs = situation.stopMs + WORTH_A_STOP * situation.tankMs;
  let fuelStops = 0;
  while (fuelStops < MOST_STOPS && allowedMs > fuelReachMs(situation, index, fuelStops) + spareMs) fuelStops++;
  const ms = Math.min(allowedMs, fuelReachMs(situation, index, fuelStops));
  return { ms, wishedMs, fuelStops, cutBy: ms < allowedMs ? ('fuel' as const) : ('limit' as const) };
}
