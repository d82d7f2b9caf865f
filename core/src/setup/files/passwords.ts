import { isObject, objectIn, valueAt, type JsonObject } from '../json.ts';
import type { LoggerConfig } from '../section.ts';
import type { SavedSetup } from './rcp.ts';

/** Each with the sign, among its neighbours, that there must have been one. Files keep the places. */
const PASSWORDS = [
  { place: 'wifiCfg.ap.password', label: 'Hotspot password', isUsed: (ap: JsonObject) => ap.encryption !== 'none' },
  { place: 'wifiCfg.client.password', label: 'Network password', isUsed: ({ ssid }: JsonObject) => ssid },
  { place: 'connCfg.cellCfg.apnPass', label: 'APN password', isUsed: ({ apnUser }: JsonObject) => apnUser },
  { place: 'connCfg.telCfg.deviceId', label: 'Streaming key', isUsed: () => false },
].map(({ place, ...password }) => {
  const path = place.split('.');
  return { ...password, place, path, sectionKey: path[0], groupPath: path.slice(0, -1) };
});

const placesOf = (passwords: typeof PASSWORDS) => passwords.map(({ place }) => place);

const absentFrom = (setup: SavedSetup) =>
  PASSWORDS.filter(({ path, groupPath }) => isObject(valueAt(setup, groupPath)) && valueAt(setup, path) === undefined);

export const passwordsIn = (setup: SavedSetup) => placesOf(PASSWORDS.filter(({ path }) => valueAt(setup, path)));

/** A snapshot keeps a blank password, so any that it lacks was set. */
export const passwordsLostBy = (snapshot: SavedSetup) => placesOf(absentFrom(snapshot));

/** Those that a file says it left out or, if it does not say, seems to have. */
export function passwordsLeftOutOf(saved: SavedSetup) {
  const told = saved.ver?.leftOut;
  return placesOf(
    absentFrom(saved).filter(({ place, groupPath, isUsed }) =>
      Array.isArray(told)
        ? told.includes(place)
        : isUsed({ encryption: 'none', ...objectIn(valueAt(saved, groupPath)) }),
    ),
  );
}

export const stillBlank = (places: readonly string[], config: LoggerConfig) =>
  PASSWORDS.filter(({ place, path }) => places.includes(place) && valueAt(config, path) === '');
