import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';

export const importedFiles = defineCollection(
  'importedFiles',
  z.object({ fingerprint: z.string(), sessionId: z.string() }),
  ({ fingerprint }) => fingerprint,
);
