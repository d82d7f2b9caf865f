import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../navigation/feature';
import { followAppLinks } from './links/openedLink';
import { TeamLibraryScreen } from './settings/TeamLibraryScreen';
import { TeamSheets } from './TeamSheets';

declare module '../navigation/routes' {
  interface Routes {
    TeamLibrary: undefined;
  }
}

export const teamFeature: Feature = {
  screens: [
    {
      name: 'TeamLibrary',
      path: 'settings/team',
      title: 'Team library',
      component: TeamLibraryScreen,
      inSettings: { group: 'Pit wall and Podium', icon: Users, detail: 'Your sessions on every device of the team' },
    },
  ],
  Overlay: TeamSheets,
  onStart({ teamLibrary, faults }, { toast, dispatch }) {
    teamLibrary.onRemoved((name) =>
      toast(`This device is no longer in the library of ${name}. Its sessions stay.`, { tone: 'bad' }),
    );
    followAppLinks(dispatch).catch(faults.in('reading a link'));
  },
};
