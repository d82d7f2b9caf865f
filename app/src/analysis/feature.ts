import type { Feature } from '../navigation/feature';
import { LapScreen } from './lap/LapScreen';
import { SessionScreen } from './session/SessionScreen';

declare module '../navigation/routes' {
  interface Routes {
    Session: { sessionId: string };
    /** Lap 0 is the whole session. `againstIn` is the session of `against`, where that is another. */
    Lap: { sessionId: string; lap: string; corner?: string; against?: string; againstIn?: string };
  }
}

export const analysisFeature: Feature = {
  screens: [
    { name: 'Session', path: 'analysis/:sessionId', title: 'Session', component: SessionScreen },
    { name: 'Lap', path: 'analysis/:sessionId/lap/:lap', title: 'Lap', component: LapScreen },
  ],
};
