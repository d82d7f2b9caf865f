import type { Feature } from '../shell/feature';
import { openTab } from '../shell/routes';
import { toast } from '../ui/toast';
import { SetupPageScreen } from './SetupScreen';

declare module '../shell/routes' {
  interface Routes {
    SetupPage: { page: string };
  }
}

export const setupFeature: Feature = {
  screens: [{ name: 'SetupPage', path: 'setup/:page', title: 'Setup', component: SetupPageScreen }],
  onStart({ setup }) {
    let offeredId: string | undefined;
    setup.state.subscribe(({ desk }) => {
      if (!desk?.lostSetup || desk.lostSetup.id === offeredId) return;
      offeredId = desk.lostSetup.id;
      toast('New firmware has reset the logger.', { action: { label: 'Open Setup', onPress: () => openTab('Setup') } });
    });
  },
};
