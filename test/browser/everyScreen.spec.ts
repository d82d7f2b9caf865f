import { simulate } from '../../dev/src/simulate.mjs';
import { importAndOpen } from './analysisSteps.ts';
import { expect, expectAccessible, test, VIEWPORTS } from './rig.ts';
import { button, tab, typedFile } from './steps.ts';

const CONTROLS = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]';

/** Presses Tab until every control in view has had the focus. */
async function expectReachedByTab(page) {
  const unreached = await page.evaluateHandle((selector) => {
    const isUsable = (each) =>
      each.checkVisibility() && !each.closest('[aria-disabled=true], [aria-hidden=true], :disabled');
    const left = new Set([...document.querySelectorAll(selector)].filter(isUsable));
    left.delete(document.activeElement);
    document.addEventListener('focusin', ({ target }) => left.delete(target));
    return left;
  }, CONTROLS);
  const names = () =>
    unreached.evaluate((left) =>
      [...left].filter((each) => each.isConnected).map((each) => each.ariaLabel ?? each.textContent),
    );
  for (let round = 0; round < 20 && (await names()).length > 0; round++) {
    for (let press = 0; press < 10; press++) await page.keyboard.press('Tab');
  }
  expect(await names(), `out of the keyboard's reach at ${page.url()}`).toEqual([]);
}

async function openAndCheck(page, control) {
  await control.press('Enter');
  await expect(page.getByText(/^Loading /)).toHaveCount(0);
  await expectAccessible(page);
  await expectReachedByTab(page);
}

test.beforeEach(async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  const { emulator } = await openApp({ model: 'ble' });
  await expect(page.getByRole('img', { name: 'Recording' })).toBeVisible();
  emulator.setSpeed(0);
});

test('every page of Settings is accessible, and works by keyboard', async ({ page }) => {
  await openAndCheck(page, tab(page, 'Settings'));
  const rows = await page.getByRole('main').getByRole('button', { name: / / }).all();
  expect(rows.length).toBeGreaterThan(10);
  for (const row of rows) {
    await openAndCheck(page, row);
    await button(page, 'Back').press('Enter');
  }
});

test('every page of Setup is accessible, and works by keyboard', async ({ page }) => {
  await tab(page, 'Setup').press('Enter');
  const sections = page.getByRole('navigation', { name: 'Setup sections' }).getByRole('button');
  await expect.poll(() => sections.count()).toBeGreaterThan(10);
  for (const section of await sections.all()) await openAndCheck(page, section);
});

test('the dash, Track and Analysis screens are accessible, and work by keyboard', async ({ page }) => {
  await openAndCheck(page, tab(page, 'Dashboard'));
  await openAndCheck(page, tab(page, 'Track'));
  await openAndCheck(page, button(page, 'Edit lines'));
  await importAndOpen(page, typedFile('practice.log', simulate({ laps: 3 }).csv));
  await openAndCheck(page, button(page, /^Lap 1,/));
  await openAndCheck(page, button(page, 'Back'));
  await openAndCheck(page, button(page, /^Race report/));
  await openAndCheck(page, tab(page, 'Analysis'));
});
