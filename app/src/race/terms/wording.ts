import { formatMeasure, type UnitChoice } from '@rtd/core/channels/display';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import { racePreference } from '@rtd/core/race/rules';

export const NOT_ENOUGH_DATA = 'Not enough data';

export const driverName = (driver: string | null) => driver ?? 'Not named';

export const formatFuel = (litres: number, units: UnitChoice, precision = 1) =>
  Number.isFinite(litres) ? formatMeasure(litres, 'L', precision, units) : NO_VALUE;

export const formatRange = (low: number, high: number) => (low === high ? `${low}` : `${low}–${high}`);

export const stintTone = (leftMs: number, warningMin = racePreference.initial.stintWarningMin) =>
  leftMs <= 0 ? 'bad' : leftMs <= warningMin * 60_000 ? 'warn' : undefined;
