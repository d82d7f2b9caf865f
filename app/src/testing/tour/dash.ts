import { serverAddressPreference } from '@rtd/core/ourServer/address';
import { act, screen } from '@testing-library/react-native';
import { toastsIn } from '../../state/toasts';
import { offerLibraryUpdate } from '../../tracks/library/LibraryOffer';
import { LONG_MESSAGE, pause, peek, startApp, tap, type, withMessage } from './steps';

export async function tourDash(look) {
  const { cockpit, driveOff } = await startApp();
  await look('Pick your dash');
  await tap('Race dash');
  await look('Dash: race');

  await tap('Edit the dash');
  await look('Dash editor');
  await tap('Edit Coolant');
  await look('Gauge editor');
  await peek(look, 'Choice of channel', /^Channel:/);
  await type('Label', 'Water at the radiator');
  await tap('Close');
  await look('Discard changes');
  await tap('Discard');
  await tap('Screens');
  await look('Screens');
  await peek(look, 'Delete a screen', /^Delete /);
  await peek(look, 'Add a screen', 'Add a screen');
  for (const step of ['Close', 'Done']) await tap(step);

  for (const id of ['timer', 'endurance', 'engine', 'tyres', 'driver', 'all']) {
    await act(() => cockpit.dash.add(cockpit.dash.readyMade(id)));
    await pause();
    await look(`Dash: ${id}`);
  }
  await tap('Tyres', 'tab');
  await tap('Edit the dash');
  await peek(look, 'Gauge editor: tyres', 'Edit Tyres');
  await tap('Done');

  await tap('Race', 'tab');
  driveOff();
  await pause(6000);
  expect(screen.getByLabelText('Unlock the dash')).toBeOnTheScreen();
  await look('Dash at speed');
}

export async function tourBanners(look) {
  let freeBytes = 1e10;
  const { cockpit, emulator, store, queries, driveOff } = await startApp({
    services: ({ disk }) => ({ disk: { ...disk, freeBytes: async () => freeBytes } }),
  });
  await tap('Race dash');
  await act(() => cockpit.preferences.set(serverAddressPreference, 'http://127.0.0.1:9'));
  await act(() => offerLibraryUpdate(cockpit, store));
  await look('Library offer');
  await tap('Later');

  const action = { label: 'Open Setup', onPress() {} };
  await act(() => toastsIn(store).toast('New firmware has reset the logger.', { action }));
  await look('Toast');
  await tap('Dismiss');
  await withMessage(cockpit, 'Fuel OK?', () => look('Message while parked'));

  driveOff();
  await pause(6000);
  await withMessage(cockpit, 'Pit now', () => look('Message'));
  await withMessage(cockpit, LONG_MESSAGE, () => look('Long message'));

  freeBytes = 60e6;
  await act(() => void queries.invalidateQueries());
  await pause();
  await look('Storage is low');
  await tap('OK');

  emulator.override('Coolant', 125);
  await pause(4000);
  await look('Alarm');
  await withMessage(cockpit, 'Fuel OK?', () => look('Alarm and message'));
  await tap('Unlock the dash');
  await peek(look, 'Alarm over a sheet', /Connected/);
  await tap('Silence');
  await look('Silenced alarm');
}
