import { engineLog } from '@rtd/core/report/testing/season';
import { readFileSync } from 'node:fs';
import { importAndOpen } from './analysisSteps.ts';
import { expect, expectAccessible, test } from './rig.ts';
import { button, field, group, typedFile } from './steps.ts';

test.use({ viewport: { width: 1440, height: 900 } });

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('a report is limited, sorted and saved, and a value leads to its moment', async ({ openApp, page }) => {
  await openApp({ switchedOff: true });
  await importAndOpen(page, typedFile('engine.log', engineLog({ day: 0, overRev: 7800 })));
  await button(page, /^RPM max, Lap 4: 7800, unusually high/).click();
  await expect(group(page, 'RPM at the cursor')).toContainText('7800');
  await expect(page.getByRole('img', { name: 'Scatter' })).toBeVisible();

  await choose(page, 'Report');
  await button(page, 'Options for Channel report').click();
  await field(page, 'Only while').fill('RPM > 7000');
  await button(page, 'Done').click();
  await button(page, 'Sort by RPM max').click();
  await expect(page.getByRole('group', { name: /^Report: / }).first()).toContainText(/^Lap 4.*7800/);
  await expect(group(page, 'Report: Lap 1')).toHaveText(/^Lap 1—+$/);
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save CSV').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/while RPM > 7000.*\n"Lap 4",.*,7800,/);

  await choose(page, 'Engine');
  await button(page, 'Options for Histogram').click();
  await field(page, 'Only while').fill('"Lap distance" > 9000');
  await button(page, 'Done').click();
  await expect(page.getByText('No values within the limit here.')).toBeVisible();
  await expect(page.getByText(/^Never so in the laps compared/)).toBeVisible();
});
