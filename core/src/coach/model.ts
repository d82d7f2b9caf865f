import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { sessionNameOf } from '../analysis/sessionName.ts';
import { nameOf, type SessionLap } from '../analysis/stretch.ts';
import { defineEntries } from '../database/entry.ts';
import { isDrivenAlike } from '../sessions/rivals.ts';
import type { Storage } from '../storage/storage.ts';
import { holdsMoment } from '../timing/laps/lap.ts';
import { MOST_LAPS, readTellingLaps, type Practice } from './practice.ts';

const modelChoiceSchema = z.object({
  sessionId: z.string(),
  /** A moment of the lap, on its session's clock. */
  atMs: z.number(),
  /** That lap alone, or all that its driver did on that course in that session. */
  takes: z.enum(['lap', 'driver']),
});

export type ModelChoice = z.infer<typeof modelChoiceSchema>;

/** Per session: whom its drivers are held against. With none, it is their own quicker passes. */
export const modelChoice = defineEntries('coachModel', modelChoiceSchema, () => 'model');

export interface Model {
  takes: ModelChoice['takes'];
  laps: SessionLap[];
  /** "Sam" or "lap 7". */
  name: string;
  /** Only where that is another. */
  sessionName?: string;
}

/** None where nothing is chosen, or it has been deleted since, or is the practice's own driver. */
export async function readModel(
  { documents, entries, sessions }: Pick<Storage, 'documents' | 'entries' | 'sessions'>,
  { ownLaps: [own] }: Practice,
): Promise<Model | undefined> {
  const [choice] = await entries.of(modelChoice, own.sessionId).all();
  if (!choice) return undefined;
  const { sessionId, atMs, takes } = choice;
  const session = await sessions.get(sessionId);
  const all = session ? await readTellingLaps(documents, sessionId) : [];
  const chosen = all.find((lap) => holdsMoment(lap, atMs));
  if (!session || !chosen) return undefined;
  const sessionName = sessionId === own.sessionId ? undefined : sessionNameOf(session);
  if (takes === 'lap') return { takes, laps: [chosen], name: nameOf(chosen), sessionName };
  if (!sessionName && isDrivenAlike(chosen, own)) return undefined;
  const fastest = sortBy(
    all.filter((lap) => isDrivenAlike(lap, chosen)),
    ['timeMs'],
  ).slice(0, MOST_LAPS);
  return { takes, laps: sortBy(fastest, ['number']), name: chosen.driver ?? 'the driver', sessionName };
}
