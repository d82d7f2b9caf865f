import { isEqual } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS, type Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Preferences } from '../database/preferences.ts';
import type { SessionEvent } from '../recording/recorder.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Feed } from '../sources/feed.ts';
import { createEvaluator } from './evaluator.ts';
import { mathChannelsPreference } from './mathChannel.ts';
import { withMath } from './mathReader.ts';
import { planMath, type Step } from './plan.ts';

interface Needs {
  feed: Pick<Feed, 'nowMs'>;
  readings: Readings;
  sessions: SampleReader;
  preferences: Preferences;
}

/** Puts math channels on gauges and in alarms. `reader` gives stored sessions with theirs. */
export function createLiveMath({ feed, readings, sessions, preferences }: Needs) {
  const definitions = () => preferences.get(mathChannelsPreference);
  let channelList: readonly Channel[] = [];
  let steps: Step[] = [];
  let evaluator = createEvaluator(steps);

  function publish(nowMs: number) {
    evaluator.results.forEach(({ tMs, value }, index) => {
      readings.publish(steps[index].channel, nowMs - tMs <= STALE_AFTER_MS ? value : NaN);
    });
  }

  function replan() {
    for (const { channel } of steps) readings.withdraw(channel.name);
    steps = planMath(definitions(), channelList);
    evaluator = createEvaluator(steps);
    publish(feed.nowMs());
  }

  function take(sample: Sample) {
    if (sample.channels !== channelList) {
      // A reconnection brings the same channels in a new list, and must not zero an integral.
      const isSame = isEqual(sample.channels, channelList);
      channelList = sample.channels;
      if (!isSame) replan();
    }
    evaluator.take(sample);
    publish(sample.tMs);
  }

  function onSession(event: SessionEvent) {
    if (event.type !== 'started') return;
    evaluator = createEvaluator(steps);
    event.leadIn.forEach(evaluator.take);
  }

  const stop = preferences.onChange((key) => key === mathChannelsPreference.key && replan());

  return { take, tick: publish, onSession, reader: withMath(sessions, definitions), stop };
}
