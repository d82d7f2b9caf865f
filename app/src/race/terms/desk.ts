import type { StopEditor } from '@rtd/core/engine/editing/stopEditor';
import type { Crew } from '@rtd/core/engine/live/crew';
import type { SessionRecord } from '@rtd/core/engine/results';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import type { RaceState } from '@rtd/core/race/raceStatus';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { use } from 'react';
import { useRouter, type Router } from '../../navigation/routes';
import { carriedContext } from '../../state/carried';
import { useCockpit } from '../../state/contexts';
import { useLive, type LiveState } from '../../state/live';

export const RACE_PAGES = ['Race', 'RacePlan', 'RaceSettings', 'PitRules', 'RaceReport'] as const;
export type RacePage = (typeof RACE_PAGES)[number];

type Selector<T> = (state: LiveState) => T;

/** All that the race's screens and forms know of a car, so that they serve on its phone and on the pit wall alike. */
export interface RaceDesk {
  role: 'car' | 'crew' | 'viewer';
  crew: Crew;
  editor: StopEditor;
  race: Selector<RaceState>;
  driver: Selector<string | null>;
  laps: Selector<readonly Lap[]>;
  /** The one that is running, or else the last. */
  sessionId: Selector<string | null>;
  /** The session clock, for showing and for acting. */
  clock: Selector<number>;
  nowMs(): number;
  recordOf(sessionId: string): Promise<SessionRecord>;
  open(page: RacePage): void;
}

/** Set on the pit wall, together with that car's settings. */
export const DeskContext = carriedContext<RaceDesk | null>(null);

const deskInCar = (cockpit: ReturnType<typeof useCockpit>, { openScreen }: Router): RaceDesk => ({
  role: 'car',
  crew: cockpit.race,
  editor: cockpit.editor,
  race: ({ race }) => race,
  driver: ({ timing }) => timing.driver,
  laps: ({ timing }) => timing.laps,
  sessionId: ({ timing }) => timing.sessionId,
  clock: ({ sessionMs }) => sessionMs,
  nowMs: cockpit.feed.nowMs,
  recordOf: (sessionId) => loadRecord(cockpit, sessionId),
  open: (page) =>
    page === 'RaceReport' ? openScreen(page, { sessionId: cockpit.timing.state.get().sessionId! }) : openScreen(page),
});

export function useDesk() {
  const [onWall, cockpit, router] = [use(DeskContext), useCockpit(), useRouter()];
  return onWall ?? deskInCar(cockpit, router);
}

export function useRace<T>(select: (race: RaceState) => T) {
  const { race } = useDesk();
  return useLive((state) => select(race(state)));
}
