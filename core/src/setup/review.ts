import { compact, isEqual, round, sumBy, uniqBy } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { countOf } from '../channels/numbers.ts';
import type { Capabilities } from '../logger/identity.ts';
import { fitsOneRequest } from '../logger/lines.ts';
import { exactFactor, mayBeRounded, worstShiftOf, type ExactFactor } from './can/factors.ts';
import { channelWarnings } from './channelList.ts';
import { newOddValues } from './checks.ts';
import type { Field } from './fields.ts';
import { valueAt, type JsonObject, type Path } from './json.ts';
import { pairUp, sameEntryTests } from './lists.ts';
import { entryListOf, settled, subjectOf, type LoggerConfig, type Note, type Part, type Section } from './section.ts';
import { sectionOf, SECTIONS } from './sections/index.ts';
import { forTheWire } from './wire.ts';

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

export interface Problem {
  subject?: string;
  /** Names the field and what it allows. */
  message: string;
  partPath: Path;
  fieldPath: Path;
  /** Set where the value may well be right, and only has to be confirmed. */
  unconfirmed?: ExactFactor;
}

/** What writing one section would do, and what stands in the way. */
export interface SectionReview {
  key: string;
  title: string;
  changes: Change[];
  problems: Problem[];
  warnings: Note[];
}

/** What is known beyond the values that the logger prints. */
export interface Known {
  /** The marks of odd values that a logger once held. */
  onceHeld: readonly number[];
  factors: readonly ExactFactor[];
}

/** List entries pair by what they are, so removing one does not read as a change to all that follow. */
function pairParts(before: Part[], after: Part[]) {
  const olds = pairUp(
    before,
    after,
    sameEntryTests<Part>(({ ids, path }) => ids ?? [`\0${path}`, `\0${path}`]),
  );
  const places = olds.flatMap((old) => (old?.ids ? before.indexOf(old) : []));
  return {
    pairs: after.map((part, at) => ({ part, old: olds[at] })),
    removed: before.filter((old) => !olds.includes(old)),
    isReordered: places.some((place, index) => place < places[index - 1]),
  };
}

type Paired = ReturnType<typeof pairParts>;

function changesIn(part: Part, old: Part | undefined, problems: Problem[]): Change[] {
  const about = { subject: subjectOf(part), partPath: part.path };
  if (!old) return [{ ...about, label: describeEntry(part), now: 'Added' }];
  if (old.value === part.value) return [];
  return part.fields.flatMap(({ path, label, same, show, needsRestart, isWriteOnly }) => {
    const [was, now] = [old, part].map(({ value }) => valueAt(value, path) ?? null);
    const isHere = ({ partPath, fieldPath }: Problem) => isEqual([partPath, fieldPath], [part.path, path]);
    if (isEqual(was, now) || (same(now, was) && !problems.some(isHere))) return [];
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

function changesOf({ pairs, removed, isReordered }: Paired, problems: Problem[] = []): Change[] {
  return [
    ...pairs.flatMap(({ part, old }) => changesIn(part, old, problems)),
    ...removed.map((part) => ({ subject: subjectOf(part), label: describeEntry(part), now: 'Removed', partPath: [] })),
    ...(isReordered ? [{ label: 'Order', now: 'Changed', partPath: [] }] : []),
  ];
}

const pairsBetween = (section: Section, from: JsonObject, to: JsonObject, capabilities: Capabilities) =>
  pairParts(section.parts(settled(section, from), capabilities), section.parts(settled(section, to), capabilities));

export const changesBetween = (...between: Parameters<typeof pairsBetween>) => changesOf(pairsBetween(...between));

export function messagesFor(section: Section, wanted: JsonObject, held: JsonObject) {
  const value = settled(section, wanted);
  return (section.messages?.(value, settled(section, held)) ?? [value]).map(forTheWire);
}

const problemAt = (part: Part, field: Field, problem: string): Problem => ({
  subject: subjectOf(part),
  message: `${field.label} ${problem}.`,
  partPath: part.path,
  fieldPath: field.path,
});

const doubtOver = (printed: number) =>
  printed === 0
    ? 'must not be 0 unless you confirm it. The logger prints any factor under 0.000005 so, and writing that back would flatten the channel'
    : `${printed} may be rounded, as the logger prints five decimals. Writing it back could move the reading by up to ${round(100 * worstShiftOf(printed), 1)}%`;

/** A list goes whole, so a factor that nobody touched is replaced by its printed form. */
function roundedFactors({ pairs, removed }: Paired, { factors }: Known): Problem[] {
  return pairs.flatMap(({ part, old: paired }) =>
    part.fields.flatMap((field) => {
      const [term] = field.path;
      // An entry with a new name and a new source reads as added, and its old self as removed.
      const old = paired ?? removed.find(({ value }) => value[term] === part.value[term]);
      const printed = old?.ids && old.value[term];
      if (!mayBeRounded(term, printed) || part.value[term] !== printed) return [];
      if (exactFactor(factors, old!.value, term) !== undefined) return [];
      const unconfirmed = { signal: old!.ids![1], term: term as ExactFactor['term'], value: printed };
      return { ...problemAt(part, field, doubtOver(printed)), unconfirmed };
    }),
  );
}

const ofSection = (message: string): Problem => ({ message, partPath: [], fieldPath: [] });

function reviewSection(
  section: Section,
  heldConfig: LoggerConfig,
  config: LoggerConfig,
  capabilities: Capabilities,
  known: Known,
) {
  const { key, title, list, wire } = section;
  const [held, wanted] = [heldConfig[key], config[key]];
  const paired = pairsBetween(section, held, wanted, capabilities);
  const problems = newOddValues(section, { held, wanted }, capabilities, known.onceHeld).map(
    ({ part, field, problem }) => problemAt(part, field, problem),
  );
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
  return {
    key,
    title,
    changes: changesOf(paired, problems),
    problems: [...problems, ...roundedFactors(paired, known)],
    warnings,
  };
}

/** The sections that differ, in the order they would be written. */
export function reviewEdits(
  held: LoggerConfig,
  wanted: LoggerConfig,
  capabilities: Capabilities,
  known: Known = { onceHeld: [], factors: [] },
): SectionReview[] {
  return SECTIONS.filter(({ key }) => held[key] && wanted[key] && !isEqual(held[key], wanted[key]))
    .map((section) => reviewSection(section, held, wanted, capabilities, known))
    .filter(({ changes }) => changes.length > 0);
}

export const countChanges = (review: SectionReview[]) => sumBy(review, ({ changes }) => changes.length);

/** The factors that wait to be confirmed or typed in full. */
export const unconfirmedIn = (review: SectionReview[]) =>
  review.flatMap(({ problems }) => problems.flatMap(({ unconfirmed }) => unconfirmed ?? []));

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

const MOST_PROBLEMS_NAMED = 100;

export function refuseProblems(review: SectionReview[], advice = '') {
  const named = review.flatMap(({ key, title, problems }) =>
    problems.map(({ subject, message, partPath, fieldPath }) => {
      return `${compact([title, subject]).join(', ')} (${[key, ...partPath, ...fieldPath].join('.')}): ${message}`;
    }),
  );
  if (named.length === 0) return;
  const more = named.splice(MOST_PROBLEMS_NAMED).length;
  throw new UserError(
    compact([...named, more && `${countOf(more, 'more value')} to correct.`, advice, 'Nothing was sent.']).join(' '),
  );
}
