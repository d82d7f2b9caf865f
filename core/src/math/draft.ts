import { UserError } from '../base/errors.ts';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { PIT_CHANNELS } from '../race/channels.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { FormulaError } from './formula.ts';
import { mathChannelSchema, MOST_MATH_CHANNELS, type MathChannel } from './mathChannel.ts';
import { createPlanner, isSameName, type Step } from './plan.ts';

const APP_CHANNELS = [...Object.values(TIMING_CHANNELS), ...Object.values(PIT_CHANNELS)];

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
  const named = { ...draft, name: draft.name.trim() };
  const checked: Checked = { problems: {}, inputUnits: [] };
  const { problems } = checked;
  try {
    Object.assign(checked, fit(named, others, [...recorded, ...readElsewhere(saved, recorded)], choice));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    problems.formula = error.message;
    if (error instanceof FormulaError) checked.faultAt = error.at;
  }

  const parsed = mathChannelSchema.safeParse({ ...named, inputUnits: checked.inputUnits });
  for (const { path, message } of parsed.error?.issues ?? []) problems[path[0] as keyof MathChannel] ??= message;
  if ([...recorded, ...others, ...APP_CHANNELS].some(({ name }) => isSameName(name, named.name))) {
    problems.name = 'Another channel has this name.';
  }
  if (others.length >= MOST_MATH_CHANNELS) problems.name = `There is room for ${MOST_MATH_CHANNELS} math channels.`;
  return Object.keys(problems).length ? checked : { ...checked, ready: parsed.data };
}

/** A formula written for another car's channels can still be edited. */
function readElsewhere(saved: readonly MathChannel[], recorded: readonly Channel[]): Channel[] {
  const isAtHand = (name: string) => [...recorded, ...saved].some((each) => isSameName(each.name, name));
  const inputs = saved.flatMap(({ inputUnits }) => inputUnits).filter(({ name }) => !isAtHand(name));
  return inputs.map((input) => ({ ...input, precision: 0, rateHz: 0, min: 0, max: 0 }));
}

/** A channel new to the formula is read in the units that the screen shows it in. */
function fit(draft: MathChannel, others: MathChannel[], channels: Channel[], choice: UnitChoice) {
  const plan = (definition: MathChannel) => createPlanner([...others, definition], channels)(definition);
  const inputUnits = [...plan(draft).inputs].map(([name, { channel }]) => {
    const units = displayOf(channel, choice).units || channel.units;
    return draft.inputUnits.find((input) => input.name === name) ?? { name, units };
  });
  return { inputUnits, step: plan({ ...draft, inputUnits }) };
}
