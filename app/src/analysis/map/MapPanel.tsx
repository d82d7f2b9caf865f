import { mapChannel } from '@rtd/core/analysis/choices';
import { POINT_KINDS } from '@rtd/core/analysis/debrief/points';
import { channelLabel } from '@rtd/core/channels/labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { slantedBox } from '../../charts/marks';
import { useUnits } from '../../state/preferences';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { ChoiceSheet } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useChannelChoice } from '../chart/ChannelChoice';
import { PointsKey } from '../chart/points';
import { useOverlays } from '../chart/queries';
import { useScene } from '../chart/scene';
import { byChannel, byTimeLost, type Colouring } from './colouring';
import { MapDrawing } from './MapDrawing';

const DELTA = { value: null, label: 'Delta', detail: 'Where time was gained and lost' };
const SWATCH = { width: 5, height: 9 };

/** Absent without GPS. */
export function MapPanel({ style }: { style: StyleProp<ViewStyle> }) {
  const { comparison, channels, opened } = useScene();
  const hasGps = comparison.lines.length > 0;
  const theme = useTheme();
  const units = useUnits();
  const { chosen, single } = useChannelChoice(mapChannel, channels);
  const [wantsDelta, setWantsDelta] = useState(false);
  const [isChoosing, setChoosing] = useState(false);
  const hasDelta = comparison.aligned.length > 1;
  const showsDelta = hasDelta && wantsDelta;
  const overlay = useOverlays(hasGps ? chosen : []).data?.overlays[0];
  const colouring = useMemo(
    () => (showsDelta ? byTimeLost(comparison, theme) : overlay && byChannel(overlay, units)),
    [showsDelta, comparison, theme, overlay, units],
  );
  if (!hasGps) return null;

  const label = showsDelta ? DELTA.label : channelLabel(chosen[0] ?? { name: 'Colour' });
  return (
    <Panel style={[styles.panel, style]}>
      <MapDrawing colouring={colouring} />
      {opened && (
        <PointsKey
          kinds={POINT_KINDS.filter((kind) => opened.points.some((point) => point.kind === kind))}
          style={[styles.key, { backgroundColor: theme.surface }]}
        />
      )}
      {colouring && <Legend {...colouring} />}
      <Touch aria-label={`Colour the map by: ${label}`} onPress={() => setChoosing(true)} style={styles.choice}>
        <Row gap="xs" style={[styles.chosen, { backgroundColor: theme.raised }]}>
          <Text kind="label" tone="text">
            {label}
          </Text>
          <Icon glyph={ChevronDown} tone="muted" size={16} />
        </Row>
      </Touch>
      {isChoosing && (
        <ChoiceSheet
          label="Colour the map by"
          options={[...(hasDelta ? [DELTA] : []), ...single.options]}
          value={showsDelta ? null : single.value}
          onChange={(channel) => {
            setWantsDelta(!channel);
            return channel && single.onChange(channel);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}

function Legend({ colours, low, high }: Colouring) {
  const { width, height } = SWATCH;
  const length = colours.length * width + 2;
  return (
    <Row gap="xs" style={[styles.legend, { backgroundColor: useTheme().surface }]}>
      <Text kind="small" allowFontScaling={false} style={styles.end}>
        {low}
      </Text>
      <Svg
        aria-hidden
        width={length}
        height={height}
        viewBox={`0 0 ${length} ${height}`}
        preserveAspectRatio="none"
        style={styles.scale}
      >
        {colours.map((colour, index) => (
          <Polygon
            key={index}
            points={slantedBox(index * width + 1.5, (index + 1) * width + 0.5, 0, height)}
            fill={colour}
          />
        ))}
      </Svg>
      <Text kind="small" allowFontScaling={false} style={styles.end}>
        {high}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  legend: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderTopRightRadius: RADIUS,
  },
  key: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: '66%',
    rowGap: 0,
    padding: space.s,
    borderBottomRightRadius: RADIUS,
  },
  end: { flexShrink: 0 },
  scale: { flexShrink: 1 },
  choice: { position: 'absolute', right: space.s, justifyContent: 'center', minHeight: touch.finger },
  chosen: { paddingHorizontal: space.s, paddingVertical: 6, borderRadius: RADIUS },
});
