import { simulatedCar } from '@rtd/dev/car/car';
import { act } from '@testing-library/react-native';
import { LONG_MESSAGE, pause, peek, startApp, tap, type, withMessage } from './steps';

const DRIVERS = ['Jo', 'Maximiliane', 'Juan Pablo Montenegro'];
const FAST_FORWARD = 40;

/** A two-hour race with three drivers, as far as the middle of its first stop. */
export async function raceToTheStop(services) {
  const source = simulatedCar({ pitStops: [{ afterLap: 3, stopS: 75 }] });
  const app = await startApp({ car: { source }, services });
  const { emulator, open, openTab } = app;
  await tap('Race dash');
  await open('PitRules');
  await type('Required stop time', '120');
  await type('Name for these rules', 'National Endurance Series 2027');
  await open('RaceSettings');
  for (const name of DRIVERS) await type('New driver', name);
  await type('Stint limit', '45');
  await type('Tank size', '60');
  await type('Expected use per lap', '1');
  app.driveOff();
  await open('Race');
  await tap('Start the race clock');
  await type('Race length', '120');
  await tap('Start');

  async function driveUntil(hasArrived) {
    await openTab('Dashboard');
    await open('About');
    emulator.setSpeed(FAST_FORWARD);
    await act(async () => {
      while (!hasArrived(emulator.driveMs, source.truth.pitStops[0])) await jest.advanceTimersByTimeAsync(200);
    });
    emulator.setSpeed(1);
    await openTab('Dashboard');
  }
  await driveUntil((driveMs, stop) => driveMs > stop?.haltMs + 25_000);
  return { ...app, driveOn: (sinceHaltMs) => driveUntil((driveMs, stop) => driveMs > stop.haltMs + sinceHaltMs) };
}

async function tourPlan(look) {
  await tap(/^Plan/);
  await look('Plan');
  await peek(look, 'Planned stint', /^3\. /);
  await tap(/^Jo.*so far/);
  await look('A driver’s time');
  await type('At least', '200');
  await tap('Save');
  await look('Plan that breaks a rule');
}

export async function tourRace(look) {
  const { cockpit, emulator, open, openTab, back, driveOn } = await raceToTheStop();
  await look('Stop screen');
  await peek(look, 'Stop under way', 'Fuel');
  await withMessage(cockpit, LONG_MESSAGE, () => look('Stop screen with a message'));
  const coolDown = emulator.override('Coolant', 125);
  await pause(4000);
  await look('Stop screen with an alarm');
  await tap('Silence');
  coolDown();
  await tap('Back to the gauges');
  await look('Pit bar');

  await driveOn(400_000);
  await look('Dash in a race');
  await open('Race');
  await look('Race');
  await peek(look, 'Fuel level', 'Set fuel');
  await peek(look, 'Race clock', 'Race clock');
  await peek(look, 'Stop', /^Lap \d · /);
  await tourPlan(look);
  await back();
  for (const name of ['PitRules', 'RaceSettings', 'TimingSettings']) {
    await back();
    await open(name);
    await look(`${name} in a race`);
  }

  await openTab('Track');
  await look('Track');
  await peek(look, 'Reference', /^(Against|Reference)/);
  await peek(look, 'Driver', new RegExp(`^(${DRIVERS.join('|')})$`));
  await peek(look, 'Wet since when', 'Wet track', 'switch');
  await peek(look, 'Lap sheet', /^Lap 2,/);
  await peek(look, 'Track picker', 'Change track');
  await tap('Edit lines');
  await pause(300);
  await look('Track editor');
  await peek(look, 'Type a position', 'Type a position');
  await back();

  const { sessionId } = cockpit.timing.state.get();
  await peek(look, 'End a session', 'End session');
  await open('RaceReport', { sessionId });
  await look('Race report');
  await back();
  await open('Session', { sessionId });
  await pause(500);
  await look('Session of a race');
  await openTab('Dashboard');

  await act(() => cockpit.race.setRaceClock(null));
  await open('PitRules');
  await type('Required stop time', '');
  emulator.override('Speed', 0);
  await pause(15_000);
  await look('Debrief offer');
}
