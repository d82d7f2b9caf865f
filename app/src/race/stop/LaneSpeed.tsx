import { displayOf } from '@rtd/core/channels/display';
import { gpsColumnsOf } from '@rtd/core/channels/gps';
import { pitRulesPreference } from '@rtd/core/race/rules';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useHeld } from '../../instruments/drawing';
import { Caption, Tile } from '../../instruments/Tile';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference, useUnits } from '../../state/preferences';
import { space } from '../../ui/tokens';
import { SPEED } from '../terms/measures';
import { BigDigits } from './BigDigits';

export function LaneSpeed({ style }: { style: StyleProp<ViewStyle> }) {
  const { readings } = useCockpit();
  const [{ laneLimitKmh }] = usePreference(pitRulesPreference);
  const choice = useUnits();
  const { format, units } = useMemo(() => displayOf(SPEED, choice), [choice]);
  const channels = useLive((state) => state.measuredChannels);
  const read = useMemo(() => {
    const { speed, toMps } = gpsColumnsOf(channels);
    return () => format(3.6 * toMps(readings.value(channels[speed]?.name)));
  }, [channels, format, readings]);
  const text = useHeld(read);
  const isOver = Number(text) > Number(format(laneLimitKmh));
  return (
    <Tile label={isOver ? 'Slow down' : 'Speed'} level={isOver ? 'alarm' : undefined} style={[{ gap: space.s }, style]}>
      <BigDigits role="group" label="Pit lane speed" text={text} widest="00" />
      <Caption size={15} align="center">
        Limit {format(laneLimitKmh)} {units}
      </Caption>
    </Tile>
  );
}
