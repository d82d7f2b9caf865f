import { attempt, chunk } from 'es-toolkit';
import { z } from 'zod';
import { pause, type Clock } from '../base/clock.ts';
import { UserError } from '../base/errors.ts';
import { MB } from '../base/files.ts';
import type { Preferences } from '../database/preferences.ts';
import { serverUrlOf, type ServerPorts } from '../ourServer/address.ts';
import type { TrackLibrary } from './library.ts';
import { MOST_LIBRARY_TRACKS, trackLibrarySchema } from './track.ts';
import { createRecordParser, MOST_TRACK_FILE_MB } from './trackFile.ts';

const GIVE_UP_AFTER_MS = 60_000;

export interface TrackLibrarySource {
  /** The latest edition, as JSON that nobody has checked. */
  fetchEdition(): Promise<string>;
}

/** `GET /tracks` on our own server. */
export function serverLibrarySource(
  needs: ServerPorts & { clock: Clock; preferences: Preferences },
): TrackLibrarySource {
  return {
    async fetchEdition() {
      const serverUrl = serverUrlOf(needs);
      if (!serverUrl) throw new UserError('Updates come from your server. Enter its address in Settings first.');
      const controller = new AbortController();
      const stopWaiting = needs.clock.after(GIVE_UP_AFTER_MS, () => controller.abort());
      try {
        const response = await needs.fetch(`${serverUrl}/tracks`, { signal: controller.signal });
        if (!response.ok) throw new UserError(`The server answered ${response.status}.`);
        return await response.text();
      } catch (error) {
        throw error instanceof UserError ? error : new UserError('The server could not be reached.');
      } finally {
        stopWaiting();
      }
    },
  };
}

const editionSchema = trackLibrarySchema.extend({ tracks: z.array(z.unknown()).min(1).max(MOST_LIBRARY_TRACKS) });

/** A few at a time, so that the dash and the recording keep running. */
async function* checked(records: unknown[], clock: Clock) {
  const parse = createRecordParser();
  for (const some of chunk([...records.entries()], 25)) {
    await pause(clock, 0);
    yield some.map(([index, record]) => parse(record, index));
  }
}

/** Nothing changes unless the whole edition is valid, and newer. */
export async function updateLibrary(library: TrackLibrary, source: TrackLibrarySource, clock: Clock) {
  const text = await source.fetchEdition();
  if (text.length > MOST_TRACK_FILE_MB * MB) throw new UserError(`It is over the limit of ${MOST_TRACK_FILE_MB} MB.`);
  const offered = editionSchema.safeParse(attempt(() => JSON.parse(text))[1]).data;
  if (!offered) throw new UserError('What the server sent is not a track library.');
  const isNew = offered.version > (await library.edition()).version;
  if (isNew) await library.install(offered.version, checked(offered.tracks, clock));
  return { isNew, trackCount: (await library.edition()).tracks.length };
}
