import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import type { Preferences } from '../database/preferences.ts';
import type { SessionStore } from '../sessions/session.ts';
import { restEndsMs } from './rest.ts';

interface Needs {
  clock: Clock;
  faults: Faults;
  sessions: SessionStore;
  preferences: Preferences;
}

/** The session that a crash or kill cut short, and where its clock stands now. One left too long ago is closed. */
export async function findInterrupted({ clock, faults, sessions, preferences }: Needs) {
  const unfinished = (await sessions.list()).filter(({ status }) => status === 'recording');
  const [session] = unfinished;
  if (!session) return undefined;
  const nowMs = session.endMs + Math.max(1, clock.utcMs() - session.updatedUtcMs);
  const goesOn = nowMs <= restEndsMs(preferences, session.id, session.endMs);
  for (const { id } of unfinished.slice(goesOn ? 1 : 0)) await sessions.update(id, { status: 'complete' });
  if (!goesOn) return undefined;
  const channels = await sessions.channels(session.id).catch(faults.in('taking up a session'));
  return { session, nowMs, channels: channels ?? [] };
}
