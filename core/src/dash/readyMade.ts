import { chunk, compact } from 'es-toolkit';
import { newId } from '../base/ids.ts';
import type { Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import { channelInRole, type Role } from '../channels/roles.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { besideTall, inGrid, inRows } from './arrange.ts';
import { G_RANGE, newGauge, shiftRange, tachoRange, unheardChannel } from './gauge.ts';
import { CELLS, CORNERS, type DashScreen, type Gauge } from './screens.ts';
import { findCorners, pressuresOf, zonesOf } from './thermal.ts';

const { delta, predicted, best, last, lapTime, lapNumber } = TIMING_CHANNELS;

/** Makes gauges from the channels at hand. One for a role that no channel plays is undefined. */
function workshop(channels: readonly Channel[], choice: UnitChoice) {
  const gauge = (channel: Channel, more?: Partial<Gauge>) => newGauge(channel, choice, more);
  const find = (role: Role) => channelInRole(channels, role);
  const inRole = (role: Role, more?: Partial<Gauge>) => find(role) && gauge(find(role)!, more);
  const clocks = [find('interval'), find('utc')];
  return {
    /** Without the logger's two clocks, which it always sends. */
    channels: channels.filter((channel) => !clocks.includes(channel)),
    gauge,
    find,
    inRole,
    inRoles: (type: string, ...roles: Role[]) => compact(roles.map((role) => inRole(role, { type }))),
    named: (name: string, more?: Partial<Gauge>) =>
      gauge(
        channels.find((each) => each.name === name)!,
        more,
      ),
  };
}

type Workshop = ReturnType<typeof workshop>;

function race({ gauge, find, inRole, inRoles }: Workshop) {
  const rpm = find('rpm');
  const centre = find('gear') ?? find('speed');
  const dial = rpm
    ? gauge(rpm, { type: 'tacho', ...tachoRange(rpm), secondChannel: centre?.name })
    : (inRole('speed', { type: 'round' }) ?? gauge(lapNumber));
  const vitals = inRoles('digital', 'coolant', 'oilTemp', 'oilPressure', 'fuelLevel', 'battery', 'fuelPressure');
  return compact([
    rpm && gauge(rpm, { type: 'shift', span: 4, rows: 0, ...shiftRange(rpm) }),
    { ...dial, rows: 2 },
    gauge(delta, { type: 'delta', span: 2, rows: 2 }),
    gauge(last),
    gauge(best),
    ...inRows([...vitals, gauge(lapTime), gauge(predicted)].slice(0, 4)),
  ]);
}

const timer = ({ gauge }: Workshop) => [
  gauge(delta, { type: 'delta', span: 4, rows: 3 }),
  ...[lapTime, predicted, last, best].map((channel) => gauge(channel)),
];

const engine = ({ inRoles }: Workshop) =>
  besideTall(inRoles('round', 'rpm', 'oilPressure'), [
    ...inRoles('bar', 'coolant', 'oilTemp', 'fuelLevel', 'throttle'),
    ...inRoles('digital', 'speed', 'battery', 'fuelPressure'),
    ...inRoles('gear', 'gear'),
  ]);

function tyres({ channels, named }: Workshop) {
  const sets = { Tyres: findCorners(channels, 'tyres'), Brakes: findCorners(channels, 'brakes') };
  const thermals = Object.entries(sets).flatMap(([label, corners]) => {
    const [first] = zonesOf(corners);
    return first ? named(first, { type: 'thermal', rows: 3, label, corners }) : [];
  });
  return inGrid(thermals.length ? thermals : pressuresOf(sets.Tyres).map((name) => named(name)));
}

function driver({ find, inRole, inRoles }: Workshop) {
  const lengthwise = find('longitudinalG');
  const circle = lengthwise && inRole('lateralG', { type: 'gg', secondChannel: lengthwise.name, ...G_RANGE });
  const small = [...inRoles('digital', 'speed'), ...inRoles('gear', 'gear'), ...inRoles('bar', 'throttle', 'brake')];
  const tall = inRows(compact([inRole('latitude', { type: 'map' }), circle]));
  return [...tall.map((gauge) => ({ ...gauge, rows: 2 })), ...inRows(small)];
}

const paged = ({ gauge }: Workshop, channels: readonly Channel[], perPage: number) =>
  chunk(channels, perPage).map((page) => inGrid(page.map((channel) => gauge(channel))));

interface ReadyMade {
  /** Of its screens. */
  title: string;
  pages(shop: Workshop): Gauge[][];
}

const READY_MADE = {
  race: { title: 'Race', pages: (shop) => [race(shop)] },
  timer: { title: 'Timer', pages: (shop) => [timer(shop)] },
  engine: { title: 'Engine', pages: (shop) => [engine(shop)] },
  tyres: { title: 'Tyres', pages: (shop) => [tyres(shop)] },
  driver: { title: 'Driver', pages: (shop) => [driver(shop)] },
  all: { title: 'All', pages: (shop) => paged(shop, shop.channels, CELLS) },
  enabled: { title: 'Channels', pages: (shop) => paged(shop, shop.channels, 8) },
} satisfies Record<string, ReadyMade>;

export type ReadyMadeId = keyof typeof READY_MADE;
export const isReadyMadeId = (id: string): id is ReadyMadeId => Object.hasOwn(READY_MADE, id);

/** Gives a ready-made screen its shape until a logger has been heard. */
const TYPICAL_CHANNELS = [
  { ...unheardChannel('RPM'), max: 8000 },
  ...'Speed Gear TPS Brake Coolant OilTemp OilPress FuelLevel Battery AccelX AccelY Latitude'
    .split(' ')
    .concat(CORNERS.map((corner) => `TireTmp${corner}`))
    .map((name) => unheardChannel(name)),
];

/** Empty where the channels give it nothing to show. */
export function readyMadeScreens(id: ReadyMadeId, channels: readonly Channel[], choice: UnitChoice): DashScreen[] {
  const { title, pages } = READY_MADE[id];
  if (channels.length === 0) {
    return [{ id: newId(), title, gauges: pages(workshop(TYPICAL_CHANNELS, choice))[0], fitLater: id }];
  }
  const filled = pages(workshop(channels, choice)).filter((gauges) => gauges.length);
  return filled.map((gauges, index) => ({
    id: newId(),
    title: filled.length > 1 ? `${title} ${index + 1}` : title,
    gauges,
  }));
}
