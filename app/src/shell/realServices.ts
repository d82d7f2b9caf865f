import { nationalMapTile } from '@rtd/core/tracks/aerial';
import { analysisServices } from '../analysis/services';
import { backgroundServices } from '../background/services';
import { connectionServices } from '../links/services';
import { logsServices } from '../logs/services';
import { phoneServices } from '../phone/services';
import type { Services } from '../platform/ports/services';
import { platformServices } from '../platform/services';

export const realServices = (): Services => ({
  ...platformServices(),
  ...connectionServices(),
  ...backgroundServices(),

  ...logsServices(),
  ...analysisServices(),
  aerialTile: nationalMapTile,
  // Last, as on Android it has a `fetch` of its own.
  ...phoneServices(),
});
