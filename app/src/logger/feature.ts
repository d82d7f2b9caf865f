import { once } from 'es-toolkit';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { Feature } from '../navigation/feature';
import { ConnectionSheet, isConnectionSheetOpen } from './ConnectionSheet';
import { LoggerScreen } from './LoggerScreen';

declare module '../navigation/routes' {
  interface Routes {
    Connection: undefined;
  }
}

export const loggerFeature: Feature = {
  screens: [
    {
      name: 'Connection',
      path: 'settings/connection',
      title: 'Connection',
      component: LoggerScreen,
      inSettings: { group: 'This device', icon: Bluetooth, detail: 'Choose or forget a logger' },
    },
  ],
  Overlay: ConnectionSheet,
  onStart({ connection }, { dispatch }) {
    const askWhich = once(() => dispatch(isConnectionSheetOpen.set(true)));
    connection.state.subscribe(({ problem }) => problem === 'several' && askWhich());
  },
};
