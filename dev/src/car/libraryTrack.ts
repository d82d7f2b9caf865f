import { UserError } from '@rtd/core/base/errors';
import { tracks } from '@rtd/core/tracks/bundled/index';
import { outlineOf } from '@rtd/core/tracks/bundled/outlines';
import type { Track } from '@rtd/core/tracks/track';

export function libraryTrack(id: string): Track {
  const track = tracks.find((each) => each.id === id);
  if (!track) throw new UserError(`The track library has no "${id}". The ids are in core/data/tracks.json.`);
  return { ...track, outline: outlineOf(id) };
}
