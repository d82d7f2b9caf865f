import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { openStorage } from '@rtd/core/storage/storage';
import { keyBy } from 'es-toolkit';
import { simulatedTransports } from '../../dev/app/radios/simulatedTransports.ts';
import { simulatedPhone, simulatedSensorLibraries } from '../../dev/app/simulatedPhone.ts';
import { createWorld } from '../../dev/src/standIns/world.ts';
import { testClock } from './testClock.ts';
import { paddockOf } from './testPaddock.ts';

const IN_VIEW = { currentState: 'active', addEventListener: () => ({ remove() {} }) };

/** The real cockpit and adapters in the simulated car. Each of `devices` is `'logger'`, or makes a stand-in. */
export async function fittedCar(devices, { car, speed, app = IN_VIEW } = {}) {
  const clock = testClock();
  const world = createWorld({ clock, car, speed });
  const fit = (make) => (make === 'logger' ? Object.assign(world.addLogger(), { kind: make }) : make(world));
  const standIns = keyBy(devices.map(fit), ({ kind }) => kind);
  const paddock = paddockOf(standIns);
  const libraries = simulatedSensorLibraries(paddock, clock, app);
  const storage = await openStorage(nodeSqlite(), clock);
  // A test's clock does not wait for a file.
  await storage.tracks.near([{ lat: 38.16, lon: -122.45 }]);
  await storage.preferences.set(carSourcesPreference, Object.keys(standIns));
  const transports = simulatedTransports(paddock, clock);
  const cockpit = await startCockpit(storage, {
    ...{ transports, secrets: memorySecrets() },
    ...simulatedPhone(libraries),
  });
  for (const { kind, name } of Object.values(standIns)) {
    ({ ...cockpit.devices, logger: cockpit.connection })[kind]?.connect({ link: 'ble', address: kind, name });
  }
  return { ...cockpit, clock, standIns };
}
