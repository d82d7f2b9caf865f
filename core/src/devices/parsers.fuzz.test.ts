import { canFramesOf } from '@rtd/dev/standIns/carBus';
import { raceBoxPacket } from '@rtd/dev/standIns/raceBox';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nmeaSentence } from '../logs/testing/samples.ts';
import { decode } from './testing/decode.ts';

const bytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const field = fc.oneof(
  fc.constantFrom('', 'A', 'V', 'N', 'W', '1', '120000.10', '4530.1234', '010527', '-', '1e9', '9'.repeat(30)),
  fc.stringMatching(/^[\d.]{0,10}$/),
);
const SENTENCES = [
  'GPRMC,120000.10,A,4530.1234,N,12230.5,W,50.1,90.0,010527,,,A',
  'GNGGA,120000.10,4530.1234,N,12230.5,W,1,09,0.9,31.5,M,,M,,',
  'GPPWR,04C3,0,0,0,0,00',
];
const answer = fc.oneof(
  bytes(2).map((value) => [0x0c, ...value]),
  bytes(1).map((value) => [0x05, ...value]),
  fc.array(fc.nat(255), { maxLength: 5 }),
);

/** Well framed, with anything inside. */
const PACKETS = {
  racebox: bytes(80).map((payload) => raceBoxPacket(1, payload.fill(payload[0] % 4, 20, 22))),
  nmea: fc
    .tuple(fc.constantFrom(...SENTENCES), fc.integer({ min: 1, max: 9 }), field)
    .map(([body, at, value]) => Buffer.from(nmeaSentence(Object.assign(body.split(','), { [at]: value }).join()))),
  elm327: fc.array(answer, { minLength: 1, maxLength: 6 }).map((answers) => {
    const lines = canFramesOf([0x41, ...answers.flat()]).map((frame) => `7E8${Buffer.from(frame).toString('hex')}\r`);
    return Buffer.from(`${lines.join('')}\r>`);
  }),
};

describe.each(Object.keys(PACKETS))('%s', (kind) => {
  const packets = fc.array(PACKETS[kind], { minLength: 1, maxLength: 6 }).map((each) => Buffer.concat(each));

  test('packets read the same behind any noise, and cut anywhere', async () => {
    await fc.assert(
      fc.property(packets, fc.uint8Array({ maxLength: 200 }), fc.nat(), (whole, noise, cut) => {
        const at = cut % whole.length;
        const { rows } = decode(kind, whole);
        const behind = decode(kind, noise, '\r>', whole.subarray(0, at), whole.subarray(at)).rows;
        expect(behind.slice(behind.length - rows.length)).toEqual(rows);
      }),
    );
  });

  test('any damage gives only numbers, and only places on Earth', async () => {
    await fc.assert(
      fc.property(packets, fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 }))), (whole, edits) => {
        const damaged = [...whole];
        for (const [at, lost, added] of edits) damaged.splice(at % whole.length, lost, ...added);
        const { rows, frames } = decode(kind, damaged);
        const figures = [
          ...rows.flatMap(Object.values),
          ...frames.flatMap(({ clockMs = 0, gpsMs = 0 }) => [clockMs, gpsMs]),
        ];
        expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
        expect(rows.filter((row) => Math.abs(row.Latitude) > 90 || Math.abs(row.Longitude) > 180)).toEqual([]);
      }),
    );
  });

  test('a packet with no end is passed over once', () => {
    expect(decode(kind, '$', ...Array(50).fill('A'.repeat(1000)))).toMatchObject({ rows: [], passedOver: 1 });
  });
});
