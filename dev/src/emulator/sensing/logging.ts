import type { Faults } from '../faults.ts';
import type { Settings } from '../settings/factory.ts';

const STATUS = { idle: 0, logging: 1, noCard: 3 };

/** Whether the logger is logging, and the rule that starts and stops it. No file is written. */
export class Logging {
  #sinceMs?: number;
  /** The rule acts on changes of its own verdict, so it does not undo a start or stop made by hand. */
  #triggered = false;
  #heldSinceMs?: number;
  readonly #faults: Faults;

  constructor(faults: Faults) {
    this.#faults = faults;
  }

  get isOn() {
    return this.#sinceMs !== undefined;
  }

  status(nowMs: number) {
    const whileOn = this.#faults.hasNoCard ? STATUS.noCard : STATUS.logging;
    return { status: this.isOn ? whileOn : STATUS.idle, dur: nowMs - (this.#sinceMs ?? nowMs) };
  }

  turn(on: boolean, nowMs: number) {
    this.#sinceMs = on ? (this.#sinceMs ?? nowMs) : undefined;
  }

  watch(rule: Settings['sdLogCtrl'], value: number, nowMs: number) {
    const { thresh, gt, time } = this.#triggered ? rule.stop : rule.start;
    const holds = rule.en && time > 0 && (gt ? value > thresh : value < thresh);
    this.#heldSinceMs = holds ? (this.#heldSinceMs ?? nowMs) : undefined;
    if (this.#heldSinceMs === undefined || nowMs - this.#heldSinceMs <= time * 1000) return;
    this.#heldSinceMs = undefined;
    this.#triggered = !this.#triggered;
    this.turn(this.#triggered, nowMs);
  }
}
