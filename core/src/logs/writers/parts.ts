import { UserError } from '../../base/errors.ts';
import type { FileText } from './writer.ts';

/** Gives the content of one whole file after another, each within this size. Read each before asking for the next. */
export async function* inParts({ opening, rows, closing = new Uint8Array() }: FileText, mostBytes: number) {
  const pieces = rows[Symbol.asyncIterator]();
  let next = await pieces.next();
  if (next.done) throw new UserError('There are no samples to export.');

  async function* part() {
    const header = opening();
    let roomBytes = mostBytes - header.length - closing.length;
    yield header;
    do {
      yield next.value as Uint8Array;
      roomBytes -= next.value.length;
      next = await pieces.next();
    } while (!next.done && next.value.length <= roomBytes);
    if (closing.length > 0) yield closing;
  }

  while (!next.done) yield part();
}

/** race.log, race_part2.log. The first is named before it is known that more will follow. */
export const partName = (name: string, number: number) =>
  number === 1 ? name : name.replace(/(\.[^./\\]*)?$/, `_part${number}$1`);
