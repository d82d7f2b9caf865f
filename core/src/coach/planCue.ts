/** Finds the places on a lap where a tip can be said, and answered. */
import { medianBy, pick, range } from 'es-toolkit';
import { lengthOf } from '../analysis/alignment.ts';
import type { Corner } from '../analysis/debrief/corners.ts';
import { cut, highestOf, valueAt } from '../analysis/series.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import { sizeOf, type Range } from '../channels/scale.ts';
import type { Session } from '../sessions/session.ts';
import { isRun } from '../timing/laps/lap.ts';
import { routeOf } from '../tracks/route.ts';
import { ACTIONS, type Action } from './actions.ts';
import type { Coaching } from './coaching.ts';
import { canBeSaid, LEAST_WAIT_S, metresToSay, PRAISE, wordsOf, type Cue, type Lull } from './cue.ts';
import { LEAST_GAIN_MS, type Tip } from './habits.ts';
import { lostThrough, type Study } from './study.ts';
import { usualMsThrough } from './traffic.ts';

/** Words may wait this long for a gear change or for other words. */
const WAITS_S = { most: 2, praise: 0.5 };
/** Said earlier, a cue would be forgotten or taken for another corner's. */
const MOST_LULLS_BACK = 3;

export const cueIdOf = ({ corner: { bend } }: Tip, { practice: { laps } }: Coaching) =>
  `${bend.lat.toFixed(5)},${bend.lon.toFixed(5)} ${laps[0].direction} ${laps[0].driverId ?? ''}`;

export const isCueFor = (cue: Cue, tip: Tip, coaching: Coaching) =>
  cue.id === cueIdOf(tip, coaching) && cue.action === ACTIONS[tip.action].cue && canBeSaid(cue, tip.corner);

/** None where no straight before the corner is long enough. */
export function planCue(
  tip: Tip,
  coaching: Coaching,
  session: Pick<Session, 'trackName' | 'conditions'>,
): Cue | undefined {
  const { study } = coaching;
  const { corner, span } = tip;
  const { cue: action, isForNext }: Action = ACTIONS[tip.action];
  const { lineAt, lullOver, topOver } = groundOf(study);
  const fits = (words: string, lull: Range) =>
    sizeOf(lull) >= metresToSay(words, topOver(lull)) + Math.max(LEAST_WAIT_S, study.errors.periodS) * topOver(lull);
  const lastPart = (words: string, lull: Range, waitS: number) => ({
    from: Math.max(
      lull.from,
      lull.to - metresToSay(words, topOver(lull)) - (waitS + study.errors.periodS) * topOver(lull),
    ),
    to: lull.to,
  });

  const lulls = lullsOf(coaching);
  const dueM = corner.taken === 'flat' ? corner.entryM : slowingFor(corner, coaching).from;
  const approaches = lulls.filter(({ from }) => from <= dueM).map(({ from, to }) => ({ from, to: Math.min(to, dueM) }));
  const call = approaches
    .slice(-MOST_LULLS_BACK)
    .reverse()
    .flatMap((lull, back) => (back ? [true] : [true, false]).map((saysName) => ({ lull, saysName, action })))
    .find((each) => fits(wordsOf(each, corner), each.lull));
  if (!call) return undefined;

  const lastApexM = isForNext
    ? study.corners.findLast(({ taken, startM }) => taken !== 'flat' && startM < span.to)!.apexM
    : corner.apexM;
  const way = lulls.map(({ from, to }) => ({ from: Math.max(from, lastApexM), to })).find((lull) => fits(PRAISE, lull));
  const after = way && lastPart(PRAISE, way, WAITS_S.praise);
  const timed = { from: span.from, to: Math.min(span.to, after?.from ?? Infinity) };
  const [{ trackId, driverId, driver }] = coaching.practice.laps;
  return {
    ...{ id: cueIdOf(tip, coaching), trackId, trackName: session.trackName ?? '', driverId, driver },
    ...{ conditions: session.conditions, action, saysName: call.saysName },
    corner: { ...pick(corner.bend, ['lat', 'lon']), ...pick(corner, ['letter', 'circuitName']) },
    hasBrakePedal: study.hasBrakePedal,
    before: lullOver(lastPart(wordsOf(call, corner), call.lull, WAITS_S.most)),
    test: { start: lineAt(timed.from), finish: lineAt(timed.to), ...markToBeat(tip, coaching, timed) },
    after: way && lullOver({ from: Math.max(way.from, timed.to), to: way.to }),
  };
}

/** From the earliest that any clear lap began to slow, to the apex. */
function slowingFor({ ordinal, startM, apexM }: Corner, { study, own }: Coaching): Range {
  const brakesM = own.flatMap(({ passes, counts }) => (counts[ordinal - 1] && passes[ordinal - 1]?.brakeM) || []);
  const topM = highestOf(cut(study.usualSpeed, { from: startM, to: apexM })).x;
  return { from: Math.min(topM, ...brakesM), to: apexM };
}

/** The stretches between one corner's apex and the slowing for the next. On a circuit, they run on across the line. */
function lullsOf(coaching: Coaching): Range[] {
  const { corners, reference } = coaching.study;
  const lengthM = lengthOf(reference);
  const slowings = corners.filter(({ taken }) => taken !== 'flat').map((corner) => slowingFor(corner, coaching));
  const isLoop = !isRun(reference.lap) && slowings.length > 0;
  const [firstM, lastM] = isLoop
    ? [slowings[slowings.length - 1].to - lengthM, slowings[0].from + lengthM]
    : [0, lengthM];
  return range(slowings.length + 1).map((at) => {
    const to = slowings[at]?.from ?? lastM;
    return { from: Math.min(slowings[at - 1]?.to ?? firstM, to), to };
  });
}

function groundOf({ reference, usualSpeed }: Study) {
  const lengthM = lengthOf(reference);
  const route = routeOf(reference.fixes);
  const onRoute = { x: reference.distance.y, y: Float64Array.from(route.alongM) };
  const onLap = (atM: number) => (atM < 0 ? atM + lengthM : atM > lengthM ? atM - lengthM : atM);
  const lineAt = (atM: number) => route.lineAt(valueAt(onRoute, onLap(atM)));
  const topOver = ({ from, to }: Range) =>
    Math.max(...range(21).map((step) => valueAt(usualSpeed, onLap(from + ((to - from) * step) / 20))));
  const lullOver = (lull: Range): Lull => ({
    line: lineAt(lull.from),
    lengthM: sizeOf(lull),
    usualMps: valueAt(usualSpeed, onLap(lull.from)),
    topMps: topOver(lull),
  });
  return { lineAt, topOver, lullOver };
}

/** Halfway from the habit to the model. */
function markToBeat(tip: Tip, { study, own, modelLaps }: Coaching, timed: Range) {
  const among = (laps: SessionLap[]) => [...own, ...modelLaps].filter(({ lap }) => laps.includes(lap));
  const [usualMs, modelMs] = [tip.usualLaps, tip.modelLaps].map((laps) =>
    medianBy(among(laps), (lap) => lostThrough(lap, timed)),
  );
  const driving = among(tip.action === 'tighterLine' ? tip.modelLaps : tip.usualLaps);
  return {
    betterUnderMs: usualMsThrough(study, timed) + usualMs - Math.max((usualMs - modelMs) / 2, LEAST_GAIN_MS),
    usualM: medianBy(driving, ({ odometer }) => valueAt(odometer, timed.to) - valueAt(odometer, timed.from)),
  };
}
