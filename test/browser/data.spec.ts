import { diskFile } from '@rtd/cli/diskFile';
import { restoreBackup } from '@rtd/core/backup/restore';
import { newPhone } from '@rtd/core/backup/testing/phones';
import { simulate } from '../../dev/src/simulate.mjs';
import { expect, expectAccessible, test } from './rig.ts';
import { button, group, openSettingsPage, pickFile, pickLogs, typedFile } from './steps.ts';
import { finishWizard } from './wizardSteps.ts';

/** Long enough for several chunks. */
const { csv: LOG, samples } = simulate({ laps: 3, hz: 50 });
const sessionRow = (page) => page.getByRole('button', { name: /3 laps/ });

async function openWithSession(openApp, page) {
  const rig = await openApp({ switchedOff: true });
  await pickLogs(page, typedFile('practice.log', LOG));
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(sessionRow(page)).toBeVisible();
  return rig;
}

async function deleteAll(page) {
  await button(page, 'Delete all').click();
  await button(page, 'Delete everything').click();
  await finishWizard(page);
}

test('acceptance 12: after Delete all the Analysis list is empty and the device key is blank', async ({
  openApp,
  page,
}) => {
  await openWithSession(openApp, page);
  await openSettingsPage(page, 'Podium');
  await page.getByLabel('Device key').fill('KEY-123');
  await openSettingsPage(page, 'Your data');
  await deleteAll(page);

  await page.getByRole('tab', { name: 'Analysis' }).click();
  await expect(page.getByRole('heading', { name: /No sessions/ })).toBeVisible();
  await openSettingsPage(page, 'Podium');
  await expect(page.getByLabel('Device key')).toHaveValue('');
});

test('a backup brings sessions and settings back to an emptied app', async ({ openApp, page }) => {
  await openWithSession(openApp, page);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await openSettingsPage(page, 'Your data');
  const downloading = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const backup = await (await downloading).path();

  // Unpatched, expo-sqlite in a browser gives back one chunk's bytes for another's.
  const phone = await newPhone();
  await restoreBackup(await diskFile(backup), phone);
  const [{ values }] = await phone.sessions.traces((await phone.sessions.list())[0].id, ['Interval']);
  expect([...values]).toEqual(samples.map(({ tMs }) => tMs));
  await deleteAll(page);

  await openSettingsPage(page, 'Your data');
  await pickFile(page, 'Restore', backup);
  await expect(group(page, 'Sessions')).toContainText('Added');
  await expect(group(page, 'Settings')).toContainText('UpdatedUnits');
  await expectAccessible(page);
  await page.evaluate('window.isSamePage = true');
  await button(page, 'Restore backup').click();
  await expect(page.getByText('The backup was restored.')).toBeVisible();
  await pickFile(page, 'Restore', backup);
  await expect(page.getByRole('heading', { name: 'Nothing to restore' })).toBeVisible();
  await button(page, 'Done').click();
  expect(await page.evaluate('window.isSamePage')).toBe(true);

  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await expect(sessionRow(page)).toBeVisible();
});

test('every screen has an address, Back works, and a second tab waits for the first', async ({
  openApp,
  page,
  context,
}) => {
  const { url } = await openApp({ switchedOff: true });
  await page.getByRole('tab', { name: 'Track' }).click();
  await openSettingsPage(page, 'About');
  await expect(page).toHaveURL(/\/settings\/about$/);
  for (const address of [/\/settings$/, /\/track$/]) {
    await page.goBack();
    await expect(page).toHaveURL(address);
  }
  await expect(page.getByRole('tab', { name: 'Track', selected: true })).toBeVisible();

  const second = await context.newPage();
  await second.goto(new URL('/settings/about', url).href);
  await expect(second.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await page.close();
  await expect(second.getByText(/Track data © OpenStreetMap contributors/)).toBeVisible();
});
