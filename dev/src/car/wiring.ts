import { chunk, range } from 'es-toolkit';
import type { Model } from '../emulator/models.ts';
import type { CanFrame, Fix, Senses } from '../emulator/sensing/senses.ts';
import {
  blankMapping,
  channel,
  CORNERS,
  type ChannelSettings,
  type Settings,
  type SlotList,
} from '../emulator/settings/factory.ts';
import type { Driver } from './driver.ts';
import { TANK_L, TYRE_ZONES, type CarState } from './mechanics.ts';

type Signal = [ChannelSettings, read: (car: CarState) => number];

const RPM = channel('RPM', 'rpm', 0, 8000, 0, 50);
const OIL_PRESSURE = channel('OilPress', 'psi', 0, 100, 0, 10);

const POWERTRAIN: Signal[] = [
  [RPM, (car) => car.rpm],
  [OIL_PRESSURE, (car) => car.oilPsi],
  [channel('Gear', '', 0, 6, 0, 10), (car) => car.gear],
  [channel('TPS', '%', 0, 100, 0, 25), (car) => car.throttlePct],
  [channel('Brake', '%', 0, 100, 0, 25), (car) => car.brakePct],
  [channel('Steering', 'Deg', -180, 180, 0, 25), (car) => car.steeringDeg],
  [channel('OilTemp', 'C', 0, 160, 0, 1), (car) => car.oilC],
  [channel('FuelLevel', 'L', 0, TANK_L, 1, 5), (car) => car.fuelGaugeL],
  [channel('FuelPress', 'psi', 0, 100, 1, 5), (car) => car.fuelPsi],
  [channel('AFR', '', 10, 20, 1, 10), (car) => car.airFuelRatio],
];

const TYRES: Signal[] = [
  ...CORNERS.flatMap((corner, wheel) =>
    range(TYRE_ZONES).map((zone): Signal => [
      channel(`TireTmp${corner}${zone + 1}`, 'C', 20, 120, 1, 5),
      (car) => car.tyres[wheel].zonesC[zone],
    ]),
  ),
  ...CORNERS.map((corner, wheel): Signal => [
    channel(`TirePress${corner}`, 'psi', 0, 50, 1, 1),
    (car) => car.tyres[wheel].psi,
  ]),
];

/** A made-up wiring: four signed little-endian words to a frame, from id 0x600 on each bus. */
const FRAMES = [POWERTRAIN, TYRES].flatMap((signals, bus) =>
  chunk(signals, 4).map((words, index) => ({ bus, id: 0x600 + index, words })),
);

/** What the ECU answers in mode 1, as SAE J1979 scales it. */
export const PIDS: Record<number, [bytes: number, raw: (car: CarState, speedMps: number) => number]> = {
  0x04: [1, (car) => 40 + car.throttlePct * 2.1],
  0x05: [1, (car) => car.coolantC + 40],
  0x0b: [1, (car) => 30 + car.throttlePct * 0.7],
  0x0c: [2, (car) => car.rpm * 4],
  0x0d: [1, (_, speedMps) => speedMps * 3.6],
  0x0f: [1, (car) => car.intakeC + 40],
  0x11: [1, (car) => car.throttlePct * 2.55],
  0x2f: [1, (car) => (car.fuelGaugeL / TANK_L) * 255],
  0x42: [2, (car) => car.batteryVolts * 1000],
  0x5c: [1, (car) => car.oilC + 40],
  0x5e: [2, (car) => car.fuelLPerH * 20],
};

const ECU_ID = 0x7e8;
const PULSES_PER_TURN = 2;
/** A sender that gives 0.5 to 4.5 V for 0 to 100 psi. */
const OIL_SENDER = { scaling: 25, offset: -12.5 };

function canFrames(car: CarState): CanFrame[] {
  return FRAMES.map(({ bus, id, words }) => {
    const data = [0, 0, 0, 0, 0, 0, 0, 0];
    words.forEach(([{ prec }, read], index) => {
      const raw = Math.round(read(car) * 10 ** prec);
      data[2 * index] = raw & 0xff;
      data[2 * index + 1] = (raw >> 8) & 0xff;
    });
    return { bus, id, data };
  });
}

const TYRE_RECEIVER_ID = 0x18fef433;
const TYRE_SENSOR_TURN_MS = 250;
const TYRE_SENSOR_DECIVOLTS = 30;

/** The receiver passes on one wheel's sensor at a time. */
function tyreSensorFrame({ tyres }: CarState, timeMs: number): CanFrame {
  const wheel = Math.floor(timeMs / TYRE_SENSOR_TURN_MS) % tyres.length;
  const kPa = Math.round(tyres[wheel].psi * 6.894757);
  const data = [wheel + 1, kPa >> 8, kPa & 0xff, Math.round(tyres[wheel].airC), TYRE_SENSOR_DECIVOLTS, 0, 0, 0];
  return { bus: 0, id: TYRE_RECEIVER_ID, data };
}

const GPS_ID = 0x610;
const PER_DEGREE = 10_000_000;
const GPS_MAPPINGS = [
  { ...channel('Latitude', 'Degrees', -180, 180, 6, 10), id: GPS_ID, offset: 0, div: PER_DEGREE },
  { ...channel('Longitude', 'Degrees', -180, 180, 6, 10), id: GPS_ID, offset: 4, div: PER_DEGREE },
  { ...channel('Speed', 'kph', 0, 250, 2, 10), id: GPS_ID + 1, offset: 0, div: 100 },
];

/** The car's own receiver, for a logger that has none. */
export function gpsFrames({ lat, lon, speedMps }: Fix): CanFrame[] {
  const bytesOf = (value: number) => [value & 0xff, (value >> 8) & 0xff, (value >> 16) & 0xff, value >>> 24];
  return [
    { bus: 0, id: GPS_ID, data: [...bytesOf(lat * PER_DEGREE), ...bytesOf(lon * PER_DEGREE)] },
    { bus: 0, id: GPS_ID + 1, data: bytesOf(speedMps * 360) },
  ];
}

/** What the car's loom brings to the logger. */
export function loomOf(car: CarState, { speedMps, timeMs }: Driver): Senses & { canFrames: CanFrame[] } {
  return {
    batteryVolts: car.batteryVolts,
    analogVolts: [(car.oilPsi - OIL_SENDER.offset) / OIL_SENDER.scaling],
    pulseHz: [(car.rpm / 60) * PULSES_PER_TURN],
    digital: [Number(car.brakePct > 2)],
    tyres: car.tyres,
    canFrames: [...canFrames(car), tyreSensorFrame(car, timeMs)],
    answer(mode, pid) {
      if (mode !== 1 || !PIDS[pid]) return undefined;
      const [length, read] = PIDS[pid];
      const data = Buffer.from([length + 2, 0x41, pid, 0, 0, 0, 0, 0]);
      data.writeUIntBE(Math.round(read(car, speedMps)), 3, length);
      return { bus: 0, id: ECU_ID, data };
    },
  };
}

function fillList<T>(list: SlotList<T>, entries: T[]) {
  list.slots.splice(0, entries.length, ...entries);
  Object.assign(list, { en: 1, length: entries.length });
}

/** Sets a logger up for this car: its own inputs where it has them, and the buses that it has for the rest. */
export function wireUp(settings: Settings, { counts, flags }: Model) {
  if (counts.analog > 1) Object.assign(settings.analog[0], OIL_PRESSURE, OIL_SENDER);
  if (counts.timer > 0) Object.assign(settings.timer[0], RPM, { ppr: PULSES_PER_TURN });
  const heard = settings.tpms.pressEn ? CORNERS.map((corner) => ({ nm: `TirePress${corner}` })) : [];
  const direct = [...settings.analog, ...settings.timer, ...heard];

  const plain = { ...blankMapping(), subId: -1, mult: 1, div: 1 };
  const mappings = FRAMES.flatMap(({ bus, id, words }) =>
    words.map(([entry], index) => ({
      ...plain,
      ...entry,
      bus,
      id,
      offset: 2 * index,
      len: 2,
      type: 1,
      div: 10 ** entry.prec,
    })),
  );
  fillList(settings.canChan, [
    ...mappings.filter(({ bus, nm }) => bus < counts.can && !direct.some((input) => input.nm === nm)),
    ...(flags.includes('gps') ? [] : GPS_MAPPINGS.map((entry) => ({ ...plain, ...entry, len: 4, type: 1 }))),
  ]);

  const asked = (pid: number) => ({
    ...plain,
    id: ECU_ID,
    bigEndian: true,
    offset: 3,
    len: PIDS[pid][0],
    pid,
    mode: 1,
    pass: false,
  });
  fillList(settings.obd2, [
    { ...asked(0x05), ...channel('Coolant', 'C', 0, 130, 0, 5), add: -40 },
    { ...asked(0x0f), ...channel('IAT', 'C', 0, 80, 0, 1), add: -40 },
    { ...asked(0x5e), ...channel('FuelRate', 'L/h', 0, 100, 2, 10), div: 20 },
  ]);
}
