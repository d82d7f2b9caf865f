import { playedSensors } from '@rtd/core/thisPhone/testing/playedSensors';
import { act } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { pause, tap } from './steps';

export async function tourPhone(look) {
  const { system, phoneSensors } = playedSensors('approximate');
  await renderApp((services) => ({
    ...services,
    locate: undefined,
    phoneSensors: { ...phoneSensors, advice: services.phoneSensors.advice },
  }));
  async function standInAField() {
    await act(() => system.onFix({ lat: 45.1, lon: -122.3, speedMps: 0, accuracyM: 4, stampMs: Date.now() }));
    await pause(1000);
  }
  await tap(/Just this phone/);
  await tap('Start the lap timer');
  await pause(500);
  await look('The dash with approximate location');
  system.obstacle = null;
  await pause(6000);
  await standInAField();
  await look('The dash away from a track');
  await tap(/Not at a known track/);
  await look('Connection away from a track');
  await tap('Record here');
  await tap('Close');
  await standInAField();
  await look('The dash on the phone’s GPS');
}
