import { plan, raceControls, strategy } from './kinds/crew';
import type { WallPanel } from './kinds/kind';
import { lap } from './kinds/lap';
import { laps } from './kinds/laps';
import { map } from './kinds/map';
import { messages } from './kinds/messages';
import { flag, rivals, standings } from './kinds/official';
import { nextStop, stintAndFuel, stints } from './kinds/race';
import { trend } from './kinds/trend';
import { vitals } from './kinds/vitals';

/** In the order that they are offered. The keys are stored in viewers' layouts, so they never change. */
export const WALL_PANELS = new Map<string, WallPanel>([
  ['lap', lap],
  ['laps', laps],
  ['map', map],
  ['vitals', vitals],
  ['trend', trend],
  ['messages', messages],
  ['stintAndFuel', stintAndFuel],
  ['nextStop', nextStop],
  ['strategy', strategy],
  ['plan', plan],
  ['raceControls', raceControls],
  ['stints', stints],
  ['standings', standings],
  ['rivals', rivals],
  ['flag', flag],
]);
