import type { Clock } from '../base/clock.ts';
import { watched, type Watched } from '../base/watched.ts';
import { perChannelList, type Channel } from './channel.ts';
import type { Sample } from './sample.ts';

export const STALE_AFTER_MS = 3000;

/** The latest value of every channel, the logger's and our own. Gauges and alarms read nothing else. */
export interface Readings {
  /** The logger's channels. */
  measured: Watched<readonly Channel[]>;
  /** Ours: delta, fuel range, math channels. */
  computed: Watched<readonly Channel[]>;
  /** Both, one for each name. */
  all: Watched<readonly Channel[]>;
  channel(name: string): Channel | undefined;
  /** In the channel's own units. NaN when stale, stuck, unknown or not yet heard. */
  value(name: string): number;
  /** A stuck channel is still sent, but its sensor has died. */
  isStuck(name: string): boolean;
  setStuck(names: readonly string[]): void;
  take(sample: Sample): void;
  /** Shows a sample ahead of its turn. Those that come before it will not take its values back. */
  preview(sample: Sample): void;
  /** Of all that was measured, until the next sample. */
  forget(): void;
  /** Sets one of our own values, which holds until the next call. NaN lists the channel with no value. */
  publish(channel: Channel, value: number): void;
  /** The same for one that moves between samples. */
  publishMoving(channel: Channel, read: () => number): void;
  withdraw(name: string): void;
}

interface Slot {
  channel: Channel;
  value: number;
  heardMs: number;
  /** On the session clock. */
  previewedMs?: number;
  read?(): number;
}

export function createReadings(clock: Clock): Readings {
  const measured = watched<readonly Channel[]>([]);
  const computed = watched<readonly Channel[]>([]);
  const all = watched<readonly Channel[]>([]);
  const computedSlots = new Map<string, Slot>();
  let measuredSlots = new Map<string, Slot>();
  let stuck: readonly string[] = [];

  const slotOf = (name: string) => computedSlots.get(name) ?? measuredSlots.get(name);
  const listComputed = () => computed.set([...computedSlots.values()].map(({ channel }) => channel));
  const listAll = () => all.set([...measured.get().filter(({ name }) => !computedSlots.has(name)), ...computed.get()]);
  measured.subscribe(listAll);
  computed.subscribe(listAll);

  const slotsFor = perChannelList((channels) => {
    const slots = channels.map((channel): Slot => {
      const before = measuredSlots.get(channel.name);
      const readsAlike = before?.channel.units === channel.units && before.channel.isFlipped === channel.isFlipped;
      return readsAlike ? { ...before, channel } : { channel, value: NaN, heardMs: 0 };
    });
    measuredSlots = new Map(slots.map((slot) => [slot.channel.name, slot]));
    return slots;
  });

  function take({ tMs, channels, values }: Sample, previewedMs?: number) {
    const slots = slotsFor(channels);
    const nowMs = clock.monotonicMs();
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index];
      if (Number.isNaN(values[index]) || tMs < slot.previewedMs!) continue;
      slot.value = values[index];
      slot.heardMs = nowMs;
      if (previewedMs !== undefined) slot.previewedMs = previewedMs;
    }
    measured.set(channels);
  }

  function publish(channel: Channel, value: number, read?: () => number) {
    const slot = computedSlots.get(channel.name);
    if (slot?.channel === channel) {
      slot.value = value;
      slot.read = read;
    } else {
      computedSlots.set(channel.name, { channel, value, heardMs: Infinity, read });
      listComputed();
    }
  }

  return {
    measured,
    computed,
    all,
    channel: (name) => slotOf(name)?.channel,
    value(name) {
      const slot = slotOf(name);
      if (slot?.read) return slot.read();
      return slot && clock.monotonicMs() - slot.heardMs <= STALE_AFTER_MS && !stuck.includes(name) ? slot.value : NaN;
    },
    isStuck: (name) => stuck.includes(name),
    setStuck: (names) => void (stuck = names),
    take: (sample) => take(sample),
    preview: (sample) => take(sample, sample.tMs),
    forget() {
      slotsFor([]);
      stuck = [];
      measured.set([]);
    },
    publish: (channel, value) => publish(channel, value),
    publishMoving: (channel, read) => publish(channel, NaN, read),
    withdraw(name) {
      if (computedSlots.delete(name)) listComputed();
    },
  };
}
