import type { Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import type { DocumentRow } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import type { Entry } from '../database/entry.ts';
import type { CopiedRecord, SessionCopy } from '../engine/copies/sessionCopy.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { settingsIn, upgradeGarage } from '../storage/version1/garage.ts';
import { upgradeSession } from '../storage/version1/session.ts';
import { underOurIds } from './garage/matchCars.ts';
import { BACKUP, damagedFile } from './parts.ts';
import { openSections, type SectionRows } from './sections.ts';

/** All that belongs to no session. */
export interface GarageCopy {
  entriesByOwner: [owner: string, entries: Entry[]][];
  documents: DocumentRow[];
}

/** Puts a file's rows into today's shape, and under our own ids where it holds our cars. */
interface Adapter {
  garage(): GarageCopy;
  session(session: Session, rows: SectionRows): CopiedRecord;
}

/** A backup of any version. Its sessions must be read in turn, and before its garage. */
export async function openBackup(file: InputFile, storage: Storage, job: Job) {
  const { head, sections } = await openSections(file, BACKUP, { ...job, clock: storage.clock });
  const adapter =
    head.version === 1 ? upgrading(head, storage.garage.firstCarId(), file.name) : await matchingCars(head, storage);

  async function* sessions(): AsyncIterable<SessionCopy> {
    for await (const { session, samples, rest } of sections) {
      yield { id: session.id, samples: samples(), record: async () => adapter.session(session, await rest()) };
    }
  }

  return { sessions: sessions(), garage: adapter.garage };
}

async function matchingCars({ entriesOf, documents }: SectionRows, storage: Storage): Promise<Adapter> {
  const entriesByOwner = await underOurIds(storage, entriesOf);
  return {
    garage: () => ({ entriesByOwner, documents }),
    session: (session, rows) => ({ session, entries: rows.entriesOf(session.id), documents: rows.documents }),
  };
}

/** Version 1 knew no cars, so all that it holds goes to this one. */
function upgrading(head: SectionRows, carId: string, fileName: string): Adapter {
  const origin = { rank: 'undatedInBackup' as const, latestUtcMs: 0 };
  const settings = settingsIn(head.documents);

  /** The upgrade trusts rows to be as version 1 wrote them. */
  function unlessMisshapen<T>(upgrade: () => T) {
    try {
      return upgrade();
    } catch {
      throw damagedFile(fileName);
    }
  }

  return {
    garage() {
      const { entries, carEntries, documents } = unlessMisshapen(() => upgradeGarage(head.documents, origin));
      return {
        entriesByOwner: [
          [GARAGE, entries],
          [carId, carEntries],
        ],
        documents,
      };
    },
    session(session, rows) {
      origin.latestUtcMs = Math.max(origin.latestUtcMs, session.updatedUtcMs);
      const upgrade = () => upgradeSession(session, rows.documents, { settings, carId }, origin);
      return { session, ...unlessMisshapen(upgrade) };
    },
  };
}
