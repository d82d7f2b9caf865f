import { clamp } from 'es-toolkit';
import { useCallback } from 'react';
import { View } from 'react-native';
import { DigitalFace } from '../../../instruments/DigitalFace';
import { limitBands } from '../../../instruments/limits';
import { SegmentFill } from '../../../instruments/SegmentFill';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import { ValueLine } from '../../../instruments/ValueLine';
import { Row } from '../../../ui/stacks';
import { useTheme } from '../../../ui/theme';
import type { FaceProps, GaugeKind } from './kind';
import { Peak } from './Peak';

const SCALE_FROM_HEIGHT = 104;
const BAR_FROM_HEIGHT = 48;

function Face({ meter, size }: FaceProps) {
  const theme = useTheme();
  const { zoom, isRoomy, side, edge, line } = useTileMetrics();
  const { read, fractionOf, display } = meter;
  const hasScale = size.height >= SCALE_FROM_HEIGHT * zoom;
  const width = size.width - 2 * side;
  const height = isRoomy ? Math.round(clamp(size.height * 0.13, 8, 36 * zoom)) : 5;
  const bandsTop = size.height - Math.max(edge, 3) - (hasScale ? line : 0);
  const top = bandsTop - 3 - height;
  const readFraction = useCallback(() => fractionOf(read()), [fractionOf, read]);
  if (size.height < BAR_FROM_HEIGHT * zoom) return <DigitalFace meter={meter} size={size} />;
  return (
    <>
      <ValueLine meter={meter} size={size} bottom={top - height / 2} />
      <SegmentFill
        box={{ left: side, top, width, height }}
        count={Math.max(1, Math.round(width / Math.max(7, height * 0.55)))}
        gap={2 * zoom}
        read={readFraction}
        part="bars"
        tone="accent"
        unlit="line"
      />
      <View aria-hidden style={{ position: 'absolute', left: side, top: bandsTop, width }}>
        {limitBands(meter).map(({ key, from, to, tone }) => {
          const band = { left: from * width, width: (to - from) * width, height: 2 * zoom };
          return <View key={key} style={{ position: 'absolute', ...band, backgroundColor: theme[tone] }} />;
        })}
        {hasScale && (
          <Row justify="space-between" style={{ marginTop: 4 * zoom }}>
            <Caption>{display.format(meter.min)}</Caption>
            <Caption>{display.format(meter.max)}</Caption>
          </Row>
        )}
      </View>
    </>
  );
}

export const bar: GaugeKind = { title: 'Bar', Face, Aside: Peak, fields: ['channel', 'range', 'rounding', 'limits'] };
