import { chunk, isEqual } from 'es-toolkit';
import { newId } from '../base/ids.ts';
import type { Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import type { Meaning } from '../channels/meanings.ts';
import { CORNERS } from '../channels/wheels.ts';
import { PIT_CHANNELS } from '../race/channels.ts';
import { OFFICIAL_CHANNELS } from '../race/officialChannels.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { besideTall, inGrid, inRows } from './arrange.ts';
import { enabledOf, ggCircleOn, onChannel, onMeaning, shiftLightsOn, tachoOn, thermalOn } from './bindings.ts';
import { newGauge, unheardChannel, type Binding } from './gauge.ts';
import { CELLS, type DashScreen, type Gauge } from './screens.ts';
import { findCorners, pressuresOf } from './thermal.ts';

const { delta, predicted, best, last, lapTime, lapNumber } = TIMING_CHANNELS;

/** Makes gauges from the channels at hand. */
function workshop(channels: readonly Channel[], choice: UnitChoice) {
  const car = [channels, choice] as const;
  return {
    car,
    enabled: enabledOf(channels),
    on: (channel: Channel, more?: Partial<Gauge>) => newGauge({ ...onChannel(channel, choice), ...more }),
    onMeanings: (type: string, ...meanings: Meaning[]) =>
      meanings.flatMap((meaning) => ifFound(type, onMeaning(meaning, ...car))),
  };
}

type Workshop = ReturnType<typeof workshop>;

const ifFound = (type: string, binding: Binding | undefined) => (binding ? [newGauge({ ...binding, type })] : []);

function race({ car, on, onMeanings }: Workshop) {
  const [dial] = [...ifFound('tacho', tachoOn(...car)), ...onMeanings('round', 'speed'), on(lapNumber)];
  const vitals = onMeanings('digital', 'coolant', 'oilTemp', 'oilPressure', 'fuelLevel', 'battery', 'fuelPressure');
  return [
    ...ifFound('shift', shiftLightsOn(...car)),
    { ...dial, rows: 2 },
    on(delta, { type: 'delta', span: 2, rows: 2 }),
    on(last),
    on(best),
    ...inRows([...vitals, on(lapTime), on(predicted)].slice(0, 4)),
  ];
}

const timer = ({ on }: Workshop) => [
  on(delta, { type: 'delta', span: 4, rows: 3 }),
  on(lapTime, { span: 2 }),
  on(last),
  on(best),
];

function endurance({ on, onMeanings }: Workshop) {
  const { stint, stintLeft, raceLeft, lapsLeft, fuel, windowCloses, fuelPerLap, lastStop } = PIT_CHANNELS;
  const [main, spare] = [
    [stint, stintLeft, lapsLeft, windowCloses, raceLeft, fuel],
    [fuelPerLap, lastStop],
  ].map((channels) => channels.map((channel) => on(channel)));
  const small = [...main, ...onMeanings('digital', 'coolant', 'oilPressure'), ...spare];
  return besideTall([on(delta, { type: 'delta' })], small.slice(0, 8));
}

function position({ on }: Workshop) {
  const { classPosition, flag, ahead, behind, age } = OFFICIAL_CHANNELS;
  return [
    ...[classPosition, flag, ahead, behind].map((channel) => on(channel, { span: 2, rows: 2 })),
    ...[delta, last, PIT_CHANNELS.lapsLeft, age].map((channel) => on(channel)),
  ];
}

function engine({ onMeanings }: Workshop) {
  const speeds = onMeanings('digital', 'speed');
  const gauges = besideTall(onMeanings('round', 'rpm', 'oilPressure'), [
    ...onMeanings('bar', 'coolant', 'oilTemp', 'fuelLevel', 'throttle'),
    ...speeds,
    ...onMeanings('digital', 'battery', 'fuelPressure'),
    ...onMeanings('gear', 'gear'),
  ]);
  return gauges.length > speeds.length ? gauges : [];
}

function tyres({ car, enabled, on }: Workshop) {
  const thermals = (['tyres', 'brakes'] as const).flatMap((subject) => ifFound('thermal', thermalOn(subject, ...car)));
  if (thermals.length) return inRows(thermals).map((gauge) => ({ ...gauge, rows: 3 }));
  const pressures = pressuresOf(findCorners(enabled, 'tyres'));
  return inGrid(pressures.map((pressure) => on(enabled.find(({ name }) => name === pressure)!)));
}

function driver({ car, onMeanings }: Workshop) {
  const tall = [...onMeanings('map', 'latitude'), ...ifFound('gg', ggCircleOn(...car))];
  const small = [
    ...onMeanings('digital', 'speed'),
    ...onMeanings('gear', 'gear'),
    ...onMeanings('bar', 'throttle', 'brake'),
  ];
  return [...inRows(tall).map((gauge) => ({ ...gauge, rows: 2 })), ...inRows(small)];
}

const paged = ({ enabled, on }: Workshop, perPage: number) =>
  chunk(enabled, perPage).map((page) => inGrid(page.map((channel) => on(channel))));

interface ReadyMade {
  /** Of its screens. */
  title: string;
  pages(shop: Workshop): Gauge[][];
}

const READY_MADE = {
  race: { title: 'Race', pages: (shop) => [race(shop)] },
  timer: { title: 'Timer', pages: (shop) => [timer(shop)] },
  endurance: { title: 'Endurance', pages: (shop) => [endurance(shop)] },
  position: { title: 'Position', pages: (shop) => [position(shop)] },
  engine: { title: 'Engine', pages: (shop) => [engine(shop)] },
  tyres: { title: 'Tyres', pages: (shop) => [tyres(shop)] },
  driver: { title: 'Driver', pages: (shop) => [driver(shop)] },
  all: { title: 'All', pages: (shop) => paged(shop, CELLS) },
  enabled: { title: 'Channels', pages: (shop) => paged(shop, 8) },
} satisfies Record<string, ReadyMade>;

export type ReadyMadeId = keyof typeof READY_MADE;
export const isReadyMadeId = (id: string): id is ReadyMadeId => Object.hasOwn(READY_MADE, id);
const READY_MADE_IDS = Object.keys(READY_MADE).filter(isReadyMadeId);

const TYPICAL_NAMES: Record<string, string[] | undefined> = {
  racebox: ['Speed', 'Latitude', 'AccelX', 'AccelY'],
  nmea: ['Speed', 'Latitude'],
  phone: ['Speed', 'Latitude', 'AccelX', 'AccelY'],
  elm327: ['RPM', 'Speed', 'TPS', 'FuelLevel', 'Battery', 'Coolant'],
};

/** Gives a ready-made screen its shape until the car has been heard, and units to limits that are typed meanwhile. */
function typicalChannels({ system, temperature, pressure }: UnitChoice, sources: readonly string[]) {
  const inUnits = (units: string, ...names: string[]) => names.map((name) => unheardChannel(name, units));
  const ofLogger = [
    { ...unheardChannel('RPM'), max: 8000 },
    ...inUnits(system === 'metric' ? 'km/h' : 'mph', 'Speed'),
    ...inUnits('', 'Gear', 'TPS', 'Brake', 'FuelLevel', 'Battery', 'AccelX', 'AccelY', 'Latitude'),
    ...inUnits(pressure, 'OilPress'),
    ...inUnits(temperature, 'Coolant', 'OilTemp', ...CORNERS.map((corner) => `TireTmp${corner}`)),
  ];
  return ofLogger.filter(({ name }) => sources.some((source) => TYPICAL_NAMES[source]?.includes(name) ?? true));
}

/** Empty where the channels give it nothing to show. With no channels yet, it is shaped for the car's kinds of source. */
export function readyMadeScreens(
  id: ReadyMadeId,
  channels: readonly Channel[],
  choice: UnitChoice,
  sources: readonly string[] = [],
): DashScreen[] {
  const { title, pages } = READY_MADE[id];
  if (channels.length === 0) {
    const shapedFor = sources.length > 0 && !sources.includes('logger') ? [...sources] : undefined;
    const [gauges] = pages(workshop(typicalChannels(choice, shapedFor ?? ['logger']), choice));
    return gauges.length > 0 ? [{ id: newId(), title, gauges, fitLater: id, ...(shapedFor && { shapedFor }) }] : [];
  }
  const filled = pages(workshop(channels, choice)).filter((gauges) => gauges.length);
  return filled.map((gauges, index) => ({
    id: newId(),
    title: filled.length > 1 ? `${title} ${index + 1}` : title,
    gauges,
  }));
}

const withoutIds = (screen: DashScreen) => ({
  ...screen,
  id: '',
  gauges: screen.gauges.map((gauge) => ({ ...gauge, id: '' })),
});

export const isSameScreen = (one: DashScreen, other: DashScreen) => isEqual(withoutIds(one), withoutIds(other));

/** It is just what the app would make for these channels, or for none. */
export const isAsReadyMade = (screen: DashScreen, channels: readonly Channel[], choice: UnitChoice) =>
  READY_MADE_IDS.flatMap((id) => readyMadeScreens(id, screen.fitLater ? [] : channels, choice, screen.shapedFor)).some(
    (made) => isSameScreen(made, screen),
  );

/** A ready-made screen that nobody has changed, made again for other channels. Undefined for any other screen. */
export function remade(screen: DashScreen, before: readonly Channel[], now: readonly Channel[], choice: UnitChoice) {
  for (const id of READY_MADE_IDS.filter((each) => screen.title.startsWith(READY_MADE[each].title))) {
    const [were, are] = [readyMadeScreens(id, before, choice), readyMadeScreens(id, now, choice)];
    const page = were.findIndex((made) => isSameScreen(made, screen));
    if (page < 0 || are.length === 0) continue;
    const pages = are.slice(page, page === were.length - 1 ? undefined : page + 1);
    return { id, screens: pages.map((made, index) => (index === 0 ? { ...made, id: screen.id } : made)) };
  }
}
