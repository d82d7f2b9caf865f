import type { Feature } from '../navigation/feature';
import { SeasonScreen, TrackSeasonScreen } from './SeasonScreen';

declare module '../navigation/routes' {
  interface Routes {
    Season: undefined;
    /** By its name. */
    TrackSeason: { track: string };
  }
}

export const seasonFeature: Feature = {
  screens: [
    { name: 'Season', path: 'season', title: 'Season', component: SeasonScreen },
    { name: 'TrackSeason', path: 'season/:track', title: 'Season', component: TrackSeasonScreen },
  ],
};
