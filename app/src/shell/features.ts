import { alarmsFeature } from '../alarms/feature';
import { coachFeature } from '../analysis/coach/feature';
import { analysisFeature } from '../analysis/feature';
import { backgroundFeature } from '../background/feature';
import { backupFeature } from '../backup/feature';
import { channelsFeature } from '../channels/feature';
import { dashFeature } from '../dash/feature';
import { diagnosticsFeature } from '../diagnostics/feature';
import { garageFeature } from '../garage/feature';
import { logsFeature } from '../logs/feature';
import { mathFeature } from '../math/feature';
import { messagesFeature } from '../messages/feature';
import type { Feature } from '../navigation/feature';
import { ourServerFeature } from '../ourServer/feature';
import { outingsFeature } from '../outings/feature';
import { podiumFeature } from '../podium/feature';
import { raceFeature } from '../race/feature';
import { recordingFeature } from '../recording/feature';
import { seasonFeature } from '../season/feature';
import { settingsFeature } from '../settings/feature';
import { setupFeature } from '../setup/feature';
import { setupSheetFeature } from '../setupSheet/feature';
import { sharedLapsFeature } from '../sharedLaps/feature';
import { sourcesFeature } from '../sources/feature';
import { teamFeature } from '../team/feature';
import { timingFeature } from '../timing/feature';
import { tracksFeature } from '../tracks/feature';
import { uplinksFeature } from '../uplinks/feature';
import { wallFeature } from '../wall/feature';

/** Banners, badges and Settings rows appear in this order; later overlays lie on top. */
export const FEATURES: readonly Feature[] = [
  alarmsFeature,
  garageFeature,
  dashFeature,
  timingFeature,
  tracksFeature,
  raceFeature,
  outingsFeature,
  setupSheetFeature,
  seasonFeature,
  channelsFeature,
  mathFeature,
  sourcesFeature,
  wallFeature,
  sharedLapsFeature,
  teamFeature,
  podiumFeature,
  ourServerFeature,
  uplinksFeature,
  messagesFeature,
  recordingFeature,
  backgroundFeature,
  analysisFeature,
  coachFeature,
  logsFeature,
  setupFeature,
  diagnosticsFeature,
  backupFeature,
  settingsFeature,
];
