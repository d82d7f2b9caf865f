/** The best first. A car has at most one of each, and the word is its id. Exports number them from 1 in this order. */
export const SOURCE_KINDS = ['logger', 'racebox', 'nmea', 'phone', 'elm327'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** Any other source comes after those. */
export const sourceNumberOf = (id: string) => SOURCE_KINDS.indexOf(id as SourceKind) + 1 || SOURCE_KINDS.length + 1;
export const sourceNumbered = (number: number): SourceKind | undefined => SOURCE_KINDS[number - 1];
