import { bundledLibrary } from '@rtd/core/tracks/bundledLibrary';
import { planeAt } from '@rtd/core/tracks/geo';
import { routeOf } from '@rtd/core/tracks/route';
import { replay } from '@rtd/dev/emulator/sources/replay';
import { autocrossDay } from '../../core/src/timing/testing/autocross.ts';
import { driveThrough, lapsOf, ovalDrive } from '../../core/src/timing/testing/drives.ts';
import { expect, expectAccessible, test, VIEWPORTS } from './rig.ts';
import { button, doubleTap } from './steps.ts';

const GREEN = 'rgb(47, 229, 132)';
const HEADER = '"Interval"|"ms"|0|0|1,"Latitude"|"Degrees"|0|0|10,"Longitude"|"Degrees"|0|0|10,"Speed"|"kph"|0|300|10';

const replayOf = (rows) =>
  replay(
    [
      HEADER,
      ...rows.map(({ tMs, lat, lon, mps }) => [tMs, lat.toFixed(7), lon.toFixed(7), (3.6 * mps).toFixed(2)]),
      '',
    ].join('\n'),
  );

const limeRock = async () =>
  (await bundledLibrary()).tracks.find(({ name, primary }) => primary && name.startsWith('Lime Rock'));
const lapRow = (page, number, time = '') => page.getByRole('button', { name: `Lap ${number}, ${time}` });

function secondsIn(text) {
  const [, minutes, seconds] = /(\d+):(\d+\.\d+)/.exec(text) ?? [];
  return 60 * minutes + Number(seconds);
}

/** The drive waits until the Track tab is open. */
async function watchDrive({ openApp, page }, rows, speed) {
  const rig = await openApp({ source: await replayOf(rows), speed: 0 });
  await page.getByRole('tab', { name: 'Track' }).click();
  await expect(page.getByRole('banner')).toContainText('Connected');
  rig.emulator.setSpeed(speed);
  return rig.emulator;
}

test('acceptance 5: a replay at a listed track shows its name, and a lap after each crossing', async ({
  openApp,
  page,
}) => {
  const track = await limeRock();
  const emulator = await watchDrive({ openApp, page }, lapsOf(track, 3, { mps: 40 }), 50);
  await expect(page.getByRole('heading', { name: track.name })).toBeVisible();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  for (const number of [1, 2, 3]) {
    expect(secondsIn(await lapRow(page, number).getAttribute('aria-label'))).toBeCloseTo(track.lengthM / 40, 0);
  }

  await test.step('a manual choice overrides detection, reaches the logger and can be undone', async () => {
    await page.getByRole('button', { name: 'Change track' }).click();
    await expect(page.getByRole('dialog').getByRole('button').nth(1)).toContainText('Lime Rock');
    await page.getByRole('textbox', { name: 'Search tracks' }).fill('indy SONOMA');
    await page.getByRole('button', { name: /Sonoma Raceway/ }).click();
    await expect(page.getByRole('heading', { name: 'Sonoma Raceway' })).toBeVisible();
    await expect(lapRow(page, 1)).toBeHidden();
    const lastSent = () => emulator.requests.findLast(({ name }) => name === 'setActiveTrack');
    await expect.poll(() => JSON.stringify(lastSent())).toContain('38.161522');
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(lapRow(page, 3)).toBeVisible();
  });
});

test('acceptance 6: running 2 s faster at mid-lap predicts the best less 2 s, in green', async ({ openApp, page }) => {
  const { outline } = await limeRock();
  const plane = planeAt(outline[0]);
  const places = routeOf(outline).spread(200);
  const fasterM = routeOf(places.slice(0, 60)).lengthM;
  const lap = (firstMps) => places.map(plane.toPoint).map(({ x, y }, index) => [x, y, index < 60 ? firstMps : 25]);
  const [steady, faster] = [lap(25), lap(fasterM / (fasterM / 25 - 2))];
  const lapMs = (1000 * routeOf(places).lengthM) / 25;
  const emulator = await watchDrive(
    { openApp, page },
    driveThrough([...steady.slice(-10), ...steady, ...faster], { plane }),
    40,
  );
  await expect.poll(() => emulator.driveMs, { intervals: [10] }).toBeGreaterThan(1.45 * lapMs);
  emulator.setSpeed(1);

  const bestS = secondsIn(await lapRow(page, 1).getAttribute('aria-label'));
  const predicted = page.getByRole('group', { name: 'Predicted', exact: true }).getByText(/\d:\d/);
  await expect.poll(async () => secondsIn(await predicted.innerText())).toBeCloseTo(bestS - 2, 1);
  await expect(predicted).toHaveCSS('color', GREEN);
  await expect(page.getByRole('group', { name: 'Delta', exact: true }).getByText(/^−(2\.0|1\.9)/)).toHaveCSS(
    'color',
    GREEN,
  );
});

test('an unlisted loop is timed, kept as a track, corrected, and carried in a file', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await watchDrive({ openApp, page }, ovalDrive([40, 36, 44]), 50);
  await expect(page.getByRole('heading', { name: 'Unlisted track' })).toBeVisible();
  await expect(lapRow(page, 3)).toBeVisible();

  await page.getByRole('button', { name: 'Keep as a track' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Airfield');
  await page.getByRole('button', { name: 'Type a position' }).click();
  await page.getByRole('textbox', { name: 'Longitude' }).fill('-122.3');
  await page.getByRole('button', { name: 'Place the line' }).click();
  await page.getByRole('radio', { name: 'Split 1' }).click();
  const map = page.getByRole('img', { name: 'Map of Airfield' });
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2, y: height / 2 - 70 } });
  await expect(page.getByText('heading 270°')).toBeVisible();
  await doubleTap(button(page, 'Save'));

  // The split is half way round.
  await expect(lapRow(page, 2)).toHaveAccessibleName(/0:3(6\.00|5\.99)\d, Best, (18\.0|17\.9)/);
  await lapRow(page, 2).click();
  await page.getByRole('switch', { name: 'Exclude' }).click();
  await expect(lapRow(page, 1)).toHaveAccessibleName(/Best/);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(lapRow(page, 2)).toHaveAccessibleName(/Best/);

  await page.goto(new URL('/settings/tracks', page.url()).href);
  await expect(button(page, 'Export Airfield')).toHaveCount(1);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export Airfield' }).click(),
  ]);
  await page.getByRole('button', { name: 'Delete Airfield' }).click();
  await expect(page.getByText('None yet.')).toBeVisible();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import' }).click(),
  ]);
  await chooser.setFiles(await download.path());
  await expect(page.getByRole('button', { name: 'Export Airfield' })).toBeVisible();

  // This rig has no server.
  await page.getByRole('button', { name: 'Update', exact: true }).click();
  await expect(page.getByText('The track library is unchanged.')).toBeVisible();
  await expect(page.getByText('947 layouts')).toBeVisible();
});

test('two autocrossers make a course, take four runs each, hit a cone and compare their bests', async ({
  openApp,
  page,
}) => {
  const rows = autocrossDay([15, 14.5, 15.5, 15.2, 16.2, 15.6, 15.9, 15.8], { gridS: 30, hz: 5 });
  const haltsMs = rows.filter(({ mps }, index) => mps === 0 && rows[index - 1]?.mps > 0).map(({ tMs }) => tMs);
  const emulator = await watchDrive({ openApp, page }, rows, 1);
  const runRow = (number) => page.getByRole('button', { name: `Run ${number},` });
  async function driveBackToGrid(number) {
    emulator.setSpeed(100);
    await expect.poll(() => emulator.driveMs, { intervals: [10] }).toBeGreaterThan(haltsMs[2 * number - 1] + 3000);
    emulator.setSpeed(1);
  }

  await button(page, 'Make a course').click();
  await expect(page.getByText('Nothing to draw yet')).toBeVisible();
  await driveBackToGrid(1);
  await expect(page.getByText('45.100000, -122.300000 · heading 0°')).toBeVisible();
  await page.getByRole('radio', { name: 'On launch' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(runRow(1)).toBeVisible();

  for (const [seated, next] of [
    ['Driver', 'Jo'],
    ['Jo', 'Sam'],
  ]) {
    await button(page, seated).click();
    await page.getByRole('textbox', { name: 'New driver' }).fill(next);
    await button(page, 'Add').click();
  }
  for (let number = 2; number <= 8; number++) {
    const [seated, next] = number % 2 ? ['Jo', 'Sam'] : ['Sam', 'Jo'];
    await expect(button(page, seated)).toBeVisible();
    await driveBackToGrid(number);
    await expect(runRow(number)).toContainText(seated);
    await button(page, seated).click();
    await page.getByRole('radio', { name: next }).click();
  }

  await expect(runRow(5)).toContainText('Best');
  await runRow(5).click();
  await button(page, 'One cone more').click();
  await button(page, 'Close').click();
  await expect(runRow(5)).toContainText('Jo · 1 cone, +2 s');
  await expect(runRow(7)).toContainText('Best');

  await runRow(8).click();
  await button(page, 'Compare with Jo’s best').click();
  // 600 m at 15.8 m/s takes 0.24 s longer than at 15.9.
  await expect(page.getByRole('region', { name: 'Debrief' })).toContainText(/0\.2\d s (behind|gap to) run 7/);
});
