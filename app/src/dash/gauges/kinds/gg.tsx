import { formatNumber } from '@rtd/core/channels/numbers';
import { ggCircleOn } from '@rtd/core/dash/bindings';
import { useCallback } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ChannelSelect } from '../../../channels/ChannelSelect';
import { useEveryFrame, useHeld } from '../../../instruments/drawing';
import { useMeter } from '../../../instruments/meter';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import { useTheme } from '../../../ui/theme';
import type { FaceProps, GaugeKind, OptionsProps } from './kind';

const RINGS = [1 / 3, 2 / 3, 1];

/** How far out the dot is along one axis. It stops at the outer ring. */
function useOffset(read: () => number, readOther: () => number, fullG: number, radius: number) {
  return useEveryFrame(
    useCallback(
      () => Math.round((read() / Math.max(fullG, Math.hypot(read(), readOther()))) * radius),
      [read, readOther, fullG, radius],
    ),
  );
}

function Face({ gauge, meter: lateral, size }: FaceProps) {
  const theme = useTheme();
  const { side, edge, line } = useTileMetrics();
  const lengthwise = useMeter(gauge.secondChannel ?? '');
  const fullG = Math.max(-lateral.min, lateral.max);
  const height = size.height - 2 * edge - line;
  const radius = Math.max(1, Math.min(size.width - 2 * side, height) * 0.46);
  const centre = { cx: size.width / 2, cy: edge + line + height / 2 };
  const x = useOffset(lateral.read, lengthwise.read, fullG, radius);
  const y = useOffset(lengthwise.read, lateral.read, fullG, radius);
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

function Aside({ gauge, meter: { read } }: FaceProps) {
  const readOther = useMeter(gauge.secondChannel ?? '').read;
  const total = useHeld(useCallback(() => formatNumber(Math.hypot(read(), readOther()), 1), [read, readOther]));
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
  label: 'G-force',
  fields: ['channel', 'range'],
  rangeHelp: 'The larger of the two is the outer ring.',
  Options,
  start: ggCircleOn,
};
