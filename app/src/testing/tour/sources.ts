import { clockOf } from '@rtd/core/base/clock';
import { fitOut } from '@rtd/dev/standIns/fitOut';
import { keyBy, pickBy } from 'es-toolkit';
import { simulatedTransports } from '../../../../dev/app/radios/simulatedTransports';
import { paddockOf } from '../../../../test/support/testPaddock';
import { renderApp } from '../renderApp';
import { pause, tap } from './steps';

export async function tourSources(look) {
  const clock = clockOf(globalThis);
  const standIns = keyBy(fitOut(['racebox', 'nmea', 'elm327-clone'], { clock }).standIns, ({ kind }) => kind);
  const radios = simulatedTransports(paddockOf(standIns), clock);
  await renderApp((services) => ({
    ...services,
    transports: pickBy(radios, (_radio, link) => services.transports[link]),
  }));
  await tap(/Just this phone/);
  await look('Wizard: just a phone');
  await tap('Back');
  await tap(/OBD-II dongle/);
  await look('Wizard: a dongle');
  await tap('Back');
  await tap('I only want to look at logs');
  await look('Analysis with no source');
  await tap(/Setup/, 'tab');
  await look('Setup in a car with no logger');
  await tap('Change what is in the car');
  await look('Connection with no source');

  standIns.elm327.car.isIgnitionOn = false;
  await tap('RaceBox', 'switch');
  await tap(/Connect to RaceBox/);
  await tap('OBD-II dongle', 'switch');
  await tap('Connect to OBDII');
  await tap('GPS receiver', 'switch');
  await pause(6000);
  await look('Connection with three sources');
  await tap('Close');
  await look('The bar with three sources');
}
