import { uniq, without } from 'es-toolkit';
import type { Accuracy } from './stop.ts';

export const ACCURACY_WORDS: Record<Accuracy, string> = {
  exact: 'exact',
  about: 'about',
  atLeast: 'at least',
  atMost: 'at most',
};

const SIGNS: Record<Accuracy, string> = { exact: '', about: '≈', atLeast: '≥', atMost: '≤' };

/** "about 1:31" */
export const withWords = (accuracy: Accuracy, time: string) =>
  accuracy === 'exact' ? time : `${ACCURACY_WORDS[accuracy]} ${time}`;

/** "≈1:31", where there is no room for words. */
export const withSign = (accuracy: Accuracy, time: string) => SIGNS[accuracy] + time;

/** Standing is counted only as far as it is known, so it is never too long. */
export const stationaryAccuracy = (accuracy: Accuracy): Accuracy => (accuracy === 'atMost' ? 'atLeast' : accuracy);

export function accuracyOfSum(parts: readonly Accuracy[]): Accuracy {
  const [only = 'exact', ...others] = uniq(without(parts, 'exact'));
  return others.length > 0 ? 'about' : only;
}
