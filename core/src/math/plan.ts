import { uniqBy } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { isSameName, type Channel } from '../channels/channel.ts';
import { findChannel, type Wanted } from '../channels/findChannel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { channelsIn, FormulaError, parseFormula, secondsOf, type Term } from './formula.ts';
import type { MathChannel } from './mathChannel.ts';

interface Input {
  channel: Channel;
  /** Into the units that the formula was written for. */
  convert(value: number): number;
  /** Set where the input is itself a math channel. */
  step?: Step;
}

/** A math channel, fitted to the channels of one session or logger. */
export interface Step {
  channel: Channel;
  term: Term;
  /** By the name that the formula uses. */
  inputs: Map<string, Input>;
  /** How far back the samples that decide a value can lie. */
  memoryMs: number;
}

/** What a formula reads under one of its names. Two names never get one channel, or `WheelSpeed - Speed` would be 0. */
export function findInput<T extends Channel>(channels: readonly T[], input: Wanted, inputs: readonly Wanted[]) {
  const others = inputs.filter(({ name }) => !isSameName(name, input.name));
  return findChannel(channels, input, others);
}

const channelOf = ({ name, units, precision, formerNames }: MathChannel, rateHz: number): Channel => ({
  ...{ name, units, precision, rateHz, min: 0, max: 0 },
  ...(formerNames && { otherNames: formerNames }),
});

/** A formula reads another only by name: by meaning, it could come to read itself. */
export const asInput = (definition: MathChannel): Channel => ({ ...channelOf(definition, 0), meaning: null });

/** Gives a function that fits one math channel, and throws a FormulaError for an unknown channel or a cycle. */
export function createPlanner(definitions: readonly MathChannel[], recorded: readonly Channel[]) {
  const planned = new Map<MathChannel, Step>();
  const definitionOf = new Map(definitions.map((definition) => [asInput(definition), definition]));
  const channels = [...recorded, ...definitionOf.keys()];

  function inputsOf({ inputUnits }: MathChannel, term: Term, path: MathChannel[]) {
    const used = uniqBy(channelsIn(term), ({ name }) => name).map(({ name, at }) => {
      return { name, at, units: inputUnits.find((input) => input.name === name)?.units };
    });
    return new Map(
      used.map((wanted): [string, Input] => {
        const found = findInput(channels, wanted, used);
        if (!found) throw new FormulaError(whyMissing(wanted, channels), wanted.at);
        const definition = definitionOf.get(found.channel);
        const step = definition && planWithin(definition, path);
        return [wanted.name, { channel: step?.channel ?? found.channel, convert: found.toWanted, step }];
      }),
    );
  }

  function planWithin(definition: MathChannel, path: MathChannel[]) {
    if (path.includes(definition)) {
      const cycle = [...path.slice(path.indexOf(definition)), definition].map((each) => each.name);
      throw new UserError(`The formula goes round in a cycle: ${cycle.join(' uses ')}.`);
    }
    try {
      return plan(definition, path);
    } catch (error) {
      throw error instanceof FormulaError ? new UserError(`In ${definition.name}: ${error.message}`) : error;
    }
  }

  function plan(definition: MathChannel, path: MathChannel[] = []): Step {
    const known = planned.get(definition);
    if (known) return known;
    const term = parseFormula(definition.formula);
    const inputs = inputsOf(definition, term, [...path, definition]);
    const sources = [...inputs.values()];
    const rateHz = Math.max(1, ...sources.map(({ channel }) => channel.rateHz));
    const memoryMs = memoryOf(term) + Math.max(0, ...sources.map(({ step }) => step?.memoryMs ?? 0));
    const step = { channel: channelOf(definition, rateHz), term, inputs, memoryMs };
    planned.set(definition, step);
    return step;
  }

  return (definition: MathChannel) => plan(definition);
}

function whyMissing({ name, units }: Wanted, channels: readonly Channel[]) {
  const named = channels.find((channel) => isSameName(channel.name, name));
  return named ? `${name} is in ${named.units || 'no units'}, not ${units},` : `Unknown channel "${name}"`;
}

function memoryOf(term: Term): number {
  if (term.kind !== 'operation') return STALE_AFTER_MS;
  if (term.name === 'integral') return Infinity;
  const innerMs = Math.max(...term.operands.map(memoryOf));
  if (term.name === 'smooth') return innerMs + 1000 * secondsOf(term.operands[1]);
  return innerMs + (term.name === 'derivative' ? STALE_AFTER_MS : 0);
}

/** The math channels that these channels can feed. A recorded channel of the same name takes a formula's place. */
export function planMath(definitions: readonly MathChannel[], recorded: readonly Channel[]): Step[] {
  const plan = createPlanner(definitions, recorded);
  return definitions.flatMap((definition) => {
    if (recorded.some(({ name }) => isSameName(name, definition.name))) return [];
    try {
      return [plan(definition)];
    } catch (error) {
      if (error instanceof UserError) return [];
      throw error;
    }
  });
}

/** These steps and all that they use, each after its inputs. */
export function inWorkingOrder(steps: readonly Step[], ordered = new Set<Step>()): Step[] {
  for (const step of steps) {
    if (ordered.has(step)) continue;
    const used = [...step.inputs.values()].flatMap((input) => input.step ?? []);
    inWorkingOrder(used, ordered);
    ordered.add(step);
  }
  return [...ordered];
}

/** The recorded channels behind these steps. */
export function recordedInputsOf(steps: readonly Step[]): Channel[] {
  const inputs = inWorkingOrder(steps).flatMap((step) => [...step.inputs.values()]);
  return [...new Set(inputs.filter(({ step }) => !step).map(({ channel }) => channel))];
}
