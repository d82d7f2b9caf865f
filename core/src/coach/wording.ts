import { upperFirst } from 'es-toolkit';
import { nameOf, type SessionLap } from '../analysis/stretch.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { countOf, formatNumber } from '../channels/numbers.ts';
import { lapWord, type Lap } from '../timing/laps/lap.ts';
import { ACTIONS } from './actions.ts';
import type { Coaching } from './coaching.ts';
import type { FollowUp, Verdict } from './followUp.ts';
import type { Tip } from './habits.ts';
import type { Model } from './model.ts';
import type { Practice } from './practice.ts';

const MOST_LISTED = 5;
/** Nobody places a car to the metre, so from here on an amount goes in fives. */
const ROUNDED_FROM = 10;

export const tenths = (ms: number) => `${formatNumber(ms / 1000, 1)} s`;

const wordFor = (laps: readonly Lap[]) => lapWord(laps[0]).toLowerCase();

/** "laps 4 and 6" */
function listLaps(laps: readonly Lap[]) {
  const listed = laps.slice(0, laps.length > MOST_LISTED ? MOST_LISTED - 2 : undefined);
  const items = listed
    .map(({ number }) => number)
    .sort((a, b) => a - b)
    .map(String);
  if (listed.length < laps.length) items.push(`${laps.length - listed.length} more`);
  return `${wordFor(laps)}s ${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export const describeModel = ({ name, sessionName }: Model) => (sessionName ? `${name} (${sessionName})` : name);

/** "Lap 4", with its driver or session where that is the model's. */
export function describeLap(lap: SessionLap, { model }: Coaching): string {
  const origin = model?.laps.includes(lap) && (model.sessionName ?? lap.driver);
  return `${upperFirst(nameOf(lap))}${origin ? ` (${origin})` : ''}`;
}

/** "brake about 10 m later" */
export function describeAction({ action, amount }: Tip, choice: UnitChoice): string {
  const { toShown, units } = displayOf({ units: ACTIONS[action].units, precision: 0 }, choice);
  const step = toShown(amount) < ROUNDED_FROM ? 1 : 5;
  return ACTIONS[action].advice.replace('#', `${step * Math.round(toShown(amount) / step)} ${units}`);
}

/** "You did on laps 4 and 6, and gained 0.3 s." */
export function describeEvidence({ modelLaps, lostMs }: Tip, model?: Model): string {
  const who = model ? upperFirst(describeModel(model)) : 'You';
  return `${who} did${modelLaps.length > 1 ? ` on ${listLaps(modelLaps)}` : ''}, and gained ${tenths(lostMs)}.`;
}

export const describeTip = (tip: Tip, { model }: Pick<Coaching, 'model'>, choice: UnitChoice) =>
  `${tip.corner.name}: ${describeAction(tip, choice)}. ${describeEvidence(tip, model)}`;

/** It is the sum of the gains as they are told, so that the two can be checked against each other. */
export const describePotential = ({ tips }: Coaching) =>
  tenths(tips.reduce((total, { lostMs }) => total + 100 * Math.round(lostMs / 100), 0));

export function whyNoTips({ lapsShort, practice: { laps }, model }: Coaching): string {
  if (lapsShort > 0)
    return `It takes ${countOf(lapsShort, `more clean ${wordFor(laps)}`)} to tell a habit from chance.`;
  const against = model ? ` against ${describeModel(model)}` : '';
  return `These ${countOf(laps.length, wordFor(laps))} show no habit that surely costs time${against}.`;
}

/** "Sam, outing 2, laps 9 to 15" */
export function describePractice({ outing, laps }: Practice): string {
  const [first, last] = [laps[0], laps[laps.length - 1]];
  const numbers = first === last ? ` ${first.number}` : `s ${first.number} to ${last.number}`;
  return `${first.driver ? `${first.driver}, outing` : 'Outing'} ${outing}, ${wordFor(laps)}${numbers}`;
}

export const describeLastTime = ({ before, sessionName }: FollowUp) =>
  `Tips from ${sessionName ?? `outing ${before.outing}`}`;

export function describeVerdict(verdict: Verdict): string {
  switch (verdict.kind) {
    case 'worked':
      return `It worked: ${tenths(verdict.gainMs)} quicker on average.`;
    case 'noGain':
      return 'You did, but gained nothing that is sure.';
    case 'noChange':
      return 'No clear change yet.';
    case 'tooFewPasses':
      return 'Too few clear passes to tell.';
  }
}
