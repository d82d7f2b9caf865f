import Database from 'lucide-react-native/icons/database';
import type { Feature } from '../navigation/feature';
import { DataScreen } from './DataScreen';

declare module '../navigation/routes' {
  interface Routes {
    YourData: undefined;
  }
}

export const backupFeature: Feature = {
  screens: [
    {
      name: 'YourData',
      path: 'settings/data',
      title: 'Your data',
      component: DataScreen,
      inSettings: { group: 'This device', icon: Database, detail: 'Back up, restore or delete all' },
    },
  ],
};
