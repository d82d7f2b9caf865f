import { describeAlarm } from '@rtd/core/alarms/wording';
import { formatAge } from '@rtd/core/channels/age';
import { alarmSoundPreference } from '@rtd/core/wall/viewer/sounding';
import { noop } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference, useUnits } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useWindowClass } from '../../ui/useWindowClass';
import { useWall, type CarPanelProps, type Team } from './context';
import { ofCar } from './wallState';

/** The alarms of every car that nobody has acknowledged, and their sound. It is on every page. */
export function Sounding({ team: { cars } }: { team: Team }) {
  const siren = useServices().openSiren?.();
  const [isOn] = usePreference(alarmSoundPreference);
  const isSounding = useLive(({ watchedCars }) =>
    Object.values(watchedCars).some(({ sounding }) => sounding.length > 0),
  );
  useEffect(() => (isSounding && isOn ? siren?.sound() : undefined), [siren, isSounding, isOn]);
  return (
    <ScrollView style={[styles.strip, { maxHeight: useWindowDimensions().height / 2 }]}>
      {isOn && <Blocked />}
      {cars.map((car) => (
        <Unacknowledged key={car.id} car={car} isNamed={cars.length > 1} />
      ))}
    </ScrollView>
  );
}

function Blocked() {
  const { warn } = useTheme();
  if (!useLive(({ isSoundBlocked }) => isSoundBlocked)) return null;
  return (
    <Touch onPress={noop} style={[styles.card, styles.blocked, { borderColor: warn }]}>
      <Icon glyph={VolumeX} tone="warn" />
      <Text kind="strong" tone="warn" fill>
        Sound is blocked. Tap here to hear alarms.
      </Text>
    </Touch>
  );
}

function Unacknowledged({ car, isNamed }: CarPanelProps & { isNamed: boolean }) {
  const [theme, units, { acknowledge }, { toast }] = [useTheme(), useUnits(), useWall(), useToasts()];
  const alarms = useLive(ofCar(car, ({ sounding }) => sounding));
  const isCrew = useLive(({ pitWall }) => pitWall.team?.role === 'crew');
  const when = useLive(
    ofCar(car, ({ sounding: [latest], nowMs }) => {
      return (
        latest &&
        `${latest.endMs === null ? 'began' : 'cleared'} ${formatAge(nowMs - (latest.endMs ?? latest.startMs))} ago`
      );
    }),
  );
  const isCompact = useWindowClass().size === 'compact';
  if (alarms.length === 0) return null;
  const titles = alarms.map((alarm) => describeAlarm(alarm, units).title).join(', ');
  const silence = () =>
    acknowledge(car).catch(() => toast('Silenced here. The team’s other walls could not be told.', { tone: 'bad' }));
  return (
    <Row role="group" aria-label="Alarm to acknowledge" style={[styles.card, { backgroundColor: theme.alarm }]}>
      {!isCompact && <Icon glyph={BellRing} tone="onAlarm" size={28} />}
      <Stack gap={0} fill>
        <Text role="alert" kind="heading" tone="onAlarm">
          {isNamed ? `Car ${car.number}: ${titles}` : titles}
        </Text>
        <Text kind="small" tone="onAlarm">
          {describeAlarm(alarms[0], units).detail} · {when}
        </Text>
      </Stack>
      <Button label={isCrew ? 'Acknowledge' : 'Silence here'} onPress={silence} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, paddingHorizontal: space.m },
  card: { marginBottom: space.s, paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: RADIUS },
  blocked: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: touch.finger, borderWidth: 1 },
});
