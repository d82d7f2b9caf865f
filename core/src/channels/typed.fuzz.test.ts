import { assert, constantFrom, integer, oneof, property, string, stringMatching } from 'fast-check';
import { expect, test } from 'vitest';
import { readTyped } from './typed.ts';

test('a number as any country writes it is among the readings', async () => {
  const locales = constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'pt-BR');
  await assert(
    property(integer(), integer({ min: 0, max: 6 }), locales, (digits, decimals, locale) => {
      const value = Number(`${digits}e-${decimals}`);
      expect(readTyped(value.toLocaleString(locale, { maximumFractionDigits: 6 }))).toContain(value);
    }),
  );
});

test('any text has at most two readings, each a finite number', async () => {
  const texts = oneof(string({ unit: 'binary' }), stringMatching(/^[\d:.,\-' hms\n]{0,12}$/));
  await assert(
    property(texts, constantFrom('', 's', 'min', 'L'), (text, unit) => {
      const values = readTyped(text, { unit });
      expect(values.length).toBeLessThanOrEqual(2);
      expect(values.filter(Number.isFinite)).toEqual(values);
    }),
  );
});
