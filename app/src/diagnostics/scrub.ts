const HIDDEN = '…';

/** Error messages come from many libraries, and may quote whatever they were given. */
const TELLING = [
  /\b[a-z][a-z+]{1,15}:\/\/\S+/gi, // an address, with any token in it
  /["“{].*/gs, // quoted input, to the end
  /\b(?:key|token|password|pass|pin|serial)\b\s*[:=]\s*\S+/gi,
  /\b(?:[\da-f]{2}:){5}[\da-f]{2}\b/gi, // a Bluetooth address
  /\b(?=[\w-]{0,64}\d)[\w-]{12,}/g, // an id or a key
  /-?\b\d{1,3}[.,]\d{3,}/g, // a latitude or longitude
];

const LONGEST_CHARS = 300;

/** Takes out the given secrets, and anything shaped like a key, an id or a position. */
export function scrub(message: string, secrets: readonly string[]) {
  const withoutKnown = secrets.reduce((text, secret) => text.replaceAll(secret, HIDDEN), message);
  return TELLING.reduce((text, pattern) => text.replace(pattern, HIDDEN), withoutKnown).slice(0, LONGEST_CHARS);
}
