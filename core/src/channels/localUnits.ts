import type { Settings } from '../database/preferences.ts';
import { UNIT_SYSTEMS, unitsPreference, type UnitChoice } from './display.ts';

/** What the device says of where it is used. A browser knows only the region. */
export interface Locale {
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
}

const REGIONS = {
  us: ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR'],
  uk: ['GB', 'GG', 'IM', 'JE'],
};

/** Metric, but for the tyre gauge. */
const PSI_REGIONS = ['AU', 'CA', 'IE', 'NZ'];

/** What the user has chosen for the device comes before their region. */
export function unitsFor({ regionCode, measurementSystem, temperatureUnit }: Locale): UnitChoice {
  const isIn = (regions: string[]) => regions.includes(regionCode ?? '');
  const system = measurementSystem ?? (isIn(REGIONS.us) ? 'us' : isIn(REGIONS.uk) ? 'uk' : 'metric');
  const usual = system === 'metric' ? UNIT_SYSTEMS.metric : UNIT_SYSTEMS.imperial;
  const isFahrenheit = temperatureUnit ? temperatureUnit === 'fahrenheit' : system === 'us';
  return {
    ...usual,
    temperature: isFahrenheit ? '°F' : '°C',
    ...(isIn(PSI_REGIONS) && { pressure: 'psi' }),
    ...(system === 'uk' && { fuel: 'L' }),
  };
}

/** For a new install. Units that were ever stored stay. */
export async function suggestLocalUnits(settings: Settings, locale: Locale) {
  if (settings.get(unitsPreference) === unitsPreference.initial)
    await settings.suggest(unitsPreference, unitsFor(locale));
}
