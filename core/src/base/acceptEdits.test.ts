import { expect, test } from 'vitest';
import { z } from 'zod';
import { acceptEdits } from './acceptEdits.ts';

const schema = z
  .object({ tank: z.number().max(1000, 'Too much.'), entry: z.number(), exit: z.number() })
  .refine(({ entry, exit }) => entry <= exit, { path: ['exit'], error: 'Exit is below entry.' });
const accept = (edits) => acceptEdits(schema, { tank: 60, entry: 40, exit: 50 }, Object.entries(edits));

test('a refused edit changes nothing, and good ones beside it are taken', () => {
  expect(accept({ tank: 6000, entry: 30 })).toEqual({
    accepted: { tank: 60, entry: 30, exit: 50 },
    refusals: { tank: 'Too much.' },
  });
});

test('a clash is put down to the field that was edited, until the other makes room', () => {
  expect(accept({ entry: 60 }).refusals).toEqual({ entry: 'Exit is below entry.' });
  expect(accept({ entry: 60, tank: NaN, exit: 70 }).accepted).toEqual({ tank: 60, entry: 60, exit: 70 });
});
