import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { readFileSync } from 'node:fs';
import { gauge } from './dashSteps.ts';
import { expect, expectAccessible, test } from './rig.ts';
import { button, openSettingsPage } from './steps.ts';
import { finishWizard } from './wizardSteps.ts';

const bar = (page) => page.getByRole('banner');
const parked = () => scripted([{ name: 'Coolant', units: 'C', precision: 0, value: 90 }]);

test('acceptance 1: after the wizard, the bar shows Connected with model and firmware', async ({ openApp, page }) => {
  const { emulator } = await openApp({ model: 'ble', source: parked() });
  await expect(bar(page)).toContainText(`Connected${emulator.name} · 2.19.0`, { timeout: 10_000 });

  await test.step('diagnostics are exported without the serial number', async () => {
    await openSettingsPage(page, 'Diagnostics');
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export diagnostics').click()]);
    const text = readFileSync(await download.path(), 'utf8');
    expect(JSON.parse(text)).toMatchObject({ versions: { app: '1.0.0' }, channels: [{ name: 'Coolant' }] });
    expect(text).not.toContain('EMULATED');
  });
});

test('acceptance 4: when the logger stops, gauges show a dash and the bar Searching', async ({ openApp, page }) => {
  const { emulator } = await openApp({ source: parked() });
  await button(page, 'Create from enabled channels').click();
  await expect(gauge(page, 'Coolant')).toContainText('90');
  emulator.stop();
  await expect(gauge(page, 'Coolant')).toContainText('—');
  await expect(bar(page)).toContainText(/Searching\s*Last data \d+ s ago/);
  emulator.start();
  await expect(gauge(page, 'Coolant')).not.toContainText('—');
});

test('with two loggers nearby it asks, warns of old firmware, remembers and forgets', async ({ startRig, page }) => {
  const { url, addEmulator } = await startRig({ source: parked() });
  addEmulator({ model: 'track-mk2', firmware: '2.16.0', source: parked() });
  await page.goto(url);
  await page.getByRole('heading', { name: /What is in your car/ }).waitFor();
  await expectAccessible(page);
  await finishWizard(page);

  const sheet = page.getByRole('dialog', { name: 'Connection' });
  await expect(sheet).toContainText('Choose your logger');
  await sheet.getByRole('textbox').fill('192.168.4');
  await sheet.getByRole('textbox').press('Enter');
  await expect(sheet.getByRole('alert')).toContainText('is not an address');
  await button(sheet.getByRole('group', { name: /Classic/ }), 'Connect to RaceCapture/Track MK2').click();
  await expect(sheet).toContainText('It runs 2.16.0, and the app needs 2.19.0');
  await expectAccessible(page);

  await page.reload();
  await page.getByRole('button', { name: /Connected.*Track MK2/ }).click();
  await button(sheet, 'Forget').click();
  await button(sheet, 'Close').click();
  await expect(bar(page)).toContainText('Disconnected');
});

test('on a small phone in a moving car, a tap on the bar first unlocks the dash', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openApp({ source: scripted([{ name: 'Speed', units: 'kph', value: 80 }]) });
  await button(page, 'Create from enabled channels').click();
  await expect(bar(page)).toContainText('Unlock');
  await expect(bar(page).getByText('Connected')).toBeInViewport({ ratio: 1 });
  await expect(bar(page).getByText('Unlock')).toBeInViewport({ ratio: 1 });
  await bar(page).getByText('Connected').click();
  await expect(page.getByRole('tab', { name: 'Track' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await bar(page).getByText('Connected').click();
  await expect(page.getByRole('dialog', { name: 'Connection' })).toBeVisible();
});
