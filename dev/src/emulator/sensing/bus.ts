import { minBy } from 'es-toolkit';
import { inUse, type Mapping, type Pid, type Settings } from '../settings/factory.ts';
import { canValue, matches } from './canValue.ts';
import type { CanFrame, Senses } from './senses.ts';

const STALL_AFTER_WRITE_MS = 2000;
const ANSWER_TIMEOUT_MS = 500;
const MISSES_BEFORE_DROP = 10;
const CAPTURE_FRAMES = 10;
const ANSWER_BIT = 0x40;

interface IdRange {
  bus: number;
  lowId: number;
  highId: number;
}

function answers({ bus, id, mode, pid }: Pid, { data, ...frame }: CanFrame) {
  const answeredPid = mode === 1 ? data[2] : data[2] * 256 + data[3];
  return frame.bus === bus && frame.id === id && data[1] === mode + ANSWER_BIT && answeredPid === pid;
}

/** The logger's side of the CAN buses: mapped values, OBD-II polling and frame capture. */
export class Bus {
  /** Each value is 0 until first heard, and then holds. */
  mapped: { entry: Mapping; value: number }[] = [];
  polled: { entry: Pid; value: number; misses: number; dueMs: number }[] = [];
  readonly #settings: Settings;
  #stalledUntilMs?: number;
  #waitingUntilMs = 0;
  #range?: IdRange;
  #captured: CanFrame[] = [];

  constructor(settings: Settings) {
    this.#settings = settings;
    this.mappingsChanged(-Infinity);
  }

  /** Each place in the lists keeps its old value through a stall, and then starts again from 0. */
  mappingsChanged(nowMs: number) {
    const { canChan, obd2 } = this.#settings;
    this.mapped = inUse(canChan).map((entry, at) => ({ entry, value: this.mapped[at]?.value ?? 0 }));
    this.polled = inUse(obd2).map((entry, at) => ({ entry, value: this.polled[at]?.value ?? 0, misses: 0, dueMs: 0 }));
    this.#stalledUntilMs = nowMs + STALL_AFTER_WRITE_MS;
  }

  hear(frame: CanFrame, nowMs: number) {
    if (this.#isStalled(nowMs)) return;
    for (const each of this.mapped) if (matches(each.entry, frame)) each.value = canValue(each.entry, frame);
    for (const each of this.polled) {
      if (each.entry.id === frame.id && answers(each.entry, frame)) each.value = canValue(each.entry, frame);
    }
    const { bus, id, data } = frame;
    const wanted = this.#range?.bus === bus && id >= this.#range.lowId && id <= this.#range.highId;
    if (wanted && this.#captured.length < CAPTURE_FRAMES) this.#captured.push({ bus, id, data: Array.from(data) });
  }

  /** Asks for the one PID that has waited longest. While it goes unanswered no other is asked. */
  poll(answer: Senses['answer'], nowMs: number) {
    if (this.#isStalled(nowMs) || nowMs < this.#waitingUntilMs) return;
    const asked = this.polled.filter(({ entry }) => entry.sr > 0 && !entry.pass);
    const alive = asked.filter(({ misses }) => misses < MISSES_BEFORE_DROP);
    if (alive.length === 0) for (const each of asked) each.misses = 0;
    const next = minBy(alive, ({ dueMs }) => dueMs);
    if (!next || next.dueMs > nowMs) return;

    const frame = answer?.(next.entry.mode, next.entry.pid);
    const answered = frame !== undefined && answers(next.entry, frame);
    if (frame) this.hear(frame, nowMs);
    next.misses = answered ? 0 : next.misses + 1;
    this.#waitingUntilMs = answered ? nowMs : nowMs + ANSWER_TIMEOUT_MS;
    next.dueMs = this.#waitingUntilMs + 1000 / next.entry.sr;
  }

  capture(range: IdRange) {
    this.#range = range;
    this.#captured = [];
  }

  collect() {
    return this.#captured.splice(0);
  }

  #isStalled(nowMs: number) {
    if (nowMs >= (this.#stalledUntilMs ?? Infinity)) {
      for (const each of [...this.mapped, ...this.polled]) each.value = 0;
      this.#stalledUntilMs = undefined;
    }
    return this.#stalledUntilMs !== undefined;
  }
}
