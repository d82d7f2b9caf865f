import { damagedFile } from '../../backup/parts.ts';
import { openSections } from '../../backup/sections.ts';
import type { InputFile } from '../../base/files.ts';
import type { Pacing } from '../../base/giveWay.ts';
import { GARAGE } from '../../database/entries.ts';
import type { Entry } from '../../database/entry.ts';
import { itemsOf } from '../../database/shelf.ts';
import type { SessionCopy } from '../../engine/copies/sessionCopy.ts';
import { cars } from '../../garage/cars.ts';
import { isCarried } from './carried.ts';
import { SESSION_FILE } from './format.ts';

export interface SessionFile extends SessionCopy {
  carName: string;
  carried: Entry[];
  /** Lets go of the file, if its record is not going to be read. */
  close(): Promise<unknown>;
}

/** The file is known to be sound only once its record has been read. */
export async function readSessionFile(file: InputFile, pacing: Pacing): Promise<SessionFile> {
  const { head, sections } = await openSections(file, SESSION_FILE, pacing);
  const { value: section } = await sections.next();
  if (!section) throw damagedFile(file.name);
  const { session } = section;
  const fromGarage = head.entriesOf(GARAGE);
  const [car] = itemsOf(
    cars,
    fromGarage.filter(({ kind }) => kind === cars.name),
  );
  const close = () => sections.return();
  return {
    id: session.id,
    carName: car?.name ?? '',
    carried: fromGarage.filter(isCarried),
    samples: section.samples(),
    async record() {
      const { entriesOf, documents, nextSession } = await section.rest().finally(close);
      if (nextSession) throw damagedFile(file.name);
      return { session, entries: entriesOf(session.id), documents };
    },
    close,
  };
}
