import { noop } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { CREW_CHECK_MS, type OfficialInCar } from '../../official/inCar.ts';
import type { ServerLink } from './serverLink.ts';

export interface OfficialWordNeeds {
  clock: Clock;
  official: Pick<OfficialInCar, 'takeWord' | 'noteServer' | 'heedsCrew'>;
}

/** The server only says that it has news, and the car asks for it. So nothing piles up in a stalled link. */
export function askForOfficialWord({ clock, official }: OfficialWordNeeds) {
  let hasNews = false;
  let isAsking = false;
  return {
    noteNews: () => void (hasNews = true),
    step(link: ServerLink) {
      const askedMs = clock.monotonicMs();
      official.noteServer(link.answeredMs());
      const isTooQuiet = () => askedMs - link.answeredMs() >= CREW_CHECK_MS && official.heedsCrew();
      if (isAsking || !(hasNews || isTooQuiet())) return;
      [hasNews, isAsking] = [false, true];
      void link
        .ask({ type: 'official' })
        .finally(() => (isAsking = false))
        .then((word) => official.takeWord(word, askedMs), noop);
    },
    isIdle: () => !hasNews && !isAsking,
  };
}
