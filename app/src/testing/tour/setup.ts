import { VENDOR_FILE } from '@rtd/core/setup/testing/vendorFile';
import { act, screen } from '@testing-library/react-native';
import { isOffered, PAGES } from '../../setup/pages';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

/** The sheets of each page. */
const SHEETS = {
  presets: ['Pressure sensor', 'Thermistor', 'New preset', 'Choose an .rcp file'],
  analog: ['OilPress'],
  imu: ['Calibrate'],
  tpms: ['Set up the receiver'],
  obd2: ['Standard PIDs'],
  mappings: ['Gear'],
};

export async function tourSetup(look) {
  const unseen = new Set(PAGES);
  // No one model has every page.
  for (const model of ['pro-mk3', 'pro-mk2-2.23']) {
    const app = await startApp({ car: { model, settings: 'car' } });
    app.offer(fileOf('car.rcp', JSON.stringify(VENDOR_FILE)));
    await app.openTab('Setup');
    await pause(4000);
    for (const page of [...unseen].filter((each) => isOffered(each, app.cockpit.setup.state.get().opened))) {
      unseen.delete(page);
      await app.open('SetupPage', { page: page.id });
      await look(`Setup: ${page.title}`);
      for (const name of SHEETS[page.id] ?? []) await peek(look, `Setup: ${name}`, new RegExp(`^${name}`));
    }
    if (model === 'pro-mk3') await write(look, app);
    await screen.unmount();
    jest.clearAllTimers();
  }
}

async function write(look, { cockpit, emulator, open, openTab, offer }) {
  await openTab('Setup');
  await peek(look, 'Save the setup', 'Save');
  await act(() => void cockpit.setup.toRcp({ withSecrets: true }).then((text) => offer(fileOf('car.rcp', text))));
  await pause(4000);
  const answerAgain = emulator.ignore('getGpsCfg');
  await tap('Load');
  await look('Comparing');
  answerAgain();
  await pause(10_000);
  await look('No changes');
  await tap('Close');

  await open('SetupPage', { page: 'analog' });
  await tap(/^OilPress/);
  await type('Name', 'OilGallery');
  await tap('Done');
  await openTab('Setup');
  await look('Setup with edits');
  await peek(look, 'Keep your edits', 'Load');
  await tap('Write');
  await look('Review');
  const flashAgain = emulator.ignore('flashCfg');
  await tap(/^Write \d/);
  await look('Writing');
  flashAgain();
  await pause(20_000);
  await look('Written');
}
