import Info from 'lucide-react-native/icons/info';
import type { Feature } from '../navigation/feature';
import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../navigation/routes' {
  interface Routes {
    Settings: undefined;
    About: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
    {
      name: 'About',
      path: 'settings/about',
      title: 'About',
      component: AboutScreen,
      inSettings: { group: 'This device', icon: Info, detail: 'Version and credits' },
    },
  ],
};
