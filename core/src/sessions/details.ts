import type { EntryChange } from '../database/entry.ts';
import type { Session } from './session.ts';

/** The fields of a session that people choose. Each is an entry of this kind, with the field's name as its id. */
export const DETAILS = ['name', 'notes', 'carId'] as const;
export const DETAILS_KIND = 'details';

/** A blank is a deletion. */
export const detailChanges = (fields: Partial<Session>): EntryChange[] =>
  DETAILS.filter((id) => fields[id] !== undefined).map((id) => ({
    kind: DETAILS_KIND,
    id,
    json: fields[id] ? JSON.stringify(fields[id]) : null,
  }));
