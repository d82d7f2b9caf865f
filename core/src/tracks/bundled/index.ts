import index from '../../../data/tracks.json' with { type: 'json' };
import type { Track } from '../track.ts';

export const { version } = index;
export const tracks: Track[] = index.tracks.map((track) => ({ ...track, outline: [] }));
