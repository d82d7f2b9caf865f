/** @jest-environment ./src/testing/layout/environment.js */
import { Dimensions } from 'react-native';
import { unvisited } from './testing/layout/coverage';
import { inspect } from './testing/layout/inspect';
import { WINDOWS } from './testing/layout/phones';
import { tourAnalysis, tourCoach } from './testing/tour/analysis';
import { tourBundles } from './testing/tour/bundles';
import { tourBanners, tourDash } from './testing/tour/dash';
import { tourFirstRun } from './testing/tour/firstRun';
import { tourGarage } from './testing/tour/garage';
import { tourLogbook, tourParking } from './testing/tour/logbook';
import { tourPhone } from './testing/tour/phone';
import { tourRace } from './testing/tour/race';
import { tourSettings } from './testing/tour/settings';
import { tourSetup } from './testing/tour/setup';
import { tourSharing } from './testing/tour/sharing';
import { tourSources } from './testing/tour/sources';
import { tourTeam } from './testing/tour/team';
import { tourWall } from './testing/tour/wall';

beforeEach(() => Dimensions.set({ window: WINDOWS[0] }));
afterEach(() => jest.clearAllTimers());

test.each([
  ['the first run', tourFirstRun],
  ['other sources', tourSources],
  ['the phone’s own GPS', tourPhone],
  ['the dash', tourDash],
  ['banners', tourBanners],
  ['a race', tourRace],
  ['the pit wall', tourWall],
  ['the team’s library', tourTeam],
  ['Analysis', tourAnalysis],
  ['the garage', tourGarage],
  ['the logbook', tourLogbook],
  ['the card on parking', tourParking],
  ['folders and files of one drive', tourBundles],
  ['the coach', tourCoach],
  ['sharing', tourSharing],
  ['Setup', tourSetup],
  ['Settings', tourSettings],
])(
  'a small phone has room for %s',
  async (_name, tour) => {
    const faults = [];
    await tour(async (scene) => faults.push(...(await inspect(scene))));
    expect(faults).toEqual([]);
  },
  600_000,
);

test('those tours leave out no route, Setup page, sheet, banner or badge', () => {
  expect(unvisited()).toEqual([]);
});
