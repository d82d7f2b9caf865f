import { isEqual, range } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { countOf } from '../../channels/numbers.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { byteLength, isHoldableText, type Field } from '../fields.ts';
import { defineSection } from '../section.ts';
import { bytesOf, withPlainEscapes } from '../wire.ts';

const PAGE_BYTES = 256;
const USUAL_BUFFER_BYTES = 16_384;
const EXCERPT_LENGTH = 40;
export const PAGE_MODE = { more: 1, last: 2 };

const UNPRINTABLE = /[\0-\x08\v\f\x0e-\x1f\p{Cs}]/u;

/** The buffer's last page overruns it, and the script ends in a zero byte. */
export const scriptLimitBytes = ({ db }: Capabilities) => (db.script || USUAL_BUFFER_BYTES) - PAGE_BYTES - 1;

/** A comment, a string in long brackets, a string in quotes, or a tab outside them all. */
const LUA_PIECE = /--\[(=*)\[[^]*?(?:\]\1\]|$)|--.*|\[(=*)\[[^]*?(?:\]\2\]|$)|(["'])(?:\\[^]|(?!\3)[^\\\n])*\3?|\t/g;

/** A script that means the same. Long brackets have no other way to spell a tab, so there it stays. */
export const withoutTabs = (script: string, spaces = '  ') =>
  script.replace(LUA_PIECE, (piece) => {
    if (/^["']/.test(piece)) return piece.replace(/\\[^]|\t/g, (letter) => (letter.endsWith('\t') ? '\\t' : letter));
    return piece.startsWith('[') ? piece : piece.replaceAll('\t', spaces);
  });

const scriptField = (limitBytes: number): Field => ({
  kind: 'script',
  path: ['data'],
  label: 'Script',
  problem(value) {
    if (typeof value !== 'string') return 'must be text';
    const at = value.search(UNPRINTABLE);
    if (at >= 0) return `must hold only printable characters: see line ${value.slice(0, at).split('\n').length}`;
    if (byteLength(value) > limitBytes) return `must be at most ${limitBytes} bytes`;
  },
  show(value, beside = '') {
    if (typeof value !== 'string' || !value) return 'Empty';
    const [lines, others] = [value, String(beside)].map((script) => script.split('\n'));
    const first = lines.findIndex((line, index) => line !== others[index]);
    const excerpt = lines[first]?.trim().slice(0, EXCERPT_LENGTH);
    return countOf(byteLength(value), 'byte') + (excerpt ? `\nline ${first + 1}: ${excerpt}` : '');
  },
  same: isEqual,
  isHoldable: (value) => isHoldableText(value, limitBytes),
});

export const scriptSection = defineSection({
  key: 'scriptCfg',
  title: 'Lua script',
  flag: 'lua',
  savesItself: true,
  effects: [{ title: 'The script restarts.', detail: 'Whatever it controls stops while it is being sent.' }],
  parts: (value, capabilities) => [{ path: [], value, fields: [scriptField(scriptLimitBytes(capabilities))] }],
  // Pages are cut by bytes, even inside a character. The last is short, or the old script's tail would stay.
  messages({ data }) {
    const bytes = bytesOf(String(data));
    const lastPage = Math.floor(bytes.length / PAGE_BYTES);
    return range(lastPage + 1).map((page) => {
      const mode = page === lastPage ? PAGE_MODE.last : PAGE_MODE.more;
      const json = JSON.stringify({ page, mode, data: bytes.slice(page * PAGE_BYTES, (page + 1) * PAGE_BYTES) });
      return strToU8(withPlainEscapes(json), true);
    });
  },
});
