import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import { clientOf } from '@rtd/dev/emulator/testing/client';
import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { readyMadeScreens } from '../../dash/readyMade.ts';
import { BLANK_MAPPING } from '../can/mapping.ts';
import { sentChannelsOf } from '../channelList.ts';
import { mappingSection } from '../sections/can.ts';
import { inTheGarage } from '../testing/garage.ts';
import { receiverIn, USUAL_RECEIVER, withCorner, withReceiver } from './tyreReceiver.ts';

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
