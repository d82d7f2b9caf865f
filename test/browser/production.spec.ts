import { existsSync } from 'node:fs';
import path from 'node:path';
import { simulate } from '../../dev/src/simulate.mjs';
import { hasReferenceData, referencePath } from '../support/referenceData.ts';
import { testServer } from '../support/testServer.ts';
import { importAndOpen, traces } from './analysisSteps.ts';
import { expect, test } from './rig.ts';
import { button, typedFile } from './steps.ts';

const webRoot = path.resolve('app/dist');

test('our server serves the production build, in which a log imports and opens', async ({ page }) => {
  expect(existsSync(webRoot), 'Run `npm run build` first, as `npm test` does.').toBe(true);
  const server = await testServer({ webRoot });
  try {
    await page.goto(server.url);
    await button(page, 'I only want to look at logs').click();
    const sonoma = referencePath('logs/racecapture/sonoma.log');
    await importAndOpen(page, hasReferenceData ? sonoma : typedFile('simulated.log', simulate({ laps: 7 }).csv));
    await button(page, /^Lap 7,/).click();
    await page.reload();
    await page.getByRole('radio', { name: 'Traces' }).click();
    await expect(traces(page)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Speed at the cursor' })).toContainText(/\d+\.\d\d/);
  } finally {
    await server.stop();
  }
});

test('the production build says how to allow location, and then records from the browser’s', async ({
  page,
  context,
}) => {
  const server = await testServer({ webRoot });
  try {
    await context.grantPermissions([]);
    await page.goto(server.url);
    await button(page, /^Just this phone/).click();
    await button(page, 'Start the lap timer').click();
    await expect(page.getByText('Allow it for this site')).toBeVisible();

    let latitude = 45.1;
    const moveOn = () => context.setGeolocation({ latitude: (latitude += 0.0002), longitude: -122.3, accuracy: 4 });
    await moveOn();
    await context.grantPermissions(['geolocation']);
    await button(page, 'Record here').click();
    await expect(async () => {
      await moveOn();
      await expect(page.getByRole('img', { name: 'Recording' })).toBeVisible({ timeout: 700 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  } finally {
    await server.stop();
  }
});
