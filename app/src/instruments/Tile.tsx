import type { Alarm } from '@rtd/core/alarms/alarm';
import type { Level } from '@rtd/core/alarms/rule';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { carriedContext } from '../state/carried';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/stacks';
import { Text, type TextProps } from '../ui/Text';
import { ThemeContext, useTheme } from '../ui/theme';
import { fonts, RADIUS, space } from '../ui/tokens';
import { tileThemesOf } from './palettes';

const LETTER_WIDTH = 7.6;
/** The icon and the word "high". A narrow tile drops the word before it cuts its own name. */
const ALARM_WIDTH = 56;

/** How much larger than on a phone the labels and margins of gauges are drawn. */
export const ZoomContext = carriedContext(1);

/** As a tile gets lower, its margins and trimmings go, then its label. Its digits are the last to shrink. */
export const LOWEST_TILE = { roomy: 72, tight: 38, bare: 22 };
type Room = keyof typeof LOWEST_TILE;

const METRICS: Record<Room, { side: number; edge: number; line: number }> = {
  roomy: { side: space.m, edge: space.s, line: 16 },
  tight: { side: space.s, edge: 2, line: 14 },
  bare: { side: space.s, edge: 2, line: 0 },
};

const RoomContext = carriedContext<Room>('roomy');

/** Around a tile whose height is known. */
export function TileRoom({ height = Infinity, children }: { height?: number; children: ReactNode }) {
  const unzoomed = height / use(ZoomContext);
  const room = unzoomed >= LOWEST_TILE.roomy ? 'roomy' : unzoomed >= LOWEST_TILE.tight ? 'tight' : 'bare';
  return <RoomContext value={room}>{children}</RoomContext>;
}

/** A tile's margins and the height of its label, at the present zoom. */
export function useTileMetrics() {
  const [zoom, room] = [use(ZoomContext), use(RoomContext)];
  const { side, edge, line } = METRICS[room];
  return { zoom, isRoomy: room === 'roomy', side: side * zoom, edge: edge * zoom, line: line * zoom };
}

export interface TileProps extends ViewProps {
  label?: string;
  /** At the top right. An alarm takes its place. */
  aside?: ReactNode;
  alarm?: Pick<Alarm, 'level' | 'side'>;
  /** Where it is known. `style` sets it. */
  width?: number;
  /** The colours of a warning or alarm, without its words. */
  level?: Level;
  /** No ground of its own, until there is an alarm. */
  isBare?: boolean;
}

/** The ground and label of a gauge. A warning or alarm recolours everything inside it. */
export function Tile(props: TileProps) {
  const { label, aside, alarm, width = Infinity, level = alarm?.level, isBare, style, children, ...view } = props;
  const outside = useTheme();
  const { zoom, side, edge, line } = useTileMetrics();
  const look = level ?? (isBare ? 'bare' : undefined);
  const theme = look ? tileThemesOf(outside)[look] : outside;
  const hasRoomForSide = width - 2 * side >= ((label?.length ?? 0) * LETTER_WIDTH + ALARM_WIDTH) * zoom;
  const ground = { backgroundColor: theme.surface, paddingHorizontal: side, paddingVertical: edge };
  return (
    <ThemeContext value={theme}>
      <View {...view} style={[styles.tile, look !== 'bare' && styles.rounded, ground, style]}>
        {line > 0 && (label || alarm) ? (
          <Row gap="xs" style={[styles.header, { height: line }]}>
            <Caption kind="label" fill>
              {label}
            </Caption>
            {alarm && <Icon glyph={TriangleAlert} size={15 * zoom} />}
            {alarm ? hasRoomForSide && <Caption kind="label">{alarm.side}</Caption> : aside}
          </Row>
        ) : null}
        {children}
        {level === 'warn' && (
          <View style={[StyleSheet.absoluteFill, styles.rounded, styles.edge, { borderColor: theme.outline }]} />
        )}
      </View>
    </ThemeContext>
  );
}

/** Small print on a gauge: one line, at a size that does not follow the system's, since gauges never scroll. */
export function Caption({ size = 12, style, ...props }: TextProps & { size?: number }) {
  const { zoom, line } = useTileMetrics();
  const type = { fontFamily: fonts.semiBold, fontSize: size * zoom, lineHeight: Math.max(line, size * zoom * 1.3) };
  return <Text kind="small" numberOfLines={1} allowFontScaling={false} {...props} style={[type, style]} />;
}

/** In the middle of a tile that has nothing to draw. */
export const Remark = ({ children }: { children: string }) => (
  <Stack justify="center" fill>
    <Caption align="center" numberOfLines={2}>
      {children}
    </Caption>
  </Stack>
);

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  rounded: { borderRadius: RADIUS },
  header: { zIndex: 1 },
  edge: { borderWidth: 2, pointerEvents: 'none' },
});
