/** Official timing beside one car's own record, on a pit wall. */
import { maxBy } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { entering } from '../../database/entry.ts';
import { checkClock } from '../../official/clockCheck.ts';
import { feedFlagOf, type OfficialState } from '../../official/follower.ts';
import { entrantOf } from '../../official/meeting.ts';
import { officialLapsOf } from '../../official/word.ts';
import { flagChanges, type Flag, type FlagChange } from '../../race/flags.ts';
import { checkLaps } from '../../race/officialLaps.ts';
import { racePreference } from '../../race/rules.ts';
import type { WatchedCar } from './watchedCar.ts';

/** A moment of the feed's timeline, on the car's session clock. */
const onCarClock = (
  { meeting, heardMs }: OfficialState,
  car: WatchedCar,
  monotonicMs: number,
  atMs = meeting.timeline.nowMs,
) => car.race.nowMs() - (monotonicMs - (heardMs ?? -Infinity)) + atMs - meeting.timeline.nowMs;

/** The feed's if it is fresh, or else what the crew has said since the feed last gave one. */
export function flagFor(
  official: OfficialState,
  car: WatchedCar,
  monotonicMs: number,
): Pick<FlagChange, 'flag' | 'by'> | null {
  const flag = feedFlagOf(official, monotonicMs);
  if (flag) return { flag, by: 'feed' };
  if (!car.state.get().status?.session) return null;
  const last = official.meeting.timeline.flags.at(-1);
  const sinceMs = onCarClock(
    official,
    car,
    monotonicMs,
    last?.flag === 'none' ? last.fromMs : last ? undefined : -Infinity,
  );
  // One with a key is the car's own note that it could not hear the crew.
  const said = car.race
    .record()
    .entries.flagChanges.filter(({ by, key, atMs }) => by === 'crew' && !key && atMs > sinceMs);
  const latest = maxBy(said, ({ atMs }) => atMs);
  return latest && latest.flag !== 'none' ? { flag: latest.flag, by: 'crew' } : null;
}

/** For the crew, with no feed. One flag flies for all the team's cars. */
export async function setFlagByHand(cars: readonly WatchedCar[], flag: Flag) {
  const running = cars.filter((car) => car.state.get().status?.session);
  if (running.length === 0) throw new UserError('No car has a session to keep the flag in. One begins when it moves.');
  await Promise.all(
    running.map((car) => car.race.correct((_record, atMs) => [entering(flagChanges, { atMs, flag, by: 'crew' })])),
  );
}

export function clockCheckFor(official: OfficialState, car: WatchedCar, monotonicMs: number) {
  if (!official.run || !feedFlagOf(official, monotonicMs)) return undefined;
  const { lengthMin } = car.race.settings.get(racePreference);
  const ours = car.state.get().race.state.race;
  return checkClock(official.run, onCarClock(official, car, monotonicMs), ours, lengthMin && 60_000 * lengthMin);
}

export function lapCheckFor(official: OfficialState, car: WatchedCar, monotonicMs: number) {
  const { meeting, run } = official;
  const ours = run && entrantOf(meeting, run, car);
  const shiftMs = onCarClock(official, car, monotonicMs, 0);
  const laps = ours ? officialLapsOf(run, ours).map((lap) => ({ ...lap, atMs: lap.atMs + shiftMs })) : [];
  return checkLaps(laps, car.state.get().record.laps);
}
