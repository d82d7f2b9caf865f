import { isEqual } from 'es-toolkit';
import type { Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS, type Readings } from '../channels/readings.ts';
import { forEachSample, type Sample } from '../channels/sample.ts';
import type { Recorder, SessionEvent } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';
import type { Storage } from '../storage/storage.ts';
import type { Prediction } from '../timing/delta/predictor.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import type { TimingState } from '../timing/timingState.ts';
import { createEvaluator } from './evaluator.ts';
import type { LapKey, LapValue, LapValues } from './lapChannels.ts';
import { mathChannelsPreference } from './mathChannel.ts';
import { storedMath, withMath } from './mathReader.ts';
import { holdsTotal, inputNamesOf, planMath, recordedInputsOf, type Step } from './plan.ts';
import { CHECKPOINT_EVERY_MS, storedCheckpoints } from './totals.ts';

interface Needs extends Pick<Storage, 'clock' | 'faults' | 'documents' | 'preferences' | 'sessions'> {
  feed: Pick<Feed, 'nowMs'>;
  recorder: Pick<Recorder, 'state' | 'flush'>;
  readings: Readings;
  timing: { state: Watched<TimingState>; prediction(): Prediction; drivenM(): number };
  lapValues: LapValues;
}

/** Totals are shown only while they count from the session's start. `since` came while it was being read. */
type Totals = { phase: 'whole' } | { phase: 'reading'; since: Sample[] } | { phase: 'unreadable' };

/** Puts math channels on gauges and in alarms. `reader` gives stored sessions with theirs. */
export function createLiveMath(needs: Needs) {
  const { faults, feed, recorder, readings, sessions, preferences, timing } = needs;
  const checkpoints = storedCheckpoints(needs);
  const reader = withMath(sessions, storedMath(sessions), checkpoints, needs.lapValues);
  let channelList: readonly Channel[] = [];
  let steps: Step[] = [];
  let sensors: string[][] = [];
  let evaluator = createEvaluator(steps);
  let totals: Totals = { phase: 'whole' };
  let [takenMs, checkpointMs] = [-Infinity, -Infinity];

  const onLap: Record<LapKey, (lap: NonNullable<TimingState['currentLap']>, tMs: number) => number> = {
    deltaS: () => (preferences.get(hideTimesPreference) ? NaN : timing.prediction().deltaMs / 1000),
    timeS: ({ startMs }, tMs) => (preferences.get(hideTimesPreference) ? NaN : (tMs - startMs) / 1000),
    distanceM: timing.drivenM,
    number: ({ number }) => number,
  };

  const lapValue: LapValue = (key, tMs) => {
    const { currentLap } = timing.state.get();
    return currentLap ? onLap[key](currentLap, tMs) : NaN;
  };

  function publish(nowMs: number) {
    evaluator.results.forEach(({ tMs, value }, index) => {
      const isPartial = totals.phase !== 'whole' && holdsTotal(steps[index]);
      const isKnown = nowMs - tMs <= STALE_AFTER_MS && !isPartial && !sensors[index].some(readings.isStuck);
      readings.publish(steps[index].channel, isKnown ? value : NaN);
    });
  }

  async function readTotals(sessionId: string) {
    const reading = (totals = { phase: 'reading', since: [] as Sample[] });
    const flushedMs = takenMs;
    try {
      await recorder.flush();
      const { evaluator: caughtUp, fromMs } = await reader.startFor(sessionId, steps, flushedMs);
      let reachedMs = (fromMs ?? -Infinity) - 1;
      for await (const block of sessions.blocks(sessionId, { fromMs }, inputNamesOf(steps))) {
        forEachSample(block, caughtUp.take);
        reachedMs = block.tMs[block.tMs.length - 1];
      }
      if (totals !== reading) return;
      reading.since.filter(({ tMs }) => tMs > reachedMs).forEach(caughtUp.take);
      [evaluator, totals] = [caughtUp, { phase: 'whole' }];
    } catch (error) {
      if (totals === reading) totals = { phase: 'unreadable' };
      faults.in('reading totals')(error);
    }
  }

  function replan() {
    for (const { channel } of steps) readings.withdraw(channel.name);
    steps = planMath(preferences.get(mathChannelsPreference), channelList);
    sensors = steps.map((step) => recordedInputsOf([step]).map(({ name }) => name));
    [evaluator, totals] = [createEvaluator(steps), { phase: 'whole' }];
    const { session } = recorder.state.get();
    if (session && steps.some(holdsTotal)) void readTotals(session.id);
    publish(feed.nowMs());
  }

  /** So that neither a restart nor a late lap ever has more than a minute or two to read. */
  function keepCheckpoints(nowMs: number) {
    const { session } = recorder.state.get();
    checkpointMs = nowMs;
    if (!session || !steps.some(holdsTotal)) return;
    if (totals.phase === 'unreadable') void readTotals(session.id);
    else reader.startFor(session.id, steps, nowMs - STALE_AFTER_MS).catch(faults.in('reading totals'));
  }

  function take(sample: Sample) {
    takenMs = sample.tMs;
    if (sample.channels !== channelList) {
      // A reconnection brings the same channels in a new list.
      const isSame = isEqual(sample.channels, channelList);
      channelList = sample.channels;
      if (!isSame) replan();
    }
    if (sample.tMs - checkpointMs >= CHECKPOINT_EVERY_MS) keepCheckpoints(sample.tMs);
    if (totals.phase === 'reading') totals.since.push(sample);
    evaluator.takeOnLap(sample, lapValue);
    publish(sample.tMs);
  }

  function onSession(event: SessionEvent) {
    if (event.type !== 'started') return;
    [evaluator, totals] = [createEvaluator(steps), { phase: 'whole' }];
    event.leadIn.forEach(evaluator.take);
  }

  const stop = preferences.onChange((key) => key === mathChannelsPreference.key && replan());

  return { take, tick: publish, onSession, reader, checkpoints, stop };
}
