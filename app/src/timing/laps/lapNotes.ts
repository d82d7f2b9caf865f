import { countOf } from '@rtd/core/channels/numbers';
import type { Lap, LapTag } from '@rtd/core/timing/laps/lap';
import { compact } from 'es-toolkit';

const TAG_NAMES: Record<LapTag, string> = {
  out: 'Out lap',
  in: 'In lap',
  cut: 'Cut',
  estimated: 'Estimated',
  invalid: 'Invalid',
  flag: 'Under a flag',
};

/** "Jo · In lap" */
export const lapNotes = (lap: Lap) =>
  compact([
    lap.driver,
    lap.excluded && 'Excluded',
    ...lap.tags.map((tag) => TAG_NAMES[tag]),
    lap.cones > 0 && `${countOf(lap.cones, 'cone')}, +${lap.penaltyMs / 1000} s`,
    lap.courseName ?? (lap.direction === 'reverse' && 'Reverse'),
  ]).join(' · ');
