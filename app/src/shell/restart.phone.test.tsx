import { screen } from '@testing-library/react-native';
import { press, renderApp, wait } from '../testing/renderApp';

afterEach(() => jest.clearAllTimers());

// Android's radio libraries outlive a reload, and so would the link.
test('a restart lets go of the logger first', async () => {
  const phasesAtReload = [];
  const { cockpit, emulator } = await renderApp((services) => ({
    ...services,
    disk: { ...services.disk, list: () => Promise.reject(new Error('disk I/O error')) },
    restart: () => phasesAtReload.push(cockpit.connection.state.get().phase),
  }));
  emulator.override('Speed', 0);
  await press(/look at logs/);
  cockpit.connection.connect({ link: 'ble', address: 'emulator', name: emulator.name });
  await wait(1000);
  expect(screen.getByRole('button', { name: /^Connected/ })).toBeOnTheScreen();
  await press('Restart');
  expect(phasesAtReload).toEqual(['disconnected']);
});
