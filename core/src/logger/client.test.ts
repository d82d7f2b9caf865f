import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { openClient } from './client.ts';
import { line } from './testing/wire.ts';

async function scriptedLogger() {
  const clock = testClock();
  const heard: string[] = [];
  let listener;
  async function open(_address, given) {
    listener = given;
    return { write: async (bytes) => heard.push(Buffer.from(bytes).toString('latin1')) };
  }
  const client = await openClient({ transport: { open }, address: '', clock });
  async function say(text) {
    await clock.advance(0);
    listener.onBytes(Buffer.from(text));
  }
  const outcomeOf = (...request) => client.request(...request).catch((error) => error);
  return { clock, heard, say, outcomeOf, drop: () => listener.onClosed('lost') };
}

test('requests go one at a time, and neither frames nor pushed messages are taken for a reply', async () => {
  const { heard, say, outcomeOf } = await scriptedLogger();
  const replies = Promise.all([outcomeOf('getStatus'), outcomeOf('getGpsCfg')]);
  await say(line({ s: { t: 1, d: [0] } }) + line({ status: { logging: { status: 1, dur: 20 } } }));
  await say('\r\n');
  expect(heard).toEqual(['{"getStatus":null}\r\n']);
  await say(line({ status: { system: { uptime: 5 } } }));
  await say(line({ gpsCfg: { sr: 10 } }));
  expect(await replies).toEqual([{ system: { uptime: 5 } }, { sr: 10 }]);
});

test('a refusal gives its code, and never quotes what was sent', async () => {
  const { say, outcomeOf } = await scriptedLogger();
  const outcome = outcomeOf('setWifiCfg', { password: 'hunter22' });
  await say(line({ setWifiCfg: { rc: -1 } }));
  expect(await outcome).toMatchObject({
    rc: -1,
    message: 'The logger refused: a value is wrong or missing.',
  });
});

test('an unanswered read is sent three times, but a CAN frame only once', async () => {
  const { clock, heard, outcomeOf } = await scriptedLogger();
  const outcomes = Promise.all([outcomeOf('getVer'), outcomeOf('txCan', 1)]);
  await clock.advance(20_000);
  expect(await outcomes).toMatchObject([{ problem: 'silent' }, { problem: 'silent' }]);
  expect(heard).toEqual([...Array(3).fill('{"getVer":null}\r\n'), '{"txCan":1}\r\n']);
});

test('a long reply on a slow link is waited for', async () => {
  const { clock, heard, say, outcomeOf } = await scriptedLogger();
  const reply = outcomeOf('getCanChanCfg');
  await say('{"canChanCfg":[');
  for (let second = 0; second < 20; second++) {
    await clock.advance(1000);
    await say('0,');
  }
  await say('0]}\r\n');
  expect(await reply).toHaveLength(21);
  expect(heard).toHaveLength(1);
});

test('a lost link fails every waiting request at once', async () => {
  const { clock, outcomeOf, drop } = await scriptedLogger();
  const outcomes = Promise.all([outcomeOf('flashCfg'), outcomeOf('getVer')]);
  await clock.advance(0);
  drop();
  expect(await outcomes).toMatchObject([{ problem: 'lost' }, { problem: 'lost' }]);
});

test('text goes as raw UTF-8, and ready-made bytes go untouched', async () => {
  const { heard, say, outcomeOf } = await scriptedLogger();
  void outcomeOf('setVChan', '°');
  void outcomeOf('setScriptCfg', Uint8Array.of(0x22, 0xc2, 0x22));
  await say(line({ setVChan: { rc: 1 } }));
  await say('');
  expect(heard).toEqual(['{"setVChan":"\xc2\xb0"}\r\n', '{"setScriptCfg":"\xc2"}\r\n']);
});
