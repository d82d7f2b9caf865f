import { attempt } from 'es-toolkit';
import type { DocumentRow } from '../../database/documents.ts';
import type { Entry } from '../../database/entry.ts';

// This folder turns version 1 of the database and of a backup into version 2. It spells out both formats and uses none
// of today's schemas, so that it goes on doing the same when they change.

export type Said = [kind: string, id: string | number, value: unknown];

export const entriesOf = (said: Said[], utcMs: number): Entry[] =>
  said.map(([kind, id, value]) => ({
    kind,
    id: `${id}`,
    json: JSON.stringify(value),
    revision: Math.max(0, Math.round(utcMs)),
  }));

/** Without the damaged ones. */
export const itemsIn = <T>(rows: readonly DocumentRow[], collection: string): T[] =>
  rows.flatMap((row) => (row.collection === collection && attempt(() => JSON.parse(row.json))[1]) || []);

export function driverOf(name: string | null) {
  return name ? { id: name.normalize().trim().replace(/\s+/g, ' ').toLowerCase(), name } : null;
}
