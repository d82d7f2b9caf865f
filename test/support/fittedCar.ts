import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { createListeners } from '@rtd/core/base/listeners';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { openStorage } from '@rtd/core/storage/storage';
import { keyBy } from 'es-toolkit';
import { simulatedTransports } from '../../dev/app/radios/simulatedTransports.ts';
import { simulatedPhone, simulatedSensorLibraries } from '../../dev/app/simulatedPhone.ts';
import { fitOut } from '../../dev/src/standIns/fitOut.ts';
import { testClock } from './testClock.ts';
import { paddockOf } from './testPaddock.ts';

/** React Native's AppState. */
export function appInView() {
  const changes = createListeners();
  const app = {
    currentState: 'active',
    addEventListener: (_event, listener) => ({ remove: changes.subscribe(listener) }),
    goTo: (state) => changes.emit((app.currentState = state)),
  };
  return app;
}

/** The real cockpit and adapters in the simulated car, with the stand-ins that `--sources` would name. */
export async function fittedCar(names, { clock = testClock(), ports = {}, ...options } = {}) {
  const { loggers, standIns: others } = fitOut(names, { clock, ...options });
  const standIns = { ...keyBy(others, ({ kind }) => kind), ...(loggers[0] && { logger: loggers[0] }) };
  const [paddock, app] = [paddockOf(standIns), appInView()];
  const storage = await openStorage(nodeSqlite(), clock);
  await storage.tracks.list();
  await storage.preferences.set(searchLinkPreference, 'ble');
  await storage.preferences.set(carSourcesPreference, Object.keys(standIns));
  const cockpit = await startCockpit(storage, {
    transports: simulatedTransports(paddock, clock),
    secrets: memorySecrets(),
    ...simulatedPhone(simulatedSensorLibraries(paddock, clock, app)),
    ...ports,
  });
  return { ...cockpit, clock, standIns, app };
}
