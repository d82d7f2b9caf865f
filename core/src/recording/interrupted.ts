import { forEachSample, type Sample } from '../channels/sample.ts';
import { guessedSpells } from '../sessions/gaps.ts';
import type { Session } from '../sessions/session.ts';
import type { Resumed } from '../sources/feed.ts';
import { MOST_DATE_ERROR_MS } from '../sources/witness.ts';
import type { Storage } from '../storage/storage.ts';
import { restEndsMs } from './rest.ts';
import { createSessionWriter } from './sessionWriter.ts';

type Needs = Pick<Storage, 'clock' | 'faults' | 'sessions' | 'documents' | 'preferences'>;

/** Every source that is alive gives a frame in this time. */
const LAST_SAMPLES_MS = 2000;

async function lastSamplesOf({ sessions }: Needs, { id, endMs }: Session) {
  const samples: Sample[] = [];
  for await (const block of sessions.asSent.blocks(id, { fromMs: endMs - LAST_SAMPLES_MS }))
    forEachSample(block, (sample) => samples.push({ ...sample, values: sample.values.slice() }));
  return samples;
}

/**
 * The session that a crash or kill cut short. Whether it has rested for too long is left to the recorder, as a source
 * may know better than the date. Only one that was left far longer ago is closed here.
 */
export async function findInterrupted(needs: Needs): Promise<(Resumed & { session: Session }) | undefined> {
  const { clock, faults, sessions, documents, preferences } = needs;
  const unfinished = (await sessions.list()).filter(({ status }) => status === 'recording');
  const [session] = unfinished;
  if (!session) return undefined;
  const byDateMs = session.endMs + clock.utcMs() - session.updatedUtcMs;
  const mayGoOn = byDateMs - MOST_DATE_ERROR_MS <= restEndsMs(preferences, session.id, session.endMs);
  const onOutcome = (error?: unknown) => error && faults.in('ending a session')(error);
  for (const over of unfinished.slice(mayGoOn ? 1 : 0)) await createSessionWriter({ ...needs, onOutcome }, over).end();
  if (!mayGoOn) return undefined;

  const orNone = async <T>(reading: Promise<T[]>) => (await reading.catch(faults.in('taking up a session'))) ?? [];
  const guessed = await orNone(documents.of(guessedSpells, session.id).all());
  return {
    session,
    channels: await orNone(sessions.channels(session.id)),
    lastSamples: await orNone(lastSamplesOf(needs, session)),
    // Those since the last sample are part of the lapse that is about to be measured.
    guessed: guessed.filter(({ fromMs }) => fromMs < session.endMs),
  };
}
