import { range, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

export const spansSchema = z.array(z.tuple([z.number(), z.number()]));

/** In order. Both ends are included. */
export type Spans = [fromMs: number, toMs: number][];

/** The spans of a session's clock whose samples a copy has, and those among them in which it lacks position. */
export interface Holdings {
  spans: Spans;
  withoutPosition: Spans;
}

const between = (spans: Spans): Spans =>
  range(spans.length + 1).map((index) => [
    (spans[index - 1]?.[1] ?? -Infinity) + 1,
    (spans[index]?.[0] ?? Infinity) - 1,
  ]);

export const inBoth = (some: Spans, others: Spans): Spans =>
  some.flatMap(([startMs, endMs]) =>
    others
      .map(([fromMs, toMs]): Spans[number] => [Math.max(fromMs, startMs), Math.min(toMs, endMs)])
      .filter(([fromMs, toMs]) => fromMs <= toMs),
  );

export const notIn = (some: Spans, others: Spans) => inBoth(some, between(others));

export function inEither(some: Spans, others: Spans): Spans {
  const joined: Spans = [];
  for (const [fromMs, toMs] of sortBy([...some, ...others], [([startMs]) => startMs])) {
    const last = joined.at(-1);
    if (last && fromMs <= last[1] + 1) last[1] = Math.max(last[1], toMs);
    else joined.push([fromMs, toMs]);
  }
  return joined;
}

export const lengthMsOf = (spans: Spans) => sumBy(spans, ([fromMs, toMs]) => toMs - fromMs + 1);
