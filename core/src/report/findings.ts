import { compact, maxBy, mean, median, sumBy, union } from 'es-toolkit';
import { z } from 'zod';
import { extentOf } from '../analysis/series.ts';
import { stageOf, type Pacing } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import { sizeOf } from '../channels/scale.ts';
import { defineCarSetting } from '../database/preferences.ts';
import { sessionsBefore } from '../outings/history.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { readProfile, sensorsAmong, type Profile, type Sensed, type Sensors } from './profile.ts';

/** The dates from which the car's history begins anew, as after a rebuild. */
export const freshStarts = defineCarSetting('healthFreshStarts', z.array(z.number()), []);

interface Change {
  /** In this session, and as it used to be. */
  value: number;
  usual: number;
  atMs: number;
  /** Those that say what is usual, oldest first. */
  against: Session[];
}

/** Oil pressure is in its channel's own units, and is given at the revs and temperature that were seen most. */
export type Finding = Change &
  (
    | { kind: 'oilPressure'; channel: Channel; loss: number; rpm: number; celsius: number; isByCoolant: boolean }
    | { kind: 'coolant'; isInLikeAir: boolean }
    | { kind: 'starvation' | 'charging' | 'revs' }
  );

interface Run extends Profile {
  session: Session;
  sensors: Sensors;
}

const FEWEST_COMPARED = 3;
const MOST_IN_BASELINE = 5;
/** Of a long history, only the first and the last sessions are read. */
const READ = { first: 10, last: 10 };
/** A smaller loss counts only where it has lasted for three sessions. */
const OIL_LOSS = { once: 0.07, lasting: 0.045, least: 0.03 };
const OIL_OVERLAP = { cells: 3, readings: 60 };
const STARVED = { below: 0.75, worseBy: 0.15 };
const COOLANT = { likeAirC: 5, inLikeAirC: 6, inAnyAirC: 8 };
const CHARGING_V = 0.4;
const OVER_REV = { rpm: 300, share: 0.04 };

const sensorsOf = ({ sensors }: Run, ...read: Sensed[]) =>
  read.map((sensed) => `${sensors[sensed]?.channel.name} ${sensors[sensed]?.channel.units}`).join();

/** Figures from two sensors are not held against each other. */
const withSameSensors = (now: Run, earlier: readonly Run[], ...read: Sensed[]) =>
  earlier.filter((run) => sensorsOf(run, ...read) === sensorsOf(now, ...read));

/** The oldest, since a slow decline is never far from the latest. */
const baselineOf = <T>(earlier: readonly T[]) =>
  earlier.slice(0, Math.min(MOST_IN_BASELINE, Math.max(FEWEST_COMPARED, Math.floor(earlier.length / 3))));

const sharedCells = (now: Run, then: Run) => Object.keys(now.oil).filter((cell) => then.oil[cell]?.value > 0);

/** At the same revs and temperature. NaN where the two ran too little alike. */
function pressureRatio(now: Run, then: Run) {
  const cells = sharedCells(now, then);
  const readings = sumBy(cells, (cell) => Math.min(now.oil[cell].count, then.oil[cell].count));
  if (cells.length < OIL_OVERLAP.cells || readings < OIL_OVERLAP.readings) return NaN;
  return median(cells.map((cell) => now.oil[cell].value / then.oil[cell].value));
}

function oilPressure(now: Run, earlier: readonly Run[]): Finding | undefined {
  const alike = withSameSensors(now, earlier, 'oilPressure', 'oilTemp');
  const baseline = baselineOf(alike.filter((run) => pressureRatio(now, run) >= 0));
  if (baseline.length < FEWEST_COMPARED) return undefined;
  const ratiosOf = (run: Run) => baseline.map((then) => pressureRatio(run, then));
  const lossOf = (run: Run) => 1 - mean(ratiosOf(run));
  const [loss, scatter] = [lossOf(now), sizeOf(extentOf(ratiosOf(now)))];
  const lately = alike.slice(alike.indexOf(baseline.at(-1)!) + 1).slice(-2);
  // Coolant says only roughly how hot the oil is.
  const isByCoolant = !now.sensors.oilTemp;
  const isBeyond = (found: number, margin: number) => found >= Math.max(isByCoolant ? 2 * margin : margin, scatter);
  const hasLasted = lately.length === 2 && isBeyond(mean([loss, ...lately.map(lossOf)]), OIL_LOSS.lasting);
  if (!isBeyond(loss, OIL_LOSS.once) && !(hasLasted && loss >= OIL_LOSS.least)) return undefined;

  const cells = sharedCells(now, baseline[0]).map((cell) => now.oil[cell]);
  const { value, atMs, rpm, celsius } = maxBy(cells, ({ count }) => count)!;
  const [{ channel }, against] = [now.sensors.oilPressure!, baseline.map(({ session }) => session)];
  const usual = value / Math.max(1 - loss, Number.EPSILON);
  return { kind: 'oilPressure', channel, loss, value, usual, atMs, rpm, celsius, isByCoolant, against };
}

type Measured = 'starvation' | 'coolant' | 'charging' | 'revs';

function measuredIn(now: Run, earlier: readonly Run[], figure: Measured, sensed: Sensed) {
  return now[figure] ? withSameSensors(now, earlier, sensed).filter((run) => run[figure]) : [];
}

/** Where this session lies beyond all of those, on that side, by the margin and by more than they differ. */
function beyond(now: Run, runs: readonly Run[], figure: Measured, side: 1 | -1, margin: number): Change | undefined {
  if (runs.length < FEWEST_COMPARED) return undefined;
  const seen = extentOf(runs.map((run) => run[figure]!.value));
  const [{ value, atMs }, usual] = [now[figure]!, side > 0 ? seen.to : seen.from];
  const isBeyond = side * (value - usual) >= Math.max(margin, sizeOf(seen) / 2);
  return isBeyond ? { value, usual, atMs, against: runs.map(({ session }) => session) } : undefined;
}

function starvation(now: Run, earlier: readonly Run[]): Finding | undefined {
  const baseline = baselineOf(measuredIn(now, earlier, 'starvation', 'oilPressure'));
  const change = beyond(now, baseline, 'starvation', -1, STARVED.worseBy);
  return change && change.value < STARVED.below ? { kind: 'starvation', ...change } : undefined;
}

/** Without the air's temperature, a hot day must not pass for a fault, so it has to beat every session that was read. */
function coolant(now: Run, earlier: readonly Run[]): Finding | undefined {
  const all = measuredIn(now, earlier, 'coolant', 'coolant');
  const inLikeAir = all.filter(({ airC = NaN }) => Math.abs(airC - (now.airC ?? NaN)) <= COOLANT.likeAirC);
  const isInLikeAir = inLikeAir.length >= FEWEST_COMPARED;
  const hotterAirC = Math.max(0, (now.airC ?? NaN) - extentOf(all.map(({ airC = NaN }) => airC)).to) || 0;
  const change = isInLikeAir
    ? beyond(now, baselineOf(inLikeAir), 'coolant', 1, COOLANT.inLikeAirC)
    : beyond(now, all, 'coolant', 1, COOLANT.inAnyAirC + (Number.isFinite(hotterAirC) ? hotterAirC : 0));
  return change && { kind: 'coolant', isInLikeAir, ...change };
}

function charging(now: Run, earlier: readonly Run[]): Finding | undefined {
  const baseline = baselineOf(measuredIn(now, earlier, 'charging', 'battery'));
  const change = beyond(now, baseline, 'charging', -1, CHARGING_V) ?? beyond(now, baseline, 'charging', 1, CHARGING_V);
  return change && { kind: 'charging', ...change };
}

/** Against the second highest, so that one over-rev does not hide the next. */
function revs(now: Run, earlier: readonly Run[]): Finding | undefined {
  const runs = measuredIn(now, earlier, 'revs', 'rpm');
  if (runs.length < FEWEST_COMPARED) return undefined;
  const usual = runs.map((run) => run.revs!.value).sort((a, b) => b - a)[1];
  const isOver = now.revs!.value - usual >= Math.max(OVER_REV.rpm, OVER_REV.share * usual);
  return isOver ? { kind: 'revs', ...now.revs!, usual, against: runs.map(({ session }) => session) } : undefined;
}

type Needs = Pick<Storage, 'sessions' | 'documents' | 'faults'>;

/** What has changed against the car's own earlier sessions, under like conditions. Nothing, until it has three. */
export async function readFindings(needs: Needs, sessionId: string, pacing: Pacing): Promise<Finding[]> {
  const { sessions } = needs;
  const all = await sessions.list();
  const session = all.find(({ id }) => id === sessionId);
  if (!session) return [];
  const starts = (await sessions.settingsOf(sessionId)).get(freshStarts);
  const sinceUtcMs = Math.max(...starts.filter((utcMs) => utcMs <= session.startedUtcMs));
  const before = sessionsBefore(session, all).filter((each) => each.startedUtcMs >= sinceUtcMs && each.lapCount > 0);
  if (before.length < FEWEST_COMPARED) return [];

  const wanted = [...union(before.slice(0, READ.first), before.slice(-READ.last)), session];
  const runs: Run[] = [];
  for (const [index, each] of wanted.entries()) {
    const sensors = sensorsAmong(await sessions.channels(each.id));
    const stage = stageOf(pacing, index / wanted.length, (index + 1) / wanted.length);
    runs.push({ session: each, sensors, ...(await readProfile(needs, each, sensors, stage)) });
  }
  const now = runs.pop()!;
  return compact([oilPressure, starvation, coolant, charging, revs].map((check) => check(now, runs)));
}
