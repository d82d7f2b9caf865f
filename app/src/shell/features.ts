import { alarmsFeature } from '../alarms/feature';
import { analysisFeature } from '../analysis/feature';
import { backgroundFeature } from '../background/feature';
import { connectionFeature } from '../connection/feature';
import { dashFeature } from '../dash/feature';
import { diagnosticsFeature } from '../diagnostics/feature';
import { liveFeature } from '../live/feature';
import { transferFeature } from '../logs/feature';
import { mathFeature } from '../math/feature';
import { pitFeature } from '../race/feature';
import { recordingFeature } from '../recording/feature';
import { settingsFeature } from '../settings/feature';
import { setupFeature } from '../setup/feature';
import { trackFeature } from '../track/feature';
import type { Feature } from './feature';

/** Banners, badges and Settings rows appear in this order; later overlays lie on top. */
export const FEATURES: readonly Feature[] = [
  alarmsFeature,
  dashFeature,
  trackFeature,
  pitFeature,
  mathFeature,
  connectionFeature,
  liveFeature,
  recordingFeature,
  backgroundFeature,
  analysisFeature,
  transferFeature,
  setupFeature,
  diagnosticsFeature,
  settingsFeature,
];
