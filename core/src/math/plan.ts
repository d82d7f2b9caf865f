import { UserError } from '../base/errors.ts';
import type { Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { converter, unitOf } from '../channels/units.ts';
import { channelsIn, FormulaError, parseFormula, secondsOf, type ChannelTerm, type Term } from './formula.ts';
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

export const isSameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

/** Gives a function that fits one math channel, and throws a FormulaError for an unknown channel or a cycle. */
export function createPlanner(definitions: readonly MathChannel[], recorded: readonly Channel[]) {
  const planned = new Map<MathChannel, Step>();

  function sourceOf({ name, at }: ChannelTerm, path: MathChannel[]): Omit<Input, 'convert'> {
    const channel = recorded.find((each) => each.name === name) ?? recorded.find((each) => isSameName(each.name, name));
    if (channel) return { channel };
    const definition = definitions.find((each) => isSameName(each.name, name));
    if (!definition) throw new FormulaError(`Unknown channel "${name}"`, at);
    if (path.includes(definition)) {
      const cycle = [...path.slice(path.indexOf(definition)), definition].map((each) => each.name);
      throw new UserError(`The formula goes round in a cycle: ${cycle.join(' uses ')}.`);
    }
    try {
      const step = plan(definition, path);
      return { channel: step.channel, step };
    } catch (error) {
      throw error instanceof FormulaError ? new UserError(`In ${definition.name}: ${error.message}`) : error;
    }
  }

  function plan(definition: MathChannel, path: MathChannel[] = []): Step {
    const known = planned.get(definition);
    if (known) return known;
    const term = parseFormula(definition.formula);
    const inputs = new Map<string, Input>();
    for (const used of channelsIn(term)) {
      const source = sourceOf(used, [...path, definition]);
      inputs.set(used.name, { ...source, convert: conversionFor(definition, used, source.channel) });
    }
    const sources = [...inputs.values()];
    const { name, units, precision } = definition;
    const rateHz = Math.max(1, ...sources.map(({ channel }) => channel.rateHz));
    const memoryMs = memoryOf(term) + Math.max(0, ...sources.map(({ step }) => step?.memoryMs ?? 0));
    const step = { channel: { name, units, precision, rateHz, min: 0, max: 0 }, term, inputs, memoryMs };
    planned.set(definition, step);
    return step;
  }

  return (definition: MathChannel) => plan(definition);
}

function conversionFor({ inputUnits }: MathChannel, { name, at }: ChannelTerm, { units }: Channel) {
  const wanted = inputUnits.find((each) => each.name === name)?.units ?? units;
  const convert = converter(units, wanted);
  if (!convert && unitOf(units) && unitOf(wanted)) throw new FormulaError(`${name} is in ${units}, not ${wanted},`, at);
  return convert ?? ((value: number) => value);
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

/** The names of the recorded channels behind these steps. */
export function recordedInputsOf(steps: readonly Step[]): string[] {
  const inputs = inWorkingOrder(steps).flatMap((step) => [...step.inputs.values()]);
  return [...new Set(inputs.filter(({ step }) => !step).map(({ channel }) => channel.name))];
}
