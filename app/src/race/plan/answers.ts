/** The crew's three questions, answered in words. */
import type { UnitChoice } from '@rtd/core/channels/display';
import { countOf, formatClock, formatNumber } from '@rtd/core/channels/numbers';
import { predictRejoin, type Neighbour, type Place } from '@rtd/core/official/rejoin';
import type { Run } from '@rtd/core/official/run';
import { isCaution, type Flag } from '@rtd/core/race/flags';
import type { Planned } from '@rtd/core/race/plan/planning';
import { MOST_SAVING, savingToSkipStop, type StopCost } from '@rtd/core/race/plan/questions';
import { adviseOnYellow, savedUnderYellowMs, type Yellows } from '@rtd/core/race/plan/yellow';
import { compact } from 'es-toolkit';
import type { Tone } from '../../ui/tokens';
import { formatFuel, formatRange, NOT_ENOUGH_DATA } from '../terms/wording';
import { formatMinutes } from './wording';

export interface Answer {
  headline: string;
  detail?: string;
  tone?: Tone;
}

/** Official timing, while it is heard and lists the car. */
export interface Field {
  run: Run;
  reg: string;
}

const sentences = (...parts: (string | false | null | undefined | 0)[]) => compact(parts).join(' ');
export const unknown = (detail: string, headline = NOT_ENOUGH_DATA): Answer => ({ headline, detail, tone: 'muted' });

export function whereWeComeOut({ run, reg }: Field, { lossMs, stopsMeasured }: StopCost, flag: Flag): Answer {
  if (lossMs === 0) return unknown('Enter the required stop time, or make a stop.');
  const rejoin = predictRejoin(run, reg, lossMs);
  if (!rejoin) return unknown('Official timing has no racing lap of ours yet.');

  const range = ({ best, worst }: Place) => `P${formatRange(best, worst)}`;
  function car(neighbour: Neighbour) {
    const number = run.entrants.find((entrant) => entrant.reg === neighbour.reg)?.number || neighbour.reg;
    return isCaution(flag) ? `#${number}` : `#${number} by ${formatClock(Math.abs(neighbour.gapMs))}`;
  }
  const hasClasses = new Set(run.entrants.map(({ classId }) => classId)).size > 1;
  return {
    headline: hasClasses ? `${range(rejoin.inClass)} in class` : range(rejoin.overall),
    detail: sentences(
      rejoin.ahead && `Behind ${car(rejoin.ahead)}.`,
      rejoin.behind && `Ahead of ${car(rejoin.behind)}.`,
      hasClasses && `${range(rejoin.overall)} overall.`,
      stopsMeasured > 0
        ? `A stop loses ${formatClock(lossMs)}, going by ${countOf(stopsMeasured, 'stop')} of ours.`
        : `A stop is taken to lose its whole ${formatClock(lossMs)}.`,
      isCaution(flag) && 'That is under green: a bunched field is not allowed for.',
    ),
  };
}

export function whatToSave(
  { brief, plan, basis }: Planned,
  cost: StopCost,
  perLapL: number | null,
  units: UnitChoice,
): Answer {
  if (basis.tankMs === null && plan.stops > 0) return unknown('Enter the tank size.');
  const saving = savingToSkipStop(brief, plan);
  if (saving.verdict !== 'save') {
    if (saving.verdict === 'noStop') return { headline: 'No stop is left to skip' };
    return saving.verdict === 'tooMuch'
      ? { headline: 'Out of reach', detail: `It would take over ${100 * MOST_SAVING}% less fuel on every lap.` }
      : {
          headline: 'Saving fuel will not do it',
          detail: 'The stint limit, drivers’ times or fixed stints set the stops.',
        };
  }
  const last = plan.stints.at(-1)!;
  const lastRunMs = last.endMs - (last.fuelStopsMs.length > 0 ? last.fuelStopsMs.at(-1)! + brief.stopMs : last.startMs);
  const lapsToGo = (brief.flagMs - brief.fromMs - (plan.stops - 1) * brief.stopMs) / (basis.lapMs ?? NaN);
  const percent = `${formatNumber(100 * saving.share, 1)}%`;
  return {
    tone: 'accent',
    headline: perLapL ? `Save ${formatFuel(perLapL * saving.share, units, 3)} a lap` : `Save ${percent} a lap`,
    detail: sentences(
      perLapL && `That is ${percent}, from now to the flag.`,
      `The last stop is for ${formatMinutes(lastRunMs)} of racing.`,
      cost.lossMs > 0 &&
        lapsToGo >= 1 &&
        `It pays if it costs under ${formatNumber(cost.lossMs / lapsToGo / 1000, 1)} s a lap.`,
    ),
  };
}

export function whetherToStop(planned: Planned, { lossMs }: StopCost, { slowdown, lengthsMs }: Yellows): Answer {
  const advice = adviseOnYellow(planned);
  if (advice.verdict === 'stayOut') {
    const opensInMs = (advice.opensMs ?? -Infinity) - planned.brief.fromMs;
    const reasons = {
      noStopNeeded: 'No stop is needed to reach the flag.',
      breaksRule: 'After a stop now, the drivers’ times could not be kept.',
      addsStop: sentences(
        'A stop now would be an extra one.',
        opensInMs > 0 && `The window opens in ${formatMinutes(opensInMs, Math.ceil)}.`,
      ),
    };
    return { headline: 'Stay out', tone: 'warn', detail: reasons[advice.because] };
  }
  const [shortest, longest] = [Math.min, Math.max].map((pick) => Math.max(1, Math.round(pick(...lengthsMs) / 60_000)));
  return {
    headline: 'Stop, if the pits are open',
    tone: 'good',
    detail: sentences(
      planned.brief.wishes.some(({ lengthMs }) => lengthMs)
        ? 'It adds no stop, if fixed lengths give way.'
        : 'It adds no stop.',
      advice.goesOut && `${advice.goesOut} ${advice.goesOut === planned.brief.seat.driver ? 'stays in' : 'goes out'}.`,
      slowdown && lossMs > 0
        ? `If the yellow outlasts the stop, it typically saves ${formatClock(savedUnderYellowMs(lossMs, slowdown))}.`
        : 'What it saves is not known yet.',
      lengthsMs.length > 0 && `Yellows so far took ${formatRange(shortest, longest)} min.`,
    ),
  };
}
