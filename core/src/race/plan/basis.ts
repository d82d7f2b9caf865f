import { z } from 'zod';
import type { Stint } from '../raceStatus.ts';
import { drivenMs, stintUnderWay } from '../stints.ts';
import type { PitStop } from '../stops/stop.ts';
import { askedOf, wishFor, type Seat, type Situation } from './brief.ts';
import type { PlanSettings } from './wishes.ts';

const msOrNull = z.number().nullable();

export const basisSchema = z.object({
  /** The present or, in the pits, when the car should go out. */
  fromMs: z.number(),
  /** Laps driven by then, with a fraction. */
  laps: z.number(),
  seat: z.object({ number: z.number(), driver: z.string().nullable(), goneMs: z.number(), isOpen: z.boolean() }),
  /** Where the stint under way is counted up to. */
  drivenToMs: z.number(),
  lapMs: msOrNull,
  /** Cautious driving times on what is left, and on a full tank. */
  fuelMs: msOrNull,
  tankMs: msOrNull,
  stopMs: z.number(),
});

/** What the car knows that a plan needs. With it and the settings, any screen can make the same plan, or try another. */
export type Basis = z.infer<typeof basisSchema>;

interface Race {
  stints: readonly Stint[];
  stintLimitMs: number | null;
}

export const situationOf = (
  basis: Basis,
  { stints, stintLimitMs }: Race,
  { drivers, wishes }: PlanSettings,
): Situation => ({
  fromMs: basis.fromMs,
  seat: basis.seat,
  fuelMs: basis.fuelMs ?? Infinity,
  tankMs: basis.tankMs ?? Infinity,
  lastLapMs: basis.lapMs ?? 0,
  limitMs: stintLimitMs ?? Infinity,
  stopMs: basis.stopMs,
  drivers: drivers.map((driver) => ({ ...driver, drivenMs: drivenMs(stints, driver.name, basis.drivenToMs) })),
  wishes,
});

export function seatAt(atMs: number, stints: readonly Stint[], driver: string | null): Seat {
  const stint = stintUnderWay(stints);
  return {
    driver,
    isOpen: false,
    number: stint?.number ?? stints.length + 1,
    goneMs: stint ? Math.max(0, atMs - stint.startMs) : 0,
  };
}

/**
 * A car in the pits is taken to go out full once the stop is served. Unless the crew has said who drives, that is
 * another driver, except in a stint that is planned to outlast a tank.
 */
export function afterStop(before: Basis, stop: PitStop, race: Race, settings: PlanSettings): Basis {
  const fromMs = Math.round(Math.max(before.fromMs, stop.startMs + before.stopMs));
  const { driver, number } = before.seat;
  const stayingIn = {
    ...before,
    fromMs,
    drivenToMs: fromMs,
    fuelMs: before.tankMs,
    seat: seatAt(fromMs, race.stints, driver),
  };
  const dry = { ...situationOf(stayingIn, race, settings), fuelMs: 0, seat: seatAt(stop.startMs, race.stints, driver) };
  const isForFuel = (wishFor(dry, 0)?.lengthMs ?? 0) > dry.tankMs && Boolean(askedOf(dry, 0)?.fuelStops);
  if (stop.isDriverChosen || isForFuel || !stintUnderWay(race.stints)) return stayingIn;
  return { ...stayingIn, drivenToMs: stop.startMs, seat: { driver, number: number + 1, goneMs: 0, isOpen: true } };
}

/** Once a tank or a level is known, a count of stops that leaves out fuel would be a guess. */
export const awaitsFuel = ({ fuelMs, tankMs }: Basis, tankL: number | null) =>
  (tankL !== null || fuelMs !== null) && (fuelMs === null || tankMs === null);

/** With none of these, nothing says when to stop. */
export const hasLimits = ({ fuelMs, limitMs, drivers, wishes }: Situation) =>
  Math.min(fuelMs, limitMs) < Infinity ||
  wishes.length > 0 ||
  drivers.some(({ leastMs, mostMs }) => leastMs > 0 || mostMs < Infinity);
