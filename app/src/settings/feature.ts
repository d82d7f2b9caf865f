import type { Feature } from '../shell/feature';
import { SettingsScreen } from './SettingsScreen';

declare module '../shell/routes' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [{ name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen }],
};
