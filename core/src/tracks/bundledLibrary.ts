import type { LatLon } from './geo.ts';
import { LIBRARY_CREDIT, type LibraryEdition } from './track.ts';

/** Every layout, with empty outlines. */
export const bundledIndex = (): Promise<LibraryEdition> => import('./bundled/index.ts');

export const bundledOutline = async (trackId: string): Promise<LatLon[]> =>
  (await import('./bundled/outlines.ts')).outlineOf(trackId);

/** The whole library with its outlines, as `GET /tracks` serves it. */
export async function bundledLibrary(): Promise<LibraryEdition> {
  const [{ version, tracks }, { outlineOf }] = await Promise.all([bundledIndex(), import('./bundled/outlines.ts')]);
  return {
    version,
    credit: LIBRARY_CREDIT,
    tracks: tracks.map((track) => ({ ...track, outline: outlineOf(track.id) })),
  };
}
