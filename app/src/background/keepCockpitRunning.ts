import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { SourceKind } from '@rtd/core/sources/kinds';
import { isEqual } from 'es-toolkit';
import type { AppState } from 'react-native';
import type { Activity, Background } from '../platform/ports/background';
import { frailestLinkOf } from './links';

/** Long enough to wait on the grid, and short enough to spare the battery at home. */
const SEARCH_UNSEEN_MS = 30 * 60_000;

const AWAITED: Record<SourceKind, string> = {
  logger: 'the logger',
  racebox: 'the RaceBox',
  nmea: 'the GPS receiver',
  phone: 'satellites',
  elm327: 'the dongle',
};

type Needs = Pick<Cockpit, 'clock' | 'faults' | 'preferences' | 'sources' | 'recorder' | 'feed'>;

/** Keeps the app awake while any source is giving, while a session is open, and for a while as it looks for one. */
export function keepCockpitRunning(
  { clock, faults, preferences, sources, recorder, feed }: Needs,
  background: Background,
  app: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
) {
  let wantedMs = clock.monotonicMs();
  let asked: Activity | null | undefined;
  let changes = Promise.resolve();

  function activityNow(): Activity | null {
    const atWork = sources.state.get().filter(({ phase }) => phase !== 'disconnected');
    const connected = atWork.filter(({ phase }) => phase === 'connected');
    const isRecording = recorder.state.get().session !== null;
    // A dongle in a parked car stays connected all night, and only asks for the ignition.
    const isGiving = connected.some(({ advice }) => !advice);
    if (isGiving || isRecording || app.currentState === 'active') wantedMs = clock.monotonicMs();
    if (atWork.length === 0 || clock.monotonicMs() - wantedMs > SEARCH_UNSEEN_MS) return null;
    const link = frailestLinkOf(atWork, preferences);
    if (connected.length === 0) return { link, words: `Looking for ${AWAITED[atWork[0].kind]}` };
    return { link, words: isRecording ? 'Recording' : 'Connected, and ready to record' };
  }

  function update() {
    const activity = activityNow();
    if (isEqual(activity, asked)) return;
    asked = activity;
    changes = changes.then(() => background.keepRunning(activity)).catch(faults.in('running in the background'));
  }

  sources.state.subscribe(update);
  feed.onTick(update);
  // A start that was refused out of view, or for want of a permission, gets another chance.
  app.addEventListener('change', (state) => {
    if (state === 'active') asked = undefined;
  });
}
