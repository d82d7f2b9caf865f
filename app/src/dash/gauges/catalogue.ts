import { bar } from './bar';
import { delta } from './delta';
import { digital } from './digital';
import { gear } from './gear';
import { gg } from './gg';
import type { GaugeKind } from './kind';
import { map } from './map';
import { round } from './round';
import { shift } from './shift';
import { tacho } from './tacho';
import { thermal } from './thermal/thermal';

/** The keys are stored in users' screens, so they never change. */
export const GAUGE_KINDS = new Map<string, GaugeKind>(
  Object.entries({ digital, bar, round, thermal, delta, shift, tacho, gear, gg, map }),
);
