import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { placeOnGrid } from './grid.ts';
import { screensSchema } from './screens.ts';
import { FIRST_VERSION, readScreens } from './testing/screensFiles.ts';

async function opensOrIsRefused(content) {
  const outcome = await readScreens(content).catch((error) => error);
  if (outcome instanceof Error) return void expect(outcome).toBeInstanceOf(UserError);
  for (const { gauges } of screensSchema.parse(JSON.parse(JSON.stringify(outcome.screens)))) {
    const boxes = placeOnGrid(gauges, { width: 820, height: 300, columns: 4, gap: 8 });
    expect(boxes.flatMap(Object.values).every(Number.isFinite)).toBe(true);
  }
}

test('any bytes open or are refused', () =>
  fc.assert(fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), opensOrIsRefused)));

test('a good file with any one value changed or dropped opens or is refused', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(260), fc.option(fc.jsonValue(), { nil: undefined }), (place, value) => {
      let seen = 0;
      const text = JSON.stringify(JSON.parse(FIRST_VERSION), (_, original) => (seen++ === place ? value : original));
      return opensOrIsRefused(text ?? '');
    }),
  ));
