import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { isEqual } from 'es-toolkit';
import type { AppState } from 'react-native';
import type { Activity, Background } from '../platform/ports/background';

/** Long enough to wait on the grid, and short enough to spare the battery at home. */
const SEARCH_UNSEEN_MS = 30 * 60_000;

type Needs = Pick<Cockpit, 'clock' | 'faults' | 'preferences' | 'connection' | 'recorder' | 'feed'>;

/** Keeps the app awake while it is connected, while a session is open, and for a while as it looks for the logger. */
export function keepCockpitRunning(
  { clock, faults, preferences, connection, recorder, feed }: Needs,
  background: Background,
  app: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
) {
  let wantedMs = clock.monotonicMs();
  let asked: Activity | null | undefined;
  let changes = Promise.resolve();

  function activityNow(): Activity | null {
    const { phase, device } = connection.state.get();
    const isRecording = recorder.state.get().session !== null;
    const link = device?.link ?? preferences.get(searchLinkPreference);
    if (phase === 'connected' || isRecording || app.currentState === 'active') wantedMs = clock.monotonicMs();
    if (!link || phase === 'disconnected' || clock.monotonicMs() - wantedMs > SEARCH_UNSEEN_MS) return null;
    if (phase !== 'connected') return { link, words: 'Looking for the logger' };
    return { link, words: isRecording ? 'Recording' : 'Connected, and ready to record' };
  }

  function update() {
    const activity = activityNow();
    if (isEqual(activity, asked)) return;
    asked = activity;
    changes = changes.then(() => background.keepRunning(activity)).catch(faults.in('running in the background'));
  }

  connection.state.subscribe(update);
  feed.onTick(update);
  // A start that was refused out of view, or for want of a permission, gets another chance.
  app.addEventListener('change', (state) => {
    if (state === 'active') asked = undefined;
  });
}
