import { difference } from 'es-toolkit';
import type { Stop } from '../base/listeners.ts';
import { createTurns } from '../base/turns.ts';
import { REST_MS } from '../outings/divide.ts';
import { sessionOutings } from '../outings/outing.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { Storage } from '../storage/storage.ts';
import { nextSheetPreference } from './sheet.ts';
import { dropCarriedCopies, enterOnSheet } from './store.ts';

/** As the car goes out, what was set for its next outing becomes that outing's sheet. No sheet carries into another car. */
export function keepSetupSheets(storage: Storage, recorder: Pick<Recorder, 'state'>): Stop {
  const { documents, faults, preferences, sessions } = storage;
  const inTurn = createTurns();
  let handed = { sessionId: '', startMs: 0 };

  async function follow(sessionId: string) {
    const session = await sessions.get(sessionId);
    const startMs = session?.outings.at(-1)?.startMs;
    // An older one was under way before a restart, and what has been set since is for the one after it.
    if (!session || startMs === undefined || session.endMs - startMs > REST_MS) return;
    if (handed.sessionId === sessionId && handed.startMs >= startMs) return;
    const said = preferences.get(nextSheetPreference);
    await enterOnSheet(storage, sessionId, startMs, said);
    handed = { sessionId, startMs };
    await preferences.set(nextSheetPreference, difference(preferences.get(nextSheetPreference), said));
  }

  const subscriptions = [
    documents.onChange(({ collection, sessionId }) => {
      if (collection !== sessionOutings.name || sessionId !== recorder.state.get().session?.id) return;
      inTurn(() => follow(sessionId)).catch(faults.in('starting a setup sheet'));
    }),
    sessions.onMoved(
      (id) => void inTurn(() => dropCarriedCopies(storage, id)).catch(faults.in('moving a setup sheet')),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
