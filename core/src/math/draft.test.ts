import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { checkDraft } from './draft.ts';

const RECORDED = [channel('Speed', 'MPH')];
const draft = (more) => ({
  id: 'new',
  name: 'Fast',
  formula: 'Speed > 100',
  inputUnits: [],
  units: '',
  precision: 0,
  ...more,
});
const problemsOf = (more, saved = []) => checkDraft(draft(more), saved, RECORDED, UNIT_SYSTEMS.metric).problems;

test('a formula reads a channel in the units on screen when it was written, whatever they become', () => {
  const { ready } = checkDraft(draft(), [], RECORDED, UNIT_SYSTEMS.metric);
  const edited = checkDraft({ ...ready, formula: 'Speed > 120' }, [ready], [], UNIT_SYSTEMS.imperial);
  expect(edited.ready.inputUnits).toEqual([{ name: 'Speed', units: 'km/h' }]);
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'speed' }, 'name'],
  [{ name: 'Lap delta' }, 'name'],
  [{ name: 'a|b' }, 'name'],
  [{ name: 'x'.repeat(41) }, 'name'],
  [{ units: 'x'.repeat(13) }, 'units'],
  [{ precision: 7 }, 'precision'],
  [{ precision: NaN }, 'precision'],
  [{ formula: 'Fast + 1' }, 'formula'],
])('%o is refused under its %s', (fields, field) => {
  expect(Object.keys(problemsOf(fields))).toEqual([field]);
});

test('the longest name and units and the most decimals are taken', () => {
  expect(
    problemsOf({ name: 'x'.repeat(40), units: 'x'.repeat(12), precision: 6, formula: 'smooth(Speed, 60)' }),
  ).toEqual({});
});

test('there is room for 100 math channels, even where each uses the last twice', () => {
  const chain = range(100).map((at) =>
    draft({ id: `${at}`, name: `M${at}`, formula: at ? `M${at - 1} + M${at - 1}` : 'Speed' }),
  );
  expect(problemsOf({ formula: 'M98' }, chain.slice(0, 99))).toEqual({});
  expect(problemsOf({ formula: 'M98' }, chain)).toEqual({ name: 'There is room for 100 math channels.' });
});
