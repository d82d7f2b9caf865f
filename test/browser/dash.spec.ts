import { screensText } from '@rtd/core/dash/screensFile';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { dashScreen, gauge, importScreens } from './dashSteps.ts';
import { expect, expectAccessible, test, VIEWPORTS } from './rig.ts';
import { button, field, openSettingsPage, tab } from './steps.ts';

const TWELVE_CHANNELS = [
  { name: 'Speed', units: 'kph', precision: 0, max: 250 },
  { name: 'Coolant', units: 'C', precision: 0, max: 130, value: 90 },
  { name: 'Lambda', precision: 3, max: 2, value: 0.87 },
  ...range(1, 9).map((number) => ({ name: `Sensor${number}`, value: number })),
  { name: 'Battery', units: 'Volts', precision: 2, max: 20, value: 13.8 },
];

const labelsOf = (locator) => locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

async function openChannels({ openApp, page }, channels = TWELVE_CHANNELS) {
  const rig = await openApp({ source: scripted(channels) });
  await button(page, 'Create from enabled channels').click();
  await expect(gauge(page, 'Coolant')).toContainText('90');
  return rig;
}

async function drag(page, from, to) {
  await from.hover();
  await page.mouse.down();
  const { x, y, width, height } = await to.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('acceptance 2: twelve enabled channels make two screens, of 8 and 4 gauges', async ({ openApp, page }) => {
  const { emulator } = await openChannels({ openApp, page });
  await expect(page.getByRole('tablist', { name: 'Screens' }).getByRole('tab')).toHaveCount(2);
  await expect(dashScreen(page).getByRole('group')).toHaveCount(8);
  await expect(gauge(page, 'Lambda').getByText('0.870', { exact: true })).toBeVisible();

  await test.step('only the gauge of a sensor that stops goes grey', async () => {
    emulator.silence('Coolant');
    await expect(gauge(page, 'Coolant')).toContainText('—');
    await expect(dashScreen(page).getByText('—')).toHaveCount(1);
  });

  await tab(page, 'Channels 2').click();
  await expect(dashScreen(page).getByRole('group')).toHaveCount(4);
  await expectAccessible(page);
});

test('acceptance 3: a warning above the maximum disables Save, with the error under it', async ({ openApp, page }) => {
  await openChannels({ openApp, page });
  await button(page, 'Edit the dash').click();
  await button(page, 'Edit Coolant').click();
  await field(page, 'Maximum').fill('100');
  await field(page, 'Warning').fill('120');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('Must be between the minimum and the maximum.');
  const [input, error] = [await field(page, 'Warning').boundingBox(), await page.getByRole('alert').boundingBox()];
  expect(Math.hypot(error.x - input.x, error.y - input.y - input.height)).toBeLessThan(20);
  await expectAccessible(page);

  await test.step('a decimal comma is taken, and the preview shows the warning before it is saved', async () => {
    await field(page, 'Warning').fill('82,5');
    await expect(page.getByRole('group', { name: 'Preview' })).toContainText('high');
    await button(page, 'Save').click();
    await button(page, 'Done').click();
    await expect(gauge(page, 'Coolant')).toContainText('high');
  });

  await test.step('the limit means the same in other units', async () => {
    await button(page, 'Settings').click();
    await page.getByRole('radio', { name: 'Imperial' }).click();
    await tab(page, 'Dashboard').click();
    await expect(gauge(page, 'Coolant')).toContainText(/high.*194/);
    await button(page, 'Edit the dash').click();
    await button(page, 'Edit Coolant').click();
    await expect(field(page, 'Warning')).toHaveValue('180.5');
    await expect(field(page, 'Maximum')).toHaveValue('212');
  });

  await test.step('a limit can be changed, and the change undone', async () => {
    await field(page, 'Warning').fill('200');
    await button(page, 'Save').click();
    await expect(button(page, 'Edit Coolant')).not.toContainText('high');
    await button(page, 'Undo').click();
    await expect(button(page, 'Edit Coolant')).toContainText('high');
  });
});

test('acceptance 11: a hidden bottom bar stays hidden after a restart', async ({ openApp, page }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
  });
  const expectWakeLocks = (count) =>
    expect.poll(() => page.evaluate('wakeLocks'), 'only the dash stays awake').toBe(count);
  await openChannels({ openApp, page });
  await expectWakeLocks(1);
  const bottomBar = page.getByRole('region', { name: 'Bottom bar' });
  await expect(bottomBar).toContainText('Predicted');
  await tab(page, 'Channels 2').click();
  await openSettingsPage(page, 'Dash');
  await expectWakeLocks(0);
  await page.getByRole('switch', { name: 'Bottom bar' }).click();
  await tab(page, 'Dashboard').click();
  await expect(gauge(page, 'Sensor8')).toBeVisible();
  await expect(bottomBar).toHaveCount(0);
  await page.reload();
  await expect(dashScreen(page, 'Channels 2')).toBeVisible();
  await expect(bottomBar).toHaveCount(0);
});

test('at speed, pages turn in four ways and a long press does nothing; parked, it edits', async ({ openApp, page }) => {
  const { emulator } = await openChannels({ openApp, page });
  const park = emulator.override('Speed', 80);
  await expect(tab(page, 'Dashboard')).toBeHidden();
  await gauge(page, 'Coolant').click({ delay: 700 });
  await expect(button(page, 'Done')).toBeHidden();

  for (const name of ['Previous page', 'Next page']) {
    const { width, height } = await button(page, name).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  }
  const turns = [
    () => emulator.pressButton(),
    () => button(page, 'Previous page').click(),
    () => drag(page, gauge(page, 'Coolant'), gauge(page, 'Speed')),
    () => page.keyboard.press('ArrowLeft'),
  ];
  for (const [count, turn] of turns.entries()) {
    await turn();
    await expect(dashScreen(page, `Channels ${count % 2 ? 1 : 2}`)).toBeVisible();
  }

  park();
  await button(page, 'Back to the gauges').click();
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await expect(gauge(page, 'Speed')).toContainText('max 80');
  await gauge(page, 'Speed').click();
  await expect(gauge(page, 'Speed')).toContainText('max 0');

  const devTools = await page.context().newCDPSession(page);
  const finger = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [from, to, screen] of [
    [250, 190, 'Channels 2'],
    [190, 250, 'Channels 1'],
  ]) {
    await finger('touchStart', { x: from, y: 150 });
    await finger('touchMove', { x: to, y: 150 });
    await finger('touchEnd');
    await expect(dashScreen(page, screen)).toBeVisible();
  }
  await finger('touchStart', { x: 150, y: 150 });
  await expect(button(page, 'Done')).toBeVisible();
  await finger('touchEnd');
  await button(page, 'Done').click();
});

test('a redline set before the logger connects, and an edit open when the car moves, are kept', async ({
  openApp,
  page,
}) => {
  const source = scripted([
    { name: 'Speed', units: 'kph', precision: 0, max: 250 },
    { name: 'EngineRPM', precision: 0, max: 10_000, value: 900 },
    { name: 'WaterTemp', units: 'F', precision: 0, max: 300, value: 194 },
  ]);
  const { emulator } = await openApp({ source, switchedOff: true });
  for (const step of ['Race dash', 'Edit the dash', 'Edit Rev counter']) await button(page, step).click();
  await field(page, 'Redline').fill('6500');
  await button(page, 'Save').click();
  emulator.start();
  await expect(button(page, /^Edit (Coolant|Water)/)).toContainText('90');
  await expect.soft(button(page, /^Edit Oil/)).toHaveCount(0);
  await button(page, 'Edit Rev counter').click();
  await expect(field(page, 'Redline')).toHaveValue('6500');

  await field(page, 'Redline').fill('6800');
  const park = emulator.override('Speed', 30);
  await expect(gauge(page, 'Rev counter')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  park();
  await button(page, 'Finish your edit').click();
  await expect(field(page, 'Redline')).toHaveValue('6800');

  emulator.override('WaterTemp', 250);
  await expect(button(page, 'Silence')).toBeVisible();
});

test('a channel with no gauge alarms on every page, until a gloved tap silences it', async ({ openApp, page }) => {
  const { emulator } = await openApp({ source: scripted(TWELVE_CHANNELS) });
  await button(page, 'Full-screen timer').click();
  await openSettingsPage(page, 'Alarms');
  await button(page, 'Add a rule for: Choose').click();
  await field(page, 'Search').fill('batt');
  await page.getByRole('radio', { name: /Battery 13\.80/ }).click();
  await page.getByRole('radio', { name: 'Low', exact: true }).click();
  await field(page, 'Warning').fill('12.5');
  await field(page, 'Alarm').fill('11.8');
  await button(page, 'Save').click();

  const banner = page.getByRole('group', { name: 'Alarm banner' });
  await button(page, 'Try Battery').click();
  await expect(banner).toContainText('Test · Below 11.8');
  await button(page, 'Silence').click();

  emulator.override('Battery', 11.5);
  for (const name of ['Track', 'Analysis', 'Setup', 'Dashboard']) {
    await tab(page, name).click();
    await expect(banner).toContainText(/Battery low.*11\.50/);
  }
  expect((await button(page, 'Silence').boundingBox()).height).toBeGreaterThanOrEqual(64);
  await button(page, 'Silence').click();
  await expect(banner).toBeHidden();
  await expect(page.getByRole('img', { name: 'Battery low' })).toBeVisible();
  await expect(page.getByRole('banner')).toContainText('Battery low');
});

test("a math channel shows on a gauge and alarms, and the session's health remembers it", async ({ openApp, page }) => {
  const { emulator } = await openChannels({ openApp, page });
  emulator.override('Speed', 80);
  await button(page, 'Unlock the dash').click();
  await openSettingsPage(page, 'Math channels');
  await button(page, 'New math channel').click();
  await field(page, 'Name').fill('Mixture');
  await field(page, 'Formula').fill('Lambda * 14.7');
  await button(page, 'Save').click();

  await tab(page, 'Dashboard').click();
  for (const step of ['Edit the dash', 'Edit Lambda', 'Channel: Lambda']) await button(page, step).click();
  await field(page, 'Search').fill('mix');
  await page.getByRole('radio', { name: /^Mixture/ }).click();
  await field(page, 'Alarm').fill('14');
  for (const step of ['Save', 'Done']) await button(page, step).click();
  await expect(gauge(page, 'Mixture')).toContainText('12.79');

  emulator.override('Lambda', 1);
  await button(page, 'Silence').click();
  await tab(page, 'Analysis').click();
  await page.getByRole('button', { name: /^Recorded session/ }).click();
  await button(page, 'Car health').click();
  await expect(page.getByText('Mixture high: reached 14.70')).toBeVisible();
});

test('gauges and screens are edited by mouse and keyboard, undone, and moved as a file', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openChannels({ openApp, page }, TWELVE_CHANNELS.slice(0, 3));
  const expectOrder = (...names) =>
    expect
      .poll(() => labelsOf(page.getByRole('button', { name: /^Edit / })))
      .toEqual(names.map((name) => `Edit ${name}`));
  await button(page, 'Edit the dash').click();

  await drag(page, button(page, 'Edit Speed'), button(page, 'Edit Lambda'));
  await expectOrder('Coolant', 'Lambda', 'Speed');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Edit Coolant').press('ArrowRight');
  await expectOrder('Lambda', 'Coolant', 'Speed');
  await page.keyboard.press('ArrowRight');
  await button(page, 'Remove Lambda').click();
  await expectOrder('Speed', 'Coolant');
  await button(page, 'Undo').click();
  await expectOrder('Lambda', 'Speed', 'Coolant');

  await button(page, 'Add gauge').click();
  await button(page, 'Type: Digital').click();
  await page.getByRole('radio', { name: 'Thermal' }).click();
  await button(page, 'FL zone 1: None').click();
  await page.getByRole('radio', { name: /^Coolant/ }).click();
  const scale = page.getByRole('img', { name: 'Scale from 0 to 130' });
  await expect(scale).toBeVisible();
  await page.getByRole('switch', { name: 'Show scale' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Temperatures')).toContainText('90');
  await expect(scale).toBeHidden();

  await button(page, 'Screens').click();
  await field(page, 'Name of screen 1').fill('Mine');
  await importScreens(page, '{"screens":[]}');
  await expect(page.getByText('screens.json is not a screens file')).toBeVisible();
  await importScreens(page, readFileSync('test/fixtures/dash-screens-v1.json', 'utf8'));
  await expect(button(page, 'Edit Gear')).toContainText('Gear is no longer sent');

  await button(page, 'Screens').click();
  await button(page, 'Move Mine down').click();
  await button(page, 'Delete Car').click();
  await button(page, 'Delete screen').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export screens').click();
  const { screens } = JSON.parse(readFileSync(await (await downloading).path(), 'utf8'));
  expect(screens.map(({ title, gauges }) => `${title} ${gauges.length}`)).toEqual(['Race 5', 'Mine 4']);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 360, height: 480 } });

  test('in an editor that scrolls, a held gauge is dragged up and down, and a swipe scrolls', async ({
    openApp,
    page,
  }) => {
    await openApp({ switchedOff: true });
    await openSettingsPage(page, 'Dash');
    const speed = { type: 'digital', channel: 'Speed', units: 'kph', min: 0, max: 250 };
    const gauges = [...'ABCDEFGHIJKLMNOP'].map((label) => ({ ...speed, id: label, label }));
    await importScreens(page, screensText({ screens: [{ id: 'tall', title: 'Tall', gauges }], rules: [] }));
    await button(page, 'Dismiss').click();
    await tab(page, 'Dashboard').click();
    await button(page, 'Edit the dash').click();
    await expect(page.getByText(/Hold it to move it/)).toBeVisible();

    const screen = await page.context().newCDPSession(page);
    const topOf = async (label) => (await button(page, `Edit ${label}`).boundingBox()).y;
    const touch = (type, y) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 60, y: y + 20 }] : [] });
    async function slide(from, to, holdMs) {
      const [fromY, toY] = [await topOf(from), await topOf(to)];
      const moveTo = (step) => touch('touchMove', fromY + ((toY - fromY) * step) / 8);
      const landing = touch('touchStart', fromY);
      // A swipe does not wait to land, or a slow machine would turn it into a hold.
      if (holdMs) await landing.then(() => page.evaluate((ms) => new Promise((held) => setTimeout(held, ms)), holdMs));
      await Promise.all([landing, moveTo(2)]);
      for (const step of range(3, 9)) await moveTo(step);
      await touch('touchEnd');
    }
    const edits = page.getByRole('button', { name: /^Edit .$/ });
    const order = async () => (await labelsOf(edits)).map((label) => label.at(-1)).join('');

    await slide('A', 'E', 400);
    await expect.poll(order).toBe('BCDEAFGHIJKLMNOP');
    await slide('G', 'B', 1000);
    await expect.poll(order).toBe('GBCDEAFHIJKLMNOP');

    const before = await topOf('G');
    await slide('F', 'C', 0);
    await expect.poll(() => topOf('G')).toBeLessThan(before);
    expect(await order()).toBe('GBCDEAFHIJKLMNOP');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
