import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { commandsOf } from './commands/index.ts';
import { MODELS } from './models.ts';
import { NO_FIX } from './sensing/senses.ts';
import { wiredTo } from './sources/wired.ts';
import { clientOf, connected } from './testing/client.ts';

const KEYS =
  `0 1 8 nm ut min max prec sr map raw scal en index last chans pids sensors track type sf st sec mode page data
  rate val id bus len bm offset subId filtId ppr ap client ssid encryption channel start units pos speed meta dist`.split(
    /\s+/,
  );

const body = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(fc.integer({ min: -2, max: 10 }), fc.jsonValue({ maxDepth: 0 })),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom(...KEYS), tie('value')),
  ),
})).value;

const request = fc
  .tuple(fc.constantFrom(...commandsOf(MODELS.ble).keys()), body)
  .map(([name, value]) => JSON.stringify({ [name]: value }));
const damaged = fc
  .tuple(request, fc.nat(), fc.string({ unit: 'binary', maxLength: 3 }))
  .map(([line, at, noise]) => line.slice(0, at % line.length) + noise + line.slice((at % line.length) + 1));

const senses = { batteryVolts: 12, fix: { ...NO_FIX, lat: 1 }, canFrames: [{ bus: 0, id: 1, data: [255, 255] }] };

test('whatever it is sent, the emulator keeps streaming and reading out valid JSON', async () => {
  const lines = fc.array(fc.oneof(request, damaged, fc.string({ unit: 'binary' })), { maxLength: 20, size: 'max' });
  await fc.assert(
    fc.asyncProperty(lines, async (sent) => {
      const { client, clock, emulator } = connected({ model: 'ble', source: wiredTo({ sense: () => senses }) });
      client.pipe.write(sent.map((line) => `${line}\r\n`).join(''));
      const reader = clientOf(emulator, 'ble');
      expect(await reader.ask('getCfg')).toHaveProperty('analogCfg');
      await reader.stream(1);
      await clock.advance(3000);
      expect((await reader.messages()).filter(({ s }) => s)).toHaveLength(3);
    }),
  );
});
