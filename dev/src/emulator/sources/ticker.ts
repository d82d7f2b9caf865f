import type { SentChannel } from '../wire/print.ts';
import type { Sampler } from './source.ts';

export interface Probe extends SentChannel {
  read(): number;
  inEveryFrame?: boolean;
}

interface Ticking {
  startMs: number;
  /** Brings the world up to date before the probes are read. */
  sense?(): void;
  /** Sends every sample, whatever rate a client asked for. */
  ignoresStreamRate?: boolean;
}

/** Reads each probe at its own rate. A stream carries a sample only where its period and the channel's coincide. */
export function ticker(probes: Probe[], { startMs, sense, ignoresStreamRate = false }: Ticking): Sampler {
  const periodsMs = probes.map(({ rateHz }) => Math.round(1000 / rateHz));
  const distinctMs = [...new Set(periodsMs)];
  const values = new Float64Array(probes.length);
  let tick = 0;
  let nextTick = Math.min(...distinctMs);
  const isDue = (periodMs: number) => ignoresStreamRate || tick % periodMs === 0;
  return {
    channels: probes,
    nextMs: () => startMs + nextTick,
    take() {
      tick = nextTick;
      nextTick = Math.min(...distinctMs.map((periodMs) => tick + periodMs - (tick % periodMs)));
      sense?.();
      for (let index = 0; index < probes.length; index++) {
        const probe = probes[index];
        values[index] = probe.inEveryFrame || tick % periodsMs[index] === 0 ? probe.read() : NaN;
      }
      return { values, isDue };
    },
    poll() {
      sense?.();
      return Float64Array.from(probes, (probe) => probe.read());
    },
  };
}
