import { formatNumber } from '@rtd/core/channels/numbers';
import { padded, sizeOf, ticksOf } from '@rtd/core/channels/scale';
import { tableField, type Table } from '@rtd/core/setup/sections/table';
import { zip } from 'es-toolkit';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { fonts, RADIUS } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';

const MARGIN = { left: 46, right: 18, top: 14, bottom: 26 };
const INPUT_RANGE_V = [0, 5];

export function TableChart({ table }: { table: Table }) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const points = zip(table.raw, table.scal).filter((point): point is [number, number] => point.every(Number.isFinite));
  const extentOf = (values: number[]) => ({ from: Math.min(...values), to: Math.max(...values) });
  const across = extentOf([...INPUT_RANGE_V, ...points.map(([volts]) => volts)]);
  const up = padded(extentOf(points.map(([, value]) => value)));

  const [right, floor] = [width - MARGIN.right, height - MARGIN.bottom];
  const x = (volts: number) => MARGIN.left + ((volts - across.from) / sizeOf(across)) * (right - MARGIN.left);
  const y = (value: number) => floor - ((value - up.from) / sizeOf(up)) * (floor - MARGIN.top);
  const dots = points.map(([volts, value]) => [x(volts), y(value)]);
  const line = dots.length ? [[MARGIN.left, dots[0][1]], ...dots, [right, dots.at(-1)![1]]].join(' ') : '';
  const levels = ticksOf(up, 6);
  const type = { fill: theme.muted, fontSize: 12, fontFamily: fonts.semiBold };

  return (
    <View
      role="img"
      aria-label={`Chart of the table: ${tableField.show(table)}`}
      onLayout={onLayout}
      style={{ flexGrow: 1, minHeight: 180, borderRadius: RADIUS, backgroundColor: theme.bg }}
    >
      {size && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {levels.values.map((level) => (
            <Fragment key={level}>
              <Line x1={MARGIN.left} x2={right} y1={y(level)} y2={y(level)} stroke={theme.line} />
              <SvgText x={MARGIN.left - 8} y={y(level) + 4} textAnchor="end" {...type}>
                {formatNumber(level, levels.decimals)}
              </SvgText>
            </Fragment>
          ))}
          {ticksOf(across, 5).values.map((volts) => (
            <SvgText key={volts} x={x(volts)} y={height - 8} textAnchor="middle" {...type}>
              {`${volts} V`}
            </SvgText>
          ))}
          <Polygon points={`${MARGIN.left},${floor} ${line} ${right},${floor}`} fill={theme.accent} opacity={0.12} />
          <Polyline points={line} fill="none" stroke={theme.accent} strokeWidth={2} strokeLinejoin="round" />
          {dots.map(([cx, cy], index) => (
            <Circle key={index} cx={cx} cy={cy} r={4.5} fill={theme.bg} stroke={theme.text} strokeWidth={2} />
          ))}
        </Svg>
      )}
    </View>
  );
}
