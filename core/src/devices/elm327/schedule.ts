import { clamp, countBy, minBy, sortBy, sumBy, uniqBy } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import { PID_TABLE, type StandardPid } from '../../channels/standardPids.ts';
import { lengthOf } from './answers.ts';
import { MOST_PIDS } from './dialogue.ts';

/** How much one request may ask for. Some clones take several PIDs, but cannot join the frames of a long answer. */
export const BATCHES = ['six', 'oneFrame', 'one'] as const;
export type Batch = (typeof BATCHES)[number];

export const FRAME_BYTES = 7;
export const replyBytesFor = (pids: readonly number[]) => 1 + sumBy(pids, (pid) => 1 + lengthOf(pid)!);

/** As many as fit one request, from the first. */
export function batchOf(pids: readonly number[], batch: Batch) {
  const taken: number[] = [];
  for (const pid of pids) {
    if (batch !== 'oneFrame' || replyBytesFor([...taken, pid]) <= FRAME_BYTES) taken.push(pid);
  }
  return taken.slice(0, batch === 'one' ? 1 : MOST_PIDS);
}

/** RPM and throttle, then speed, by which the dongle's lag is measured. */
const LEADING_WEIGHTS: Record<number, number | undefined> = { 0x0c: 20, 0x11: 20, 0x0d: 13 };
/** What a slow dongle keeps besides: coolant, oil, fuel level, volts, fuel use and intake air. */
const VITALS = [0x05, 0x5c, 0x2f, 0x42, 0x5e, 0x0f];
/** Every PID has a turn this often, well before its value is stale. */
const ROUND_MS = 2000;
/** The most that those turns may take from the leading PIDs. */
const SHARE_FOR_TURNS = 0.4;

const isLeading = ({ pid }: StandardPid) => pid in LEADING_WEIGHTS;
const weightOf = ({ pid, channel }: StandardPid) => LEADING_WEIGHTS[pid] ?? (channel.rateHz > 1 ? 3 : 0.5);

/** Those of the table that the car has, the most wanted first. */
export function wantedOf(supported: ReadonlySet<number>): StandardPid[] {
  const offered = PID_TABLE.filter(({ pid }) => supported.has(pid));
  const placeOf = ({ pid }: StandardPid) => (VITALS.includes(pid) ? VITALS.indexOf(pid) : VITALS.length);
  return sortBy(
    uniqBy(offered, ({ channel }) => channel.name),
    [(each) => !isLeading(each), placeOf],
  );
}

/** Gives a function that picks the PIDs of each request, but for those that are resting. */
export function createSchedule(pids: readonly StandardPid[], batch: Batch, startMs: number) {
  const slots = pids.map((each) => ({ pid: each.pid, weight: weightOf(each), askedMs: startMs - ROUND_MS }));
  const turnMs = ROUND_MS / Math.max(1, pids.filter((each) => !isLeading(each)).length);
  let nextTurnMs = startMs + turnMs;

  return function next(nowMs: number, isResting = (_pid: number) => false): number[] {
    const awake = slots.filter(({ pid }) => !isResting(pid));
    const inOrder = sortBy(awake.length > 0 ? awake : slots, [({ askedMs, weight }) => (askedMs - nowMs - 1) * weight]);
    if (nowMs >= nextTurnMs) {
      nextTurnMs = Math.max(nextTurnMs + turnMs, nowMs);
      inOrder.unshift(minBy(inOrder, ({ askedMs }) => askedMs)!);
    }
    const asked = batchOf([...new Set(inOrder.map(({ pid }) => pid))], batch);
    for (const slot of slots) if (asked.includes(slot.pid)) slot.askedMs = nowMs;
    return asked;
  };
}

export interface Plan {
  pids: StandardPid[];
  /** One for each PID, at the rate that it should reach. */
  channels: Channel[];
}

const REHEARSED_REQUESTS = 200;

/** A slow dongle is asked for fewer PIDs, so that each stays fresh and the needle still moves. */
export function planFor(wanted: readonly StandardPid[], batch: Batch, requestMs: number): Plan {
  const stepMs = clamp(requestMs, 10, ROUND_MS);
  const valuesARound = ({ six: MOST_PIDS, oneFrame: 2, one: 1 }[batch] * ROUND_MS) / stepMs;
  const others = Math.max(1, Math.min(Math.floor(valuesARound * SHARE_FOR_TURNS), Math.floor(ROUND_MS / stepMs)));
  const pids = wanted.slice(0, wanted.filter(isLeading).length + others);

  const next = createSchedule(pids, batch, 0);
  const asked = Array.from({ length: REHEARSED_REQUESTS }, (_, request) => next(request * stepMs)).flat();
  const times = countBy(asked, (pid) => pid);
  const rateOf = (pid: number) => Math.max(1, Math.round((1000 * (times[pid] ?? 0)) / (REHEARSED_REQUESTS * stepMs)));
  return { pids, channels: pids.map(({ pid, channel }) => ({ ...channel, rateHz: rateOf(pid) })) };
}
