import { z } from 'zod';
import { SOURCE_KINDS, type SourceKind } from '../channels/sourceKinds.ts';
import { defineCarSetting, type Settings } from '../database/preferences.ts';

export { SOURCE_KINDS, type SourceKind };

interface Entry {
  /** What a racer calls it. */
  name: string;
  givesPosition: boolean;
}

export const SOURCE_CATALOGUE: Record<SourceKind, Entry> = {
  logger: { name: 'Logger', givesPosition: true },
  racebox: { name: 'RaceBox', givesPosition: true },
  nmea: { name: 'GPS receiver', givesPosition: true },
  phone: { name: 'Phone', givesPosition: true },
  elm327: { name: 'OBD-II dongle', givesPosition: false },
};

/** What is in the car. One from before there was a choice has a logger. */
export const carSourcesPreference = defineCarSetting('sources', z.array(z.enum(SOURCE_KINDS)), ['logger']);

export function setInCar(preferences: Settings, kind: SourceKind, isIn: boolean) {
  const before = preferences.get(carSourcesPreference);
  return preferences.set(
    carSourcesPreference,
    SOURCE_KINDS.filter((each) => (each === kind ? isIn : before.includes(each))),
  );
}
