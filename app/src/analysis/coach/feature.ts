import Speech from 'lucide-react-native/icons/speech';
import { SpokenTipsScreen } from '../../coach/SpokenTipsScreen';
import type { Feature } from '../../navigation/feature';
import { CoachScreen } from './CoachScreen';
import { CornerScreen } from './CornerScreen';

declare module '../../navigation/routes' {
  interface Routes {
    SpokenTips: undefined;
  }
}

export const coachFeature: Feature = {
  screens: [
    { name: 'Coach', path: 'analysis/:sessionId/coach', title: 'Coach', component: CoachScreen },
    { name: 'Corner', path: 'analysis/:sessionId/corner/:corner', title: 'Corner', component: CornerScreen },
    {
      name: 'SpokenTips',
      path: 'settings/spoken-tips',
      title: 'Spoken tips',
      component: SpokenTipsScreen,
      inSettings: { group: 'Driving', icon: Speech, detail: 'What the coach says before a corner' },
    },
  ],
};
