import { minBy } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import { Cancelled, messageOf } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import { giveWay } from '../base/giveWay.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { Declined } from '../wall/wire/uplink.ts';

const TRY_AGAIN_AFTER_MS = 60_000;

interface Chore {
  name: string;
  /** The lowest goes first. */
  rank: number;
  work(link: Asking): Promise<unknown>;
}

/** Work that needs the server, done one piece at a time. A piece that fails waits by itself, and holds up no other. */
export function createChores({ clock, faults }: { clock: Clock; faults: Faults }) {
  const due = new Map<string, Chore>();
  const failed = new Map<string, { chore: Chore; atMs: number; reason: string }>();
  let isRunning = false;

  /** One of the same name that is still waiting is done only once. */
  function add(chore: Chore) {
    due.set(chore.name, { ...chore, rank: Math.min(chore.rank, due.get(chore.name)?.rank ?? Infinity) });
  }

  async function run(link: Asking) {
    while (due.size > 0) {
      const chore = minBy([...due.values()], ({ rank }) => rank)!;
      due.delete(chore.name);
      try {
        await giveWay({ clock });
        await chore.work(link);
        failed.delete(chore.name);
      } catch (error) {
        // The link has ended, perhaps over this very chore, so its equals go before it next time.
        if (error instanceof Cancelled) return add(chore);
        if (!(error instanceof Declined)) faults.in('syncing with the team')(error);
        failed.set(chore.name, { chore, atMs: clock.monotonicMs(), reason: messageOf(error) });
      }
    }
  }

  function tryAgain(afterMs = 0) {
    for (const failure of failed.values()) {
      if (clock.monotonicMs() - failure.atMs < afterMs) continue;
      failure.atMs = clock.monotonicMs();
      add(failure.chore);
    }
  }

  return {
    add,
    tryAgain,
    step(link: Asking) {
      tryAgain(TRY_AGAIN_AFTER_MS);
      if (isRunning || due.size === 0) return;
      isRunning = true;
      void run(link).finally(() => (isRunning = false));
    },
    isIdle: () => !isRunning && due.size === 0,
    /** Why one has failed, if any has. */
    problem: () => [...failed.values()].at(0)?.reason,
  };
}

/** The same link, with a wait or a check before each message. */
export const guarded = (link: Asking, before: () => unknown): Asking => ({
  unlessNamed: link.unlessNamed,
  async ask(message, payload) {
    await before();
    return link.ask(message, payload);
  },
});
