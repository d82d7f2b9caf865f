import type { Collection, DocumentRow } from '../../database/documents.ts';
import { jsonOf } from '../../database/shelf.ts';

export const rowsOf = <T>(collection: Collection<T>, items: readonly NoInfer<T>[]): DocumentRow[] =>
  items.map((item) => ({ collection: collection.name, id: collection.idOf(item), json: jsonOf(collection, item) }));

export const rowsIn = (rows: readonly DocumentRow[], collections: readonly { name: string }[]) =>
  rows.filter(({ collection }) => collections.some(({ name }) => name === collection));
