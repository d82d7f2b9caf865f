import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Practice } from '@rtd/core/coach/practice';
import { useRouter } from '../navigation/routes';

declare module '../navigation/routes' {
  interface Routes {
    /** `lap` is any of the practice's own. Without it, the latest practice opens. */
    Coach: { sessionId: string; lap?: string };
    /** `shown` is the `keyOf` the lap to draw. */
    Corner: { sessionId: string; lap?: string; corner: string; shown?: string };
  }
}

export const keyOf = ({ sessionId, number }: SessionLap) => `${sessionId}.${number}`;

export const practiceWith = (practices: readonly Practice[], lap?: string) =>
  practices.find(({ ownLaps }) => ownLaps.some(({ number }) => number === Number(lap))) ?? practices.at(-1);

const paramsOf = ({ ownLaps: [{ sessionId, number }] }: Practice) => ({ sessionId, lap: String(number) });

export function useCoachRoutes() {
  const { openScreen } = useRouter();
  return {
    openCoach: (practice: Practice) => openScreen('Coach', paramsOf(practice)),
    openCorner: (practice: Practice, { ordinal }: Corner, shown?: SessionLap) =>
      openScreen('Corner', { ...paramsOf(practice), corner: String(ordinal), ...(shown && { shown: keyOf(shown) }) }),
  };
}
