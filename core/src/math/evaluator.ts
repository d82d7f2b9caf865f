import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { isCalled, perChannelList } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { channelsIn, type Term } from './formula.ts';
import { LAP_CHANNELS, noLapValue, type LapValue } from './lapChannels.ts';
import { inWorkingOrder, lapInputsOf, recordedInputsOf, type Step } from './plan.ts';

/** A channel's latest value, NaN for a gap. */
export interface Slot {
  value: number;
  tMs: number;
  /** The last sample brought it. */
  isNew: boolean;
}

interface Scope {
  step: Step;
  slotOf(name: string): Slot;
  now: { tMs: number };
  /** Gains the lists of numbers that the step's filters remember. */
  memories: number[][];
}

/** For each channel: its latest time and value, then what its filters remember. Null stands for NaN. */
export const memorySchema = z.array(z.tuple([z.string(), z.array(z.array(z.number().nullable()))]));
type Memory = z.infer<typeof memorySchema>;

const zero = () => 0;
const [TIME, VALUE] = [0, 1];

/** Works formulas out sample by sample and never looks ahead, so a gauge, a chart and an export all agree. */
export function createEvaluator(steps: readonly Step[]) {
  const now = { tMs: NaN };
  const slotOf = memoize((_name: string): Slot => ({ value: NaN, tMs: NaN, isNew: false }));
  const recorded = recordedInputsOf(steps);
  // Within one session, an input may be renamed or come in other units.
  const columnsOf = perChannelList((channels) =>
    recorded.map(({ name, units }) => {
      const itself = channels.filter((channel) => isCalled(channel, name));
      const found = findChannel(itself, { name, units });
      const column = found ? channels.indexOf(found.channel) : -1;
      return { slot: slotOf(name), column, convert: found?.toWanted ?? Number };
    }),
  );
  const ofLap = lapInputsOf(steps).map(({ key, pace }) => {
    return { key, slot: slotOf(LAP_CHANNELS[key].name), pace: pace && slotOf(pace.name) };
  });
  const formulas = inWorkingOrder(steps).map((step) => {
    const scope: Scope = { step, slotOf, now, memories: [] };
    const read = compile(step.term, scope);
    return {
      ...scope,
      slot: slotOf(step.channel.name),
      isDue: newsFor(step.term, scope),
      read: () => step.toUnits(read()),
    };
  });

  function takeOnLap({ tMs, channels, values }: Sample, lapValue: LapValue) {
    now.tMs = tMs;
    for (const { slot, column, convert } of columnsOf(channels)) {
      slot.isNew = column >= 0 && !Number.isNaN(values[column]);
      if (slot.isNew) fill(slot, tMs, convert(values[column]));
    }
    for (const { key, slot, pace } of ofLap) {
      slot.isNew = pace?.isNew ?? true;
      if (slot.isNew) fill(slot, tMs, lapValue(key, tMs));
    }
    for (const { slot, isDue, read } of formulas) {
      slot.isNew = isDue();
      if (slot.isNew) fill(slot, tMs, read());
    }
  }

  const take = (sample: Sample) => takeOnLap(sample, noLapValue);

  const remembering = new Map([
    ...recorded.map(
      ({ name, units }) => [`${name}|${units}`, { slot: slotOf(name), memories: [] as number[][] }] as const,
    ),
    ...formulas.map(({ step, slot, memories }) => [step.channel.name, { slot, memories }] as const),
  ]);

  const memory = (): Memory =>
    [...remembering].map(([key, { slot, memories }]) => [
      key,
      [[slot.tMs, slot.value], ...memories].map((list) => list.map((each) => (Number.isFinite(each) ? each : null))),
    ]);

  /** Before any sample: goes on from where another evaluator of some of these steps stood. */
  function recall(stored: Memory) {
    for (const [key, lists] of stored) {
      const own = remembering.get(key);
      if (!own) continue;
      const [[tMs, value], ...memories] = lists.map((list) => list.map((each) => each ?? NaN));
      fill(own.slot, tMs, value);
      own.memories.forEach((list, index) => Object.assign(list, memories[index]));
    }
  }

  /** `results` has a slot for each step. */
  return { take, takeOnLap, results: steps.map(({ channel }) => slotOf(channel.name)), memory, recall };
}

export type Evaluator = ReturnType<typeof createEvaluator>;

function fill(slot: Slot, tMs: number, value: number) {
  slot.tMs = tMs;
  slot.value = value;
}

const finite = (value: number) => (Number.isFinite(value) ? value : NaN);

/** Tells whether the last sample brought a new value for anything that the term reads. */
function newsFor(term: Term, { step, slotOf }: Scope): () => boolean {
  const inputs = channelsIn(term).map(({ name }) => step.inputs.get(name)!);
  const varying = inputs.filter((input) => !input.step || recordedInputsOf([input.step]).length > 0);
  const slots = varying.map(({ channel }) => slotOf(channel.name));
  return slots.length ? () => slots.some(({ isNew }) => isNew) : () => true;
}

function compile(term: Term, scope: Scope): () => number {
  const { step, slotOf, now } = scope;
  if (term.kind === 'number') return () => finite(term.value);
  if (term.kind === 'channel') {
    const { channel, convert } = step.inputs.get(term.name)!;
    const slot = slotOf(channel.name);
    return () => (now.tMs - slot.tMs <= STALE_AFTER_MS ? convert(slot.value) : NaN);
  }
  const [a, b = zero, c = zero] = term.operands.map((operand) => compile(operand, scope));
  const { operation } = term;
  if ('pure' in operation) return () => finite(operation.pure(a(), b(), c()));

  // A filter keeps the pace of its own inputs: stepping it on a faster channel beside it would read as a standstill.
  const isDue = newsFor(term, scope);
  const { filter } = operation;
  const [latest, memory] = [[NaN, NaN], [...filter.blank]];
  scope.memories.push(latest, memory);
  return () => {
    if (isDue() && now.tMs !== latest[TIME]) {
      latest[TIME] = now.tMs;
      latest[VALUE] = finite(filter.step(memory, now.tMs, a(), b()));
    }
    return now.tMs - latest[TIME] <= STALE_AFTER_MS ? latest[VALUE] : NaN;
  };
}
