import { sortBy } from 'es-toolkit';
import type { Gap } from '../gaps.ts';

interface Copy {
  startMs: number;
  endMs: number;
  gaps: readonly Gap[];
}

type Lack = Omit<Gap, 'cause'> & Partial<Gap>;

const lacksOf = ({ startMs, endMs, gaps }: Copy): Lack[] => [
  { fromMs: -Infinity, toMs: gaps.reduce((firstMs, { fromMs }) => Math.min(firstMs, fromMs), startMs) },
  ...gaps,
  { fromMs: gaps.reduce((lastMs, { toMs }) => Math.max(lastMs, toMs), endMs), toMs: Infinity },
];

/** The time that both copies lack. */
export function mergeGaps(ours: Copy, theirs: Copy): Gap[] {
  const others = lacksOf(theirs);
  const shared = lacksOf(ours).flatMap((one) =>
    others
      .filter((other) => one.fromMs < other.toMs && other.fromMs < one.toMs)
      .map((other) => ({
        fromMs: Math.max(one.fromMs, other.fromMs),
        toMs: Math.min(one.toMs, other.toMs),
        // A dropped link in the middle of a damaged chunk was always a dropped link.
        cause: (other.toMs - other.fromMs < one.toMs - one.fromMs ? other : one).cause ?? 'betweenFiles',
      })),
  );
  return sortBy(
    shared.filter(({ fromMs, toMs }) => Number.isFinite(toMs - fromMs)),
    ['fromMs'],
  );
}
