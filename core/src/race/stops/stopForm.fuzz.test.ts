import { assert, nat, oneof, property, string, stringMatching } from 'fast-check';
import { expect, test } from 'vitest';
import { formatClock } from '../../channels/numbers.ts';
import { parseClock } from './stopForm.ts';

test('a clock reads back as it was shown', () => {
  assert(
    property(nat(200_000), (seconds) => void expect(parseClock(formatClock(1000 * seconds))).toBe(1000 * seconds)),
  );
});

test('any text is a time or NaN, and never negative', () => {
  const texts = oneof(string(), stringMatching(/^[\d:.,\- ]{0,12}$/));
  assert(property(texts, (text) => void expect(parseClock(text) < 0).toBe(false)));
});
