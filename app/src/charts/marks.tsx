import { PATH_UNITS, topOf, type Frame, type Outline } from '@rtd/core/analysis/chart/thinning';
import { formatNumber } from '@rtd/core/channels/numbers';
import { ticksOf } from '@rtd/core/channels/scale';
import { clamp } from 'es-toolkit';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { G, Line, Path, Text, type PathProps, type TextProps } from 'react-native-svg';
import { mix } from '../ui/colour';
import { useTheme } from '../ui/theme';
import { fonts, SLANT_DEG, space } from '../ui/tokens';

/** Room at a chart's left for the numbers of its scale. */
export const GUTTER = 46;

/** For a view that changes on every frame. A browser then keeps its picture apart, and paints nothing else again. */
export const OWN_LAYER: object | undefined = Platform.select({ web: { willChange: 'transform' } });

const IN_PIXELS = `scale(${1 / PATH_UNITS})`;
const LEVEL_EVERY_PX = 22;

/** `y` is the middle of the digits. */
export function ChartText({ y, ...props }: Omit<TextProps, 'y'> & { y: number }) {
  return (
    <Text fontFamily={fonts.regular} fontSize={12} fill={useTheme().muted} textAnchor="middle" y={y + 4} {...props} />
  );
}

/** These three say how to draw the core's path data. */
export const filled = (d: string, fill: string, fillOpacity?: number): PathProps => ({ d, fill, fillOpacity });

const stroked = (d: string, stroke: string, weight: number): PathProps => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth: weight * PATH_UNITS,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

export const outlined = ({ path, isBand }: Outline, colour: string, weight: number) =>
  isBand ? filled(path, colour) : stroked(path, colour, weight);

/** Each over the one before. They share one transform, since a browser goes through every transform on every frame. */
export function Shapes({ shapes }: { shapes: PathProps[] }) {
  return (
    <G transform={IN_PIXELS}>
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </G>
  );
}

export function Stroked({ path, colour, weight }: { path: string; colour: string; weight: number }) {
  return <Path {...stroked(path, colour, weight)} transform={IN_PIXELS} />;
}

export type TickFormat = (value: number, decimals: number) => string;

/** Faint level lines at round values, numbered in the gutter. */
export function Levels({ frame, format = formatNumber }: { frame: Omit<Frame, 'across'>; format?: TickFormat }) {
  const theme = useTheme();
  const roomy = ticksOf(frame.up, clamp(frame.height / LEVEL_EVERY_PX, 2.5, 8));
  // One number alone gives no scale.
  const { values, decimals } = roomy.values.length > 1 ? roomy : ticksOf(frame.up, 5);
  const isCrowded = frame.height / values.length < LEVEL_EVERY_PX * 0.75;
  return values
    .filter((_, index) => !isCrowded || index === 0 || index === values.length - 1)
    .map((value) => {
      const y = Math.round(topOf(value, frame)) + 0.5;
      return (
        <Fragment key={value}>
          <Line x1={0} x2={frame.width} y1={y} y2={y} stroke={mix(theme.surface, theme.line, value ? 0.6 : 1)} />
          <ChartText x={-space.s} y={y} textAnchor="end">
            {format(value, decimals)}
          </ChartText>
        </Fragment>
      );
    });
}

/** Polygon points for a chip that leans at the house angle. */
export function slantedBox(left: number, right: number, top: number, height: number) {
  const lean = (height * Math.tan((SLANT_DEG * Math.PI) / 180)) / 2;
  return `${left + lean},${top} ${right + lean},${top} ${right - lean},${top + height} ${left - lean},${top + height}`;
}
