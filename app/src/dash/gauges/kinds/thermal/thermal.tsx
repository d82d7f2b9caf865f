import { formatNumber } from '@rtd/core/channels/numbers';
import { CORNERS } from '@rtd/core/channels/wheels';
import { thermalOn } from '@rtd/core/dash/bindings';
import { segmentRow } from '@rtd/core/dash/shapes';
import { chunk, range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Meter } from '../../../../instruments/meter';
import { Caption, useTileMetrics } from '../../../../instruments/Tile';
import { Row, Stack } from '../../../../ui/stacks';
import { useTheme } from '../../../../ui/theme';
import type { Size } from '../../../../ui/useSize';
import type { FaceProps, GaugeKind } from '../kind';
import { CAR_ASPECT, CarPlan } from './CarPlan';
import { zoneColours } from './heat';
import { ThermalOptions } from './ThermalOptions';
import { Wheel } from './Wheel';

const CAR_FROM_WIDTH = 260;

/** The car stands between the sides, or between the axles where the room is tall, or not at all where it is small. */
function sizesIn({ width, height }: Size, gap: number, hasCar: boolean) {
  if (hasCar && height > width * 1.15) {
    return {
      carWidth: (height * 0.36 - 2 * gap) * CAR_ASPECT,
      wheel: { width: width / 2 - gap, height: height * 0.32 },
    };
  }
  const carWidth = hasCar ? Math.min(width * 0.2, height * CAR_ASPECT) : 0;
  return { carWidth, wheel: { width: (width - carWidth) / 2 - (hasCar ? gap : 2), height: height * 0.48 } };
}

function Face({ gauge, meter, size }: FaceProps) {
  const { zoom, isRoomy, side, edge, line } = useTileMetrics();
  const width = size.width - 2 * side;
  const room = size.height - 2 * edge - line;
  const hasScale = gauge.showScale && room > 96 * zoom;
  const height = room - (hasScale ? line + edge : 0);
  const { carWidth, wheel } = sizesIn({ width, height }, edge, width >= CAR_FROM_WIDTH * zoom);
  if (!isRoomy) {
    return (
      <Row gap={0} justify="space-between">
        {CORNERS.map((corner) => (
          <Row key={corner} gap="xs">
            <Caption tone="text">{corner}</Caption>
            <Wheel {...{ gauge, meter, corner }} size={{ width: width / 4 - 24 * zoom, height }} />
          </Row>
        ))}
      </Row>
    );
  }
  return (
    <>
      <Stack gap={0} justify="space-between" style={{ height, marginBottom: 'auto' }}>
        <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
          {carWidth > 0 && <CarPlan width={carWidth} />}
        </Stack>
        {chunk(CORNERS, 2).map((axle) => (
          <Row key={axle[0]} gap={0} justify="space-between">
            {axle.map((corner) => (
              <Wheel key={corner} {...{ gauge, meter, corner }} size={wheel} />
            ))}
          </Row>
        ))}
      </Stack>
      {hasScale && <HeatScale meter={meter} width={width - 64 * zoom} height={8 * zoom} />}
    </>
  );
}

function HeatScale({ meter: { display, min, max }, width, height }: { meter: Meter; width: number; height: number }) {
  const theme = useTheme();
  const count = Math.max(2, Math.round(width / height / 1.2));
  const { path } = segmentRow(width, height, count);
  const [cold, hot] = [min, max].map((value) => formatNumber(display.toShown(value), 0));
  return (
    <Row role="img" aria-label={`Scale from ${cold} to ${hot}`} gap={0} justify="space-between">
      <Caption>{cold}</Caption>
      <Svg width={width} height={height}>
        {range(count).map((index) => (
          <Path key={index} d={path(index, index + 1)} fill={zoneColours(index / (count - 1), theme).foot} />
        ))}
      </Svg>
      <Caption>{hot}</Caption>
    </Row>
  );
}

const Aside = ({ meter }: FaceProps) => <Caption>{meter.display.units}</Caption>;

export const thermal: GaugeKind = {
  title: 'Thermal',
  Face,
  Aside,
  label: 'Temperatures',
  fields: ['range', 'limits'],
  rangeHelp: 'The coldest and hottest colours. Warnings and alarms apply to every zone.',
  Options: ThermalOptions,
  start: (channels, choice) => thermalOn('tyres', channels, choice) ?? thermalOn('brakes', channels, choice),
};
