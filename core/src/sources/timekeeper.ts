import { isEqual } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { GuessedSpell } from '../sessions/gaps.ts';
import type { LiveMerge } from './liveMerge.ts';
import type { Clocks, Frame } from './source.ts';
import { testimonyOf, type Heard } from './witness.ts';

/** The date and the monotonic clock that part by more than this at once did not both run. */
const LEAST_LAPSE_MS = 500;
/** Ticks come more often. A date that leaps between two of them was set, as the app was running. */
const PAUSED_AFTER_MS = 1000;
/** A link's delay hides an error smaller than this. */
const CLOSE_ENOUGH_MS = 1000;
/** So soon after waking, a frame may have been waiting since before the sleep. */
const BACKLOG_MS = 2000;
/** Long enough for the slowest search to find a source that is there. */
const WITNESS_DUE_MS = 40_000;

/** A stretch that the monotonic clock may have missed, and whose length no source has yet proved. */
interface Lapse {
  spell: GuessedSpell;
  /** Each source's last frame before it. */
  before: (Heard | undefined)[];
  /** What the date would make `missedMs`. */
  guessMs: number;
  /** Something has been placed by that guess, so it cannot be taken back. */
  isReliedOn: boolean;
  /** On the monotonic clock: when it was noticed, and when a frame that may be old last spoke against the guess. */
  noticedMs: number;
  deniedMs: number;
}

/** Where a session stood at its last stored sample. */
export interface LeftOff {
  utcMs: number;
  /** Of each source that was heard just before: its last frame, and how much earlier that was. */
  frames: readonly ((Clocks & { ageMs: number }) | undefined)[];
  guessed: readonly GuessedSpell[];
}

/**
 * Gives the merge a phone's clock that misses nothing. The monotonic clock stops while the phone sleeps and is lost
 * with the app, so such a lapse is measured by a source's own clock, or else by GPS time, or else guessed from the date.
 */
export function createTimekeeper(clock: Clock, merge: LiveMerge, leftOff?: LeftOff) {
  const guessed = watched(leftOff?.guessed ?? []);
  const now = { monotonicMs: clock.monotonicMs(), utcMs: clock.utcMs() };
  const latest = (leftOff?.frames ?? []).map((frame): Heard | undefined => {
    if (!frame || !leftOff) return undefined;
    const phone = { monotonicMs: now.monotonicMs - frame.ageMs, utcMs: leftOff.utcMs - frame.ageMs };
    return { ...frame, ...phone, missedMs: 0, hasDropped: true };
  });
  /** What has been added to the monotonic clock. It only grows. */
  let missedMs = 0;
  let lapse: Lapse | undefined;
  let unproved = guessed.get();

  const phoneMs = () => now.monotonicMs + missedMs;
  const inDoubt = () => (lapse && now.monotonicMs - lapse.deniedMs > BACKLOG_MS ? lapse : undefined);
  const guessedOnMs = () => Math.max(0, Math.round((inDoubt()?.guessMs ?? 0) - missedMs));
  const presentMs = () => merge.sessionMs(phoneMs()) + guessedOnMs();
  const heard = ({ clockMs, gpsMs }: Clocks): Heard => ({ clockMs, gpsMs, ...now, missedMs, hasDropped: false });

  const spellFrom = (fromMs: number, guessMs: number): GuessedSpell => ({
    fromMs,
    toMs: merge.sessionMs(now.monotonicMs + Math.max(missedMs, guessMs)),
  });

  function close({ isProved }: { isProved: boolean }) {
    if (lapse && !isProved) unproved = [...unproved, lapse.spell];
    lapse = undefined;
  }

  /** One lapse runs into the next, unless something has been placed between them. */
  function notice(fromMs: number, byDateMs: number) {
    if (lapse?.isReliedOn) close({ isProved: false });
    const guessMs = Math.max(missedMs, lapse?.guessMs ?? 0) + Math.max(0, byDateMs);
    lapse = {
      spell: spellFrom(lapse?.spell.fromMs ?? fromMs, guessMs),
      before: lapse?.before ?? [...latest],
      guessMs,
      isReliedOn: false,
      noticedMs: now.monotonicMs,
      deniedMs: -Infinity,
    };
  }

  function readClocks() {
    const [monotonicMs, utcMs] = [clock.monotonicMs(), clock.utcMs()];
    const countedMs = monotonicMs - now.monotonicMs;
    const gainedMs = utcMs - now.utcMs - countedMs;
    const wasPaused = countedMs > PAUSED_AFTER_MS;
    now.monotonicMs = monotonicMs;
    now.utcMs = utcMs;
    if ((wasPaused ? Math.abs(gainedMs) : gainedMs) > LEAST_LAPSE_MS)
      notice(merge.sessionMs(phoneMs() - countedMs), wasPaused ? gainedMs : 0);
  }

  /** The first time, the lapse gets its length. After that, the clock can only leap at the present. */
  function moveOnTo(toMs: number, open: Lapse) {
    missedMs = Math.max(missedMs, toMs);
    open.guessMs = missedMs;
    const sinceMs = open.isReliedOn ? 0 : Math.round(now.monotonicMs - open.noticedMs);
    open.spell = { ...open.spell, toMs: presentMs() - sinceMs };
    open.isReliedOn = true;
  }

  function weigh(rank: number, frame: Frame, open: Lapse) {
    const before = open.before[rank];
    const said = before && testimonyOf(before, frame, now);
    if (!before || !said?.isSure) {
      if (!open.isReliedOn) moveOnTo(said?.missedMs ?? open.guessMs, open);
      missedMs = Math.max(missedMs, open.guessMs);
    } else if (open.isReliedOn && Math.abs(said.missedMs - open.guessMs) > CLOSE_ENOUGH_MS) {
      if (said.missedMs > missedMs) leapTo(said.missedMs, open);
      close({ isProved: false });
    } else {
      missedMs = Math.max(missedMs, said.missedMs);
      if (before.hasDropped || now.monotonicMs - open.noticedMs >= BACKLOG_MS) return close({ isProved: true });
      // The frame may have waited through the sleep, so what is left of the lapse is measured from it.
      open.before[rank] = { ...heard(frame), utcMs: before.utcMs + said.passedMs };
      open.guessMs += Math.max(0, before.missedMs - said.missedMs);
      open.deniedMs = now.monotonicMs;
    }
  }

  /** No source's own clock shows this step, so each is set afresh. */
  function leapTo(toMs: number, open: Lapse) {
    moveOnTo(toMs, open);
    latest.forEach((_, rank) => merge.linkDropped(rank));
  }

  function showDoubt() {
    const open = inDoubt();
    const spells = open ? [...unproved, open.spell] : unproved;
    if (!isEqual(spells, guessed.get())) guessed.set(spells);
  }

  if (leftOff) notice(presentMs(), Math.max(1, now.utcMs - leftOff.utcMs));
  showDoubt();

  return {
    guessed: guessed as Watched<readonly GuessedSpell[]>,

    take(rank: number, frame: Frame) {
      readClocks();
      if (lapse) {
        weigh(rank, frame, lapse);
        showDoubt();
      }
      latest[rank] = heard(frame);
      merge.take(rank, frame, phoneMs());
      if (lapse && !inDoubt()) lapse.spell = spellFrom(presentMs(), lapse.guessMs);
    },

    linkDropped(rank: number) {
      for (const frame of [latest[rank], lapse?.before[rank]]) if (frame) frame.hasDropped = true;
      merge.linkDropped(rank);
    },

    tick() {
      readClocks();
      showDoubt();
      merge.tick(phoneMs());
    },

    nowMs() {
      readClocks();
      return presentMs();
    },

    markMs() {
      readClocks();
      const open = inDoubt();
      if (open) {
        missedMs = Math.max(missedMs, open.guessMs - CLOSE_ENOUGH_MS);
        open.isReliedOn = true;
      }
      return presentMs();
    },

    mayStepBack: () =>
      guessedOnMs() > 0 && lapse?.isReliedOn === false && now.monotonicMs - lapse.noticedMs < WITNESS_DUE_MS,
  };
}
