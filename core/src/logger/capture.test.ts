import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { MOST_CHANNELS } from './frame.ts';
import { fitsOneRequest, LONGEST_LINE_CHARS } from './lines.ts';
import { line, listOf, numbered, readCapture, sparse } from './testing/wire.ts';

const ABC = line({ meta: listOf(['A', 'B', 'C']) });
const dense = (...d) => line({ s: { t: 1, meta: 0, d } });

describe('lines', () => {
  test.each(['\n', '\r\n', '\r\r\n'])('ending in %j parse when cut at any byte', (end) => {
    const bytes = Buffer.from(
      (line({ meta: listOf(['Öl °C', 'RPM']) }) + line(sparse([98.5, 6400]))).replaceAll('\r\n', end),
    );
    const cuts = range(bytes.length).map((at) => [bytes.subarray(0, at), bytes.subarray(at)]);
    for (const pieces of [...cuts, [...bytes].map((byte) => Uint8Array.of(byte))]) {
      expect(readCapture(...pieces)).toMatchObject({
        frames: [{ 'Öl °C': 98.5, RPM: 6400 }],
        counts: { unreadableLines: 0 },
      });
    }
  });

  test('a torn line, console text and broken UTF-8 are counted, and cost no neighbour', () => {
    const { frames, counts } = readCapture(
      '1.0,100,8183]}}\r\n\r\n',
      ABC,
      Uint8Array.of(0xff, 0xc3, 0x7b, 0xe2, 0x0a),
      'Unknown Command\r\nRaceCapture/Pro MK3 > ',
      dense(1, 2, 3),
    );
    expect(frames).toEqual([{ A: 1, B: 2, C: 3 }]);
    expect(counts.unreadableLines).toBe(3);
  });

  test('a line at the length limit is read, and a longer one is skipped', () => {
    const padded = (length) => `${dense(1, 2, 3).trim().padEnd(length)}\n`;
    const { frames, counts } = readCapture(
      ABC,
      padded(LONGEST_LINE_CHARS),
      padded(LONGEST_LINE_CHARS + 1),
      dense(4, 5, 6),
    );
    expect(frames.map(({ A }) => A)).toEqual([1, 4]);
    expect(counts.unreadableLines).toBe(1);
  });

  test('a request fits up to 767 bytes and 200 tokens', () => {
    const frame = '{"getVer":""}'.length;
    expect([767, 768].map((bytes) => fitsOneRequest('getVer', `°${'x'.repeat(bytes - frame - 2)}`))).toEqual([
      true,
      false,
    ]);
    expect([200, 201].map((tokens) => fitsOneRequest('getVer', Array(tokens - 3).fill(0)))).toEqual([true, false]);
  });
});

describe('frames', () => {
  test.each([31, 32, 33, 64, 65, 320])('of %i channels decode exactly, top bits included', (count) => {
    const names = numbered(count);
    const all = range(count).map((index) => index + 0.5);
    const edges = all.map((value, index) => (index % 32 === 31 || index === count - 1 ? value : null));
    const named = (values) =>
      Object.fromEntries(values.flatMap((value, index) => (value ? [[names[index], value]] : [])));
    const { frames } = readCapture(line({ meta: listOf(names) }), line(sparse(all)), line(sparse(edges)));
    expect(frames).toEqual([named(all), named(edges)]);
  });

  test('a dense frame whose last value looks like a mask is still dense', () => {
    expect(readCapture(ABC, dense(10, 20, 3), line({ s: { t: 2, d: [10, 20, 3] } })).frames).toEqual([
      { A: 10, B: 20, C: 3 },
      { A: 10, B: 20 },
    ]);
  });

  test('a list inside a frame replaces the last, in either dialect, and repeated names are told apart', () => {
    const meta = listOf(['RPM', 'RPM']);
    const { frames } = readCapture(
      ABC,
      line({ s: { t: 0, meta, d: [7, 8, 3] } }),
      line({ s: { t: 0, meta, d: [7, 8] } }),
    );
    expect(frames).toEqual(Array(2).fill({ RPM: 7, 'RPM 2': 8 }));
  });

  test('the firmware’s overflow mark is no value, and its minus zero is zero', () => {
    expect(readCapture(ABC, '{"s":{"t":1,"d":[-0.0,3735928559,4,7]}}\n').frames).toEqual([{ A: 0, C: 4 }]);
  });

  test('nothing is shown of a frame that does not fit, or that comes before any list', () => {
    const misfits = [[1, 2, 7], [1, 2, 3, 4, 15], [1, '2', 3, 7], [1, 1.5], [1, -1], [], null];
    const { frames, counts } = readCapture(
      dense(1, 2, 3),
      ABC,
      ...misfits.map((d) => line({ s: { t: 1, d } })),
      dense(1, 2),
      dense(1, 2, 3, 4),
      line(sparse([null, 5, null])),
    );
    expect(frames).toEqual([{ B: 5 }]);
    expect(counts.unmatchedFrames).toBe(10);
  });

  test('after a write adds a channel, frames that still seem to fit get no wrong name', () => {
    const [short, full] = [line(sparse([1, 99, null, null])), line(sparse([1, 99, 2, 3]))];
    const { frames } = readCapture(
      ABC,
      line({ setAnalogCfg: { rc: 1 } }),
      short + full + short,
      line({ meta: listOf(['A', 'OilPress', 'B', 'C']) }),
      short,
    );
    expect(frames).toEqual([{ A: 1, OilPress: 99 }]);
  });

  test('a list over the channel limit is refused', () => {
    const framesWith = (count) => readCapture(line({ meta: listOf(numbered(count)) }), dense(...range(count))).frames;
    expect([MOST_CHANNELS, MOST_CHANNELS + 1].map((count) => framesWith(count).length)).toEqual([1, 0]);
  });
});
