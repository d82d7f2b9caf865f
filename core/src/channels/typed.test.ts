import { expect, test } from 'vitest';
import { digitsToType, parseTyped, readTyped, spellOut } from './typed.ts';

const parseAll = (texts, expected) => texts.map((text) => parseTyped(text, expected));
const REVS = { unit: 'rpm', largest: 30_000, isWhole: true };

test('a typed number may have a decimal comma, but must be a number', () => {
  expect(parseAll(['12,5', ' 12.5 ', '−3', '.5', '+7', '5.', '１２'])).toEqual([12.5, 12.5, -3, 0.5, 7, 5, 12]);
  const refused = ['', '.', '-', '12,5,1', '0x10', 'high', '1e3', '5 5', '1,000 000', '1.000.5', '--1', '5:00'];
  expect(refused.map((text) => readTyped(text))).toEqual(refused.map(() => []));
});

test('thousands may be parted as in any country', () => {
  expect(parseAll(['1,000.5', '1.000,5', '1 000,5', '1\u202f000.5', '1’000.5'])).toEqual(Array(5).fill(1000.5));
  expect(parseAll(['1,250,000', '1.250.000', '12,50,000', '6 500'])).toEqual([1_250_000, 1_250_000, 1_250_000, 6500]);
});

test('three decimals are only decimals where they cannot be thousands', () => {
  expect(parseAll(['0,250', '0.870', '1234,567', ',125'])).toEqual([0.25, 0.87, 1234.567, 0.125]);
});

test('“2,000” is two thousand in a field of revs, and “1,250” is 1.25 in a field of bar', () => {
  expect(parseAll(['2,000', '6.500', '9,000 RPM', '-2,000'], REVS)).toEqual([2000, 6500, 9000, -2000]);
  expect(parseAll(['1,250', '1.250 bar'], { unit: 'bar', largest: 1000 })).toEqual([1.25, 1.25]);
  expect(parseTyped('-122.454', { largest: 180 })).toBe(-122.454);
});

test('both readings stand where the field could take either, or its range and precision disagree', () => {
  expect(readTyped('1.250')).toEqual([1.25, 1250]);
  expect(readTyped('1,250', { unit: 'psi', largest: 2000 })).toEqual([1.25, 1250]);
  expect(readTyped('45,000', REVS)).toEqual([45, 45_000]);
  expect(parseTyped('1.250')).toBe(NaN);
});

test('another unit than the field’s is refused', () => {
  expect(parseAll(['60 L', '60l', '16 gal'], { unit: 'L' })).toEqual([60, 60, NaN]);
});

test('a field of seconds takes times', () => {
  const times = ['5:00', '1:12:05', '1:46.8', '1:46,8', ':45', '90:00', '58.123', '5 min', '1m 30s', '90 s', '-0:05'];
  expect(parseAll(times, { unit: 's' })).toEqual([300, 4325, 106.8, 106.8, 45, 5400, 58.123, 300, 90, 90, -5]);
  const refused = ['5:', '5:0', '5:60', '1:75:00', '1:2:3:04', '1.5:00', 'min', '5 ms', '1:-30'];
  expect(parseAll(refused, { unit: 's' })).toEqual(refused.map(() => NaN));
});

test('in a field of minutes, “8:00” may be hours or minutes', () => {
  expect(readTyped('8:00', { unit: 'min' })).toEqual([8, 480]);
  expect(readTyped('1:10', { unit: 'min' })).toEqual([70 / 60, 70]);
  const clear = ['8:00:00', '8 h', '1,5h', '1 h 30 min', '90:00', '0:00'];
  expect(parseAll(clear, { unit: 'min', largest: 2880 })).toEqual([480, 480, 90, 90, 90, 0]);
});

test('a value is spelled so that it cannot be misread', () => {
  const spelled = [
    spellOut(2000, 'rpm'),
    spellOut(1.25),
    spellOut(300, 's'),
    spellOut(90, 'min'),
    spellOut(1.5, 'min'),
  ];
  expect(spelled).toEqual(['2000 rpm', '1.25', '5 min', '1 h 30 min', '1 min 30 s']);
  expect([0.1 + 0.2, 1e-7].map(digitsToType)).toEqual(['0.3', '0.0000001']);
});
