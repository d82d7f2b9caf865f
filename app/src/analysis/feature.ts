import type { Address } from '@rtd/core/workbook/address';
import type { Feature } from '../navigation/feature';
import { LapScreen } from './lap/LapScreen';
import { SessionScreen } from './session/SessionScreen';

declare module '../navigation/routes' {
  interface Routes {
    /** One with no laps is a workbook too. */
    Session: Address & { sessionId: string };
    Lap: Address & { sessionId: string; lap: string };
  }
}

export const analysisFeature: Feature = {
  screens: [
    { name: 'Session', path: 'analysis/:sessionId', title: 'Session', component: SessionScreen },
    { name: 'Lap', path: 'analysis/:sessionId/lap/:lap', title: 'Lap', component: LapScreen },
  ],
};
