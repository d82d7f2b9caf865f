import { compact, isPlainObject, uniqBy } from 'es-toolkit';
import type { DocumentRow } from '../../database/documents.ts';
import { driverOf, entriesOf, itemsIn, type Origin, type Said } from './rows.ts';
import { isAsSuggested } from './suggestions.ts';

type Item = Record<string, string>;

const NOW_ENTRIES = ['ownTracks', 'setupPresets'];
const OF_CAR = [
  'dashScreens',
  'alarmRules',
  'mathChannels',
  'race',
  'usualAlarms',
  'tpmsCorners',
  'stripChannels',
  'mapChannel',
  'histogramChannel',
  'scatterAcross',
  'scatterUp',
  'healthChannels',
];
const OF_DEVICE = [
  'wizardDone',
  'libraryCheckedUtcMs',
  'serverAddress',
  'mapTiles',
  'analyticsOptIn',
  'streamingEnabled',
  'streamingWarned',
  'pitWallEnabled',
  'knownLoggers',
  'searchLink',
  'dashPage',
  'trackChoice',
  'sessionKeptOpen',
];
/** The preferences that are now lists, and the fields that make an item's id. */
const LISTS = new Map([
  ['dashScreens', ['id']],
  ['alarmRules', ['channel']],
  ['mathChannels', ['id']],
  ['knownLoggers', ['link', 'address']],
  ['pitRuleSets', ['name']],
  ['cornerLayouts', ['lengthM']],
]);

/** The preferences by key. */
export interface Settings {
  driver?: string | null;
  driverNames?: string[];
  pitRules?: { targetStopS?: number | null; driverChangeS?: number | null };
  race?: object;
  conePenaltyS?: number;
}

const preferencesIn = (rows: readonly DocumentRow[]) => itemsIn<{ key: string; value: unknown }>(rows, 'preferences');

export const settingsIn = (rows: readonly DocumentRow[]): Settings =>
  Object.fromEntries(preferencesIn(rows).map(({ key, value }) => [key, value]));

/** Takes the documents that belong to no session. */
export function upgradeGarage(rows: readonly DocumentRow[], origin: Origin) {
  const settings = settingsIn(rows);
  const [order, seated] = [driverOrderIn(settings), driverOf(settings.driver ?? null)];
  const drivers = uniqBy(compact([...order, seated]), ({ id }) => id);
  const ofGarage: Said[] = [
    ...NOW_ENTRIES.flatMap((kind) => itemsIn<Item>(rows, kind).map((item): Said => [kind, item.id, item])),
    ...drivers.map((driver): Said => ['drivers', driver.id, driver]),
  ];
  const [ofCar, ofDevice]: Said[][] = [[], []];
  if (order.length > 0) ofCar.push(['preferences', 'driverOrder', order.map(({ id }) => id)]);
  if (seated) ofCar.push(['preferences', 'seatedDriver', seated.id]);
  for (const { key, value = null } of preferencesIn(rows)) {
    if (key === 'driver' || key === 'driverNames') continue;
    (OF_CAR.includes(key) ? ofCar : OF_DEVICE.includes(key) ? ofDevice : ofGarage).push(...saidIn(key, value));
  }
  return {
    documents: rows.filter(({ collection }) => collection !== 'preferences' && !NOW_ENTRIES.includes(collection)),
    entries: entriesOf(ofGarage, origin),
    carEntries: entriesOf(ofCar, origin),
    deviceEntries: entriesOf(ofDevice, origin),
  };
}

function saidIn(key: string, value: unknown): Said[] {
  const idFields = LISTS.get(key);
  if (!idFields || !Array.isArray(value)) return [['preferences', key, value]];
  const items = value.filter(isPlainObject);
  const idOf = (item: Item) => idFields.map((field) => item[field]).join(' ');
  return [
    ...items.map((item): Said => [key, idOf(item), item, isAsSuggested(key, item)]),
    ['listOrders', key, items.map(idOf)],
  ];
}

export const driverOrderIn = ({ driverNames = [] }: Settings) =>
  uniqBy(compact(driverNames.map(driverOf)), ({ id }) => id);
