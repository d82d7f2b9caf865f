import { sumBy } from 'es-toolkit';
import { createLineSplitter } from '../base/textLines.ts';
import type { LinkCounts } from './counts.ts';

/** A whole configuration in one reply, with full lists and script, is about a fifth of this. */
export const LONGEST_LINE_CHARS = 500_000;
const LONGEST_REQUEST_BYTES = 767;
const MOST_REQUEST_TOKENS = 200;
const LINE_END = '\r\n';

export interface Message {
  name: string;
  body: unknown;
}

/** A body of bytes is JSON already, and goes as it is: a page of the script may end inside a character. */
export function encodeMessage(name: string, body: unknown): Uint8Array {
  const encoder = new TextEncoder();
  if (!(body instanceof Uint8Array)) return encoder.encode(JSON.stringify({ [name]: body }) + LINE_END);
  return new Uint8Array([...encoder.encode(`{"${name}":`), ...body, ...encoder.encode(`}${LINE_END}`)]);
}

function tokensIn(value: unknown): number {
  if (Array.isArray(value)) return 1 + sumBy(value, tokensIn);
  return value && typeof value === 'object' ? 1 + sumBy(Object.values(value), (field) => 1 + tokensIn(field)) : 1;
}

/** The firmware meets a larger request with silence. */
export function fitsOneRequest(name: string, body: unknown) {
  const bytes = encodeMessage(name, body);
  if (bytes.length > LONGEST_REQUEST_BYTES + LINE_END.length) return false;
  // Unlike JSON, the firmware takes a control character as it is.
  const json = new TextDecoder().decode(bytes).replace(/\p{Cc}/gu, ' ');
  return tokensIn(JSON.parse(json)) <= MOST_REQUEST_TOKENS;
}

/** The text console's prompt has no line end, so it may stand in front of a message. */
function parseLine(line: string): Record<string, unknown> {
  const start = line.indexOf('{');
  if (start < 0 || line.length > LONGEST_LINE_CHARS) return {};
  try {
    return JSON.parse(line.slice(start));
  } catch {
    return {};
  }
}

/** Turns bytes, cut anywhere, into one message for each line of JSON. */
export function createLineReader(
  onMessage: (message: Message, whole: Record<string, unknown>) => void,
  counts: Pick<LinkCounts, 'bytes' | 'unreadableLines'> = { bytes: 0, unreadableLines: 0 },
) {
  const lines = createLineSplitter(LONGEST_LINE_CHARS, (line) => {
    const whole = parseLine(line);
    const [name] = Object.keys(whole);
    if (name) onMessage({ name, body: whole[name] }, whole);
    else if (line.trim()) counts.unreadableLines++;
  });

  return {
    take(bytes: Uint8Array) {
      counts.bytes += bytes.length;
      lines.take(bytes);
    },
    /** For a capture whose last line has no end. */
    endLine: lines.endLine,
    isReceiving: (name: string) => lines.unfinished().includes(`{"${name}":`),
  };
}
