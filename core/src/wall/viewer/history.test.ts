import { expect, test } from 'vitest';
import { createHistory } from './history.ts';

const oil = { name: 'OilPress', units: 'psi', rateHz: 50 };
const blockOf = (tMs, values) => ({
  channels: [oil],
  tMs: Float64Array.from(tMs),
  columns: [Float64Array.from(values)],
});

test('a trace keeps a single dip, leaves a gap empty, and is not overwritten by older samples that come late', () => {
  const history = createHistory();
  history.take(blockOf([600_000, 600_020, 600_040, 602_500], [60, 8, NaN, 59]));
  history.take(blockOf([0, 600_020], [99, 8]));
  expect(history.trace(oil, 602_900, 3000, 3).steps).toEqual([{ min: 8, max: 60 }, null, { min: 59, max: 59 }]);
});
