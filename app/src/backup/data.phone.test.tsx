import { act, screen } from '@testing-library/react-native';
import { press, renderApp, wait } from '../testing/renderApp';

afterEach(() => jest.clearAllTimers());

async function openYourData() {
  await press(/look at logs/);
  await press('Settings');
  await press(/^Your data/);
}

test('without storage, the wizard says why it is back, and no backup is offered', async () => {
  await renderApp((services) => ({
    ...services,
    disk: { ...services.disk, list: () => Promise.reject(new Error('disk I/O error')) },
  }));
  expect(screen.getByText(/^Storage could not be opened/)).toBeOnTheScreen();
  await openYourData();
  expect(screen.getByRole('button', { name: 'Delete all' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
});

async function afterRescue() {
  const { cockpit } = await renderApp();
  const rescue = { phase: 'done', awaited: new Set(), sessionCount: 3, losses: [], damagedBytes: 9e8, wasSeen: false };
  await act(() => cockpit.keeper.rescue.set(rescue));
  await wait(200);
  return cockpit;
}

test('a rescue that lost this device’s settings does not pass for a fresh install', async () => {
  await afterRescue();
  expect(screen.getByText(/^3 sessions rescued/)).toBeOnTheScreen();
});

test('where a second rescue waits for room, the first damaged file can still be deleted', async () => {
  const { keeper } = await afterRescue();
  await act(() => keeper.state.patch({ repairNeedsBytes: 9e8 }));
  await openYourData();
  expect(screen.getByRole('button', { name: 'Delete the damaged file' })).toBeOnTheScreen();
});
