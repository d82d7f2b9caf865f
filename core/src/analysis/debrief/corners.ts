import { clamp, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineList } from '../../database/preferences.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { isSameLength, ON_LAYOUT_M, type CircuitCorner, type CornerName } from '../../tracks/circuitCorners.ts';
import type { LatLon } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import { lengthOf, type AlignedLap, type DrivenLap } from '../alignment.ts';
import { cut, highestOf, valueAt, type Series } from '../series.ts';
import { apexOf, steadied, type Apex } from './apex.ts';
import { bendSchema, findBends, type Bend } from './bends.ts';
import { circuitNamesOf, letterAt, namingOf, type Naming } from './names.ts';

/** A corner's stretch of track opens this long before the reference lap brakes for it. */
const BEFORE_BRAKING_S = 1;
const WAY_IN_BEFORE_APEX_S = 2;
const STILL_AT_TOP_MPS = 0.5;

const cornerMapSchema = z.object({ lengthM: z.number(), bends: z.array(bendSchema) });

export type CornerMap = z.infer<typeof cornerMapSchema>;

/** A layout's bends are found once and kept, so that Turn F is the same place in every session. */
export const cornerMapsPreference = defineList(
  'cornerLayouts',
  z.array(cornerMapSchema),
  ({ lengthM }) => `${lengthM}`,
);

/** A bend with its braking zone and the straight after it, in metres along a reference lap. */
export interface Corner extends Naming, Apex {
  bend: Bend;
  /** Its place in the lap, from 1. It is never shown, as it is not the circuit's number. */
  ordinal: number;
  circuitName: CornerName;
  letter: string;
  startM: number;
  /** Part of the way from the top speed to the apex. */
  wayInM: number;
  /** Where the turning begins and ends. */
  entryM: number;
  exitM: number;
  endM: number;
}

export const isNamed = ({ name, number }: Bend) => Boolean(name || number);

export const namedBendsIn = (cornerMaps: readonly CornerMap[]) =>
  cornerMaps.flatMap(({ bends }) => bends.filter(isNamed));

/** The known corner map that this lap follows, or else a new one from its shape. Of two devices' maps, one with names. */
export function cornerMapOf({ lap, fixes }: DrivenLap, known: readonly CornerMap[] = []): CornerMap {
  const { nearest } = routeOf(fixes);
  const isPassed = (bend: Bend) => nearest(bend).awayM < ON_LAYOUT_M;
  const isFollowed = ({ lengthM, bends }: CornerMap) => isSameLength(lengthM, lap.distanceM) && bends.every(isPassed);
  const followed = known.filter(isFollowed);
  const named = followed.find(({ bends }) => bends.some(isNamed));
  return named ?? followed.at(0) ?? { lengthM: lap.distanceM, bends: bendsOrWhole(fixes) };
}

/** A drag strip has no bends, and its time is still lost somewhere. */
function bendsOrWhole(fixes: readonly Fix[]): Bend[] {
  const bends = findBends(fixes);
  const { lat, lon } = fixes[fixes.length >> 1];
  return bends.length ? bends : [{ lat, lon, lengthM: 0, name: 'Straight' }];
}

function beforeSlowing(speed: Series): number {
  const topMps = highestOf(speed).y;
  let last = speed.y.length - 1;
  while (last > 0 && !(speed.y[last] >= topMps - STILL_AT_TOP_MPS)) last--;
  return speed.x[last] - BEFORE_BRAKING_S * topMps;
}

/** In track order, each starting where the last ended, from line to line. */
export function cornersOn(reference: AlignedLap, { bends }: CornerMap, listed: readonly CircuitCorner[]): Corner[] {
  const lengthM = lengthOf(reference);
  const { nearest } = routeOf(reference.fixes);
  const alongM = (place: LatLon) => reference.distance.y[nearest(place).index];
  const placed = bends.map((bend, index) => {
    const middleM = alongM(bend);
    const [entryM, exitM] = [-0.5, 0.5].map((side) => clamp(middleM + side * bend.lengthM, 0, lengthM));
    return { bend, letter: letterAt(index), middleM, entryM, exitM };
  });
  const ordered = sortBy(placed, ['middleM']);
  const starts = ordered.map(({ middleM, entryM }, index) => {
    if (index === 0) return 0;
    const before = ordered[index - 1];
    const approachM = beforeSlowing(cut(reference.speed, { from: before.middleM, to: middleM }));
    const openM = Math.min(Math.max(approachM, before.exitM), entryM);
    return clamp(openM, before.middleM, middleM);
  });
  const circuitNames = circuitNamesOf(
    ordered,
    listed.map((corner) => ({ ...corner, alongM: alongM(corner) })),
  );
  const speed = steadied(reference.speed);
  return ordered.map(({ bend, letter, entryM, exitM }, index) => {
    const [startM, endM, circuitName] = [starts[index], starts[index + 1] ?? lengthM, circuitNames[index]];
    const turning = { startM, entryM: Math.max(entryM, startM), exitM: Math.min(exitM, endM) };
    const apex = apexOf(speed, turning);
    const wayInM = Math.max((startM + apex.apexM) / 2, apex.apexM - WAY_IN_BEFORE_APEX_S * valueAt(speed, apex.apexM));
    return {
      ...{ bend, ordinal: index + 1, circuitName, letter, ...namingOf(bend, circuitName, letter) },
      ...{ ...turning, ...apex, wayInM, endM },
    };
  });
}

/** The length of the lap that a corner map was found on tells it from every other. */
export const withCornerMap = (cornerMaps: readonly CornerMap[], cornerMap: CornerMap) => [
  cornerMap,
  ...cornerMaps.filter(({ lengthM }) => lengthM !== cornerMap.lengthM),
];
