import { z } from 'zod';
import type { EntryChange } from '../database/entry.ts';

export const conditionsSchema = z.enum(['dry', 'wet']);
export type Conditions = z.infer<typeof conditionsSchema>;

/** An import is `unclaimed` until somebody says that it is their own or their team's, or someone else's. */
export const whoseSchema = z.enum(['own', 'someoneElses', 'unclaimed']);
export type Whose = z.infer<typeof whoseSchema>;

export const CONDITION_NAMES: Record<Conditions, string> = { dry: 'Dry', wet: 'Wet' };
export const WHOSE_NAMES: Record<Whose, string> = {
  own: 'Mine',
  someoneElses: 'Someone else’s',
  unclaimed: 'Unclaimed',
};

const detailsSchema = z.object({
  name: z.string().catch(''),
  notes: z.string().catch(''),
  carId: z.string().catch(''),
  theirCar: z.string().catch(''),
  conditions: conditionsSchema.catch('dry'),
  whose: whoseSchema.optional().catch(undefined),
});

/** The fields of a session that people choose. Each is an entry of this kind, with the field's name as its id. */
export const DETAILS = detailsSchema.keyof().options;
export const DETAILS_KIND = 'details';

export type Details = Required<z.infer<typeof detailsSchema>>;

/** From the entries' values by their ids. What nobody has said, or what is damaged, takes its usual value. */
export function detailsFrom(said: unknown, { source, guestCar }: { source: string; guestCar?: string }): Details {
  const usual = guestCar !== undefined ? 'someoneElses' : source === 'live' ? 'own' : 'unclaimed';
  const { whose = usual, theirCar, ...others } = detailsSchema.parse(said);
  return { ...others, theirCar: theirCar || (guestCar ?? ''), whose: source === 'simulated' ? 'someoneElses' : whose };
}

/** A blank is a deletion. */
export const detailChanges = (fields: Partial<Details>): EntryChange[] =>
  DETAILS.filter((id) => fields[id] !== undefined).map((id) => ({
    kind: DETAILS_KIND,
    id,
    json: fields[id] ? JSON.stringify(fields[id]) : null,
  }));

export const namesCar = ({ kind, id }: EntryChange) => kind === DETAILS_KIND && (id === 'carId' || id === 'whose');
