import { cornerOnAxis } from '@rtd/core/analysis/chart/strips';
import { leftOf } from '@rtd/core/analysis/chart/thinning';
import { displayOf } from '@rtd/core/channels/display';
import { formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import { clockStep, roundStep, ticksOf, type Range } from '@rtd/core/channels/scale';
import { clamp, minBy } from 'es-toolkit';
import { Fragment, memo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { ChartText, GUTTER, OWN_LAYER, slantedBox } from '../../charts/marks';
import { useUnits } from '../../state/preferences';
import { Slant } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import {
  onAxis,
  useAcross,
  useAtCursor,
  useCursor,
  useLeftOf,
  useRestingWindow,
  useScene,
  useSecondCursor,
} from './scene';

const HEIGHT = 32;
const CHIP = { top: 8, height: 20, width: 76 };
const TICK_EVERY_PX = 70;
const LETTER_WIDTH = 7;

/** The corners in view, with their edges in pixels. */
function useCornerBoxes(width: number, across: Range) {
  const { comparison, axis, costliest } = useScene();
  return comparison.corners.flatMap((corner) => {
    const { from, to } = cornerOnAxis(corner, comparison, axis);
    const [left, right] = [from, to].map((place) => clamp(leftOf(place, { across, width }), 0, width));
    return right - left > 4 ? { corner, left, right, isCostly: costliest.includes(corner.ordinal) } : [];
  });
}

/** Names the corners along the top. They are narrower than a finger, so a tap zooms to the nearest. */
export function CornerRibbon({ width }: { width: number }) {
  const theme = useTheme();
  const { openCorner } = useScene();
  const boxes = useCornerBoxes(width, useAcross());

  function openNearest({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.locationX - GUTTER;
    const nearest = minBy(boxes, ({ left, right }) => Math.max(left - x, x - right));
    if (nearest) openCorner(nearest.corner);
  }

  return (
    <View style={styles.ribbon} onStartShouldSetResponder={() => true} onResponderRelease={openNearest}>
      <Svg aria-hidden width={GUTTER + width + space.s} height={HEIGHT}>
        {boxes.map(({ corner: { ordinal, name, shortName, mark }, left, right, isCostly }) => (
          <Fragment key={ordinal}>
            <Polygon
              points={slantedBox(GUTTER + left + 1, GUTTER + right - 1, CHIP.top, CHIP.height)}
              fill={isCostly ? theme.text : theme.raised}
            />
            <ChartText
              x={GUTTER + (left + right) / 2}
              y={CHIP.top + CHIP.height / 2}
              fontFamily={fonts.bold}
              fill={isCostly ? theme.bg : theme.muted}
            >
              {[name, shortName, mark, mark.replace(/^(\D{3}).+/, '$1')].find(
                (words) => words.length * LETTER_WIDTH + 4 < right - left,
              )}
            </ChartText>
          </Fragment>
        ))}
      </Svg>
      <CornerButtons width={width} />
    </View>
  );
}

/** For keyboards and screen readers. They show nothing, so they need not follow a pan. */
const CornerButtons = memo(function CornerButtons({ width }: { width: number }) {
  const { axis, openCorner } = useScene();
  return useCornerBoxes(width, onAxis(useRestingWindow(), axis)).map(({ corner, left, right }) => (
    <Touch
      key={corner.ordinal}
      aria-label={`Zoom to ${corner.name}`}
      onPress={() => openCorner(corner)}
      style={[styles.upright, { left: GUTTER + left, width: right - left }]}
    />
  ));
});

/** Lightens the costliest corners behind the strips. */
export function CornerShades({ width }: { width: number }) {
  const backgroundColor = useTheme().text;
  return useCornerBoxes(width, useAcross()).map(
    ({ corner, left, right, isCostly }) =>
      isCostly && (
        <View
          key={corner.ordinal}
          style={[
            styles.upright,
            { left: GUTTER + left + 1, width: right - left - 2, backgroundColor, opacity: 0.045 },
          ]}
        />
      ),
  );
}

export function CursorLine({ width }: { width: number }) {
  const translateX = useLeftOf(useCursor(), width);
  const line = { left: GUTTER - 0.5, width: 1, backgroundColor: useTheme().muted, transform: [{ translateX }] };
  return translateX >= 0 && translateX <= width && <View style={[styles.upright, OWN_LAYER, line]} />;
}

/** A line where it is, and a shade from there to the cursor. */
export function SecondCursor({ width }: { width: number }) {
  const { axis } = useScene();
  const backgroundColor = useTheme().warn;
  const secondMs = useSecondCursor();
  const [at, cursorAt] = [useLeftOf(axis.placeOf(secondMs ?? 0), width), useLeftOf(useCursor(), width)];
  if (secondMs === undefined) return null;
  const ends = [at, cursorAt].map((left) => clamp(left, 0, width));
  const shade = { left: GUTTER + Math.min(...ends), width: Math.abs(ends[1] - ends[0]), opacity: 0.06 };
  return (
    <>
      <View style={[styles.upright, shade, { backgroundColor }]} />
      {at === ends[0] && <View style={[styles.upright, { left: GUTTER + at - 0.5, width: 1, backgroundColor }]} />}
    </>
  );
}

/** Metres or feet, as the debrief speaks in, or else the lap's clock. */
function useAxisWording() {
  const { toShown, units } = displayOf({ units: 'm', precision: 0 }, useUnits());
  const inUnits = (shown: number, decimals: number) => `${formatNumber(shown, decimals)} ${units}`;
  const onClock = (seconds: number, decimals: number) => formatLapTime(seconds * 1000, Math.min(decimals, 3));
  return useScene().axis.kind === 'distance'
    ? { toShown, format: inUnits, stepOf: roundStep, cursorDecimals: 0 }
    : { toShown: (ms: number) => ms / 1000, format: onClock, stepOf: clockStep, cursorDecimals: 2 };
}

/** Where the cursor is, in words. */
export function useCursorPlace() {
  const { toShown, format, cursorDecimals } = useAxisWording();
  return format(toShown(useCursor()), cursorDecimals);
}

/** How far apart the cursors are, in words. Undefined without a second. */
function useCursorGap() {
  const { axis, playhead } = useScene();
  const { toShown, format } = useAxisWording();
  const secondMs = useSecondCursor();
  return useAtCursor(playhead, (cursorMs) => {
    if (secondMs === undefined) return undefined;
    const seconds = `${formatNumber(Math.abs(cursorMs - secondMs) / 1000, 2)} s`;
    const apart = Math.abs(axis.placeOf(cursorMs) - axis.placeOf(secondMs));
    return axis.kind === 'distance' ? `${format(toShown(apart), 0)}, ${seconds}` : seconds;
  });
}

const Tick = memo(function Tick({ left, words }: { left: number; words: string }) {
  return (
    <ChartText x={TICK_EVERY_PX + left} y={space.xs + CHIP.height / 2}>
      {words}
    </ChartText>
  );
});

export function AxisRuler({ width }: { width: number }) {
  const { toShown, format, stepOf } = useAxisWording();
  const { from, to } = useAcross();
  const frame = { across: { from: toShown(from), to: toShown(to) }, width };
  const cursor = toShown(useCursor());
  const chipLeft = clamp(leftOf(cursor, frame), 0, width + space.s - CHIP.width / 2);
  const { values, decimals } = ticksOf(frame.across, width / TICK_EVERY_PX, stepOf);
  // The numbers keep their places among themselves, so that a pan only slides them.
  const firstLeft = leftOf(values[0] ?? 0, frame);
  const gap = useCursorGap();
  const { text, surface } = useTheme();
  const isClear = (left: number) => Math.abs(left - chipLeft) > CHIP.width * 0.8 && left < width - space.s;
  return (
    <View style={styles.ruler}>
      <View aria-hidden style={[styles.ticks, { transform: [{ translateX: Math.round(firstLeft) }] }]}>
        <Svg width={width + 2 * TICK_EVERY_PX} height={HEIGHT}>
          {values
            .filter((value) => isClear(leftOf(value, frame)))
            .map((value) => (
              <Tick key={value} left={Math.round(leftOf(value, frame) - firstLeft)} words={format(value, decimals)} />
            ))}
        </Svg>
      </View>
      {gap && (
        <Text
          kind="small"
          tone="warn"
          allowFontScaling={false}
          style={[styles.gap, chipLeft < width / 2 && styles.atRight, { backgroundColor: surface }]}
        >
          {gap} apart
        </Text>
      )}
      <View role="group" aria-label="Cursor" style={[styles.chip, { transform: [{ translateX: chipLeft }] }]}>
        <Slant colour={text} />
        <Text kind="small" tone="bg" align="center" allowFontScaling={false} style={{ fontFamily: fonts.bold }}>
          {useCursorPlace()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: HEIGHT, overflow: 'hidden' },
  ticks: { position: 'absolute', left: GUTTER - TICK_EVERY_PX, ...OWN_LAYER },
  gap: { position: 'absolute', top: space.xs, paddingHorizontal: space.m },
  atRight: { right: 0 },
  ribbon: { height: touch.least, justifyContent: 'center', pointerEvents: 'box-only', ...OWN_LAYER },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  chip: {
    position: 'absolute',
    ...CHIP,
    top: space.xs,
    left: GUTTER - CHIP.width / 2,
    justifyContent: 'center',
    ...OWN_LAYER,
  },
});
