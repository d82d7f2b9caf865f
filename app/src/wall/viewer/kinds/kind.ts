import type { PanelOptions } from '@rtd/core/panels/layout';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import type { PanelKind } from '../../../panels/kind';
import type { Team } from '../context';
import type { Page } from '../usePlace';

/** What every panel of the wall is about. */
export interface OnShow {
  team: Team;
  car: WatchedCar;
  open(page: Page): void;
}

export type WallPanel<Options extends PanelOptions = PanelOptions> = PanelKind<OnShow, Options>;

/** For a panel's surface, so that it fills its place. */
export const GROWS = { flexGrow: 1, flexShrink: 1 };
