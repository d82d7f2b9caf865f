import { formatClock } from '@rtd/core/channels/numbers';
import { withSign } from '@rtd/core/race/stops/accuracy';
import { countdownMs } from '@rtd/core/race/stops/stop';
import { clamp } from 'es-toolkit';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useWindowClass } from '../../ui/useWindowClass';
import type { RaceTileProps } from './tile';

/** Nothing until the race clock is started. */
export function RaceClocks({
  status: { race, isClockGuessed },
  nowMs,
  isStacked,
  style,
}: RaceTileProps & { isStacked?: boolean }) {
  const kind = useWindowClass().size === 'compact' || isStacked ? 'heading' : 'value';
  if (!race) return null;
  const clocks = [
    { label: 'Race', ms: clamp(nowMs, race.startMs, race.endMs) - race.startMs, tone: 'text' },
    { label: 'To go', ms: countdownMs(race.endMs, nowMs), tone: 'muted' },
  ] as const;
  const Group = isStacked ? Stack : Row;
  return (
    <Group gap={isStacked ? 0 : 'l'} style={style}>
      {clocks.map(({ label, ms, tone }) => (
        <Row key={label} role="timer" aria-label={label} align="baseline" justify="space-between">
          <Text kind="label">{label}</Text>
          <Text kind={kind} tone={tone} allowFontScaling={false}>
            {withSign(isClockGuessed ? 'about' : 'exact', formatClock(ms))}
          </Text>
        </Row>
      ))}
    </Group>
  );
}
