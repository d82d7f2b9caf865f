import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { MOST_TRACED_SPANS, TRACED_MS } from '../wire/downlink.ts';
import type { Spans } from '../wire/spans.ts';

const BUCKET_MS = 500;
const BUCKETS = TRACED_MS / BUCKET_MS;

interface Extremes {
  min: number;
  max: number;
}

export interface RecentTrace extends Extremes {
  /** Equal steps of time. One without a sample is null. */
  steps: (Extremes | null)[];
}

const keyOf = ({ name, units }: Channel) => `${name}\n${units}`;
const slotOf = (bucket: number) => ((bucket % BUCKETS) + BUCKETS) % BUCKETS;

/** Each channel's last ten minutes, as extremes so that no spike is lost. Samples may come twice, and in any order. */
export function createHistory() {
  const rings = new Map<string, ((Extremes & { bucket: number }) | undefined)[]>();
  let spans: Spans = [];

  return {
    clear() {
      rings.clear();
      spans = [];
    },

    /** The latest of those whose samples have all been taken. */
    spans: () => spans,
    noteSpan({ fromMs, toMs }: Required<Span>) {
      const [before, after] = [spans.filter(([, to]) => to < fromMs - 1), spans.filter(([from]) => from > toMs + 1)];
      const ends = [fromMs, toMs, ...spans.slice(before.length, spans.length - after.length).flat()];
      const joined: Spans = [...before, [Math.min(...ends), Math.max(...ends)], ...after];
      spans = joined.slice(-MOST_TRACED_SPANS);
    },

    take({ channels, tMs, columns }: SampleBlock) {
      channels.forEach((channel, index) => {
        const ring = rings.get(keyOf(channel)) ?? Array(BUCKETS).fill(undefined);
        rings.set(keyOf(channel), ring);
        columns[index].forEach((value, row) => {
          if (Number.isNaN(value)) return;
          const bucket = Math.floor(tMs[row] / BUCKET_MS);
          const held = ring[slotOf(bucket)];
          if (!held || held.bucket < bucket) ring[slotOf(bucket)] = { bucket, min: value, max: value };
          else if (held.bucket === bucket)
            [held.min, held.max] = [Math.min(held.min, value), Math.max(held.max, value)];
        });
      });
    },

    trace(channel: Channel, untilMs: number, spanMs: number, mostSteps: number): RecentTrace {
      // A step outlasts a slow channel's period, or its trace would be dotted with gaps.
      const perStep = Math.ceil(Math.max(spanMs / mostSteps, 1200 / Math.max(1, channel.rateHz)) / BUCKET_MS);
      const steps = Array<Extremes | null>(Math.floor(spanMs / BUCKET_MS / perStep)).fill(null);
      const firstStep = Math.floor(untilMs / BUCKET_MS / perStep) - steps.length + 1;
      for (const held of rings.get(keyOf(channel)) ?? []) {
        const step = held ? Math.floor(held.bucket / perStep) - firstStep : -1;
        if (!held || !(step in steps)) continue;
        const { min, max } = steps[step] ?? held;
        steps[step] = { min: Math.min(min, held.min), max: Math.max(max, held.max) };
      }
      const ends = steps.flatMap((step) => (step ? [step.min, step.max] : []));
      return { steps, min: Math.min(...ends), max: Math.max(...ends) };
    },
  };
}
