import { RC, type Command } from './commands/command.ts';
import type { Faults } from './faults.ts';
import type { Model } from './models.ts';
import type { Port } from './port.ts';
import { Bus } from './sensing/bus.ts';
import { logsPeriod } from './sensing/inputs.ts';
import { LapTimer } from './sensing/lapTimer.ts';
import { Logging } from './sensing/logging.ts';
import { NO_FIX, ON_THE_BENCH } from './sensing/senses.ts';
import type { ChannelSettings, Flash, Settings } from './settings/factory.ts';
import type { Row, Sampler, Source } from './sources/source.ts';
import { LONGEST_BATCH_MS, type WorldTime } from './time.ts';
import { denseFrame, lineOf, sparseFrame } from './wire/print.ts';
import { tokenise } from './wire/tokens.ts';

/** Ten masks of 32 bits. */
export const MAX_CHANNELS = 320;

const BLUETOOTH_PERIOD_MS = 20;
const DEBUG_BYTES = 1024;

/** The unit itself: all that outlasts a loss of power. */
export interface Device {
  model: Model;
  serial: string;
  firmware: string;
  flash: Flash;
  commands: Map<string, Command>;
  source: Source;
  time: WorldTime;
  faults: Faults;
  receiveBufferBytes?: number;
  pieceBytes?: number;
  framesSent: number;
  crashes: number;
  overruns: number;
  onRequest(request: { name: string; line: string }): void;
  restart(): void;
}

/** The firmware, from one power-on to the next. */
export class Logger {
  readonly device: Device;
  readonly settings: Settings;
  readonly bootWorldMs: number;
  /** These two follow the settings only at start-up. */
  readonly receiverHz: number;
  readonly wifiStarted: boolean;

  readonly ports = new Set<Port>();
  readonly bus: Bus;
  readonly laps: LapTimer;
  readonly logging: Logging;
  readonly virtualChannels: (ChannelSettings & { value: number })[] = [];
  /** Pages written so far. The last one saves them. */
  readonly unsaved: Partial<Pick<Flash, 'script' | 'tracks'>> = {};
  uptimeMs = 0;
  senses = ON_THE_BENCH;
  fix = NO_FIX;

  #sampling!: { sampler: Sampler; sinceMs: number; held: Float64Array; indexes: Map<string, number> };
  #bluetoothFrames = 0;
  #announcedLogging = false;
  #debugText = '';

  constructor(device: Device) {
    this.device = device;
    this.settings = structuredClone(device.flash.settings);
    this.bootWorldMs = device.time.nowMs();
    this.receiverHz = this.settings.gps.speed ? this.settings.gps.sr : 1;
    this.wifiStarted = this.settings.wifi.active;
    this.bus = new Bus(this.settings);
    this.laps = new LapTimer(this.settings, device.flash);
    this.logging = new Logging(device.faults);
    this.#attach();
    this.debug(`[system] ${device.model.displayName} ${device.firmware} started`);
  }

  get channels() {
    return this.#sampling.sampler.channels;
  }

  /** Milliseconds since start-up or the last write to a channel. */
  get tick() {
    return this.uptimeMs - this.#sampling.sinceMs;
  }

  get driveMs() {
    return this.device.time.driveMsAt(this.bootWorldMs + this.uptimeMs);
  }

  get utcMs() {
    return this.device.time.startUtcMs + this.bootWorldMs + this.uptimeMs;
  }

  lastValue(channelName: string): number | undefined {
    return this.#sampling.held[this.#sampling.indexes.get(channelName) ?? -1];
  }

  /** Takes and sends every sample that has fallen due. */
  catchUp() {
    this.device.time.holdBackTo(this.bootWorldMs + this.uptimeMs + LONGEST_BATCH_MS);
    const nowMs = this.device.time.nowMs() - this.bootWorldMs;
    const { sampler } = this.#sampling;
    while (sampler.nextMs() <= nowMs) {
      this.uptimeMs = sampler.nextMs();
      if (this.settings.pwm.some(logsPeriod)) return this.#crash();
      this.#publish(sampler.take());
    }
    this.uptimeMs = nowMs;
  }

  /** The bytes to send back, or undefined for a line that is not a request. */
  answer(line: string, port: Port): string | undefined {
    const root = tokenise(line);
    const body = root?.next?.next;
    if (root?.kind !== 'object' || root.size !== 2 || root.next?.kind !== 'string' || !body) return undefined;
    const name = root.next.text;
    const { commands, faults } = this.device;

    this.catchUp();
    this.device.onRequest({ name, line });
    const refusal = faults.refusals.get(name);
    if (refusal === null || !this.ports.has(port)) return '';
    const command = commands.get(name) ?? (() => RC.unknown);
    const reply = refusal ?? command(body, this, port) ?? '';
    if (typeof reply === 'string') return reply;
    return lineOf(typeof reply === 'number' ? { [name]: { rc: reply } } : reply);
  }

  /** Clients are not told: they must notice and ask again. */
  channelsChanged() {
    const countBefore = this.channels.length;
    this.laps.zeroCounts();
    this.#attach();
    const blank = new Float64Array(this.channels.length).fill(NaN);
    for (const port of this.ports) {
      if (!port.link.alwaysStreams) {
        // Another task sends these frames, and may be part way through one whose buffer is now too short.
        if (port.isStreaming && this.channels.length > countBefore) this.device.overruns++;
      } else if (port.isBehind && !this.device.model.dense) {
        // A sample that was waiting for the link has been wiped, and goes out all the same.
        port.send(sparseFrame(this.#bluetoothFrames++, this.channels, blank, false));
      }
    }
  }

  pollFrame(withMeta: boolean) {
    const { sampler, held } = this.#sampling;
    const values = sampler.poll?.() ?? held.slice();
    this.device.faults.distort(this.channels, values, held);
    return (this.device.model.dense ? denseFrame : sparseFrame)(0, this.channels, values, withMeta);
  }

  push(message: object, except?: Port) {
    for (const port of this.ports) if (port !== except) port.push(message);
  }

  debug(line: string) {
    this.#debugText = `${this.#debugText}${line}\r\n`.slice(-DEBUG_BYTES);
  }

  takeDebugText() {
    const text = this.#debugText;
    this.#debugText = '';
    return text;
  }

  #crash() {
    this.device.crashes++;
    this.device.restart();
  }

  #attach() {
    const sampler = this.device.source.attach(this);
    const indexes = new Map(sampler.channels.map(({ name }, index) => [name, index]));
    this.#sampling = { sampler, sinceMs: this.uptimeMs, held: new Float64Array(sampler.channels.length), indexes };
    this.#sampling.held.set(sampler.poll?.() ?? []);
  }

  #publish(row: Row) {
    const { sampler, held } = this.#sampling;
    this.device.faults.distort(sampler.channels, row.values, held);
    for (let index = 0; index < held.length; index++) {
      if (!Number.isNaN(row.values[index])) held[index] = row.values[index];
    }
    this.#followLogging(row);
    for (const port of this.ports) if (port.carries(row)) port.sendFrame(this.#frameFor(port, row));
    if (row.isDue(BLUETOOTH_PERIOD_MS)) this.#bluetoothFrames++;
  }

  #followLogging({ values }: Row) {
    const rule = this.settings.sdLogCtrl;
    const watched = values[this.#sampling.indexes.get(rule.channel) ?? -1];
    if (Number.isFinite(watched)) this.logging.watch(rule, watched, this.uptimeMs);

    const { isOn } = this.logging;
    if (isOn === this.#announcedLogging) return;
    this.#announcedLogging = isOn;
    if (isOn) this.#bluetoothFrames = 0;
    for (const port of this.ports) if (port.link.alwaysStreams) port.push(isOn ? { logStart: 1 } : { logEnd: 1 });
    this.push({ status: { logging: this.logging.status(this.uptimeMs) } });
  }

  #frameFor(port: Port, { values }: Row) {
    if (this.device.model.dense) return denseFrame(this.uptimeMs, this.channels, this.#sampling.held, false);
    if (!port.link.alwaysStreams) return sparseFrame(this.tick, this.channels, values, false);
    return sparseFrame(this.#bluetoothFrames, this.channels, values, this.#bluetoothFrames === 0);
  }
}
