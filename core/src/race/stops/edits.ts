import { groupBy, maxBy, remove, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineEntries } from '../../database/entry.ts';
import { driverSchema } from '../../garage/drivers.ts';
import { lengthMs, overlapMs, refuellingSchema, stationaryMs, type Sighting } from './stop.ts';

const outlineSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  stationaryMs: z.number().min(0),
  confirmed: z.boolean(),
});

const crewsWordSchema = outlineSchema
  .extend({
    fuel: refuellingSchema.nullable(),
    /** Null is another driver, whose name is not known. */
    goesOut: z.union([driverSchema, z.null(), z.literal('sameDriver')]),
    isRemoved: z.boolean(),
    /** They have given a length that was in doubt. */
    accuracy: z.literal('exact'),
  })
  .partial();

/** What the crew has said of one stop. */
export type CrewsWord = z.infer<typeof crewsWordSchema>;

const stopEditSchema = crewsWordSchema.extend({ of: outlineSchema.extend({ id: z.string() }) });

/** One field of one stop. `of` is that stop as it then stood, by which it is known after a new search of the samples. */
export type StopEdit = z.infer<typeof stopEditSchema>;

/** Per session. */
export const stopEdits = defineEntries(
  'stopEdits',
  stopEditSchema,
  ({ of, ...field }) => `${of.id} ${Object.keys(field)}`,
);
export const handStarts = defineEntries('handStarts', z.object({ atMs: z.number() }), ({ atMs }) => String(atMs));

export interface EditedStop {
  /** With the crew's times and standing. */
  stop: Sighting;
  said: CrewsWord;
  /** Undefined where the samples do not show it. */
  seen?: Sighting;
}

/** Pairs what was said with what was seen, by id or else by the longest overlap. In time order, with the removed ones. */
export function editedStops(sightings: readonly Sighting[], edits: readonly StopEdit[]): EditedStop[] {
  const spokenOf = Object.values(groupBy(edits, ({ of }) => of.id)).map(joinEdits);
  const unclaimed = sightings.filter(({ id }) => !spokenOf.some(({ stop }) => stop.id === id));

  function claim({ stop, said }: EditedStop) {
    // Waving away a slow spell says nothing against a halt in the pits that came of it.
    const candidates = unclaimed.filter((seen) => !(said.isRemoved && !stop.confirmed && seen.confirmed));
    const best = maxBy(candidates, (seen) => overlapMs(stop, seen));
    return remove(unclaimed, (seen) => seen === best && overlapMs(stop, seen) > 0).at(0);
  }

  const edited = sortBy(spokenOf, [({ stop }) => stop.startMs]).map(({ stop, said }) => {
    const seen = sightings.find(({ id }) => id === stop.id) ?? claim({ stop, said });
    return { stop: seen ? corrected({ ...seen, id: stop.id }, said) : stop, said, seen };
  });
  const untouched = unclaimed.map((seen) => ({ stop: seen, said: {}, seen }));
  return sortBy([...edited, ...untouched], [({ stop }) => stop.startMs]);
}

function joinEdits(edits: StopEdit[]): EditedStop {
  const said: CrewsWord = Object.assign({}, ...edits.map(({ of: _of, ...field }) => field));
  const { of } = maxBy(edits, (edit) => edit.of.endMs)!;
  return {
    stop: corrected({ ...of, haltedAtMs: null, allowanceMs: null, isFinal: false, accuracy: 'exact' }, said),
    said,
  };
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
