import { upperFirst } from 'es-toolkit';
import type { Capabilities } from '../logger/identity.ts';
import { undescribed, type Field } from './fields.ts';
import { leavesOf, objectsIn, valueAt, type Json, type JsonObject, type Path } from './json.ts';
import type { EntryIds } from './lists.ts';

/** Each section as the logger returned it, under its reply key. */
export type LoggerConfig = Record<string, JsonObject>;

export interface Note {
  title: string;
  detail: string;
}

/** What one form edits: an input, a mapping, or a whole small section. */
export interface Part {
  /** From the section. */
  path: Path;
  value: JsonObject;
  fields: Field[];
  /** The user's name for it, if it has one. */
  title?: string;
  /** Where it sits on the logger: "Analog 3". */
  origin?: string;
  /** Set for an entry of a list. */
  ids?: EntryIds;
}

interface Surroundings {
  capabilities: Capabilities;
  /** Every section, with the edits. */
  config: LoggerConfig;
}

/** The one description behind a section's form, checks, review, messages and read-back. */
export interface Section {
  /** The logger's reply key. */
  key: string;
  title: string;
  wire: { get: string; set: string };
  /** The capability that offers it. */
  flag?: string;
  /** Firmware 2.19 lacks it. */
  isNewer?: boolean;
  parts(value: JsonObject, capabilities: Capabilities): Part[];
  /** Keys whose meaning is unknown. They get no field, and go back as they came. */
  passedThrough?: string[];
  /** It saves itself with its last page, and the logger's script is stopped until that comes. */
  savesItself?: boolean;
  /** The bodies to send. One message holds the whole section unless this is given. */
  messages?(wanted: JsonObject, held: JsonObject): (JsonObject | Uint8Array)[];
  /** Brings values that mean the same to one form, before they are compared or sent. */
  settle?(value: JsonObject): JsonObject;
  /** Where one edit must change other values too. */
  edit?(value: JsonObject, path: Path, to: Json): JsonObject;
  /** Where the section is a list that the user adds to. */
  list?: {
    key: string;
    noun: string;
    capacity(capabilities: Capabilities): number;
    idsOf(entry: JsonObject): EntryIds;
    blank?: JsonObject;
  };
  /** What any write of it does besides. */
  effects?: Note[];
  /** What is allowed but may not be meant. */
  warnings?(wanted: JsonObject, held: JsonObject, surroundings: Surroundings): (Note | false)[];
}

/** Other firmware has other fields: those that it lacks are dropped, and those that we lack are offered as they came. */
function asReturned(part: Part, all: Part[], passedThrough: string[] = []): Part {
  const fields = part.fields.filter((field) => valueAt(part.value, field.path) !== undefined);
  const isAllDescribed =
    fields.length === Object.keys(part.value).length && fields.every(({ path }) => path.length === 1);
  if (isAllDescribed) return { ...part, fields };
  const inner = part.path.length === 0 ? all.filter((other) => other !== part) : [];
  const known = new Set([...[...fields, ...inner].map(({ path }) => path.join()), ...passedThrough]);
  const others = leavesOf(part.value, (path) => known.has(path.join())).flatMap(undescribed);
  return { ...part, fields: [...fields, ...others] };
}

export function defineSection(section: Omit<Section, 'wire'> & { wire?: Partial<Section['wire']> }): Section {
  const name = upperFirst(section.key);
  return {
    ...section,
    wire: { get: `get${name}`, set: `set${name}`, ...section.wire },
    parts(value, capabilities) {
      const described = section.parts(value, capabilities);
      return described
        .map((part) => asReturned(part, described, section.passedThrough))
        .filter(({ fields }) => fields.length > 0);
    },
  };
}

export const settled = (section: Section, value: JsonObject) => section.settle?.(value) ?? value;

export const subjectOf = (part: Part) => part.title || part.origin;

export const entryListOf = (section: Section, value: JsonObject) => objectsIn(value[section.list!.key]);

export const RESETS_LAP_COUNT: Note = {
  title: "The logger's own lap count and distance restart from 0.",
  detail: 'Laps timed and recorded by this app are kept.',
};
