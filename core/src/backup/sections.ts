import { sumBy } from 'es-toolkit';
import { MB } from '../base/files.ts';
import type { Channel } from '../channels/channel.ts';
import type { DocumentRow } from '../database/documents.ts';
import type { Entry } from '../database/entry.ts';
import { checkedBlock } from '../sessions/packing/packedBlock.ts';
import type { Session } from '../sessions/session.ts';
import { damagedBackup, type unpackParts } from './parts.ts';

/** A section's rows are held in memory. Those of a 24-hour race take under 10 MB. */
const MOST_ROW_BYTES = 128 * MB;
const MOST_ROWS = 100_000;
const OVERHEAD_BYTES = 200;

/** Reads the parts up to the next session: the garage's, or one session's. */
export function readSection(parts: ReturnType<typeof unpackParts>, fileName: string) {
  const entriesByOwner = new Map<string, Entry[]>();
  const documents: DocumentRow[] = [];
  let channels: Channel[] = [];
  let rowBytes = 0;
  let end: { version: number; nextSession?: Session } | undefined;

  function keep<Row extends Entry | DocumentRow>(kept: Row[], rows: Row[]) {
    rowBytes += sumBy([{}, ...rows], (row) => OVERHEAD_BYTES + sumBy(Object.values(row), (cell) => `${cell}`.length));
    if (rowBytes > MOST_ROW_BYTES || kept.length + rows.length > MOST_ROWS) throw damagedBackup(fileName);
    kept.push(...rows);
    return kept;
  }

  /** Gives its bytes, if it holds samples. */
  async function readPart() {
    const { value: part } = await parts.next();
    if (!part) throw damagedBackup(fileName);
    if (part.kind === 'samples') return part.bytes;
    if (part.kind === 'channels') channels = part.channels;
    else if (part.kind === 'documents') keep(documents, part.rows);
    else if (part.kind === 'entries') entriesByOwner.set(part.owner, keep(entriesOf(part.owner), part.rows));
    else end = { version: part.version, nextSession: part.kind === 'session' ? part.session : undefined };
  }

  const entriesOf = (owner: string) => entriesByOwner.get(owner) ?? [];

  return {
    async *samples() {
      while (!end) {
        const bytes = await readPart();
        if (bytes) yield checkedBlock(bytes, channels, { isKnownSound: true });
      }
    },
    /** Steps over the samples that have not been read. */
    async rest() {
      while (!end) await readPart();
      return { ...end, entriesOf, documents };
    },
  };
}

export type SectionRows = Awaited<ReturnType<ReturnType<typeof readSection>['rest']>>;
