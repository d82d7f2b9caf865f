import type { Faults } from '../base/faults.ts';
import { createListeners, type Stop } from '../base/listeners.ts';
import type { Sample } from '../channels/sample.ts';
import type { Recorder, SessionEvent } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';

/** A part of the cockpit that follows the car. */
export interface Follower {
  take?(sample: Sample): void;
  /** Five times a second, with or without samples. */
  tick?(nowMs: number): void;
  onSession?(event: SessionEvent): void;
}

interface Needs {
  faults: Faults;
  feed: Feed;
  recorder: Recorder;
}

/** Hands everything to the recorder and then to each follower in turn. One that fails holds up none of the others. */
export function followInOrder({ faults, feed, recorder }: Needs, followers: readonly Follower[]): Stop {
  function inOrder<Event>(where: string, steps: (((event: Event) => void) | undefined)[]) {
    const { subscribe, emit } = createListeners<Event>(faults.in(where));
    for (const step of steps) if (step) subscribe(step);
    return emit;
  }

  const subscriptions = [
    feed.onGap(recorder.markGap),
    feed.onLateSample(recorder.takeLate),
    feed.onSample(inOrder('handling a sample', [recorder.take, ...followers.map(({ take }) => take)])),
    feed.onTick(inOrder('keeping time', [recorder.tick, ...followers.map(({ tick }) => tick)])),
    recorder.onSession(
      inOrder(
        'changing session',
        followers.map(({ onSession }) => onSession),
      ),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
