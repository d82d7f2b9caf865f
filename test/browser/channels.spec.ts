import { ovalLog, SIDEWAYS } from '@rtd/core/analysis/testing/ovalLog';
import { replay } from '@rtd/dev/emulator/sources/replay';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { range } from 'es-toolkit';
import { importAndOpen, traces } from './analysisSteps.ts';
import { gauge } from './dashSteps.ts';
import { expect, test, VIEWPORTS } from './rig.ts';
import { button, field, group, openSettingsPage, typedFile } from './steps.ts';

async function pick(page, label: string, option: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test("a channel is corrected from its gauge's editor, and a gauge given another loses its label", async ({
  openApp,
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.upright);
  const source = scripted([
    { name: 'Coolant', units: 'C', value: 90 },
    { name: 'Analog3', units: 'Units', value: 58 },
  ]);
  await openApp({ source });
  for (const step of ['Create from enabled channels', 'Edit the dash', 'Edit Analog3', 'Correct this channel']) {
    await button(page, step).click();
  }
  await pick(page, 'It means', 'Oil pressure');
  await pick(page, 'Its numbers are in', 'psi');
  const sheet = page.getByRole('dialog', { name: 'Correct Analog3' });
  await expect(sheet).toContainText('4.00 bar');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
  await expect(group(page, 'Preview')).toContainText(/Oil pressure.*bar/);
  await expect(field(page, 'Maximum')).toHaveValue(/^6\.89/);

  await field(page, 'Label').fill('Sump');
  for (const step of ['Save', 'Edit Sump', 'Channel: Analog3']) await button(page, step).click();
  await page.getByRole('radio', { name: /^Coolant/ }).click();
  for (const step of ['Save', 'Done']) await button(page, step).click();
  await expect(gauge(page, 'Coolant')).toHaveCount(2);

  await openSettingsPage(page, 'Channel meanings');
  await expect(button(page, /^Analog3 Oil pressure · psi Corrected/)).toBeVisible();
});

test('an imported channel is corrected from Car health and from the traces', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openApp({ switchedOff: true });
  const columns = { '"Speed"|"kph"': ({ mps }) => (mps / 0.44704).toFixed(2), '"TPS"|"%"': () => -40 };
  await importAndOpen(page, typedFile('oval.log', ovalLog([[], [], []], { columns })));
  await expect(group(page, 'Health: Lap 1')).toContainText('89.48');
  await button(page, 'Speed km/h: correct it').click();
  await pick(page, 'Its numbers are in', 'mph');
  await button(page, 'Save').click();
  await expect(page.getByText('1 session timed again.')).toBeVisible();
  await expect(group(page, 'Health: Lap 1')).toContainText('144.00');

  await button(page, /^Lap 1,/).click();
  await expect(group(page, 'TPS at the cursor')).toHaveText('−40−40');
  for (const step of ['Channels', 'Correct TPS']) await button(page, step).click();
  await page.getByRole('switch', { name: 'Reverse its sign' }).click();
  for (const step of ['Save', 'Done']) await button(page, step).click();
  await expect(group(page, 'TPS at the cursor')).toHaveText('4040');
});

test('the g-g circle waits until it has found its axes', async ({ openApp, page }) => {
  const { emulator } = await openApp({ source: await replay(ovalLog([[], [], []], { columns: SIDEWAYS })) });
  await button(page, 'Map and g-force').click();
  await expect(gauge(page, 'G-force')).toContainText('Drive a few corners');
  emulator.setSpeed(5);
  await expect(gauge(page, 'G-force')).toContainText('0.8 g', { timeout: 25_000 });
});

test('a session of two hours is drawn whole, and is exact at the cursor', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openApp({ switchedOff: true });
  const rows = range(0, 7_200_000, 20).map((tMs) => `${tMs},${tMs === 20 ? 9000 : 3000 + 10 * (tMs % 140)}`);
  await importAndOpen(page, typedFile('long.log', ['"Interval"|"ms"|0|0|50,"RPM"|""|0|0|50', ...rows].join('\n')));
  await expect(group(page, 'RPM at the cursor')).toHaveText('3000');
  await expect(page.getByText('8000', { exact: true })).toBeVisible();
  await traces(page).hover();
  await page.mouse.wheel(0, -2900);
  // Only a line through every sample is stroked: one to each 20 ms of about 1.7 s.
  const pointsDrawn = () =>
    page
      .locator('svg:not([viewBox="0 0 24 24"]) path[fill="none"]')
      .evaluateAll((tiles) => tiles.flatMap((tile) => tile.getAttribute('d').split(' ')).length / 2);
  await expect.poll(pointsDrawn).toBeGreaterThan(80);
});
