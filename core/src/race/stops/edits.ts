import { groupBy, maxBy, omit, partition, pull, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineOpenEntries } from '../../database/entry.ts';
import { driverSchema } from '../../garage/drivers.ts';
import { lengthMs, overlapMs, refuellingSchema, stationaryMs, type Sighting } from './stop.ts';

const outlineSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  stationaryMs: z.number().min(0),
  confirmed: z.boolean(),
});

/** Null is another driver, whose name is not known. */
const whoSchema = z.union([driverSchema, z.null(), z.literal('sameDriver')]);

const crewsWordSchema = outlineSchema
  .extend({
    fuel: refuellingSchema.nullable(),
    goesOut: whoSchema,
    /** Not the crew's own word: who had been proposed, where working that out again would give somebody else. */
    proposed: whoSchema,
    isRemoved: z.boolean(),
    /** They have given a length that was in doubt. */
    accuracy: z.literal('exact'),
    /** Not their word either: the countdown that was running as a late entry came, which that must not shorten. */
    countdown: z.object({ dueMs: z.number(), allowanceMs: z.number().nullable() }).nullable(),
  })
  .partial();

/** What the crew has said of one stop. */
export type CrewsWord = z.infer<typeof crewsWordSchema>;

const stopEditSchema = crewsWordSchema.extend({ of: outlineSchema.extend({ id: z.string() }) });

/** One field of one stop. `of` is that stop as it then stood, by which it is known after a new search of the samples. */
export type StopEdit = z.infer<typeof stopEditSchema>;

/** Per session. */
export const stopEdits = defineOpenEntries(
  'stopEdits',
  stopEditSchema,
  ({ of, ...field }) => `${of.id} ${Object.keys(field)}`,
);
export const handStarts = defineOpenEntries('handStarts', z.object({ atMs: z.number() }), ({ atMs }) => String(atMs));

export interface EditedStop {
  /** With the crew's times and standing. */
  stop: Sighting;
  said: CrewsWord;
  /** Undefined where the samples do not show it. */
  seen?: Sighting;
}

/** All that was said under one id, and the stop as that alone has it. */
interface Account {
  stop: Sighting;
  said: CrewsWord;
  edits: StopEdit[];
}

/**
 * Pairs what was said with what was seen, by id or else by the longest overlap. Every search gives new ids, so two
 * devices may each have an account of one stop. In time order, with the removed ones.
 */
export function editedStops(sightings: readonly Sighting[], edits: readonly StopEdit[]): EditedStop[] {
  const accounts = Object.values(groupBy(edits, ({ of }) => of.id)).map(accountOf);
  const named = ({ stop }: Account) => sightings.find(({ id }) => id === stop.id);
  const [known, unknown] = partition(accounts, (account) => named(account) !== undefined);
  const paired = known.map((account) => ({ accounts: [account], seen: named(account) }));
  const unclaimed = sightings.filter((sighting) => !paired.some(({ seen }) => seen === sighting));

  for (const account of sortBy(unknown, [({ said }) => Number(Boolean(said.isRemoved)), ({ stop }) => stop.startMs])) {
    // Waving away a slow spell says nothing against a halt in the pits that came of it.
    const sharedMs = (seen?: Sighting) =>
      !seen || (account.said.isRemoved && !account.stop.confirmed && seen.confirmed)
        ? 0
        : overlapMs(account.stop, seen);
    const seen = maxBy(unclaimed.filter(sharedMs), sharedMs);
    const joined =
      paired.find((pair) => pair.accounts.some((other) => areOfOneStop(account, other))) ??
      paired.find(
        (pair) => !seen && sharedMs(pair.seen) && pair.accounts.every((other) => fitTogether(account, other)),
      );
    if (joined) joined.accounts.push(account);
    else paired.push({ accounts: [account], seen });
    if (seen && !joined) pull(unclaimed, [seen]);
  }
  const untouched = unclaimed.map((seen) => ({ stop: seen, said: {}, seen }));
  return sortBy([...paired.map(editedStopOf), ...untouched], [({ stop }) => stop.startMs]);
}

function accountOf(edits: StopEdit[]): Account {
  const said: CrewsWord = Object.assign({}, ...edits.map(({ of: _of, ...field }) => field));
  const { of } = maxBy(edits, (edit) => edit.of.endMs)!;
  const stop = corrected({ ...of, haltedAtMs: null, allowanceMs: null, isFinal: false, accuracy: 'exact' }, said);
  return { stop, said, edits };
}

/** A stop may be put in by hand just where another was removed. */
function areOfOneStop(one: Account, other: Account) {
  const replaces = (added: Account, removed: Account) => added.said.startMs !== undefined && removed.said.isRemoved;
  if (replaces(one, other) || replaces(other, one)) return false;
  return overlapMs(one.stop, other.stop) > 0 && one.stop.confirmed === other.stop.confirmed;
}

/** Two halts that prove to be one visit become one stop, unless something that was said would be lost. */
function fitTogether(...accounts: Account[]) {
  const sayers = (field: keyof CrewsWord) => accounts.filter(({ said }) => said[field] !== undefined).length;
  return sayers('startMs') + sayers('endMs') + sayers('isRemoved') === 0 && sayers('fuel') < 2 && sayers('goesOut') < 2;
}

function editedStopOf({ accounts, seen }: { accounts: Account[]; seen?: Sighting }): EditedStop {
  // Later edits are made under the stop's id, so the account that gives it has the last word.
  const inOrder = sortBy(accounts, [({ stop }) => stop.id]);
  const { stop } = inOrder[inOrder.length - 1];
  const all: CrewsWord = Object.assign({}, ...inOrder.map((account) => account.said));
  const said: CrewsWord = all.countdown && seen?.endMs === null ? omit(all, ['endMs', 'isRemoved']) : all;
  if (!seen) return { stop: corrected(stop, said), said };
  // A search may doubt a halt, but not one at which the crew saw to the fuel or the driver.
  const isVouchedFor = accounts
    .flatMap(({ edits }) => edits)
    .some(({ of, fuel, goesOut }) => of.confirmed && (fuel || goesOut !== undefined));
  const confirmed = seen.confirmed || (isVouchedFor && !seen.isFinal);
  return { stop: corrected({ ...seen, id: stop.id, confirmed }, said), said, seen };
}

function corrected(seen: Sighting, said: CrewsWord): Sighting {
  const { startMs = seen.startMs, endMs = seen.endMs, confirmed = seen.confirmed, accuracy = seen.accuracy } = said;
  if (endMs === null) return { ...seen, startMs, confirmed, accuracy };
  const times = { startMs, endMs: Math.max(startMs, endMs) };
  const stoodMs = Math.max(0, said.stationaryMs ?? stationaryMs(seen, endMs));
  const isFinal = seen.isFinal && said.endMs === undefined;
  const standing = { stationaryMs: Math.min(stoodMs, lengthMs(times)), haltedAtMs: null };
  return { ...seen, ...times, ...standing, confirmed, isFinal, accuracy };
}
