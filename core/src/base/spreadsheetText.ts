// A spreadsheet runs a cell that starts with one of these marks, and may split cells at any of these separators.
const FORMULA = /(^|[,;\t])(?=['"\s]*[=+\-@])/g;
const GUARDED = /(^|[,;\t])'(?=['"\s]*[=+\-@])/g;

/** Quoted, on one line, and with an apostrophe wherever a spreadsheet would see a formula. */
export function textCell(text: string): string {
  return `"${text
    .replace(/[\r\n]+/g, ' ')
    .replace(FORMULA, "$1'")
    .replace(/"/g, '""')}"`;
}

/** Takes out the apostrophes that `textCell` put in. */
export const unguarded = (text: string) => text.replace(GUARDED, '$1');
