import { clamp, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineList } from '../../database/preferences.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { routeOf } from '../../tracks/route.ts';
import { lengthOf, type AlignedLap, type DrivenLap } from '../alignment.ts';
import { cut, highestOf, type Series } from '../series.ts';
import { bendSchema, findBends, type Bend } from './bends.ts';

/** A corner's stretch of track opens this long before the reference lap brakes for it. */
const BEFORE_BRAKING_S = 1;
const STILL_AT_TOP_MPS = 0.5;
const ON_LAYOUT_M = 25;
const SAME_LENGTH = 0.04;

const cornerMapSchema = z.object({ lengthM: z.number(), bends: z.array(bendSchema) });

export type CornerMap = z.infer<typeof cornerMapSchema>;

/** A layout's bends are found once and kept, so that Turn 6 is the same place in every session. */
export const cornerMapsPreference = defineList(
  'cornerLayouts',
  z.array(cornerMapSchema),
  ({ lengthM }) => `${lengthM}`,
);

/** A bend with its braking zone and the straight after it, in metres along a reference lap. */
export interface Corner {
  bend: Bend;
  number: number;
  name: string;
  startM: number;
  /** Where the turning begins and ends. */
  entryM: number;
  exitM: number;
  endM: number;
}

/** The known corner map that this lap follows, or else a new one from its shape. Of two devices' maps, one with names. */
export function cornerMapOf({ lap, fixes }: DrivenLap, known: readonly CornerMap[] = []): CornerMap {
  const { nearest } = routeOf(fixes);
  const isPassed = (bend: Bend) => nearest(bend).awayM < ON_LAYOUT_M;
  const isFollowed = ({ lengthM, bends }: CornerMap) =>
    Math.abs(lengthM / lap.distanceM - 1) < SAME_LENGTH && bends.every(isPassed);
  const followed = known.filter(isFollowed);
  const named = followed.find(({ bends }) => bends.some(({ name }) => name));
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
export function cornersOn(reference: AlignedLap, { bends }: CornerMap): Corner[] {
  const lengthM = lengthOf(reference);
  const { nearest } = routeOf(reference.fixes);
  const placed = bends.map((bend) => {
    const middleM = reference.distance.y[nearest(bend).index];
    const [entryM, exitM] = [-0.5, 0.5].map((side) => clamp(middleM + side * bend.lengthM, 0, lengthM));
    return { bend, middleM, entryM, exitM };
  });
  const ordered = sortBy(placed, ['middleM']);
  const starts = ordered.map(({ middleM, entryM }, index) => {
    if (index === 0) return 0;
    const before = ordered[index - 1];
    const approachM = beforeSlowing(cut(reference.speed, { from: before.middleM, to: middleM }));
    const openM = Math.min(Math.max(approachM, before.exitM), entryM);
    return clamp(openM, before.middleM, middleM);
  });
  return ordered.map(({ bend, entryM, exitM }, index) => {
    const [number, startM, endM] = [index + 1, starts[index], starts[index + 1] ?? lengthM];
    const name = bend.name || `Turn ${number}`;
    return { bend, number, name, startM, entryM: Math.max(entryM, startM), exitM: Math.min(exitM, endM), endM };
  });
}

/** The length of the lap that a corner map was found on tells it from every other. */
export const withCornerMap = (cornerMaps: readonly CornerMap[], cornerMap: CornerMap) => [
  cornerMap,
  ...cornerMaps.filter(({ lengthM }) => lengthM !== cornerMap.lengthM),
];
