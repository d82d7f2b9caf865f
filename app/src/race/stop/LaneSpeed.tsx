import { displayOf } from '@rtd/core/channels/display';
import { gpsColumnsOf } from '@rtd/core/channels/gps';
import { pitRulesPreference } from '@rtd/core/race/rules';
import type { StyleProp, ViewStyle } from 'react-native';
import { Caption, Tile } from '../../instruments/Tile';
import { useCockpit, usePreference, useUnits } from '../../state/contexts';
import { useWatched } from '../../state/useWatched';
import { space } from '../../ui/tokens';
import { usePolled } from '../../ui/usePolled';
import { SPEED } from '../terms/measures';
import { BigDigits } from './BigDigits';

export function LaneSpeed({ style }: { style: StyleProp<ViewStyle> }) {
  const { readings } = useCockpit();
  const [{ laneLimitKmh }] = usePreference(pitRulesPreference);
  const { format, units } = displayOf(SPEED, useUnits());
  const channels = useWatched(readings.measured);
  const { speed, toMps } = gpsColumnsOf(channels);
  const text = usePolled(() => format(3.6 * toMps(readings.value(channels[speed]?.name))), 100);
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
