import type { CockpitPorts } from '@rtd/core/cockpit/cockpit';
import type { AerialServices } from './aerial';
import type { BackgroundServices } from './background';
import type { ConnectionServices } from './connection';
import type { DropServices } from './fileDrops';
import type { PlatformServices } from './platform';
import type { VideoServices } from './videoFiles';

/** Every way in which the app reaches the world. Where a platform cannot do a thing, that service is absent. */
export type Services = CockpitPorts &
  PlatformServices &
  ConnectionServices &
  AerialServices &
  BackgroundServices &
  DropServices &
  VideoServices;
