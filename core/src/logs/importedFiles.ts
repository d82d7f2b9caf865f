import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';
import type { Log } from './openLog.ts';

export const importedFiles = defineCollection(
  'importedFiles',
  z.object({ fingerprint: z.string(), sessionId: z.string(), hadCompanion: z.boolean().optional() }),
  ({ fingerprint }) => fingerprint,
);

export const importedInto = (sessionId: string, { fingerprint, file }: Log) => ({
  fingerprint,
  sessionId,
  ...(file.companion && { hadCompanion: true }),
});
