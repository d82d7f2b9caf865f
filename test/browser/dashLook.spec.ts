import { dashScreen, gauge } from './dashSteps.ts';
import { expect, test, VIEWPORTS } from './rig.ts';
import { button, openSettingsPage } from './steps.ts';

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
