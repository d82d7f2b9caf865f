import { z } from 'zod';
import { throwIfCancelled, type Job } from '../../base/errors.ts';
import type { Channel } from '../../channels/channel.ts';
import { correctChannels, correctionsPreference } from '../../channels/corrections.ts';
import { basisOf, type Meaning } from '../../channels/meanings.ts';
import { asSent, type Sample } from '../../channels/sample.ts';
import { defineCollection } from '../../database/documents.ts';
import type { SessionEvent } from '../../recording/recorder.ts';
import type { Storage } from '../../storage/storage.ts';
import { createFixReader, gpsBlocks } from '../../timing/fixes/fixReader.ts';
import type { Editor } from './editor.ts';

/** The meanings that laps and stops are made from. */
const TIMING: Meaning[] = ['latitude', 'longitude', 'speed', 'gpsQuality', 'utc'];

/** Per session: the channels that its laps and stops were made from. Absent where no correction touched those. */
export const timedWith = defineCollection('timedWith', z.string(), () => 'channels');

type Needs = Pick<Storage, 'documents' | 'sessions' | 'faults'>;

const todaysBasis = async ({ sessions }: Needs, sessionId: string, sent: readonly Channel[]) =>
  basisOf(correctChannels(sent, (await sessions.settingsOf(sessionId)).get(correctionsPreference)), TIMING);

/** Notes that a new session with these channels is timed under today's corrections. */
export async function noteTimedWith(needs: Needs, sessionId: string, sent: readonly Channel[]) {
  const basis = await todaysBasis(needs, sessionId, sent);
  if (basis !== basisOf(sent, TIMING)) await needs.documents.of(timedWith, sessionId).put(basis);
}

/** Does that for each session that is recorded. */
export function noteRecordings(needs: Needs) {
  let unnoted: string | undefined;
  return {
    onSession: ({ type, session }: SessionEvent) => void (unnoted = type === 'started' ? session.id : undefined),
    take(sample: Sample) {
      if (unnoted) noteTimedWith(needs, unnoted, asSent(sample).channels).catch(needs.faults.in('noting channels'));
      unnoted = undefined;
    },
  };
}

/** A correction has changed the session's speed or position since its laps and stops were found. */
export async function isMistimed(needs: Needs, sessionId: string) {
  const sent = await needs.sessions.asSent.channels(sessionId);
  const [basis = basisOf(sent, TIMING)] = await needs.documents.of(timedWith, sessionId).all();
  return basis !== (await todaysBasis(needs, sessionId, sent));
}

async function hasFix({ sessions }: Needs, sessionId: string) {
  let isFound = false;
  const { add } = createFixReader(() => (isFound = true));
  for await (const block of gpsBlocks(sessions, sessionId)) {
    add(block);
    if (isFound) break;
  }
  return isFound;
}

/** Finds the laps and stops again of whichever of these sessions are mistimed, or of all that are. Gives how many. */
export async function timeAgain(needs: Needs & { editor: Editor }, { signal, onProgress }: Job, among?: string[]) {
  const { documents, editor, sessions } = needs;
  const mistimed: string[] = [];
  for (const id of among ?? (await sessions.list()).map((session) => session.id)) {
    throwIfCancelled(signal);
    if (await isMistimed(needs, id)) mistimed.push(id);
  }
  for (const [done, id] of mistimed.entries()) {
    const basis = await todaysBasis(needs, id, await sessions.asSent.channels(id));
    await editor.searchAgain(id, {
      of: (await hasFix(needs, id)) ? 'everything' : 'stops',
      signal,
      onProgress: (fraction) => onProgress?.((done + fraction) / mistimed.length),
    });
    await documents.of(timedWith, id).put(basis);
  }
  return mistimed.length;
}
