import SquareFunction from 'lucide-react-native/icons/square-function';
import type { Feature } from '../navigation/feature';
import { MathScreen } from './MathScreen';

declare module '../navigation/routes' {
  interface Routes {
    MathChannels: undefined;
  }
}

export const mathFeature: Feature = {
  screens: [
    {
      name: 'MathChannels',
      path: 'settings/math',
      title: 'Math channels',
      component: MathScreen,
      inSettings: {
        group: 'Driving',
        icon: SquareFunction,
        detail: 'Your own formulas, for gauges, alarms and charts',
      },
    },
  ],
};
