import Flag from 'lucide-react-native/icons/flag';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { Feature } from '../navigation/feature';
import { RaceScreen } from './crew/RaceScreen';
import { PlanScreen } from './plan/PlanScreen';
import { RaceReportScreen } from './report/RaceReportScreen';
import { PitRulesScreen } from './settings/PitRulesScreen';
import { RaceSettingsScreen } from './settings/RaceSettingsScreen';
import { StopOverlay } from './stop/StopOverlay';

declare module '../navigation/routes' {
  interface Routes {
    Race: undefined;
    RacePlan: undefined;
    RaceReport: { sessionId: string };
    PitRules: undefined;
    RaceSettings: undefined;
  }
}

export const raceFeature: Feature = {
  screens: [
    { name: 'Race', path: 'race', title: 'Race', component: RaceScreen },
    { name: 'RacePlan', path: 'race/plan', title: 'Plan', component: PlanScreen },
    { name: 'RaceReport', path: 'analysis/:sessionId/race', title: 'Race report', component: RaceReportScreen },
    {
      name: 'PitRules',
      path: 'settings/pit-timer',
      title: 'Pit timer',
      component: PitRulesScreen,
      inSettings: { group: 'Driving', icon: TimerReset, detail: 'Required stop time, speeds and saved rules' },
    },
    {
      name: 'RaceSettings',
      path: 'settings/race',
      title: 'Drivers and fuel',
      component: RaceSettingsScreen,
      inSettings: { group: 'Driving', icon: Flag, detail: 'Driving order, stint limit and tank' },
    },
  ],
  Overlay: StopOverlay,
};
