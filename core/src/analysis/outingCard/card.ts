import { minBy, sortBy, uniqBy } from 'es-toolkit';
import { asCorrected, sessionAlarms, type Alarm } from '../../alarms/alarm.ts';
import { sessionsBefore } from '../../outings/history.ts';
import { bestOfOuting, lapsOfOuting, outingAt, sessionOutings, type Outing } from '../../outings/outing.ts';
import { isUndated } from '../../sessions/dating.ts';
import { areRivals, bestRival, type Attempt } from '../../sessions/rivals.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { isClean, isSameCourse, scoredMs, type Lap } from '../../timing/laps/lap.ts';
import { sessionLaps } from '../../timing/laps/stored.ts';
import type { SessionLap } from '../stretch.ts';
import { OUTINGS_COMPARED, unusualVitals, type UnusualVital } from './unusualVitals.ts';

type Needs = Pick<Storage, 'documents' | 'sessions'>;

export interface OutingCard {
  session: Session;
  outing: Outing;
  laps: SessionLap[];
  best?: SessionLap;
  /** The last outing whose best may be compared with this one's. */
  last?: { session: Session; number: number; timeMs: number };
  /** The personal best that this outing beat, if it did. */
  beatenMs?: number;
  unusual: UnusualVital[];
  /** One for each channel and side. */
  alarms: Alarm[];
}

function attemptOf(session: Session, lap: Lap): Attempt | undefined {
  const course = session.courses.find((each) => isSameCourse(each, lap));
  return course && { session, course, driverId: lap.driverId };
}

function cleanRivalsIn(attempt: Attempt, session: Session, laps: readonly Lap[]) {
  return laps.filter((lap) => {
    const other = attemptOf(session, lap);
    return other && isClean(lap) && areRivals(attempt, other);
  });
}

function lastOutingWith(session: Session, laps: readonly Lap[]): OutingCard['last'] {
  const bests = session.outings.map((outing) => minBy(lapsOfOuting(outing, laps), scoredMs));
  const index = bests.findLastIndex(Boolean);
  return index < 0 ? undefined : { session, number: index + 1, timeMs: scoredMs(bests[index]!) };
}

async function standingOf({ documents }: Needs, best: Lap, session: Session, earlier: Lap[], all: Session[]) {
  const attempt = attemptOf(session, best);
  if (!attempt) return {};
  const [today, before] = [cleanRivalsIn(attempt, session, earlier), sessionsBefore(session, all)];
  const lastTime = today.length === 0 && before.findLast((other) => bestRival(attempt, [other]));
  const last = lastTime
    ? lastOutingWith(lastTime, cleanRivalsIn(attempt, lastTime, await documents.of(sessionLaps, lastTime.id).all()))
    : lastOutingWith(session, today);

  // Whatever has no date may have come first.
  const others = all.filter((other) => other.id !== session.id && (isUndated(session) || isUndated(other)));
  const toBeatMs = Math.min(bestRival(attempt, [...before, ...others])?.timeMs ?? Infinity, ...today.map(scoredMs));
  const isPersonalBest = session.whose === 'own' && scoredMs(best) < toBeatMs && toBeatMs < Infinity;
  return { last, beatenMs: isPersonalBest ? toBeatMs : undefined };
}

async function alarmsOf({ documents, sessions }: Needs, sessionId: string, isDuring: (atMs: number) => boolean) {
  const raised = (await documents.of(sessionAlarms, sessionId).all()).filter(({ startMs }) => isDuring(startMs));
  const channels = raised.length > 0 ? await sessions.channels(sessionId) : [];
  const worstFirst = sortBy(raised, ['level']).map((alarm) => asCorrected(alarm, channels));
  return uniqBy(worstFirst, ({ channel, side }) => `${channel.name} ${side}`);
}

/** From results alone. Null if there is no such outing. */
export async function readOutingCard(needs: Needs, sessionId: string, number: number): Promise<OutingCard | null> {
  const { documents, sessions } = needs;
  const outingsOf = (id: string) => documents.of(sessionOutings, id).all();
  const [all, outings] = await Promise.all([sessions.list(), outingsOf(sessionId)]);
  const [session, outing] = [all.find(({ id }) => id === sessionId), outings[number - 1]];
  if (!session || !outing) return null;

  const driven = (await documents.of(sessionLaps, sessionId).all()).map((lap) => ({ ...lap, sessionId }));
  const laps = lapsOfOuting(outing, driven);
  const fastest = bestOfOuting(outing, laps);
  const best = fastest && { ...fastest, sessionId };
  const earlierLaps = driven.filter(({ halfwayMs }) => halfwayMs < outing.startMs);
  const lastSessions = sessionsBefore(session, all)
    .filter(({ lapCount }) => lapCount > 0)
    .slice(-OUTINGS_COMPARED.most);
  const onTrack = async ({ id, outings: listed }: Session) =>
    (await outingsOf(id)).filter((each) => listed[each.number - 1]?.lapCount > 0);
  const earlierOutings = [
    ...(await Promise.all(lastSessions.map(onTrack))).flat(),
    ...(await onTrack(session)).filter((each) => each.number < number),
  ];
  return {
    ...{ session, outing, laps, best },
    ...(best && (await standingOf(needs, best, session, earlierLaps, all))),
    unusual: unusualVitals(outing, earlierOutings),
    alarms: await alarmsOf(needs, sessionId, (raisedMs) => outingAt(outings, raisedMs) === outing),
  };
}
