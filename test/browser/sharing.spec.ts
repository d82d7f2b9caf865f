import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { readFileSync } from 'node:fs';
import { importAndOpen, traces } from './analysisSteps.ts';
import { startTeam, test } from './pitWallSteps.ts';
import { expect, expectAccessible } from './rig.ts';
import { button, openSettingsPage, pickLogs, tab, typedFile } from './steps.ts';

async function saved(page, way: RegExp, action: string) {
  await button(page, 'Share').click();
  await button(page, way).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  return { name: download.suggestedFilename(), mimeType: '', buffer: readFileSync(await download.path()) };
}

test('the sample becomes a picture, and a session file that opens again unless it is cut', async ({
  openApp,
  page,
}) => {
  await openApp({ source: scripted([]) });
  await tab(page, 'Analysis').click();
  await button(page, 'Try a simulated sample').click();
  await expect(page.getByRole('heading', { name: 'Sample session (simulated)' })).toBeVisible();

  const { buffer: png } = await saved(page, /^Picture/, 'Save the picture');
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 1080, 1350]);

  const file = await saved(page, /^Session file/, 'Save the file');
  await pickLogs(page, [file, { ...file, name: 'cut.rtdsession', buffer: file.buffer.subarray(0, -100) }]);
  await expect(page.getByText('cut.rtdsession is damaged or cut short.')).toBeVisible();
  await expect(page.getByText('You had all of this already.')).toBeVisible();
});

test('a link opens in another browser, is kept and compared there, and ends when it is revoked', async ({
  openApp,
  page,
  server,
  otherBrowser,
}) => {
  await openApp({ serverUrl: server.url, source: scripted([]) });
  await startTeam(page, 'Late Apex', '42');
  await importAndOpen(page, typedFile('Theirs.log', ovalLog(IMPERFECT_LAPS)));
  await button(page, 'Share').click();
  await button(page, /^Link/).click();
  await page.getByRole('checkbox', { name: /^Lap 1/ }).click();
  await button(page, 'Make the link').click();
  const link = await page.getByText(/\/laps#/).innerText();
  await button(page, 'Close').click();

  const visitor = await otherBrowser(link);
  await expect(traces(visitor)).toBeVisible();
  await expect(button(visitor, /^Reference lap: Lap 1/)).toBeVisible();
  await expectAccessible(visitor);
  await button(visitor, 'Keep or compare').click();
  await button(visitor, /^Keep in this browser/).click();
  await expect(visitor.getByText('Only these laps were shared.')).toBeVisible();
  await importAndOpen(visitor, typedFile('Mine.log', ovalLog([[], [], []])));
  await expect(visitor.getByText('Mine · Dry')).toBeVisible();

  await visitor.goto(link);
  await button(visitor, 'Keep or compare').click();
  await button(visitor, /^Compare with mine/).click();
  await expect(button(visitor, /^Reference lap: .*0:49\./)).toBeVisible();

  await openSettingsPage(page, 'Links to laps');
  await button(page, /^Revoke .*: laps 1, /).click();
  await button(page, 'Revoke the link').click();
  await expect(page.getByText('None. To make one')).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByText('This link has been revoked')).toBeVisible();
});
