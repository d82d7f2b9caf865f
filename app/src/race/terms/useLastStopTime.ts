import { formatClock, NO_VALUE } from '@rtd/core/channels/numbers';
import { raceStops } from '@rtd/core/race/greenToFlag';
import { withSign } from '@rtd/core/race/stops/accuracy';
import { lengthMs, stopsMade } from '@rtd/core/race/stops/stop';
import { useLive } from '../../state/live';

/** "1:31", or "≈1:31". */
export const useLastStopTime = () =>
  useLive(({ race }) => {
    const last = stopsMade(raceStops(race.stops, race)).at(-1);
    return last ? withSign(last.accuracy, formatClock(lengthMs(last))) : NO_VALUE;
  });
