import { UserError } from '../base/errors.ts';
import { isCalled, isSameName, type Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { formerNamesAfter } from '../channels/renames.ts';
import { unitOf } from '../channels/units.ts';
import { PIT_CHANNELS } from '../race/channels.ts';
import { OFFICIAL_CHANNELS } from '../race/officialChannels.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { FormulaError } from './formula.ts';
import { LAP_CHANNELS } from './lapChannels.ts';
import { mathChannelSchema, MOST_MATH_CHANNELS, type MathChannel } from './mathChannel.ts';
import { asInput, createPlanner, findInput, lapChannelsBeside, planMath, type Step } from './plan.ts';

const APP_CHANNELS = [TIMING_CHANNELS, PIT_CHANNELS, OFFICIAL_CHANNELS].flatMap((channels): Channel[] =>
  Object.values(channels),
);

interface Checked {
  problems: Partial<Record<keyof MathChannel, string>>;
  /** Where in the formula its problem lies. */
  faultAt?: number;
  /** Set once the formula is sound. */
  step?: Step;
  /** Set once everything is. */
  ready?: MathChannel;
  inputUnits: MathChannel['inputUnits'];
}

/** Checks a math channel as it is typed, beside those `saved` and the channels at hand. */
export function checkDraft(
  draft: MathChannel,
  saved: readonly MathChannel[],
  recorded: readonly Channel[],
  choice: UnitChoice,
): Checked {
  const others = saved.filter(({ id }) => id !== draft.id);
  const named = withName(draft, saved);
  const checked: Checked = { problems: {}, inputUnits: [] };
  const { problems } = checked;
  try {
    askAboutThousands(draft.formula);
    Object.assign(checked, fit(named, others, [...recorded, ...readElsewhere(saved, recorded)], choice));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    problems.formula = error.message;
    if (error instanceof FormulaError) checked.faultAt = error.at;
  }

  const parsed = mathChannelSchema.safeParse({ ...named, inputUnits: checked.inputUnits });
  for (const { path, message } of parsed.error?.issues ?? []) problems[path[0] as keyof MathChannel] ??= message;
  const hasItsName = ({ name }: { name: string }) => isSameName(name, named.name);
  // An export that is imported again holds the math channel itself, under the name that it already has.
  const rivals = [...(saved.some(hasItsName) ? [] : [...recorded, LAP_CHANNELS.distanceM]), ...others, ...APP_CHANNELS];
  if (rivals.some(hasItsName)) problems.name = 'Another channel has this name.';
  if (others.length >= MOST_MATH_CHANNELS) problems.name = `There is room for ${MOST_MATH_CHANNELS} math channels.`;
  return Object.keys(problems).length ? checked : { ...checked, ready: parsed.data };
}

/** `if(RPM > 6,500, 1)` is a sound formula, but most who type it mean 6500. One that is stored stays as it is. */
function askAboutThousands(formula: string) {
  for (const { 1: before, 2: after, index } of formula.matchAll(/"[^"]*"|\.\d+|\b([1-9]\d{0,2}),(\d{3})\b/g)) {
    if (before) throw new FormulaError(`Write ${before}${after} or ${before}, ${after}`, index + before.length);
  }
}

function withName(draft: MathChannel, saved: readonly MathChannel[]): MathChannel {
  const [name, before] = [draft.name.trim(), saved.find(({ id }) => id === draft.id)];
  return { ...draft, name, ...(before && before.name !== name && { formerNames: formerNamesAfter(before, name) }) };
}

/** A formula written for another car's channels can still be edited. */
function readElsewhere(saved: readonly MathChannel[], recorded: readonly Channel[]): Channel[] {
  const atHand = [...recorded, ...saved.map(asInput), ...Object.values(LAP_CHANNELS)];
  const inputs = saved
    .flatMap(({ inputUnits }) => inputUnits.filter((input) => !findInput(recorded, input, inputUnits)))
    .filter(({ name }) => !atHand.some((channel) => isCalled(channel, name)));
  return inputs.map((input) => ({ ...input, meaning: null, precision: 0, rateHz: 0, min: 0, max: 0 }));
}

/**
 * A channel that is new to the formula, or no longer comes in the units that it had, is read in those on screen, unless
 * the formula already reads its quantity in others.
 */
function fit(draft: MathChannel, others: MathChannel[], channels: Channel[], choice: UnitChoice) {
  function plan(inputUnits: MathChannel['inputUnits']) {
    const definition = { ...draft, inputUnits };
    return createPlanner([...others, definition], channels)(definition);
  }
  const readable = [
    ...channels,
    ...lapChannelsBeside([...channels, ...others]),
    ...planMath(others, channels).map(({ channel }) => ({ ...channel, meaning: null })),
  ];
  const kept = draft.inputUnits.filter((input) => findInput(readable, input, draft.inputUnits));
  const { inputs } = plan(kept);
  const stillRead = kept.filter(({ name }) => inputs.has(name));
  const inputUnits = [...inputs].map(([name, { channel }]) => {
    const shown = displayOf(channel, choice).exactUnits || channel.units;
    const alike = unitOf(shown) && stillRead.find(({ units }) => unitOf(units)?.quantity === unitOf(shown)?.quantity);
    return stillRead.find((input) => input.name === name) ?? { name, units: alike?.units ?? shown };
  });
  return { inputUnits, step: plan(inputUnits) };
}
