import { sumBy } from 'es-toolkit';
import type { Job } from '../base/errors.ts';
import { MB, type InputFile } from '../base/files.ts';
import { paced, type Pacing } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import type { DocumentRow } from '../database/documents.ts';
import type { Entry } from '../database/entry.ts';
import { checkedBlock } from '../sessions/packing/packedBlock.ts';
import type { Session } from '../sessions/session.ts';
import { damagedFile, unpackParts, type FileKind } from './parts.ts';

/** A section's rows are held in memory. Those of a 24-hour race take under 10 MB. */
const MOST_ROW_BYTES = 128 * MB;
const MOST_ROWS = 100_000;
const OVERHEAD_BYTES = 200;
/** Checking a piece is so quick that a browser would spend most of its time fetching small ones. */
const PIECE_BYTES = 4 * MB;

/** The rows before the first session, and then each session's section. Those must be read in turn. */
export async function openSections(file: InputFile, kind: FileKind, pacing: Pacing) {
  const parts = paced(unpackParts(withProgress(file, pacing), file.name, kind), pacing);
  const head = await readSection(parts, file.name).rest();

  async function* sections() {
    try {
      for (let session = head.nextSession; session;) {
        const section = readSection(parts, file.name);
        yield { session, ...section };
        session = (await section.rest()).nextSession;
      }
    } finally {
      await parts.return();
    }
  }

  return { head, sections: sections() };
}

async function* withProgress(file: InputFile, { onProgress }: Job) {
  let readBytes = 0;
  for await (const piece of file.read(PIECE_BYTES)) {
    yield piece;
    onProgress?.((readBytes += piece.length) / file.sizeBytes);
  }
}

/** Reads the parts up to the next session: the garage's, or one session's. */
function readSection(parts: ReturnType<typeof unpackParts>, fileName: string) {
  const entriesByOwner = new Map<string, Entry[]>();
  const documents: DocumentRow[] = [];
  let channels: Channel[] = [];
  let rowBytes = 0;
  let end: { version: number; nextSession?: Session } | undefined;

  function keep<Row extends Entry | DocumentRow>(kept: Row[], rows: Row[]) {
    rowBytes += sumBy([{}, ...rows], (row) => OVERHEAD_BYTES + sumBy(Object.values(row), (cell) => `${cell}`.length));
    if (rowBytes > MOST_ROW_BYTES || kept.length + rows.length > MOST_ROWS) throw damagedFile(fileName);
    kept.push(...rows);
    return kept;
  }

  /** Gives its bytes, if it holds samples. */
  async function readPart() {
    const { value: part } = await parts.next();
    if (!part) throw damagedFile(fileName);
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
