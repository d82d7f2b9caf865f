import { compact, uniqBy } from 'es-toolkit';
import type { DocumentRow } from '../../database/documents.ts';
import { driverOf, entriesOf, itemsIn, type Said } from './rows.ts';

type Item = Record<string, string>;

const NOW_ENTRIES = ['ownTracks', 'setupPresets'];
const CAR_SETTINGS = [
  'race',
  'usualAlarms',
  'tpmsCorners',
  'pitWallEnabled',
  'stripChannels',
  'mapChannel',
  'histogramChannel',
  'scatterAcross',
  'scatterUp',
  'healthChannels',
];
const CAR_LISTS: Record<string, (item: Item) => string> = {
  dashScreens: ({ id }) => id,
  alarmRules: ({ channel }) => channel,
  mathChannels: ({ id }) => id,
  knownLoggers: ({ link, address }) => `${link} ${address}`,
};

/** The preferences by key. */
export interface Settings {
  driver?: string | null;
  driverNames?: string[];
  pitRules?: { targetStopS?: number | null; driverChangeS?: number | null };
  race?: object;
  conePenaltyS?: number;
}

/** Takes the documents that belong to no session. */
export function upgradeGarage(rows: readonly DocumentRow[], utcMs: number) {
  const preferences = itemsIn<{ key: string; value: unknown }>(rows, 'preferences');
  const settings: Settings = Object.fromEntries(preferences.map(({ key, value }) => [key, value]));
  const [order, seated] = [driverOrderIn(settings), driverOf(settings.driver ?? null)];
  const drivers = uniqBy(compact([...order, seated]), ({ id }) => id);
  const ofGarage: Said[] = [
    ...NOW_ENTRIES.flatMap((kind) => itemsIn<Item>(rows, kind).map((item): Said => [kind, item.id, item])),
    ...drivers.map((driver): Said => ['drivers', driver.id, driver]),
  ];
  const ofCar: Said[] = [];
  if (order.length > 0) ofCar.push(['preferences', 'driverOrder', order.map(({ id }) => id)]);
  if (seated) ofCar.push(['preferences', 'seatedDriver', seated.id]);
  for (const { key, value = null } of preferences) {
    if (key in CAR_LISTS && Array.isArray(value)) {
      const idOf = CAR_LISTS[key];
      ofCar.push(...value.map((item): Said => [key, idOf(item), item]), ['listOrders', key, value.map(idOf)]);
    } else if (key !== 'driver' && key !== 'driverNames') {
      (CAR_SETTINGS.includes(key) ? ofCar : ofGarage).push(['preferences', key, value]);
    }
  }
  return {
    settings,
    documents: rows.filter(({ collection }) => collection !== 'preferences' && !NOW_ENTRIES.includes(collection)),
    entries: entriesOf(ofGarage, utcMs),
    carEntries: entriesOf(ofCar, utcMs),
  };
}

export const driverOrderIn = ({ driverNames = [] }: Settings) =>
  uniqBy(compact(driverNames.map(driverOf)), ({ id }) => id);
