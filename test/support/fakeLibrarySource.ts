import { bundledLibrary } from '@rtd/core/tracks/bundledLibrary';
import type { TrackLibrarySource } from '@rtd/core/tracks/libraryUpdate';

/** Serves the bundled library, or what `change` makes of it. */
export const fakeLibrarySource = (change = (edition) => edition): TrackLibrarySource => ({
  fetchEdition: async () => JSON.stringify(change(await bundledLibrary())),
});
