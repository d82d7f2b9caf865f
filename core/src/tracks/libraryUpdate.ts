import { attempt, chunk } from 'es-toolkit';
import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import { throwIfCancelled, UserError } from '../base/errors.ts';
import { MB } from '../base/files.ts';
import { awaitFreshTurn, giveWay, type Pacing } from '../base/giveWay.ts';
import type { Preferences } from '../database/preferences.ts';
import { serverUrlOf, type ServerPorts } from '../ourServer/address.ts';
import { TRACKS_PER_STEP, type TrackLibrary } from './library.ts';
import { MOST_LIBRARY_TRACKS, trackLibrarySchema } from './track.ts';
import { createRecordParser, MOST_TRACK_FILE_MB } from './trackFile.ts';

const GIVE_UP_AFTER_MS = 60_000;

export interface TrackLibrarySource {
  /** The latest edition, as JSON that nobody has checked. */
  fetchEdition(signal?: AbortSignal): Promise<string>;
}

/** `GET /tracks` on our own server. */
export function serverLibrarySource(
  needs: ServerPorts & { clock: Clock; preferences: Preferences },
): TrackLibrarySource {
  return {
    async fetchEdition(signal) {
      const serverUrl = serverUrlOf(needs);
      if (!serverUrl) throw new UserError('Updates come from your server. Enter its address in Settings first.');
      const controller = new AbortController();
      const stopWaiting = needs.clock.after(GIVE_UP_AFTER_MS, () => controller.abort());
      signal?.addEventListener('abort', () => controller.abort());
      try {
        const response = await needs.fetch(`${serverUrl}/tracks`, { signal: controller.signal });
        if (!response.ok) throw new UserError(`The server answered ${response.status}.`);
        return await response.text();
      } catch (error) {
        throwIfCancelled(signal);
        throw error instanceof UserError ? error : new UserError('The server could not be reached.');
      } finally {
        stopWaiting();
      }
    },
  };
}

const editionSchema = trackLibrarySchema.extend({ tracks: z.array(z.unknown()).min(1).max(MOST_LIBRARY_TRACKS) });

/** A few at a time, so that the dash and the recording keep running. */
async function* checked(records: unknown[], pacing: Pacing) {
  const parse = createRecordParser();
  for (const some of chunk([...records.entries()], TRACKS_PER_STEP)) {
    await giveWay(pacing, some[0][0] / records.length);
    yield some.map(([index, record]) => parse(record, index));
  }
  await awaitFreshTurn(pacing, 1);
}

/** Nothing changes unless the whole edition is valid, and newer. */
export async function updateLibrary(library: TrackLibrary, source: TrackLibrarySource, pacing: Pacing) {
  const text = await source.fetchEdition(pacing.signal);
  if (text.length > MOST_TRACK_FILE_MB * MB) throw new UserError(`It is over the limit of ${MOST_TRACK_FILE_MB} MB.`);
  await awaitFreshTurn(pacing);
  const offered = editionSchema.safeParse(attempt(() => JSON.parse(text))[1]).data;
  if (!offered) throw new UserError('What the server sent is not a track library.');
  await awaitFreshTurn(pacing);
  const held = await library.edition();
  const isNew = offered.version > held.version;
  if (isNew) await library.install(offered.version, checked(offered.tracks, pacing));
  return { isNew, trackCount: (isNew ? offered : held).tracks.length };
}
