import CRC32 from 'crc-32';
import { groupBy, range } from 'es-toolkit';
import { z } from 'zod';

// Two copies of a set find where they differ for a few hundred bytes, with no memory of each other. So a copy that was
// restored from a backup is repaired like any other.

const BUCKETS = 32;

export interface Digested {
  /** Which item it is, whatever its version. */
  key: string;
  digest: number;
}

export const digestOf = (value: unknown) => CRC32.str(JSON.stringify(value));

const bucketOf = ({ key }: Digested) => (CRC32.str(key) >>> 0) % BUCKETS;

/** A digest for each bucket. */
export const summarySchema = z.array(z.int32()).length(BUCKETS);
export type Summary = z.infer<typeof summarySchema>;

export function summaryOf(items: readonly Digested[]): Summary {
  const buckets = groupBy(items, bucketOf);
  const lineOf = ({ key, digest }: Digested) => `${key} ${digest}`;
  return range(BUCKETS).map((bucket) => CRC32.str((buckets[bucket] ?? []).map(lineOf).sort().join()));
}

/** The buckets in which a copy differs from a summary, and all that it holds in them. */
export interface Difference<T> {
  buckets: number[];
  held: T[];
}

export const inBuckets = <T>(buckets: readonly number[], items: readonly T[], digested: (item: T) => Digested) =>
  items.filter((item) => buckets.includes(bucketOf(digested(item))));

export function differenceFrom<T>(
  theirs: Summary,
  items: readonly T[],
  digested: (item: T) => Digested,
): Difference<T> {
  const ours = summaryOf(items.map(digested));
  const buckets = range(BUCKETS).filter((bucket) => ours[bucket] !== theirs[bucket]);
  return { buckets, held: inBuckets(buckets, items, digested) };
}
