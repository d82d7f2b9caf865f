import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { Feature } from '../navigation/feature';
import { takenOffWallPreference } from '../uplinks/refusals';
import { RelayScreen } from './relay/RelayScreen';
import { PitWallScreen } from './uplink/PitWallScreen';

declare module '../navigation/routes' {
  interface Routes {
    PitWallSettings: undefined;
    TimingRelay: undefined;
  }
}

export const wallFeature: Feature = {
  screens: [
    {
      name: 'PitWallSettings',
      path: 'settings/pit-wall',
      title: 'Pit wall',
      component: PitWallScreen,
      inSettings: { group: 'Pit wall and Podium', icon: MonitorDot, detail: 'A private live page for your crew' },
    },
    {
      name: 'TimingRelay',
      path: 'settings/timing-relay',
      title: 'Timing relay',
      component: RelayScreen,
      inSettings: {
        group: 'Pit wall and Podium',
        icon: RadioTower,
        detail: 'Pass the track’s official timing to your crew',
      },
    },
  ],
  onStart({ wall, preferences, faults }, { toast }) {
    wall.onRemoved(() => preferences.set(takenOffWallPreference, true).catch(faults.in('noting a removal')));
    wall.onRemoved(() => toast('This phone was taken off the team’s pit wall.', { tone: 'bad' }));
  },
};
