import { IMPERFECT_LAPS, ovalLog } from '../../core/src/analysis/testing/ovalLog.ts';
import { expect, expectAccessible, test } from './rig.ts';
import { button, group, pickLogs, typedFile } from './steps.ts';

test.use({ locale: 'en-US' });

test('an American adds a car, says whose two logs are, and compares them in one tap', async ({ openApp, page }) => {
  const { url } = await openApp({ switchedOff: true });
  const sheet = page.getByRole('dialog');
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();
  await button(page, /^Garage/).click();
  await button(page, 'Add a car').click();
  await sheet.getByLabel('Name').fill('Kart');
  await button(sheet, 'Add').click();
  await button(group(page, 'Kart'), 'Use this car').click();
  await expect(page.getByRole('img', { name: 'Car: Kart' })).toBeVisible();
  await expectAccessible(page);

  await page.goto(url);
  await pickLogs(page, typedFile('mine.log', ovalLog(IMPERFECT_LAPS)));
  await expect(button(sheet, 'Car: Kart')).toBeVisible();
  await button(sheet, 'Done').click();
  await pickLogs(page, typedFile('friend.log', ovalLog([[], []])));
  await sheet.getByRole('radio', { name: 'Someone else’s' }).click();
  await sheet.getByLabel('Driver').fill('Sam');
  await expectAccessible(page);
  await button(sheet, 'Open session').click();

  await expect(button(page, /^Sam Someone else’s · Dry/)).toBeVisible();
  await button(page, /^Compare my best with it .* Kart · Undated/).click();
  await expect(button(page, /^Reference lap: Lap \d Sam/)).toBeVisible();
  await expect(button(page, /^Chosen lap: .* \+\d/)).toBeVisible();
});
