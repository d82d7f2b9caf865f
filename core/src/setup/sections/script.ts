import { isEqual, range } from 'es-toolkit';
import { strFromU8, strToU8 } from 'fflate';
import { countOf } from '../../channels/numbers.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { byteLength, type Field } from '../fields.ts';
import { defineSection } from '../section.ts';

const PAGE_BYTES = 256;
const EXCERPT_LENGTH = 40;
export const PAGE_MODE = { more: 1, last: 2 };

/** Of JSON's escapes, the logger understands only those for line ends, quotes and backslashes. */
const UNSENDABLE = /[\0-\t\v\f\x0e-\x1f\p{Cs}]/u;

/** The buffer's last page overruns it, and the script ends in a zero byte. */
export const scriptLimitBytes = ({ db }: Capabilities) => db.script - PAGE_BYTES - 1;

const scriptField = (limitBytes: number): Field => ({
  kind: 'script',
  path: ['data'],
  label: 'Script',
  problem(value) {
    if (typeof value !== 'string') return 'must be text';
    const at = value.search(UNSENDABLE);
    if (at >= 0) {
      const what = value[at] === '\t' ? 'use spaces in place of tabs' : 'hold only printable characters';
      return `must ${what}: see line ${value.slice(0, at).split('\n').length}`;
    }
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
    const bytes = strFromU8(strToU8(String(data)), true);
    const lastPage = Math.floor(bytes.length / PAGE_BYTES);
    return range(lastPage + 1).map((page) => {
      const mode = page === lastPage ? PAGE_MODE.last : PAGE_MODE.more;
      return strToU8(
        JSON.stringify({ page, mode, data: bytes.slice(page * PAGE_BYTES, (page + 1) * PAGE_BYTES) }),
        true,
      );
    });
  },
});
