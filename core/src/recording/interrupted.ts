import type { Clock } from '../base/clock.ts';
import type { Preferences } from '../storage/preferences.ts';
import { restMinutesPreference } from './recorder.ts';
import type { SessionStore } from './session.ts';

interface Needs {
  clock: Clock;
  sessions: SessionStore;
  preferences: Preferences;
}

/** The session that a crash or kill cut short, and where its clock stands now. One left too long ago is closed. */
export async function findInterrupted({ clock, sessions, preferences }: Needs) {
  const unfinished = (await sessions.list()).filter(({ status }) => status === 'recording');
  const awayMs = Math.max(1, clock.utcMs() - (unfinished[0]?.updatedUtcMs ?? 0));
  const session = awayMs <= preferences.get(restMinutesPreference) * 60_000 ? unfinished.shift() : undefined;
  for (const { id } of unfinished) await sessions.update(id, { status: 'complete' });
  return session && { session, nowMs: session.endMs + awayMs };
}
