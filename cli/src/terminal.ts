import { once } from 'node:events';

/** Names from a file or a logger stay text, and cannot steer the terminal. */
export const oneLine = (text: string) => text.replace(/\r?\n\s*/g, ' ').replace(/\p{Cc}/gu, '?');

/** Waits for a slow reader. */
export async function print(lines: readonly string[]) {
  if (lines.length > 0 && !process.stdout.write(`${lines.join('\n')}\n`)) await once(process.stdout, 'drain');
}

export const report = (asJson: boolean | undefined, facts: object, lines: readonly string[]) =>
  print(asJson ? [JSON.stringify(facts)] : lines.map(oneLine));
