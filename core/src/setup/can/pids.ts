import { convert } from '../../channels/units.ts';
import type { JsonObject } from '../json.ts';
import { BLANK_MAPPING } from './mapping.ts';

/** An answer is `length, 0x41, PID, A, B, …` from the engine's controller. */
export const BLANK_PID = {
  ...BLANK_MAPPING,
  nm: 'Custom',
  id: 0x7e8,
  bigEndian: true,
  offset: 3,
  pid: 0,
  mode: 1,
  pass: false,
};

type PidEntry = typeof BLANK_PID;

type Row = [pid: number, nm: string, meaning: string, ut: string, len: number, Formula, Display];
type Formula = [mult: number, div: number, add: number];
type Display = [min: number, max: number, prec: number, sr: number];

/** Mode 1 of SAE J1979. Ranges suit a gauge, and slow values are asked for seldom, since each PID slows the rest. */
const TABLE: Row[] = [
  [0x0c, 'RPM', 'Engine speed', 'rpm', 2, [1, 4, 0], [0, 8000, 0, 10]],
  [0x11, 'TPS', 'Throttle position', '%', 1, [100, 255, 0], [0, 100, 0, 10]],
  [0x05, 'Coolant', 'Coolant temperature', 'C', 1, [1, 1, -40], [0, 150, 0, 1]],
  [0x0f, 'IAT', 'Intake air temperature', 'C', 1, [1, 1, -40], [0, 100, 0, 1]],
  [0x5c, 'OilTemp', 'Oil temperature', 'C', 1, [1, 1, -40], [0, 180, 0, 1]],
  [0x2f, 'FuelLevel', 'Fuel in the tank', '%', 1, [100, 255, 0], [0, 100, 0, 1]],
  [0x0b, 'MAP', 'Manifold pressure, absolute', 'kPa', 1, [1, 1, 0], [0, 255, 0, 5]],
  [0x0d, 'WheelSpeed', 'Vehicle speed', 'kph', 1, [1, 1, 0], [0, 255, 0, 5]],
  [0x04, 'EngineLoad', 'Calculated load', '%', 1, [100, 255, 0], [0, 100, 0, 5]],
  [0x06, 'STFT1', 'Short-term fuel trim, bank 1', '%', 1, [100, 128, -100], [-25, 25, 1, 1]],
  [0x07, 'LTFT1', 'Long-term fuel trim, bank 1', '%', 1, [100, 128, -100], [-25, 25, 1, 1]],
  [0x0a, 'FuelPress', 'Fuel pressure', 'kPa', 1, [3, 1, 0], [0, 765, 0, 5]],
  [0x0e, 'IgnTiming', 'Ignition advance', 'deg', 1, [1, 2, -64], [-64, 64, 1, 5]],
  [0x10, 'MAF', 'Air mass flow', 'g/s', 2, [1, 100, 0], [0, 400, 1, 5]],
  [0x23, 'RailPress', 'Fuel rail pressure, direct injection', 'kPa', 2, [10, 1, 0], [0, 35000, 0, 5]],
  [0x24, 'Lambda', 'Wideband sensor 1, voltage type', '', 2, [1, 32768, 0], [0, 2, 3, 5]],
  [0x34, 'Lambda', 'Wideband sensor 1, current type', '', 2, [1, 32768, 0], [0, 2, 3, 5]],
  [0x33, 'Baro', 'Barometric pressure', 'kPa', 1, [1, 1, 0], [60, 110, 0, 1]],
  [0x3c, 'CatTemp', 'Catalyst temperature, bank 1', 'C', 2, [1, 10, -40], [0, 1100, 0, 1]],
  [0x42, 'EcuVolts', 'Control module supply', 'Volts', 2, [1, 1000, 0], [0, 20, 2, 1]],
  [0x44, 'LambdaCmd', 'Commanded lambda', '', 2, [1, 32768, 0], [0, 2, 3, 5]],
  [0x46, 'AmbientTemp', 'Outside air temperature', 'C', 1, [1, 1, -40], [-20, 50, 0, 1]],
  [0x49, 'Pedal', 'Accelerator pedal', '%', 1, [100, 255, 0], [0, 100, 0, 10]],
  [0x52, 'Ethanol', 'Ethanol content', '%', 1, [100, 255, 0], [0, 100, 0, 1]],
  [0x5e, 'FuelRate', 'Fuel use', 'L/h', 2, [1, 20, 0], [0, 150, 1, 5]],
  [0x62, 'TorquePct', 'Torque, as a share of reference', '%', 1, [1, 1, -125], [0, 100, 0, 5]],
];

/** The logger converts bar to psi, so kPa is first divided down to bar. */
function inImperial(entry: PidEntry): PidEntry {
  const ranged = (ut: string) => ({
    ...entry,
    ut,
    min: Math.round(convert(entry.min, entry.ut, ut)),
    max: Math.round(convert(entry.max, entry.ut, ut)),
  });
  if (entry.ut === 'C') return { ...ranged('F'), filtId: 1 };
  if (entry.ut === 'kPa') return { ...ranged('psi'), div: entry.div * 100, prec: 1, filtId: 3 };
  return entry.ut === 'kph' ? { ...ranged('mph'), filtId: 5 } : entry;
}

export const STANDARD_PIDS = TABLE.map(([pid, nm, meaning, ut, len, [mult, div, add], [min, max, prec, sr]]) => {
  const metric: PidEntry = { ...BLANK_PID, nm, ut, min, max, prec, sr, len, mult, div, add, pid };
  return { pid, meaning, metric, imperial: inImperial(metric) };
});

/** What a racer watches. No car answers every PID. */
export const COMMON_PIDS = STANDARD_PIDS.slice(0, 6);

export const asksFor = (entries: JsonObject[], standardPid: number) =>
  entries.some(({ pid, mode }) => pid === standardPid && mode === BLANK_PID.mode);
