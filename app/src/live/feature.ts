import { reportUsage } from '@rtd/core/usage/usage';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import { onImported } from '../logs/importFlow';
import type { Feature } from '../shell/feature';
import { openScreen } from '../shell/routes';
import { toast } from '../ui/toast';
import { MessageBanner } from './Message';
import { PitWallScreen } from './PitWallScreen';
import { PodiumScreen } from './PodiumScreen';
import { ServerScreen } from './ServerScreen';
import { StreamBadge } from './StreamBadge';

declare module '../shell/routes' {
  interface Routes {
    PitWallSettings: undefined;
    PodiumSettings: undefined;
    ServerSettings: undefined;
  }
}

export const liveFeature: Feature = {
  screens: [
    {
      name: 'PitWallSettings',
      path: 'settings/pit-wall',
      title: 'Pit wall',
      component: PitWallScreen,
      inSettings: { group: 'Sharing', icon: MonitorDot, detail: 'A private live page for your crew' },
    },
    {
      name: 'PodiumSettings',
      path: 'settings/streaming',
      title: 'Live streaming',
      component: PodiumScreen,
      inSettings: { group: 'Sharing', icon: Radio, detail: 'To Podium, with your device key' },
    },
    {
      name: 'ServerSettings',
      path: 'settings/server',
      title: 'Server and analytics',
      component: ServerScreen,
      inSettings: { group: 'Sharing', icon: Server, detail: 'Its address, and what the app may tell it' },
    },
  ],
  Badge: StreamBadge,
  Banner: MessageBanner,
  onStart(cockpit) {
    const { podium, wall } = cockpit.streaming;
    podium.onKeyRefused(() =>
      toast('Podium refused the device key, so streaming is off. Check the key.', {
        tone: 'bad',
        action: { label: 'Open', onPress: () => openScreen('PodiumSettings') },
      }),
    );
    wall.onRemoved(() => toast('This phone was taken off the team’s pit wall.', { tone: 'bad' }));
    onImported(({ laps }) => reportUsage(cockpit, { name: 'session_imported', laps: laps.length }));
  },
};
