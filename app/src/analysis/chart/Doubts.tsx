import { doubtsOnAxis } from '@rtd/core/analysis/chart/doubts';
import { leftOf } from '@rtd/core/analysis/chart/thinning';
import { nameOf } from '@rtd/core/analysis/stretch';
import { clamp } from 'es-toolkit';
import { Fragment, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { GUTTER } from '../../charts/marks';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { HEADER } from './readouts';
import { useAcross, useAtCursor, useScene } from './scene';
import { useSlotTones } from './slots';

const BAR = { strokeWidth: 3, strokeDasharray: '3 2' };
const BAR_EVERY = 4;
const SAMPLE_WIDTH = 18;

/** The first strip's values lie between the second bar and the third. */
const topOfBar = (slot: number) => BAR_EVERY * (slot + 0.5) + (slot < 2 ? 0 : HEADER - 2 * BAR_EVERY);

function useDoubts() {
  const { comparison, axis } = useScene();
  return useMemo(() => doubtsOnAxis(comparison, axis), [comparison, axis]);
}

/** Shades each doubtful stretch behind the strips, under a dashed bar in its lap's colour. */
export function DoubtShades({ width, height }: { width: number; height: number }) {
  const theme = useTheme();
  const tones = useSlotTones();
  const across = useAcross();
  const inView = useDoubts().filter(({ from, to }) => from < across.to && to > across.from);
  if (inView.length === 0) return null;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.shades}>
      {inView.map(({ slot, from, to }, index) => {
        const [left, right] = [from, to].map((place) => clamp(leftOf(place, { across, width }), 0, width));
        const [size, y, colour] = [Math.max(1, right - left), topOfBar(slot), theme[tones[slot]]];
        return (
          <Fragment key={index}>
            <Rect x={left} width={size} height={height} fill={colour} fillOpacity={0.07} />
            <Line x1={left} x2={left + size} y1={y} y2={y} stroke={colour} {...BAR} />
          </Fragment>
        );
      })}
    </Svg>
  );
}

/** Says what the dashes mean, and whose they are at the cursor. */
export function DoubtKey() {
  const { comparison, axis, playhead } = useScene();
  const { muted } = useTheme();
  const doubts = useDoubts();
  const atCursor = useAtCursor(playhead, (elapsedMs) => {
    const place = axis.placeOf(elapsedMs);
    const here = doubts.filter(({ from, to }) => from <= place && place <= to);
    if (here.length === 0) return undefined;
    const laps = comparison.aligned.filter((_, slot) => here.some((doubt) => doubt.slot === slot));
    return `GPS in doubt here${laps.map(({ lap }, index) => `${index ? ',' : ':'} ${nameOf(lap)}`).join('')}`;
  });
  if (doubts.length === 0) return null;
  return (
    <Row style={styles.key}>
      <Svg aria-hidden width={SAMPLE_WIDTH} height={BAR_EVERY}>
        <Line x1={0} x2={SAMPLE_WIDTH} y1={BAR_EVERY / 2} y2={BAR_EVERY / 2} stroke={muted} {...BAR} />
      </Svg>
      <Text
        kind="small"
        tone={atCursor ? 'text' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.words}
      >
        {atCursor ?? 'GPS strayed or was out'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shades: { position: 'absolute', left: GUTTER, top: 0 },
  key: { height: 18, marginTop: -space.xs, marginBottom: space.xs, paddingLeft: GUTTER },
  words: { flexShrink: 1 },
});
