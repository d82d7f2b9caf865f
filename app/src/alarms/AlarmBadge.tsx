import { isSounding } from '@rtd/core/alarms/liveAlarms';
import { describeAlarm } from '@rtd/core/alarms/wording';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { Badge } from '../ui/Badge';
import { useWindowClass } from '../ui/useWindowClass';

/** Keeps warnings and silenced alarms in view on every screen. */
export function AlarmBadge() {
  const choice = useUnits();
  const isCompact = useWindowClass().size === 'compact';
  const quiet = useLive((state) => state.alarms.raised).filter((alarm) => !isSounding(alarm));
  if (quiet.length === 0) return null;
  const titles = quiet.map((alarm) => describeAlarm(alarm, choice).title);
  return (
    <Badge
      icon={TriangleAlert}
      tone={quiet[0].level === 'alarm' ? 'bad' : 'warn'}
      label={isCompact || quiet.length > 1 ? String(quiet.length) : titles[0]}
      spoken={titles.join(', ')}
    />
  );
}
