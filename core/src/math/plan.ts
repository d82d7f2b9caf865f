import CRC32 from 'crc-32';
import { uniq, uniqBy } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { isSameName, type Channel } from '../channels/channel.ts';
import { findChannel, type Wanted } from '../channels/findChannel.ts';
import { isMislabelled } from '../channels/meanings.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { unitsFor } from '../channels/units.ts';
import { channelsIn, constantOf, FormulaError, parseFormula, type Term } from './formula.ts';
import { LAP_CHANNELS, lapKeyOf, paceAmong, type LapKey } from './lapChannels.ts';
import type { MathChannel } from './mathChannel.ts';
import { resultUnitsOf } from './resultUnits.ts';

interface Input {
  channel: Channel;
  /** Those that the formula was written for, and the way into them. */
  units: string;
  convert(value: number): number;
  /** Set where the input is itself a math channel. */
  step?: Step;
  /** Set where it is one of the lap's: which, and the recorded channel whose pace it keeps. */
  lap?: { key: LapKey; pace?: Channel };
}

/** A math channel, fitted to the channels of one session or logger. */
export interface Step {
  channel: Channel;
  term: Term;
  /** From the term's value to the channel's. */
  toUnits(value: number): number;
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

const NO_TOTALS_OF_LAPS =
  'A formula with an integral cannot read the lap’s channels, which change when laps are edited.';

const channelOf = ({ name, units, precision, formerNames }: MathChannel, rateHz: number): Channel => ({
  ...{ name, units, precision, rateHz, min: 0, max: 0 },
  ...(formerNames && { otherNames: formerNames }),
});

/** A formula reads another only by name: by meaning, it could come to read itself. */
export const asInput = (definition: MathChannel): Channel => ({ ...channelOf(definition, 0), meaning: null });

/** Another channel of the same name takes the place of one of the lap's. */
export const lapChannelsBeside = (others: readonly { name: string }[]) =>
  Object.values(LAP_CHANNELS).filter(({ name }) => !others.some((other) => isSameName(other.name, name)));

/** Gives a function that fits one math channel, and throws a FormulaError for an unknown channel or a cycle. */
export function createPlanner(definitions: readonly MathChannel[], measured: readonly Channel[]) {
  const recorded = [...measured, ...lapChannelsBeside([...measured, ...definitions])];
  const planned = new Map<MathChannel, Step>();
  const ofDefinitions = definitions.map(asInput);
  const channels = [...recorded, ...ofDefinitions];

  function inputsOf({ inputUnits }: MathChannel, term: Term, path: MathChannel[]) {
    const used = uniqBy(channelsIn(term), ({ name }) => name).map(({ name, at }) => {
      return { name, at, units: inputUnits.find((input) => input.name === name)?.units };
    });
    return new Map(
      used.map((wanted): [string, Input] => {
        // Another math channel's units are known only once it is planned.
        const named = findInput(channels, { name: wanted.name }, used);
        const definition = named && definitions[ofDefinitions.indexOf(named.channel)];
        const step = definition && planWithin(definition, path);
        const among = step ? [step.channel] : recorded;
        const found = findInput(among, wanted, used);
        if (!found) throw new FormulaError(whyMissing(wanted, among), wanted.at);
        const { channel, toWanted } = found;
        const units = isMislabelled(channel) ? '' : unitsFor(channel.units, wanted.units ?? channel.units);
        const key = lapKeyOf(channel);
        return [
          wanted.name,
          { channel, units, convert: toWanted, step, lap: key && { key, pace: paceAmong(measured) } },
        ];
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
    const term = parseFormula(
      definition.formula,
      definition.inputUnits.map(({ name }) => name),
    );
    const inputs = inputsOf(definition, term, [...path, definition]);
    const sources = [...inputs.values()];
    const rateHz = Math.max(1, ...sources.map(({ channel, lap }) => (lap?.pace ?? channel).rateHz));
    const memoryMs = memoryOf(term) + Math.max(0, ...sources.map(({ step }) => step?.memoryMs ?? 0));
    const { units, toUnits } = resultUnitsOf(term, definition.units.trim(), (name) => inputs.get(name)!.units);
    const channel = { ...channelOf({ ...definition, units }, rateHz), recipe: recipeOf(definition, inputs) };
    const step = { channel, term, toUnits, inputs, memoryMs };
    if (holdsTotal(step) && lapKeysOf([step]).length > 0) throw new UserError(NO_TOTALS_OF_LAPS);
    planned.set(definition, step);
    return step;
  }

  return (definition: MathChannel) => plan(definition);
}

function recipeOf({ formula, units }: MathChannel, inputs: Step['inputs']) {
  const read = [...inputs.values()].map(({ channel, ...input }) => {
    return [input.units, channel.name, channel.otherNames, channel.units, channel.isFlipped, channel.recipe];
  });
  return CRC32.str(JSON.stringify([formula, units, read]));
}

function whyMissing({ name, units }: Wanted, channels: readonly Channel[]) {
  const named = channels.find((channel) => isSameName(channel.name, name));
  return named ? `${name} is in ${named.units || 'no units'}, not ${units},` : `Unknown channel "${name}"`;
}

function memoryOf(term: Term): number {
  if (term.kind !== 'operation') return STALE_AFTER_MS;
  if (term.name === 'integral') return Infinity;
  const innerMs = Math.max(...term.operands.map(memoryOf));
  if (term.name === 'smooth') return innerMs + 1000 * constantOf(term.operands[1]);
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

/** Why a formula that stands alone cannot be worked out from these channels, if it cannot. */
export function planProblem(definition: MathChannel, channels: readonly Channel[]) {
  try {
    return void createPlanner([definition], channels)(definition);
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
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

const inputsBehind = (steps: readonly Step[]) => inWorkingOrder(steps).flatMap((step) => [...step.inputs.values()]);

/** The recorded channels behind these steps. */
export const recordedInputsOf = (steps: readonly Step[]): Channel[] =>
  uniq(inputsBehind(steps).flatMap(({ channel, step, lap }) => (step ? [] : lap ? (lap.pace ?? []) : channel)));

export const lapInputsOf = (steps: readonly Step[]) =>
  uniqBy(
    inputsBehind(steps).flatMap(({ lap }) => lap ?? []),
    ({ key }) => key,
  );

export const lapKeysOf = (steps: readonly Step[]) => lapInputsOf(steps).map(({ key }) => key);

/** Undefined, for all of them, where the steps read none: a constant has a value wherever any channel does. */
export function inputNamesOf(steps: readonly Step[]): string[] | undefined {
  const names = recordedInputsOf(steps).map(({ name }) => name);
  return names.length > 0 ? names : undefined;
}

export const holdsTotal = ({ memoryMs }: Step) => memoryMs === Infinity;
