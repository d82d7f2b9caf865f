import type { Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import type { DocumentRow } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import { entering, type Entry } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';
import type { CopiedRecord, SessionCopy } from '../engine/copies/sessionCopy.ts';
import { cars } from '../garage/cars.ts';
import { DETAILS_KIND } from '../sessions/details.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { settingsIn, upgradeGarage } from '../storage/version1/garage.ts';
import { upgradeSession } from '../storage/version1/session.ts';
import { BACKUP, damagedFile } from './parts.ts';
import { openSections, type SectionRows } from './sections.ts';

/** All that belongs to no session. */
export interface GarageCopy {
  entriesByOwner: [owner: string, entries: Entry[]][];
  documents: DocumentRow[];
}

/** Puts a file's rows into today's shape, and under our own id where it holds our car. */
interface Adapter {
  garage(): GarageCopy;
  session(session: Session, rows: SectionRows): CopiedRecord;
}

/** A backup of any version. Its sessions must be read in turn, and before its garage. */
export async function openBackup(file: InputFile, storage: Storage, job: Job) {
  const { head, sections } = await openSections(file, BACKUP, { ...job, clock: storage.clock });
  const adapter =
    head.version === 1 ? upgrading(head, storage.garage.carId(), file.name) : await matchingCars(head, storage);

  async function* sessions(): AsyncIterable<SessionCopy> {
    for await (const { session, samples, rest } of sections) {
      yield { id: session.id, samples: samples(), record: async () => adapter.session(session, await rest()) };
    }
  }

  return { sessions: sessions(), garage: adapter.garage };
}

/** Each install makes a first car of its own. Where it and the backup have one car each, they are the same car. */
async function matchingCars({ entriesOf, documents }: SectionRows, { entries, garage }: Storage): Promise<Adapter> {
  const carId = garage.carId();
  const carEntries = entriesOf(GARAGE).filter(({ kind }) => kind === cars.name);
  const [theirs, ours] = [itemsOf(cars, carEntries), await entries.of(cars).all()];
  const same = theirs.length === 1 && ours.length === 1 ? theirs[0] : undefined;

  function asOurs(entry: Entry): Entry {
    if (!same) return entry;
    if (entry.kind === cars.name && entry.id === same.id)
      return { ...entry, ...entering(cars, { ...same, id: carId }) };
    const namesIt = entry.kind === DETAILS_KIND && entry.id === 'carId' && entry.json === JSON.stringify(same.id);
    return namesIt ? { ...entry, json: JSON.stringify(carId) } : entry;
  }

  const owners = [GARAGE, ...theirs.map(({ id }) => id)];
  return {
    garage: () => ({
      entriesByOwner: owners.map((owner) => [owner === same?.id ? carId : owner, entriesOf(owner).map(asOurs)]),
      documents,
    }),
    session: (session, rows) => ({
      session,
      entries: rows.entriesOf(session.id).map(asOurs),
      documents: rows.documents,
    }),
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
