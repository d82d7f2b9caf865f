import { groupBy } from 'es-toolkit';
import type { UnitChoice } from '../channels/display.ts';
import { CORNERS } from '../channels/wheels.ts';
import { formatTyre, formatValue, MEASURES, ownNameOf, pressureField, PRESSURES, type Measure } from './fields.ts';
import type { SetupSheet } from './sheet.ts';

const TITLES: Record<string, string | undefined> = { tyreSet: 'Tyres', weather: 'Weather' };
const WHEELS: Record<string, string | undefined> = { 'FL FR RL RR': 'all round', 'FL FR': 'front', 'RL RR': 'rear' };

function pressureChanges(sheet: SetupSheet, pressure: 'cold' | 'target', choice: UnitChoice) {
  const changes = CORNERS.flatMap((wheel) => {
    const { value, was } = sheet[pressureField(pressure, wheel)] ?? {};
    if (typeof value !== 'number' || typeof was !== 'number') return [];
    const [from, to] = [formatTyre(was, choice), formatTyre(value, choice)];
    return from === to ? [] : { wheel, words: `${from} to ${to} ${choice.pressure}` };
  });
  return Object.entries(groupBy(changes, ({ words }) => words)).map(([words, alike]) => {
    const wheels = alike.map(({ wheel }) => wheel).join(' ');
    return `${PRESSURES[pressure]} ${WHEELS[wheels] ?? wheels}: ${words}`;
  });
}

/** What differs from the outing before: "Cold front: 26.0 to 24.5 psi", "Rear bump: 8 to 6". */
export function describeChanges(sheet: SetupSheet, choice: UnitChoice): string[] {
  const others = Object.entries(sheet).flatMap(([field, line]) => {
    const title = ownNameOf(field) ?? TITLES[field] ?? MEASURES[field as Measure]?.title;
    if (!title || line?.was === undefined || line.value === null) return [];
    const [from, to] = [formatValue(field, line.was, choice), formatValue(field, line.value, choice)];
    return from === to ? [] : `${title}: ${from} to ${to}`;
  });
  return [...pressureChanges(sheet, 'cold', choice), ...pressureChanges(sheet, 'target', choice), ...others];
}
