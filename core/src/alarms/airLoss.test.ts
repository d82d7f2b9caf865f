import { simulatedCar } from '@rtd/dev/car/car';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { inTheGarage } from '../setup/testing/garage.ts';
import { watchAirLoss } from './airLoss.ts';
import { airLossRules, tyrePressureNames } from './liveTyres.ts';

describe('the worst loss of air, in per cent', () => {
  const ramp = (s, fromS, toS, from, to) => from + (to - from) * Math.min(1, Math.max(0, (s - fromS) / (toS - fromS)));
  const inThePits = (s) => s < 300 || s > 340;

  test.each([
    ['warming up unevenly', (s) => [34, 30, 29, 27].map((hot) => ramp(s, 0, 400, 24, hot)), undefined, 0],
    ['cooling behind a safety car', (s) => [33, 30, 30, 29].map((hot) => ramp(s, 200, 600, hot, 26)), undefined, 1],
    [
      'cold tyres whose sensors wake one by one',
      (s) => [350, 360, 375, 390].map((wakeS) => (s < wakeS ? 32 : 20)),
      inThePits,
      0,
    ],
    ['a tyre bled in the pits', (s) => [s < 320 ? 36 : 30, 30, 30, 30], inThePits, 0],
    ['a sensor that is never heard', () => [0, 30, 30, 30], undefined, 0],
    [
      'zeros after the logger restarts',
      (s) => [360, 310, 310, 310].map((backS) => (s < 300 || s > backS ? 30 : s > 305 ? 0 : NaN)),
      undefined,
      0,
    ],
    ['a slow leak', (s) => [ramp(s, 200, 500, 30, 27), 30, 30, 30], undefined, 10],
    [
      'a leak while the others warm up',
      (s) => [ramp(s, 100, 300, 25, 20), ...range(3).map(() => ramp(s, 0, 400, 24, 30))],
      undefined,
      20,
    ],
    ['a blow-out', (s) => [s < 300 ? 30 : 0, 30, 30, 30], undefined, 100],
    ['a tyre that is flat from the start', () => [6, 30, 30, 30], undefined, 80],
  ])('%s', (_, pressuresAt, isMovingAt = () => true, expected) => {
    const watch = watchAirLoss(4);
    const losses = range(700).flatMap((s) => {
      pressuresAt(s).forEach((pressure, tyre) => Number.isNaN(pressure) || watch.hear(tyre, s * 1000, pressure));
      return watch.lossesAt(s * 1000, isMovingAt(s));
    });
    expect(Math.round(100 * Math.max(...losses.map((loss) => loss ?? 0)))).toBe(expected);
  });
});

test('a puncture is said by its corner, and nothing before it', async () => {
  const source = simulatedCar({ puncture: { wheel: 2, fromS: 150, psiPerMin: 6 } });
  const { dash, alarms, clock } = await inTheGarage({ model: 'podium-connect', source, factorySettings: false });
  await dash.add({ screens: [], rules: airLossRules() });
  const raised = () => alarms.state.get().raised.map(({ channel, level }) => `${channel.name}: ${level}`);
  for (const [seconds, expected] of [
    [150, []],
    [35, ['Rear left air loss: warn']],
    [30, ['Rear left air loss: alarm']],
  ]) {
    await clock.advance(seconds * 1000);
    expect(raised()).toEqual(expected);
  }
});

test('a tyre stays watched when its channel is renamed, unless for another corner', () => {
  const channels = [
    { name: 'Vorne', otherNames: ['TPressLF'] },
    { name: 'Second', otherNames: ['Sensor2'] },
    { name: 'TPressRR', otherNames: ['TPressLR'] },
  ];
  expect(tyrePressureNames(channels, { FR: 'Sensor2' })).toEqual(['Vorne', 'Second', undefined, 'TPressRR']);
});
