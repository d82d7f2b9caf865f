import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { findChannel } from '../channels/findChannel.ts';
import { checkDraft } from './draft.ts';
import { planMath } from './plan.ts';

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

const namesRead = (step) => [...step.inputs.values()].map((input) => input.channel.name);

test("a formula is edited on another maker's lap with its own names and units", () => {
  const { ready } = checkDraft(draft(), [], RECORDED, UNIT_SYSTEMS.metric);
  const edited = checkDraft(ready, [ready], [channel('GPS_Speed', 'm/s')], UNIT_SYSTEMS.imperial);
  expect([edited.ready, namesRead(edited.step)]).toEqual([ready, ['GPS_Speed']]);
});

test('wheel slip is refused, and not 0, where there is only one speed', () => {
  expect(problemsOf({ formula: 'WheelSpeed - Speed' }).formula).toBe('Unknown channel "WheelSpeed" at character 1.');
  expect(problemsOf({ formula: 'speed * Speed' })).toEqual({});
});

test('an input that now comes in other units is read in those once the formula is saved again', () => {
  const saved = draft({ formula: 'OilPress < 1', inputUnits: [{ name: 'OilPress', units: 'Volts' }] });
  const recorded = [channel('OilPress', 'psi')];
  expect(planMath([saved], recorded)).toEqual([]);
  expect(checkDraft(saved, [saved], recorded, UNIT_SYSTEMS.metric).ready.inputUnits[0].units).toBe('bar');
});

test('formulas and gauges follow a renamed math channel', () => {
  const [fast, slow] = [draft(), draft({ id: 'other', name: 'Slow', formula: 'not(Fast)' })];
  const { ready } = checkDraft({ ...fast, name: 'Quick' }, [fast, slow], RECORDED, UNIT_SYSTEMS.metric);
  const steps = planMath([ready, slow], RECORDED);
  expect(namesRead(steps[1])).toEqual(['Quick']);
  expect(findChannel([steps[0].channel], { name: 'Fast', units: '' }).channel.name).toBe('Quick');
});

test('a math channel can be edited beside an imported export that holds it', () => {
  const recorded = [...RECORDED, channel('Fast')];
  const edited = checkDraft(draft({ formula: 'Speed > 120' }), [draft()], recorded, UNIT_SYSTEMS.metric);
  expect([edited.problems, edited.ready.formula]).toEqual([{}, 'Speed > 120']);
  expect(problemsOf({ name: 'Speed' }, [draft()]).name).toBe('Another channel has this name.');
});

test('a formula that was saved with a channel called PI still reads that channel', () => {
  const saved = draft({ formula: 'PI * 2', inputUnits: [{ name: 'PI', units: '' }] });
  expect(planMath([saved], [channel('PI')]).map(namesRead)).toEqual([['PI']]);
});

test('a comma that may part thousands or two values is asked about', () => {
  expect(problemsOf({ formula: 'if(Speed > 6,500, 1)' }).formula).toMatch(/6500 or 6, 500.* character 13/);
  for (const formula of ['max(Speed, 6500)', 'if(Speed > 6, 500, 1)', 'if(Speed>6,50,1)']) {
    expect(problemsOf({ formula })).toEqual({});
  }
});
