import Server from 'lucide-react-native/icons/server';
import type { Feature } from '../navigation/feature';
import { ServerScreen } from './ServerScreen';

declare module '../navigation/routes' {
  interface Routes {
    ServerSettings: undefined;
  }
}

export const ourServerFeature: Feature = {
  screens: [
    {
      name: 'ServerSettings',
      path: 'settings/server',
      title: 'Server and analytics',
      component: ServerScreen,
      inSettings: { group: 'Pit wall and Podium', icon: Server, detail: 'Its address, and what the app may tell it' },
    },
  ],
};
