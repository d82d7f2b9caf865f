/** Shares the time to the flag among stints whose drivers are settled. */
import { clamp, sortBy, sumBy } from 'es-toolkit';
import type { Brief } from './brief.ts';

/** Sums of times differ by less through rounding alone. */
export const HAIR_MS = 0.5;

export interface Bounds {
  leastMs: number;
  mostMs: number;
}

export interface Slot extends Bounds {
  driver: string | null;
  /** Those at which the driver stays in. They count towards the stint. */
  fuelStops: number;
  wantedMs?: number;
}

/** What each driver must and may still drive, and what their slots add up to. */
export function totalsOf({ drivers }: Brief, slots: readonly Slot[]) {
  const blank = { needMs: 0, roomMs: Infinity, leastMs: 0, mostMs: 0 };
  const totals = new Map<string | null, typeof blank>();
  for (const { name, leastMs, mostMs, drivenMs } of drivers) {
    totals.set(name, { ...blank, needMs: Math.max(0, leastMs - drivenMs), roomMs: Math.max(0, mostMs - drivenMs) });
  }
  for (const slot of slots) {
    const total = totals.get(slot.driver) ?? { ...blank };
    total.leastMs += slot.leastMs;
    total.mostMs += slot.mostMs;
    totals.set(slot.driver, total);
  }
  return [...totals].map(([driver, total]) => ({
    ...total,
    driver,
    lowMs: Math.max(total.needMs, total.leastMs),
    highMs: Math.min(total.roomMs, total.mostMs),
  }));
}

export const timeToShareMs = ({ flagMs, fromMs, stopMs }: Brief, slots: readonly Slot[]) =>
  flagMs - fromMs - (slots.length - 1) * stopMs;

export const isSound = ({ leastMs, mostMs }: Bounds) => leastMs <= mostMs + HAIR_MS;

export function canShare(brief: Brief, slots: readonly Slot[]) {
  const [totals, ms] = [totalsOf(brief, slots), timeToShareMs(brief, slots)];
  return (
    slots.every(isSound) &&
    totals.every(({ lowMs, highMs }) => lowMs <= highMs + HAIR_MS) &&
    sumBy(totals, ({ lowMs }) => lowMs) <= ms + HAIR_MS &&
    sumBy(totals, ({ highMs }) => highMs) >= ms - HAIR_MS
  );
}

/** The lengths of one stint with which the others can still be fitted in. */
export function leewayOf(brief: Brief, slots: readonly Slot[], index: number): Bounds {
  const [slot, totals, ms] = [slots[index], totalsOf(brief, slots), timeToShareMs(brief, slots)];
  const own = totals.find(({ driver }) => driver === slot.driver)!;
  const others = totals.filter((total) => total !== own);
  const leastMs = Math.max(own.needMs, ms - sumBy(others, ({ highMs }) => highMs)) - (own.mostMs - slot.mostMs);
  const mostMs = Math.min(own.roomMs, ms - sumBy(others, ({ lowMs }) => lowMs)) - (own.leastMs - slot.leastMs);
  return { leastMs: Math.max(slot.leastMs, leastMs), mostMs: Math.min(slot.mostMs, mostMs) };
}

/** First those whose length was asked for, and then each as long as it can be, which keeps the most choices open. */
export function lengthsOf(brief: Brief, slots: readonly Slot[]) {
  const settled = [...slots];
  for (const [index, slot] of sortBy([...slots.entries()], [([, { wantedMs }]) => wantedMs === undefined])) {
    const { leastMs, mostMs } = leewayOf(brief, settled, index);
    const ms = clamp(slot.wantedMs ?? Infinity, leastMs, mostMs);
    settled[index] = { ...slot, leastMs: ms, mostMs: ms };
  }
  return settled.map(({ mostMs }) => mostMs);
}
