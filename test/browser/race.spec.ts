import { AxeBuilder } from '@axe-core/playwright';
import { simulatedCar } from '@rtd/dev/car/car';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { readFile } from 'node:fs/promises';
import { expect, test, VIEWPORTS } from './rig.ts';
import { button, group, openSettingsPage } from './steps.ts';

const GREEN = 'rgb(47, 229, 132)';
const PLAIN = 'rgb(244, 247, 250)';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const stopScreen = (page) => page.getByRole('region', { name: 'Pit stop', exact: true });
const recordingBadge = (page) => page.getByRole('banner').getByText('Rec', { exact: true });
const openDash = (page) => page.getByRole('tab', { name: 'Dashboard' }).click();

test('acceptance 7: 45 s at 20 km/h, then 60 km/h, is one stop of about 45 s', async ({ openApp, page }) => {
  let slowFromMs = Infinity;
  const kmh = (ms) => (ms < slowFromMs ? 100 : ms < slowFromMs + 45_000 ? 20 : 60);
  const source = scripted([{ name: 'Interval' }, { name: 'Speed', units: 'kph', max: 250, value: kmh }]);
  const { emulator } = await openApp({ source });
  const bottomBar = page.getByRole('region', { name: 'Bottom bar' });
  await expect(recordingBadge(page)).toBeVisible();

  slowFromMs = emulator.driveMs + 1000;
  emulator.setSpeed(3);
  await expect(page.getByRole('timer', { name: 'Pit time' })).toContainText(/Pit stop\?0:\d\d/);
  await expect(stopScreen(page)).toBeHidden();
  emulator.setSpeed(20);

  await bottomBar.getByText('Last pit').click();
  await expect(group(page, 'Unconfirmed').getByText(/^Lap 1/)).toHaveText([/0:4(4\.9|5\.[01])$/]);
  await page.getByRole('button', { name: /^Confirm Lap 1/ }).click();
  await expect(group(page, 'Unconfirmed')).toBeHidden();
  await button(page, 'Back').click();
  await expect(bottomBar).toContainText(/0:4[45]/);
});

test('a timed stop counts down under an alarm, through a dead logger and a reload', async ({ openApp, page }) => {
  const car = { kmh: 0, coolant: 90 };
  const { emulator } = await openApp({
    speed: 5,
    source: scripted([
      { name: 'Interval' },
      { name: 'Speed', units: 'kph', max: 250, value: () => car.kmh },
      { name: 'Coolant', units: 'C', max: 150, precision: 0, value: () => car.coolant },
    ]),
  });

  await test.step('bad rules are refused under their field, and good ones can be saved by name', async () => {
    await openSettingsPage(page, 'Pit timer');
    await field(page, 'Exit speed').fill('30');
    await expect(page.getByRole('alert')).toHaveText('The exit speed cannot be below the entry speed.');
    await field(page, 'Exit speed').fill('50');
    await field(page, 'Pit lane limit').fill('35');
    await field(page, 'Required stop time').fill('20');
    await field(page, 'Name for these rules').fill('Splash');
    await button(page, 'Save').click();
    await field(page, 'Required stop time').fill('3600');
  });

  await test.step('twenty drivers can be listed, and no more', async () => {
    await openSettingsPage(page, 'Drivers and fuel');
    for (let count = 1; count <= 21; count++) {
      await field(page, 'New driver').fill(`Driver ${count}`);
      await field(page, 'New driver').press('Enter');
    }
    await expect(page.getByText(/^\d+\. Driver/)).toHaveCount(20);
    await expect(page.getByRole('alert')).toHaveText('Up to 20 drivers can be listed.');
    await field(page, 'Tank size').fill('60');
  });

  await test.step('a halt takes over the dash, and hides neither the coolant nor its alarm', async () => {
    await openSettingsPage(page, 'Alarms');
    await button(page, 'Add Coolant').click();
    await openDash(page);
    await page.setViewportSize(VIEWPORTS.onItsSide);
    car.kmh = 120;
    await expect(recordingBadge(page)).toBeVisible();
    Object.assign(car, { kmh: 0, coolant: 131 });
    await expect(group(stopScreen(page), 'Coolant')).toContainText('131');
    const alarm = await group(page, 'Alarm banner').boundingBox();
    const countdown = await page.getByRole('timer', { name: 'Leave the box in' }).boundingBox();
    expect(alarm.y + alarm.height).toBeLessThan(countdown.y);
    await expect(group(page, 'In pit lane')).toContainText(/0:[2-5]\d|[1-9]:\d\d/);
  });

  await test.step('the stop is still running after a reload with the logger off, timed by the date', async () => {
    emulator.stop();
    // A session is offered a report once its stop is on disk.
    await page.getByRole('tab', { name: /Analysis/ }).click();
    await page.getByText('Recorded session').click();
    await expect(page.getByText('Race report')).toBeVisible();
    await openDash(page);
    await page.reload();
    await expect(group(page, 'In pit lane')).toContainText(/lane≈(0:[2-5]\d|[1-9]:\d\d)/);
  });

  await test.step('it leaves other screens alone, flashes at the target and warns of speeding', async () => {
    await openSettingsPage(page, 'Pit timer');
    await button(page, 'Use Splash').click();
    await openDash(page);
    await expect(page.getByRole('timer', { name: 'Leave now' })).toHaveText('GO');
    const ground = () => group(page, 'Stop clock').evaluate((tile) => getComputedStyle(tile).backgroundColor);
    await expect.poll(ground, { intervals: [130] }).toBe(GREEN);
    await expect.poll(ground, { intervals: [130] }).not.toBe(GREEN);

    Object.assign(car, { kmh: 42, coolant: 90 });
    emulator.start();
    await expect(stopScreen(page)).toContainText('Slow down');
    await button(page, 'Back to the gauges').click();
    await expect(page.getByRole('timer', { name: 'Pit time' })).toContainText('In the pits');
    car.kmh = 120;
    await expect(page.getByRole('timer', { name: 'Pit time' })).toBeHidden();
  });

  await test.step('the dash asks whether fuel went in, and the stop is not shown as exact', async () => {
    await group(page, 'Fuel added').click();
    await expect(group(page, 'Fuel range')).toContainText('Fuel added on lap 1?');
    await button(page, 'Filled up').click();
    await expect(group(page, 'Fuel range')).toContainText('60.0 L');
    await expect(group(page, 'Pit stops')).toContainText(/Lap 1 · about \d:\d\d.*Filled up/);
  });
});

test('a race with a driver change and fuel ends in a report', async ({ openApp, page }) => {
  const source = simulatedCar({ pitStops: [{ afterLap: 4, stopS: 150 }] });
  const { emulator } = await openApp({ source, speed: 0 });
  await openSettingsPage(page, 'Drivers and fuel');
  for (const name of ['Jo', 'Kim', '=Sam']) {
    await field(page, 'New driver').fill(name);
    await field(page, 'New driver').press('Enter');
  }
  await field(page, 'Stint limit').fill('9');
  await field(page, 'Spoken warning').fill('2');
  await field(page, 'Tank size').fill('60');
  await page.getByRole('button', { name: /^Race Start/ }).click();
  await expect(group(page, 'Fuel range')).toContainText('Not enough data');
  await button(page, 'Start the race clock').click();
  await field(page, 'Race length').fill('240');
  await button(page, 'Start').click();
  await expect(group(page, 'Stint 1 · Jo').getByText(/^0:\d\d$/)).toHaveCSS('color', PLAIN);
  await openDash(page);

  emulator.setSpeed(60);
  await expect.poll(() => source.truth.pitStops[0]?.haltMs + 25_000 < emulator.driveMs, { intervals: [20] }).toBe(true);
  emulator.setSpeed(1);
  await expect(page.getByRole('radio', { name: 'Kim' })).toBeChecked();
  await page.getByRole('radio', { name: '=Sam' }).click();
  expect((await new AxeBuilder({ page }).include('[aria-label="Pit stop"]').analyze()).violations).toEqual([]);
  await button(stopScreen(page), 'Fuel').click();
  await field(page, 'Fuel added').fill('-5');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('An amount cannot be negative.');
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Fuel added').fill('5,5');
  await button(page, 'Save').click();

  await button(stopScreen(page), 'Race and pit stops').click();
  emulator.setSpeed(60);
  await expect(group(page, 'Pit stops')).toContainText(/Stationary 2:3[01] · 5.5 L added · =Sam went out/);
  await expect(group(page, 'Stint 2 · =Sam')).toBeVisible();
  await expect(group(page, 'Next stop')).toContainText(/stops? to go · Jo is next/);
  emulator.setSpeed(0);

  await page.getByRole('button', { name: /^Race report/ }).click();
  await expect(group(group(group(page, 'Drivers'), 'Jo'), 'Laps')).toContainText('4');
  const saving = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const csv = await readFile(await (await saving).path(), 'utf8');
  expect(csv).toMatch(/^Stop,"",1,4,.*,5\.50$/m);
  expect(csv).toContain(`Driver,"'=Sam"`);
});
