import { UserError } from '@rtd/core/base/errors';
import { TIME_UNIT_IDS, type ChooseTime } from '@rtd/core/logs/reading/timeChoice';

export const TIME_OPTIONS = { 'time-column': { type: 'string' }, 'time-unit': { type: 'string' } } as const;
export const TIME_USAGE = '[--time-column NAME] [--time-unit UNIT]';
export const TIME_ADVICE = `Say which is meant with --time-column NAME and --time-unit ${TIME_UNIT_IDS.join('|')}.`;

export function timeOf(values: { 'time-column'?: string; 'time-unit'?: string }): ChooseTime {
  const { 'time-column': column, 'time-unit': given } = values;
  const unit = TIME_UNIT_IDS.find((id) => id === given);
  if (given !== undefined && !unit)
    throw new UserError(`--time-unit must be one of ${TIME_UNIT_IDS.join(', ')}, not "${given}".`);
  return () => ({ column, unit });
}
