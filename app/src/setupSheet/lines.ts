import type { UnitChoice } from '@rtd/core/channels/display';
import { tyreUnitsPreference } from '@rtd/core/setupSheet/fields';
import type { SheetLine } from '@rtd/core/setupSheet/sheet';
import { usePreference, useUnits } from '../state/preferences';
import type { Tone } from '../ui/tokens';

export function useSheetUnits(): UnitChoice {
  const [units, [pressure]] = [useUnits(), usePreference(tyreUnitsPreference)];
  return pressure ? { ...units, pressure } : units;
}

export const toneOf = (line?: SheetLine): Tone =>
  !line || line.value === null || line.source === 'carried' ? 'muted' : line.was === undefined ? 'text' : 'accent';

/** What the tone says, in words. */
export function sourceOf(line?: SheetLine) {
  if (!line || line.value === null) return '';
  return { carried: 'Carried', sensor: 'Sensor', entered: line.was === undefined ? '' : 'Changed' }[line.source];
}
