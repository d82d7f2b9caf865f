import { compact, isEqual } from 'es-toolkit';
import type { Capabilities } from '../../logger/identity.ts';
import { newOddValues, type OddValue } from '../checks.ts';
import { valueAt, withValue, type Json, type JsonObject } from '../json.ts';
import { entryListOf, settled, subjectOf, type Section } from '../section.ts';
import { isChannel } from '../sections/channel.ts';

/** What a file shows of where its odd values came from. */
export type Provenance =
  /** It names no logger, or lists the odd values that its logger held. Somebody has typed any other. */
  | 'typed'
  /** This logger saved it, so somebody has typed whatever this logger cannot hold. */
  | 'thisLogger'
  | 'anotherLogger';

interface Mending {
  held: JsonObject;
  capabilities: Capabilities;
  provenance: Provenance;
  /** The marks of the values that go as they are. This adds to them. */
  onceHeld: number[];
  note(text: string): void;
}

/** Elsewhere an odd value does nothing for the car, and is not worth carrying to another logger. */
const matters = ({ part, field }: OddValue) =>
  field.kind === 'text' || (isChannel(part.value) && Boolean(part.ids || part.value.sr) && !field.isMoot);

/** Leaves in one section of a file only the odd values that somebody typed, for the checks to name. */
export function mended(section: Section, given: JsonObject, mending: Mending): JsonObject {
  const { held, capabilities, provenance, onceHeld } = mending;
  let wanted = given;

  const tell = ({ part }: OddValue, text: string) =>
    mending.note(`${compact([section.title, subjectOf(part)]).join(', ')}: ${text}.`);

  function eachOddValue(mend: (odd: OddValue) => void) {
    const found = newOddValues(section, { held, wanted }, capabilities, onceHeld);
    if (found.length === 0) return;
    wanted = { ...wanted, ...settled(section, wanted) };
    found.forEach(mend);
    if (section.list) wanted = { ...wanted, [section.list.key]: entryListOf(section, wanted) };
  }

  function put({ part, field }: OddValue, value: Json) {
    wanted = withValue(wanted, [...part.path, ...field.path], value);
  }

  function adapt(odd: OddValue, to: Json | undefined) {
    const { field, value } = odd;
    if (to === undefined || isEqual(to, value) || field.problem(to)) return false;
    put(odd, to);
    tell(odd, `${field.label} ${field.show(value, to)} is taken as ${field.show(to, value)}`.replaceAll('\n', ', '));
    return true;
  }

  function accept(odd: OddValue) {
    onceHeld.push(...odd.marks);
    if (odd.field.kind === 'text' && odd.field.isSecret) return;
    tell(odd, `${odd.field.label} goes as the file has it, though normally it ${odd.problem}`);
  }

  function keepOwnPart(odd: OddValue) {
    const { ids, path } = odd.part;
    const own = ids
      ? entryListOf(section, held).find((entry) => section.list!.idsOf(entry)[0] === ids[0])
      : valueAt(held, path);
    wanted = withValue(wanted, path, own ?? null);
    tell(odd, `${own ? 'stays as the logger has it' : 'left out'}, since the file's ${odd.field.label} ${odd.problem}`);
  }

  function keepOwnValue(odd: OddValue) {
    const { part, field, problem } = odd;
    if (part.ids) return keepOwnPart(odd);
    put(odd, valueAt(held, [...part.path, ...field.path])!);
    tell(odd, `${field.label} stays as the logger has it, since the file's ${problem}`);
  }

  eachOddValue((odd) => adapt(odd, odd.field.meant?.(odd.value)));
  if (provenance === 'typed') return wanted;

  const isOwn = provenance === 'thisLogger';
  eachOddValue((odd) => {
    if (odd.field.isHoldable?.(odd.value) && (isOwn || matters(odd))) accept(odd);
    else if (!isOwn && !adapt(odd, odd.field.nearest?.(odd.value))) keepOwnValue(odd);
  });
  // The logger's own value may not go with the rest of the file's.
  if (!isOwn) eachOddValue(keepOwnPart);
  return wanted;
}
