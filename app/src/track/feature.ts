import type { TrackKind } from '@rtd/core/tracks/draft';
import MapIcon from 'lucide-react-native/icons/map';
import Timer from 'lucide-react-native/icons/timer';
import type { Feature } from '../shell/feature';
import { TrackEditorScreen } from './editor/TrackEditorScreen';
import { LibraryOffer, offerLibraryUpdate } from './library/LibraryOffer';
import { TimingSettings } from './settings/TimingSettings';
import { TracksSettings } from './settings/TracksSettings';

declare module '../shell/routes' {
  interface Routes {
    /** The track of that session, or one of the user's own, or `new`. With neither, the track on the dash. */
    TrackEditor: { sessionId?: string; trackId?: string; kind?: TrackKind };
    TimingSettings: undefined;
    TracksSettings: undefined;
  }
}

export const trackFeature: Feature = {
  screens: [
    { name: 'TrackEditor', path: 'track/edit', title: 'Edit track', component: TrackEditorScreen },
    {
      name: 'TimingSettings',
      path: 'settings/timing',
      title: 'Lap timing',
      component: TimingSettings,
      inSettings: { group: 'Driving', icon: Timer, detail: 'Reference lap and cone penalty' },
    },
    {
      name: 'TracksSettings',
      path: 'settings/tracks',
      title: 'Tracks and maps',
      component: TracksSettings,
      inSettings: { group: 'Driving', icon: MapIcon, detail: 'Library update, your own tracks, map tiles' },
    },
  ],
  Banner: LibraryOffer,
  onStart: offerLibraryUpdate,
};
