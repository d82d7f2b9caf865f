import { median } from 'es-toolkit';
import type { Yellows } from '../race/plan/yellow.ts';
import { flagsBetween, type Run } from './run.ts';

const FEWEST_LAPS = 3;

/** By the whole field's laps. The pace laps before the first green are no yellow. */
export function yellowsOf(run: Run): Yellows {
  const racing = run.flags.slice(
    Math.max(
      0,
      run.flags.findIndex(({ flag }) => flag === 'green'),
    ),
  );
  const slowdowns = run.entrants.flatMap(({ passings }) =>
    passings.flatMap(({ kind, atMs, lapMs, lostMs }) => {
      if (kind !== 'slowed' || !lapMs || lostMs === undefined) return [];
      const isWhollyYellow = flagsBetween({ flags: racing }, atMs - lapMs, atMs).every((flag) => flag === 'yellow');
      return isWhollyYellow ? lapMs / (lapMs - lostMs) : [];
    }),
  );
  return {
    lengthsMs: racing.flatMap(({ flag, fromMs }, index) =>
      flag === 'yellow' && racing[index + 1]?.flag === 'green' ? racing[index + 1].fromMs - fromMs : [],
    ),
    slowdown: slowdowns.length >= FEWEST_LAPS ? median(slowdowns) : undefined,
  };
}
