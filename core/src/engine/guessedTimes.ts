import { isGuessed, type GuessedSpell } from '../sessions/gaps.ts';
import type { Measured } from './results.ts';

/** Marks each lap and stop that the phone's date had a part in timing. */
export function doubtingGuesses(measured: Measured, spells: readonly GuessedSpell[]): Measured {
  if (spells.length === 0) return measured;
  const { laps, sightings } = measured;
  return {
    ...measured,
    laps: laps.map((lap) => (isGuessed(lap, spells) ? { ...lap, hasGap: true } : lap)),
    sightings: sightings.map((seen) => (isGuessed(seen, spells) ? { ...seen, accuracy: 'about' } : seen)),
  };
}
