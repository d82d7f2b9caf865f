import { meaningOf } from '../../../channels/meanings.ts';
import type { Span } from '../../../channels/sample.ts';
import { countIn, type LdColumn } from './plan.ts';

const LONGEST_BRIDGED_MS = 2000;

/**
 * Puts a channel on an even beat. Each beat takes the nearest sample, so that every value is one that was logged. A
 * position is taken between its two neighbours, since the nearest may be metres away. In a gap, the last value holds.
 */
export function createResampler(column: LdColumn, span: Required<Span>) {
  const { channel, rateHz, size, decimals } = column;
  const out = new (size === 2 ? Int16Array : Int32Array)(countIn(column, span));
  const isPosition = meaningOf(channel) === 'latitude' || meaningOf(channel) === 'longitude';
  const scale = 10 ** decimals;
  let [count, last, lastMs] = [0, NaN, NaN];

  function valueAt(beatMs: number, next: number, nextMs: number) {
    if (Number.isNaN(last) || beatMs === nextMs) return next;
    if (nextMs - lastMs > LONGEST_BRIDGED_MS) return last;
    const share = (beatMs - lastMs) / (nextMs - lastMs);
    if (isPosition && Math.abs(next - last) < 1) return last + share * (next - last);
    return share < 0.5 ? last : next;
  }

  return {
    add(tMs: Float64Array, values: Float64Array) {
      for (let row = 0; row < tMs.length; row++) {
        if (!Number.isFinite(values[row])) continue;
        for (
          let beatMs;
          count < out.length && (beatMs = span.fromMs + Math.round((1000 * count) / rateHz)) <= tMs[row];
        ) {
          out[count++] = Math.round(valueAt(beatMs, values[row], tMs[row]) * scale);
        }
        last = values[row];
        lastMs = tMs[row];
      }
    },
    finish() {
      return new Uint8Array(out.fill(Math.round(last * scale), count).buffer);
    },
  };
}
