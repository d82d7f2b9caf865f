import { compact, isEqual, sumBy, uniqBy } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { countOf } from '../channels/numbers.ts';
import type { Capabilities } from '../logger/identity.ts';
import { fitsOneRequest } from '../logger/lines.ts';
import { channelWarnings } from './channelList.ts';
import { ENVELOPE_KEYS, type Field } from './fields.ts';
import { keysIn, valueAt, type Json, type JsonObject, type Path } from './json.ts';
import { entryListOf, type LoggerConfig, type Note, type Part, type Section } from './section.ts';
import { sectionOf, SECTIONS } from './sections/index.ts';

export interface Change {
  /** The channel or track, where the section has several. */
  subject?: string;
  label: string;
  /** Absent for an entry that was added. */
  was?: string;
  now: string;
  partPath: Path;
  needsRestart?: boolean;
  isWriteOnly?: boolean;
}

interface Problem {
  subject?: string;
  /** Names the field and what it allows. */
  message: string;
  partPath: Path;
  fieldPath: Path;
}

/** What writing one section would do, and what stands in the way. */
export interface SectionReview {
  key: string;
  title: string;
  changes: Change[];
  problems: Problem[];
  warnings: Note[];
}

const settled = (section: Section, value: JsonObject) => section.settle?.(value) ?? value;
const subjectOf = (part: Part) => part.title || part.origin;

/** List entries pair by name and then by place, so removing one does not read as a change to all that follow. */
function pairParts(before: Part[], after: Part[]) {
  const unpaired = [...before];
  function take(wanted: (part: Part) => boolean) {
    const index = unpaired.findIndex(wanted);
    return index < 0 ? undefined : unpaired.splice(index, 1)[0];
  }
  const pairs = after
    .map((part) => ({
      part,
      old: part.listId === undefined ? undefined : take(({ listId }) => listId === part.listId),
    }))
    .map(({ part, old }) => ({ part, old: old ?? take(({ path }) => isEqual(path, part.path)) }));
  const places = pairs.flatMap(({ old }) => (old?.listId === undefined ? [] : before.indexOf(old)));
  return { pairs, removed: unpaired, isReordered: places.some((place, index) => place < places[index - 1]) };
}

function changesIn(part: Part, old: Part | undefined): Change[] {
  const about = { subject: subjectOf(part), partPath: part.path };
  if (!old) return [{ ...about, label: describeEntry(part), now: 'Added' }];
  if (old.value === part.value) return [];
  return part.fields.flatMap(({ path, label, same, show, problem, needsRestart, isWriteOnly }) => {
    const [was, now] = [old, part].map(({ value }) => valueAt(value, path) ?? null);
    if (isEqual(was, now) || (same(now, was) && !problem(now))) return [];
    return {
      ...about,
      label,
      was: isWriteOnly ? undefined : show(was, now),
      now: show(now, was),
      needsRestart,
      isWriteOnly,
    };
  });
}

const describeEntry = ({ title, origin, fields, value }: Part) =>
  title === undefined ? fields[0].show(value) : origin!;

function changesOf({ pairs, removed, isReordered }: ReturnType<typeof pairParts>): Change[] {
  return [
    ...pairs.flatMap(({ part, old }) => changesIn(part, old)),
    ...removed.map((part) => ({ subject: subjectOf(part), label: describeEntry(part), now: 'Removed', partPath: [] })),
    ...(isReordered ? [{ label: 'Order', now: 'Changed', partPath: [] }] : []),
  ];
}

const pairsBetween = (section: Section, from: JsonObject, to: JsonObject, capabilities: Capabilities) =>
  pairParts(section.parts(settled(section, from), capabilities), section.parts(settled(section, to), capabilities));

export const changesBetween = (...between: Parameters<typeof pairsBetween>) => changesOf(pairsBetween(...between));

export function messagesFor(section: Section, wanted: JsonObject, held: JsonObject) {
  const value = settled(section, wanted);
  return section.messages?.(value, settled(section, held)) ?? [value];
}

function problemWith(field: Field, value: Json, old: Json | undefined, keys: Set<string>) {
  const problem = field.problem(value);
  if (problem) return problem;
  if (old !== undefined && typeof old !== typeof value) return `must stay a ${typeof old}`;
  // The logger finds a key by scanning all the words of a message, values included.
  if (field.kind === 'text' && keys.has(value as string)) {
    return `must not be "${field.show(value)}", which the logger takes for one of its own keys: add or capitalise a letter`;
  }
}

function problemsOf(section: Section, { pairs }: ReturnType<typeof pairParts>, wanted: JsonObject): Problem[] {
  const keys = keysIn(wanted, new Set(ENVELOPE_KEYS));
  return pairs
    .filter(({ part, old }) => !(section.sendsChangedParts && isEqual(part.value, old?.value)))
    .flatMap(({ part, old }) =>
      part.fields.flatMap((field) => {
        const problem = problemWith(field, valueAt(part.value, field.path)!, valueAt(old?.value, field.path), keys);
        if (!problem) return [];
        return {
          subject: subjectOf(part),
          message: `${field.label} ${problem}.`,
          partPath: part.path,
          fieldPath: field.path,
        };
      }),
    );
}

const ofSection = (message: string): Problem => ({ message, partPath: [], fieldPath: [] });

function reviewSection(section: Section, heldConfig: LoggerConfig, config: LoggerConfig, capabilities: Capabilities) {
  const { key, title, list, wire } = section;
  const [held, wanted] = [heldConfig[key], config[key]];
  const paired = pairsBetween(section, held, wanted, capabilities);
  const problems = problemsOf(section, paired, wanted);
  if (list && entryListOf(section, wanted).length > list.capacity(capabilities)) {
    problems.unshift(ofSection(`This logger holds at most ${countOf(list.capacity(capabilities), list.noun)}.`));
  }
  if (!problems.length && !messagesFor(section, wanted, held).every((body) => fitsOneRequest(wire.set, body))) {
    problems.push(ofSection('These settings are too long for one message to the logger. Shorten some text.'));
  }
  const warnings = [
    ...compact(section.warnings?.(wanted, held, { capabilities, config }) ?? []),
    ...channelWarnings(section, heldConfig, config),
  ];
  return { key, title, changes: changesOf(paired), problems, warnings };
}

/** The sections that differ, in the order they would be written. */
export function reviewEdits(held: LoggerConfig, wanted: LoggerConfig, capabilities: Capabilities): SectionReview[] {
  return SECTIONS.filter(({ key }) => held[key] && wanted[key] && !isEqual(held[key], wanted[key]))
    .map((section) => reviewSection(section, held, wanted, capabilities))
    .filter(({ changes }) => changes.length > 0);
}

export const countChanges = (review: SectionReview[]) => sumBy(review, ({ changes }) => changes.length);

export const needsRestart = (review: SectionReview[]) =>
  review.some(({ changes }) => changes.some((change) => change.needsRestart));

const RESTART: Note = {
  title: 'A restart is needed.',
  detail: 'Some of this takes effect when the logger next starts.',
};

/** What the write does besides, each said once. */
export function effectsOf(review: SectionReview[]): Note[] {
  const effects = review.flatMap(({ key }) => sectionOf(key)?.effects ?? []);
  return uniqBy(needsRestart(review) ? [...effects, RESTART] : effects, ({ title }) => title);
}

export const describeChange = ({ subject, label, was, now }: Change) =>
  `${compact([subject, label]).join(', ')}: ${was === undefined ? now : `${was} to ${now}`}`.replaceAll('\n', ', ');

export function refuseProblems(review: SectionReview[]) {
  const [first, ...more] = review.flatMap(({ key, title, problems }) =>
    problems.map(({ subject, message, partPath, fieldPath }) => {
      return `${compact([title, subject]).join(', ')} (${[key, ...partPath, ...fieldPath].join('.')}): ${message}`;
    }),
  );
  if (!first) return;
  throw new UserError(
    `${first} ${more.length ? `${countOf(more.length, 'more value')} to correct. ` : ''}Nothing was sent.`,
  );
}
