import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';
import { mergeGaps } from './copies/mergeGaps.ts';
import type { Gap } from './gaps.ts';

export const MOST_ADDED_LOGS = 100;
const MOST_SPANS = 1001;
const moment = z.int().min(-1e13).max(1e13);

export const addedLogSchema = z.object({
  fingerprint: z.string().max(64),
  /** Where it has samples, in order. */
  spans: z
    .array(z.tuple([moment, moment]))
    .min(1)
    .max(MOST_SPANS),
});

export type AddedLog = z.infer<typeof addedLogSchema>;

/** Per session: the files whose samples joined it later. A copy that lacks one of these lacks those samples. */
export const addedLogs = defineCollection('addedLogs', addedLogSchema, ({ fingerprint }) => fingerprint);

export const logsLacking = (held: readonly AddedLog[], offered: readonly AddedLog[]) =>
  offered.filter((log) => !held.some(({ fingerprint }) => fingerprint === log.fingerprint));

/** What is left of the gaps once this file is in. */
export function gapsAfter(gaps: readonly Gap[], { spans }: AddedLog): Gap[] {
  const between = spans
    .slice(1)
    .map(([toMs], index): Gap => ({ fromMs: spans[index][1], toMs, cause: 'loggerRestart' }));
  const file = { startMs: spans[0][0], endMs: spans[spans.length - 1][1], gaps: between };
  return mergeGaps({ startMs: -Infinity, endMs: Infinity, gaps }, file);
}
