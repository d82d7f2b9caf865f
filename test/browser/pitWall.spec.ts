import { AxeBuilder } from '@axe-core/playwright';
import { simulatedCar } from '@rtd/dev/car/car';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { readFile } from 'node:fs/promises';
import { linkFrom, startTeam, test } from './pitWallSteps.ts';
import { expect } from './rig.ts';
import { button, doubleTap, openSettingsPage } from './steps.ts';
import { finishWizard } from './wizardSteps.ts';

const group = (page, name) => page.getByRole('group', { name });

test('a lap, an alarm, a stop and an answered message cross between car and wall', async ({
  page: car,
  openApp,
  server,
  otherBrowser,
}) => {
  const source = simulatedCar({ pitStops: [{ afterLap: 2, stopS: 900 }], fill: { channels: 0, rateHz: 10 } });
  const { emulator } = await openApp({ source, serverUrl: server.url });
  await openSettingsPage(car, 'Alarms');
  await button(car, 'Add a rule for: Choose').click();
  await car.getByRole('radio', { name: /^Battery/ }).click();
  await car.getByRole('radio', { name: 'Low', exact: true }).click();
  await car.getByRole('textbox', { name: 'Alarm' }).fill('11.8');
  await button(car, 'Save').click();
  await openSettingsPage(car, 'Pit timer');
  await car.getByLabel('Required stop time').fill('900');
  await startTeam(car, 'Late Apex Racing', '42');
  const wall = await otherBrowser(await linkFrom(car, 'crew'));
  await expect(wall.getByRole('banner')).toContainText(/Late Apex Racing.*Live/);

  await car.getByRole('tab', { name: 'Dashboard' }).click();
  emulator.setSpeed(50);
  await expect(wall.getByRole('banner')).toContainText('In the pits', { timeout: 120_000 });
  // Until the car has come to rest in its box, a message would be a banner above the stop screen.
  await expect(group(car, 'Stationary')).toContainText(/0:[1-5]\d|[1-9]:\d\d/);
  emulator.setSpeed(1);
  await expect(wall.getByRole('img', { name: /^Map of Sonoma/ })).toContainText('42');

  await expect(group(wall, 'In the pits')).toContainText(/of 15:00.*Leave in\d+:\d\d/);

  emulator.override('Battery', 11.5);
  await expect(wall.getByRole('alert')).toHaveText('Battery low');

  const text = '<b>Any smoke</b>?';
  await wall.getByRole('textbox', { name: 'Message' }).fill(text);
  for (const step of ['Trends', 'Back']) await button(wall, step).click();
  await expect(wall.getByRole('textbox', { name: 'Message' })).toHaveValue(text);
  await wall.getByRole('textbox', { name: 'Message' }).press('Enter');
  await expect(group(wall, text)).toContainText(/Sent.*Displayed/);
  const message = await car.getByRole('alert').filter({ hasText: text }).boundingBox();
  for (const name of ['Alarm banner', 'Stop clock']) {
    const { y, height } = await group(car, name).boundingBox();
    expect(message.y, name).toBeGreaterThanOrEqual(y + height);
  }
  expect((await button(car, 'NO').boundingBox()).height).toBeGreaterThanOrEqual(64);
  await button(car, 'NO').click();
  await expect(group(wall, text)).toContainText('Answer: NO');

  await test.step('a double tap sends one message, and answers one', async () => {
    await doubleTap(button(wall, 'Pit now'));
    await button(wall, 'Save fuel').click();
    await expect(group(wall, 'Save fuel')).toBeVisible();
    await expect(group(wall, /^Pit now/)).toHaveCount(1);
    await doubleTap(button(car, 'OK'), 600);
    await expect(group(wall, 'Save fuel')).toContainText('Displayed');
    await expect(wall.getByText('Answer: OK')).toHaveCount(1);
  });

  await button(wall, 'Race').click();
  await button(wall, 'Name the driver').click();
  await wall.getByLabel('New driver').fill('Kim');
  await button(wall, 'Add').click();
  await expect(wall.getByRole('status', { name: 'Changes' })).toHaveText('The car has every change');
  await expect(car.getByRole('radio', { name: 'Kim' })).toBeChecked();
  await button(wall, 'Back').click();
  await expect(wall.getByRole('banner')).toContainText('Kim');
  await expect(wall.getByText('Answer: OK')).toHaveCount(1);
  expect((await new AxeBuilder({ page: wall }).analyze()).violations).toEqual([]);

  emulator.stop();
  await expect(wall.getByRole('banner')).toContainText(/Data \d+ s old/);
  await expect(group(wall, 'Oil pressure')).toContainText('—');

  await wall.reload();
  await wall.getByRole('button', { name: /^Lap 1, 2:\d\d/ }).click();
  await button(wall, 'Download').click();
  const [download] = await Promise.all([wall.waitForEvent('download'), button(wall, 'Export').click()]);
  const rows = (await readFile(await download.path(), 'utf8')).split('\n');
  expect(rows[0]).toContain('"OilPress"');
  expect(rows.length).toBeGreaterThan(2 * 120 * 10);
});

test('each team sees only its own car, a viewer cannot send, and a revoked link closes at once', async ({
  page: ours,
  openApp,
  startRig,
  server,
  otherBrowser,
}) => {
  const carWith = (value) => ({ serverUrl: server.url, source: scripted([{ name: 'Coolant', units: '°C', value }]) });
  await openApp(carWith(88));
  const theirs = await otherBrowser((await startRig(carWith(99))).url);
  await finishWizard(theirs);
  await startTeam(ours, 'Late Apex', '42');
  await startTeam(theirs, 'Night Shift', '7');

  const wall = await otherBrowser(await linkFrom(theirs, 'viewer'));
  await expect(group(wall, 'Coolant')).toContainText('99.0');
  await expect(wall.locator('body')).not.toContainText(/Late Apex|88\.0/);
  await expect(wall.getByRole('textbox')).toHaveCount(0);

  await button(theirs, 'Revoke').last().click();
  await button(theirs, 'Revoke viewer links').click();
  await expect(wall.locator('body')).toContainText('This link no longer works');
  await expect(wall.locator('body')).not.toContainText('Night Shift');

  await wall.goto(await linkFrom(theirs, 'viewer'));
  await expect(group(wall, 'Coolant')).toContainText('99.0');
  await wall.goto(await linkFrom(ours, 'viewer'));
  await expect(group(wall, 'Coolant')).toContainText('88.0');
  await expect(wall.locator('body')).not.toContainText(/Night Shift|99\.0/);

  await test.step('a phone that is cut off goes on saying why', async () => {
    await wall.goto(await linkFrom(ours, 'crew'));
    await expect(button(wall, 'Pit now')).toBeVisible();
    for (const step of ['Settings', 'Cut off its phone', 'Cut it off']) await button(wall, step).click();
    await expect(ours.getByRole('status')).toContainText('The team took this phone off');
  });
});
