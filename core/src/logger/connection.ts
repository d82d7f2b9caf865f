import { throwIfCancelled } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Stop, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import { isSameDevice, type Device } from '../links/device.ts';
import { createOneTask } from '../links/oneTask.ts';
import { LinkError, problemOf, type LinkProblem } from '../links/problems.ts';
import { createRetrySchedule } from '../links/retries.ts';
import type { LinkKind, Transports } from '../links/transport.ts';
import type { Frame, SourceState } from '../sources/source.ts';
import type { LoggerClient } from './client.ts';
import { zeroCounts, type LinkCounts } from './counts.ts';
import { createKnownLoggers, searchLinkPreference, type KnownLoggerNeeds } from './devices.ts';
import type { LoggerIdentity } from './identity.ts';
import { meet, type LastMet } from './meet.ts';
import { findOnlyLogger } from './search.ts';
import type { LoggerStatus, Push } from './status.ts';
import { startStream, type Stream, type StreamListener } from './stream.ts';
import { hasLoggerName } from './wantedLogger.ts';

export interface ConnectionPorts {
  transports: Transports;
}

export interface ConnectionState extends SourceState {
  /** The one that is connected, or being looked for. */
  device: Device | null;
  /** Set exactly while connected, and a new object for each connection. */
  logger: LoggerIdentity | null;
  /** Why the last try failed, or why a connected logger gives no values. */
  problem: LinkProblem | null;
  /** After a drop, when the last frame came, on the monotonic clock. */
  lastDataMs: number | null;
  /** The stream's rate, while the logger's Wi-Fi cannot carry the full one. */
  slowedToHz: number | null;
}

/** `request` and `send` reject unless connected. After a write, the channel list is read again by itself. */
export interface Connection extends Pick<LoggerClient, 'request' | 'send'>, Stream {
  state: Watched<ConnectionState>;
  /** Polled once a second while connected, and less often while slowed. */
  status: Watched<LoggerStatus | null>;
  onFrame: Subscribe<Frame>;
  onPush: Subscribe<Push>;
  /** A logger has said who it is, and has yet to give a frame. */
  onMet: Subscribe<LoggerIdentity>;
  /** Since the app started. */
  counts: Readonly<LinkCounts>;
  lastMet: Readonly<LastMet>;
  /** Keeps tries 5 s apart until it is stopped, as through a pit stop with the power off. */
  holdQuickRetries(): Stop;
  /** Looks for the current car's last logger or, if none at all is known, for the only one nearby. */
  start(): void;
  /** Keeps trying the device that the user picked, and remembers it once it answers. */
  connect(device: Device): void;
  setAutoConnect(device: Device, isOn: boolean): Promise<void>;
  forget(device: Device): Promise<void>;
  stop(): Promise<void>;
}

interface Needs extends ConnectionPorts, KnownLoggerNeeds {
  faults: Faults;
}

const IDLE: ConnectionState = {
  phase: 'disconnected',
  device: null,
  logger: null,
  problem: null,
  lastDataMs: null,
  slowedToHz: null,
  isLogging: false,
};

export function createConnection(needs: Needs): Connection {
  const { transports, clock, faults, preferences } = needs;
  const state = watched(IDLE);
  const status = watched<LoggerStatus | null>(null);
  const frames = createListeners<Frame>(faults.in('handling a frame'));
  const pushes = createListeners<Push>(faults.in('handling a message from the logger'));
  const meetings = createListeners<LoggerIdentity>(faults.in('meeting a logger'));
  const counts = zeroCounts();
  const known = createKnownLoggers(needs);
  const retries = createRetrySchedule(clock);
  let connected: (LoggerClient & Stream) | undefined;
  let lastDataMs: number | null = null;
  const lastMet: LastMet = {};
  const instead = createOneTask(faults.in('connecting'));

  const listener: StreamListener = {
    onFrame(frame) {
      lastDataMs = clock.monotonicMs();
      frames.emit(frame);
    },
    onPush: pushes.emit,
    onStatus: status.set,
    onLogging: (isLogging) => state.patch({ isLogging }),
    onSlowed: (slowedToHz) => state.patch({ slowedToHz }),
    onProblem: (problem) => state.patch({ problem }),
  };

  const searchOn = (problem: LinkProblem | null) =>
    state.patch({ phase: 'searching', logger: null, isLogging: false, slowedToHz: null, problem, lastDataMs });

  /** Resolves when a link that worked has ended. */
  async function join(device: Device, isPicked: boolean, signal: AbortSignal) {
    const { client, logger } = await meet({
      ...needs,
      counts,
      lastMet,
      device,
      known: known.find(device),
      isExpected: known.isExpected,
      isPicked,
      signal,
      onWaiting: () => searchOn('unreachable'),
    });
    try {
      throwIfCancelled(signal);
      state.patch({ phase: 'connecting', device, problem: null });
      meetings.emit(logger);
      const stream = await startStream({ client, link: device.link, logger, clock, counts, listener });
      throwIfCancelled(signal);
      connected = { ...client, ...stream };
      counts.connections++;
      known.remember(device, logger, client.route).catch(faults.in('remembering the logger'));
      state.patch({ phase: 'connected', logger });
      await client.closed;
      if (!signal.aborted) counts.drops++;
    } finally {
      connected = undefined;
      status.set(null);
      await client.close();
    }
  }

  async function keepJoined(link: LinkKind, wanted: Device | null, isPicked: boolean, signal: AbortSignal) {
    retries.restart();
    while (!signal.aborted) {
      const triedMs = clock.monotonicMs();
      let problem: LinkProblem | null = null;
      try {
        const device = wanted ?? (await findOnlyLogger(link, transports[link]!, clock, signal));
        if (device) {
          await join(device, isPicked, signal);
          [wanted, isPicked] = [device, false];
          retries.restart();
        }
      } catch (error) {
        problem = problemOf(error);
        if (!signal.aborted) faults.in('connecting')(error);
      }
      if (signal.aborted) return;
      // Someone's watch or headset is not probed over and over.
      if (problem === 'notALogger' && wanted && !hasLoggerName(wanted.name)) return state.set({ ...IDLE, problem });
      searchOn(problem);
      await retries.waitAfter(triedMs, transports[link]!, signal);
    }
  }

  const switchTo = (first: Partial<ConnectionState>, work?: (signal: AbortSignal) => Promise<void>) =>
    instead(async (signal) => {
      state.set({ ...IDLE, ...first });
      await work?.(signal);
    });

  function seek(link: LinkKind, device: Device | null, isPicked = false) {
    const phase = isPicked ? 'connecting' : 'searching';
    void switchTo({ phase, device }, (signal) => keepJoined(link, device, isPicked, signal));
  }

  function start() {
    const reachable = known.all().filter((each) => transports[each.link]);
    const [last, link] = [reachable.find(known.isInThisCar), preferences.get(searchLinkPreference)];
    if (last?.autoConnect) seek(last.link, last);
    if (reachable.length === 0 && link && transports[link]) seek(link, null);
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
    onMet: meetings.subscribe,
    request: async (...request) => client().request(...request),
    send: async (name, body) => client().send(name, body),
    withoutSamples: async (work) => client().withoutSamples(work),
    lastMet,
    holdQuickRetries: retries.holdQuick,
    start,
    connect: ({ link, address, name }) => seek(link, { link, address, name }, true),
    setAutoConnect: known.setAutoConnect,
    async forget(device) {
      if (isSameDevice(device, state.get().device)) await switchTo(IDLE);
      await known.forget(device);
    },
    stop: () => switchTo(IDLE),
  };
}
