import type { SampleReader } from '../../sessions/session.ts';
import type { Comparison } from '../comparison.ts';
import { passesAlike, type CornerPass } from './pass.ts';
import { readPedals } from './pedals.ts';

export const POINT_KINDS = ['brake', 'apex', 'throttle'] as const;

export type PointKind = (typeof POINT_KINDS)[number];

/** Where one of the laps compared did something, in metres along the reference. */
export interface PassPoint {
  kind: PointKind;
  slot: number;
  atM: number;
}

/** From each lap's pass through one corner. */
export const pointsOf = (passes: readonly (CornerPass | undefined)[]): PassPoint[] =>
  passes
    .flatMap((pass, slot): PassPoint[] =>
      pass
        ? [
            { kind: 'brake', slot, atM: pass.brakeM },
            { kind: 'apex', slot, atM: pass.apexM },
            { kind: 'throttle', slot, atM: pass.fullThrottleM },
          ]
        : [],
    )
    .filter(({ atM }) => !Number.isNaN(atM));

/** For each corner. */
export async function readPoints(reader: SampleReader, { aligned, corners }: Comparison): Promise<PassPoint[][]> {
  const passes = passesAlike(aligned, await Promise.all(aligned.map((lap) => readPedals(reader, lap))), corners);
  return corners.map((_, at) => pointsOf(passes.map((ofLap) => ofLap[at])));
}
