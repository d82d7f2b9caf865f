import type { Clock } from '../../base/clock.ts';
import { createRedial } from '../../links/redial.ts';
import { feedFlagOf, followMeeting } from '../../official/follower.ts';
import { entrantOf, type Choice, type EntrantKey, type TeamCar } from '../../official/meeting.ts';
import type { Api } from '../../ourServer/api.ts';

/** Official timing, as a pit wall has it. */
export function watchOfficialTiming(clock: Clock, call: Api) {
  const follower = followMeeting(clock, (count) => call('GET', `official?after=${count}`));
  const { state, hear, meet, isBehind } = follower;
  const retry = createRedial(clock, { firstMs: 500, longestMs: 10_000 });
  let isAsking = false;

  return {
    ...{ state, hear, meet, isBehind },
    step() {
      if (isAsking || !isBehind() || !retry.isDue()) return;
      isAsking = true;
      void follower
        .catchUp()
        .then(retry.reset, retry.failed)
        .finally(() => (isAsking = false));
    },
    flag: () => feedFlagOf(state.get(), clock.monotonicMs()),
    entrantOf(car: TeamCar) {
      const { meeting, run } = state.get();
      return run ? entrantOf(meeting, run, car) : undefined;
    },
    /** For the crew. */
    choose: ({ id }: TeamCar, role: Choice['role'], { reg, number }: EntrantKey) =>
      call('POST', `cars/${id}/entrants`, { role, entrant: { reg, number } } satisfies Choice),
  };
}
