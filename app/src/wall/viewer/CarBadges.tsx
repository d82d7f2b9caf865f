import { formatAge } from '@rtd/core/channels/age';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { isBatteryLow } from '@rtd/core/phone/health';
import { sourceInUse } from '@rtd/core/sources/inUse';
import { isEqual } from 'es-toolkit';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Radio from 'lucide-react-native/icons/radio';
import Satellite from 'lucide-react-native/icons/satellite';
import { View } from 'react-native';
import { useLive } from '../../state/live';
import { Badge } from '../../ui/Badge';
import { Chip } from '../../ui/Chip';
import type { Tone } from '../../ui/tokens';
import type { CarPanelProps } from './context';
import { ofCar, stateOf, type CarNow } from './wallState';

function ageOf({ isFresh, sampleAgeMs }: CarNow) {
  if (Number.isNaN(sampleAgeMs)) return null;
  return `${isFresh ? `${(sampleAgeMs / 1000).toFixed(1)} s` : formatAge(sampleAgeMs)} old`;
}

export function AgeBadge({ car }: CarPanelProps) {
  const isFresh = useLive(ofCar(car, ({ isFresh }) => isFresh));
  const age = useLive(ofCar(car, ageOf));
  if (isFresh) return <Badge icon={Radio} tone="good" label={`Live · ${age}`} spoken="Live" />;
  return (
    <View role="timer">
      <Chip solid={age !== null} tone={age ? 'warn' : 'muted'} label={age ? `Data ${age}` : 'No data yet'} />
    </View>
  );
}

function fixOf({ state: { status, channels }, latest, isFresh }: CarNow) {
  const satellites = latest[channelThatMeans(channels, 'satellites')?.name ?? ''];
  return status && isFresh ? { quality: status.gps, satellites, inUse: sourceInUse(status.gpsSource, channels) } : null;
}

export function GpsBadge({ car }: CarPanelProps) {
  const fix = useLive(ofCar(car, fixOf), isEqual);
  if (!fix) return null;
  const { quality, satellites, inUse } = fix;
  const name = quality === '3d' && inUse ? inUse.name : quality.toUpperCase();
  const label = quality === 'none' ? 'No fix' : name + (satellites ? ` · ${satellites}` : '');
  return (
    <Badge
      icon={Satellite}
      tone={quality === '3d' && !inUse?.isCovering ? 'good' : 'warn'}
      label={label}
      spoken={`GPS: ${label}`}
    />
  );
}

export function PhoneBadge({ car }: CarPanelProps) {
  const phone = useLive(stateOf(car)).status?.phone;
  if (!phone || phone.batteryPct === null) return null;
  const isLow = isBatteryLow(phone);
  const icon = isLow ? BatteryWarning : phone.isCharging ? BatteryCharging : BatteryMedium;
  const label = `${phone.batteryPct}%`;
  return (
    <Badge icon={icon} tone={isLow ? 'warn' : 'good'} label={label} spoken={`The car’s phone has ${label} battery`} />
  );
}

function whereIs({ state: { status }, isPhoneHeard }: CarNow): { label: string; tone: Tone } {
  if (!status || !isPhoneHeard) return { label: 'No signal', tone: 'warn' };
  if (status.stop?.confirmed) return { label: 'In the pits', tone: 'accent' };
  if (!status.isLoggerHeard) return { label: 'No data', tone: 'warn' };
  if (status.isPositionHeldBack) return { label: 'Position private', tone: 'muted' };
  return status.isMoving ? { label: 'On track', tone: 'good' } : { label: 'Parked', tone: 'muted' };
}

export function WhereChip({ car }: CarPanelProps) {
  return <Chip {...useLive(ofCar(car, whereIs), isEqual)} />;
}
