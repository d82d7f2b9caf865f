import { strFromU8, strToU8 } from 'fflate';
import { isObject, leavesOf, type Json, type JsonObject } from './json.ts';

/** One character for each byte. A byte that was no text goes back as the one that the firmware spills into names. */
export const bytesOf = (text: string) => strFromU8(strToU8(text), true).replaceAll('\xef\xbf\xbd', '\xff');

/** Of JSON's escapes, only those for line ends, quotes and backslashes are understood everywhere on the logger. */
export const withPlainEscapes = (json: string) =>
  json.replace(/\\(u....|.)/g, (escape, code) => ('nr"\\'.includes(code) ? escape : JSON.parse(`"${escape}"`)));

/** The logger finds a key by scanning all the words of a message, so text that spells a key must come after it. */
function withKeysInSight(value: Json): Json {
  if (Array.isArray(value)) return value.map(withKeysInSight);
  if (!isObject(value)) return value;
  const waiting = Object.keys(value);
  const hidesAnother = (key: string) =>
    leavesOf(value[key]).some((leaf) => leaf.value !== key && waiting.includes(leaf.value as string));
  const ordered: JsonObject = {};
  while (waiting.length > 0) {
    const next = waiting.findIndex((key) => !hidesAnother(key));
    const [key] = waiting.splice(Math.max(next, 0), 1);
    ordered[key] = withKeysInSight(value[key]);
  }
  return ordered;
}

/** A body that carries even the text that we would refuse from a user, since the logger may hold it already. */
export function forTheWire(body: JsonObject | Uint8Array) {
  if (body instanceof Uint8Array) return body;
  const ordered = withKeysInSight(body) as JsonObject;
  const json = JSON.stringify(ordered);
  return /\\[bftu]|\ufffd/.test(json) ? strToU8(bytesOf(withPlainEscapes(json)), true) : ordered;
}
