import { LEVELS, SIDES } from '@rtd/core/alarms/rule';
import type { Meter } from './meter';

export const LEVEL_TONES = { warn: 'warn', alarm: 'bad' } as const;

/** The stretches of a scale that lie past a limit, as fractions. Alarms come last, to be drawn over warnings. */
export function limitBands({ rule, fractionOf }: Meter) {
  return LEVELS.flatMap((level) =>
    SIDES.flatMap((side) => {
      const limit = rule[side][level];
      if (limit === null) return [];
      const [from, to] = side === 'low' ? [0, fractionOf(limit)] : [fractionOf(limit), 1];
      return { key: side + level, from, to, tone: LEVEL_TONES[level] };
    }),
  );
}
