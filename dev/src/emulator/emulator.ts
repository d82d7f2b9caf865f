import { clockOf, type Clock } from '@rtd/core/base/clock';
import { UserError } from '@rtd/core/base/errors';
import { createListeners, type Stop } from '@rtd/core/base/listeners';
import { simulatedCar } from '../car/car.ts';
import { commandsOf } from './commands/index.ts';
import { faultControls, Faults } from './faults.ts';
import { Logger, type Device } from './logger.ts';
import { MODELS, type Model, type ModelId } from './models.ts';
import { LINKS, Port, type LinkKind, type Pipe, type PipeListener } from './port.ts';
import type { CanFrame } from './sensing/senses.ts';
import { factoryFlash } from './settings/factory.ts';
import type { Source } from './sources/source.ts';
import { WorldTime } from './time.ts';

export interface EmulatorOptions {
  /** The real one by default. */
  clock?: Clock;
  model?: ModelId;
  /** `simulatedCar()` by default; or `replay(…)`, `scripted(…)`, `wiredTo(…)`. */
  source?: Source;
  /** Starts as the logger left the factory, not set up for the car. */
  factorySettings?: boolean;
  /** Emulated seconds for each second of the clock. */
  speed?: number;
  /** In place of `clock` and `speed`, where other devices share the car. */
  time?: WorldTime;
  switchedOff?: boolean;
  serial?: string;
  firmware?: string;
  /** The longest request taken, in place of the link's own limit. */
  receiveBufferBytes?: number;
  /** Cuts what is sent into pieces of this size. */
  pieceBytes?: number;
  /** How often due frames are sent. A long run on a test clock is faster with fewer, larger batches. */
  batchMs?: number;
}

type Request = Parameters<Device['onRequest']>[0];

const REQUESTS_KEPT = 2000;

/** A logger with its power switch and its sockets. */
class Unit {
  /** The latest requests received, oldest first. */
  readonly requests: Request[] = [];
  readonly #requested = createListeners<Request>();
  /** Called before a request takes effect. Dropping the links or the power there loses the request. */
  readonly onRequest = this.#requested.subscribe;
  readonly #device: Device;
  readonly #batchMs: number;
  #running?: { logger: Logger; stopSending: Stop };

  constructor(options: EmulatorOptions, faults: Faults) {
    const model: Model = MODELS[options.model ?? 'pro-mk3'];
    const { source = simulatedCar(), serial = 'EMULATED0000000000000111', firmware = model.firmware } = options;
    const flash = factoryFlash(model, serial);
    if (!options.factorySettings) source.setUp?.(flash.settings, model);
    this.#batchMs = options.batchMs ?? 20;
    this.#device = {
      ...{ model, serial, firmware, flash, source, faults, framesSent: 0, crashes: 0, overruns: 0 },
      receiveBufferBytes: options.receiveBufferBytes,
      pieceBytes: options.pieceBytes,
      commands: commandsOf(model),
      time: options.time ?? new WorldTime(options.clock ?? clockOf(globalThis), options.speed ?? 1),
      restart: () => this.powerCycle(),
      onRequest: (request) => {
        if (this.requests.push(request) > REQUESTS_KEPT) this.requests.shift();
        this.#requested.emit(request);
      },
    };
    if (!options.switchedOff) this.start();
  }

  get name() {
    return this.#device.model.displayName;
  }

  get isOn() {
    return this.#running !== undefined;
  }

  /** Whole streamed frames, over all links. */
  get framesSent() {
    return this.#device.framesSent;
  }

  /** How often a setting has brought the firmware down. It restarts each time. */
  get crashes() {
    return this.#device.crashes;
  }

  /** How often channels were added under a stream that could have been stopped. */
  get overruns() {
    return this.#device.overruns;
  }

  /** Emulated time since a client first streamed. */
  get driveMs() {
    return this.#device.time.driveMsAt(this.#device.time.nowMs());
  }

  /** Throws when the logger is off or the link has no room for another client. */
  connect(kind: LinkKind, listener: PipeListener): Pipe {
    const logger = this.#logger;
    const clients = [...logger.ports].filter(({ link }) => link === LINKS[kind]);
    if (clients.length >= LINKS[kind].clients) throw new UserError(`The logger takes no more ${kind} clients.`);
    const port = new Port(logger, kind, listener);
    logger.ports.add(port);
    return port;
  }

  start() {
    if (this.#running) return;
    const logger = new Logger(this.#device);
    const stopSending = this.#device.time.clock.every(this.#batchMs, () => {
      logger.catchUp();
      for (const port of logger.ports) port.flush();
    });
    this.#running = { logger, stopSending };
  }

  /** Cuts the power. Settings that were not flashed are lost. */
  stop() {
    const running = this.#running;
    this.#running = undefined;
    running?.stopSending();
    for (const port of running?.logger.ports ?? []) port.drop();
  }

  /** Takes the samples that are due. Nothing else may move the car on before it has. */
  catchUp() {
    this.#running?.logger.catchUp();
  }

  powerCycle() {
    this.stop();
    this.start();
  }

  dropLinks() {
    for (const port of [...(this.#running?.logger.ports ?? [])]) port.drop();
  }

  /** At 0 time stands still: links stay open and requests are answered, but no frame comes. */
  setSpeed(speed: number) {
    this.#device.time.setSpeed(speed);
  }

  /** Restarts with another version. As on a real logger, a new major or minor number erases the settings. */
  updateFirmware(version: string) {
    const device = this.#device;
    const series = (firmware: string) => firmware.split('.', 2).join();
    if (series(version) !== series(device.firmware)) device.flash = factoryFlash(device.model, device.serial);
    device.firmware = version;
    this.powerCycle();
  }

  /** Presses a shift light's button and lets it go. */
  pressButton(id = 0) {
    for (const state of [1, 0]) this.push({ button: { id, state } });
  }

  /** Sends a message to every streaming client, such as `{ alertmessage: { message, id, priority } }`. */
  push(message: object) {
    this.#logger.push(message);
  }

  putOnCanBus(...frames: CanFrame[]) {
    const { bus, uptimeMs } = this.#logger;
    for (const frame of frames) bus.hear(frame, uptimeMs);
  }

  /** Sends these bytes to every client as they are. */
  sendRaw(bytes: Uint8Array | string) {
    for (const port of this.#logger.ports) port.send(Buffer.from(bytes).toString('latin1'));
  }

  /** The running firmware, brought up to the present. */
  get #logger() {
    if (!this.#running) throw new UserError('The logger is switched off.');
    this.#running.logger.catchUp();
    return this.#running.logger;
  }
}

export function createEmulator(options: EmulatorOptions = {}) {
  const faults = new Faults();
  return Object.assign(new Unit(options, faults), faultControls(faults));
}

export type Emulator = ReturnType<typeof createEmulator>;
