import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber, splitCells } from './cells.ts';
import { RowBuffer } from './rowBuffer.ts';
import { createRowScanner } from './rowScanner.ts';

const number = fc.stringMatching(/^[+-]?\d{1,9}(\.\d{0,5}(E[+-]0\d)?)?$/);
const anyCell = fc.oneof(
  number,
  number.map((text) => `"${text}"`),
  fc.string({ unit: fc.constantFrom(...'12.,;"- \r', 'E+01'), maxLength: 4 }),
);
const rowsOfCells = fc.array(fc.array(anyCell, { minLength: 1, maxLength: 3 }), { minLength: 20 });
const readCell = (cell) => (cell ? parseNumber(cell) : { value: NaN, decimals: 0 });
const rows = new RowBuffer(['A', 'B'].map((name) => ({ name, precision: 4 })));

test('a row that is taken from its bytes holds what its text says', () => {
  return fc.assert(
    fc.property(rowsOfCells, fc.constantFrom(...',; '), fc.constantFrom('', '\r'), (table, separator, ending) => {
      const scanRow = createRowScanner({ separator, decimalMark: '.', cellCount: 2, readCell }, rows);
      for (const line of table.map((cells) => cells.join(separator) + ending)) {
        rows.write([]);
        if (scanRow(new TextEncoder().encode(`${line}\n`), 0) < 0) continue;
        const asText = splitCells(line, separator).map((cell) => readCell(cell)?.value);
        expect([rows.cells[0], rows.cells[rows.capacity]], JSON.stringify(line)).toEqual(asText);
      }
    }),
  );
});

test('a row of plain numbers is always taken from its bytes', () => {
  const plain = fc.stringMatching(/^-?[1-9]\d{0,8}(\.\d{1,4})?$/);
  return fc.assert(
    fc.property(
      fc.tuple(plain, plain),
      fc.constantFrom(...',; '),
      fc.constantFrom('\n', '\r\n'),
      (cells, separator, ending) => {
        const scanRow = createRowScanner(
          { separator, decimalMark: '.', cellCount: 2, readCell: () => undefined },
          rows,
        );
        const line = new TextEncoder().encode(cells.join(separator) + ending);
        expect(scanRow(line, 0)).toBe(line.length);
        expect([rows.cells[0], rows.cells[rows.capacity]]).toEqual(cells.map(Number));
      },
    ),
  );
});
