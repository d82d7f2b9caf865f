import { compact, partition, sortBy } from 'es-toolkit';
import { cornerMapOf, cornerMapsPreference } from '../../analysis/debrief/corners.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { GARAGE } from '../../database/entries.ts';
import { entering, type Entry } from '../../database/entry.ts';
import { LIST_ORDERS } from '../../database/preferences.ts';
import { itemsIn, type CopiedRecord } from '../../engine/copies/sessionCopy.ts';
import { cars } from '../../garage/cars.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import { ownCarOf } from '../../sessions/cars.ts';
import { ownFieldsPreference } from '../../setupSheet/fields.ts';
import type { Storage } from '../../storage/storage.ts';
import { readLapFixes } from '../../timing/fixes/fixReader.ts';
import { sessionLaps } from '../../timing/laps/stored.ts';

const isOfList = ({ key }: { key: string }, { kind, id }: Entry) =>
  kind === key || (kind === LIST_ORDERS && id === key);
const isCarSetting = (entry: Entry) =>
  [correctionsPreference, mathChannelsPreference, ownFieldsPreference].some((list) => isOfList(list, entry));
export const isSheetField = (entry: Entry) => isOfList(ownFieldsPreference, entry);
const isCornerMap = ({ kind }: Entry) => kind === cornerMapsPreference.key;

/** What a session is read with, and a device that knows nothing of it would lack. A guest keeps these among its entries. */
export const isCarried = (entry: Entry) => isCarSetting(entry) || isCornerMap(entry);

/** Parts a session's own entries from what it takes along: its car's name and settings, and its corners. */
export async function withCarried(storage: Storage, record: CopiedRecord): Promise<{ own: Entry[]; carried: Entry[] }> {
  const { entries, garage } = storage;
  const { session } = record;
  const [brought, own] = partition(record.entries, isCarried);
  const car = ownCarOf(session, garage.state.get().all);
  // To anyone else, "My car" would say the opposite of what is so.
  const name = car ? (car.isNamed ? car.name : '') : session.theirCar;
  const settings = (car ? await entries.all(car.id) : brought).filter(isCarSetting);
  const cornerMaps = [...brought, ...(await entries.all(GARAGE))].filter(isCornerMap);
  const carried = [
    { ...entering(cars, { id: session.carId || 'car', name }), revision: 0 },
    ...settings,
    ...(await cornersDriven(storage, record, cornerMaps)),
  ];
  return { own: sortBy(own, ['kind', 'id']), carried: sortBy(carried, ['kind', 'id']) };
}

async function cornersDriven({ sessions }: Storage, record: CopiedRecord, stored: readonly Entry[]) {
  const known = new Map(stored.flatMap((entry) => cornerMapsPreference.read([entry]).map((map) => [map, entry])));
  const driven = new Set<Entry | undefined>();
  for (const lap of known.size > 0 ? itemsIn(record, sessionLaps).filter(({ isBest }) => isBest) : []) {
    const fixes = await readLapFixes(sessions, record.session.id, lap);
    if (fixes.length < 2) continue;
    driven.add(known.get(cornerMapOf({ lap: { ...lap, sessionId: record.session.id }, fixes }, [...known.keys()])));
  }
  return compact([...driven]);
}
