import { GARAGE, type Entries } from '../../database/entries.ts';
import type { Entry } from '../../database/entry.ts';
import { isEntryOf } from '../../database/preferences.ts';
import { driverOrderPreference, driversPreference } from '../../garage/drivers.ts';
import type { Garage } from '../../garage/garage.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import { SHELVES } from '../wire/listing.ts';
import { WALL_SETTINGS } from '../wire/wallEntries.ts';
import { exchangeEntries, fitToSend } from './exchangeEntries.ts';
import type { Asking } from './serverLink.ts';

export interface SettingsNeeds {
  entries: Entries;
  positionRule: PositionRule;
  garage: Pick<Garage, 'carId'>;
}

const ownedBy = (owner: 'car' | 'garage', entries: readonly Entry[]) =>
  entries.filter((entry) => WALL_SETTINGS.some((setting) => setting.owner === owner && isEntryOf(setting, entry)));

/** Keeps the settings that the current car shares with its crew the same on the phone and on the server. */
export function createWallSettings({ entries, positionRule, garage }: SettingsNeeds) {
  const carId = garage.carId();

  /** Of the garage's drivers, only this car's. */
  async function ours() {
    const [ofCar, ofGarage] = [await entries.all(carId), await entries.all(GARAGE)];
    const order = driverOrderPreference.read(ofCar);
    const concernsCar = (entry: Entry) =>
      !isEntryOf(driversPreference, entry) || (entry.kind === driversPreference.key && order.includes(entry.id));
    return fitToSend(positionRule, [...ownedBy('car', ofCar), ...ownedBy('garage', ofGarage).filter(concernsCar)]);
  }

  /** The garage first, since the driving order names its drivers. */
  async function takeIn(newer: Entry[]) {
    await entries.merge(GARAGE, ownedBy('garage', newer));
    await entries.merge(carId, ownedBy('car', newer));
  }

  return {
    async trade(link: Asking, beforeTakingIn: (newer: Entry[]) => Promise<void>) {
      await exchangeEntries(link, SHELVES.wall, {
        ours: await ours(),
        takeIn: (newer) => beforeTakingIn(newer).then(() => takeIn(newer)),
      });
    },
    onChange: (listener: () => void) => entries.onChange(({ owner }) => [GARAGE, carId].includes(owner) && listener()),
  };
}
