import type { TrackKind } from '@rtd/core/tracks/draft';
import MapIcon from 'lucide-react-native/icons/map';
import type { Feature } from '../navigation/feature';
import { TrackEditorScreen } from './editor/TrackEditorScreen';
import { LibraryOffer, offerLibraryUpdate } from './library/LibraryOffer';
import { TracksSettings } from './settings/TracksSettings';

declare module '../navigation/routes' {
  interface Routes {
    /** The track of that session, or one of the user's own, or `new`. With neither, the track on the dash. */
    TrackEditor: { sessionId?: string; trackId?: string; kind?: TrackKind };
    TracksSettings: undefined;
  }
}

export const tracksFeature: Feature = {
  screens: [
    { name: 'TrackEditor', path: 'track/edit', title: 'Edit track', component: TrackEditorScreen },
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
