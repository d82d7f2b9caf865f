import { mapValues, omit, pick } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { isObject, type Json, type JsonObject, type Path } from '../json.ts';
import { entryListOf, type Section } from '../section.ts';
import { NO_TRACK } from '../sections/tracks.ts';

const LONGEST_LIST = 1000;
/** Lists whose length is the file's to give. Any other has one item for each that the logger returned. */
const OWN_LENGTH = ['raw', 'scal', 'sec', 'sf', 'st', 'fin'];
const TOLD_NOT_SET = /^(timerCfg\.\d+\.st|trackDb\.(size|max))$/;
const STAGE_ENDS = ['st', 'fin'];

/** If it returns, the logger's own value stands. */
type OnMisshapen = (problem: string) => void;

function refuse(problem: string) {
  throw new UserError(`In that setup, ${problem}.`);
}

/** The logger's own keys, in its order, with the file's values where it has them. */
function layOver(held: Json, given: Json | undefined, path: Path, onMisshapen: OnMisshapen): Json {
  if (given === undefined || given === null || held === null || TOLD_NOT_SET.test(path.join('.'))) return held;
  function misshapen(shape: string) {
    onMisshapen(`${path.join('.')} must be ${shape}`);
    return held;
  }
  if (isObject(held)) {
    if (!isObject(given)) return misshapen('a group of settings');
    const shape = 'sec' in held ? { ...NO_TRACK, ...held, ...pick(given, STAGE_ENDS) } : held;
    return mapValues(shape, (value, key) => layOver(value, given[key], [...path, key], onMisshapen));
  }
  if (!Array.isArray(held)) return typeof given === 'object' ? misshapen('a single value') : given;
  if (!Array.isArray(given)) return misshapen('a list');
  return OWN_LENGTH.includes(String(path.at(-1)))
    ? given
    : held.map((item, at) => layOver(item, given[at], [...path, at], onMisshapen));
}

/** One section of a file or a preset, in the shape that this logger returned. */
export function layOverSection(
  section: Section,
  held: JsonObject,
  given: JsonObject,
  onMisshapen: OnMisshapen = refuse,
): JsonObject {
  if (!section.list)
    return layOver(held, omit(given, section.passedThrough ?? []), [section.key], onMisshapen) as JsonObject;
  const { key, blank } = section.list;
  const path = [section.key, key];
  const entries = given[key] ?? held[key] ?? [];
  if (!Array.isArray(entries) || entries.length > LONGEST_LIST || !entries.every(isObject)) {
    onMisshapen(`${path.join('.')} must be a list of at most ${LONGEST_LIST} entries`);
    return held;
  }
  const own = entryListOf(section, held);
  const shapeAt = (index: number) => ({ ...(own[index] ?? own[0]), ...(blank ?? NO_TRACK) });
  return {
    ...(layOver(held, omit(given, [key]), [section.key], onMisshapen) as JsonObject),
    [key]: entries.map((entry, index) => layOver(shapeAt(index), entry, [...path, index], onMisshapen)),
  };
}
