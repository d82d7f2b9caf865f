import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { ldFile, ldxFile, numbers } from '../../core/src/logs/native/testing/files.ts';
import { ecuLog, loggerLog } from '../../core/src/logs/testing/drive.ts';
import { circleLog } from '../../core/src/logs/testing/logs.ts';
import { driveThrough, lineAt, ovalLap } from '../../core/src/timing/testing/drives.ts';
import { expect, test } from './rig.ts';
import { group, pickFile, pickLogs, typedFile } from './steps.ts';

test.beforeEach(({ openApp }) => openApp({ switchedOff: true }));

const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

test('acceptance 8: a CSV with 3 laps and 2 malformed rows shows 3 laps and "2 rows skipped"', async ({ page }) => {
  const lines = circleLog().split('\n').toSpliced(100, 0, '12,torn').toSpliced(700, 0, '1,2,3,4,fast,5');
  await pickLogs(page, typedFile('heat.csv', lines.join('\n')));
  const sheet = page.getByRole('dialog');
  for (const words of ['3 laps', '2 rows skipped', 'Line 701: "fast" under Speed is not a number']) {
    await expect(sheet).toContainText(words);
  }
  await press(sheet, 'Open session');
  await expect(
    page
      .getByRole('main')
      .getByText(/3 laps · heat\.csv/)
      .filter({ visible: true }),
  ).toBeVisible();

  await press(page, 'Export');
  await sheet.getByRole('radio', { name: 'Laps', exact: true }).click();
  const downloading = page.waitForEvent('download');
  await press(sheet, 'Export');
  const table = readFileSync(await (await downloading).path(), 'utf8');
  expect(table.match(/^\d,0:40\.000/gm)).toEqual(['1,0:40.000', '2,0:40.000', '3,0:40.000']);
});

test('an unclear time is asked about once for its header, and again on importing again', async ({ page }) => {
  const logOf = (rpm) => `Time,RPM\n${Array.from({ length: 501 }, (_, row) => `${10 * row},${rpm + row}\n`).join('')}`;
  const sheet = page.getByRole('dialog');
  async function answer(unit) {
    await expect(sheet).toContainText('"Time" has no unit, and could be in seconds or milliseconds.');
    await sheet.getByRole('button', { name: /^It counts/ }).click();
    await page.getByRole('radio', { name: unit }).click();
    await press(sheet, 'Import');
  }
  await pickLogs(page, [typedFile('first.csv', logOf(900)), typedFile('rc_1.log', circleLog())]);
  await press(sheet, 'Join into one session');
  await press(sheet, 'Leave out');
  await expect(sheet).toContainText(/Session imported.*first\.csv cannot be opened.*3 laps/);
  await press(sheet, 'Done');

  await pickLogs(page, typedFile('first.csv', logOf(900)));
  await answer(/^Milliseconds/);
  await expect(sheet).toContainText('Length0:05');
  await press(sheet, 'Done');

  await pickLogs(page, typedFile('second.csv', logOf(2000)));
  await expect(sheet).toContainText(/Length0:05.*in milliseconds, as was chosen/);
  await press(sheet, 'Done');
  await pickLogs(page, typedFile('second.csv', logOf(2000)));
  await press(sheet, 'Import again');
  await answer(/^Hundredths/);
  await expect(sheet).toContainText('Length0:50');
});

test('dropped files join into one session, are known again, and an empty one is refused', async ({ page }) => {
  const texts = [circleLog(), circleLog({ startedUtcMs: Date.UTC(2026, 5, 21, 12, 10) })];
  const dataTransfer = await page.evaluateHandle((contents) => {
    const dragged = new DataTransfer();
    contents.forEach((text, index) => dragged.items.add(new File([text], `rc_${index}.log`)));
    return dragged;
  }, texts);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  const sheet = page.getByRole('dialog');
  await press(sheet, 'Join into one session');
  await expect(sheet).toContainText(/rc_0.log and 1 more.*12:09/);
  await press(sheet, 'Done');

  await pickLogs(page, typedFile('copy.csv', texts[1]));
  await expect(sheet).toContainText('Already imported');
  await press(sheet, 'Close');
  await pickLogs(page, typedFile('blank.log', ''));
  await expect(sheet.getByRole('alert')).toContainText('blank.log cannot be opened. It is empty.');
});

test('an import shows its progress on another tab, and Cancel leaves nothing', async ({ page }) => {
  // A disk that stalls halfway through the file, until it is let go.
  await page.evaluate(() => {
    const { arrayBuffer, slice } = Blob.prototype;
    const stall = Promise.withResolvers();
    window.letDiskGo = stall.resolve;
    File.prototype.slice = function (from, to) {
      const piece = slice.call(this, from, to);
      if (from > 2_500_000) piece.arrayBuffer = () => stall.promise.then(() => arrayBuffer.call(piece));
      return piece;
    };
  });
  await pickLogs(page, typedFile('race.log', circleLog({ laps: 190 })));
  await page.getByRole('tab', { name: 'Track' }).click();
  const progress = page.getByRole('progressbar', { name: 'Importing race.log' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[3-6]\d$/);
  await press(page, 'Cancel');
  await page.evaluate(() => window.letDiskGo());
  await expect(progress).toBeHidden();
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await expect(page.getByText(/No sessions/)).toBeVisible();
});

test('each direction has its best by name, and a session on another line is brought onto this one', async ({
  page,
}) => {
  const backwards = (seconds) => ovalLap(seconds).map(([x, y, mps]) => [-x, y, mps]);
  function logOn({ lat, lon }, waypoints) {
    const rows = driveThrough(waypoints).map((row) => [
      row.tMs,
      row.lat.toFixed(7),
      row.lon.toFixed(7),
      row.mps.toFixed(2),
      '',
    ]);
    const header = `Interval,Latitude,Longitude,Speed (m/s),Start line at ${lat} ${lon} heading 90`;
    return typedFile('oval.csv', [header, ...rows].join('\n'));
  }
  await pickLogs(page, logOn(lineAt(100, 0), [[-101, 0, 30], ...ovalLap(42), ...ovalLap(42), [180, 0, 30]]));
  await press(page, 'Done');
  const bothWays = [
    [101, 0, 30],
    ...backwards(44),
    ...backwards(45),
    [-80, 0, 10],
    [0, 0, 30],
    ...ovalLap(40),
    ...ovalLap(41),
    [80, 0, 30],
  ];
  await pickLogs(page, logOn(lineAt(0, 0), bothWays));
  await press(page, 'Done');
  await page.getByRole('button', { name: /0:44\.0\d\d Clockwise 0:40\.0\d\d Anticlockwise/i }).click();
  await expect(group(page, 'Clockwise')).toContainText(/Best lap0:44\.0/);
  await expect(group(page, 'Anticlockwise')).toContainText(/Best lap0:40\.0/);

  await page.getByRole('button', { name: 'Lap 3,' }).click();
  await page.getByRole('button', { name: /^Reference lap/ }).click();
  await page.getByRole('button', { name: /^Session:/ }).click();
  await page.getByRole('radio', { name: /2 laps/ }).click();
  await press(page, 'Time it like this one');
  await expect(page.getByText(/another start|Timing the session/)).toBeHidden();
  await page.getByRole('dialog').getByRole('button', { name: 'Lap 1,' }).click();
  await expect(page.getByRole('button', { name: /^Reference lap.*0:4(2\.0|1\.9)/ })).toBeVisible();
});

test('a MoTeC log and its .ldx give laps with a delta but no GPS, and export as a pair', async ({ page }) => {
  const speeds = range(1300).map((tick) => numbers.i16(Math.round(1200 + 400 * Math.cos((Math.PI * tick) / 100))));
  const ld = ldFile([{ name: 'Speed', units: 'km/h', hz: 10, samples: speeds, scale: [0, 1, 1, 1] }]);
  await pickLogs(page, [typedFile('sim.ld', ld), typedFile('sim.ldx', ldxFile(5, 45, 85.5, 125.5))]);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/MoTeC LD.*3 laps/);
  await press(sheet, 'Open session');

  await press(page, 'Export');
  await sheet.getByRole('radio', { name: 'MoTeC', exact: true }).click();
  const endings = [];
  page.on('download', (download) => endings.push(download.suggestedFilename().split('.').at(-1)));
  await press(sheet, 'Export');
  await expect.poll(() => endings).toEqual(['ld', 'ldx']);

  await page.getByRole('button', { name: /^Lap 2\b/ }).click();
  await expect(page.getByText('No GPS: lined up by the distance')).toBeVisible();
});

test('a folder with a zip is imported once, and an ECU’s file is added to its session', async ({ page }, info) => {
  const folder = info.outputPath('card');
  mkdirSync(`${folder}/Saturday`, { recursive: true });
  writeFileSync(`${folder}/Saturday/logs.zip`, zipSync({ 'rc_1.log': strToU8(loggerLog()) }));
  writeFileSync(`${folder}/copy.log`, loggerLog());
  writeFileSync(`${folder}/car.jpg`, 'picture');
  writeFileSync(`${folder}/notes.txt`, 'Bring fuel, and tyres.');
  const sheet = page.getByRole('dialog');
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await pickFile(page, 'Folder of logs', folder);
  await expect(sheet).toContainText(/1 new file.*Skipping 1 file.*notes\.txt cannot be opened/);
  await press(sheet, 'Import it');
  await press(sheet, 'Done');
  await pickFile(page, 'Folder of logs', folder);
  await expect(sheet).toContainText('Nothing new');
  await press(sheet, 'Done');

  await page
    .getByRole('button', { name: /^Edit ./ })
    .first()
    .click();
  await pickFile(page, 'Add a file of this drive', typedFile('ecu.csv', ecuLog()));
  await expect(sheet).toContainText(/ecu\.csv starts 37\.(29|30)\d s after the session/);
  await press(sheet, 'Add to session');
  await expect(sheet).toContainText('1 file added');
});
