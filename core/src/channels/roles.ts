import type { Channel } from './channel.ts';

/** What the usual channels are called, in lower case without punctuation. The first match wins. */
const NAMES = {
  interval: ['interval'],
  utc: ['utc'],
  latitude: ['latitude', 'gpslatitude', 'gpslat', 'lat'],
  longitude: ['longitude', 'gpslongitude', 'gpslon', 'gpslong', 'lon', 'long', 'lng'],
  altitude: ['altitude', 'gpsaltitude', 'gpselevation', 'height', 'elevation'],
  heading: ['heading', 'gpsheading', 'bearing'],
  speed: ['speed', 'gpsspeed', 'velocity', 'groundspeed', 'vehiclespeed', 'wheelspeed'],
  gpsQuality: ['gpsqual'],
  satellites: ['gpssats', 'satellites', 'sats', 'gpsnsat', 'gpssatsused'],
  lapCount: ['lapcount'],
  currentLap: ['currentlap', 'lapnumber', 'lap'],
  lapTime: ['laptime'],
  rpm: ['rpm', 'enginerpm', 'enginespeed'],
  gear: ['gear', 'gearposition'],
  throttle: ['tps', 'throttle', 'throttlepos', 'throttleposition', 'throttlepedal', 'pedal', 'acceleratorpos'],
  brake: ['brake', 'brakepress', 'brakepressure', 'brakepressurefront', 'brakepos', 'brakepedal'],
  steering: ['steering', 'steeringangle'],
  longitudinalG: ['accelx', 'longitudinalacc', 'longacc', 'gpslonacc', 'gforcelong', 'gforcex'],
  lateralG: ['accely', 'lateralacc', 'latacc', 'gpslatacc', 'gforcelat', 'gforcey'],
  coolant: ['coolant', 'enginetemp', 'coolanttemp', 'enginecoolanttemp', 'watertemp', 'ect'],
  oilTemp: ['oiltemp', 'oiltemperature', 'engineoiltemp'],
  oilPressure: ['oilpress', 'oilpressure', 'engineoilpressure'],
  fuelLevel: ['fuellevel', 'fuel'],
  fuelFlow: ['fuelrate', 'fuelflow'],
  fuelPressure: ['fuelpress', 'fuelpressure'],
  battery: ['battery', 'batteryvolts', 'batteryvoltage', 'ecuvolts'],
};

export type Role = keyof typeof NAMES;

/** The index of the channel that plays this role, or −1. */
export function indexOfRole(channels: readonly Pick<Channel, 'name'>[], role: Role): number {
  const names = channels.map(({ name }) => name.toLowerCase().replace(/[^a-z0-9]/g, ''));
  return NAMES[role].map((name) => names.indexOf(name)).find((index) => index >= 0) ?? -1;
}

export function channelInRole<T extends Pick<Channel, 'name'>>(channels: readonly T[], role: Role): T | undefined {
  return channels[indexOfRole(channels, role)];
}
