import { inSteps, type Pacing } from '../../base/giveWay.ts';
import type { Steps } from '../../base/steps.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { FIXES_PER_STEP, type Fix } from '../fixes/fix.ts';
import { FixLog } from '../fixes/fixLog.ts';
import { learnCar, type Car } from './car.ts';
import { Estimate } from './estimate.ts';
import { createSensedFixReader, motionBlocks } from './sensedFixes.ts';
import type { SensorLog } from './sensorLog.ts';
import type { SpeedVote } from './speedVote.ts';

/** A lap alone may be too short to learn a car from. */
const AROUND_LAP_MS = 45_000;

/** A receiver's fix, and its row in a log of the sensors or −1. */
export type SensedFix = { fix: Fix; row: number };

type Hearing = { fix: Fix } & Pick<SpeedVote, 'blame' | 'soundMps' | 'ownMps'>;

type LapSpan = { startMs: number; endMs: number };

/** Goes over fixes with a car that was learned later. */
export function* estimateAgain(
  estimate: Estimate,
  log: SensorLog,
  car: Car | undefined,
  sensed: readonly SensedFix[],
): Steps<Fix[]> {
  const fixes: Fix[] = [];
  let heard: Hearing[] = [];
  estimate.learn(log, car);
  for (const { fix, row } of sensed) {
    if (fixes.length % FIXES_PER_STEP === 0) yield;
    const estimated = { ...estimate.take(fix, row) };
    fixes.push(estimated);
    const { phase, blame, soundMps, ownMps } = estimate.vote;
    if (!car || row < 0 || phase === 'conceded') heard = [];
    else if (phase === 'disputed') heard.push({ fix: estimated, blame, soundMps, ownMps });
    else if (phase === 'agreed' && heard.length > 0) settle(heard.splice(0));
  }
  return fixes;
}

/** The evidence of a whole dispute holds from its start. */
function settle(dispute: readonly Hearing[]) {
  const blame = Math.max(...dispute.map((hearing) => hearing.blame));
  for (const { fix, soundMps, ownMps } of dispute) fix.speedMps = soundMps + blame * (ownMps - soundMps);
}

function* estimateLap(logs: Map<SensorLog, SensedFix[]>, lap: LapSpan): Steps<Fix[]> {
  const [estimate, fixes] = [new Estimate(), new FixLog()];
  for (const [log, sensed] of logs) {
    for (const fix of yield* estimateAgain(estimate, log, yield* learnCar(log), sensed)) fixes.push(fix);
  }
  yield;
  return fixes.ofLap(lap);
}

/** How the car moved from line to line of a stored lap, having first been learned from the drive around it. */
export async function readLapMotion(reader: SampleReader, sessionId: string, lap: LapSpan, pacing?: Pacing) {
  const logs = new Map<SensorLog, SensedFix[]>();
  const { add } = createSensedFixReader((fix, log, row) => {
    if (!logs.has(log)) logs.set(log, []);
    logs.get(log)!.push({ fix, row });
  });
  const span = { fromMs: lap.startMs - AROUND_LAP_MS, toMs: lap.endMs + AROUND_LAP_MS };
  for await (const block of motionBlocks(reader, sessionId, span)) add(block);
  return inSteps(estimateLap(logs, lap), pacing);
}
