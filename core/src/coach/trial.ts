import { median } from 'es-toolkit';
import type { Corner } from '../analysis/debrief/corners.ts';
import type { CornerPass } from '../analysis/debrief/pass.ts';
import { msPerMetre } from '../analysis/debrief/resolution.ts';
import { valueAt } from '../analysis/series.ts';
import type { Range } from '../channels/scale.ts';
import { ACTIONS, type Action, type ActionName } from './actions.ts';
import { lostThrough, type Study } from './study.ts';
import type { SiftedLap } from './traffic.ts';

/** Of the error in a lap's positions, this share is left once it has been matched to the reference. */
const MATCHED_SHARE = 0.5;
/** Less cannot be asked of a driver. */
const LEAST = { m: 3, 'm/s': 0.5 };
/** However many laps agree, the difference must show between any two of them. */
const USUAL_DEVIATIONS = 2;
/** An error in position passes for a longer line and for the time that it took, so a line must differ by far more. */
const LINE_DEVIATIONS = 5;

/** One pass, as evidence for one action. */
export interface Attempt {
  lap: SiftedLap;
  pass: CornerPass;
  /** Against the usual lap. */
  lostMs: number;
  /** More is more of the action. */
  done: number;
}

/** What one action at one corner is judged by. Errors are one standard deviation of one pass. */
export function trialOf(study: Study, corner: Corner, name: ActionName) {
  const action: Action = ACTIONS[name];
  const { placeM, speedMps, periodS } = study.errors;
  const at = corner.ordinal - 1;
  const { own, linked } = study.reaches[at];
  const span = { from: own.from, to: (action.isForNext ? linked : own).to };
  const betweenFixesM = periodS * valueAt(study.usualSpeed, corner.startM);
  const error = action.units === 'm' ? Math.hypot(placeM, betweenFixesM / 3) : speedMps;
  const isClear = ({ counts }: SiftedLap) =>
    study.corners.every(({ startM }, index) => counts[index] || index < at || startM >= span.to);

  const attemptsOf = (laps: readonly SiftedLap[]): Attempt[] =>
    laps
      .filter(isClear)
      .map((lap) => {
        const pass = lap.passes[at]!;
        return { lap, pass, lostMs: lostThrough(lap, span), done: action.sign * pass[action.measure] };
      })
      .filter(({ done }) => Number.isFinite(done));

  return {
    ...{ study, corner, name, action, span, isClear, attemptsOf },
    errorMs: MATCHED_SHARE * placeM * msPerMetre(study.usualSpeed, span),
    error,
    least: Math.max(LEAST[action.units], error * (action.measure === 'drivenM' ? LINE_DEVIATIONS : USUAL_DEVIATIONS)),
  };
}

export type Trial = ReturnType<typeof trialOf>;

/** How much quicker the model passes were than the usual ones, over any stretch. */
export function gainOver({ usual, model }: Record<'usual' | 'model', Attempt[]>, stretch: Range) {
  const [usualMs, modelMs] = [usual, model].map((attempts) =>
    median(attempts.map(({ lap }) => lostThrough(lap, stretch))),
  );
  return usualMs - modelMs;
}
