import type { Range } from '../../channels/scale.ts';
import { elapsedAt } from '../alignment.ts';
import type { Comparison } from '../comparison.ts';
import type { Axis } from './strips.ts';

/** Where the GPS of one of the laps compared had strayed or was out. */
export interface Doubt extends Range {
  slot: number;
}

export function doubtsOnAxis({ aligned, doubtfulMs = [] }: Comparison, { kind }: Axis): Doubt[] {
  const ofLaps = aligned.flatMap((lap, slot) => {
    const placeOf = (alongM: number) => (kind === 'distance' ? alongM : elapsedAt(lap, alongM));
    return lap.doubtful.map(({ from, to }) => ({ slot, from: placeOf(from), to: placeOf(to) }));
  });
  return [...doubtfulMs.map((stretch) => ({ ...stretch, slot: 0 })), ...ofLaps];
}
