import { importLogs } from '@rtd/core/logs/importLogs';
import { logOf, rowsOf, switchedOffAtRest, trackDay } from '@rtd/core/outings/testing/trackDay';
import { simulatedCar } from '@rtd/dev/car/car';
import { act, screen } from '@testing-library/react-native';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

async function key(keys) {
  for (const each of keys) await tap(each);
}

async function addDay(cockpit, day, outings, coolant, details = {}) {
  const sensors = [['Coolant', 'C', ({ tMs }) => coolant + Math.sin(tMs / 20_000)]];
  const log = logOf(switchedOffAtRest(rowsOf(trackDay(outings), { hz: 1 })), {
    sensors,
    utcMs: Date.UTC(2020, 8, day, 12),
  });
  const adding = importLogs(cockpit, [fileOf(`day${day}.log`, log)]).then(async ({ session: { id } }) => {
    await cockpit.sessions.update(id, { whose: 'own', ...details });
    return id;
  });
  await pause(1000);
  return adding;
}

export async function tourLogbook(look) {
  const { cockpit, open, openTab, back } = await startApp();
  const laps = (best) => [best + 1, best, best + 2, best + 1, best + 1];
  await addDay(cockpit, 9, [laps(66), laps(64), laps(65)], 92);
  await addDay(cockpit, 16, [[80]], 92, { conditions: 'wet' });
  const sessionId = await addDay(cockpit, 23, [laps(62), [63]], 108);

  await open('Session', { sessionId });
  await tap(/^Outing 1/);
  await pause(500);
  await look('Outing');
  await tap(/^Setup sheet/);
  await tap(/^Front left cold/);
  await key(['1', '8', '0', 'All 4']);
  await look('Keypad');
  await tap('Done');
  await tap(/^Front left hot/);
  await key([...'232220218205', 'Done', 'Hot target', ...'220', 'All 4', 'Done']);
  await tap(/^Tyre set/);
  await tap('A new set', 'radio');
  await type('Name', 'Advan A052, second set');
  await look('Tyre set');
  await tap('Save');
  await tap('Add a field');
  await type('New field', 'Rear high-speed rebound');
  await look('Own fields');
  await key(['Add', /: more$/, /: more$/]);
  await tap('Rain', 'radio');
  await peek(look, 'Keypad for fuel', /^Fuel/);
  await look('Setup sheet');
  await tap('Use for the next outing');
  await look('Next setup sheet');

  await open('Session', { sessionId });
  await look('Session with outings');
  await openTab('Analysis');
  await peek(look, 'Filter', 'Filter');
  await tap('Season');
  await look('Season: tracks');
  await tap(/1 more/);
  await look('Season at a track');
  await back();
  await tap('Car', 'radio');
  await tap('Add a part');
  await type('Name', 'Front brake pads and discs');
  await type('Life in hours', '10');
  await type('Life in distance', '1500');
  await type('Hours before', '10.5');
  await tap('Save');
  await peek(look, 'Part', /^Front brake/);
  await look('Season: car');
  await tap(/^Car health/);
  await pause(500);
  await look('Car health by session');
  await back();
  await tap(/^Its sessions/);
  await look('Filtered sessions');
}

export async function tourParking(look) {
  const { cockpit, emulator, driveOff, open, openTab } = await startApp({
    car: { source: simulatedCar({ pitStops: [{ afterLap: 3, stopS: 3000 }] }) },
  });
  await tap('Race dash');
  await open('About');
  driveOff();
  await act(() => emulator.setSpeed(40));
  while (cockpit.feed.nowMs() - (cockpit.race.state.get().stop?.startMs ?? Infinity) < 130_000) await pause(500);
  await act(() => emulator.setSpeed(1));
  await openTab('Dashboard');
  await pause(1000);
  expect(screen.getByLabelText('Outing 1')).toBeTruthy();
  await look('Card on parking');
}
