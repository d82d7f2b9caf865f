import { z } from 'zod';
import type { Faults } from '../base/faults.ts';
import { perChannelList, type Channel } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { defineCollection, type Documents } from '../database/documents.ts';
import type { Recorder, SessionEvent } from '../recording/recorder.ts';
import type { SampleReader } from '../sessions/session.ts';

const SAVE_EVERY_MS = 60_000;
const UNSEEN = { low: Infinity, high: -Infinity };

const extremesSchema = z.object({ name: z.string(), basis: z.string(), low: z.number(), high: z.number() });
type Extremes = z.infer<typeof extremesSchema>;

/** A running session's peaks up to a moment. Those since then are in its samples. */
const savedPeaks = defineCollection(
  'peaks',
  z.object({ untilMs: z.number(), peaks: z.array(extremesSchema) }),
  () => 'latest',
);

/** The lowest and highest reading of every channel, from every sample, whichever page is in view. */
export interface Peaks {
  /** In the channel's own units. Not finite until there has been a reading. */
  of(name: string, side: 'low' | 'high'): number;
  /** Without a name, every channel. */
  reset(name?: string): void;
  take(sample: Sample): void;
  onSession(event: SessionEvent): void;
}

export interface PeakNeeds {
  faults: Faults;
  documents: Documents;
  readings: Readings;
  recorder: Pick<Recorder, 'state'>;
  /** With math channels. */
  reader: SampleReader;
}

/** Readings can be compared only while this stays the same. */
const basisOf = ({ units, isFlipped, recipe }: Channel) => [units, Boolean(isFlipped), recipe].join();

function note(extremes: Extremes, value: number) {
  if (value < extremes.low) extremes.low = value;
  if (value > extremes.high) extremes.high = value;
}

export function createPeaks({ faults, documents, readings, recorder, reader }: PeakNeeds): Peaks {
  const byName = new Map<string, Extremes>();
  let [latestMs, savedMs] = [-Infinity, -Infinity];
  /** The session whose peaks from before a restart are still being read. */
  let resumed = recorder.state.get().session?.id;

  const extremesFor = (channels: readonly Channel[]) =>
    channels.map((channel) => {
      const [{ name }, basis] = [channel, basisOf(channel)];
      if (byName.get(name)?.basis !== basis) byName.set(name, { name, basis, ...UNSEEN });
      return byName.get(name)!;
    });
  const [measuredFor, computedFor] = [perChannelList(extremesFor), perChannelList(extremesFor)];

  function noteEarlier(name: string, basis: string, values: Iterable<number>) {
    if (!byName.has(name)) byName.set(name, { name, basis, ...UNSEEN });
    const extremes = byName.get(name)!;
    if (resumed && extremes.basis === basis) for (const value of values) note(extremes, value);
  }

  async function takeUp(sessionId: string) {
    const [saved] = await documents.of(savedPeaks, sessionId).all();
    for (const { name, basis, low, high } of saved?.peaks ?? []) noteEarlier(name, basis, [low, high]);
    latestMs = Math.max(latestMs, saved?.untilMs ?? -Infinity);
    for await (const { channels, tMs, columns } of reader.blocks(sessionId, saved && { fromMs: saved.untilMs + 1 })) {
      channels.forEach((channel, column) => noteEarlier(channel.name, basisOf(channel), columns[column]));
      latestMs = Math.max(latestMs, tMs[tMs.length - 1]);
    }
  }

  function save() {
    const { session } = recorder.state.get();
    if (!session || resumed || latestMs === -Infinity) return;
    savedMs = latestMs;
    const peaks = [...byName.values()].filter(({ low, high }) => Number.isFinite(low + high));
    documents.of(savedPeaks, session.id).put({ untilMs: latestMs, peaks }).catch(faults.in('saving peaks'));
  }

  function reset(name?: string) {
    for (const [each, extremes] of byName) if (each === (name ?? each)) Object.assign(extremes, UNSEEN);
    save();
  }

  if (resumed) {
    void takeUp(resumed)
      .catch(faults.in('reading peaks'))
      .then(() => (resumed = undefined));
  }

  return {
    of: (name, side) => (byName.get(name) ?? UNSEEN)[side],
    reset,
    take({ tMs, channels, values }) {
      const measured = measuredFor(channels);
      for (let column = 0; column < measured.length; column++) note(measured[column], values[column]);
      const computed = readings.computed.get();
      computedFor(computed).forEach((extremes, index) => note(extremes, readings.value(computed[index].name)));
      latestMs = tMs;
      if (latestMs - savedMs >= SAVE_EVERY_MS) save();
    },
    onSession({ type, session }) {
      resumed = undefined;
      if (type === 'started') reset();
      else documents.of(savedPeaks, session.id).replaceAll([]).catch(faults.in('clearing peaks'));
    },
  };
}
