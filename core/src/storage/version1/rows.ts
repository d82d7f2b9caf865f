import { attempt, clamp } from 'es-toolkit';
import type { DocumentRow } from '../../database/documents.ts';
import { RANKS, type Entry } from '../../database/entry.ts';

// This folder turns version 1 of the database and of a backup into version 2. It spells out both formats and uses none
// of today's schemas, so that it goes on doing the same when they change.

export type Said = [kind: string, id: string | number, value: unknown, isSuggested?: boolean];

/** Version 1 kept no dates of edits. The date of the last samples only tells the later of two copies of one rank. */
export interface Origin {
  rank: 'undatedInBackup' | 'undatedOnDevice';
  latestUtcMs: number;
}

export const entriesOf = (said: Said[], { rank, latestUtcMs }: Origin): Entry[] =>
  said.map(([kind, id, value, isSuggested]) => ({
    kind,
    id: `${id}`,
    json: JSON.stringify(value),
    revision: RANKS[isSuggested ? 'suggested' : rank] + clamp(Math.round(latestUtcMs / 1000), 0, 4e9),
  }));

/** Without the damaged ones. */
export const itemsIn = <T>(rows: readonly DocumentRow[], collection: string): T[] =>
  rows.flatMap((row) => (row.collection === collection && attempt(() => JSON.parse(row.json))[1]) || []);

export function driverOf(name: string | null) {
  return name ? { id: name.normalize().trim().replace(/\s+/g, ' ').toLowerCase(), name } : null;
}
