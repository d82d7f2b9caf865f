import { bar } from './kinds/bar';
import { delta } from './kinds/delta';
import { digital } from './kinds/digital';
import { gear } from './kinds/gear';
import { gg } from './kinds/gg';
import type { GaugeKind } from './kinds/kind';
import { map } from './kinds/map';
import { round } from './kinds/round';
import { shift } from './kinds/shift';
import { tacho } from './kinds/tacho';
import { thermal } from './kinds/thermal/thermal';

/** The keys are stored in users' screens, so they never change. */
export const GAUGE_KINDS = new Map<string, GaugeKind>(
  Object.entries({ digital, bar, round, thermal, delta, shift, tacho, gear, gg, map }),
);
