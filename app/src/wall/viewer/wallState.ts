import type { OfficialState } from '@rtd/core/official/follower';
import type { PitWall, WallState } from '@rtd/core/wall/viewer/pitWall';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import type { Services } from '../../platform/ports/services';
import { changed, mirror, type LiveState, type Store } from '../../state/live';
import { latestOf } from '../../state/mirrorCockpit';

declare module '../../state/live' {
  interface LiveState {
    /** These are absent in the car. */
    officialTiming: OfficialState;
    isSoundBlocked?: boolean;
    pitWall: WallState;
    watchedCars: Record<string, CarNow>;
  }
}

const carNow = (car: WatchedCar) => ({
  state: car.state.get(),
  sounding: car.sounding.alarms.get(),
  latest: latestOf(car.readings),
  nowMs: car.nowMs(),
  sampleAgeMs: car.sampleAgeMs(),
  deltaMs: car.deltaMs(),
  isFresh: car.isFresh(),
  isPhoneHeard: car.isPhoneHeard(),
});

export type CarNow = ReturnType<typeof carNow>;

const TICK_MS = 200;

/** The team and its cars are copied together, so that no car is listed without its state. */
export function mirrorPitWall(store: Store, wall: PitWall, { clock, openSiren }: Services) {
  const followed = new WeakSet<WatchedCar>();
  function copy() {
    const pitWall = wall.state.get();
    const cars = pitWall.team?.cars ?? [];
    for (const car of cars) {
      if (!followed.has(car)) for (const part of [car.state, car.sounding.alarms]) part.subscribe(copy);
      followed.add(car);
    }
    const watchedCars = Object.fromEntries(cars.map((car) => [car.id, carNow(car)]));
    store.dispatch(changed({ pitWall, watchedCars, monotonicMs: clock.monotonicMs() }));
  }
  mirror(store, { officialTiming: wall.official.state });
  if (openSiren) mirror(store, { isSoundBlocked: openSiren().isBlocked });
  wall.state.subscribe(copy);
  clock.every(TICK_MS, copy);
  copy();
}

/** A selector for `useLive`. */
export const ofCar =
  <T>({ id }: WatchedCar, select: (car: CarNow) => T) =>
  (state: LiveState) =>
    select(state.watchedCars[id]);

export const stateOf = (car: WatchedCar) => ofCar(car, ({ state }) => state);

/** The car's session clock. NaN until the car has been heard. */
export const clockOfCar = (car: WatchedCar) => ofCar(car, ({ nowMs }) => nowMs);
