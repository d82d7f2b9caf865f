import Link2 from 'lucide-react-native/icons/link-2';
import type { Feature } from '../navigation/feature';
import { LapLinksScreen } from './LapLinksScreen';
import { SharedLapsScreen } from './SharedLapsScreen';

declare module '../navigation/routes' {
  interface Routes {
    LapLinks: undefined;
    /** The link is in `visitedLink`, since a token must stay out of the part of an address that a server sees. */
    SharedLaps: undefined;
  }
}

export const sharedLapsFeature: Feature = {
  screens: [
    {
      name: 'LapLinks',
      path: 'settings/links',
      title: 'Links to laps',
      component: LapLinksScreen,
      inSettings: { group: 'Pit wall and Podium', icon: Link2, detail: 'Revoke yours, or open one that you were sent' },
    },
    { name: 'SharedLaps', path: 'laps', title: 'Shared laps', component: SharedLapsScreen },
  ],
};
