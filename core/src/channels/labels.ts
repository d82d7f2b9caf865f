import { upperFirst } from 'es-toolkit';
import type { Channel } from './channel.ts';
import { meaningOf, type Meaning } from './meanings.ts';

export const MEANING_TITLES: Record<Meaning, string> = {
  interval: 'Logger clock',
  utc: 'GPS time',
  latitude: 'Latitude',
  longitude: 'Longitude',
  altitude: 'Altitude',
  heading: 'Heading',
  speed: 'Speed',
  gpsQuality: 'GPS quality',
  gpsAccuracy: 'GPS accuracy',
  satellites: 'Satellites',
  lapCount: 'Laps done',
  currentLap: 'Current lap',
  lapTime: 'Last lap time',
  rpm: 'RPM',
  gear: 'Gear',
  throttle: 'Throttle',
  brake: 'Brake',
  steering: 'Steering',
  longitudinalG: 'Longitudinal g',
  lateralG: 'Lateral g',
  verticalG: 'Vertical g',
  coolant: 'Coolant',
  oilTemp: 'Oil temp',
  intakeTemp: 'Intake temp',
  exhaustTemp: 'Exhaust temp',
  gearboxTemp: 'Gearbox temp',
  ambientTemp: 'Ambient temp',
  oilPressure: 'Oil pressure',
  manifoldPressure: 'Manifold pressure',
  engineLoad: 'Engine load',
  torque: 'Torque',
  afr: 'Air-fuel ratio',
  lambda: 'Lambda',
  lambdaTarget: 'Lambda target',
  ethanol: 'Ethanol',
  fuelLevel: 'Fuel level',
  fuelFlow: 'Fuel flow',
  fuelPressure: 'Fuel pressure',
  battery: 'Battery',
};

const IN_FULL = new Map([
  ['press', 'pressure'],
  ['pres', 'pressure'],
  ['prs', 'pressure'],
  ['tmp', 'temp'],
  ['tire', 'tyre'],
  ['pred', 'predicted'],
  ['qual', 'quality'],
]);

/** A logger's names have room for 11 letters. `OilPress` reads, and is spoken, as "Oil pressure". */
export function labelOf(channelName: string): string {
  const words = channelName
    .replace(/^TPress/, 'TirePress')
    .replace(/^TireITmp/, 'TireAirTmp')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([A-Z])([A-Z][a-z])/g, '$1 $2')
    .split(/[\s_]+/)
    .map((word) => (/^[A-Z][a-z]+$/.test(word) ? word.toLowerCase() : word));
  return upperFirst(words.map((word) => IN_FULL.get(word) ?? word).join(' '));
}

/** By its name, unless the user has said that it means something else. */
export const channelLabel = ({ name, meaning }: Pick<Channel, 'name' | 'meaning'>) =>
  meaning && meaning !== meaningOf({ name }) ? MEANING_TITLES[meaning] : labelOf(name);

/** Why a gauge or rule finds nothing under this name. */
export const absenceOf = (channelName: string, channels: readonly { name: string }[]) =>
  channels.some(({ name }) => name === channelName) ? 'is now in other units' : 'is no longer sent';
