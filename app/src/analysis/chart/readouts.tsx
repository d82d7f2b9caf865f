import type { Strip } from '@rtd/core/analysis/chart/strips';
import { topOf } from '@rtd/core/analysis/chart/thinning';
import { valueAt } from '@rtd/core/analysis/series';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import { clamp, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, OWN_LAYER } from '../../charts/marks';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useBetween, BETWEEN_NAMES } from './between';
import type { Plot } from './Lines';
import { useLineTone } from './lineTones';
import { useCursor, useLeftOf } from './scene';

export const HEADER = 24;
const DOT = 9;
const DIGIT_WIDTH = 8.4;

const widthOf = (readings: { text: string }[]) => sumBy(readings, ({ text }) => text.length * DIGIT_WIDTH + space.s);

/** As many laps' values at the cursor as there is room for beside it, and a dot on the chosen lap's line. */
export function Readout({ strip, width, height, up, leftmost }: Plot & { leftmost: number }) {
  const theme = useTheme();
  const toneOf = useLineTone(strip);
  const place = useCursor();
  const [{ label, lines, format }] = strip.plotted;
  const all = lines.flatMap((line, slot) => {
    if (!line) return [];
    const value = valueAt(line, place);
    return { slot, value, text: format(value), tone: toneOf(0, slot, value) };
  });
  const right = GUTTER + width + space.s;
  const readings = all.filter((_, index) => index === 0 || widthOf(all.slice(0, index + 1)) <= right - leftmost);
  const texts = readings.map(({ slot, text, tone }) => (
    <Text key={slot} kind="strong" tone={tone} allowFontScaling={false}>
      {text}
    </Text>
  ));
  const [first] = readings;
  return (
    <FollowingCursor
      {...{ label, place, width, leftmost, texts }}
      rightmost={right - widthOf(readings)}
      dot={
        Number.isFinite(first?.value)
          ? { top: topOf(first.value, { up, height }), colour: theme[first.tone] }
          : undefined
      }
      height={height}
    />
  );
}

interface FollowingCursorProps extends Record<'place' | 'width' | 'height' | 'leftmost' | 'rightmost', number> {
  label: string;
  texts: ReactNode;
  dot?: { top: number; colour: string };
}

/** Apart from the values, so that a pan moves them without writing them again. */
function FollowingCursor({ label, texts, dot, place, width, height, leftmost, rightmost }: FollowingCursorProps) {
  const borderColor = useTheme().surface;
  const left = useLeftOf(place, width);
  const translateX = clamp(GUTTER + left + space.s, leftmost, Math.max(leftmost, rightmost));
  return (
    <>
      <Row role="group" aria-label={`${label} at the cursor`} style={[styles.readout, { transform: [{ translateX }] }]}>
        {texts}
      </Row>
      {dot && left >= 0 && left <= width && dot.top >= 0 && dot.top <= height && (
        <View
          style={[
            styles.dot,
            { backgroundColor: dot.colour, borderColor, transform: [{ translateX: left }, { translateY: dot.top }] },
          ]}
        />
      )}
    </>
  );
}

/** The key to channels that share a strip, with the chosen lap's values. */
export function SharedReadout({ strip, units }: { strip: Strip; units: string }) {
  const toneOf = useLineTone(strip);
  const place = useCursor();
  return (
    <Row gap="m" style={[styles.key, { backgroundColor: useTheme().surface }]}>
      {strip.plotted.map(({ label, lines: [line], format }, index) => (
        <Row key={index} role="group" aria-label={`${label} at the cursor`} gap="xs" style={styles.shrinks}>
          <Text
            kind="label"
            tone={toneOf(index, 0, NaN)}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.shrinks}
          >
            {label}
          </Text>
          <Text kind="strong" allowFontScaling={false} style={styles.whole}>
            {line ? format(valueAt(line, place)) : NO_VALUE}
          </Text>
        </Row>
      ))}
      <Text kind="small" allowFontScaling={false} style={styles.whole}>
        {units}
      </Text>
    </Row>
  );
}

/** The chosen lap's figures from one cursor to the other. */
export function BetweenCursors({ strip }: { strip: Strip }) {
  const backgroundColor = `${useTheme().surface}E0`;
  const toneOf = useLineTone(strip);
  const figures = useBetween(strip.plotted);
  if (!figures) return null;
  return (
    <View style={[styles.between, { backgroundColor }]}>
      {strip.plotted.map(({ label }, index) => (
        <Row key={index} role="group" aria-label={`${label} between the cursors`} justify="flex-end">
          {BETWEEN_NAMES.map((name, at) => (
            <Text key={name} kind="small" allowFontScaling={false} style={styles.line}>
              {`${name} `}
              <Text kind="small" tone={strip.plotted.length > 1 ? toneOf(index, 0, NaN) : 'text'} style={styles.line}>
                {figures[index][at]}
              </Text>
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', height: HEADER, ...OWN_LAYER },
  key: { position: 'absolute', left: space.m, top: 2, height: HEADER - 5, maxWidth: '95%' },
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  between: { position: 'absolute', right: space.l, top: HEADER, paddingHorizontal: space.xs },
  line: { lineHeight: 15 },
  dot: {
    position: 'absolute',
    left: GUTTER - DOT / 2,
    top: HEADER - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 1,
    ...OWN_LAYER,
  },
});
