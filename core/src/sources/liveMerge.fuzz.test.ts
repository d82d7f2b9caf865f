import { omit, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bursts, channel, dropOf, framesOf, merged, most } from './testing/arrivals.ts';

const sourceIds = ['logger', 'receiver', 'phone'];
const upTo = (max) => fc.integer({ min: 0, max });
const mostly = (usual, ...odd) => fc.oneof({ arbitrary: usual, weight: 12 }, ...odd);

/** Any source does anything next: it drops, or sends a frame with any clock, lag and channel list. */
const mishaps = fc.array(
  fc.record({
    id: fc.constantFrom(...sourceIds),
    afterMs: mostly(upTo(120), upTo(3000), upTo(40_000)),
    does: mostly(fc.constant('keepTime'), fc.constantFrom('drop', 'restart', 'loseClock')),
    leapMs: mostly(fc.constant(0), fc.integer({ min: -100_000, max: 100_000 })),
    lagMs: mostly(fc.constant(undefined), upTo(2000)),
    names: mostly(fc.constant(undefined), fc.shuffledSubarray(['A', 'B', 'A (phone)', 'A (logger)'], { minLength: 1 })),
  }),
  { size: 'max', maxLength: 120 },
);

/** Every value is different, so each can be traced to its frame. */
function arrivalsOf(script) {
  const sources = Object.fromEntries(sourceIds.map((id) => [id, { aheadMs: 50_000, channels: [channel('A')] }]));
  let atMs = 0;
  return script.map(({ id, afterMs, does, leapMs, lagMs, names }, index) => {
    atMs += afterMs;
    if (does === 'drop') return { id, atMs };
    const source = sources[id];
    source.aheadMs = does === 'restart' ? -atMs : source.aheadMs + leapMs;
    source.channels = names?.map((name) => channel(name)) ?? source.channels;
    const values = Float64Array.from(source.channels, (_, column) => index * 10 + column);
    const clockMs = does === 'loseClock' ? undefined : atMs + source.aheadMs;
    return { id, atMs, frame: { channels: source.channels, values, clockMs, lagMs } };
  });
}

const cellsIn = (samples) =>
  samples.flatMap(({ channels, values, outMs }) =>
    channels.flatMap(({ name, source = 'logger' }, at) =>
      values[at] >= 0 ? [{ name, source, outMs, index: Math.floor(values[at] / 10), column: values[at] % 10 }] : [],
    ),
  );

const expectRising = (numbers) => expect(numbers).toEqual(numbers.toSorted((one, other) => one - other));

test('whatever sources do, samples are in order, and each frame is soon there under its own names, or counted', async () => {
  await fc.assert(
    fc.property(mishaps, (script) => {
      const arrivals = arrivalsOf(script);
      const { samples, tooLate } = merged([arrivals], { sourceIds });
      expectRising(samples.map(({ tMs }) => tMs));
      const isSound = ({ tMs, channels, values }) =>
        Number.isInteger(tMs) && tMs >= 0 && uniq(channels.map(({ name }) => name)).length === values.length;
      expect(samples.every(isSound)).toBe(true);

      const cells = cellsIn(samples);
      const owners = new Map(cells.map(({ name, source }) => [name, source]));
      const strays = cells.filter(({ name, source, outMs, index, column }) => {
        const { id, atMs, frame } = arrivals[index];
        const isItsOwn = source === id && owners.get(name) === id && name.startsWith(frame.channels[column].name);
        // A second's wait and a joining source's 200 ms, each ended by the next tick.
        return !isItsOwn || outMs - atMs > 1600;
      });
      expect(strays).toEqual([]);

      for (const id of sourceIds) {
        const given = cells.filter(({ source, column }) => source === id && column === 0).map(({ index }) => index);
        expectRising(given);
        expect(uniq(given)).toHaveLength(given.length);
        expect(given.length + tooLate(id)).toBe(arrivals.filter((each) => each.id === id && each.frame).length);
      }
    }),
  );
});

test('a source is neither delayed nor changed by others that never speak', async () => {
  await fc.assert(
    fc.property(mishaps, (script) => {
      const arrivals = arrivalsOf(script.map((step) => ({ ...step, id: 'logger' })));
      const [alone, among] = [['logger'], sourceIds].map((ids) => merged([arrivals], { sourceIds: ids }));
      expect(alone.samples.map((sample) => omit(sample, ['tMs']))).toEqual(
        arrivals.flatMap(({ atMs, frame }) => (frame ? { ...omit(frame, ['clockMs', 'lagMs']), outMs: atMs } : [])),
      );
      expect([among.samples, among.gaps]).toEqual([alone.samples, alone.gaps]);
    }),
  );
});

/** A sound device on a sound link, which joins when it likes and is switched off for a while. */
const device = fc.record({
  hz: fc.constantFrom(1, 10, 25),
  burstMs: fc.constantFrom(1, 200, 500),
  driftPpm: fc.integer({ min: -200, max: 200 }),
  joinsS: upTo(5),
  offS: upTo(8),
  restarts: fc.boolean(),
});

test('sound sources agree on when things happened, however their frames are delivered', async () => {
  await fc.assert(
    fc.property(fc.tuple(device, device, device), (devices) => {
      const arrivals = devices.flatMap(({ hz, burstMs, driftPpm, joinsS, offS, restarts }, rank) => {
        const [id, offMs] = [sourceIds[rank], 10_000 * (rank + 1)];
        const run = (fromMs, toMs, zeroMs) =>
          framesOf(id, {
            hz,
            fromMs,
            toMs,
            delay: bursts(burstMs),
            clock: (ms) => (ms - zeroMs) * (1 + driftPpm / 1e6),
          });
        const backMs = offMs + (offS + 1) * 1000;
        return [run(joinsS * 1000, offMs + 1, -9e5), dropOf(id, offMs), run(backMs, 45_001, restarts ? backMs : -9e5)];
      });
      const { of, tooLate } = merged(arrivals, { sourceIds });
      expect(sourceIds.map(tooLate)).toEqual([0, 0, 0]);
      // The leading clocks drift by up to 9 ms in this time, and the others trail by 15 s of their own drift.
      expect(most(sourceIds.flatMap(of), 'errorMs')).toBeLessThanOrEqual(20);
    }),
  );
});
