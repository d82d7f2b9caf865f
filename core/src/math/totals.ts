import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { createTurns } from '../base/turns.ts';
import { forEachSample } from '../channels/sample.ts';
import { defineCache } from '../database/documents.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { createEvaluator, memorySchema } from './evaluator.ts';
import { inputNamesOf, type Step } from './plan.ts';

export const CHECKPOINT_EVERY_MS = 60_000;

const checkpointSchema = z.object({
  /** Every sample before this moment has been taken. */
  atMs: z.number(),
  /** Of the formulas that it was made for. */
  recipes: z.string(),
  memory: memorySchema,
});

type Checkpoint = z.infer<typeof checkpointSchema>;

export const mathCheckpoints = defineCache('mathCheckpoints', checkpointSchema, ({ atMs }) => String(atMs));

/** Where running totals stood, minute by minute. Any of it can be worked out again. */
export interface Checkpoints {
  get(sessionId: string, atMs: number): Promise<Checkpoint | undefined>;
  /** Runs one session's work at a time, so that twenty laps asked for at once share one pass through it. */
  make(sessionId: string, work: () => Promise<Checkpoint[]>): Promise<void>;
}

export function storedCheckpoints(storage: Pick<Storage, 'documents' | 'faults'>): Checkpoints {
  const { documents, faults } = storage;
  const turnsOf = memoize((_sessionId: string) => createTurns());
  return {
    get: (sessionId, atMs) => documents.of(mathCheckpoints, sessionId).get(String(atMs)),
    make: (sessionId, work) =>
      turnsOf(sessionId)(async () => {
        const [shelf, made] = [documents.of(mathCheckpoints, sessionId), await work()];
        if (made.length > 0) await shelf.put(...made).catch(faults.in('saving totals'));
      }),
  };
}

/** For a view with no storage, such as the pit wall's. */
export function passingCheckpoints(): Checkpoints {
  const [held, inTurn] = [new Map<string, Checkpoint>(), createTurns()];
  return {
    get: async (sessionId, atMs) => held.get(`${sessionId} ${atMs}`),
    make: (sessionId, work) =>
      inTurn(async () => (await work()).forEach((made) => held.set(`${sessionId} ${made.atMs}`, made))),
  };
}

interface Totalling {
  source: SampleReader;
  checkpoints: Checkpoints;
  sessionId: string;
  /** All of the session's that hold a running total. */
  steps: readonly Step[];
}

/** Where the steps stood at the last whole minute up to this moment. Only what no earlier call has read is read. */
export async function checkpointBefore({ source, checkpoints, sessionId, steps }: Totalling, tMs: number) {
  const minuteOf = (ms: number) => Math.floor(ms / CHECKPOINT_EVERY_MS) * CHECKPOINT_EVERY_MS;
  const wantedMs = minuteOf(tMs);
  const recipes = steps.map(({ channel }) => `${channel.name} ${channel.recipe}`).join();

  async function keptAt(atMs: number) {
    const kept = await checkpoints.get(sessionId, atMs);
    return kept?.recipes === recipes ? kept : undefined;
  }

  async function latestKept() {
    for (let backMs = 0; backMs < wantedMs; backMs = 2 * backMs || CHECKPOINT_EVERY_MS) {
      const kept = await keptAt(wantedMs - backMs);
      if (kept) return kept;
    }
    return undefined;
  }

  const kept = await keptAt(wantedMs);
  if (kept) return kept;
  const evaluator = createEvaluator(steps);
  await checkpoints.make(sessionId, async () => {
    const [start, made] = [await latestKept(), [] as Checkpoint[]];
    if (start) evaluator.recall(start.memory);
    let reachedMs = start?.atMs ?? -Infinity;
    if (reachedMs === wantedMs) return made;
    const span = { fromMs: start?.atMs, toMs: wantedMs + CHECKPOINT_EVERY_MS };
    for await (const block of source.blocks(sessionId, span, inputNamesOf(steps))) {
      // Only a later sample shows that a minute of a running session is whole.
      forEachSample(block, (sample) => {
        const atMs = Math.min(minuteOf(sample.tMs), wantedMs);
        if (atMs > reachedMs) made.push({ atMs: (reachedMs = atMs), recipes, memory: evaluator.memory() });
        if (atMs < wantedMs) evaluator.take(sample);
      });
      if (reachedMs === wantedMs) break;
    }
    return made;
  });
  return { atMs: wantedMs, memory: evaluator.memory() };
}
