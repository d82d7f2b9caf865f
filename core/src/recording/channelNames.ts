import type { Preferences } from '../database/preferences.ts';
import type { Feed } from '../sources/feed.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import type { Recorder } from './recorder.ts';

interface Needs {
  preferences: Preferences;
  feed: Pick<Feed, 'nameAfresh'>;
  recorder: Pick<Recorder, 'state'>;
}

/** Within a session a name stays with its source, so a change in what the car has waits for the session's end. */
export function nameChannelsBetweenSessions({ preferences, feed, recorder }: Needs) {
  function rename() {
    if (!recorder.state.get().session) feed.nameAfresh(preferences.get(carSourcesPreference));
  }
  rename();
  recorder.state.subscribe(rename);
  preferences.onChange((key) => key === carSourcesPreference.key && rename());
}
