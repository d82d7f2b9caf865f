import { onRulesLost } from '@rtd/core/alarms/lostRules';
import { channelLabel } from '@rtd/core/channels/labels';
import Siren from 'lucide-react-native/icons/siren';
import type { Feature } from '../navigation/feature';
import { AlarmBadge } from './AlarmBadge';
import { AlarmBanner } from './AlarmBanner';
import { AlarmsScreen } from './AlarmsScreen';

declare module '../navigation/routes' {
  interface Routes {
    Alarms: undefined;
  }
}

export const alarmsFeature: Feature = {
  Banner: AlarmBanner,
  Badge: AlarmBadge,
  onStart(cockpit, { toast, openScreen }) {
    onRulesLost(cockpit, (unwatched) =>
      toast(`The channels have changed, and no alarm now watches ${unwatched.map(channelLabel).join(', ')}.`, {
        tone: 'bad',
        action: { label: 'Alarms', onPress: () => openScreen('Alarms') },
      }),
    );
  },
  screens: [
    {
      name: 'Alarms',
      path: 'settings/alarms',
      title: 'Alarms',
      component: AlarmsScreen,
      inSettings: { group: 'Driving', icon: Siren, detail: 'Limits for oil, coolant and any other channel' },
    },
  ],
};
