/** A `number` has no unit: a gear, a count, a ratio. */
export type Quantity =
  | ('speed' | 'distance' | 'length' | 'temperature' | 'pressure' | 'volume' | 'flow' | 'time')
  | ('revs' | 'share' | 'voltage' | 'acceleration' | 'angle' | 'turnRate' | 'number');

export interface Unit {
  quantity: Quantity;
  label: string;
  /** base = value × scale + offset */
  scale: number;
  offset: number;
}

const MILE_M = 1609.344;
const GALLON_L = 3.785411784;
const RADIAN_DEG = 180 / Math.PI;
export const G_MPS2 = 9.80665;

const TABLE: [Quantity, label: string, spellings: string, scale: number, offset?: number][] = [
  ['speed', 'm/s', 'mps m/sec meters/second', 1],
  ['speed', 'km/h', 'kph kmh kmph km/hr', 1 / 3.6],
  ['speed', 'mph', 'mi/h', MILE_M / 3600],
  ['speed', 'knots', 'kts kt kn', 1852 / 3600],
  ['distance', 'km', 'kilometers kilometres', 1000],
  ['distance', 'mi', 'mile miles', MILE_M],
  ['length', 'm', 'meters metres', 1],
  ['length', 'ft', 'feet', 0.3048],
  ['temperature', '°C', 'c c° celsius', 1],
  ['temperature', '°F', 'f f° fahrenheit', 5 / 9, -160 / 9],
  ['pressure', 'kPa', '', 1],
  ['pressure', 'bar', 'bars', 100],
  ['pressure', 'mbar', 'hpa', 0.1],
  ['pressure', 'psi', 'psig', 6.894757293168],
  ['volume', 'L', 'liters litres', 1],
  ['volume', 'gal', 'gallons', GALLON_L],
  ['flow', 'L/h', 'lph l/hr', 1],
  ['flow', 'L/min', 'lpm', 60],
  ['flow', 'cc/min', 'ml/min', 0.06],
  ['flow', 'gal/h', 'gph gal/hr', GALLON_L],
  ['time', 'ns', '', 1e-6],
  ['time', 'µs', 'us micros microseconds', 1e-3],
  ['time', 'ms', 'msec millis milliseconds', 1],
  ['time', 's', 'sec secs seconds', 1000],
  ['time', 'min', 'minutes', 60_000],
  ['revs', 'rpm', '1/min r/min rev/min tr/min u/min', 1],
  ['share', '%', 'pct percent', 1],
  ['voltage', 'V', 'volt volts', 1],
  ['voltage', 'mV', 'millivolts', 1e-3],
  ['acceleration', 'g', 'gs', G_MPS2],
  ['acceleration', 'm/s²', 'm/s2 m/s^2 m/s/s', 1],
  ['angle', 'deg', 'degree degrees', 1],
  ['angle', 'rad', 'radians', RADIAN_DEG],
  ['turnRate', 'deg/s', 'deg/sec deg_sec degrees/s dps', 1],
  ['turnRate', 'rad/s', 'rad/sec', RADIAN_DEG],
];

/** A degree sign often arrives mangled: `?C`. */
const plain = (spelling: string) =>
  spelling
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^(?:[°º\ufffd]+|\?(?=.))/, 'deg');

const UNITS = new Map(
  TABLE.flatMap(([quantity, label, spellings, scale, offset = 0]) => {
    const unit: Unit = { quantity, label, scale, offset };
    return [label, ...spellings.split(' ')].filter(Boolean).map((spelling) => [plain(spelling), unit] as const);
  }),
);

export const unitOf = (spelling: string): Unit | undefined => UNITS.get(plain(spelling));

const dimension = ({ quantity }: Unit) => (quantity === 'distance' ? 'length' : quantity);

/** Undefined where the two do not measure the same thing. */
export function converter(fromUnits: string, toUnits: string): ((value: number) => number) | undefined {
  const from = unitOf(fromUnits);
  const to = unitOf(toUnits);
  if (plain(fromUnits) === plain(toUnits) || (from && from === to)) return (value) => value;
  if (!from || !to || dimension(from) !== dimension(to)) return undefined;
  return (value) => (value * from.scale + from.offset - to.offset) / to.scale;
}

/** Leaves the value as it is where the units cannot be converted. */
export const convert = (value: number, fromUnits: string, toUnits: string) =>
  converter(fromUnits, toUnits)?.(value) ?? value;
