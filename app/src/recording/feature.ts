import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { Feature } from '../navigation/feature';
import { RecordingBadge } from './RecordingBadge';
import { RecordingScreen } from './RecordingScreen';
import { StorageBanner } from './StorageBanner';

declare module '../navigation/routes' {
  interface Routes {
    Recording: undefined;
  }
}

export const recordingFeature: Feature = {
  screens: [
    {
      name: 'Recording',
      path: 'settings/recording',
      title: 'Recording',
      component: RecordingScreen,
      inSettings: { group: 'This device', icon: CircleDot, detail: 'When a session ends, and the room left' },
    },
  ],
  Badge: RecordingBadge,
  Banner: StorageBanner,
  onStart({ sessions, faults }, { services }) {
    // Some browsers put the question to the user, so it waits until there is a session to keep.
    const stop = sessions.onChange(() => {
      stop();
      services.askToKeepData?.().catch(faults.in('asking to keep data'));
    });
  },
};
