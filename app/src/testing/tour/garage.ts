import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { unplacedLoggerPreference } from '@rtd/core/garage/loggers';
import { importLogs } from '@rtd/core/logs/importLogs';
import { act } from '@testing-library/react-native';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

export async function tourGarage(look) {
  const { cockpit, open, openTab, back, offer } = await startApp();
  await tap('Race dash');
  await open('Garage');
  await tap('Add a car');
  await type('Name', 'BMW 325i endurance car');
  await look('Add a car');
  await tap('Add');
  await peek(look, 'Edit a car', /^Edit BMW/);
  await act(() => cockpit.recorder.begin());
  await peek(look, 'Change car in a session', 'Use this car');

  for (const name of ['first.log', 'second.log']) void importLogs(cockpit, [fileOf(name, ovalLog([[], []]))]);
  await pause(2000);
  await look('Garage of two');
  await tap('They are all mine');
  await look('Claim every import');
  await tap('Claim them');
  await back();

  const logger = { fingerprint: 7, model: 'RaceCapture/Track MK2', sessionIds: [] };
  await act(() => cockpit.preferences.set(unplacedLoggerPreference, logger));
  await look('Which car');
  await tap('My car');

  await openTab('Analysis');
  offer(fileOf('friend.log', ovalLog(IMPERFECT_LAPS)));
  await tap('Import');
  await pause(2000);
  await look('Whose import');
  await tap('Close');
  const { id } = (await cockpit.sessions.list()).find(({ whose }) => whose === 'unclaimed');
  await open('Session', { sessionId: id });
  await pause(500);
  await look('Unclaimed session');
  await tap('Someone else’s');
  await tap(/^No driver or car named/);
  await type('Their car', 'Porsche 911 GT3 Cup');
  await look('Someone else’s car and driver');
  await tap('Mine', 'radio');
  await look('Car, drivers and conditions');
  await tap('Add as a car');
  await peek(look, 'Choice of car', 'Car: Porsche 911 GT3 Cup');
  await tap('Close');
  await tap('Discard');
  await tap(/^Compare my best/);
  await pause(500);
  await peek(look, 'Choice of anyone’s lap', /^Reference lap/);
}
