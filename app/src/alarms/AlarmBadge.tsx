import { isSounding } from '@rtd/core/alarms/liveAlarms';
import { describeAlarm } from '@rtd/core/alarms/wording';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { Badge } from '../ui/Badge';

/** Keeps warnings and silenced alarms in view on every screen. */
export function AlarmBadge() {
  const choice = useUnits();
  const quiet = useLive((state) => state.alarms.raised).filter((alarm) => !isSounding(alarm));
  if (quiet.length === 0) return null;
  const titles = quiet.map((alarm) => describeAlarm(alarm, choice).title);
  return (
    <Badge
      icon={TriangleAlert}
      tone={quiet[0].level === 'alarm' ? 'bad' : 'warn'}
      label={titles.length > 1 ? `${titles[0]} +${titles.length - 1}` : titles[0]}
      spoken={titles.join(', ')}
    />
  );
}
