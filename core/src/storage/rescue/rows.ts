import { intersection } from 'es-toolkit';
import type { SqlValue } from '../../database/database.ts';
import { contentsOf, searchForCells, shapeOf, valuesOf, type Cell, type Content } from './cells.ts';
import { readPageMap, viewOf, type Pages } from './pages.ts';

/** Rows are known by the types of their values, as the schema may be what is lost. A new table needs a line here. */
export const SHAPES = {
  documents: /^tttt$/,
  entries: /^ttt[t-]n$/,
  /** Their JSON tells them apart. */
  'sessions channel_lists': /^tnt$/,
  chunks: /^tnnnnb$/,
  tail_chunks: /^tnnnnbn$/,
  /** The index of documents, which names those that are lost. */
  documentKeys: /^tttn$/,
};

export type Shape = keyof typeof SHAPES;

const kindOf = (cell: Cell) => {
  const shape = shapeOf(cell);
  return (Object.keys(SHAPES) as Shape[]).find((kind) => SHAPES[kind].test(shape));
};

export interface FoundRow {
  kind: Shape;
  values: SqlValue[];
  place: { page: number; cell: Cell };
  /** False if it was found by searching a page, and so may be an old copy. */
  isListed: boolean;
}

/** `hole`: rows may be missing here. `nextTable`: what follows is no neighbour of what came before. */
export type Found = FoundRow | 'hole' | 'nextTable';

/**
 * Every row that can be read, each table's in the order of its key as far as that is known. Without `withChunks`, the
 * pages of that table are passed over unread, and with them nearly all of a large file.
 */
export async function findRows(pages: Pages, { withChunks }: { withChunks: boolean }, take: (found: Found) => void) {
  const { roles, children } = await readPageMap(pages);
  const mayBeChild = (page: number) => page > 1 && page <= pages.count && roles.get(page) !== 'free';
  const visited = new Set<number>();

  /** One damaged number, in a page or in the map, would lead into another table. So where both speak, they must agree. */
  function surelyBeneath(listed: Content[], mapped: number[]) {
    const named = listed.filter((content) => typeof content === 'number');
    return named.length > 0 ? [...intersection(named, mapped), ...named.filter((page) => !roles.has(page))] : mapped;
  }

  async function walk(page: number): Promise<'passedOver' | undefined> {
    visited.add(page);
    const bytes = await pages.read(page);
    const listed = contentsOf(bytes, mayBeChild);
    const listedAt = new Set(listed.map((content) => typeof content === 'object' && content.from));
    const unlisted = listed.includes('hole') ? searchForCells(bytes).filter(({ from }) => !listedAt.has(from)) : [];
    const mapped = children.get(page) ?? [];
    for (const content of [...listed, ...unlisted, ...mapped]) {
      if (content === 'hole') {
        take('hole');
      } else if (typeof content === 'number') {
        if (visited.has(content) || !(await walk(content))) continue;
        const siblings = surelyBeneath(listed, mapped);
        if (siblings.includes(content)) for (const sibling of siblings) visited.add(sibling);
      } else {
        const [kind, isListed] = [kindOf(content), listedAt.has(content.from)];
        if (kind && (withChunks || kind !== 'chunks')) {
          take({ kind, values: await valuesOf(pages, bytes, content), place: { page, cell: content }, isListed });
        } else if (isListed) {
          if (kind) return 'passedOver';
          take('hole');
        }
      }
    }
  }

  /** The rest of a long row starts with the number of its next page. */
  async function mayBeTree(page: number) {
    const start = await pages.read(page, 16);
    return viewOf(start).getUint32(0) > pages.count || start.every((byte) => byte === 0);
  }

  for (let page = 1; page <= pages.count; page++) {
    if (visited.has(page) || !(roles.has(page) ? roles.get(page) === 'tree' : await mayBeTree(page))) continue;
    take('nextTable');
    await walk(page);
  }
}
