import type { Tile } from '@rtd/core/tracks/aerial';

export interface AerialServices {
  /** The address of a picture of that ground. */
  aerialTile?(tile: Tile): string;
}
