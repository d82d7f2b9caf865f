/**
 * A request as the firmware sees it: a flat run of tokens, not a tree. Most of its traps follow from that.
 * Throughout the emulator one character is one byte.
 */
export interface Token {
  kind: 'object' | 'array' | 'string' | 'plain';
  /** Without quotes, escapes intact. */
  text: string;
  /** Direct children; an object's keys and values both count. */
  size: number;
  next?: Token;
}

const MAX_TOKENS = 200;
const LEXEME = /([{[])|([}\]])|"((?:[^"\\]|\\["\\/bfnrtu])*)"|([^\s,:{}[\]"]+)|[\s,:]+/y;

/** The first token, or undefined for a line that the firmware cannot take. */
export function tokenise(line: string): Token | undefined {
  const tokens: Token[] = [];
  const open: Token[] = [];
  for (LEXEME.lastIndex = 0; LEXEME.lastIndex < line.length;) {
    const match = LEXEME.exec(line);
    if (!match) return undefined;
    const [, opener, closer, string, plain] = match;
    if (closer && open.pop()?.kind !== bracketKind(closer)) return undefined;
    if ((opener ?? string ?? plain) === undefined) continue;

    const kind = opener ? bracketKind(opener) : plain ? 'plain' : 'string';
    const token: Token = { kind, text: string ?? plain ?? '', size: 0 };
    if (open.length) open[open.length - 1].size++;
    if (tokens.length) tokens[tokens.length - 1].next = token;
    if (tokens.push(token) > MAX_TOKENS) return undefined;
    if (opener) open.push(token);
  }
  return open.length ? undefined : tokens[0];
}

const bracketKind = (bracket: string) => ('{}'.includes(bracket) ? 'object' : 'array');

/**
 * What follows the first text equal to `key`, if it is of the kind wanted. The search runs on past the end of the
 * object it began in, and cannot tell a key from a value.
 */
export function scan(from: Token, key: string, kind: Token['kind'] = 'plain'): Token | undefined {
  let token: Token | undefined = from;
  while (token && !(token.kind === 'string' && token.text === key)) token = token.next;
  return token?.next?.kind === kind ? token.next : undefined;
}

/** The token after this one and all that it contains. */
export function after(token: Token): Token | undefined {
  let next = token.next;
  for (let child = 0; child < token.size && next; child++) next = after(next);
  return next;
}

export function childrenOf(parent: Token | undefined): Token[] {
  const children: Token[] = [];
  for (let child = parent?.next; parent && child && children.length < parent.size; child = after(child)) {
    children.push(child);
  }
  return children;
}

/** Whatever is not a number, `true` included, reads as 0. */
export const intOf = (token: Token) => Number.parseInt(token.text, 10) | 0;
export const floatOf = (token: Token) => Math.fround(Number.parseFloat(token.text) || 0);

export function scanInt(from: Token, key: string): number | undefined {
  const token = scan(from, key);
  return token && intOf(token);
}

const CONTROLS: Record<string, string> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t' };

export const textOf = (token: Token) =>
  token.text.replace(/\\(u.{0,4}|.)/g, (_, escape: string) => (escape[0] === 'u' ? '?' : (CONTROLS[escape] ?? escape)));

/** Script pages have a cruder decoder, which makes a space of every escape but four. */
export const scriptTextOf = (token: Token) =>
  token.text.replace(/\\(.)/g, (_, escape: string) => ('nr"\\'.includes(escape) ? (CONTROLS[escape] ?? escape) : ' '));
