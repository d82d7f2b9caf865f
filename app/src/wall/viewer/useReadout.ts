import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useLive } from '../../state/live';
import { useUnits } from '../../state/preferences';
import { ofCar } from './wallState';

/** A channel's latest value in the wall's units, or a dash when it is stale. */
export function useReadout(car: WatchedCar, channel: Channel) {
  const display = displayOf(channel, useUnits());
  const text = useLive(ofCar(car, ({ latest }) => display.format(latest[channel.name] ?? NaN)));
  return { display, text };
}
