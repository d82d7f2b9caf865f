import { once } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import { createListeners, type Stop } from '../../base/listeners.ts';
import { watched } from '../../base/watched.ts';
import type { Preferences } from '../../database/preferences.ts';
import { deviceSchema, isSameDevice, type Device } from '../../links/device.ts';
import { Unrecognised } from '../../links/gatt.ts';
import { createOneTask } from '../../links/oneTask.ts';
import { inTimeToOpen } from '../../links/openLink.ts';
import { problemOf, type LinkProblem } from '../../links/problems.ts';
import { createRetrySchedule } from '../../links/retries.ts';
import { onAbort } from '../../links/signals.ts';
import type { Transports } from '../../links/transport.ts';
import type { CarSource, Frame, SourceState } from '../../sources/source.ts';
import { pairingsPreference, slotOf, type Pairing } from './pairings.ts';
import { zeroPackets, type DeviceKind, type Protocol } from './protocol.ts';

export interface LinkedSource extends CarSource {
  /** Keeps trying the device that the user picked, and makes it the car's once it answers. */
  connect(device: Device): void;
  forget(): Promise<void>;
  holdQuickRetries(): Stop;
}

export interface LinkedNeeds {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
  transports: Transports;
}

const UNLINKED = { battery: null, advice: null };
const IDLE: SourceState = { ...UNLINKED, phase: 'disconnected', isLogging: false, device: null, problem: null };

/** Keeps a link to the car's own device of one kind. It joins none unasked: the next garage has one too. */
export function createLinkedSource(kind: DeviceKind, protocol: Protocol, needs: LinkedNeeds): LinkedSource {
  const { clock, faults, preferences, transports } = needs;
  const { carId } = preferences;
  const state = watched(IDLE);
  const frames = createListeners<Frame>(faults.in('handling a frame'));
  const counts = zeroPackets();
  const follow = protocol.create({ counts, onFrame: frames.emit, report: state.patch }, clock);
  const retries = createRetrySchedule(clock);
  const instead = createOneTask(faults.in('connecting'));
  let stopFollowingCar: Stop | undefined;

  const slot = () => ({ carId: carId.get(), kind });
  const paired = () => preferences.get(pairingsPreference).find((each) => slotOf(each) === slotOf(slot()));
  const othersThan = (own: ReturnType<typeof slot>) =>
    preferences.get(pairingsPreference).filter((each) => slotOf(each) !== slotOf(own));
  const searchOn = (problem: LinkProblem | null) => state.patch({ ...UNLINKED, phase: 'searching', problem });

  /** Resolves when the link has ended. */
  async function join(pairing: Pairing, signal: AbortSignal, onMet: (route?: string) => void) {
    const { link: over, address, name, route, baudRate } = pairing;
    const transport = transports[over]!;
    const bytes = createListeners<Uint8Array>(faults.in('reading a device'));
    const ended = new AbortController();
    const listener = { onBytes: bytes.emit, onClosed: () => ended.abort(), onWaiting: () => searchOn('unreachable') };
    const wanted = baudRate ? { ...protocol.wanted, serial: { baudRate } } : protocol.wanted;
    const link = await inTimeToOpen(transport, clock, signal, (opening) =>
      transport.open(address, listener, opening, wanted, route),
    );
    const stopWatching = onAbort(signal, link.close);
    try {
      const onRecognised = once(() => onMet(link.route));
      await follow({
        deviceName: name,
        onBytes: bytes.subscribe,
        write: link.write,
        onRecognised,
        signal: ended.signal,
      });
    } finally {
      stopWatching();
      await link.close();
    }
  }

  function withNextBaudRate(pairing: Pairing): Pairing {
    const { baudRates } = protocol;
    if (pairing.link !== 'serial' || !baudRates) return pairing;
    return { ...pairing, baudRate: baudRates[(baudRates.indexOf(pairing.baudRate ?? 0) + 1) % baudRates.length] };
  }

  async function keepJoined(first: Pairing, signal: AbortSignal) {
    let pairing = first.baudRate ? first : withNextBaudRate(first);
    retries.restart();
    while (!signal.aborted) {
      const [tried, triedMs] = [pairing, clock.monotonicMs()];
      let problem: LinkProblem | null = null;
      try {
        await join(pairing, signal, (route) => {
          pairing = { ...tried, route };
          state.patch({ phase: 'connected', problem: null });
          preferences.set(pairingsPreference, [...othersThan(pairing), pairing]).catch(faults.in('pairing'));
        });
      } catch (error) {
        problem = error instanceof Unrecognised ? 'unrecognised' : problemOf(error);
        if (!signal.aborted) faults.in(`connecting to ${kind}`)(error);
      }
      if (signal.aborted) return;
      const isOnlyOff = problem === 'unreachable' || (problem === 'silent' && pairing.baudRate === paired()?.baudRate);
      if (pairing !== tried) retries.restart();
      else if (!isOnlyOff) pairing = withNextBaudRate(pairing);
      // Someone's watch or headset is not probed over and over.
      const isStranger = !isSameDevice(pairing, paired() ?? null) && !protocol.wanted.isItsName?.(pairing.name);
      if (problem === 'unrecognised' && isStranger) return state.set({ ...IDLE, problem });
      searchOn(problem);
      await retries.waitAfter(triedMs, transports[pairing.link]!, signal);
    }
  }

  function seek(pairing: Pairing | undefined, phase: 'searching' | 'connecting') {
    return instead(async (signal) => {
      if (!pairing || !transports[pairing.link]) return state.set(IDLE);
      state.set({ ...IDLE, phase, device: deviceSchema.parse(pairing) });
      await keepJoined(pairing, signal);
    });
  }

  const seekOwn = () => void seek(paired(), 'searching');
  const letGo = () => instead(async () => state.set(IDLE));

  return {
    id: kind,
    state,
    onFrame: frames.subscribe,
    passedOver: () => counts.passedOver,
    holdQuickRetries: retries.holdQuick,
    start() {
      stopFollowingCar = carId.subscribe(seekOwn);
      seekOwn();
    },
    stop() {
      stopFollowingCar?.();
      return letGo();
    },
    connect(device) {
      const own = paired();
      void seek(own && isSameDevice(own, device) ? own : { ...deviceSchema.parse(device), ...slot() }, 'connecting');
    },
    async forget() {
      const own = slot();
      await letGo();
      await preferences.set(pairingsPreference, othersThan(own));
    },
  };
}
