import type { Stop } from '@rtd/core/base/listeners';
import type { Watched } from '@rtd/core/base/watched';

export interface Siren {
  /** A browser makes no sound until its page has been touched. Any tap or key lifts that. */
  isBlocked: Watched<boolean>;
  /** Until it is stopped. */
  sound(): Stop;
}
