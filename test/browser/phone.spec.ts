import { simulatedCar } from '@rtd/dev/car/car';
import { libraryTrack } from '@rtd/dev/car/libraryTrack';
import { linkFrom, startTeam, test } from './pitWallSteps.ts';
import { expect } from './rig.ts';
import { button, group, tab } from './steps.ts';

test('just a phone is two taps from a lap timer, and gives laps, a debrief and a pit wall', async ({
  page,
  startRig,
  server,
  otherBrowser,
}) => {
  const source = simulatedCar({
    track: libraryTrack('gb-brands-hatch-indy'),
    pitStops: [{ afterLap: 4, stopS: 3600 }],
  });
  const { url, setSpeed } = await startRig({ sources: ['phone'], source, serverUrl: server.url });
  await page.goto(url);
  await button(page, /^Just this phone/).click();
  await button(page, 'Start the lap timer').click();
  await expect(page.getByRole('banner')).toContainText(/Connected\s*Phone/);
  await startTeam(page, 'Late Apex Racing', '42');
  const wall = await otherBrowser(await linkFrom(page, 'crew'));
  await tab(page, 'Dashboard').click();
  for (const each of [page, wall]) await expect(each.getByRole('img', { name: /^GPS:.*Phone/ })).toBeVisible();

  setSpeed(40);
  await expect(group(page, /^Lap time/i)).toContainText(/\d:\d\d\.\d$/, { timeout: 60_000 });
  await expect(wall.getByRole('banner')).toContainText('In the pits', { timeout: 120_000 });
  // The stop's screen, or the strip that it has folded to.
  const pitClock = group(page, 'Stationary').or(page.getByRole('timer', { name: 'Pit time' }));
  await expect(pitClock.first()).toContainText(/0:[1-5]\d|[1-9]:\d\d/);
  setSpeed(1);
  await expect(wall.getByRole('img', { name: /^Map of Brands Hatch/ })).toContainText('42');

  await tab(page, 'Analysis').click();
  await button(page, /^Recorded session/).click();
  await expect(page.getByRole('region', { name: 'Debrief' })).toContainText(/lap \d/);
  const [, minutes, seconds] = /(\d):(\d\d\.\d),/.exec(await button(page, /^Lap 2,/).getAttribute('aria-label'));
  const [, fromMs, toMs] = source.truth.crossingsMs;
  expect(Math.abs(60 * minutes + Number(seconds) - (toMs - fromMs) / 1000)).toBeLessThan(0.2);
});
