import { once } from 'es-toolkit';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { Feature } from '../navigation/feature';
import { ConnectionScreen } from './ConnectionScreen';
import { ConnectionSheet, isConnectionSheetOpen } from './ConnectionSheet';
import { PhoneBanner } from './PhoneBanner';

declare module '../navigation/routes' {
  interface Routes {
    Connection: undefined;
  }
}

export const sourcesFeature: Feature = {
  screens: [
    {
      name: 'Connection',
      path: 'settings/connection',
      title: 'Connection',
      component: ConnectionScreen,
      inSettings: { group: 'This device', icon: Bluetooth, detail: 'What is in the car, and how it is doing' },
    },
  ],
  Banner: PhoneBanner,
  Overlay: ConnectionSheet,
  onStart({ connection }, { dispatch }) {
    const askWhich = once(() => dispatch(isConnectionSheetOpen.set(true)));
    connection.state.subscribe(({ problem }) => problem === 'several' && askWhich());
  },
};
