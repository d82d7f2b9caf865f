import { range, sortBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { withCorrections } from '../../sessions/correctedReader.ts';
import { createMerge } from '../../sources/merge.ts';
import { channel } from '../../sources/testing/arrivals.ts';
import { blockWithin, channelsNamed, mergeChannelLists } from '../blocks.ts';
import { blocksOf } from '../sample.ts';
import { SOURCE_KINDS } from '../sourceKinds.ts';
import { createChooser } from './chooser.ts';

const gps = (units, rateHz) =>
  ['Latitude', 'Longitude', 'Speed'].map((name, at) => channel(name, { units: at < 2 ? 'deg' : units, rateHz }));
const DEG_PER_M = 1 / 111_195;

/** Due north. The car stands until `leavesMs`, and then does 20 m/s, which is 72 km/h or 44.74 mph. */
function source(id, { hz = 10, fromMs = 0, leavesMs = 0, change = (_ms, values) => values } = {}) {
  const isLogger = id === 'logger';
  const channels =
    id === 'elm327'
      ? [channel('Speed', { units: 'km/h' })]
      : [...gps(isLogger ? 'mph' : 'km/h', hz), ...(isLogger ? [channel('GPSQual'), channel('RPM')] : [])];
  function valuesAt(tMs) {
    const [lat, mps] = [45 + 0.02 * Math.max(0, tMs - leavesMs) * DEG_PER_M, tMs >= leavesMs ? 20 : 0];
    return id === 'elm327' ? [mps * 3.5] : isLogger ? [lat, 7, mps / 0.44704, 2, 5000] : [lat, 7, mps * 3.6];
  }
  return range(fromMs, 60_000, 1000 / hz).flatMap((tMs) => {
    const values = change(tMs, valuesAt(tMs), valuesAt);
    return values ? { rank: SOURCE_KINDS.indexOf(id), tMs, channels, values: Float64Array.from(values) } : [];
  });
}

const phone = (options) => source('phone', { hz: 1, fromMs: 530, ...options });
const failing = (how) => ({ change: (ms, values, at) => (ms >= 20_000 && ms < 40_000 ? how(values, at) : values) });
const DEAD = failing(() => undefined);

function merged(...sources) {
  const samples = [];
  const merge = createMerge({ sourceIds: SOURCE_KINDS, onSample: (sample) => samples.push(sample) });
  for (const sample of sortBy(sources.flat(), ['tMs'])) merge.add(sample.rank, sample);
  merge.release(Infinity);
  return samples;
}

function chosen(...sources) {
  const samples = merged(...sources).map(createChooser().sample);
  const trace = (wanted) =>
    samples.flatMap(({ tMs, channels, values }) => {
      const value = values[channels.findIndex(({ name }) => name === wanted)];
      return Number.isFinite(value) ? [[tMs, value]] : [];
    });
  const changes = trace('GPSSource')
    .filter(([, number], at, all) => number !== all[at - 1]?.[1])
    .map(([tMs, number], at) => SOURCE_KINDS[number - 1] + (at > 0 ? ` ${tMs}` : ''));
  const valuesIn = (name, fromMs, toMs) =>
    uniq(trace(name).flatMap(([tMs, value]) => (tMs >= fromMs && tMs < toMs ? Number(value.toFixed(1)) : [])));
  return { samples, trace, changes, valuesIn, names: samples.at(-1).channels.map(({ name }) => name) };
}

test('a source that is alone is passed on untouched', () => {
  const samples = merged(phone());
  expect(samples.map(createChooser().sample).every((sample, at) => sample === samples[at])).toBe(true);
});

test.each([
  ['falls silent', () => undefined],
  ['repeats its last fix', (_values, at) => at(19_900)],
  ['says that it has no fix', (values) => values.with(3, 0)],
  ['gives 0, 0', () => [0, 0, 0, 2, 5000]],
])('the phone covers for a logger that %s, and hands back once that has worked for 3 s', (_how, how) => {
  const { changes, valuesIn, names } = chosen(source('logger', failing(how)), phone());
  expect(changes).toEqual(['logger', 'phone 20530', 'logger 43000']);
  expect([valuesIn('Speed', 20_530, 60_000), valuesIn('GPSQual', 20_530, 60_000)]).toEqual([[44.7], [2]]);
  expect(names).toEqual(['Latitude', 'Longitude', 'Speed', 'GPSQual', 'GPSSource', 'RPM']);
});

test('a logger that repeats one fix in three, or stands still, has not failed', () => {
  const stale = { change: (ms, values, at) => (ms % 300 === 200 ? at(ms - 100) : values), leavesMs: 30_000 };
  expect(chosen(source('logger', stale), phone({ leavesMs: 30_000 })).changes).toEqual(['logger']);
});

test('a logger that lost its fix in the garage has failed once the car drives off', () => {
  const { changes, valuesIn } = chosen(source('logger', { leavesMs: Infinity }), phone({ leavesMs: 30_000 }));
  expect([changes, valuesIn('Speed', 30_530, 60_000)]).toEqual([['logger', 'phone 30530'], [44.7]]);
});

test('the best of the others takes over, and a logger at 1 Hz comes after a RaceBox', () => {
  const raceBox = source('racebox', { hz: 25, fromMs: 10 });
  expect(chosen(source('logger', DEAD), raceBox, phone({ fromMs: 305 })).changes).toEqual([
    'logger',
    'racebox 20330',
    'logger 43000',
  ]);
  expect(chosen(source('logger', { hz: 1 }), raceBox).changes).toEqual(['racebox']);
});

test('with no receiver left, speed is the dongle’s, which also stays a channel of its own', () => {
  const frozen = source(
    'logger',
    failing((_values, at) => at(19_900)),
  );
  const { valuesIn } = chosen(frozen, source('elm327', { fromMs: 7 }));
  expect([valuesIn('Speed', 22_000, 40_000), valuesIn('Latitude', 22_000, 40_000)]).toEqual([[43.5], []]);
  expect([valuesIn('Speed', 40_000, 60_000), valuesIn('Speed (elm327)', 0, 60_000)]).toEqual([[44.7], [70]]);
});

test('any part of a stored session reads as the dash had it, whichever source spoke first', async () => {
  const sources = [source('logger', { ...DEAD, fromMs: 5000 }), phone()];
  const blocks = blocksOf(merged(...sources));
  const stored = {
    channels: async () => mergeChannelLists(blocks.map(({ channels }) => channels)),
    async *blocks(_id, span, names) {
      for (const { channels, tMs, columns } of blocks.map((block) => blockWithin(block, span))) {
        const asked = channelsNamed(channels, names);
        yield { channels: asked, tMs, columns: asked.map((each) => columns[channels.indexOf(each)]) };
      }
    },
  };
  const [reader, live] = [withCorrections(stored, () => []), chosen(...sources)];
  for (const fromMs of [5000, 7000, 20_200, 30_000, 41_000, 42_900]) {
    for (const { channel, tMs, values } of await reader.traces('', ['Speed', 'Latitude', 'RPM'], { fromMs })) {
      const rows = Array.from(tMs, (ms, row) => [ms, values[row]]);
      expect(rows).toEqual(live.trace(channel.name).filter(([ms]) => ms >= fromMs));
    }
  }
  const [early] = await reader.traces('', ['Speed'], { toMs: 2000 });
  expect([early.channel.units, ...early.values.map(Math.round)]).toEqual(['mph', 45, 45]);
});
