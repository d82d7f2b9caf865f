import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';

const gapSchema = z.object({
  fromMs: z.number(),
  toMs: z.number(),
  cause: z.enum(['link', 'loggerRestart', 'appRestart', 'storage', 'damaged', 'betweenFiles']),
});

/** A stretch of a session with no samples. */
export type Gap = z.infer<typeof gapSchema>;

export const sessionGaps = defineCollection('gaps', gapSchema, ({ fromMs }) => String(fromMs));

export const GAP_CAUSES: Record<Gap['cause'], string> = {
  link: 'Link dropped',
  loggerRestart: 'Logger restarted',
  appRestart: 'App restarted',
  storage: 'Storage full',
  damaged: 'Stored data damaged',
  betweenFiles: 'Between files',
};
