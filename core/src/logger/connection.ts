import type { Clock } from '../base/clock.ts';
import { throwIfCancelled } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Stop, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Preferences } from '../storage/preferences.ts';
import { openClient, type LoggerClient } from './client.ts';
import { zeroCounts, type LinkCounts } from './counts.ts';
import { createKnownLoggers, fingerprintOf, isSameDevice, searchLinkPreference, type Device } from './devices.ts';
import type { Frame } from './frame.ts';
import { identify, type LoggerIdentity } from './identity.ts';
import { LinkError, problemOf, type LinkProblem } from './problems.ts';
import { createRetrySchedule, findOnlyLogger, onAbort } from './search.ts';
import type { LoggerStatus, Push } from './status.ts';
import { startStream, type StreamListener } from './stream.ts';
import type { GattCharacteristic, LinkKind, SearchingTransport } from './transport.ts';

export interface ConnectionPorts {
  transports: Partial<Record<LinkKind, SearchingTransport>>;
}

export interface ConnectionState {
  phase: 'searching' | 'connecting' | 'connected' | 'disconnected';
  /** The one that is connected, or being looked for. */
  device: Device | null;
  /** Set exactly while connected, and a new object for each connection. */
  logger: LoggerIdentity | null;
  /** Why the last try failed, or why a connected logger gives no values. */
  problem: LinkProblem | null;
  /** After a drop, when the last frame came, on the monotonic clock. */
  lastDataMs: number | null;
  /** The logger says that it is logging. */
  isLogging: boolean;
}

/** `request` and `send` reject unless connected. After a write, the channel list is read again by itself. */
export interface Connection extends Pick<LoggerClient, 'request' | 'send'> {
  state: Watched<ConnectionState>;
  /** Polled once a second while connected. */
  status: Watched<LoggerStatus | null>;
  onFrame: Subscribe<Frame>;
  onPush: Subscribe<Push>;
  /** Since the app started. */
  counts: Readonly<LinkCounts>;
  /** What was last learnt of a device, even if it has gone or never answered. */
  lastMet: Readonly<{ logger?: LoggerIdentity; characteristics?: GattCharacteristic[] }>;
  /** Keeps tries 5 s apart until it is stopped, as through a pit stop with the power off. */
  holdQuickRetries(): Stop;
  /** Looks for the last logger used or, with none, for the only one nearby. */
  start(): void;
  /** Keeps trying the device that the user picked, and remembers it once it answers. */
  connect(device: Device): void;
  setAutoConnect(device: Device, isOn: boolean): Promise<void>;
  forget(device: Device): Promise<void>;
  stop(): Promise<void>;
}

interface Needs extends ConnectionPorts {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
}

const IDLE: ConnectionState = {
  phase: 'disconnected',
  device: null,
  logger: null,
  problem: null,
  lastDataMs: null,
  isLogging: false,
};

export function createConnection({ transports, clock, faults, preferences }: Needs): Connection {
  const state = watched(IDLE);
  const status = watched<LoggerStatus | null>(null);
  const frames = createListeners<Frame>(faults.in('handling a frame'));
  const pushes = createListeners<Push>(faults.in('handling a message from the logger'));
  const counts = zeroCounts();
  const known = createKnownLoggers({ preferences, clock });
  const retries = createRetrySchedule(clock);
  let connected: LoggerClient | undefined;
  let lastDataMs: number | null = null;
  const lastMet = {};
  let task = { controller: new AbortController(), done: Promise.resolve() };

  const listener: StreamListener = {
    onFrame(frame) {
      lastDataMs = clock.monotonicMs();
      frames.emit(frame);
    },
    onPush: pushes.emit,
    onStatus: status.set,
    onLogging: (isLogging) => state.patch({ isLogging }),
    onProblem: (problem) => state.patch({ problem }),
  };

  /** Resolves when a link that worked has ended. */
  async function join(device: Device, acceptsAnyLogger: boolean, signal: AbortSignal) {
    const [transport, before, unreadableBefore] = [transports[device.link], known.find(device), counts.unreadableLines];
    if (!transport) throw new LinkError('unreachable');
    const client = await openClient({
      ...device,
      transport,
      clock,
      signal,
      counts,
      route: before?.route,
      onCharacteristics: (characteristics) => Object.assign(lastMet, { characteristics }),
    });
    const stopWatching = onAbort(signal, client.close);
    try {
      const logger = await identify(client).catch((error) => {
        // Joining a running stream tears one line.
        throw counts.unreadableLines > unreadableBefore + 1 ? new LinkError('unreadable') : error;
      });
      // Every logger has the same address on its own network.
      const isStranger = device.link === 'wifi' && before && before.fingerprint !== fingerprintOf(logger);
      if (isStranger && !acceptsAnyLogger) throw new LinkError('otherLogger');
      Object.assign(lastMet, { logger });
      state.patch({ phase: 'connecting', device, problem: null });
      await startStream(client, clock, counts, listener);
      throwIfCancelled(signal);
      connected = client;
      counts.connections++;
      known.remember(device, logger, client.route).catch(faults.in('remembering the logger'));
      state.patch({ phase: 'connected', logger });
      await client.closed;
      if (!signal.aborted) counts.drops++;
    } finally {
      connected = undefined;
      stopWatching();
      status.set(null);
      await client.close();
    }
  }

  async function keepJoined(target: Device | LinkKind, isPicked: boolean, signal: AbortSignal) {
    retries.restart();
    while (!signal.aborted) {
      const triedMs = clock.monotonicMs();
      let problem: LinkProblem | null = null;
      try {
        const device = typeof target === 'string' ? await findDevice(target, signal) : target;
        if (device) {
          await join(device, isPicked, signal);
          [target, isPicked] = [device, false];
          retries.restart();
        }
      } catch (error) {
        problem = problemOf(error);
        if (!signal.aborted) faults.in('connecting')(error);
      }
      if (!signal.aborted) state.patch({ phase: 'searching', logger: null, isLogging: false, problem, lastDataMs });
      await retries.waitAfter(triedMs, signal);
    }
  }

  async function findDevice(link: LinkKind, signal: AbortSignal): Promise<Device | undefined> {
    const found = await findOnlyLogger(transports[link]!, clock, signal);
    throwIfCancelled(signal);
    return found && { link, address: found.address, name: found.name };
  }

  /** The old task lets go of its link before the new one starts. */
  function switchTo(first: Partial<ConnectionState>, work?: (signal: AbortSignal) => Promise<void>) {
    task.controller.abort();
    const controller = new AbortController();
    const done = task.done.then(() => {
      state.set({ ...IDLE, ...first });
      return work?.(controller.signal);
    });
    task = { controller, done: done.catch(faults.in('connecting')) };
    return task.done;
  }

  function start() {
    const [last, link] = [known.last(), preferences.get(searchLinkPreference)];
    if (last && transports[last.link]) {
      if (last.autoConnect)
        void switchTo({ phase: 'searching', device: last }, (signal) => keepJoined(last, false, signal));
    } else if (link && transports[link]) {
      void switchTo({ phase: 'searching' }, (signal) => keepJoined(link, false, signal));
    }
  }

  function client() {
    if (!connected) throw new LinkError('lost');
    return connected;
  }

  return {
    state,
    status,
    counts,
    onFrame: frames.subscribe,
    onPush: pushes.subscribe,
    request: async (...request) => client().request(...request),
    send: async (name, body) => client().send(name, body),
    lastMet,
    holdQuickRetries: retries.holdQuick,
    start,
    connect({ link, address, name }) {
      const device = { link, address, name };
      void switchTo({ phase: 'connecting', device }, (signal) => keepJoined(device, true, signal));
    },
    setAutoConnect: known.setAutoConnect,
    async forget(device) {
      if (isSameDevice(device, state.get().device)) await switchTo(IDLE);
      await known.forget(device);
    },
    stop: () => switchTo(IDLE),
  };
}
