import { formatMeasure, type UnitChoice } from '@rtd/core/channels/display';
import { NO_VALUE } from '@rtd/core/channels/numbers';

export const NOT_ENOUGH_DATA = 'Not enough data';

export const driverName = (driver: string | null) => driver ?? 'Not named';

export const formatFuel = (litres: number, units: UnitChoice, precision = 1) =>
  Number.isFinite(litres) ? formatMeasure(litres, 'L', precision, units) : NO_VALUE;

export const formatRange = (low: number, high: number) => (low === high ? `${low}` : `${low}–${high}`);

export const fuelQuestionOn = ({ lapNumber }: { lapNumber: number }) => `Fuel added on lap ${lapNumber}?`;

export const stintTone = (leftMs: number, warningMs: number) =>
  leftMs <= 0 ? 'bad' : leftMs <= warningMs ? 'warn' : undefined;
