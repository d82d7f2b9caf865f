/** Whether the tips from a driver's last time out worked this time. */
import { meanBy, takeRight } from 'es-toolkit';
import { sessionNameOf } from '../analysis/sessionName.ts';
import type { Pacing } from '../base/giveWay.ts';
import { sessionsBefore } from '../outings/history.ts';
import { areRivals, bestsOf, isDrivenAlike } from '../sessions/rivals.ts';
import type { Session } from '../sessions/session.ts';
import { isSameCourse } from '../timing/laps/lap.ts';
import { coach, type Coaching, type CoachStorage } from './coaching.ts';
import { FEWEST, type Tip } from './habits.ts';
import { MOST_LAPS, readPractices, type Practice } from './practice.ts';
import { chanceOfShift } from './statistics.ts';
import { lostThrough } from './study.ts';
import { trialOf, type Attempt } from './trial.ts';

const BY_CHANCE = 0.05;
/** Of what the tip asked for and promised. */
const LEAST_SHARE = 0.25;

export type Verdict = { tip: Tip } & (
  | { kind: 'worked'; gainMs: number }
  /** The driver did it, and was no quicker for it. */
  | { kind: 'noGain' }
  | { kind: 'noChange' }
  | { kind: 'tooFewPasses' }
);

export interface FollowUp {
  before: Practice;
  /** Only where that was in another. */
  sessionName?: string;
  /** One for each of its tips. */
  verdicts: Verdict[];
}

/** Null where the driver has not been out here before. */
export async function followUp(storage: CoachStorage, practice: Practice, pacing?: Pacing): Promise<FollowUp | null> {
  const last = await lastTimeOut(storage, practice);
  if (!last) return null;
  const coaching = await coach(storage, last.before, pacing, takeRight(practice.ownLaps, MOST_LAPS));
  return { ...last, verdicts: coaching.tips.map((tip) => verdictOn(tip, coaching)) };
}

const attemptOf = (session: Session, { ownLaps: [lap] }: Practice) =>
  bestsOf(session).find(({ course, driverId }) => driverId === lap.driverId && isSameCourse(course, lap));

async function lastTimeOut({ documents, sessions }: CoachStorage, practice: Practice) {
  const [lap] = practice.ownLaps;
  const isEarlier = ({ outing, ownLaps }: Practice) => outing < practice.outing && isDrivenAlike(ownLaps[0], lap);
  const today = (await readPractices(documents, lap.sessionId)).findLast(isEarlier);
  if (today) return { before: today };

  const own = await sessions.get(lap.sessionId);
  const ours = own && attemptOf(own, practice);
  if (!ours) return undefined;
  const isRival = (attempt?: typeof ours) => attempt && areRivals(attempt, ours);
  const session = sessionsBefore(own, await sessions.list()).findLast((each) => bestsOf(each).some(isRival));
  const before =
    session && (await readPractices(documents, session.id)).findLast((each) => isRival(attemptOf(session, each)));
  return before && { before, sessionName: sessionNameOf(session) };
}

/** Every pass of then is held against every pass of now. Against only the bad ones, any driver would seem to have learnt. */
function verdictOn(tip: Tip, { study, own, later }: Coaching): Verdict {
  const trial = trialOf(study, tip.corner, tip.action);
  const [then, now] = [own, later].map(trial.attemptsOf);
  if (now.length < FEWEST.model) return { tip, kind: 'tooFewPasses' };
  const riseIn = (figure: (attempt: Attempt) => number) => meanBy(now, figure) - meanBy(then, figure);
  const hasRisen = (figure: (attempt: Attempt) => number, asked: number, error: number) =>
    riseIn(figure) >= LEAST_SHARE * asked && chanceOfShift(now.map(figure), then.map(figure), error) <= BY_CHANCE;

  if (!hasRisen(({ done }) => done, tip.amount, trial.error)) return { tip, kind: 'noChange' };
  const gainMs = riseIn(({ lostMs }) => -lostMs);
  const isKept = riseIn(({ lap }) => -lostThrough(lap, study.reaches[tip.corner.ordinal - 1].linked)) >= gainMs / 2;
  const hasGained = isKept && hasRisen(({ lostMs }) => -lostMs, tip.lostMs, trial.errorMs);
  return hasGained ? { tip, kind: 'worked', gainMs: Math.round(gainMs) } : { tip, kind: 'noGain' };
}
