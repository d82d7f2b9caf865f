import type { RaisedAlarm } from '@rtd/core/alarms/alarm';
import { isSounding } from '@rtd/core/alarms/liveAlarms';
import { describeAlarm } from '@rtd/core/alarms/wording';
import { displayOf } from '@rtd/core/channels/display';
import { clamp } from 'es-toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { CarInstruments } from '../instruments/CarInstruments';
import { useMeter } from '../instruments/meter';
import { useReading } from '../instruments/Reading';
import { Caption, Tile, ZoomContext } from '../instruments/Tile';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/stacks';
import { fonts, space } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { useWindowClass } from '../ui/useWindowClass';

/** A long title is set smaller, since its last word is the one that matters. */
const TITLE_LETTER_EM = 0.55;

/** The most pressing alarm, until it is silenced or clears. A warning gets one only while it is being tried. */
export function AlarmBanner() {
  const [alarm, ...others] = useLive((state) => state.alarms.raised).filter((each) => isSounding(each) || each.isTrial);
  if (!alarm) return null;
  return (
    <ZoomContext value={1}>
      <CarInstruments>
        <Banner alarm={alarm} otherCount={others.length} />
      </CarInstruments>
    </ZoomContext>
  );
}

function Banner({ alarm, otherCount }: { alarm: RaisedAlarm; otherCount: number }) {
  const { silence } = useCockpit().alarms;
  const { size, isShort } = useWindowClass();
  const isCompact = size === 'compact';
  const { title, detail } = describeAlarm(alarm, useUnits());
  const [room, onLayout] = useSize();
  const titleSize = clamp(
    Math.floor((room?.width ?? Infinity) / title.length / TITLE_LETTER_EM),
    15,
    isCompact ? 23 : 34,
  );
  const note = [alarm.isTrial && 'Test', otherCount > 0 && `${otherCount} more`, detail].filter(Boolean).join(' · ');
  return (
    <Tile role="group" aria-label="Alarm banner" level={alarm.level} style={[styles.banner, isShort && styles.low]}>
      {!isCompact && <Icon glyph={TriangleAlert} size={48} />}
      <Stack gap={0} fill onLayout={onLayout}>
        <Caption role="alert" size={titleSize} style={styles.title}>
          {title}
        </Caption>
        <Row gap="m">
          {isCompact && <Value alarm={alarm} size={30} />}
          <Caption size={isCompact ? 12 : 15} numberOfLines={isCompact ? 3 : 1} fill>
            {note}
          </Caption>
        </Row>
      </Stack>
      {!isCompact && <Value alarm={alarm} size={50} />}
      <Button label="Silence" icon={isCompact ? undefined : BellOff} glove onPress={() => silence(alarm.id)} />
    </Tile>
  );
}

function Value({ alarm: { channel, isTrial, limit }, size }: { alarm: RaisedAlarm; size: number }) {
  const meter = useMeter(channel.name);
  const { text } = useReading(meter);
  const { format, units } = displayOf(channel, useUnits());
  return (
    <Row gap="xs" align="baseline">
      <Caption size={size} style={styles.value}>
        {isTrial ? format(limit) : text}
      </Caption>
      <Caption size={size * 0.45}>{units}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.m,
    marginBottom: space.s,
  },
  low: { paddingVertical: space.xs, paddingRight: space.xs, marginBottom: space.xs },
  title: { fontFamily: fonts.boldItalic, textTransform: 'uppercase' },
  value: { fontFamily: fonts.bold },
});
