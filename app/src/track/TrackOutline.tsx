import { fitToBox, marksOf, type Projection } from '@rtd/core/tracks/drawing';
import type { LatLon } from '@rtd/core/tracks/geo';
import { OUTLINE_CREDIT, trackTitle } from '@rtd/core/tracks/track';
import { clamp } from 'es-toolkit';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { fonts } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { Drawing, type DrawingProps } from './outline/Drawing';

interface TrackOutlineProps extends Omit<DrawingProps, 'projection' | 'size'> {
  onPick?(place: LatLon): void;
  /** `<CarMarker>`s. They move without the track being drawn again. */
  children?: ReactNode;
}

const ProjectionContext = createContext<Projection | null>(null);

/** A track as a plain vector drawing, north up. It fills its parent. */
export function TrackOutline({ onPick, children, ...drawing }: TrackOutlineProps) {
  const { track, lines } = drawing;
  const [size, onLayout] = useSize();
  const projection = useMemo(() => {
    const places = [
      ...marksOf(track).map(({ line }) => line),
      ...track.outline,
      ...(lines ?? []).flatMap((line) => line.places),
    ];
    return size && fitToBox(places, size, clamp(Math.min(size.width, size.height) / 9, 10, 44));
  }, [track, lines, size]);

  return (
    <View
      role="img"
      accessible
      aria-label={`Map of ${trackTitle(track)}`}
      style={styles.frame}
      onLayout={onLayout}
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
        projection && onPick?.(projection.toPlace({ x, y }))
      }
    >
      <View style={styles.layers}>
        {size && projection && <Drawing {...drawing} size={size} projection={projection} />}
        <ProjectionContext value={projection}>{children}</ProjectionContext>
        {track.sources && track.outline.length > 0 && (
          <Text kind="small" allowFontScaling={false} style={styles.credit}>
            {OUTLINE_CREDIT}
          </Text>
        )}
      </View>
    </View>
  );
}

export function CarMarker({ place, label, colour }: { place: LatLon; label?: string; colour?: string }) {
  const theme = useTheme();
  const at = use(ProjectionContext)?.toScreen(place);
  if (!at || !Number.isFinite(at.x + at.y)) return null;
  const width = label ? 32 : 18;
  const transform = [{ translateX: at.x - width / 2 }, { translateY: at.y - width / 2 }];
  const look = { width, height: width, transform, backgroundColor: colour ?? theme.accent, borderColor: theme.bg };
  return (
    <View testID="car" style={[styles.car, look]}>
      {label ? (
        <Text kind="small" tone="bg" allowFontScaling={false} style={styles.number}>
          {label.slice(0, 3)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  credit: { position: 'absolute', left: 0, bottom: 0, fontSize: 12, lineHeight: 14 },
  car: { position: 'absolute', borderRadius: 16, borderWidth: 3, alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: fonts.bold },
});
