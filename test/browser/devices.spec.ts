import { simulatedCar } from '@rtd/dev/car/car';
import { libraryTrack } from '@rtd/dev/car/libraryTrack';
import { linkFrom, startTeam, test } from './pitWallSteps.ts';
import { expect, expectAccessible } from './rig.ts';
import { button, group, tab } from './steps.ts';

test('a RaceBox and a dongle give a dash, laps, a debrief and a pit wall', async ({
  page,
  startRig,
  server,
  otherBrowser,
}) => {
  const source = simulatedCar({
    track: libraryTrack('gb-brands-hatch-indy'),
    pitStops: [{ afterLap: 3, stopS: 3600 }],
  });
  const { url, standIns, setSpeed } = await startRig({ sources: ['racebox', 'elm327'], source, serverUrl: server.url });
  await page.goto(url);
  await button(page, /^RaceBox/).click();
  await page.getByRole('switch', { name: 'OBD-II dongle' }).click();
  await expectAccessible(page);
  for (const step of ['Next', 'Later', 'Open the dashboard', 'Race dash']) await button(page, step).click();
  await startTeam(page, 'Late Apex Racing', '42');
  const wall = await otherBrowser(await linkFrom(page, 'crew'));

  await button(page, /Connect the RaceBox/).click();
  await button(group(page, 'RaceBox'), /^Connect to RaceBox/).click();
  await button(group(page, 'OBD-II dongle'), 'Connect to OBDLink CX').click();
  await expect(group(page, 'RaceBox')).toContainText(/2\d\sHz · Battery\s89%Connected/);
  await expect(group(page, 'OBD-II dongle')).toContainText(/\d+\sreplies\/s/);
  standIns.elm327.car.isIgnitionOn = false;
  await expect(group(page, 'OBD-II dongle')).toContainText('Turn the ignition on');
  standIns.elm327.car.isIgnitionOn = true;
  await expectAccessible(page);
  await button(page, 'Close').click();

  await tab(page, 'Dashboard').click();
  await expect(group(page, 'Coolant')).toContainText(/\d\d/);
  await expect(page.getByRole('banner')).toContainText(/Connected\s*RaceBox \+ dongle/);
  setSpeed(40);
  await expect(wall.getByRole('banner')).toContainText('In the pits', { timeout: 120_000 });
  await expect(tab(page, 'Analysis')).toBeVisible();
  setSpeed(1);
  await expect(wall.getByRole('img', { name: /^Map of Brands Hatch/ })).toContainText('42');

  await tab(page, 'Analysis').click();
  await button(page, /^Recorded session/).click();
  await expect(page.getByRole('region', { name: 'Debrief' })).toContainText(/lap \d/);
  const [, minutes, seconds] = /(\d):(\d\d\.\d+)/.exec(await button(page, /^Lap 1,/).getAttribute('aria-label'));
  const [fromMs, toMs] = source.truth.crossingsMs;
  expect(60 * minutes + Number(seconds)).toBeCloseTo((toMs - fromMs) / 1000, 1);
});

test('someone with only logs starts in Analysis, and is neither nagged nor told of a logger', async ({
  page,
  startRig,
}) => {
  await page.goto((await startRig()).url);
  await button(page, 'I only want to look at logs').click();
  await expect(tab(page, 'Analysis')).toHaveAttribute('aria-selected', 'true');
  for (const name of ['Dashboard', 'Track', 'Settings']) {
    await tab(page, name).or(button(page, name)).click();
    await expect(page.locator('#root')).not.toContainText(/logger|Disconnected|Searching/i);
  }
  await tab(page, 'Setup').click();
  await expect(page.getByText('Setup is for a RaceCapture logger')).toBeVisible();

  await button(page, 'Change what is in the car').click();
  await page.getByRole('switch', { name: 'RaceCapture' }).click();
  await button(page, /^Connect to RaceCapture/)
    .first()
    .click();
  await expect(group(page, 'RaceCapture')).toContainText('Connected');
});
