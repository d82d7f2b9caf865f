import { compact } from 'es-toolkit';
import { z } from 'zod';
import { formatNumber } from '../channels/numbers.ts';
import { definePreference, type Preferences } from '../database/preferences.ts';
import { FLAG_NAMES, type Flag } from '../race/flags.ts';
import type { Neighbour, OurPlace } from './word.ts';

export const speakFlagsPreference = definePreference('speakFlags', z.boolean(), true);
export const positionCallsPreference = definePreference('positionCalls', z.enum(['off', 'changes', 'laps']), 'off');

/** A car further off than this is not being raced. */
const LONGEST_SPOKEN_GAP_MS = 100_000;

const gapCall = (side: string, other: Pick<Neighbour, 'gapMs'> | null) =>
  other &&
  other.gapMs < LONGEST_SPOKEN_GAP_MS &&
  `Gap ${side} ${formatNumber(other.gapMs / 1000, other.gapMs < 10_000 ? 1 : 0)}.`;

/** "P 3. Gap ahead 4.2. Gap behind 12." */
export const placeCall = ({ classPosition, ahead, behind }: OurPlace) =>
  compact([`P ${classPosition}.`, gapCall('ahead', ahead), gapCall('behind', behind)]).join(' ');

/** Gives what is new enough to say. It is handed a flag and a place only while they are fresh. */
export function createOfficialCalls(preferences: Pick<Preferences, 'get'>) {
  let saidFlag: Flag = 'green';
  let saidPlace: OurPlace | undefined;

  return function callsFor(flag: Flag, place: OurPlace | null): string[] {
    const calls = preferences.get(positionCallsPreference);
    const isNewFlag = flag !== 'none' && flag !== saidFlag;
    const isNewPlace =
      place &&
      (place.classPosition !== saidPlace?.classPosition || (calls === 'laps' && place.laps !== saidPlace.laps));
    if (isNewFlag) saidFlag = flag;
    if (isNewPlace) saidPlace = place;
    return compact([
      isNewFlag && preferences.get(speakFlagsPreference) && `${FLAG_NAMES[flag]}.`,
      isNewPlace && calls !== 'off' && placeCall(place),
    ]);
  };
}
