/** A `number` has no unit: a gear, a count, a ratio. */
export type Quantity =
  | ('speed' | 'distance' | 'length' | 'temperature' | 'pressure' | 'volume' | 'flow' | 'time')
  | ('revs' | 'share' | 'voltage' | 'acceleration' | 'angle' | 'turnRate' | 'number')
  | ('travel' | 'temperatureDifference' | 'consumption' | 'economy' | 'mass' | 'force' | 'torque' | 'power');

export interface Unit {
  quantity: Quantity;
  label: string;
  /** base = value × scale + offset */
  scale: number;
  offset: number;
}

const MILE_M = 1609.344;
const FOOT_M = 0.3048;
const GALLON_L = 3.785411784;
const POUND_KG = 0.45359237;
const RADIAN_DEG = 180 / Math.PI;
export const G_MPS2 = 9.80665;
/** Marks degrees between two temperatures, which convert with no offset. Stored and exported, but not shown. */
const DIFFERENCE = ' diff';

const TABLE: [Quantity, label: string, spellings: string, scale: number, offset?: number][] = [
  ['speed', 'm/s', 'mps m/sec meters/second', 1],
  ['speed', 'km/h', 'kph kmh kmph km/hr', 1 / 3.6],
  ['speed', 'mph', 'mi/h', MILE_M / 3600],
  ['speed', 'knots', 'kts kt kn', 1852 / 3600],
  ['distance', 'km', 'kilometers kilometres', 1000],
  ['distance', 'mi', 'mile miles', MILE_M],
  ['length', 'm', 'meters metres', 1],
  ['length', 'ft', 'feet', FOOT_M],
  ['travel', 'mm', 'millimeters millimetres', 1e-3],
  ['travel', 'cm', '', 1e-2],
  ['travel', 'in', 'inch inches', FOOT_M / 12],
  ['temperature', '°C', 'c c° celsius', 1],
  ['temperature', '°F', 'f f° fahrenheit', 5 / 9, -160 / 9],
  ['temperature', 'K', 'kelvin', 1, -273.15],
  ['temperatureDifference', `°C${DIFFERENCE}`, 'cdiff', 1],
  ['temperatureDifference', `°F${DIFFERENCE}`, 'fdiff', 5 / 9],
  ['pressure', 'kPa', '', 1],
  ['pressure', 'bar', 'bars', 100],
  ['pressure', 'mbar', 'hpa', 0.1],
  ['pressure', 'psi', 'psig', 6.894757293168],
  ['pressure', 'Pa', '', 1e-3],
  ['pressure', 'MPa', '', 1e3],
  ['pressure', 'inHg', '', 3.386389],
  ['volume', 'L', 'liters litres', 1],
  ['volume', 'gal', 'gallons', GALLON_L],
  ['flow', 'L/h', 'lph l/hr', 1],
  ['flow', 'L/min', 'lpm', 60],
  ['flow', 'cc/min', 'ml/min', 0.06],
  ['flow', 'gal/h', 'gph gal/hr', GALLON_L],
  ['consumption', 'L/100km', '', 1],
  ['consumption', 'gal/100mi', '', (1000 * GALLON_L) / MILE_M],
  ['economy', 'km/L', 'kpl kmpl', 1],
  ['economy', 'mpg', 'mi/gal', MILE_M / (1000 * GALLON_L)],
  ['mass', 'kg', '', 1],
  ['mass', 'lb', 'lbs', POUND_KG],
  ['force', 'N', '', 1],
  ['force', 'lbf', '', POUND_KG * G_MPS2],
  ['torque', 'Nm', 'n-m n.m n·m', 1],
  ['torque', 'lb-ft', 'lbft ft-lb ftlb ft-lbs ftlbs lbf-ft lbf.ft', POUND_KG * G_MPS2 * FOOT_M],
  ['power', 'kW', '', 1],
  ['power', 'hp', 'bhp', 0.55 * POUND_KG * G_MPS2 * FOOT_M],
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

export const UNITS = TABLE.map(([quantity, label, , scale, offset = 0]): Unit => ({ quantity, label, scale, offset }));

const BY_SPELLING = new Map(
  TABLE.flatMap(([, label, spellings], index) =>
    [label, ...spellings.split(' ')].filter(Boolean).map((spelling) => [plain(spelling), UNITS[index]] as const),
  ),
);

export const unitOf = (spelling: string): Unit | undefined => BY_SPELLING.get(plain(spelling));

/** For a word that may as well be part of a name, as in `Water Temp (in)`. */
export const unmistakableUnitOf = (word = '') => (/^(in|k|n)$/i.test(word) ? undefined : unitOf(word));

/** As it is written on screen. */
export const shownLabelOf = (spelling: string) => unitOf(spelling)?.label.replace(DIFFERENCE, '') ?? spelling;

/** The units of the difference between two values in these. */
export function differenceIn(spelling: string): string {
  const unit = unitOf(spelling);
  if (unit?.quantity !== 'temperature') return spelling;
  return UNITS.find(({ quantity, scale }) => quantity === 'temperatureDifference' && scale === unit.scale)!.label;
}

export const isDifference = (spelling: string) => unitOf(spelling)?.quantity === 'temperatureDifference';

/** What `wanted` means for a value in `own`: plain degrees, asked of a difference, are a difference too. */
export const unitsFor = (own: string, wanted: string) => (isDifference(own) ? differenceIn(wanted) : wanted);

/** Any unit makes a rate: `°C/min`, `L/lap`. */
export function rateOf(spelling: string) {
  const [, amount, per] = /^(.+?) ?\/ ?(s|sec|min|h|hr|lap)$/i.exec(spelling) ?? [];
  return amount ? { amount, per: per.toLowerCase() } : undefined;
}

const SECONDS: Record<string, number | undefined> = { s: 1, sec: 1, min: 60, h: 3600, hr: 3600 };

/** Quantities that are made of others, each with the size of its base unit in theirs. */
const MADE_OF: Partial<Record<Quantity, [dimension: string, size: number]>> = {
  distance: ['length', 1],
  travel: ['length', 1],
  speed: ['length/s', 1],
  acceleration: ['length/s/s', 1],
  flow: ['volume/s', 1 / 3600],
  turnRate: ['angle/s', 1],
};

function sizeOf(spelling: string): { dimension: string; size: number; scale: number; offset: number } | undefined {
  const unit = unitOf(spelling);
  if (unit) {
    const [dimension, size] = MADE_OF[unit.quantity] ?? [unit.quantity, 1];
    return { ...unit, dimension, size };
  }
  const rate = rateOf(spelling);
  const amount = rate && sizeOf(rate.amount);
  if (!amount) return undefined;
  const seconds = SECONDS[rate.per];
  const dimension = `${amount.dimension}/${seconds ? 's' : rate.per}`;
  return { ...amount, dimension, size: amount.size / (seconds ?? 1), offset: 0 };
}

/** Undefined where the two do not measure the same thing. */
export function converter(fromUnits: string, toUnits: string): ((value: number) => number) | undefined {
  if ((unitOf(fromUnits) ?? plain(fromUnits)) === (unitOf(toUnits) ?? plain(toUnits))) return (value) => value;
  const [from, to] = [sizeOf(fromUnits), sizeOf(toUnits)];
  if (!from || from.dimension !== to?.dimension) return undefined;
  const scale = from.scale * (from.size / to.size);
  return (value) => (value * scale + from.offset - to.offset) / to.scale;
}

/** Leaves the value as it is where the units cannot be converted. */
export const convert = (value: number, fromUnits: string, toUnits: string) =>
  converter(fromUnits, toUnits)?.(value) ?? value;
