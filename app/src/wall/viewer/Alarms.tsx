import type { RaisedAlarm } from '@rtd/core/alarms/alarm';
import { describeAlarm } from '@rtd/core/alarms/wording';
import { formatAge } from '@rtd/core/channels/age';
import { unitsPreference } from '@rtd/core/channels/display';
import { isBatteryLow } from '@rtd/core/phone/health';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { compact, isEqual } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useLive, type LiveState } from '../../state/live';
import { mix } from '../../ui/colour';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts, RADIUS, space } from '../../ui/tokens';
import type { CarPanelProps } from './context';

interface Concern {
  level: 'alarm' | 'warn' | 'past';
  title: string;
  detail: string;
}

/** All that the crew should worry about, the most pressing first. An alarm that still sounds has its own banner. */
export const useConcerns = (car: WatchedCar) => useLive((state) => concernsOf(state, car), isEqual);

function concernsOf({ pitWall, watchedCars, preferences }: LiveState, car: WatchedCar): Concern[] {
  const { state, nowMs, isPhoneHeard, sounding } = watchedCars[car.id];
  const units = preferences.get(unitsPreference);
  const warning = (title: string, detail: string): Concern => ({ level: 'warn', title, detail });

  function ofAlarm(alarm: RaisedAlarm): Concern {
    const { title, detail } = describeAlarm(alarm, units);
    const age = formatAge(nowMs - (alarm.endMs ?? alarm.startMs));
    if (alarm.endMs !== null) return { level: 'past', title, detail: `${detail} · cleared ${age} ago` };
    return {
      level: alarm.level,
      title,
      detail: `${detail} · began ${age} ago${alarm.isSilenced ? ' · silenced in the car' : ''}`,
    };
  }

  const { status } = state;
  const isSettled = ({ id }: RaisedAlarm) => !sounding.some((alarm) => alarm.id === id);
  const isLost = pitWall.phase === 'lost';
  return compact([
    isLost && warning('This page has lost the server', pitWall.problem ?? 'It keeps trying, and catches up by itself.'),
    ...(status?.alarms.filter(isSettled).map(ofAlarm) ?? []),
    !isLost && !isPhoneHeard && warning('No signal from the car', 'What its phone records meanwhile fills in later.'),
    status?.phone.isHot && warning('The car’s phone is hot', 'Its dash draws less often. Recording goes on.'),
    status &&
      isBatteryLow(status.phone) &&
      warning(`The car’s phone is down to ${status.phone.batteryPct}%`, 'It is not charging.'),
    pitWall.team?.isFull &&
      warning(
        'The team’s space on the server is full',
        'Live values go on. New samples wait on the car’s phone until the crew deletes old sessions in Analysis.',
      ),
    ...(status?.pastAlarms.filter(isSettled).map(ofAlarm) ?? []),
  ]);
}

export function ConcernCard({ level, title, detail }: Concern) {
  const theme = useTheme();
  const { ink, ground, edge } = {
    alarm: { ink: 'onAlarm' as const, ground: theme.alarm, edge: theme.alarm },
    warn: { ink: 'warn' as const, ground: mix(theme.surface, theme.warn, 0.08), edge: theme.warn },
    past: { ink: 'muted' as const, ground: theme.surface, edge: theme.line },
  }[level];
  return (
    <Row align="flex-start" style={[styles.card, { backgroundColor: ground, borderColor: edge }]}>
      <Icon glyph={TriangleAlert} tone={ink} />
      <Stack gap={0} fill>
        <Text role={level === 'past' ? undefined : 'alert'} tone={ink} style={styles.title}>
          {title}
        </Text>
        <Text kind="small" tone={level === 'alarm' ? ink : 'muted'}>
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}

/** Keeps the most pressing concern in view wherever the list of them may not be. */
export function AlarmStrip({ car, style = styles.strip }: CarPanelProps) {
  const [first] = useConcerns(car);
  if (!first || first.level === 'past') return null;
  return (
    <View style={style}>
      <ConcernCard {...first} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.m, paddingVertical: space.s, borderWidth: 1, borderRadius: RADIUS },
  title: { fontFamily: fonts.bold },
  strip: { paddingHorizontal: space.m, paddingBottom: space.s },
});
