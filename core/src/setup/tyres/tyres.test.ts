import { simulatedCar } from '@rtd/dev/car/car';
import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import { clientOf } from '@rtd/dev/emulator/testing/client';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { readyMadeScreens } from '../../dash/readyMade.ts';
import { BLANK_MAPPING } from '../can/mapping.ts';
import { sentChannelsOf } from '../channelList.ts';
import { mappingSection } from '../sections/can.ts';
import { inTheGarage } from '../testing/garage.ts';
import { watchAirLoss } from './airLoss.ts';
import { airLossRules } from './liveTyres.ts';
import { receiverIn, USUAL_RECEIVER, withCorner, withReceiver } from './receiver.ts';

const { metric, imperial } = UNIT_SYSTEMS;

test.each([
  [metric, 2.62],
  [imperial, 38],
])('a frame from sensor 1 reaches the corner that it was given: %#', async (choice, pressure) => {
  const canFrames = [{ bus: 1, id: 0x18fef433, data: [1, 0x01, 0x06, 71, 29] }];
  const { setup, emulator, clock } = await inTheGarage({
    source: wiredTo({ sense: () => ({ batteryVolts: 13, canFrames }) }),
  });
  const receiver = withCorner({ ...USUAL_RECEIVER, bus: 1 }, 0, 'RR');
  setup.setEntries(mappingSection, (entries) => withReceiver(entries, receiver, choice));
  await setup.write();
  await clock.advance(3000);
  expect(await clientOf(emulator).poll()).toMatchObject({
    TPressRR: pressure,
    TireITmpRR: 71,
    TPMSVoltRR: 2.9,
    TPressLF: 0,
  });
  expect(receiverIn(setup.state.get().opened.held.canChanCfg.chans).corners).toEqual(['RR', 'FR', 'RL', 'FL']);
});

test("an owner's own mappings are recognised, and keep their names when two wheels are swapped", () => {
  const own = ['LF', 'RF', 'LR', 'RR'].map((corner, at) => ({
    ...{ ...BLANK_MAPPING, nm: `TPress_${corner}`, id: 0x18fef433, subId: at + 1 },
    ...{ bigEndian: true, offset: 1, len: 2 },
  }));
  const receiver = receiverIn([BLANK_MAPPING, ...own]);
  expect(receiver).toEqual({ ...USUAL_RECEIVER, readings: ['pressure'] });
  expect(withReceiver([BLANK_MAPPING, ...own], withCorner(receiver, 0, 'RL'), metric)).toEqual([
    BLANK_MAPPING,
    ...[3, 2, 1, 4].map((subId, at) => ({ ...own[at], subId })),
  ]);
});

test("the receiver's channels fill the Tyres screen", () => {
  const channels = sentChannelsOf({ canChanCfg: { en: 1, chans: withReceiver([], USUAL_RECEIVER, metric) } });
  const [{ gauges }] = readyMadeScreens('tyres', channels, metric);
  expect(gauges[0].corners).toMatchObject({
    FL: { zones: ['TireITmpLF'], pressure: 'TPressLF' },
    RL: { pressure: 'TPressLR' },
  });
});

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
