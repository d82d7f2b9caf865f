import { isEqual, mapValues, omit, omitBy } from 'es-toolkit';
import type { Capabilities } from '../../logger/identity.ts';
import { byteLength } from '../fields.ts';
import { isObject, objectIn, valueAt, type Json, type JsonObject } from '../json.ts';
import type { Section } from '../section.ts';
import { nameOf } from '../sections/channel.ts';
import {
  analogSection,
  entriesOf,
  logsPeriod,
  periodWarning,
  pwmSection,
  SCALING,
  withoutPeriod,
} from '../sections/inputs.ts';
import { lapSection } from '../sections/laps.ts';
import { scriptLimitBytes, scriptSection, withoutTabs } from '../sections/script.ts';
import { tableIn } from '../sections/table.ts';

interface Target {
  held: JsonObject;
  capabilities: Capabilities;
  /** The file vouches for its values, which then go back exactly wherever that is safe. */
  isVouchedFor: boolean;
  note(text: string): void;
}

/** What the vendor's app saves for a channel that it never read. */
const isPlaceholder = (entry: Json) => isObject(entry) && entry.nm === 'Unknown' && !entry.sr;

function withoutPlaceholders(section: Section, given: JsonObject, { held, capabilities, note }: Target) {
  for (const { path, origin } of section.parts(held, capabilities)) {
    if (path.length !== 1 || !isPlaceholder(given[path[0]])) continue;
    note(`${section.title}, ${origin}: the file has only a placeholder, which is passed over.`);
  }
  return omitBy(given, isPlaceholder) as JsonObject;
}

function withOwnDistancePrecision(laps: JsonObject, { held, note }: Target) {
  const [theirs, ours] = [laps, held].map((each) => valueAt(each, ['dist', 'prec']));
  if (theirs === undefined || ours === undefined || theirs === ours) return laps;
  note(`${lapSection.title}, Distance: the logger fixes its precision, so it keeps ${ours} decimals.`);
  return { ...laps, dist: omit(objectIn(laps.dist), ['prec']) };
}

function notePaddedTables(inputs: JsonObject, { held, note }: Target) {
  for (const [index, input] of entriesOf(inputs)) {
    const { raw } = tableIn(input.map) ?? {};
    if (!raw || raw.at(-1) !== raw.at(-2) || input.scalMod !== SCALING.table) continue;
    if (isEqual(input.map, valueAt(held, [index, 'map']))) continue;
    note(`${analogSection.title}, ${nameOf(input)}: its table repeats a point, so it ends at ${raw.at(-1)} V.`);
  }
}

function withDutyLogged(outputs: JsonObject, { held, note }: Target) {
  const whole = mapValues(outputs, (output, at) => (isObject(output) ? { ...objectIn(held[at]), ...output } : output));
  for (const [, output] of entriesOf(whole)) {
    if (logsPeriod(output)) note(Object.values(periodWarning(output)).join(' '));
  }
  return withoutPeriod(whole);
}

function withSendableScript(script: JsonObject, { held, capabilities, isVouchedFor, note }: Target) {
  const { data } = script;
  if (typeof data !== 'string' || data === held.data) return script;
  const limitBytes = scriptLimitBytes(capabilities);
  if (isVouchedFor) {
    if (byteLength(data) <= limitBytes || byteLength(data) > capabilities.db.script) return script;
    note(`${scriptSection.title}: left out, since sending over ${limitBytes} bytes would overrun the logger's buffer.`);
    return omit(script, ['data']);
  }
  const spaced = [withoutTabs(data)].find((wide) => byteLength(wide) <= limitBytes) ?? withoutTabs(data, ' ');
  if (spaced !== data) note(`${scriptSection.title}: tabs are written as spaces, or as \\t inside quotes.`);
  return { ...script, data: spaced };
}

/** Adapts what real files hold, and a logger would alter or choke on. */
export function withoutQuirks(section: Section, saved: JsonObject, target: Target): JsonObject {
  const given = target.isVouchedFor ? saved : withoutPlaceholders(section, saved, target);
  if (section === analogSection) notePaddedTables(given, target);
  if (section === lapSection) return withOwnDistancePrecision(given, target);
  if (section === pwmSection) return withDutyLogged(given, target);
  return section === scriptSection ? withSendableScript(given, target) : given;
}
