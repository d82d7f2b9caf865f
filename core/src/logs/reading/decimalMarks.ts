import { sumBy } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { excerpt, parseNumber, suitsMark, type DecimalMark } from './cells.ts';
import type { Column } from './rowBuffer.ts';

const MARKS = ['.', ','] as const;
const OTHER = { '.': ',', ',': '.' } as const;
const HIGHEST_RPM_THOUSANDS = 30;

const lastMarkIn = (cell: string): DecimalMark => (cell.lastIndexOf(',') > cell.lastIndexOf('.') ? ',' : '.');

/** Whether cells such as 1.200, which read two ways, can only be thousands in this column. */
function countsThousands({ name, units = '', max }: Column, twoWay: string[], ungroupedDigits: number) {
  if (meaningOf({ name }) === 'interval' && units === 'ms') return twoWay.some((cell) => !cell.endsWith('000'));
  if (meaningOf({ name }) === 'rpm' && !/k|000/i.test(units) && (max || Infinity) >= 1000) {
    return twoWay.every((cell) => parseInt(cell) > 0 && parseInt(cell) < HIGHEST_RPM_THOUSANDS);
  }
  // What writes 950 without decimals would write 1.2 without zeros.
  return ungroupedDigits === 3 && twoWay.some((cell) => cell.endsWith('0'));
}

/** For each mark, the cells of a column that show it to start decimals, and those that show it to group thousands. */
function evidenceIn(column: Column, cells: string[]) {
  const withMarks = cells.filter((cell) => cell.includes('.') || cell.includes(','));
  const suiting = (mark: DecimalMark) => new Set(withMarks.filter((cell) => suitsMark(cell, mark)));
  const suited = { '.': suiting('.'), ',': suiting(',') };
  const marked = withMarks.filter((cell) => suited['.'].has(cell) || suited[','].has(cell));
  const ungroupedDigits = Math.max(...cells.map((cell) => /^-?(\d+)$/.exec(cell)?.[1].length ?? 0));
  const areThousands =
    marked.every((cell) => MARKS.every((mark) => suited[mark].has(cell))) &&
    countsThousands(column, marked, ungroupedDigits);
  function usesOf(mark: DecimalMark) {
    const having = marked.filter((cell) => cell.includes(mark));
    const thousands = having.filter((cell) => areThousands || !suited[mark].has(cell));
    const decimals = having.filter((cell) => !suited[OTHER[mark]].has(cell));
    // A lone 12.345.678 is two torn numbers run together.
    const isHabit = ungroupedDigits <= 3 && (areThousands || thousands.length > Math.max(1, having.length / 2));
    return { having, decimals, thousands: isHabit ? thousands : [] };
  }
  return { name: column.name, '.': usesOf('.'), ',': usesOf(',') };
}

type Evidence = ReturnType<typeof evidenceIn>;

const votesFor = (mark: DecimalMark) => (column: Evidence) =>
  column[mark].decimals.length + column[OTHER[mark]].thousands.length;

/** A spreadsheet of another country does this to a log, and the true values cannot be told afterwards. */
function refuseMixedUse(evidence: Evidence[], mark: DecimalMark) {
  const [thousands, decimals] = (['thousands', 'decimals'] as const).map((use) => {
    const column = evidence.find((each) => each[mark][use].length > 0);
    return column && `${excerpt(column[mark][use][0])} under ${column.name}`;
  });
  if (!thousands || !decimals) return;
  throw new UserError(
    `Its ${mark === '.' ? 'points' : 'commas'} mark both thousands (${thousands}) and decimals (${decimals}). ` +
      'Open the original, or save it without thousands separators.',
  );
}

/** Tells 1.234 from 1,234 by the numbers that read only one way: those of its own column, else those of the file. */
export function judgeNumbers(columns: readonly Column[], sample: readonly string[][], separator: string) {
  const evidence = columns.map((column, index) =>
    evidenceIn(
      column,
      sample.map((cells) => cells[index] ?? ''),
    ),
  );
  const [points, commas] = MARKS.map((mark) => sumBy(evidence, votesFor(mark)));
  const hasCommas = evidence.some((column) => column[','].having.length > 0);
  const decimalMark: DecimalMark = commas > points || (commas === points && hasCommas && separator !== ',') ? ',' : '.';
  refuseMixedUse(evidence, decimalMark);

  const isUnproven = points + commas === 0 && separator === ';';
  const takesEither = evidence.map((column) => isUnproven || column[OTHER[decimalMark]].decimals.length > 0);
  return {
    decimalMark,
    readNumber: (cell: string, column: number) =>
      parseNumber(cell, takesEither[column] ? lastMarkIn(cell) : decimalMark),
  };
}
