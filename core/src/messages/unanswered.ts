import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';
import type { Storage } from '../storage/storage.ts';

const unansweredSchema = z.object({
  source: z.enum(['wall', 'logger', 'podium']),
  text: z.string(),
  /** By which its sender knows it. */
  sendersId: z.string().default(''),
  shownUtcMs: z.number(),
  /** How old it was by then. */
  ageMs: z.number(),
});

/** The message on the dash. Its sender has been told that it is displayed, and so will not send it again. */
export type Unanswered = z.infer<typeof unansweredSchema>;

const unansweredMessage = defineCollection('unansweredMessage', unansweredSchema, () => 'shown');

/** Keeps that message through a restart. */
export async function openUnanswered({ documents, faults }: Pick<Storage, 'documents' | 'faults'>) {
  const shelf = documents.of(unansweredMessage);
  const onFault = faults.in('keeping a message');
  let fromBefore = (await shelf.all().catch(onFault))?.at(0);
  return {
    /** The one that was up as the app closed, until another is put up. */
    fromBefore: () => fromBefore,
    keep(message?: Unanswered) {
      fromBefore = undefined;
      shelf.replaceAll(message ? [message] : []).catch(onFault);
    },
  };
}

export type UnansweredStore = Awaited<ReturnType<typeof openUnanswered>>;
