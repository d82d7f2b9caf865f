import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useUnits } from '../../state/contexts';
import { usePolled } from '../../ui/usePolled';

/** A channel's latest value in the wall's units, or a dash when it is stale. */
export function useReadout(car: WatchedCar, channel: Channel) {
  const display = displayOf(channel, useUnits());
  return { display, text: display.format(usePolled(() => car.readings.value(channel.name))) };
}
