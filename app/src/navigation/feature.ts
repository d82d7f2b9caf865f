import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { type ComponentType } from 'react';
import type { Services } from '../platform/ports/services';
import { carriedContext } from '../state/carried';
import type { Store } from '../state/live';
import type { Toaster } from '../state/toasts';
import type { Glyph } from '../ui/Icon';
import type { Router, Routes } from './routes';

export interface FeatureScreen {
  name: keyof Routes;
  /** Its address in a browser: `analysis/:sessionId`. */
  path: string;
  title: string;
  component: ComponentType;
  /** Lists the screen in Settings. */
  inSettings?: { group: 'Driving' | 'Pit wall and Podium' | 'This device'; icon: Glyph; detail: string };
}

/** What screens reach through hooks, for code that runs without a screen. */
export interface AppTools extends Router, Toaster {
  services: Services;
  dispatch: Store['dispatch'];
}

/** What a feature adds to the app. */
export interface Feature {
  /** Opened on top of the tabs. */
  screens?: FeatureScreen[];
  /** In the connection bar. */
  Badge?: ComponentType;
  /** Above every screen and sheet. It is mounted afresh as sheets open, so it holds no state. */
  Banner?: ComponentType;
  /** Always mounted, over the screen's area: prompts, and anything that takes the screen over. */
  Overlay?: ComponentType;
  /** Called once the cockpit runs, whether or not any screen is mounted. */
  onStart?(cockpit: Cockpit, app: AppTools): void;
}

export const FeaturesContext = carriedContext<readonly Feature[]>([]);
