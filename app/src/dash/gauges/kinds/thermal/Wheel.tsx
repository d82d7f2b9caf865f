import { formatNumber } from '@rtd/core/channels/numbers';
import { convert } from '@rtd/core/channels/units';
import type { Corner } from '@rtd/core/channels/wheels';
import { zonesAcross } from '@rtd/core/dash/thermal';
import { chunk, clamp, mean } from 'es-toolkit';
import { use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Digits } from '../../../../instruments/Digits';
import { useHeld } from '../../../../instruments/drawing';
import { SourcesContext } from '../../../../instruments/Instruments';
import { useMeter } from '../../../../instruments/meter';
import { useReading } from '../../../../instruments/Reading';
import { Caption, useTileMetrics } from '../../../../instruments/Tile';
import { Row } from '../../../../ui/stacks';
import { useTheme } from '../../../../ui/theme';
import { RADIUS } from '../../../../ui/tokens';
import type { FaceProps } from '../kind';
import { zoneColours } from './heat';

/** Three digits at the smallest size. */
const NUMBER_WIDTH = 25;

type WheelProps = FaceProps & { corner: Corner };

/** One tyre or brake: its name, pressure and zones. `size` is its own. */
export function Wheel({ size, ...wheel }: WheelProps) {
  const { zoom, isRoomy, line } = useTileMetrics();
  const { corner, gauge } = wheel;
  const { zones = [], pressure } = gauge.corners[corner] ?? {};
  const headerHeight =
    isRoomy && size.height >= 3 * line ? clamp(size.height * 0.22, line, (pressure ? 2 : 1.2) * line) : 0;
  return (
    <View role="group" aria-label={corner} style={size}>
      {headerHeight > 0 && (
        <Row justify="space-between" style={[{ height: headerHeight }, corner.endsWith('R') && styles.mirrored]}>
          <Caption tone="text">{corner}</Caption>
          {pressure && (
            <Pressure name={pressure} size={Math.max(12, Math.min(headerHeight * 0.7, size.width / 7) / zoom)} />
          )}
          {zones.length > 1 && size.width > (pressure ? 150 : 60) * zoom && <Caption>inner</Caption>}
        </Row>
      )}
      <Zones {...wheel} size={{ width: size.width, height: size.height - headerHeight }} />
    </View>
  );
}

function Pressure({ name, size }: { name: string; size: number }) {
  const meter = useMeter(name);
  return <Caption size={size} tone="text">{`${useReading(meter).text} ${meter.display.units}`}</Caption>;
}

function Zones({ gauge, corner, meter: { channel, display, fractionOf }, size }: WheelProps) {
  const theme = useTheme();
  const { readings } = use(SourcesContext)!;
  const shown = useHeld(
    useCallback(() => {
      const read = (name: string) => convert(readings.value(name), readings.channel(name)?.units ?? '', channel.units);
      return zonesAcross(gauge, corner).map((name) => Math.round(display.toShown(read(name))));
    }, [gauge, corner, readings, channel, display]),
    'heat',
  );
  const zones = shown.length ? shown : [NaN];
  const coloursOf = (degrees: number) => zoneColours(fractionOf(display.fromShown(degrees)), theme);
  const zoneWidth = size.width / zones.length;
  const digitsHeight = Math.max(size.height * 0.44, Math.min(14, size.height - 6));
  // Zones too narrow for a number each share their mean.
  const perNumber = Math.ceil(zones.length / Math.max(1, Math.floor(size.width / NUMBER_WIDTH)));
  return (
    <View style={[styles.tread, size, perNumber === 1 && styles.grooved]}>
      {zones.map((degrees, index) => {
        const { ground, foot } = coloursOf(degrees);
        return (
          <View
            key={index}
            style={[
              styles.zone,
              { backgroundColor: ground, borderColor: foot, borderBottomWidth: Math.min(6, size.height / 7) },
            ]}
          />
        );
      })}
      {chunk(zones, perNumber).map((group, index) => {
        if (group.length < perNumber) return null;
        const degrees = mean(group.filter(Number.isFinite));
        const width = perNumber * zoneWidth;
        const box = {
          left: (index + 0.1) * width,
          top: (size.height - digitsHeight) / 2 - 1,
          width: width * 0.8,
          height: digitsHeight,
        };
        return (
          <Digits key={index} text={formatNumber(degrees, 0)} widest="000" box={box} colour={coloursOf(degrees).ink} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  tread: { flexDirection: 'row', borderRadius: RADIUS, overflow: 'hidden' },
  grooved: { gap: 2 },
  zone: { flex: 1 },
});
