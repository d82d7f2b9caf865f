import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import type { Feature } from '../shell/feature';
import { AboutScreen } from './AboutScreen';
import { DataScreen } from './DataScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../shell/routes' {
  interface Routes {
    Settings: undefined;
    YourData: undefined;
    About: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
    {
      name: 'YourData',
      path: 'settings/data',
      title: 'Your data',
      component: DataScreen,
      inSettings: { group: 'This device', icon: Database, detail: 'Back up, restore or delete all' },
    },
    {
      name: 'About',
      path: 'settings/about',
      title: 'About',
      component: AboutScreen,
      inSettings: { group: 'This device', icon: Info, detail: 'Version and credits' },
    },
  ],
};
