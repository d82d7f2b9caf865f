import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { messageOf, UserError } from '../base/errors.ts';
import { readText, textFile, type InputFile } from '../base/files.ts';
import { isPlace } from './geo.ts';
import { isOwnTrack, LIBRARY_CREDIT, OWN_ID_PREFIX, trackSchema, type Track } from './track.ts';

const FORMAT = 'race-telemetry-dashboard/tracks';
const VERSION = 1;
export const MOST_TRACK_FILE_MB = 20;

const fileSchema = z.object({
  format: z.string().optional(),
  version: z.number().optional(),
  tracks: z.array(z.unknown()),
});
const namedSchema = z.object({ name: z.string().min(1) });

/** Takes the records of one file in turn. It refuses a bad one by name. */
export function createRecordParser() {
  const ids = new Set<string>();
  return (record: unknown, index: number): Track => {
    const { data: track, error } = trackSchema.safeParse(record);
    const fault = track ? faultIn(track, ids) : `${error.issues[0].path.join('.')}: ${error.issues[0].message}`;
    if (track && !fault) return track;
    const name = namedSchema.safeParse(record).data?.name.slice(0, 60);
    throw new UserError(`Track ${index + 1}${name ? ` (${name})` : ''} is not valid. ${fault?.replace(/^: /, '')}`);
  };
}

function faultIn({ id, startFinish }: Track, ids: Set<string>) {
  if (!isPlace(startFinish.lat, startFinish.lon)) return 'startFinish: 0,0 is not a place.';
  if (ids.has(id)) return 'id: an earlier track has the same.';
  ids.add(id);
}

export function trackFileOf(tracks: readonly Track[]) {
  const credit = tracks.some(({ sources }) => sources) ? LIBRARY_CREDIT : undefined;
  const name =
    tracks.length === 1
      ? tracks[0].name
          .replace(/[^\p{L}\p{N}]+/gu, ' ')
          .trim()
          .slice(0, 60)
      : 'My tracks';
  const text = JSON.stringify({ format: FORMAT, version: VERSION, credit, tracks });
  return textFile(`${name || 'Track'}.tracks.json`, 'application/json', text);
}

/** Takes our own file, a bare list of tracks or a single one. They all become the user's own. */
export async function readTrackFile(file: InputFile): Promise<Track[]> {
  const text = await readText(file, MOST_TRACK_FILE_MB);
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (error) throw new UserError(`${file.name} is not a track file, or its JSON is broken: ${messageOf(error)}`);
  const wrapped = fileSchema.safeParse(json).data;
  if (wrapped?.format === FORMAT && (wrapped.version ?? VERSION) > VERSION) {
    throw new UserError(`${file.name} was saved by a newer version of this app.`);
  }
  const tracks = (wrapped?.tracks ?? [json].flat()).map(createRecordParser());
  if (tracks.length === 0) throw new UserError(`${file.name} holds no tracks.`);
  return tracks.map((track) =>
    isOwnTrack(track) ? track : { ...track, id: (OWN_ID_PREFIX + track.id).slice(0, 200) },
  );
}
