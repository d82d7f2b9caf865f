import type { Run, Stream } from './reader.ts';

/** Gathers one stream's samples as a file gives them. One that is no later than the last is dropped. */
export class RunBuilder {
  readonly stream: Stream;
  lastMs = -Infinity;
  private tMs = new Float64Array(64);
  private values = new Float64Array(64);
  private count = 0;

  constructor(stream: Stream) {
    this.stream = stream;
  }

  add(atMs: number, value: number) {
    if (!(atMs > this.lastMs)) return;
    if (this.count === this.tMs.length) [this.tMs, this.values] = [doubled(this.tMs), doubled(this.values)];
    this.tMs[this.count] = this.lastMs = atMs;
    this.values[this.count++] = value;
  }

  /** What was added since the last time, if anything. */
  take(): Run[] {
    const { stream, tMs, values, count } = this;
    this.count = 0;
    return count > 0 ? [{ stream, tMs: tMs.slice(0, count), values: values.slice(0, count) }] : [];
  }
}

function doubled(values: Float64Array) {
  const longer = new Float64Array(2 * values.length);
  longer.set(values);
  return longer;
}
