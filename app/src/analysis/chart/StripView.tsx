import { extentOfStrip, scaleOf, type Strip } from '@rtd/core/analysis/chart/strips';
import type { Range } from '@rtd/core/channels/scale';
import { uniq } from 'es-toolkit';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { GUTTER, Levels } from '../../charts/marks';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { PannedLines, type Plot } from './Lines';
import { BetweenCursors, HEADER, Readout, SharedReadout } from './readouts';
import { onAxis, useRestingWindow, useScene, useViewport } from './scene';

const FOOT = 6;

/** Fits the part in view once that is at rest. If a pan meanwhile brings more than fits, it is that of the whole axis. */
function useScale(strip: Strip): Range {
  const { viewport, axis } = useScene();
  const resting = useRestingWindow();
  const fitted = useMemo(() => scaleOf(strip, onAxis(resting, axis)), [strip, resting, axis]);
  const whole = useMemo(() => scaleOf(strip, { from: 0, to: axis.length }), [strip, axis]);
  const [outgrown, setOutgrown] = useState<Range>();
  const spills = useViewport(viewport, (part) => {
    if (outgrown === fitted || (fitted.from <= whole.from && fitted.to >= whole.to)) return false;
    const { from, to } = extentOfStrip(strip, onAxis(part, axis));
    return (from < fitted.from && whole.from < fitted.from) || (to > fitted.to && whole.to > fitted.to);
  });
  if (spills) setOutgrown(fitted);
  const { from, to } = outgrown === fitted ? whole : fitted;
  return useMemo(() => ({ from, to }), [from, to]);
}

interface StripViewProps extends Omit<Plot, 'up'> {
  /** The strip that values are read from, since the one drawn may be only an outline. */
  atCursor: Strip;
  /** Its place among the strips. */
  order: number;
}

export const StripView = memo(function StripView({ atCursor, order, height: outerHeight, ...given }: StripViewProps) {
  const theme = useTheme();
  const [title, onTitleLayout] = useSize();
  const { strip, width } = given;
  const plot = { ...given, height: outerHeight - HEADER - FOOT, up: useScale(strip) };
  const [{ label, units }, ...others] = strip.plotted;
  return (
    <View style={{ height: outerHeight }}>
      <Svg aria-hidden width={GUTTER + width} height={outerHeight} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${GUTTER} ${HEADER})`}>
          <Levels frame={plot} />
        </G>
      </Svg>
      <View style={[styles.rule, { backgroundColor: theme.bg }]} />
      <View style={styles.plot}>
        <PannedLines {...plot} order={order} />
      </View>
      {others.length > 0 ? (
        <SharedReadout strip={atCursor} units={uniq(strip.plotted.map((each) => each.units)).join(', ')} />
      ) : (
        <>
          <Row style={[styles.title, { backgroundColor: theme.surface }]} onLayout={onTitleLayout}>
            <Text kind="label" tone="text" numberOfLines={1} allowFontScaling={false} style={styles.name}>
              {label}
            </Text>
            <Text kind="small" allowFontScaling={false}>
              {units.toLowerCase() === label.toLowerCase() ? '' : units}
            </Text>
          </Row>
          <Readout {...plot} strip={atCursor} leftmost={2 * space.m + (title?.width ?? 0)} />
        </>
      )}
      <BetweenCursors strip={atCursor} />
    </View>
  );
});

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  title: { position: 'absolute', left: space.m, top: 3, height: HEADER - 6, maxWidth: '45%' },
  name: { flexShrink: 1 },
  plot: { position: 'absolute', left: GUTTER, top: HEADER },
});
