import type { Address } from '@rtd/core/workbook/address';
import type { Feature } from '../navigation/feature';
import { LapScreen } from './lap/LapScreen';
import { CarHealthScreen } from './session/CarHealthScreen';
import { SessionScreen } from './session/SessionScreen';

declare module '../navigation/routes' {
  interface Routes {
    /** One with no laps is a workbook too. */
    Session: Address & { sessionId: string };
    Lap: Address & { sessionId: string; lap: string };
    CarHealth: { sessionId: string };
  }
}

export const analysisFeature: Feature = {
  screens: [
    { name: 'Session', path: 'analysis/:sessionId', title: 'Session', component: SessionScreen },
    { name: 'Lap', path: 'analysis/:sessionId/lap/:lap', title: 'Lap', component: LapScreen },
    { name: 'CarHealth', path: 'analysis/:sessionId/health', title: 'Car health', component: CarHealthScreen },
  ],
};
