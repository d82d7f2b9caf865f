import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { expect, expectAccessible, test, VIEWPORTS } from './rig.ts';
import { button, doubleTap, field, openSettingsPage, tab } from './steps.ts';

const IDLING = [
  { name: 'Speed', units: 'kph', precision: 0, max: 250 },
  { name: 'RPM', units: 'rpm', precision: 0, max: 8000, value: 900 },
  { name: 'OilPress', units: 'bar', precision: 2, max: 10, value: 0.8 },
];

test('a limit is saved as the number that was meant', async ({ openApp, page }) => {
  await openApp({ source: scripted(IDLING) });
  await openSettingsPage(page, 'Alarms');
  await button(page, 'Add a rule for: Choose').click();
  await page.getByRole('radio', { name: /^OilPress/ }).click();
  await page.getByRole('radio', { name: 'Low', exact: true }).click();
  await field(page, 'Alarm').fill('1,250');
  await button(page, 'Only while: No condition').click();
  await page.getByRole('radio', { name: /^RPM/ }).click();
  await field(page, 'Value').pressSequentially('2,000');
  await button(page, 'Save').click();
  await expect(button(page, /^Oil press/)).toContainText(/below 1\.25 bar while RPM is above 2000$/);

  await tab(page, 'Dashboard').click();
  for (const step of ['Race dash', 'Edit the dash', 'Edit Rev counter']) await button(page, step).click();
  await field(page, 'Redline').fill('6,500');
  await expect(page.getByText('Read as 6500 rpm.')).toBeVisible();
  for (const step of ['Save', 'Edit Rev counter']) await button(page, step).click();
  await expect(field(page, 'Redline')).toHaveValue('6500');
});

test('a setting is saved when the typing ends, and a refused one saves nothing', async ({ openApp, page }) => {
  await openApp({ source: scripted(IDLING) });
  await openSettingsPage(page, 'Drivers and fuel');
  await field(page, 'Tank size').pressSequentially('6000');
  await field(page, 'Spoken warning').fill('7');
  await field(page, 'Stint limit').pressSequentially('1:30');
  await expectAccessible(page);
  await expect(button(page, '1 min 30 s')).toBeVisible();
  await button(page, '1 h 30 min').click();

  await openSettingsPage(page, 'Pit timer');
  await expect(page.getByText('Tank size was not changed. No tank holds that much.')).toBeVisible();
  const target = page.getByRole('textbox').first();
  await target.pressSequentially('5:00');
  // The browser's own Back takes the field away while it has the focus.
  await page.goBack();

  await openSettingsPage(page, 'Drivers and fuel');
  await expect(field(page, 'Tank size')).toHaveValue('');
  await expect(field(page, 'Spoken warning')).toHaveValue('7');
  await expect(field(page, 'Stint limit')).toHaveValue('90');
  await openSettingsPage(page, 'Pit timer');
  await expect(target).toHaveValue('300');

  await test.step('a sheet asks before it drops what was typed', async () => {
    await openSettingsPage(page, 'Drivers and fuel');
    await button(page, /^Race /).click();
    await button(page, 'Start the race clock').click();
    await field(page, 'Race length').fill('8 h');
    await button(page, 'Close').click();
    await button(page, 'Cancel').click();
    await expect(page.getByRole('dialog')).toContainText('8:00:00');
  });

  await test.step('so do a reload and the browser’s Back', async () => {
    const asked = page.waitForEvent('dialog', { timeout: 10_000 }).then((dialog) => dialog.dismiss());
    await Promise.all([asked, page.evaluate(() => location.reload())]);
    await page.evaluate(() => history.back());
    await button(page, 'Cancel').click();
    await expect(field(page, 'Race length')).toHaveValue('8 h');
    await expect(page).toHaveURL(/\/race$/);
    await page.evaluate(() => history.back());
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('a form that has not been sent is as it was left', async () => {
    const forms = { 'Pit wall': 'Team name', 'Drivers and fuel': 'New driver' };
    for (const [title, label] of Object.entries(forms)) {
      await openSettingsPage(page, title);
      await field(page, label).fill(`My ${label}`);
    }
    for (const [title, label] of Object.entries(forms)) {
      await openSettingsPage(page, title);
      await expect(field(page, label)).toHaveValue(`My ${label}`);
    }
  });
});

test('in Setup, “9,000” is nine thousand, and a double tap removes one mapping', async ({ openApp, page }) => {
  await page.setViewportSize(VIEWPORTS.laptop);
  await openApp({ speed: 0 });
  await tab(page, 'Setup').click();
  const open = (name) => page.getByRole('navigation', { name: 'Setup sections' }).getByRole('button', { name }).click();
  await open('CAN mappings');
  await button(page, /^Gear/).click();
  await doubleTap(button(page, 'Remove'));
  await expect(button(page, /^Gear/)).toBeHidden();
  await expect.soft(button(page, /^TPS/)).toBeVisible();

  await open('Pulse and RPM');
  await field(page, 'Maximum').fill('9,000');
  await button(page, 'Write').click();
  await expect(page.getByRole('dialog')).toContainText(/Maximum80009000/);
});
