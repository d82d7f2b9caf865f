import { BLANK_MAPPING } from '@rtd/core/setup/can/mapping';
import { afterPowerCycle, fromLaptop, mappingsWrite, writesTo } from '@rtd/core/setup/testing/garage';
import { VENDOR_FILE } from '@rtd/core/setup/testing/vendorFile';
import { readFileSync } from 'node:fs';
import { expect, test, VIEWPORTS } from './rig.ts';

const DBC = `BO_ 513 Engine: 8 ECU
 SG_ EngineRPM : 7|16@0+ (0.25,0) [0|9000] "rpm" Dash
 SG_ Odometer : 16|40@1+ (1,0) [0|0] "m" Dash`;

async function openSetup(page) {
  await expect(page.getByRole('banner')).toContainText('Connected');
  await page.goto(new URL('setup', page.url()).href);
  const named = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const press = (name) => named('button', name).click();
  const pick = (name) => named('radio', name).click();
  return {
    named,
    press,
    pick,
    open: (name) => page.getByRole('navigation', { name: 'Setup sections' }).getByRole('button', { name }).click(),
    type: (name, text) => page.getByLabel(name, { exact: true }).last().fill(text),
    flip: (name) => named('switch', name).click(),
    select: (name, option) => press(new RegExp(`^${name}:`)).then(() => pick(option)),
    async upload(button, name, text) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button)]);
      await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    },
    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(button)]);
      return readFileSync(await download.path(), 'utf8');
    },
  };
}

test('acceptance 9: a rejected section is named, and the setup stays dirty', async ({ openApp, page }) => {
  const { emulator } = await openApp({ model: 'pro-mk2' });
  const { open, press, select, type, named } = await openSetup(page);
  await open('Channels');
  await type('Search channels', 'pwm1');
  await press(/^PWM1/);
  await select('Sample rate', '50 Hz');
  await press('Done');

  const relent = emulator.refuse('pwmCfg');
  await press('Write');
  await expect(page.getByRole('dialog')).toContainText(/PWM1Sample rateOff50 Hz/);
  await press('Write 1 change');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Could not write PWM outputs');

  await page.reload();
  await expect(page.getByText('1 unsaved').last()).toBeVisible();
  relent();
  await press('Retry');
  await expect(named('heading', '1 change written')).toBeVisible();
  expect((await afterPowerCycle(emulator)).pwmCfg[0].sr).toBe(50);
});

test('an owner sets up tyre sensors, loads their file and brings its screens over', async ({ openApp, page }) => {
  const { emulator } = await openApp({ model: 'pro-mk2-2.23' });
  fromLaptop(emulator, ...mappingsWrite({ ...BLANK_MAPPING, nm: 'Lambda', mult: 0.0000152588 }));
  fromLaptop(emulator, { setAnalogCfg: { 1: { nm: 'FuelPsi', sr: 10 } } });
  const { open, press, select, type, named, upload } = await openSetup(page);
  await open('Status');
  await expect(page.getByText(/unplugged, at 0 V: FuelPsi/)).toBeVisible();
  await page.goBack();
  await open('TPMS');
  await press('Set up the receiver');
  await select('Sensor 1', 'Rear right');
  await press('Review the mappings');
  await expect(named('button', 'Write 12 changes')).toBeDisabled();
  await type('Exact factor of Lambda', '0.0000152588');
  await press('Use this: Lambda');
  await press('Close');
  await page.goBack();

  await upload('Load', 'car.rcp', JSON.stringify(VENDOR_FILE));
  await expect(named('checkbox', /^Coolant/)).toContainText('Check its units');
  await named('checkbox', /^Coolant/).click();
  await named('checkbox', /^Everything/).click();
  await press('Add 2 screens and 1 alarm');
  await press('Keep');
  await expect(page.getByRole('dialog')).toContainText(/The car is moving.*Speed true is taken as On/s);
  await press('Write 14 changes');
  await press('Done');
  expect(writesTo(emulator).find(({ line }) => line.includes('Lambda')).line).toContain('"mult":0.0000152588');

  await open('TPMS');
  await expect(named('button', /^Rear right/)).toContainText(/\d\.\d+(psi|bar)TPressRR/);
  await expect(named('switch', 'Alarm for a tyre that is losing air')).toBeChecked();
  await page.goto(new URL('/', page.url()).href);
  await expect(named('region', 'Main screen')).toBeVisible();
});

test('the wizard brings an owner’s screens over', async ({ startRig, page }) => {
  const press = (name) => page.getByRole('button', { name }).click();
  await page.goto((await startRig()).url);
  for (const name of [/Newer model/, 'Next', 'Later']) await press(name);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose an .rcp file')]);
  await chooser.setFiles({ name: 'car.rcp', mimeType: 'text/plain', buffer: Buffer.from(JSON.stringify(VENDOR_FILE)) });
  await press(/^Add \d screens/);
  await press('Open the dashboard');
  await expect(page.getByRole('region', { name: 'Main screen' }).getByRole('group', { name: 'Coolant' })).toContainText(
    /\d\d/,
  );
});

for (const model of ['pro-mk2-2.23', 'podium-connect'] as const) {
  test(`every tab opens on a ${model}, and changes nothing`, async ({ openApp, page }) => {
    await page.setViewportSize(VIEWPORTS.laptop);
    const { emulator } = await openApp({ model });
    await openSetup(page);
    const tabs = page.getByRole('navigation', { name: 'Setup sections' }).getByRole('button');
    await expect.poll(() => tabs.count()).toBeGreaterThan(8);
    for (const tab of await tabs.all()) {
      await tab.click();
      const [name] = (await tab.innerText()).split('\n');
      await expect(page.getByRole('region', { name, exact: true })).not.toBeEmpty();
      await expect(page.getByRole('main')).not.toContainText(/This screen failed|Could not|undefined|NaN/);
    }
    expect(writesTo(emulator)).toEqual([]);
  });
}

test.describe('on a laptop', () => {
  test.use({ viewport: VIEWPORTS.laptop });

  test('every section can be edited, written and kept through a power cycle', async ({ openApp, page }) => {
    test.slow();
    const { emulator } = await openApp({ model: 'ble' });
    const { open, press, pick, select, type, flip, named, upload } = await openSetup(page);

    await open('TPMS');
    await expect(named('button', /^Front left/)).toContainText(/\d\d\.\dpsi/);
    await flip('Log temperatures');
    await open('CAN mappings');
    await press('Capture from the bus');
    await expect(named('textbox', 'Frame bytes')).toHaveValue(/^(\w\w ){7}\w\w$/);
    emulator.setSpeed(0);
    await upload('Import DBC', 'car.dbc', DBC);
    await expect(page.getByRole('dialog')).toContainText(/Odometer.*It has 40 bits/);
    await named('checkbox', /^EngineRPM/).click();
    await press('Add 1 mapping');
    await type('Frame bytes', '02 EF');
    await expect(named('img', '16 bits marked, in bytes 0 and 1')).toBeVisible();
    await expect(named('group', 'Decoded')).toHaveText('Raw 751187.75rpm');

    await open('Analog inputs');
    await type('Name', 'OilPressure1');
    await expect(page.getByText('Name must be at most 11 characters.')).toBeVisible();
    await press('Write');
    await expect(named('button', /^Write \d+ changes/)).toBeDisabled();
    await press('Fix Analog inputs');
    await type('Name', 'OilPsi');
    await pick('Table');
    await type('Point 5 value', '100');

    await open('Digital inputs');
    await named('checkbox', 'Enable GPIO2').click();
    await open('Pulse and RPM');
    await type('Pulses per turn', '3');
    await open('Motion sensor');
    await pick('Back');
    await open('OBD-II');
    await press('Standard PIDs');
    await named('checkbox', /^Ignition advance/).click();
    await press('Add 1 PID');
    await open('CAN bus');
    await select('CAN 1 bit rate', '250 kbit/s');
    await open('GPS');
    await pick('Metres');
    await open('Lap timing');
    await select('Sample rate', '5 Hz');
    await open("Logger's track");
    await pick('Point to point');
    await type('Finish latitude', '38.25');
    await open('Track list');
    await press('Add a track');
    await type('Search tracks', 'Zandvoort');
    await press(/Zandvoort/);
    await open('Logging');
    await press('Start logging');
    await press('Stop logging');
    await expect(page.getByText('Not logging')).toBeVisible();
    await type('Start threshold', '55');
    await open('Camera control');
    await flip('Start and stop automatically');
    await open('Wireless and streaming');
    await type('Streaming key', 'KEY42');
    await open('Wi-Fi');
    await type('Radio channel', '6');
    await open('Lua script');
    await type('Script', 'print("90°")');
    await expect(page.getByText('16114 bytes left')).toBeVisible();

    await press('Write');
    await expect(page.getByRole('dialog')).toContainText(
      /channels use CAN 1.*best lap are cleared.*restart is needed/s,
    );
    expect(writesTo(emulator)).toEqual([]);
    await press(/^Write \d+ changes/);
    await expect(named('heading', /changes written/)).toBeVisible();
    await press('Restart the logger');
    await expect.poll(() => emulator.requests.some(({ name }) => name === 'sysReset')).toBe(true);

    const kept = await afterPowerCycle(emulator);
    expect([kept.obd2Cfg.pids.at(-1), kept.canChanCfg.chans.at(-1), kept.tpmsCfg]).toMatchObject([
      { pid: 14 },
      { id: 513, bigEndian: true, len: 16 },
      { tempEn: 1 },
    ]);
    expect(kept).toMatchObject({
      analogCfg: { 0: { nm: 'OilPsi', scalMod: 2, map: { scal: [0, 1.25, 2.5, 3.75, 100] } } },
      gpioCfg: { 1: { sr: 10 } },
      timerCfg: { 0: { ppr: 3 } },
      imuCfg: { 0: { mode: 2 }, 2: { mode: 1 } },
      canCfg: { baud: [250_000, 1_000_000] },
      gpsCfg: { units: { alt: 'm' } },
      lapCfg: { sessionTime: { sr: 5 } },
      trackCfg: { track: { type: 1, fin: [38.25, 0] } },
      trackDb: { tracks: [{ sf: [expect.closeTo(52.39, 1), expect.closeTo(4.54, 1)] }] },
      sdLogCtrlCfg: { start: { thresh: 55 } },
      camCtrlCfg: { en: true },
      connCfg: { telCfg: { deviceId: 'KEY42' } },
      wifiCfg: { ap: { channel: 6 } },
      scriptCfg: { data: 'print("90°")' },
    });
  });

  test('old firmware is read-only but can be saved, and its setup is offered back after the update', async ({
    openApp,
    page,
  }) => {
    const { emulator } = await openApp({ firmware: '2.18.0' });
    const { open, press, named, download, upload } = await openSetup(page);
    await open('Analog inputs');
    await expect(page.getByText(/^Read-only: update the firmware/)).toBeVisible();
    await expect(named('textbox', 'Name')).not.toBeEditable();
    await press('Save');
    const saved = await download('Save file');
    expect(JSON.parse(saved).rcpCfg.analogCfg[0].nm).toBe('OilPress');
    expect(saved).not.toContain('EMULATED');

    emulator.updateFirmware('2.19.0');
    await press('Show differences');
    await expect(page.getByRole('dialog')).toContainText('NameAnalog1OilPress');
    await press(/^Write \d+ changes/);
    await press('Done');
    await upload('Load', 'car.rcp', saved);
    await expect(page.getByRole('dialog')).toContainText('The logger already has this setup.');
  });

  test('a sensor preset can be kept, shared as a file and used again', async ({ openApp, page }) => {
    await openApp();
    const { open, press, select, type, download, upload } = await openSetup(page);
    await open('Presets');
    await press(/^Pressure sensor/);
    await type('Channel name', 'BrakePress');
    await type('Full scale', '100');
    await press('Put on Analog 2');
    await press('Close');
    await press('New preset');
    await type('Preset name', 'Brake sender');
    await select('Holds', /^BrakePress/);
    await press('Save preset');
    const shared = await download('Share Brake sender');
    await press('Delete Brake sender');
    await expect(page.getByText(/^Keep a sensor/)).toBeVisible();
    await press('Revert');

    await upload('Import preset', 'brake.json', shared);
    await press('Use Brake sender');
    await select('Wired to', /^Analog 5/);
    await press('Put on Analog 5');
    await expect(page.getByRole('dialog')).toContainText(/NameAnalog5BrakePress.*Per volt125.*Value at 0 V0-12\.5/);
  });
});
