import { range } from 'es-toolkit';
import { createCaptureReader } from '../capture.ts';

export const line = (message) => `${JSON.stringify(message)}\r\n`;

export const listOf = (names: string[]) => names.map((nm) => ({ nm, ut: '', min: 0, max: 0, prec: 2, sr: 10 }));

export const numbered = (count: number) => range(count).map((index) => `C${index}`);

/** Null marks a channel that is not due. */
export function sparse(values: (number | null)[], t = 0) {
  const masks = range(Math.ceil(values.length / 32)).map(() => 0);
  values.forEach((value, index) => value !== null && (masks[Math.floor(index / 32)] += 2 ** (index % 32)));
  return { s: { t, d: [...values.filter((value) => value !== null), ...masks] } };
}

export const byName = ({ channels, values }) =>
  Object.fromEntries(
    channels.map(({ name }, index) => [name, values[index]]).filter(([, value]) => !Number.isNaN(value)),
  );

export function readCapture(...pieces: (string | Uint8Array)[]) {
  const frames = [];
  const capture = createCaptureReader((frame) => frames.push(byName(frame)));
  for (const piece of pieces) capture.take(Buffer.from(piece));
  return { counts: capture.end(), frames };
}
