import type { Feature } from '../navigation/feature';
import { SetupPageScreen } from './SetupScreen';

declare module '../navigation/routes' {
  interface Routes {
    SetupPage: { page: string };
  }
}

export const setupFeature: Feature = {
  screens: [{ name: 'SetupPage', path: 'setup/:page', title: 'Setup', component: SetupPageScreen }],
  onStart({ setup }, { toast, openTab }) {
    let offeredId: string | undefined;
    setup.state.subscribe(({ opened }) => {
      if (!opened?.lostSetup || opened.lostSetup.id === offeredId) return;
      offeredId = opened.lostSetup.id;
      toast('New firmware has reset the logger.', { action: { label: 'Open Setup', onPress: () => openTab('Setup') } });
    });
  },
};
