import { shiftLightsOn } from '@rtd/core/dash/bindings';
import { LEAN, segmentRow } from '@rtd/core/dash/shapes';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LitStrip } from '../../../instruments/LitStrip';
import { useServices } from '../../../state/contexts';
import { usePreference } from '../../../state/preferences';
import { mix } from '../../../ui/colour';
import { lookPreference, themeOf } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import type { FaceProps, GaugeKind } from './kind';

const LIGHTS = 15;
const GROUPS = [
  { tone: 'good', from: 0, to: 6 },
  { tone: 'warn', from: 6, to: 11 },
  { tone: 'bad', from: 11, to: LIGHTS },
] as const;
/** Under three flashes a second. */
const FLASH = { periodMs: 350, onMs: 230 };

function Face({ meter: { read, min, max, fractionOf }, size }: FaceProps) {
  const { clock } = useServices();
  const [look] = usePreference(lookPreference);
  // Lights need a dark ground, so in daylight they sit on a black strip.
  const isDaylight = look.theme === 'daylight';
  const theme = themeOf(isDaylight ? { ...look, theme: 'dark' } : look);
  const margin = isDaylight ? space.xs : 0;
  const width = size.width - 2 * margin;
  const height = Math.min(size.height - 2 * margin, (1.2 * width) / LIGHTS);
  // A gap as wide as the lean lets an upright edge pass between two lights.
  const { path, pitch } = segmentRow(width, height, LIGHTS, height * LEAN);

  const lit = useCallback(() => {
    const revs = read();
    if (revs >= max) return clock.monotonicMs() % FLASH.periodMs < FLASH.onMs ? LIGHTS : 0;
    return revs >= min ? 1 + Math.floor(fractionOf(revs) * (LIGHTS - 1)) : 0;
  }, [read, min, max, fractionOf, clock]);
  const shortBy = useCallback(() => width - lit() * pitch, [lit, pitch, width]);
  const shapes = GROUPS.map(({ tone, from, to }) => ({ path: path(from, to), colour: theme[tone] }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.strip, { backgroundColor: theme.bg }]}>
      <View>
        <Svg width={width} height={height}>
          {shapes.map((shape) => (
            <Path key={shape.colour} d={shape.path} fill={mix(theme.bg, shape.colour, 0.17)} />
          ))}
        </Svg>
        <LitStrip {...{ width, height, shapes, shortBy }} part="lights" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', justifyContent: 'center', borderRadius: space.xs },
});

export const shift: GaugeKind = {
  title: 'Shift lights',
  Face,
  isBare: true,
  canBeStrip: true,
  label: '',
  fields: ['channel', 'range'],
  rangeHelp: 'The first light comes on at the minimum. They all flash at the maximum.',
  start: shiftLightsOn,
};
