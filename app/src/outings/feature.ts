import type { Feature } from '../navigation/feature';
import { OutingScreen } from './OutingScreen';
import { DebriefOffer, ParkedCard, startOffering } from './Parked';

declare module '../navigation/routes' {
  interface Routes {
    Outing: { sessionId: string; outing: string };
  }
}

export const outingsFeature: Feature = {
  screens: [{ name: 'Outing', path: 'analysis/:sessionId/outing/:outing', title: 'Outing', component: OutingScreen }],
  Banner: DebriefOffer,
  Overlay: ParkedCard,
  onStart: startOffering,
};
