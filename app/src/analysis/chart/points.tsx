import type { PointKind } from '@rtd/core/analysis/debrief/points';
import Svg, { Path } from 'react-native-svg';
import { Row, type BoxProps } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SIZE = 18;
const POINT_NAMES: Record<PointKind, string> = { brake: 'Brake', apex: 'Apex', throttle: 'Full throttle' };
const SHAPES: Record<PointKind, string> = {
  brake: 'M-5.5 -5.5h11v11h-11z',
  apex: 'M0 -7.5L7.5 0L0 7.5L-7.5 0z',
  throttle: 'M0 -7.5L7.5 5.5H-7.5z',
};

interface ShapeProps {
  kind: PointKind;
  colour: string;
}

/** For use inside an Svg. */
export function PointShape({ kind, colour, x, y }: ShapeProps & { x: number; y: number }) {
  return (
    <Path d={SHAPES[kind]} transform={`translate(${x} ${y})`} fill={colour} stroke={useTheme().bg} strokeWidth={1.5} />
  );
}

export function PointIcon(shape: ShapeProps) {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <PointShape {...shape} x={SIZE / 2} y={SIZE / 2} />
    </Svg>
  );
}

export function PointsKey({ kinds, style }: { kinds: PointKind[]; style: BoxProps['style'] }) {
  const { muted } = useTheme();
  return (
    <Row role="group" aria-label="Marked points" wrap style={style}>
      {kinds.map((kind) => (
        <Row key={kind} gap={0}>
          <PointIcon kind={kind} colour={muted} />
          <Text kind="small" allowFontScaling={false}>
            {POINT_NAMES[kind]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
