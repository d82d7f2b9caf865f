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
