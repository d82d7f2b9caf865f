import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Feature } from '../navigation/feature';
import { NextSheetScreen } from './NextSheetScreen';
import { SetupSheetScreen } from './SetupSheetScreen';

declare module '../navigation/routes' {
  interface Routes {
    SetupSheet: { sessionId: string; outing: string };
    /** By default, the current car's. */
    NextSetupSheet: { carId?: string } | undefined;
  }
}

export const setupSheetFeature: Feature = {
  screens: [
    {
      name: 'SetupSheet',
      path: 'analysis/:sessionId/outing/:outing/setup-sheet',
      title: 'Setup sheet',
      component: SetupSheetScreen,
    },
    {
      name: 'NextSetupSheet',
      path: 'setup-sheet',
      title: 'Setup sheet',
      component: NextSheetScreen,
      inSettings: { group: 'Driving', icon: ClipboardList, detail: 'Pressures, tyres and fuel for the next outing' },
    },
  ],
};
