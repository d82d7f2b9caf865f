import { compact, sumBy, without } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection } from '../../database/documents.ts';
import { GARAGE } from '../../database/entries.ts';
import type { Gap } from '../../sessions/gaps.ts';

const SESSION_LOSSES = {
  allSamples: 'All of its samples are lost.',
  lastSeconds: 'Its last minute may be missing.',
  ends: 'Its start or its end may be missing.',
  date: 'Its date may be wrong.',
  channelNames: 'Names of channels are lost. Their values are kept, under numbers.',
  borrowedNames: 'Its channels were named after those of the sessions before and after it.',
  entries: 'Its name, notes or corrections may be missing.',
  documents: 'Its lists of alarms and gaps may be incomplete.',
  results: 'Laps or stops may be missing.',
  timedAgain: 'Its laps and stops were worked out again from its samples.',
};

export type Loss = keyof typeof SESSION_LOSSES;

const GARAGE_LOSSES: Partial<Record<Loss, string>> = {
  entries: 'Some screens, alarms, tracks or settings may be missing. Check your alarms before you drive.',
  documents: 'Logger snapshots or learned pit lanes may be missing.',
};

const outcomeSchema = z.object({
  /** A session's. The garage's stands for everything else, and is the last to be done. */
  id: z.string(),
  awaits: z.enum(['samples', 'results']).nullable(),
  lost: z.array(z.enum(Object.keys(SESSION_LOSSES) as Loss[])),
  missingMs: z.number(),
  /** Its own row had to be made again. */
  isRebuilt: z.boolean(),
  wasSeen: z.boolean().optional(),
});

/** How far the rescue of one session has got, and what it could not save. */
export type Outcome = z.infer<typeof outcomeSchema>;

/** The device's own, so that no backup carries them. */
export const rescueOutcomes = defineCollection('rescueOutcomes', outcomeSchema, ({ id }) => id);

/** Marks a document that is known to be lost, until results have been derived again. */
export const PLACEHOLDER_JSON = 'null';

export const damagedMs = (gaps: readonly Gap[]) =>
  sumBy(gaps, ({ cause, fromMs, toMs }) => (cause === 'damaged' ? toMs - fromMs : 0));

function inWords(ms: number) {
  const seconds = Math.ceil(ms / 1000);
  return `${seconds >= 60 ? `${Math.floor(seconds / 60)} min ` : ''}${seconds % 60} s`;
}

/** Blank if nothing was lost. */
export function describeLosses({ id, lost, missingMs }: Pick<Outcome, 'id' | 'lost' | 'missingMs'>) {
  const missing = missingMs > 0 && !lost.includes('allSamples');
  const words = lost.map((loss) => (id === GARAGE ? GARAGE_LOSSES : SESSION_LOSSES)[loss]);
  return compact([missing && `${inWords(missingMs)} of its samples is lost.`, ...words]).join(' ');
}

/** Takes the gaps that the session has now. */
export function describeLossesNow(outcome: Outcome, gaps: readonly Gap[]) {
  const missingMs = damagedMs(gaps);
  if (missingMs >= outcome.missingMs) return describeLosses(outcome);
  const rest = describeLosses({ ...outcome, missingMs, lost: without(outcome.lost, 'allSamples') });
  return `A backup has filled in ${inWords(outcome.missingMs - missingMs)} of its samples. ${rest}`.trim();
}
