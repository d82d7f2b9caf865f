import { compact, uniq } from 'es-toolkit';
import { sourceNumbered } from '../../channels/sourceKinds.ts';
import { SOURCE_CATALOGUE } from '../../sources/kinds.ts';
import { isStanding, type Fix } from '../fixes/fix.ts';
import type { MeasuredLap } from './lap.ts';

/** Longer than a 5 Hz receiver takes to miss two fixes. */
const ROUGH_FROM_MS = 700;

export const isPhones = ({ receiver }: Fix) => sourceNumbered(receiver) === 'phone';

/** A moment between these two is known to a tenth or so. A gap is another matter: its lap is estimated. */
export const isRoughStep = (from: Fix, to: Fix) =>
  isPhones(from) || isPhones(to) || (to.follows === 'fix' && to.tMs - from.tMs >= ROUGH_FROM_MS && !isStanding(from));

export function timedByIn(fixes: readonly Fix[]): Pick<MeasuredLap, 'timedBy'> {
  const timedBy = compact(uniq(fixes.map(({ receiver }) => sourceNumbered(receiver))));
  return timedBy.some((kind) => kind !== 'logger') ? { timedBy } : {};
}

/** "Logger + Phone, to about a tenth". Blank where a logger or a log timed it finely. */
export function timedByInWords({ timedBy = [], isInTenths }: MeasuredLap) {
  const names = timedBy.map((kind) => SOURCE_CATALOGUE[kind].name).join(' + ');
  return isInTenths ? `${names || 'Slow GPS'}, to about a tenth` : names;
}
