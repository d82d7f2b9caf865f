import crc32 from 'crc-32';
import { uniq } from 'es-toolkit';
import type { Capabilities } from '../logger/identity.ts';
import { ENVELOPE_KEYS, type Field } from './fields.ts';
import { keysIn, sortedKeys, valueAt, type Json, type JsonObject } from './json.ts';
import { settled, type LoggerConfig, type Part, type Section } from './section.ts';
import { SECTIONS } from './sections/index.ts';

/** A value that we would refuse from a user. Loggers hold many, and those are never in the way. */
export interface OddValue {
  part: Part;
  field: Field;
  value: Json;
  /** Completes "Sample rate …". */
  problem: string;
  /** Checksums of the value and its place, any of which knows it again. They are stored, in files too. */
  marks: number[];
}

function problemWith(field: Field, value: Json, keys: Set<string>) {
  const problem = field.problem(value);
  if (problem || field.kind !== 'text' || !keys.has(value as string)) return problem;
  return `must not be "${field.show(value)}", which the logger takes for one of its own keys: add or capitalise a letter`;
}

function marksOf(section: Section, part: Part, field: Field, value: Json) {
  const told = field.kind === 'text' && field.isSecret ? String(value).length : value;
  return (part.ids ?? [part.path.join()]).map(
    (id) => crc32.str(JSON.stringify([section.key, id, field.path, told, field.dependsOn], sortedKeys)) >>> 0,
  );
}

export function oddValuesIn(section: Section, given: JsonObject, capabilities: Capabilities, held = given): OddValue[] {
  const keys = keysIn(given, new Set(ENVELOPE_KEYS));
  return section.parts(settled(section, given), capabilities).flatMap((part) =>
    part.fields.flatMap((field) => {
      const value = valueAt(part.value, field.path)!;
      // All that is known of an undescribed field is the type that the logger gave it.
      const kind = typeof (valueAt(held, [...part.path, ...field.path]) ?? value);
      const problem = problemWith(field, value, keys) ?? (kind !== typeof value && `must stay a ${kind}`);
      return problem ? { part, field, value, problem, marks: marksOf(section, part, field, value) } : [];
    }),
  );
}

/** Vouches for all of a setup that was read from a logger. */
export const marksIn = (config: LoggerConfig, capabilities: Capabilities) =>
  uniq(
    SECTIONS.flatMap((section) =>
      config[section.key] ? oddValuesIn(section, config[section.key], capabilities) : [],
    ).flatMap(({ marks }) => marks),
  );

/** The odd values that the logger does not hold, and that no logger is known to have held. */
export function newOddValues(
  section: Section,
  { held, wanted }: { held: JsonObject; wanted: JsonObject },
  capabilities: Capabilities,
  onceHeld: readonly number[],
) {
  const odd = oddValuesIn(section, wanted, capabilities, held);
  if (odd.length === 0) return odd;
  const excused = new Set([...onceHeld, ...marksIn({ [section.key]: held }, capabilities)]);
  return odd.filter(({ marks }) => !marks.some((mark) => excused.has(mark)));
}
