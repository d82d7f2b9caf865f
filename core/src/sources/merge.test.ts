import { expect, test } from 'vitest';
import { createMerge } from './merge.ts';
import { channel } from './testing/arrivals.ts';

const LOGGER = [channel('Speed'), channel('RPM')];
const PHONE = [channel('Speed'), channel('Heading')];

function mergeOf(earlierChannels = undefined) {
  const samples = [];
  const merge = createMerge({
    sourceIds: ['logger', 'phone'],
    earlierChannels,
    onSample: (sample) => samples.push(sample),
  });
  const add = (rank, tMs, channels, ...values) => merge.add(rank, { tMs, channels, values: Float64Array.from(values) });
  function upTo(untilMs = Infinity) {
    merge.release(untilMs);
    return samples.splice(0);
  }
  return { add, upTo };
}

const rowOf = ({ tMs, values }) => [tMs, ...values];
const namesIn = ({ channels }) => channels.map(({ name, source }) => (source ? `${source}: ${name}` : name));

test('two files of one drive, read a block at a time, come out in order and share a row where they meet', () => {
  const { add, upTo } = mergeOf();
  for (const tMs of [0, 100, 200, 300]) add(0, tMs, LOGGER, 80, 5000 + tMs);
  for (const tMs of [0, 150]) add(1, tMs, PHONE, 81, tMs);
  expect(upTo(150).map(rowOf)).toEqual([
    [0, 80, 5000, 81, 0],
    [100, 80, 5100, NaN, NaN],
    [150, NaN, NaN, 81, 150],
  ]);
  add(1, 300, PHONE, 81, 300);
  expect(upTo().map(rowOf)).toEqual([
    [200, 80, 5200, NaN, NaN],
    [300, 80, 5300, 81, 300],
  ]);
  expect(() => add(1, 299, PHONE, 81, 0)).toThrow('in time order');
});

test('a name stays with the source that had it first, also after the app restarts', () => {
  const before = mergeOf();
  before.add(1, 0, PHONE, 81, 90);
  before.add(0, 100, LOGGER, 80, 5000);
  const [alone, joined] = before.upTo();
  expect(namesIn(alone)).toEqual(['phone: Speed', 'phone: Heading']);
  expect(namesIn(joined)).toEqual(['Speed (logger)', 'RPM', 'phone: Speed', 'phone: Heading']);

  const { add, upTo } = mergeOf(joined.channels);
  add(0, 200, LOGGER, 80, 5000);
  expect(namesIn(upTo()[0])).toEqual(['Speed (logger)', 'RPM']);
});

test('a name that a source has given up goes to no other, and a made-up name clashes with none', () => {
  const { add, upTo } = mergeOf();
  add(0, 0, LOGGER, 80, 5000);
  add(0, 100, [channel('RPM')], 5000);
  add(1, 200, [channel('Speed'), channel('Speed (phone)')], 1, 2);
  expect(namesIn(upTo()[2])).toEqual(['RPM', 'phone: Speed (phone) (phone)', 'phone: Speed (phone)']);
});

test('the list changes at the sample whose source changed its own, and not when it only lists the same again', () => {
  const { add, upTo } = mergeOf();
  add(0, 0, LOGGER, 80, 5000);
  add(0, 100, structuredClone(LOGGER), 80, 5100);
  add(0, 200, [channel('Gear'), ...LOGGER], 3, 80, 5200);
  for (const tMs of [0, 150, 250]) add(1, tMs, PHONE, 81, 90);
  const samples = upTo();
  expect(samples.map(({ channels }) => channels === samples[0].channels)).toEqual([true, true, true, false, false]);
  expect(samples.slice(2).map(rowOf)).toEqual([
    [150, NaN, NaN, 81, 90],
    [200, 3, 80, 5200, NaN, NaN],
    [250, NaN, NaN, NaN, 81, 90],
  ]);
});
