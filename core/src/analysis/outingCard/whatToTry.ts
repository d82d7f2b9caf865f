import type { Pacing } from '../../base/giveWay.ts';
import { unitsPreference } from '../../channels/display.ts';
import type { Storage } from '../../storage/storage.ts';
import { withItsCorners } from '../brought.ts';
import { compareLaps, usualReference } from '../comparison.ts';
import { cornerMapsPreference } from '../debrief/corners.ts';
import { costliestOf, debriefOf } from '../debrief/debrief.ts';
import { describeFinding } from '../debrief/reasons.ts';
import { nameOf } from '../stretch.ts';
import type { OutingCard } from './card.ts';

export interface ThingToTry {
  corner: string;
  lostMs: number;
  advice: string;
  /** The lap and corner that show it. */
  evidence: { lap: number; corner: number; against: number };
}

/** The best first, and none where the laps show nothing. This alone of a card reads samples. */
export async function whatToTry(
  { sessions, entries, preferences }: Pick<Storage, 'sessions' | 'entries' | 'preferences'>,
  { best, laps }: OutingCard,
  pacing?: Pacing,
): Promise<ThingToTry[]> {
  const reference = best && usualReference(best, laps);
  if (!best || !reference) return [];
  const comparison = await compareLaps(
    sessions,
    [best, reference],
    laps,
    withItsCorners(preferences, await entries.all(best.sessionId)).get(cornerMapsPreference),
    pacing,
  );
  if (!comparison.cornerMap) return [];
  const losses = costliestOf(await debriefOf(sessions, comparison, laps, pacing));
  const top = losses.find(({ finding }) => finding.kind === 'measured' && finding.reasons.length > 0);
  if (!top) return [];
  const { corner, lostMs, finding, against } = top;
  const words = describeFinding(finding, preferences.get(unitsPreference));
  const advice = `Take it as on ${nameOf(against)}. On your best: ${words}`;
  return [
    {
      corner: corner.name,
      lostMs,
      advice,
      evidence: { lap: best.number, corner: corner.ordinal, against: against.number },
    },
  ];
}
