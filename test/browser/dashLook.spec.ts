import { screensText } from '@rtd/core/dash/screensFile';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { range } from 'es-toolkit';
import { dashScreen, gauge, importScreens } from './dashSteps.ts';
import { expect, test, VIEWPORTS } from './rig.ts';
import { button, openSettingsPage, tab } from './steps.ts';

const WINDOWS = [...Object.values(VIEWPORTS), { width: 360, height: 640 }, { width: 820, height: 1180 }];

/** Runs in the page. Lists each text whose ink leaves its gauge or touches another text. */
function textFaults(screen) {
  return [...screen.children].flatMap((tile) => {
    const inks = [];
    for (const texts = document.createTreeWalker(tile, NodeFilter.SHOW_TEXT); texts.nextNode();) {
      const node = texts.currentNode;
      const range = new Range();
      range.selectNode(node);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const em = parseFloat(getComputedStyle(node.parentElement).fontSize);
      const middle = (top + bottom) / 2 + 0.04 * em;
      const shownRight = Math.min(right, node.parentElement.getBoundingClientRect().right);
      inks.push({
        text: node.data,
        left: left + 1,
        right: shownRight - 1,
        top: middle - em / 3,
        bottom: middle + em / 3,
      });
    }
    const box = tile.getBoundingClientRect();
    const isInside = (ink) =>
      ink.left >= box.left && ink.right <= box.right && ink.top >= box.top && ink.bottom <= box.bottom;
    const touch = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    return inks
      .filter((ink) => !isInside(ink) || inks.some((other) => other !== ink && touch(ink, other)))
      .map(({ text }) => `${tile.ariaLabel}: ${text}`);
  });
}

test('no ready-made screen clips or overlaps its text in any window, and times can be hidden', async ({
  openApp,
  page,
}) => {
  await openApp();
  await expect(button(page, 'Create from enabled channels')).toBeEnabled();
  await button(page, 'Race dash').click();
  await button(page, 'Unlock the dash').click();
  await button(page, 'Edit the dash').click();
  for (const name of ['Full-screen timer', 'Endurance', 'Engine', 'Tyres', 'Map and g-force', 'All channels']) {
    for (const step of ['Screens', 'Add a screen', name]) await button(page, step).click();
  }
  await button(page, 'Done').click();

  for (const window of WINDOWS) {
    await page.setViewportSize(window);
    for (const title of ['Timer', 'Endurance', 'Engine', 'Tyres', 'Driver', 'All 1', 'Race']) {
      await page.getByRole('tab', { name: title }).click();
      const where = `${title} at ${window.width} by ${window.height}`;
      await expect.poll(() => dashScreen(page, title).evaluate(textFaults), where).toEqual([]);
    }
  }

  await openSettingsPage(page, 'Dash');
  await page.getByRole('switch', { name: 'Hide all times' }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  for (const name of ['Delta to best', 'Last lap', 'Best lap'])
    await expect(gauge(page, name)).toHaveText(`${name}Times hidden`);
  await expect(page.getByRole('region', { name: 'Bottom bar' })).toContainText('Times hidden');
});

const SMALL_PHONES = [
  VIEWPORTS.onItsSide,
  { width: 640, height: 360 },
  { width: 568, height: 320 },
  { width: 360, height: 640 },
  { width: 320, height: 568 },
];

const CAR = [
  { name: 'Speed', units: 'kph', precision: 0, max: 250 },
  { name: 'RPM', precision: 0, max: 8000, value: 6200 },
  { name: 'Gear', precision: 0, max: 6, value: 3 },
  { name: 'Coolant', units: 'C', precision: 0, max: 150, value: 90 },
  { name: 'OilTemp', units: 'C', precision: 0, max: 150, value: 104 },
  { name: 'OilPress', units: 'bar', precision: 1, max: 10, value: 4.2 },
  ...['FL', 'FR', 'RL', 'RR'].map((corner) => ({ name: `TireTmp${corner}`, units: 'C', max: 150, value: 85 })),
];

/** Runs in the page. Lists each gauge whose largest number is under 20 px. */
function illegible(screen) {
  return [...screen.children].flatMap((tile) => {
    const numbers = [...tile.querySelectorAll('[dir]')].filter(({ textContent }) => /^[\d:.+−]+$/.test(textContent));
    const largest = Math.max(...numbers.map((text) => parseFloat(getComputedStyle(text).fontSize)));
    return numbers.length > 0 && largest < 20 ? `${tile.ariaLabel}: ${largest} px` : [];
  });
}

test('on a small phone, digits stay large in four rows, and under an alarm and a message', async ({
  openApp,
  page,
}) => {
  const { emulator } = await openApp({ source: scripted(CAR) });
  await expect(button(page, 'Create from enabled channels')).toBeEnabled();
  for (const step of ['Race dash', 'Edit the dash']) await button(page, step).click();
  for (const name of ['Endurance', 'Engine', 'Tyres']) {
    for (const step of ['Screens', 'Add a screen', name]) await button(page, step).click();
  }
  await openSettingsPage(page, 'Dash');
  const gauges = range(16).map((id) => ({
    id: `${id}`,
    type: 'bar',
    channel: 'OilTemp',
    units: 'C',
    min: 0,
    max: 150,
  }));
  await importScreens(page, screensText({ screens: [{ id: 'bars', title: 'Bars', gauges }], rules: [] }));
  await button(page, 'Dismiss').click();
  await tab(page, 'Dashboard').click();

  async function expectLegible(check) {
    for (const window of SMALL_PHONES) {
      await page.setViewportSize(window);
      for (const title of ['Race', 'Endurance', 'Engine', 'Tyres', 'Bars']) {
        await page.keyboard.press('ArrowRight');
        const screen = dashScreen(page, title);
        await expect(screen.getByRole('group').last()).toBeInViewport({ ratio: 0.99 });
        const faults = async () => [...(await screen.evaluate(illegible)), ...(await screen.evaluate(textFaults))];
        await expect.poll(faults, `${title} at ${window.width} by ${window.height}`).toEqual([]);
      }
      await check();
    }
  }

  await expectLegible(() => expect(dashScreen(page).getByRole('group')).toHaveCount(16));

  emulator.override('Speed', 120);
  emulator.override('Coolant', 118);
  const message = () => emulator.push({ alertmessage: { id: Date.now() % 1e6, priority: 1, message: 'Fuel OK?' } });
  message();
  await expect(button(page, 'Silence')).toBeVisible();
  await expectLegible(async () => {
    await expect(button(page, 'YES')).toBeInViewport({ ratio: 1 });
    message();
  });
});
