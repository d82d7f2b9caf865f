import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { watchBeat } from './beat.ts';

const signsIn = (channels, rows) => {
  const { take } = watchBeat();
  return rows.filter((values) => take({ channels, values })).map(([clockMs]) => clockMs);
};

const CHANNELS = [
  { name: 'Interval', rateHz: 1 },
  { name: 'RPM', rateHz: 50 },
  { name: 'OilTemp', rateHz: 10 },
];
const sampling = (fromMs, toMs) => range(20, toMs - fromMs, 20).map((ms) => [fromMs + ms, 1, ms % 100 ? NaN : 1]);

test('a run of writes gives a sign as it begins and as it ends, and lost frames give none', () => {
  const rows = [sampling(0, 3007), sampling(3007, 3150), sampling(3150, 9000).toSpliced(150, 37)].flat();
  expect(signsIn(CHANNELS, rows)).toEqual([3027, 4450]);
});

test('a logger that never keeps a beat gives no sign', () => {
  const rows = range(500).map((step) => [step * 27, 1, 1]);
  expect(signsIn(CHANNELS, rows)).toEqual([]);
});

test.skipIf(!hasReferenceData).each(['sonoma', 'transpolis-2022-57ch', 'lincoln-2018-autocross'])(
  'nor do the jitter and drift of a real one, in %s',
  (log) => {
    const text = readFileSync(referencePath(`logs/racecapture/${log}.log`), 'utf8');
    const [header, ...rows] = text
      .trim()
      .split(/\r?\n/)
      .map((line) => line.split(','));
    const channels = header.map((cell) => ({ name: cell.split('"')[1], rateHz: Number(cell.split('|').at(-1)) }));
    const samples = rows.map((cells) => cells.map(parseFloat));
    expect(signsIn(channels, samples)).toEqual([]);
    const withWrite = samples.map(([clockMs, ...values], row) => [clockMs + (row > 5000 ? 9 : 0), ...values]);
    expect(signsIn(channels, withWrite)).toHaveLength(2);
  },
);
