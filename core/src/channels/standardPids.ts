import type { Channel } from './channel.ts';

type Row = [pid: number, name: string, description: string, units: string, valueBytes: number, Formula, Display];
type Formula = [times: number, over: number, plus: number];
type Display = [min: number, max: number, precision: number, rateHz: number];

/** Mode 1 of SAE J1979. Ranges suit a gauge, and slow values are asked for seldom, since each PID slows the rest. */
const ROWS: Row[] = [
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

/** For a logger's Setup and for a dongle alike. The value is in an answer's first bytes, the high one first. */
export const PID_TABLE = ROWS.map(([pid, name, description, units, valueBytes, formula, display]) => {
  const [[times, over, plus], [min, max, precision, rateHz]] = [formula, display];
  const channel: Channel = { name, units, min, max, precision, rateHz };
  return { pid, description, channel, valueBytes, times, over, plus };
});

export type StandardPid = (typeof PID_TABLE)[number];
