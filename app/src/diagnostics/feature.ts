import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { Feature } from '../navigation/feature';
import { DiagnosticsScreen } from './DiagnosticsScreen';

declare module '../navigation/routes' {
  interface Routes {
    Diagnostics: undefined;
  }
}

export const diagnosticsFeature: Feature = {
  screens: [
    {
      name: 'Diagnostics',
      path: 'settings/diagnostics',
      title: 'Diagnostics',
      component: DiagnosticsScreen,
      inSettings: { group: 'This device', icon: Stethoscope, detail: 'Link counts and recent errors, to export' },
    },
  ],
};
