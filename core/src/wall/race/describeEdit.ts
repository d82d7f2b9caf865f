/** Puts a change of the race into words, from its entries alone. */
import { compact, isEqual, uniq } from 'es-toolkit';
import { formatMeasure, type UnitChoice } from '../../channels/display.ts';
import { formatClock } from '../../channels/numbers.ts';
import type { EntryKind } from '../../database/entry.ts';
import { isEntryOf, LIST_ORDERS, type Preference } from '../../database/preferences.ts';
import { itemsOf } from '../../database/shelf.ts';
import { driverOrderPreference, type Driver } from '../../garage/drivers.ts';
import { fuelDips, raceClock } from '../../race/events.ts';
import { flagChanges } from '../../race/flags.ts';
import { driverTimesPreference, planRulesPreference, stintWishesPreference } from '../../race/plan/wishes.ts';
import { pitRulesPreference, racePreference } from '../../race/rules.ts';
import { handStarts, stopEdits, type StopEdit } from '../../race/stops/edits.ts';
import { lapNumberAt, lengthMs } from '../../race/stops/stop.ts';
import { driverChanges } from '../../timing/laps/edits.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import { earlyWordPreference } from '../wire/earlyWord.ts';
import { cannedPreference } from '../wire/orders.ts';
import type { Author, LoggedChange, LoggedEdit } from '../wire/raceEdits.ts';

interface Setting {
  units: UnitChoice;
  drivers: readonly Driver[];
  /** Of the edit's session, where the wall has them. */
  laps?: readonly Lap[];
}

export function authorName(author: Author) {
  if (author.role !== 'crew') return author.role === 'car' ? 'The car’s phone' : 'A device of the team';
  return author.name && author.link ? `${author.name} (${author.link})` : author.name || author.link || 'Crew';
}

const nameOf = (driver: Driver | null) => driver?.name ?? 'not named';
const minutes = (count: number | null) => (count === null ? 'none' : `${count} min`);
const seconds = (count: number | null) => (count === null ? 'none' : formatClock(1000 * count));
const onOrOff = (isOn: boolean) => (isOn ? 'on' : 'off');

type Wording<T> = { [Field in keyof T]: [label: string, format: (value: T[Field]) => string] };

/** "Stint limit: 90 min, was 120 min", for each field that differs. */
function changedFields<T extends object>(preference: Preference<T>, changes: LoggedChange[], wording: Wording<T>) {
  const [was, is] = [preference.read(asBefore(changes)), preference.read(changes)];
  return (Object.keys(wording) as (keyof T)[]).flatMap((field) => {
    const [label, format] = wording[field];
    if (isEqual(was[field], is[field])) return [];
    return `${label}: ${format(is[field])}${was[field] === null ? '' : `, was ${format(was[field])}`}`;
  });
}

const asBefore = (changes: LoggedChange[]) => changes.map((change) => ({ ...change, json: change.before }));

function ofSettings({ settings: changes, author }: LoggedEdit, { units, drivers }: Setting) {
  const named = (id: string) => drivers.find((driver) => driver.id === id)?.name ?? id;
  const litres = (amount: number | null) =>
    amount === null ? 'none' : formatMeasure(amount, 'L', amount < 10 ? 2 : 1, units);
  const speed = (kmh: number) => formatMeasure(kmh, 'km/h', 0, units);
  const each = <T>(preference: Preference<T>, say: (value: T, change: LoggedChange) => string | string[]) =>
    changes.flatMap((change) =>
      isEntryOf(preference, change) && change.kind !== LIST_ORDERS ? say(preference.read([change]), change) : [],
    );

  return [
    ...each(earlyWordPreference, ({ clock, fuel, seat }, { id }) => {
      if (clock) return `Race clock set, for ${formatClock(clock.lengthMs)}`;
      if (fuel) return `Fuel in the tank: ${litres(fuel.litres)}`;
      if (seat) return `Driver: ${nameOf(seat.driver)}`;
      return author.role === 'crew'
        ? `${id.endsWith('clock') ? 'Race clock' : id.endsWith('fuel') ? 'Fuel level' : 'Driver'} cleared`
        : [];
    }),
    ...changedFields(racePreference, changes, {
      lengthMin: ['Race length', minutes],
      stintLimitMin: ['Stint limit', minutes],
      stintWarningMin: ['Spoken warning', minutes],
      tankL: ['Tank size', litres],
      plannedPerLapL: ['Expected use per lap', litres],
      usesFuelSensors: ['Fuel sensors', onOrOff],
    }),
    ...changedFields(pitRulesPreference, changes, {
      targetStopS: ['Required stop time', seconds],
      laneLimitKmh: ['Pit lane limit', speed],
      enabled: ['Automatic stops', onOrOff],
      entrySpeedKmh: ['Entry speed', speed],
      exitSpeedKmh: ['Exit speed', speed],
      minStopS: ['Ignore slow spells under', seconds],
      driverChangeS: ['Driver change', seconds],
    }),
    ...changedFields(planRulesPreference, changes, {
      leastMin: ['Least for each driver', minutes],
      mostMin: ['Most for each driver', minutes],
      lapS: ['Expected lap time', seconds],
    }),
    ...each(driverOrderPreference, (ids) => `Driving order: ${ids.map(named).join(', ') || 'nobody'}`),
    ...each(driverTimesPreference, ([times], { id }) => {
      const limits = compact([
        times?.leastMin && `at least ${times.leastMin} min`,
        times?.mostMin && `at most ${times.mostMin} min`,
      ]);
      return `${named(id)}’s time: ${limits.join(', ') || 'as everybody’s'}`;
    }),
    ...each(stintWishesPreference, ([wish], { id }) => {
      const fixed = compact([
        wish?.isAdded && 'added',
        wish?.driverId && named(wish.driverId),
        wish?.lengthMin && minutes(wish.lengthMin),
      ]);
      return `Stint ${id}: ${fixed.join(', ') || 'left to the plan'}`;
    }),
    ...each(cannedPreference, (texts) => `Ready-made messages: ${texts.join(', ') || 'none'}`),
  ];
}

function saidOfStop({ of, ...said }: StopEdit, units: UnitChoice) {
  const { fuel, goesOut, isRemoved, confirmed } = said;
  if (fuel === null) return 'fuel cleared';
  if (fuel)
    return compact([
      fuel.addedL !== null && `${formatMeasure(fuel.addedL, 'L', 1, units)} added`,
      fuel.isFull && 'filled up',
    ]).join(', ');
  if (goesOut !== undefined)
    return goesOut === 'sameDriver' ? 'the same driver goes out' : `${goesOut?.name ?? 'another driver'} goes out`;
  if (isRemoved) return 'removed';
  if (confirmed) return 'confirmed';
  if (said.startMs !== undefined || said.endMs !== undefined) return `timed at ${formatClock(lengthMs(of))}`;
  return said.stationaryMs === undefined ? undefined : `stationary for ${formatClock(said.stationaryMs)}`;
}

function ofEntries(changes: LoggedChange[], { units, laps }: Setting) {
  /** A deletion is told by what it took away. */
  const each = <T>(kind: EntryKind<T>, say: (item: T) => string | undefined) =>
    changes.flatMap((change) => {
      const [item] = change.kind === kind.name ? itemsOf(kind, [{ json: change.json ?? change.before }]) : [];
      const words = item && say(item);
      return words ? (change.json === null ? `Taken back: ${words}` : words) : [];
    });
  return [
    ...each(raceClock, (race) => `Race clock set, for ${formatClock(lengthMs(race))}`),
    ...each(handStarts, () => 'Stop started'),
    ...each(stopEdits, (edit) => {
      const said = saidOfStop(edit, units);
      return said && `${laps ? `Stop on lap ${lapNumberAt(laps, edit.of.startMs)}` : 'A stop'}: ${said}`;
    }),
    ...each(driverChanges, ({ driver }) => `Driver: ${nameOf(driver)}`),
    ...each(fuelDips, ({ litres }) => `Fuel in the tank: ${formatMeasure(litres, 'L', 1, units)}`),
    // One with a key is the car's own note.
    ...each(flagChanges, ({ flag, key }) => (key ? undefined : `Flag: ${flag === 'finish' ? 'chequered' : flag}`)),
  ];
}

/** A line for each thing that a person would know as a change. None for what the app keeps by itself. */
export const describeEdit = (edit: LoggedEdit, setting: Setting) =>
  uniq([...ofSettings(edit, setting), ...ofEntries(edit.entries, setting)]);
