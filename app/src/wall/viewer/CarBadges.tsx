import { formatAge } from '@rtd/core/channels/age';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { isBatteryLow } from '@rtd/core/phone/health';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Radio from 'lucide-react-native/icons/radio';
import Satellite from 'lucide-react-native/icons/satellite';
import { View } from 'react-native';
import { useWatched } from '../../state/useWatched';
import { Badge } from '../../ui/Badge';
import { Chip } from '../../ui/Chip';
import type { Tone } from '../../ui/tokens';
import { usePolled } from '../../ui/usePolled';
import type { CarPanelProps } from './context';

export function AgeBadge({ car }: CarPanelProps) {
  const { isFresh, age } = usePolled(() => {
    const [isFresh, ageMs] = [car.isFresh(), car.sampleAgeMs()];
    const amount = isFresh ? `${(ageMs / 1000).toFixed(1)} s` : formatAge(ageMs);
    return { isFresh, age: Number.isNaN(ageMs) ? null : `${amount} old` };
  });
  if (isFresh) return <Badge icon={Radio} tone="good" label={`Live · ${age}`} spoken="Live" />;
  return (
    <View role="timer">
      <Chip solid={age !== null} tone={age ? 'warn' : 'muted'} label={age ? `Data ${age}` : 'No data yet'} />
    </View>
  );
}

export function GpsBadge({ car }: CarPanelProps) {
  const fix = usePolled(() => {
    const { status, channels } = car.state.get();
    const satellites = car.readings.value(channelThatMeans(channels, 'satellites')?.name ?? '');
    return status && car.isFresh() ? { quality: status.gps, satellites } : null;
  });
  if (!fix) return null;
  const { quality, satellites } = fix;
  const label = quality === 'none' ? 'No fix' : quality.toUpperCase() + (satellites ? ` · ${satellites}` : '');
  return <Badge icon={Satellite} tone={quality === '3d' ? 'good' : 'warn'} label={label} spoken={`GPS: ${label}`} />;
}

export function PhoneBadge({ car }: CarPanelProps) {
  const phone = useWatched(car.state).status?.phone;
  if (!phone || phone.batteryPct === null) return null;
  const isLow = isBatteryLow(phone);
  const icon = isLow ? BatteryWarning : phone.isCharging ? BatteryCharging : BatteryMedium;
  const label = `${phone.batteryPct}%`;
  return (
    <Badge icon={icon} tone={isLow ? 'warn' : 'good'} label={label} spoken={`The car’s phone has ${label} battery`} />
  );
}

function whereIs(car: WatchedCar): { label: string; tone: Tone } {
  const { status } = car.state.get();
  if (!status || !car.isPhoneHeard()) return { label: 'No signal', tone: 'warn' };
  if (status.stop?.confirmed) return { label: 'In the pits', tone: 'accent' };
  if (!status.isLoggerHeard) return { label: 'Logger off', tone: 'warn' };
  return status.isMoving ? { label: 'On track', tone: 'good' } : { label: 'Parked', tone: 'muted' };
}

export function WhereChip({ car }: CarPanelProps) {
  return <Chip {...usePolled(() => whereIs(car))} />;
}
