import type { Channel } from './channel.ts';

/** What the usual channels are called, in lower case without punctuation. The first match wins. */
const NAMES = {
  interval: ['interval'],
  utc: ['utc'],
  latitude: ['latitude', 'gpslatitude', 'gpslat', 'lat', 'latitudedeg', 'latdeg', 'positionlat'],
  longitude: [
    'longitude',
    'gpslongitude',
    'gpslon',
    'gpslong',
    'lon',
    'long',
    'lng',
    'gpslng',
    'longitudedeg',
    'londeg',
    'positionlong',
  ],
  altitude: ['altitude', 'gpsaltitude', 'gpselevation', 'height', 'elevation', 'alt', 'ele'],
  heading: ['heading', 'gpsheading', 'bearing', 'course'],
  speed: [
    'speed',
    'gpsspeed',
    'velocity',
    'velocitykmh',
    'velocitymph',
    'velocityknots',
    'speedkmh',
    'speedkph',
    'speedmph',
    'speedms',
    'speedmps',
    'kph',
    'mph',
    'groundspeed',
    'corrspeed',
    'vehiclespeed',
    'wheelspeed',
  ],
  gpsQuality: ['gpsqual'],
  satellites: ['gpssats', 'satellites', 'sats', 'gpsnsat', 'gpssatsused', 'lockedsatellites'],
  lapCount: ['lapcount'],
  currentLap: ['currentlap', 'lapnumber', 'lap', 'lapindex'],
  lapTime: ['laptime'],
  rpm: ['rpm', 'enginerpm', 'enginespeed', 'ecurpm'],
  gear: ['gear', 'gearposition', 'ecugear'],
  throttle: [
    'tps',
    'throttle',
    'throttlepos',
    'throttleposition',
    'throttlepedal',
    'pedal',
    'acceleratorpos',
    'acceleratorposition',
    'acceleratorpedalposition',
    'pedalpos',
    'pps',
    'ecutps',
    'ecuthrottle',
  ],
  brake: [
    'brake',
    'brakepress',
    'brakepressure',
    'brakepressurefront',
    'brakepos',
    'brakepedal',
    'frontbrakepressure',
    'brakepresfront',
    'brakepressfront',
    'brakefront',
    'brakef',
    'brakeposition',
    'brakecalculated',
  ],
  steering: ['steering', 'steeringangle', 'steerangle', 'steeringwheelangle', 'steeredangle'],
  longitudinalG: [
    'accelx',
    'longitudinalacc',
    'longacccalc',
    'longacc',
    'gpslonacc',
    'gforcelong',
    'gforcex',
    'longitudinalacceleration',
    'longaccel',
    'eculongitudinalaccel',
    'inlineacc',
    'lonacc',
    'longitudinalg',
    'linealg',
    'longg',
    'glong',
  ],
  lateralG: [
    'accely',
    'lateralacc',
    'gpslatacc',
    'latacccalc',
    'latacc',
    'gforcelat',
    'gforcey',
    'lateralacceleration',
    'eculateralaccel',
    'lataccel',
    'lateralg',
    'latg',
    'glat',
  ],
  coolant: [
    'coolant',
    'enginetemp',
    'coolanttemp',
    'enginecoolanttemp',
    'watertemp',
    'ect',
    'coolanttemperature',
    'watertemperature',
  ],
  oilTemp: ['oiltemp', 'oiltemperature', 'engineoiltemp'],
  oilPressure: ['oilpress', 'oilpressure', 'engineoilpressure'],
  fuelLevel: ['fuellevel', 'fuel'],
  fuelFlow: ['fuelrate', 'fuelflow'],
  fuelPressure: ['fuelpress', 'fuelpressure'],
  battery: ['battery', 'batteryvolts', 'batteryvoltage', 'ecuvolts'],
};

export type Meaning = keyof typeof NAMES;

export const plainName = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Phone apps add the source to a name: `Engine Speed *OBD`, `rpm-obd`. */
const SOURCE = /\*(?!gps).*|-(obd|canbus|data)$/i;
const withoutSource = (name: string) => plainName(name.replace(SOURCE, '').split('*')[0]);

const MEANINGS = new Map(
  Object.entries(NAMES).flatMap(([meaning, names]) => names.map((name) => [name, meaning as Meaning])),
);

/** The meaning that a channel of this name could have. */
export const meaningOf = ({ name }: Pick<Channel, 'name'>) => MEANINGS.get(withoutSource(name));

/** The index of the channel that has this meaning, or −1. One from a named source comes last. */
export function indexOfMeaning(channels: readonly Pick<Channel, 'name'>[], meaning: Meaning): number {
  let best = { index: -1, rank: Infinity };
  channels.forEach(({ name }, index) => {
    const place = NAMES[meaning].indexOf(withoutSource(name));
    const rank = place + (SOURCE.test(name) ? NAMES[meaning].length : 0);
    if (place >= 0 && rank < best.rank) best = { index, rank };
  });
  return best.index;
}

export function channelThatMeans<T extends Pick<Channel, 'name'>>(
  channels: readonly T[],
  meaning: Meaning,
): T | undefined {
  return channels[indexOfMeaning(channels, meaning)];
}
