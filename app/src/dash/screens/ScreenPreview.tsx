import { placeOnGrid } from '@rtd/core/dash/grid';
import { COLUMNS, type Gauge } from '@rtd/core/dash/screens';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarInstruments } from '../../instruments/CarInstruments';
import { ZoomContext } from '../../instruments/Tile';
import { Row } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { GaugeView } from '../gauges/GaugeView';

/** Previews are laid out as on a phone on its side, and then shrunk. */
const PREVIEW = { width: 720, height: 290, columns: COLUMNS, gap: space.s };
const PREVIEW_REST_MS = 250;
const NARROWEST_CARD = 250;

/** Rows of cards that hold previews, fed with this car's live data. `children` gets a card's width. */
export function ScreenPreviews({ children }: { children(width: number): ReactNode }) {
  const [size, onLayout] = useSize();
  const room = (size?.width ?? 0) + space.s;
  const width = Math.floor(room / clamp(Math.floor(room / NARROWEST_CARD), 1, 3)) - space.s;
  return (
    <ZoomContext value={1}>
      <CarInstruments restMs={PREVIEW_REST_MS}>
        <Row wrap align="stretch" onLayout={onLayout}>
          {size && children(width)}
        </Row>
      </CarInstruments>
    </ZoomContext>
  );
}

export function ScreenPreview({ gauges, width }: { gauges: readonly Gauge[]; width: number }) {
  const scale = width / PREVIEW.width;
  return (
    <View aria-hidden style={[styles.preview, { width, height: PREVIEW.height * scale }]}>
      <View style={{ width: PREVIEW.width, height: PREVIEW.height, transform: [{ scale }], transformOrigin: '0 0' }}>
        {placeOnGrid(gauges, PREVIEW).map(({ left, top, ...size }, index) => (
          <View key={gauges[index].id} style={{ position: 'absolute', left, top }}>
            <GaugeView gauge={gauges[index]} {...size} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { margin: space.s, overflow: 'hidden', pointerEvents: 'none' } });
