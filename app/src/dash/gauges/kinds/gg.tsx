import { formatNumber } from '@rtd/core/channels/numbers';
import { convert } from '@rtd/core/channels/units';
import { ggCircleOn } from '@rtd/core/dash/bindings';
import type { Gauge } from '@rtd/core/dash/screens';
import { useCallback } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ChannelSelect } from '../../../channels/ChannelSelect';
import { useHeld } from '../../../instruments/drawing';
import { Caption, Remark, useTileMetrics } from '../../../instruments/Tile';
import { useMoving } from '../../../instruments/useMoving';
import { useCockpit } from '../../../state/contexts';
import { useTheme } from '../../../ui/theme';
import type { FaceProps, GaugeKind, OptionsProps } from './kind';

const RINGS = [1 / 3, 2 / 3, 1];

const DOUBTS = { tooEarly: 'Drive a few corners to find the axes', noFit: 'The sensor does not follow the car' };

/** Reads g to the right (0) or forward (1). */
function useG(gauge: Gauge) {
  const { grip } = useCockpit().dash;
  return useCallback((direction: 0 | 1) => grip.read(gauge, direction), [grip, gauge]);
}

/** How far out the dot is along one axis. It stops at the outer ring. */
function useOffset(gauge: Gauge, direction: 0 | 1, fullG: number, radius: number) {
  const read = useG(gauge);
  return useMoving(
    useCallback(
      () => Math.round((read(direction) / Math.max(fullG, Math.hypot(read(0), read(1)))) * radius),
      [read, direction, fullG, radius],
    ),
    'bars',
  );
}

function Face(props: FaceProps) {
  const [{ gauge }, { grip }] = [props, useCockpit().dash];
  const phase = useHeld(useCallback(() => grip.phaseOf(gauge), [grip, gauge]));
  return phase === 'found' ? <Rings {...props} /> : <Remark>{DOUBTS[phase]}</Remark>;
}

function Rings({ gauge, meter: { min, max, channel }, size }: FaceProps) {
  const theme = useTheme();
  const { side, edge, line } = useTileMetrics();
  const fullG = convert(Math.max(-min, max), channel.units, 'g');
  const height = size.height - 2 * edge - line;
  const radius = Math.max(1, Math.min(size.width - 2 * side, height) * 0.46);
  const centre = { cx: size.width / 2, cy: edge + line + height / 2 };
  const x = useOffset(gauge, 0, fullG, radius);
  const y = useOffset(gauge, 1, fullG, radius);
  const move = useAnimatedStyle(() => ({
    opacity: Number.isNaN(x.get()) ? 0 : 1,
    transform: [{ translateX: x.get() || 0 }, { translateY: -y.get() || 0 }],
  }));
  const dot = Math.max(4, radius * 0.1);
  const dotPlace = { left: centre.cx - dot, top: centre.cy - dot, width: 2 * dot, height: 2 * dot, borderRadius: dot };
  return (
    <View style={{ position: 'absolute', left: 0, top: 0, ...size }}>
      <Svg {...size}>
        <G fill="none" stroke={theme.line} strokeWidth={1.5}>
          <Path
            d={`M${centre.cx - radius},${centre.cy}h${2 * radius}M${centre.cx},${centre.cy - radius}v${2 * radius}`}
          />
          {RINGS.map((share) => (
            <Circle key={share} {...centre} r={radius * share} stroke={share === 1 ? theme.outline : theme.line} />
          ))}
        </G>
      </Svg>
      <Animated.View style={[{ position: 'absolute', ...dotPlace, backgroundColor: theme.accent }, move]} />
      <Caption style={{ position: 'absolute', left: centre.cx + radius * 0.74 + edge, top: centre.cy + radius * 0.66 }}>
        {`${formatNumber(fullG, 1)} g`}
      </Caption>
    </View>
  );
}

function Aside({ gauge }: FaceProps) {
  const read = useG(gauge);
  const total = useHeld(useCallback(() => formatNumber(Math.hypot(read(0), read(1)), 1), [read]));
  return <Caption size={16} tone="text">{`${total} g`}</Caption>;
}

const Options = ({ gauge, onChange }: OptionsProps) => (
  <ChannelSelect
    label="Lengthwise channel"
    value={gauge.secondChannel}
    onChange={(channel) => onChange({ secondChannel: channel?.name })}
  />
);

export const gg: GaugeKind = {
  title: 'G-g circle',
  Face,
  Aside,
  isPicture: true,
  label: 'G-force',
  fields: ['channel', 'range'],
  rangeHelp: 'The larger of the two is the outer ring.',
  Options,
  start: ggCircleOn,
};
