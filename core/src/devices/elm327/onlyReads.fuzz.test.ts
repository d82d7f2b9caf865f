import { noop } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { testClock } from '../../../../test/support/testClock.ts';
import { createListeners } from '../../base/listeners.ts';
import { zeroPackets } from '../linked/protocol.ts';
import { COMMANDS, spellRequest } from './dialogue.ts';
import { elm327 } from './elm327.ts';

/** From the ELM327's list of commands: these set or ask about the dongle itself, and put nothing on the bus. */
const FOR_THE_DONGLE = /^AT(I|Z|E0|L0|S0|H1|SP0|DPN|ST[\dA-F]{2}|RV)\r$/;
/** Mode 1, "show current data": up to six PIDs, and perhaps a count of lines. */
const ONLY_READS = /^01([\dA-F]{2}){1,6}[1-9A-F]?\r$/;

test('every command, and the greeting, is for the dongle alone', () => {
  const greeting = new TextDecoder().decode(elm327.wanted.ble.greeting);
  for (const line of [greeting, ...Object.values(COMMANDS).map((each) => `${each}\r`)])
    expect(line).toMatch(FOR_THE_DONGLE);
});

test('whatever numbers a request is given, it only reads or is refused', async () => {
  const number = fc.oneof({ arbitrary: fc.nat(255), weight: 8 }, fc.integer(), fc.double());
  await fc.assert(
    fc.property(fc.array(number, { maxLength: 8 }), fc.oneof(fc.nat(20), number), (pids, lines) => {
      const isSound = pids.length > 0 && pids.length <= 6 && pids.every((pid) => pid === (pid & 0xff));
      if (isSound) expect(`${spellRequest({ pids, lines })}\r`).toMatch(ONLY_READS);
      else expect(() => spellRequest({ pids, lines })).toThrow();
    }),
  );
});

/** A car that has every PID. */
function obliging(sent) {
  if (sent.startsWith('AT')) return { 'ATZ\r': 'ELM327 v1.5', 'ATDPN\r': 'A6' }[sent] ?? 'OK';
  const pids = sent.slice(2).match(/\w\w/g);
  return pids.map((pid) => (/[0246]0/.test(pid) ? `7E80641${pid}FFFFFFFF` : `7E80641${pid}00000000`)).join('\r');
}

const SURPRISES = ['?', 'STOPPED', 'NO DATA', 'LV RESET', '7E8037F0112', '04', 'ELM327 v1.5', '7E806410000000000'];
const mishap = fc.oneof(fc.constantFrom(...SURPRISES), fc.string({ unit: 'binary-ascii' }), fc.constant(null));

test('whatever a dongle says or leaves unsaid, it is only read from, and only when it is ready', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(50), mishap)), async (listed) => {
      const [clock, bytes, ended, mishaps] = [testClock(), createListeners(), new AbortController(), new Map(listed)];
      const sent = [];
      let isBusy = false;
      async function write(line) {
        const text = new TextDecoder().decode(line);
        const said = mishaps.has(sent.length) ? mishaps.get(sent.length) : obliging(text);
        sent.push({ text, isBusy });
        isBusy = true;
        if (said === null) return;
        clock.after(100, () => {
          isBusy = false;
          bytes.emit(Buffer.from(`${said}\r\r>`));
        });
      }
      const follow = elm327.create({ counts: zeroPackets(), onFrame: noop, report: noop }, clock);
      const failure = follow({ onBytes: bytes.subscribe, write, onRecognised: noop, signal: ended.signal }).catch(
        (error) => error,
      );
      await clock.advance(8000);
      ended.abort();

      expect((await failure)?.problem ?? (await failure)).toBeOneOf(['lost', 'silent', undefined]);
      expect(sent.length).toBeGreaterThan(listed.length > 0 ? 1 : 50);
      const isHarmless = (each) => FOR_THE_DONGLE.test(each.text) || (ONLY_READS.test(each.text) && !each.isBusy);
      expect(sent.filter((each) => !isHarmless(each))).toEqual([]);
    }),
  );
});
