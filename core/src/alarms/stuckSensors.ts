import { perChannelList, type Channel } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import { indexOfMeaning, meaningOf, quantityOf, type Meaning } from '../channels/meanings.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { converter, type Quantity } from '../channels/units.ts';

/** A swing is a gain or loss of this much, with a top that no car reaches in a paddock or on a tow rope. */
const SWING = { mps: { size: 20 / 3.6, top: 60 / 3.6 }, rpm: { size: 1500, top: 3000 } };
/** How long a value must hold: for a channel that is known to follow the driving, and for one that only ought to. */
const SURE = { swings: 6, ms: 20_000 };
const DOUBTFUL = { swings: 16, ms: 60_000 };
/** A channel follows the driving if, in most swings, it moves by this many of its smallest steps. */
const LIVELY_STEPS = 5;
/** An oil pressure in whole bars may rightly hold for a lap. */
const COARSEST_KPA = 15;
/** A shorter silence is a link that dropped. In a longer one, the sensor may have been mended. */
const FORGOTTEN_AFTER_MS = 60_000;

const QUICK: (Quantity | undefined)[] = ['pressure', 'speed', 'revs'];
/** These may hold for minutes, and are doubted only once they have stopped together with two quick ones. */
const SLOW: (Quantity | undefined)[] = ['temperature', 'voltage', 'share', 'volume', 'flow'];
const NEVER_STEADY: (Meaning | undefined)[] = ['oilPressure', 'manifoldPressure', 'rpm', 'speed'];

function createSwings({ size, top }: { size: number; top: number }) {
  let [low, high, isRising] = [Infinity, -Infinity, false];
  const swings = {
    count: 0,
    take(value: number) {
      if (value < low) low = value;
      if (value > high) high = value;
      const hasSwung = isRising ? high - value >= size : value - low >= size && value >= top;
      if (!hasSwung) return;
      [low, high, isRising] = [value, value, !isRising];
      swings.count++;
    },
  };
  return swings;
}

type Swings = ReturnType<typeof createSwings>;

const newHistory = () => ({
  value: NaN,
  heardMs: -Infinity,
  heardSwing: 0,
  /** When it took that value, in time and in its witness's swings. */
  sinceMs: NaN,
  sinceSwing: 0,
  smallestStep: Infinity,
  low: Infinity,
  high: -Infinity,
  /** The last swing in which it moved, and of those before, how many it followed less how many it did not. */
  swing: { number: 0, low: Infinity, high: -Infinity },
  liveliness: 0,
});

interface Sensor {
  channel: Channel;
  column: number;
  /** What shows that the car is being driven hard: its speed, or for the speed itself, the engine's. */
  witness: Swings;
  history: ReturnType<typeof newHistory>;
}

function hear({ history, witness: { count } }: Sensor, tMs: number, value: number) {
  const silentMs = tMs - history.heardMs;
  const wasSilent = silentMs > STALE_AFTER_MS;
  // It may have moved in swings that went unheard.
  if (wasSilent) history.sinceSwing += count - history.heardSwing;
  history.heardMs = tMs;
  history.heardSwing = count;
  if (value === history.value && silentMs <= FORGOTTEN_AFTER_MS) return;
  const { swing } = history;
  if (swing.number !== count) {
    const passedUnmoved = wasSilent ? 0 : Math.min(count - swing.number - 1, SURE.swings);
    history.liveliness += (swing.high - swing.low >= LIVELY_STEPS * history.smallestStep ? 1 : -1) - passedUnmoved;
    Object.assign(swing, { number: count, low: value, high: value });
  }
  history.smallestStep = Math.min(history.smallestStep, Math.abs(value - history.value) || Infinity);
  if (value < swing.low) swing.low = value;
  if (value > swing.high) swing.high = value;
  if (value < history.low) history.low = value;
  if (value > history.high) history.high = value;
  history.value = value;
  history.sinceMs = tMs;
  history.sinceSwing = count;
}

const hasHeld = ({ history, witness }: Sensor, { swings, ms }: typeof SURE) =>
  witness.count - history.sinceSwing >= swings && history.heardMs - history.sinceMs >= ms;

const isPegged = ({ channel: { min, max }, history }: Sensor) => min < max && history.value === max;
const isCoarse = ({ units, precision }: Channel) => (converter(units, 'kPa')?.(10 ** -precision) ?? 0) > COARSEST_KPA;

/** Of a sensor that has held its value for the shorter wait. */
function isStuck(sensor: Sensor) {
  const { channel, history } = sensor;
  const { value, low, high, liveliness } = history;
  if (!QUICK.includes(quantityOf(channel)) || isPegged(sensor)) return false;
  const mustMove = NEVER_STEADY.includes(meaningOf(channel));
  // A brake or a turbo rests at its lowest, and a relief valve holds a pressure at its highest.
  const mayRest = value === high || (!mustMove && (value === 0 || value - low < 0.1 * (high - low)));
  return (liveliness >= 2 && !mayRest) || (mustMove && !isCoarse(channel) && hasHeld(sensor, DOUBTFUL));
}

export interface StuckSensor {
  channel: Channel;
  value: number;
  sinceMs: number;
}

/** A logger repeats the last value of a CAN or OBD-II sensor that has died. This tells such a value from a steady one. */
export function watchSensors() {
  const [bySpeed, byRevs] = [createSwings(SWING.mps), createSwings(SWING.rpm)];
  const histories = new Map<string, Sensor['history']>();
  let [sensors, latestMs, speedMps] = [[] as Sensor[], -Infinity, NaN];

  const planFor = perChannelList((channels) => {
    const { speed, toMps } = gpsColumnsOf(channels);
    sensors = channels.flatMap((channel, column) => {
      if (![...QUICK, ...SLOW].includes(quantityOf(channel))) return [];
      const key = [channel.name, channel.units, channel.isFlipped].join();
      if (!histories.has(key)) histories.set(key, newHistory());
      return { channel, column, witness: column === speed ? byRevs : bySpeed, history: histories.get(key)! };
    });
    return { speed, toMps, rpm: indexOfMeaning(channels, 'rpm') };
  });

  return {
    take({ tMs, channels, values }: Sample) {
      const { speed, toMps, rpm } = planFor(channels);
      latestMs = tMs;
      if (values[speed] >= 0) speedMps = toMps(values[speed]);
      bySpeed.take(speedMps);
      // An engine is also revved in the garage.
      if (speedMps > SWING.mps.size) byRevs.take(values[rpm]);
      for (const sensor of sensors) if (!Number.isNaN(values[sensor.column])) hear(sensor, tMs, values[sensor.column]);
    },
    stuck(): StuckSensor[] {
      const held = sensors.filter((each) => hasHeld(each, SURE) && latestMs - each.history.heardMs <= STALE_AFTER_MS);
      const quick = held.filter(isStuck);
      const diedMs = busDiedMs(quick);
      const onSameBus = ({ history }: Sensor) => history.low < history.high && history.sinceMs <= diedMs;
      return held
        .filter((each) => quick.includes(each) || onSameBus(each))
        .map(({ channel, history: { value, sinceMs } }) => ({ channel, value, sinceMs }));
    },
  };
}

/** The latest that a bus can have died, going by two sensors that stopped together. NaN if no two did. */
function busDiedMs(stuck: readonly Sensor[]) {
  const stoppedMs = stuck.flatMap(({ history: { low, high, sinceMs } }) => (low < high ? sinceMs : []));
  const isShared = (atMs: number) => stoppedMs.filter((other) => Math.abs(other - atMs) <= STALE_AFTER_MS).length > 1;
  return (stoppedMs.find(isShared) ?? NaN) + STALE_AFTER_MS;
}
