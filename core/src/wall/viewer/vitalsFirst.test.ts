import { expect, test } from 'vitest';
import { vitalsFirst, vitalsOf } from './vitalsFirst.ts';

const OF_A_PHONE = { Utc: 'ms', Latitude: 'deg', AccelX: 'g', AccelY: 'g', Speed: 'kph' };

const namesBy = (choose, unitsByName) =>
  choose(Object.entries(unitsByName).map(([name, units]) => ({ name, units }))).map(({ name }) => name);

test('a phone’s motion and position are no vitals, though their trends can be seen', () => {
  expect(namesBy(vitalsOf, OF_A_PHONE)).toEqual(['Speed']);
  const withLogger = { ...OF_A_PHONE, OilPress: 'psi' };
  expect(namesBy(vitalsFirst, withLogger)).toEqual(['OilPress', 'Speed', 'AccelY', 'AccelX', 'Latitude']);
});
