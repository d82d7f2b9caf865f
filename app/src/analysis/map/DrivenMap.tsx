import { chosenChannels, mapChannel } from '@rtd/core/analysis/choices';
import { POINT_KINDS } from '@rtd/core/analysis/debrief/points';
import type { Channel } from '@rtd/core/channels/channel';
import { channelLabel } from '@rtd/core/channels/labels';
import type { MapColours } from '@rtd/core/workbook/mapOptions';
import { channelsFor } from '@rtd/core/workbook/panelOptions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../state/preferences';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ChoiceSheet } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { channelOption, MissingChannels } from '../chart/ChannelChoice';
import { PointsKey } from '../chart/points';
import { useOverlays, usePoints } from '../chart/queries';
import { useScene } from '../chart/scene';
import { useAerial } from './aerial';
import { byChannel, byTimeLost } from './colouring';
import { MapDrawing } from './MapDrawing';
import { Ramp } from './Ramp';

const NOT_CHANNELS = [
  { value: 'delta', label: 'Delta', detail: 'Where time was gained and lost' },
  { value: 'lap', label: 'Lap', detail: 'Each lap’s line in its own colour' },
] as const;

interface DrivenMapProps {
  colours: MapColours;
  onColours(colours: MapColours): unknown;
  /** In every corner. Those of a corner that is opened are always marked. */
  showsPoints?: boolean;
}

/** The laps compared, on the ground. It fills its parent. */
export function DrivenMap(props: DrivenMapProps) {
  if (useScene().comparison.lines.length > 0) return <MapWithGps {...props} />;
  return <EmptyState icon={MapPinOff} title="No positions" detail="A map needs GPS." />;
}

function MapWithGps({ colours, onColours, showsPoints = false }: DrivenMapProps) {
  const { reader, comparison, channels, opened } = useScene();
  const theme = useTheme();
  const units = useUnits();
  const [isChoosing, setChoosing] = useState(false);
  const hasOthers = comparison.aligned.length > 1;
  const colouredBy = hasOthers ? colours.colouredBy : 'channel';
  const [channel] = colours.channel
    ? channelsFor([colours.channel], channels)
    : chosenChannels(channels, [], mapChannel);
  const read = useOverlays(channel && colouredBy === 'channel' ? [channel] : []).data?.overlays[0];
  const overlay = channel && colouredBy === 'channel' ? read : undefined;
  const colouring = useMemo(
    () => (colouredBy === 'delta' ? byTimeLost(comparison, theme) : overlay && byChannel(overlay, units)),
    [colouredBy, comparison, theme, overlay, units],
  );
  const everyPoint = usePoints(reader, comparison, showsPoints && comparison.corners.length > 0).data;
  const pedalPoints = showsPoints ? (everyPoint ?? []).flat().filter(({ kind }) => kind !== 'apex') : [];
  const points = opened?.points ?? pedalPoints;
  const aerial = useAerial();

  const label =
    NOT_CHANNELS.find(({ value }) => value === colouredBy)?.label ??
    channelLabel(channel ?? { name: colours.channel || 'Colour' });
  return (
    <View style={styles.map}>
      <MapDrawing {...{ colouring, points }} aerial={aerial.isShown ? aerial : undefined} />
      <Stack gap={0} style={[styles.key, { backgroundColor: theme.surface }]}>
        {points.length > 0 && (
          <PointsKey
            kinds={POINT_KINDS.filter((kind) => points.some((point) => point.kind === kind))}
            style={styles.note}
          />
        )}
        {colouredBy === 'channel' && !channel && colours.channel !== '' && (
          <MissingChannels names={[colours.channel]} style={styles.note} />
        )}
      </Stack>
      <Stack gap={0} style={[styles.legend, { backgroundColor: theme.surface }]}>
        {colouring && <Ramp {...colouring} style={styles.ramp} />}
        {aerial.note && (
          <Text kind="small" allowFontScaling={false} style={styles.credit}>
            {aerial.note}
          </Text>
        )}
      </Stack>
      <Stack gap={0} align="flex-end" style={styles.choices}>
        <Touch aria-label={`Colour the map by: ${label}`} onPress={() => setChoosing(true)} style={styles.choice}>
          <Row gap="xs" style={[styles.chosen, { backgroundColor: theme.raised }]}>
            <Text kind="label" tone="text">
              {label}
            </Text>
            <Icon glyph={ChevronDown} tone="muted" size={16} />
          </Row>
        </Touch>
        {aerial.isOffered && (
          <Touch
            role="switch"
            aria-label="Aerial imagery"
            aria-checked={aerial.isShown}
            onPress={aerial.toggle}
            style={styles.choice}
          >
            <Row style={[styles.chosen, { backgroundColor: aerial.isShown ? theme.accent : theme.raised }]}>
              <Text kind="label" tone={aerial.isShown ? 'bg' : 'text'}>
                Aerial
              </Text>
            </Row>
          </Touch>
        )}
      </Stack>
      {isChoosing && (
        <ChoiceSheet<Channel | 'delta' | 'lap' | undefined>
          label="Colour the map by"
          options={[...(hasOthers ? NOT_CHANNELS : []), ...channels.map((each) => channelOption(each, units))]}
          value={colouredBy === 'channel' ? channel : colouredBy}
          onChange={(by) =>
            onColours(
              typeof by === 'string' ? { ...colours, colouredBy: by } : { colouredBy: 'channel', channel: by!.name },
            )
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  legend: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '72%',
    borderTopRightRadius: RADIUS,
  },
  key: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: '66%',
    borderBottomRightRadius: RADIUS,
  },
  note: { rowGap: 0, paddingHorizontal: space.s, paddingVertical: space.xs },
  ramp: { paddingHorizontal: space.m, paddingVertical: space.xs },
  credit: { paddingHorizontal: space.m, fontSize: 12, lineHeight: 16 },
  choices: { position: 'absolute', right: space.s, pointerEvents: 'box-none' },
  choice: { justifyContent: 'center', minHeight: touch.least },
  chosen: { paddingHorizontal: space.s, paddingVertical: 6, borderRadius: RADIUS },
});
