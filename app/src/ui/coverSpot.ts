export type CoverSpot = (spot: { x: number; y: number; side: number; withinMs: number }) => void;

/** Only a browser needs it. */
export const coverSpot: CoverSpot | undefined = undefined;
