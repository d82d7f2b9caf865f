import { ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { range } from 'es-toolkit';
import { importAndOpen, toggleChannels, traces } from './analysisSteps.ts';
import { expect, expectAccessible, test } from './rig.ts';
import { button, field, group, typedFile } from './steps.ts';

const WINDOW = { width: 1440, height: 900 };
const sheet = (page, name) => page.getByRole('radio', { name, exact: true });
const panel = (page, name) => page.getByRole('region', { name, exact: true });

test.use({ viewport: WINDOW });

test('a workbook is worked by its keys, and its address outlasts a reload and Back', async ({ openApp, page }) => {
  await openApp({ switchedOff: true });
  await importAndOpen(page, typedFile('oval.log', ovalLog(range(11).map((lap) => [{ apexMps: 20 - lap / 2 }]))));
  await button(page, /^Lap 2,/).click();
  await traces(page).waitFor();
  async function press(...keys) {
    for (const key of keys) await page.keyboard.press(key);
  }

  await press('p', 'n', 'n', 'n', 'p');
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(button(page, /^Chosen lap: Lap 3/)).toBeVisible();
  await press('Home', 'd', 'End');
  // In km/h: 19 m/s in the slower corner, and 40 on the straights.
  await expect(group(page, 'Speed between the cursors')).toHaveText(/Least 68\.40Most 144\.00/);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expectAccessible(page);
  await press('d', 'm');
  await expect(button(page, 'Restore Traces')).toBeVisible();
  const { width, height } = await panel(page, 'Traces').boundingBox();
  expect((width * height) / (WINDOW.width * WINDOW.height)).toBeGreaterThan(0.8);
  await press('Escape', '?');
  await expect(page.getByRole('dialog')).toContainText('Put the second cursor down');
  await press('Escape');

  await button(page, 'Overlay another lap').click();
  await button(page, 'Add the 8 fastest').click();
  await expect(button(page, /^Tenth lap: Lap 10/)).toBeVisible();
  await press('2');
  await expect(sheet(page, 'Brakes')).toBeChecked();
  const chart = await traces(page).boundingBox();
  await page.mouse.move(chart.x + chart.width / 4, chart.y + 50);
  await page.mouse.down();
  await page.mouse.move(chart.x + chart.width / 2, chart.y + 50, { steps: 3 });
  await page.mouse.up();
  await expect(page).toHaveURL(/zoom=0\.2[45]\d*-0\.(5|49)/);

  await page.goBack();
  await expect(sheet(page, 'Driver')).toBeChecked();
  await expect(button(page, 'Show all')).toBeDisabled();
  await page.goForward();
  await expect(button(page, 'Show all')).toBeEnabled();
  const address = page.url();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/analysis\/[\w-]+$/);

  await page.goto(address);
  await expect(sheet(page, 'Brakes')).toBeChecked();
  await expect(button(page, /^Tenth lap: Lap 10/)).toBeVisible();
  await expect(button(page, 'Show all')).toBeEnabled();
});

test('a sheet of one’s own is kept, with a channel that another session lacks', async ({ openApp, page }) => {
  await openApp({ switchedOff: true });
  const logOf = (...names) =>
    [
      ['"Interval"|"ms"|0|0|1', ...names.map((name) => `"${name}"|"mm"|0|99|10`)],
      ...range(50).map((row) => [row * 100, ...names.map((_, at) => 30 + at)]),
    ].join('\n');
  await importAndOpen(page, typedFile('both.log', logOf('Left', 'Right')));
  await traces(page).waitFor();
  const both = page.url();

  await button(page, 'Sheets').click();
  await button(page, 'New sheet').click();
  await expect(field(page, 'Name')).toHaveValue('New sheet');
  await field(page, 'Name').fill('Heights');
  await button(page, 'Done').click();
  await button(page, 'Add a panel').click();
  await page.getByRole('radio', { name: /^Traces/ }).click();
  await expect(page.getByText('No channels to draw')).toBeVisible();
  await toggleChannels(page, 'Left');
  await button(page, 'Options for Traces').click();
  await button(page, 'Share a scale with Left').click();
  await page.getByRole('radio', { name: /^Right/ }).click();
  await field(page, 'Top').fill('800');
  await button(page, 'Done').click();
  await expect(panel(page, 'Traces').getByText('800', { exact: true })).toBeVisible();

  await importAndOpen(page, typedFile('one.log', logOf('Left')));
  await sheet(page, 'Heights').click();
  await expect(page.getByText('Not in this session: Right')).toBeVisible();
  await toggleChannels(page, 'Interval');
  await page.goto(both);
  await sheet(page, 'Heights').click();
  await expect(group(page, 'Right at the cursor')).toContainText('31');
});
