import { chunk, orderBy, uniqBy } from 'es-toolkit';
import { watched } from '../../base/watched.ts';
import { createRedial } from '../../links/redial.ts';
import { apiOf, type ApiPorts } from '../../ourServer/api.ts';
import { askForLink } from '../links.ts';
import { ACKNOWLEDGED_AT_A_TIME, type CatchUp, type WallEvent } from '../wire/downlink.ts';
import type { Order, SentOrder } from '../wire/orders.ts';
import { CLOSE_CODES, DEAD_AFTER_MS, dial, type Closure, type OpenSocket, type Credentials } from '../wire/socket.ts';
import { wallLink, type LinkRole } from '../wire/team.ts';
import { archiveOf } from './archive.ts';
import { watchOfficialTiming } from './official.ts';
import { watchCar, type WatchedCar } from './watchedCar.ts';

const RETRY = { firstMs: 500, longestMs: 5000 };
const STEP_MS = 250;
const ORDERS_KEPT = 200;

/** `sentMs` is on this device's monotonic clock. */
export type WallOrder = Omit<SentOrder, 'ageMs'> & { sentMs: number };

export interface WallState {
  phase: 'connecting' | 'open' | 'lost' | 'revoked';
  problem: string | null;
  /** Null until the server has answered once. `isFull` is said of its space on the server. */
  team: { name: string; role: LinkRole; cars: readonly WatchedCar[]; isFull: boolean } | null;
  /** Newest first. */
  orders: readonly WallOrder[];
}

/** A team's pit wall, as one link sees it. It dials again by itself, and then catches up. */
export function createPitWall(ports: ApiPorts & { openSocket: OpenSocket }, credentials: Credentials) {
  const { clock } = ports;
  const state = watched<WallState>({ phase: 'connecting', problem: null, team: null, orders: [] });
  const call = apiOf(ports, credentials);
  const archive = archiveOf(call);
  const official = watchOfficialTiming(clock, call);
  const redial = createRedial(clock, RETRY);
  /** Goes into the log with each change to a race. */
  const crewName = watched('');
  const racePorts = { clock, call, crewName: crewName.get, catchUp };
  let socket: ReturnType<typeof dial> | undefined;
  let heardMs = 0;
  let traced: readonly WatchedCar[] = [];
  let viewerToken: string | undefined;

  function onClose({ code, reason }: Closure = {}) {
    if (!socket) return;
    socket.close();
    socket = undefined;
    redial.failed();
    if (code === CLOSE_CODES.revoked) state.set({ phase: 'revoked', problem: null, team: null, orders: [] });
    else state.patch({ phase: 'lost', problem: reason || null });
  }

  function withOrders(sent: SentOrder[], known: readonly WallOrder[]) {
    const fresh = sent.map(({ ageMs, ...order }) => ({ ...order, sentMs: clock.monotonicMs() - ageMs }));
    const all = uniqBy([...fresh, ...known], ({ id }) => id);
    return orderBy(all, ['sentMs'], ['desc']).slice(0, ORDERS_KEPT);
  }

  /** In one message, however many cars there are. */
  function catchUp() {
    const { phase, team } = state.get();
    if (phase !== 'open' || !team) return;
    const pages = team.cars.flatMap((car) => car.pagesToCatchUp());
    const races = team.cars.flatMap((car) => car.race.sync.toCatchUp());
    const traces = traced.some((car) => car.lacksTraces()) ? traced.flatMap((car) => car.tracesToCatchUp()) : undefined;
    if (pages.length + races.length > 0 || traces)
      socket?.send(JSON.stringify({ pages, traces, ...(races.length > 0 && { races }) } satisfies CatchUp));
  }

  function onMessage(event: WallEvent) {
    heardMs = clock.monotonicMs();
    take(event);
    catchUp();
    official.step();
  }

  function take(event: WallEvent) {
    const { team, orders } = state.get();
    if (event.type === 'order') return state.patch({ orders: withOrders([event.sent], orders) });
    if (event.type === 'quota') return state.patch({ team: team && { ...team, isFull: event.isFull } });
    if (event.type === 'official') return official.hear(event);
    if (event.type !== 'snapshot') return team?.cars.forEach((car) => car.take(event));

    redial.reset();
    official.meet(event.official);
    const cars = event.cars.map((listed) => {
      const car = team?.cars.find(({ id }) => id === listed.id) ?? watchCar(racePorts, listed);
      car.takeSnapshot(listed);
      return car;
    });
    const { teamName: name, role, isFull } = event;
    state.set({
      phase: 'open',
      problem: null,
      team: { name, role, cars, isFull },
      orders: withOrders(event.orders, []),
    });
  }

  function step() {
    for (const car of state.get().team?.cars ?? []) car.race.step();
    if (clock.monotonicMs() - heardMs > DEAD_AFTER_MS) onClose();
    if (socket) official.step();
    if (socket || !redial.isDue() || state.get().phase === 'revoked') return;
    heardMs = clock.monotonicMs();
    socket = dial(ports.openSocket, credentials, '/api/wall', { onMessage, onClose });
  }

  return {
    state,
    archive,
    crewName,
    official,
    /** Gives the way to stop. */
    connect() {
      const stopSteps = clock.every(STEP_MS, step);
      step();
      return () => {
        stopSteps();
        onClose();
      };
    },
    /** The one or two cars whose traces are kept whole. The others have only what came live. */
    trace(...cars: WatchedCar[]) {
      for (const car of cars) if (!traced.includes(car)) car.missTraces();
      traced = cars;
      catchUp();
    },
    /** Silences what is sounding for a car: here at once, and with a crew link on every wall of the team. */
    async acknowledge(car: WatchedCar) {
      const ids = car.sounding.alarms.get().map(({ id }) => id);
      car.sounding.settle(ids);
      if (state.get().team?.role !== 'crew') return;
      for (const alarmIds of chunk(ids, ACKNOWLEDGED_AT_A_TIME))
        await call('POST', `cars/${car.id}/acknowledgements`, { alarmIds });
    },
    send: (carId: string, order: Order) => call<SentOrder>('POST', `cars/${carId}/orders`, order),
    cutOffPhone: (carId: string) => call('DELETE', `cars/${carId}/token`),
    deleteCar: (carId: string) => call('DELETE', `cars/${carId}`),
    /** A link that can only watch, whichever kind this wall was opened with. */
    async viewerLink() {
      if (state.get().team?.role === 'viewer') return { url: wallLink(credentials.serverUrl, credentials.token) };
      const link = await askForLink(ports, credentials, 'viewer', { known: viewerToken });
      viewerToken = link.token;
      return link;
    },
  };
}

export type PitWall = ReturnType<typeof createPitWall>;
