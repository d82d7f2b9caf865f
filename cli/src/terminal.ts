import { once } from 'node:events';

/** Names from a file or a logger stay text, and cannot steer the terminal. */
export const oneLine = (text: string) => text.replace(/\r?\n\s*/g, ' ').replace(/\p{Cc}/gu, '?');

/** Waits for a slow reader. */
export async function print(lines: readonly string[]) {
  if (lines.length > 0 && !process.stdout.write(`${lines.join('\n')}\n`)) await once(process.stdout, 'drain');
}

export const report = (asJson: boolean | undefined, facts: object, lines: readonly string[]) =>
  print(asJson ? [JSON.stringify(facts)] : lines.map(oneLine));

export function table(header: string[], rows: string[][]) {
  const all = [header, ...rows];
  const widths = header.map((_, column) => Math.max(...all.map((cells) => cells[column].length)));
  const aligned = (cell: string, column: number) =>
    column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]);
  return rows.length === 0 ? [] : ['', ...all.map((cells) => cells.map(aligned).join('  ').trimEnd())];
}
