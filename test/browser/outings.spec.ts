import { logOf, paddockLap, rowsOf, trackDay } from '@rtd/core/outings/testing/trackDay';
import { replay } from '@rtd/dev/emulator/sources/replay';
import { expect, expectAccessible, test } from './rig.ts';
import { button, field, group, tab } from './steps.ts';

test('a track day: the card on parking, its setup sheet, and the season', async ({ openApp, page }) => {
  const rows = rowsOf(
    [
      ...trackDay(
        [
          [64, 63, 64],
          [62, 61],
        ],
        400,
      ),
      paddockLap(120),
    ],
    { hz: 1 },
  );
  const untilParked = rows.slice(
    0,
    rows.findLastIndex(({ mps }) => mps === 0),
  );
  await openApp({ source: await replay(logOf(untilParked)), speed: 200 });
  const keypad = page.getByRole('dialog');
  async function key(...keys) {
    for (const name of keys) await keypad.getByRole('button', { name, exact: true }).click();
  }

  const card = page.getByRole('region', { name: 'Outing 2' });
  await expect(card).toContainText('Personal best1:01.0−2.0on outing 1', { timeout: 90_000 });
  await expectAccessible(page);

  await button(page, 'Setup sheet').click();
  await button(page, /^Front left cold/).click();
  await key(...'200', 'All 4', 'Done');
  await button(page, /^Front left hot/).click();
  await key(...'273220220220', 'Done');
  await button(page, 'Hot target').click();
  await key(...'220', 'All 4', 'Done');
  // 3.21 × 3.01 ÷ 3.74 bar absolute.
  await expect(group(page, 'Cold pressures for the target')).toContainText('FL1.57FR2.00RL2.00RR2.00');
  await button(page, /^Tyre set/).click();
  await page.getByRole('radio', { name: 'A new set' }).click();
  await field(page, 'Name').fill('Slicks');
  await button(page, 'Save').click();
  await expect(button(page, 'Tyre set: Slicks')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use for the next outing').click();
  await expect(group(page, 'What changed')).toContainText('Cold FL: 2.00 to 1.57 bar');

  await tab(page, 'Analysis').click();
  await expect(button(page, /^Recorded session/)).toContainText('2 outings');
  await button(page, 'Season').click();
  await expect(group(page, 'Personal bests')).toContainText('1:01.0');
  await page.getByRole('radio', { name: 'Car' }).click();
  await expect(button(page, 'Slicks, 1 heat cycle')).toBeVisible();
  await expectAccessible(page);
});
