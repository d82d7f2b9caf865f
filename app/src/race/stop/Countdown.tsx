import { formatClock, NO_VALUE } from '@rtd/core/channels/numbers';
import { withSign } from '@rtd/core/race/stops/accuracy';
import { countdownMs, type PitStop } from '@rtd/core/race/stops/stop';
import { clamp } from 'es-toolkit';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Caption, Tile } from '../../instruments/Tile';
import { SegmentBar } from '../../ui/SegmentBar';
import { Row, Stack } from '../../ui/stacks';
import { useTheme } from '../../ui/theme';
import { fonts, SLANT_DEG, space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { useLastStopTime } from '../terms/useLastStopTime';
import { BigDigits } from './BigDigits';
import { Lit } from './Lit';
import { useStopClock } from './useRunningStop';

/** On a lower tile, the digits need all the room. */
const DETAILS_FROM = 175;

/** The time until the car may leave its box, or without a target the time in the pit lane. */
export function Countdown({ stop, style }: { stop: PitStop; style: StyleProp<ViewStyle> }) {
  const { laneMs, stoodMs, leaveInMs, isLit } = useStopClock(stop);
  const lastTime = useLastStopTime();
  const [size, onLayout] = useSize();
  const { targetMs, allowanceMs } = stop;
  const isFlat = size !== null && size.width > 1.7 * size.height;
  const [Along, Across] = isFlat ? [Row, Stack] : [Stack, Row];
  const hasRoom = (size?.height ?? 0) >= DETAILS_FROM;
  const mayGo = leaveInMs === 0;
  const title = targetMs === null ? 'In pit lane' : mayGo ? 'Leave now' : 'Leave the box in';
  const [inLane, stood] = [laneMs, stoodMs].map((ms) => withSign(stop.accuracy, formatClock(ms)));
  const text = mayGo ? 'GO' : targetMs === null ? inLane : formatClock(leaveInMs);
  return (
    <Lit isLit={isLit}>
      <Tile role="group" aria-label="Stop clock" onLayout={onLayout} style={[styles.tile, style]}>
        <Caption kind="label" size={15} tone={mayGo ? 'good' : 'text'}>
          {title}
        </Caption>
        <Along fill gap="m" align="stretch">
          <BigDigits role="timer" label={title} text={text} widest="0:00" isItalic tone={mayGo ? 'good' : 'text'} />
          {hasRoom && (
            <Across gap={0} justify={isFlat ? 'space-evenly' : 'space-between'} align="flex-start">
              {targetMs !== null && <Fact label="In pit lane" text={inLane} after={`of ${formatClock(targetMs)}`} />}
              <Fact label="Stationary" text={stood} />
              {targetMs === null && <Fact label="Last pit" text={lastTime} />}
            </Across>
          )}
        </Along>
        {hasRoom && targetMs !== null && (
          <Progress {...{ laneMs, targetMs, allowanceMs }} height={(size?.height ?? 0) / 11} />
        )}
      </Tile>
    </Lit>
  );
}

function Fact({ label, text, after }: { label: string; text: string; after?: string }) {
  return (
    <Stack role="group" aria-label={label} gap={0}>
      <Caption kind="label">{label}</Caption>
      <Row align="baseline" gap="xs" style={styles.value}>
        <Caption size={28} tone={text === NO_VALUE ? 'muted' : 'text'} style={styles.bold}>
          {text}
        </Caption>
        <Caption size={15}>{after}</Caption>
      </Row>
    </Stack>
  );
}

interface ProgressProps extends Pick<PitStop, 'allowanceMs'> {
  laneMs: number;
  targetMs: number;
  height: number;
}

function Progress({ laneMs, targetMs, allowanceMs, height }: ProgressProps) {
  const leaveMs = targetMs - (allowanceMs ?? 0);
  const mark = { left: `${clamp((100 * leaveMs) / targetMs, 0, 99)}%`, backgroundColor: useTheme().text } as const;
  return (
    <Stack gap="xs">
      <View>
        <SegmentBar
          fraction={laneMs / targetMs}
          tone={laneMs >= leaveMs ? 'good' : 'accent'}
          height={Math.round(height)}
        />
        <View style={[styles.mark, mark]} />
      </View>
      <Row justify="space-between">
        <Caption>Box to exit {allowanceMs === null ? 'not known yet' : formatClock(Math.max(0, allowanceMs))}</Caption>
        <Caption tone="text">Leave at {formatClock(countdownMs(leaveMs, 0))}</Caption>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.s },
  value: { marginVertical: -space.xs },
  bold: { fontFamily: fonts.bold },
  mark: { position: 'absolute', top: -4, bottom: -4, width: 3, transform: [{ rotate: `${SLANT_DEG}deg` }] },
});
