import { elapsedAt } from '@rtd/core/analysis/alignment';
import { scaleOf, type Strip } from '@rtd/core/analysis/chart/strips';
import { areaOf, leftOf, outlineOf, topOf } from '@rtd/core/analysis/chart/thinning';
import { valueAt } from '@rtd/core/analysis/series';
import { sizeOf, type Range } from '@rtd/core/channels/scale';
import { clamp, sumBy } from 'es-toolkit';
import { memo, useDeferredValue, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Filled, GUTTER, Levels, Outlined } from '../../charts/marks';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space, type Tone } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { PointShape } from './points';
import { onAxis, useAcross, useCursor, useViewport, useScene } from './scene';
import { useSlotTones } from './slots';

const HEADER = 24;
const FOOT = 6;
const DOT = 9;
const POINT_INSET = 7;
const DIGIT_WIDTH = 8.4;

interface StripProps {
  strip: Strip;
  /** Of the area that the lines are drawn in. */
  width: number;
  height: number;
  up: Range;
}

function useScale(strip: Strip): Range {
  const { viewport, axis } = useScene();
  const from = useViewport(viewport, (part) => scaleOf(strip, onAxis(part, axis)).from);
  const to = useViewport(viewport, (part) => scaleOf(strip, onAxis(part, axis)).to);
  return useMemo(() => ({ from, to }), [from, to]);
}

interface StripViewProps extends Omit<StripProps, 'up'> {
  /** The strip that values are read from, since the one drawn may be only an outline. */
  atCursor: Strip;
}

export const StripView = memo(function StripView({ strip, atCursor, width, height: outerHeight }: StripViewProps) {
  const theme = useTheme();
  const [title, onTitleLayout] = useSize();
  const plot = { strip, width, height: outerHeight - HEADER - FOOT, up: useScale(strip) };
  return (
    <View style={{ height: outerHeight }}>
      <Svg aria-hidden width={GUTTER + width} height={outerHeight} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${GUTTER} ${HEADER})`}>
          <Levels frame={plot} />
        </G>
      </Svg>
      <View style={[styles.rule, { backgroundColor: theme.bg }]} />
      <Row style={[styles.title, { backgroundColor: theme.surface }]} onLayout={onTitleLayout}>
        <Text kind="label" tone="text" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {strip.label}
        </Text>
        <Text kind="small" allowFontScaling={false}>
          {strip.units.toLowerCase() === strip.label.toLowerCase() ? '' : strip.units}
        </Text>
      </Row>
      <PannedLines {...plot} />
      <Readout {...plot} strip={atCursor} leftmost={2 * space.m + (title?.width ?? 0)} />
    </View>
  );
});

/** A browser redraws within the frame. A phone may not, so there the last lines are slid and stretched until it has. */
function PannedLines(plot: StripProps) {
  const { width, height } = plot;
  const window = useViewport(useScene().viewport, (part) => part);
  const drawn = useDeferredValue(Platform.OS === 'web' ? null : window) ?? window;
  const translateX = ((drawn.from - window.from + (drawn.to - window.to)) * width) / (2 * sizeOf(window));
  return (
    <View aria-hidden style={[styles.plot, { width, height }]}>
      <View style={{ transform: [{ translateX }, { scaleX: sizeOf(drawn) / sizeOf(window) }] }}>
        <Lines {...plot} window={drawn} />
      </View>
    </View>
  );
}

/** A lone delta is red where it is behind and green where it is ahead. */
function useLineTone({ isDelta, lines }: Strip) {
  const tones = useSlotTones();
  return (slot: number, value: number): Tone =>
    isDelta && lines.length === 2 ? (value > 0 ? 'bad' : 'good') : tones[slot];
}

const Lines = memo(function Lines({ strip, width, height, up, window }: StripProps & { window: Range }) {
  const theme = useTheme();
  const toneOf = useLineTone(strip);
  const { axis, comparison, opened } = useScene();
  const frame = { across: onAxis(window, axis), up, width, height };
  const [chosen] = strip.lines;
  const lines = strip.lines.map((line, slot) => {
    if (!line) return null;
    const weight = slot === 0 ? 2 : 1;
    const colour =
      theme[
        toneOf(
          slot,
          opened ? valueAt(line, Math.min(frame.across.to, line.x[line.x.length - 1])) : line.y[line.y.length - 1],
        )
      ];
    return <Outlined key={slot} outline={outlineOf(line, frame, weight)} colour={colour} weight={weight} />;
  });
  const points = (opened?.points ?? []).map(({ kind, slot, atM }) => {
    const line = strip.marks.includes(kind) && strip.lines[slot];
    const place = axis.kind === 'distance' ? atM : elapsedAt(comparison.aligned[slot], atM);
    const value = line ? valueAt(line, place) : NaN;
    if (Number.isNaN(value)) return null;
    const [x, y] = [leftOf(place, frame), clamp(topOf(value, frame), POINT_INSET, height - POINT_INSET)];
    return <PointShape key={`${kind} ${slot}`} {...{ kind, x, y }} colour={theme[toneOf(slot, value)]} />;
  });
  return (
    <Svg width={width} height={height}>
      {strip.isDelta && chosen && (
        <>
          <Filled path={areaOf(chosen, frame, 1)} colour={theme.bad} opacity={0.18} />
          <Filled path={areaOf(chosen, frame, -1)} colour={theme.good} opacity={0.18} />
        </>
      )}
      {lines.reverse()}
      {points.reverse()}
    </Svg>
  );
});

/** Each lap's value at the cursor, written beside it, and a dot on the chosen lap's line. */
function Readout({ strip, width, height, up, leftmost }: StripProps & { leftmost: number }) {
  const theme = useTheme();
  const toneOf = useLineTone(strip);
  const place = useCursor();
  const left = leftOf(place, { across: useAcross(), width });
  const readings = strip.lines.flatMap((line, slot) => {
    if (!line) return [];
    const value = valueAt(line, place);
    return { slot, value, text: strip.format(value), tone: toneOf(slot, value) };
  });
  const rightmost = GUTTER + width - sumBy(readings, ({ text }) => text.length * DIGIT_WIDTH + space.s) + space.s;
  const [first] = readings;
  return (
    <>
      <Row
        role="group"
        aria-label={`${strip.label} at the cursor`}
        style={[styles.readout, { transform: [{ translateX: clamp(GUTTER + left + space.s, leftmost, rightmost) }] }]}
      >
        {readings.map(({ slot, text, tone }) => (
          <Text key={slot} kind="strong" tone={tone} allowFontScaling={false}>
            {text}
          </Text>
        ))}
      </Row>
      {Number.isFinite(first?.value) && left >= 0 && left <= width && (
        <View
          style={[
            styles.dot,
            { backgroundColor: theme[first.tone], borderColor: theme.surface },
            { transform: [{ translateX: left }, { translateY: topOf(first.value, { up, height }) }] },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  title: { position: 'absolute', left: space.m, top: 3, height: HEADER - 6, maxWidth: '45%' },
  name: { flexShrink: 1 },
  readout: { position: 'absolute', height: HEADER },
  plot: { position: 'absolute', left: GUTTER, top: HEADER, overflow: 'hidden' },
  dot: {
    position: 'absolute',
    left: GUTTER - DOT / 2,
    top: HEADER - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 1,
  },
});
