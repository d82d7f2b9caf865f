import type { AerialServices } from '@rtd/app/src/platform/ports/aerial';

const FOUR_GREEN_FIELDS =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAE0lEQVR4nGNwi7HJyPNjAGIgCwAccgQFNRpzPQAAAABJRU5ErkJggg==';

/** The same picture for every tile, so that nothing is asked of the provider. */
export const aerialStandIn: AerialServices = { aerialTile: () => FOUR_GREEN_FIELDS };
