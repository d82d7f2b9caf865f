import { range } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { MOST_TRACED_SPANS, TRACED_MS, TREND } from '../wire/downlink.ts';
import { inEither, type Spans } from '../wire/spans.ts';
import { createExtremes, type Extremes } from './extremes.ts';

const FINE_STEP_MS = 500;
const SHORTEST_SPAN_MS = 60_000;

export interface RecentTrace extends Extremes {
  /** Equal steps of time. One without a sample is null. */
  steps: (Extremes | null)[];
}

const keyOf = ({ name, units, recipe }: Channel) => `${name}\n${units}\n${recipe}`;
const createTiers = () => ({
  fine: createExtremes(FINE_STEP_MS, TRACED_MS),
  coarse: createExtremes(TREND.stepMs, TREND.longestMs),
});

/**
 * Each channel through the whole race, and its last ten minutes more finely, as extremes so that no spike is lost.
 * Samples may come twice, and in any order.
 */
export function createHistory() {
  const tiers = new Map<string, ReturnType<typeof createTiers>>();
  let spans: Spans = [];
  let firstMs = Infinity;

  function takeInto(names: ('fine' | 'coarse')[], { channels, tMs, columns }: SampleBlock) {
    if (tMs[0] < firstMs) firstMs = tMs[0];
    channels.forEach((channel, column) => {
      const key = keyOf(channel);
      if (!tiers.has(key)) tiers.set(key, createTiers());
      for (const name of names) tiers.get(key)![name].take(tMs, columns[column]);
    });
  }

  /** How much there is to show at this moment. */
  const wholeMs = (untilMs: number) => Math.min(Math.max(SHORTEST_SPAN_MS, untilMs - firstMs || 0), TREND.longestMs);

  return {
    clear() {
      tiers.clear();
      [spans, firstMs] = [[], Infinity];
    },

    /** The latest of those whose samples have all been taken. */
    spans: () => spans,
    noteSpan: ({ fromMs, toMs }: Required<Span>) =>
      void (spans = inEither(spans, [[fromMs, toMs]]).slice(-MOST_TRACED_SPANS)),

    take: (block: SampleBlock) => takeInto(['fine', 'coarse'], block),
    takeThinned: (block: SampleBlock) => takeInto(['coarse'], block),
    wholeMs,

    /** An infinite span is all that there is. */
    trace(channel: Channel, untilMs: number, wantedMs: number, mostSteps: number): RecentTrace {
      const isWhole = wantedMs === Infinity;
      const spanMs = isWhole ? wholeMs(untilMs) : wantedMs;
      const tier = (tiers.get(keyOf(channel)) ?? createTiers())[spanMs > TRACED_MS ? 'coarse' : 'fine'];
      // A step outlasts a slow channel's period, or its trace would be dotted with gaps.
      const perStep = Math.ceil(Math.max(spanMs / mostSteps, 1200 / Math.max(1, channel.rateHz)) / tier.stepMs);
      const stepAt = (tMs: number) => Math.floor(tMs / tier.stepMs / perStep);
      const count = isWhole ? stepAt(untilMs) - stepAt(untilMs - spanMs) + 1 : stepAt(spanMs);
      const steps = range(count || 0).map((step) => tier.over((stepAt(untilMs) - count + 1 + step) * perStep, perStep));
      const ends = steps.flatMap((step) => (step ? [step.min, step.max] : []));
      return { steps, min: Math.min(...ends), max: Math.max(...ends) };
    },
  };
}
