import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { withHabit } from '@rtd/core/coach/testing/habits';
import { replay } from '@rtd/dev/emulator/sources/replay';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { simulate } from '../../dev/src/simulate.mjs';
import { hasReferenceData, referencePath } from '../support/referenceData.ts';
import { importAndOpen, traces } from './analysisSteps.ts';
import { expect, test, VIEWPORTS } from './rig.ts';
import { button, group, openSettingsPage, pickFile, tab, typedFile } from './steps.ts';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const cursorM = async (page) => parseInt(await group(page, 'Cursor').innerText());

for (const size of ['upright', 'laptop']) {
  test(`${size}: a log goes from import to debrief, overlay, math channel and export`, async ({ openApp, page }) => {
    await page.setViewportSize(VIEWPORTS[size]);
    await openApp({ switchedOff: true });
    const sonoma = referencePath('logs/racecapture/sonoma.log');
    await importAndOpen(page, hasReferenceData ? sonoma : typedFile('simulated.log', simulate({ laps: 7 }).csv));

    if (hasReferenceData) {
      await choose(page, 'Cumulative');
      await expect(button(page, /^Lap 2, 2:06\.3\d+, Best, .* 2:06\.3/)).toBeVisible();
    }

    await expect(page.getByRole('region', { name: 'Coach' })).toContainText(/You did on laps|no habit/);
    await button(page, /^Lap 1,/).click();
    const first = page.getByRole('region', { name: 'Debrief' }).getByRole('button', { name: /^Turn/ }).first();
    await expect(first).toContainText(/\+\d\.\d\d.*(earlier|slower|later)/);
    const [turn] = /Turn [A-Z]/.exec(await first.innerText());
    await first.click();
    await expect(group(page, 'Marked points')).toContainText('Apex');
    await expect(button(page, 'Show all')).toBeEnabled();
    const [corner, chart] = await Promise.all([
      button(page, `Zoom to ${turn}`).boundingBox(),
      traces(page).boundingBox(),
    ]);
    expect(corner.width / chart.width).toBeGreaterThan(0.8);

    if (hasReferenceData && size === 'laptop') {
      await expect(page.getByTestId('aerial')).toHaveCount(0);
      await page.getByRole('switch', { name: 'Aerial imagery' }).click();
      await expect(page.getByTestId('aerial').first()).toBeAttached();
      await expect(page.getByText('Imagery: USDA, USGS The National Map')).toBeVisible();
    }

    await button(page, 'Overlay another lap').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Lap 3,/ })
      .click();
    await expect(group(page, 'Speed at the cursor').getByText(/\d\.\d\d$/)).toHaveCount(3);

    await button(page, 'Channels').click();
    await button(page, 'New math channel').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Half speed');
    await page.getByRole('textbox', { name: 'Formula' }).fill('0.5 * Sped');
    await expect(page.getByText('Unknown channel "Sped" at character 7.')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    for (const window of [VIEWPORTS.onItsSide, VIEWPORTS[size]]) {
      await page.setViewportSize(window);
      await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half speed');
    }
    await page.getByRole('textbox', { name: 'Formula' }).fill('0.5 * Speed');
    await expect(page.getByRole('img', { name: 'Preview' })).toBeVisible();
    await button(page, 'Save').click();
    const valueOf = async (name) => parseFloat(await group(page, `${name} at the cursor`).innerText());
    expect(await valueOf('Half speed')).toBeCloseTo((await valueOf('Speed')) / 2, 1);

    await button(page, 'Export').click();
    const saving = page.waitForEvent('download');
    await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click();
    expect(readFileSync(await (await saving).path(), 'utf8').split('\n')[0]).toContain('"Half speed"');

    await page.reload();
    await expect(group(page, 'Half speed at the cursor')).toBeAttached();

    await openSettingsPage(page, 'Math channels');
    await button(page, /^Half speed/).click();
    await button(page, 'Delete').click();
    await button(page, 'Delete channel').click();
    await expect(page.getByText('No math channels')).toBeVisible();
  });
}

test('sessions are named, found, compared, and deleted with undo', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openApp({ switchedOff: true });
  await importAndOpen(page, typedFile('wide.log', ovalLog([[], []], { radiusM: 80 })));
  await importAndOpen(page, typedFile('morning.log', ovalLog([[], [{ apexMps: 18 }], []])));
  await importAndOpen(page, typedFile('noon.log', ovalLog([[{ apexMps: 19 }], [{ brakesEarlyM: 40 }], []])));

  await expect(group(page, 'Health: Lap 1')).toContainText(/68\.40.*144\.00/);

  await button(page, /^Lap 1,/).click();
  await button(page, 'All corners').click();
  await button(page, 'Name the corners').click();
  await page.getByRole('textbox', { name: 'Name of turn A' }).fill('Paddock');
  await page.getByRole('textbox', { name: 'Number of turn A' }).fill('1-2');
  await page.getByRole('switch', { name: 'Number them in order' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Zoom to Turn 3')).toBeVisible();
  await expect(button(page, 'Zoom to Paddock')).toBeVisible();

  await button(page, /^Reference lap/).click();
  for (const file of [/wide\.log/, /morning\.log/]) {
    await button(page, /^Session:/).click();
    await choose(page, file);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Lap 1,/ })
      .click();
    await expect(page.getByText(/These laps cannot be compared/)).toBeVisible();
  }
  await expect(button(page, /^Reference lap: Lap 1/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Debrief' })).toContainText(/lap 1 \(.*morning\.log\)/);
  await expect(button(page, 'Zoom to Paddock')).toBeVisible();

  await tab(page, 'Analysis').click();
  await button(page, /^Edit /)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Qualifying');
  await page.getByRole('textbox', { name: 'Notes' }).fill('New slicks');
  await page.keyboard.press('Escape');
  await page.getByRole('textbox', { name: 'Search sessions' }).fill('slicks');
  await expect(button(page, /^Edit /)).toHaveCount(1);
  await button(page, 'Edit Qualifying').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Qualifying/)).toBeVisible();
});

test('a habit is told, shown in its corner, sorted, held against a lap and chosen to be spoken', async ({
  openApp,
  page,
}) => {
  await openApp({ switchedOff: true });
  await importAndOpen(page, typedFile('habit.log', ovalLog(withHabit([{ brakesEarlyM: 20 }]))));
  await button(page, 'Coach').click();
  await expect(group(page, 'Potential')).toContainText('0.5 s');
  await page.getByRole('switch', { name: 'Say it in the car' }).click();

  await button(page, /Brake about 20\sm later\. You did on laps 4\sand 6, and gained 0\.5\ss/).click();
  await expect(group(page, 'Delta at the cursor')).toHaveText(/\+0\.(49|50|51)/);
  await expect(group(page, 'Marked points')).toHaveText(/Brake.*Apex.*Full throttle/);
  await button(page, 'Sort by Brake point').click();
  await expect(group(page, 'Time').getByRole('button').nth(1)).toHaveAccessibleName(/^Lap [46],/);
  await button(page, 'Next corner').click();
  await button(page, /^Lap 4, Time/).click();
  await expect(button(page, 'Lap: Lap 4')).toBeVisible();
  await expect(group(page, 'Delta at the cursor')).toHaveText(/0\.0[012]/);

  for (const step of ['Back', /^Against: Your own/]) await button(page, step).click();
  await button(page.getByRole('dialog'), /^Lap 6/).click();
  await expect(page.getByRole('group', { name: /^Tip for/ })).toContainText(/Lap 6\sdid, and gained 0\.5/);

  await openSettingsPage(page, 'Spoken tips');
  await expect(page.getByText(/^Turn [AB]: brake later$/)).toBeVisible();
  await button(page, /^Remove Turn/).click();
  await expect(page.getByText('No spoken tips')).toBeVisible();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true, viewport: VIEWPORTS.laptop });

  test('fingers, wheel and keys drive the charts, and a video follows the cursor', async ({ openApp, page }) => {
    await openApp({ switchedOff: true });
    await importAndOpen(page, typedFile('oval.log', ovalLog([[], [{ apexMps: 18 }], []])));
    await button(page, /^Lap 1,/).click();
    await expect(page.getByRole('region', { name: 'Debrief' })).toBeVisible();
    const { x, y, width } = await traces(page).boundingBox();
    const LAP_M = 1200 + 100 * Math.PI;
    async function expectShareAt(across, share) {
      await page.mouse.move(x + across * width, y + 60, { steps: 2 });
      await expect.poll(async () => (await cursorM(page)) / LAP_M).toBeCloseTo(share, 1);
    }

    await expectShareAt(0.5, 0.5);
    await page.mouse.wheel(0, -480);
    await expectShareAt(0.1, 0.4);
    for (const key of ['Shift+ArrowRight', 'Shift+ArrowRight']) await traces(page).press(key);
    await expectShareAt(0.5, 0.6);
    await traces(page).press('0');

    const screen = await page.context().newCDPSession(page);
    async function touch(from, to) {
      const send = (type, places) =>
        screen.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: places.map((across) => ({ x: x + across * width, y: y + 90 })),
        });
      await send('touchStart', from);
      for (let step = 1; step <= 8; step++)
        await send(
          'touchMove',
          from.map((at, finger) => at + ((to[finger] - at) * step) / 8),
        );
      await send('touchEnd', []);
    }
    await touch([0.1], [0.3]);
    await expect.poll(async () => (await cursorM(page)) / LAP_M).toBeCloseTo(0.3, 1);
    await expect(button(page, 'Show all')).toBeDisabled();
    await touch([0.4, 0.6], [0.1, 0.9]);
    await button(page, 'Show all').click();

    // Where the strips do not fit, a swipe up scrolls them.
    await page.setViewportSize({ ...VIEWPORTS.laptop, height: 560 });
    const swipe = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await expect(async () => {
      await swipe('touchStart', { x: x + width / 2, y: y + 80 });
      for (const down of [60, 40, 20, 0]) await swipe('touchMove', { x: x + width / 2, y: y + down });
      await swipe('touchEnd');
      expect((await traces(page).boundingBox()).y).toBeLessThan(y - 20);
    }).toPass({ timeout: 10_000 });
    await page.setViewportSize(VIEWPORTS.laptop);

    await choose(page, 'Video');
    await pickFile(page, 'Choose the video', {
      name: 'cut.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.from('no video'),
    });
    await expect(page.getByText('This video cannot be played')).toBeVisible();
    const FILM = 'test/fixtures/seconds-0-to-30.webm';
    await pickFile(page, 'Choose another video', FILM);
    const video = page.locator('video');
    const videoS = () => video.evaluate(({ currentTime }) => currentTime);
    await button(page, 'Lap 1 starts here').waitFor();
    await video.evaluate((element) => (element.currentTime = 5));
    await button(page, 'Lap 1 starts here').click();

    await button(page, 'By distance. Change to time').click();
    await traces(page).click({ position: { x: width / 10, y: 60 } });
    const cursorS = async () => Number((await group(page, 'Cursor').innerText()).slice(2));
    await expect.poll(async () => (await videoS()) - (await cursorS())).toBeCloseTo(5, 1);
    const pausedS = await videoS();
    await button(page, 'Play').click();
    await expect.poll(videoS).toBeGreaterThan(pausedS + 0.5);
    expect(await cursorS()).toBeGreaterThan(pausedS - 5);
    await expect(group(page, 'Speed gauge')).toContainText(/\d\d\.\d\d/);

    await page.reload();
    await expect(page.getByText('Where is the video?')).toBeVisible();
    const renamed = { name: 'renamed.webm', mimeType: 'video/webm', buffer: readFileSync(FILM) };
    await pickFile(page, 'Choose the video', { ...renamed, name: 'holiday.webm' });
    await button(page, 'Cancel').click();
    await pickFile(page, 'Choose the video', FILM);
    await expect.poll(videoS).toBeCloseTo(5, 1);

    await button(page, 'Detach the video').click();
    await button(page, 'Undo').click();
    await pickFile(page, 'Choose another video', renamed);
    await button(page, /^The same video, renamed/).click();
    await expect(page.getByText('renamed.webm', { exact: true })).toBeVisible();
    await expect.poll(videoS).toBeCloseTo(5, 1);
  });
});

test('parking offers the debrief of the running session, whose laps hide with all other times', async ({
  openApp,
  page,
}) => {
  const drive = ovalLog(IMPERFECT_LAPS);
  const [endMs, lat, lon] = drive.split('\n').at(-1).split(',');
  const parked = range(100, 20_000, 100).map((ms) => [Number(endMs) + ms, lat, lon, 0, 0, 0]);
  await openApp({ source: await replay([drive, ...parked].join('\n')), speed: 50 });
  await button(page, 'Debrief').click({ timeout: 90_000 });
  await expect(page.getByRole('region', { name: 'Debrief' })).toContainText('7 km/h slower at the apex');
  const [, against] = /vs lap (\d)/.exec(await button(page, /^Turn.*vs lap/).innerText());
  await button(page, /^Turn.*vs lap/).click();
  await expect(button(page, new RegExp(`^Reference lap: Lap ${against}`))).toBeVisible();

  await openSettingsPage(page, 'Dash');
  await page.getByRole('switch', { name: 'Hide all times' }).click();
  await tab(page, 'Analysis').click();
  await expect(button(page, /^Recorded session.*Recording/)).not.toContainText('Best');
  await button(page, /^Recorded session/).click();
  await expect(page.getByText('Laps are hidden until the session ends.')).toBeVisible();

  await button(page, /^Edit /).click();
  await button(page, 'End and delete').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Recorded session/)).toContainText('Best');
});

test('the traces say where a receiver strayed', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openApp({ switchedOff: true });
  await importAndOpen(page, typedFile('strays.log', simulate({ laps: 2, excursions: 4, sensors: true }).csv));
  await button(page, /^Lap 1, /).click();
  await expect(page.getByText('GPS strayed or was out')).toBeVisible();
  const { x, y, width } = await traces(page).boundingBox();
  const said = new Set();
  for (const step of range(1, 40)) {
    await page.mouse.move(x + (width * step) / 40, y + 50);
    said.add(await page.getByText(/^GPS (strayed|in doubt)/).innerText());
  }
  expect([...said]).toEqual(expect.arrayContaining(['GPS in doubt here: lap 1', 'GPS in doubt here: lap 2']));
});
