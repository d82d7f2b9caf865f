import { formatDelta, formatLapTime } from '@rtd/core/channels/numbers';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { isDeltaInTenths } from '@rtd/core/timing/timingBoard';
import { lapWordOn } from '@rtd/core/tracks/track';
import { StyleSheet } from 'react-native';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { Row, Stack } from '../../ui/stacks';
import { Text, type TextProps } from '../../ui/Text';
import { fonts, space } from '../../ui/tokens';

const useTimingValue = (key: keyof typeof TIMING_CHANNELS) =>
  useLive(({ latest }) => latest[TIMING_CHANNELS[key].name]) ?? NaN;

/** The lap under way. */
export function LapNow() {
  const { currentLap, track, isArmed } = useLive(({ timing }) => timing);
  const [lapMs, predictedMs, deltaMs] = [
    useTimingValue('lapTime'),
    useTimingValue('predicted'),
    useTimingValue('delta'),
  ];
  const decimals = useLive(({ feed, timing }) => (isDeltaInTenths(feed, timing) ? 1 : 2));
  const [hideTimes] = usePreference(hideTimesPreference);
  if (hideTimes) return null;
  const name = `${lapWordOn(track)} ${currentLap?.number ?? 'time'}`;
  const deltaTone = deltaMs < 0 ? 'good' : deltaMs >= 0 ? 'bad' : 'muted';
  return (
    <Panel style={{ padding: space.s, paddingHorizontal: space.m }}>
      <Row>
        <Figure
          label={name}
          value={isArmed ? 'Armed' : formatLapTime(lapMs, lapMs < 600_000 ? 1 : 0)}
          tone={isArmed ? 'good' : lapMs >= 0 ? 'text' : 'muted'}
        />
        <Figure label="Predicted" value={formatLapTime(predictedMs, decimals)} tone={deltaTone} align="center" />
        <Figure
          label="Delta"
          value={formatDelta(deltaMs, decimals)}
          tone={deltaTone}
          align="right"
          style={styles.delta}
        />
      </Row>
    </Panel>
  );
}

function Figure({ label, value, ...text }: TextProps & { label: string; value: string }) {
  return (
    <Stack role="group" aria-label={label} gap={0} style={{ flex: text.align === 'center' ? 1.2 : 1 }}>
      <Text kind="label" align={text.align}>
        {label}
      </Text>
      <Text kind="value" numberOfLines={1} {...text}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  delta: { fontFamily: fonts.boldItalic },
});
