import { expect, test } from 'vitest';
import { screensText } from './screensFile.ts';
import { FIRST_VERSION, readScreens } from './testing/screensFiles.ts';

const withoutIds = (set) => JSON.stringify(set, (key, value) => (key === 'id' ? undefined : value));

test("the first version's file opens with every gauge and rule", async () => {
  const { screens, rules } = await readScreens(FIRST_VERSION);
  expect(screens.map(({ title, gauges }) => `${title}: ${gauges.map(({ type }) => type).join(' ')}`)).toEqual([
    'Race: shift tacho delta gear gg',
    'Car: round map digital bar thermal',
  ]);
  expect(screens[1].gauges.slice(3)).toMatchObject([
    { label: 'Water', channel: 'Coolant', units: 'F', min: 100, max: 260 },
    { isFlipped: true, showScale: false, corners: { RR: { pressure: 'TirePressRR' } } },
  ]);
  expect(rules).toMatchObject([
    { channel: 'OilPress', units: 'psi', low: { warn: 22, alarm: 15 }, when: { channel: 'RPM', value: 2000 } },
    { channel: 'Coolant', units: 'F', high: { warn: 220, alarm: 235 }, isSpoken: false },
  ]);
});

test('an export reads back the same under new ids, also after a Windows editor has saved it', async () => {
  const set = await readScreens(FIRST_VERSION);
  const text = screensText(set);
  const again = await readScreens(`\ufeff${text.replaceAll('\n', '\r\n')}`);
  expect(withoutIds(again)).toBe(withoutIds(set));
  expect(again.screens[0].id).not.toBe(set.screens[0].id);
});

test.each([
  ['', 'is not a screens file'],
  ['{"gpsCfg":{}}', 'is not a screens file'],
  [FIRST_VERSION.slice(0, 900), 'is damaged'],
  [FIRST_VERSION.replace('"version": 1', '"version": 2'), 'needs a newer version'],
  [FIRST_VERSION.replace('"span": 4', '"span": 5'), 'screens.0.gauges.0.span'],
  [FIRST_VERSION.replace('"max": 7000', '"max": 100'), 'Must be above the minimum'],
  [FIRST_VERSION.replaceAll('"span": 1', '"span": 4'), 'do not fit one screen'],
  [FIRST_VERSION.replace('"warn": 220', '"warn": 240'), 'Coolant, high.warn: Must be at or below the alarm'],
])('bad file %# is refused with its cause', async (text, cause) => {
  await expect(readScreens(text)).rejects.toThrow(cause);
});

test('a file may be 4 MB and no more', async () => {
  await expect(readScreens(FIRST_VERSION.padEnd(4_000_000))).resolves.toHaveProperty('screens');
  await expect(readScreens(FIRST_VERSION.padEnd(4_000_001))).rejects.toThrow('over the limit of 4 MB');
});
