import { nameOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { upperFirst } from 'es-toolkit';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useSlotTones } from '../chart/slots';

const MOST_WITH_TIMES = 3;

/** Which colour is which lap, in a line. */
export function LapKey({ laps }: { laps: readonly SessionLap[] }) {
  const tones = useSlotTones();
  return (
    <Text kind="strong" numberOfLines={1} style={{ flexShrink: 1, marginHorizontal: space.s }}>
      {laps.map((lap, slot) => (
        <Text key={slot} kind="strong" tone={tones[slot]}>
          {slot > 0 && '\u2003'}
          {upperFirst(nameOf(lap))}
          {laps.length <= MOST_WITH_TIMES && ` ${formatTimeOf(lap, lap.timeMs)}`}
        </Text>
      ))}
    </Text>
  );
}
