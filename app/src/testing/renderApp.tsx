import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { clockOf } from '@rtd/core/base/clock';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pickBy } from 'es-toolkit';
import { Dimensions } from 'react-native';
import { simulatedTransports } from '../../../dev/app/radios/simulatedTransports';
import { paddockOf } from '../../../test/support/testPaddock';
import { App } from '../shell/App';
import { launch } from '../shell/launch';
import { realServices } from '../shell/realServices';

// The testing library renews Jest's timers as it loads, which leaves React's scheduler holding dead ones.
const real = { ...realServices(), clock: clockOf(globalThis) };
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait(100);
}

/** A fresh install with the simulated car nearby, on Jest's clock. Each link that this platform has is simulated. */
export async function renderApp(change = (services) => services, car = {}) {
  const emulator = createEmulator({ clock: real.clock, batchMs: 200, ...car });
  const radios = simulatedTransports(paddockOf({ emulator }), real.clock);
  const services = change({
    ...real,
    transports: pickBy(radios, (_radio, link) => real.transports[link]),
    background: undefined,
    locale: { regionCode: 'DE' },
    secrets: memorySecrets(),
    disk: { journal: 'rollback', open: async () => nodeSqlite(), list: async () => [], freeBytes: async () => 1e10 },
    askForLocation: async () => false,
    fetch: () => Promise.reject(new Error('Network request failed')),
  });
  const app = launch(services);
  await render(<App {...app} />);
  await wait(100);
  const { error, cockpit } = await app.launched;
  if (error) throw error;
  return { ...app, emulator, cockpit };
}
