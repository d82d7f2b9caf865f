import { range } from 'es-toolkit';
import { simulate } from '../../dev/src/simulate.mjs';
import { expect, expectAccessible, test } from './rig.ts';
import { button, openSettingsPage, pickLogs, tab, typedFile } from './steps.ts';
import { finishWizard } from './wizardSteps.ts';

const { csv: LOG } = simulate({ laps: 3, hz: 50 });
const WORKER = /\/worker[^/]*\.js/;
const sessionRow = (page) => page.getByRole('button', { name: /3 laps/ });
const badge = (page, name) => page.getByRole('banner').getByLabel(name, { exact: true });

/** Megabytes that do not pack, so that deleting them needs a larger journal than any write before. */
const LARGE_LOG = LOG.replace(/.+/g, (line, at) =>
  [
    line,
    ...range(60).map((index) => (at ? Math.imul(at + index, at * 40_503) >>> 12 : `"N${index}"|""|0|1|50`)),
  ].join(),
);

const storedBytes = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    return Math.max(...(await Array.fromAsync(folder.values(), async (handle) => (await handle.getFile()).size)));
  });

async function importLog(page, log = LOG) {
  await pickLogs(page, typedFile('practice.log', log));
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(sessionRow(page)).toBeVisible();
}

test('with no quota left the app starts and deletes, and it records again once there is room', async ({
  openApp,
  page,
  context,
}) => {
  test.slow();
  const { url, emulator } = await openApp({ switchedOff: true, speed: 4 });
  await importLog(page, LARGE_LOG);
  const bytesWithLog = await storedBytes(page);
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize?) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: new URL(url).origin, quotaSize });
  const isFull = page.getByText('Not recording: storage is full');

  await setQuota(1);
  emulator.start();
  await page.reload();
  await expect(isFull).toBeVisible({ timeout: 90_000 });
  await tab(page, 'Analysis').click();
  await page
    .getByRole('button', { name: /^Edit / })
    .last()
    .click();
  await button(page, 'Delete').click();
  await expect(sessionRow(page)).toBeHidden();

  // The next start erases it, and its pages are the only room that there is.
  emulator.setSpeed(0.2);
  await page.reload();
  await expect(badge(page, 'Recording')).toBeVisible();
  expect(await storedBytes(page)).toBeLessThan(bytesWithLog / 2);
  // A page keeps the room that it has had until it closes.
  emulator.setSpeed(8);
  await page.reload();
  await expect(isFull).toBeVisible({ timeout: 90_000 });
  await setQuota();
  await expect(isFull).toBeHidden();

  await setQuota(1);
  await page.reload();
  emulator.stop();
  await openSettingsPage(page, 'Your data');
  await expect(page.getByText(/damaged/)).toBeHidden();
  await button(page, 'Delete all').click();
  await Promise.all([page.waitForEvent('load'), button(page, 'Delete everything').click()]);
  await finishWizard(page);
  await expect(page.getByText('Nothing is being saved')).toBeVisible();
  await setQuota();
  await expect(page.getByText('Nothing is being saved')).toBeHidden();
  await tab(page, 'Analysis').click();
  await expect(page.getByRole('heading', { name: /No sessions/ })).toBeVisible();
});

test('neither a reload in the very first launch nor a damaged file loses the storage', async ({
  startRig,
  page,
  context,
}) => {
  const { url } = await startRig({ switchedOff: true });
  // SQLite's worker starts by making a pool of files. This holds it up after the first.
  const holdUp = `{
    const { getFileHandle } = FileSystemDirectoryHandle.prototype;
    let made = 0;
    FileSystemDirectoryHandle.prototype.getFileHandle = function (...parts) {
      return made++ ? new Promise(() => console.log('held up')) : getFileHandle.apply(this, parts);
    };
  }`;
  await context.route(
    WORKER,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: holdUp + (await response.text()) });
    },
    { times: 1 },
  );
  await Promise.all([page.waitForEvent('console', (message) => message.text() === 'held up'), page.goto(url)]);
  await page.reload();
  await finishWizard(page);
  await expect(page.getByText('Nothing is being saved')).toBeHidden();
  await importLog(page);

  await page.goto(new URL('/dev/devices', url).href);
  await expect(() =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        if (!(await (await handle.getFile()).slice(0, 20).text()).includes('.db\0')) continue;
        const file = await handle.createWritable({ keepExistingData: true });
        // The header and the schema, the map of pages, and every lap.
        await file.write({ type: 'write', position: 4096, data: new Uint8Array(3 * 32_768) });
        await file.close();
      }
    }),
  ).toPass();
  await page.goto(url);
  await expect(page.getByText('1 session rescued, 1 with losses.')).toBeVisible();
  await button(page, 'Details').click();
  await expect(page.getByText(/worked out again from its samples/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete the damaged file').click();
  await button(page, 'Delete it').click();
  await expect(page.getByText(/damaged/)).toHaveCount(0);
  await page.reload();
  await tab(page, 'Analysis').click();
  await expect(sessionRow(page)).toBeVisible();
  await expect(page.getByText(/damaged/)).toHaveCount(0);
});

test('where SQLite does not load, the dash still times laps, and says that nothing is saved', async ({
  openApp,
  page,
  context,
}) => {
  await context.route(/\.wasm$/, (route) => route.abort());
  await openApp({ speed: 12 });
  await expect(page.getByRole('alert').getByText('Nothing is being saved')).toBeVisible();
  await button(page, 'OK').click();
  await expect(badge(page, 'Not recording')).toBeVisible();
  await tab(page, 'Track').click();
  await expect(page.getByRole('button', { name: /^Lap 1\b/ })).toBeVisible({ timeout: 90_000 });
});
