import { expect, test } from 'vitest';
import { correctChannels } from '../channels/corrections.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { fitRules, ruleFor, rulesLacking, withRule } from './fitting.ts';
import { blankRule } from './rule.ts';
import { suggestRules } from './suggestions.ts';

const above = (text, alarm) => ({ ...blankRule(channelsOf(text)[0]), high: { warn: null, alarm } });
const WATER = channelsOf('WaterTemp[C]');

test('a rule that has followed its channel is the one that is shown, replaced and deleted', () => {
  const rules = [above('Coolant[F]', 230)];
  expect(ruleFor(rules, WATER[0], WATER)).toEqual(above('WaterTemp[C]', expect.closeTo(110)));
  expect(withRule(rules, above('WaterTemp[C]', 99), WATER)).toEqual([above('WaterTemp[C]', 99)]);
  expect(withRule(rules, blankRule(WATER[0]), WATER)).toEqual([]);
});

test('its channel is offered no second rule, by a suggestion or a screens file', () => {
  const rules = [above('Coolant[F]', 230)];
  expect(suggestRules(WATER, rules, UNIT_SYSTEMS.metric)).toEqual([]);
  expect(rulesLacking(rules, [above('WaterTemp[C]', 1), above('ECT[C]', 1), above('RPM', 1)], WATER)).toEqual([
    above('RPM', 1),
  ]);
});

test("a channel's own rule comes first, and a second sensor of the same kind does not share it", () => {
  const rules = [above('Coolant[C]', 110), above('WaterTemp[C]', 90)];
  expect(fitRules(rules, WATER).map(({ channel }) => channel?.name)).toEqual([undefined, 'WaterTemp']);
  expect(ruleFor([rules[0]], WATER[0], channelsOf('Coolant[C] WaterTemp[C]'))).toEqual(blankRule(WATER[0]));
});

test('with the logger off, nothing says that two names are one sensor', () => {
  const rules = [above('Coolant[C]', 110), above('WaterTemp[F]', 194)];
  expect(ruleFor(rules, WATER[0], []).high.alarm).toBeCloseTo(90);
  expect(ruleFor([rules[0]], WATER[0], [])).toEqual(blankRule(WATER[0]));
});

test('limits set on bare numbers stay when the user says what the numbers are', () => {
  const [oil] = correctChannels(channelsOf('OilPress[Units]'), [
    { name: 'OilPress', units: 'Units', trueUnits: 'psi' },
  ]);
  expect(ruleFor([above('OilPress[Units]', 90)], oil, [oil])).toEqual(above('OilPress[psi]', 90));
});

test('a new rule for a reused name does not cost the old sensor its rule', () => {
  const channels = channelsOf('Fuel[psi] FuelLevel[L]');
  expect(withRule([above('Fuel[L]', 60)], above('Fuel[psi]', 80), channels)).toEqual([
    above('FuelLevel[L]', 60),
    above('Fuel[psi]', 80),
  ]);
});
