import { fitToBox, placesOn } from '@rtd/core/tracks/drawing';
import { isPlace, type LatLon } from '@rtd/core/tracks/geo';
import { OUTLINE_CREDIT, trackTitle } from '@rtd/core/tracks/track';
import { clamp } from 'es-toolkit';
import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTakeTap } from '../../ui/taps';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts } from '../../ui/tokens';
import { useSize, type Size } from '../../ui/useSize';
import { Drawing, type DrawingProps } from './Drawing';
import { PinContext, type Pin } from './pin';

/** The ground that a map shows, and how large. */
export interface MapView {
  size: Size;
  projection: ReturnType<typeof fitToBox>;
}

export interface TrackOutlineProps extends Omit<DrawingProps, 'projection' | 'size'> {
  /** Shows only this part. */
  focus?: readonly LatLon[];
  onPick?(place: LatLon): void;
  /** `<CarMarker>`s. They move without the track being drawn again. */
  children?: ReactNode;
}

/** Drawn beneath the track, and above everything. */
type Layers = Partial<Record<'ground' | 'overlay', (view: MapView) => ReactNode>>;

/** A track as a plain vector drawing, north up. It fills its parent. */
export function TrackOutline({ focus, onPick, ground, overlay, ...layers }: TrackOutlineProps & Layers) {
  const { track, lines, labels } = layers;
  const takeTap = useTakeTap();
  const [size, onLayout] = useSize();
  const projection = useMemo(() => {
    const places = focus ?? placesOn(track, lines);
    if (!size || places.length === 0) return null;
    return fitToBox(places, size, clamp(Math.min(size.width, size.height) / 14, labels ? 28 : 8, 44));
  }, [track, lines, labels, focus, size]);

  return (
    <View
      role="img"
      accessible
      aria-label={`Map of ${trackTitle(track) || 'the track'}`}
      style={styles.frame}
      onLayout={onLayout}
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={(event) => {
        const { locationX: x, locationY: y } = event.nativeEvent;
        if (projection && takeTap(event)) onPick?.(projection.toPlace({ x, y }));
      }}
    >
      {size && projection && (
        <>
          {ground?.({ size, projection })}
          <TrackLayers {...layers} size={size} projection={projection} />
          {overlay?.({ size, projection })}
        </>
      )}
      {track.sources && track.outline.length > 0 && (
        <Text kind="small" allowFontScaling={false} style={styles.credit}>
          {OUTLINE_CREDIT}
        </Text>
      )}
    </View>
  );
}

export function TrackLayers({ children, ...drawing }: DrawingProps & { children?: ReactNode }) {
  const pin: Pin = (place, child) => {
    const { x, y } = drawing.projection.toScreen(place);
    return <View style={[styles.pin, { transform: [{ translateX: x }, { translateY: y }] }]}>{child}</View>;
  };
  return (
    <View style={styles.layers}>
      <Drawing {...drawing} />
      <PinContext value={pin}>{children}</PinContext>
    </View>
  );
}

export function CarMarker({ place, label, colour }: { place: LatLon; label?: string; colour?: string }) {
  const theme = useTheme();
  const pin = use(PinContext);
  if (!isPlace(place.lat, place.lon)) return null;
  const width = label ? LARGEST_PIN : 20;
  return pin(
    place,
    <View
      testID="car"
      style={[styles.car, { width, height: width, backgroundColor: colour ?? theme.accent, borderColor: theme.bg }]}
    >
      {label ? (
        <Text kind="small" tone="bg" allowFontScaling={false} style={styles.number}>
          {label.slice(0, 3)}
        </Text>
      ) : null}
    </View>,
  );
}

const LARGEST_PIN = 32;
const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  credit: { position: 'absolute', left: 0, bottom: 0, fontSize: 12, lineHeight: 14, pointerEvents: 'none' },
  pin: { ...centred, position: 'absolute', width: LARGEST_PIN, height: LARGEST_PIN, margin: -LARGEST_PIN / 2 },
  car: { ...centred, borderRadius: LARGEST_PIN / 2, borderWidth: 3 },
  number: { fontFamily: fonts.bold },
});
