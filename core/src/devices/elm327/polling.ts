import type { Clock } from '../../base/clock.ts';
import type { Frame } from '../../sources/source.ts';
import { valuesOf } from '../linked/frames.ts';
import { standardPidOf, valueOf, type Answer } from './answers.ts';
import { createSchedule, type Plan } from './schedule.ts';
import type { Abilities, Asker } from './survey.ts';
import { SILENT_CAR_ADVICE } from './troubles.ts';

/** The car has gone when it has missed this many requests, over this long. */
const GONE_AFTER = { requests: 3, ms: 1500 };
/** A car may list a PID and never answer it, and each try then costs the dongle's whole wait. */
const REST = { afterMisses: 3, ms: 10_000 };

interface Polling {
  ask: Asker;
  plan: Plan;
  abilities: Abilities;
  clock: Clock;
  onFrame(frame: Frame): void;
}

/** Each request follows the last one's prompt, with no timer between. Gives advice once the car has stopped answering. */
export async function poll({ ask, plan, abilities, clock, onFrame }: Polling): Promise<string> {
  const { pids, channels } = plan;
  const next = createSchedule(pids, abilities.batch, clock.monotonicMs());
  const misses = new Map<number, { inARow: number; lastMs: number }>();
  const heard = { lastMs: clock.monotonicMs(), requestsSince: 0 };

  function handOn(answers: Answer[]) {
    Object.assign(heard, { lastMs: clock.monotonicMs(), requestsSince: 0 });
    const named = answers.map((answer) => {
      const standard = standardPidOf(answer.pid)!;
      misses.delete(answer.pid);
      return [standard.channel.name, valueOf(answer, standard)];
    });
    onFrame({ channels, values: valuesOf(channels, Object.fromEntries(named)) });
  }

  /** It counts against the PID only if the car has answered something else since its last miss. */
  function noteMiss(pid: number) {
    const { inARow = 0, lastMs = -Infinity } = misses.get(pid) ?? {};
    misses.set(pid, { inARow: inARow + Number(heard.lastMs > lastMs), lastMs: clock.monotonicMs() });
  }

  function isResting(pid: number) {
    const missed = misses.get(pid);
    return missed !== undefined && missed.inARow >= REST.afterMisses && clock.monotonicMs() - missed.lastMs < REST.ms;
  }

  for (;;) {
    heard.requestsSince++;
    const { missing, advice } = await ask(next(clock.monotonicMs(), isResting), abilities.countsLines, handOn);
    missing.forEach(noteMiss);
    const hasGone = heard.requestsSince >= GONE_AFTER.requests && clock.monotonicMs() - heard.lastMs >= GONE_AFTER.ms;
    if (hasGone) return advice ?? SILENT_CAR_ADVICE;
  }
}
