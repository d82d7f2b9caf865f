/** Finds what a driver does again and again that costs time, against passes of their own or someone else's. */
import { mapValues, median, medianBy, orderBy, range, sortBy } from 'es-toolkit';
import { around } from '../analysis/debrief/apex.ts';
import type { Corner } from '../analysis/debrief/corners.ts';
import { deviationsFor } from '../analysis/debrief/resolution.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import type { Steps } from '../base/steps.ts';
import type { Range } from '../channels/scale.ts';
import { ACTIONS, type ActionName, type Contrast } from './actions.ts';
import { chanceOfGap, chanceOfTrend, middleOf } from './statistics.ts';
import type { Study } from './study.ts';
import { HABIT_SHARE, usualMsThrough, type SiftedLap } from './traffic.ts';
import { gainOver, trialOf, type Attempt, type Trial } from './trial.ts';

const MOST_TIPS = 3;
export const FEWEST = { usual: 3, model: 2 };
/** A driver can do nothing with less. */
export const LEAST_GAIN_MS = 80;
/** Every driver varies. Where the passes fall into no two kinds, that is a habit only if it costs this much. */
const LEAST_BY_DEGREES_MS = 150;
/** The more passes, the more ways to part them, and the likelier that one looks good by luck. Set on shuffled real laps. */
const PASSES_A_SPLIT = 7;
const CHANCE_OF_ANY = 0.05;
/** The quicker and the slower part of mere noise lie this many standard deviations apart. */
const SPLIT_DEVIATIONS = 1.4;
/** At least this share of the clear passes must show both the fault and its cost. */
const SURELY_A_HABIT = 0.3;
/** A cause is told before its effect, if it is beyond question or nearly as well proven. */
const WELL_PROVEN = { chance: 0.0002, timesLeast: 30 };
const MIDDLE_S = 1.5;

export interface Tip {
  corner: Corner;
  action: ActionName;
  /** How much more or less, in the action's units. */
  amount: number;
  /** Each time that it happens. */
  lostMs: number;
  /** Where that time goes, in metres along the reference. */
  span: Range;
  /** The laps with the habit, and those that did as advised. The most typical of each is first. */
  usualLaps: SessionLap[];
  modelLaps: SessionLap[];
}

interface Proof {
  tip: Tip;
  /** Of the action and the time going together this closely by luck. */
  chance: number;
  /** The same, for just this parting of the passes. */
  asGroups: number;
}

interface Split {
  usual: Attempt[];
  model: Attempt[];
  /** The two were told apart by the very figures that are being judged. */
  isPicked: boolean;
}

/** The costliest first. Without a `model`, the driver's own quicker passes are copied. */
export function* findHabits(study: Study, own: SiftedLap[], model?: SiftedLap[]): Steps<Tip[]> {
  const found: Tip[] = [];
  for (const corner of study.corners) {
    const proofs: Proof[] = [];
    for (const name of Object.keys(ACTIONS) as ActionName[])
      proofs.push(...(yield* bestProof(trialOf(study, corner, name), own, model)));
    const least = Math.min(...proofs.map(({ chance }) => chance));
    const told = proofs.find(({ chance }) => chance <= Math.max(WELL_PROVEN.chance, WELL_PROVEN.timesLeast * least));
    if (told) found.push(told.tip);
  }
  const tips: Tip[] = [];
  // No time is counted twice, and giving up one corner is the cause of whatever then goes better in the next.
  for (const tip of orderBy(found, [({ action }) => 'isForNext' in ACTIONS[action], 'lostMs'], ['desc'])) {
    if (tips.every(({ span }) => span.to <= tip.span.from || tip.span.to <= span.from)) tips.push(tip);
  }
  return orderBy(tips, ['lostMs'], ['desc']).slice(0, MOST_TIPS);
}

/** One or none. */
function* bestProof(trial: Trial, own: SiftedLap[], model?: SiftedLap[]): Steps<Proof[]> {
  const attempts = trial.attemptsOf(own);
  const splits = model ? [{ usual: attempts, model: trial.attemptsOf(model), isPicked: false }] : splitsOf(attempts);
  const fewestUsual = Math.max(FEWEST.usual, SURELY_A_HABIT * own.filter(trial.isClear).length);
  const proofs: Proof[] = [];
  for (const split of splits) {
    yield;
    proofs.push(...prove(trial, split).filter(({ tip }) => tip.usualLaps.length >= fewestUsual));
  }
  return sortBy(proofs, ['asGroups']).slice(0, 1);
}

/** Every way to part the passes into the quickest, or those that did most of the action, and the rest. */
function splitsOf(attempts: Attempt[]): Split[] {
  const fewestUsual = Math.max(FEWEST.usual, Math.ceil(HABIT_SHARE * attempts.length));
  const orders = [sortBy(attempts, ['lostMs']), orderBy(attempts, ['done'], ['desc'])];
  return range(FEWEST.model, Math.max(FEWEST.model, attempts.length - fewestUsual + 1)).flatMap((count) =>
    orders.map((ordered) => ({ model: ordered.slice(0, count), usual: ordered.slice(count), isPicked: true })),
  );
}

/** The tip, if the evidence holds at every step. */
function prove(trial: Trial, split: Split): Proof[] {
  const { study, corner, name, action, span, errorMs, error, least } = trial;
  const { usual, model, isPicked } = split;
  if (usual.length < FEWEST.usual || model.length === 0) return [];
  const [usualMs, modelMs] = [usual, model].map((attempts) => attempts.map(({ lostMs }) => lostMs));
  const [usualDone, modelDone] = [usual, model].map((attempts) => attempts.map(({ done }) => done));
  const [gainMs, amount] = [median(usualMs) - median(modelMs), median(modelDone) - median(usualDone)];

  // Neither difference is the instruments' noise.
  const ofGroups = Math.sqrt(1 / usual.length + 1 / model.length);
  const deviations = deviationsFor(study.corners.length) * ofGroups + (isPicked ? SPLIT_DEVIATIONS : 0);
  const leastMs = Math.max(LEAST_GAIN_MS, deviations * errorMs);
  if (gainMs < leastMs || amount < Math.max(least, 3 * ofGroups * error)) return [];

  // They go together more closely than the driver's own scatter would have them, as two groups or along one line.
  const asGroups = Math.max(chanceOfGap(usualMs, modelMs, errorMs), chanceOfGap(modelDone, usualDone, error));
  const savedMs = [...usualMs, ...modelMs].map((ms) => -ms);
  const byDegrees =
    isPicked && gainMs >= LEAST_BY_DEGREES_MS ? chanceOfTrend([...usualDone, ...modelDone], savedMs) : 1;
  const chance = Math.min(asGroups * (isPicked ? Math.max(1, savedMs.length / PASSES_A_SPLIT) ** 2 : 1), byDegrees);
  if (chance > CHANCE_OF_ANY / study.corners.length) return [];

  // It is this corner's doing, and not that of tyres or a track that were better all round the lap.
  const throughMs = usualMsThrough(study, span);
  const [usualHereMs, modelHereMs] = [usual, model].map((attempts) =>
    medianBy(attempts, ({ lostMs, lap }) => lostMs - lap.slowness * throughMs),
  );
  if (usualHereMs - modelHereMs < gainMs / 2) return [];

  // The time came where this action would bring it, and was not given back in a linked corner.
  if (!action.explains(contrastOf(trial, split, gainMs))) return [];
  const { linked } = study.reaches[corner.ordinal - 1];
  const [paidBeforeMs, paidAfterMs] = [
    { from: linked.from, to: span.from },
    { from: span.to, to: linked.to },
  ].map((beside) => -gainOver(split, beside));
  const paidMs = paidBeforeMs + paidAfterMs;
  const lostMs = gainMs - (paidMs > 2 * ofGroups * errorMs ? paidMs : 0);
  if (lostMs < Math.max(leastMs, gainMs / 2) || paidBeforeMs > leastMs) return [];

  const asAdvised = model.filter(({ done }) => !action.isAllOrNothing || done === 0);
  const [usualLaps, modelLaps] = [typicalLaps(usual, -1), typicalLaps(asAdvised, 1)];
  if (modelLaps.length < Math.min(FEWEST.model, model.length)) return [];
  return [
    { chance, asGroups, tip: { corner, action: name, amount, lostMs: Math.round(lostMs), span, usualLaps, modelLaps } },
  ];

  /** Those that are on their group's side of halfway, in both the action and the time. */
  function typicalLaps(attempts: Attempt[], side: 1 | -1) {
    const [middleMs, middle] = [median(attempts.map(({ lostMs }) => lostMs)), median(attempts.map(({ done }) => done))];
    const placed = attempts.map(({ lap, lostMs, done }) => ({
      lap,
      shares: [(middleMs - lostMs) / gainMs, (done - middle) / amount],
    }));
    const onSide = placed.filter(({ shares }) => shares.every((share) => side * share > -0.5));
    return sortBy(onSide, [({ shares }) => Math.hypot(...shares)]).map(({ lap }) => lap.lap);
  }
}

function contrastOf({ study, corner }: Trial, split: Split, gainMs: number): Contrast {
  const [usual, model] = [split.usual, split.model].map((attempts) =>
    mapValues(attempts[0].pass, (_, measure) => middleOf(attempts.map(({ pass }) => pass[measure]))),
  );
  const shareOver = (stretch: Range) => gainOver(split, stretch) / gainMs;
  return {
    usual,
    more: mapValues(usual, (value, measure) => model[measure] - value),
    gainMs,
    wayIn: shareOver({ from: corner.startM, to: corner.apexM }),
    middle: shareOver(around(study.usualSpeed, corner.apexM, MIDDLE_S)),
    here: shareOver(study.reaches[corner.ordinal - 1].own),
  };
}
