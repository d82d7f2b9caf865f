import { analysisServices } from '../analysis/services';
import { backgroundServices } from '../background/services';
import { connectionServices } from '../connection/services';
import { liveServices } from '../live/services';
import { transferServices } from '../logs/services';
import { platformServices } from '../platform/services';
import { trackServices } from '../track/services';

/** Every way in which the app reaches the world. Where a platform cannot do a thing, that service is absent. */
export const realServices = () => ({
  ...platformServices(),
  ...connectionServices(),
  ...backgroundServices(),
  ...trackServices(),
  ...transferServices(),
  ...analysisServices(),
  ...liveServices(),
});

export type Services = ReturnType<typeof realServices>;
