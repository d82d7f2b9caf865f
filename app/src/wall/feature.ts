import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import type { Feature } from '../navigation/feature';
import { takenOffWallPreference } from '../uplinks/refusals';
import { PitWallScreen } from './uplink/PitWallScreen';

declare module '../navigation/routes' {
  interface Routes {
    PitWallSettings: undefined;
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
  ],
  onStart({ wall, preferences, faults }, { toast }) {
    wall.onRemoved(() => preferences.set(takenOffWallPreference, true).catch(faults.in('noting a removal')));
    wall.onRemoved(() => toast('This phone was taken off the team’s pit wall.', { tone: 'bad' }));
  },
};
