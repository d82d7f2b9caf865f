import { isEqual, isString, mapValues, omit, partition, pick, uniq } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { channelsIn } from '../channelList.ts';
import { listed } from '../fields.ts';
import { isObject, leavesOf, objectIn, overlay, valueAt, type Json, type JsonObject, type Path } from '../json.ts';
import { withoutSecrets } from '../secrets.ts';
import { entryListOf, type LoggerConfig, type Section } from '../section.ts';
import { sectionOf, SECTIONS } from '../sections/index.ts';
import { NO_TRACK } from '../sections/tracks.ts';
import { modernised } from './olderFiles.ts';
import { withinLimits } from './otherModels.ts';
import { sourceOf, type SavedSetup } from './rcp.ts';

interface Adopted {
  config: LoggerConfig;
  /** What was changed or left out on the way. */
  notes: string[];
  /** Sections and fields that this logger does not know. They are never sent, but go back into a saved file. */
  unknown: LoggerConfig;
}

const LONGEST_LIST = 1000;
/** Lists whose length is the file's to give. Any other has one item for each that the logger returned. */
const OWN_LENGTH = ['raw', 'scal', 'sec', 'sf', 'st', 'fin'];
/** They belong to one unit and its mounting. */
const CALIBRATIONS: Record<string, string | undefined> = { analogCfg: 'cal', imuCfg: 'zeroVal' };
const TOLD_NOT_SET = /^(timerCfg\.\d+\.st|trackDb\.(size|max))$/;
const STAGE_ENDS = ['st', 'fin'];

const misshapen = (path: Path, shape: string) => new UserError(`In that setup, ${path.join('.')} must be ${shape}.`);

/** The logger's own keys, in its order, with the file's values where it has them. */
function layOver(held: Json, given: Json | undefined, path: Path): Json {
  if (given === undefined || given === null || held === null || TOLD_NOT_SET.test(path.join('.'))) return held;
  if (isObject(held)) {
    if (!isObject(given)) throw misshapen(path, 'a group of settings');
    const shape = 'sec' in held ? { ...NO_TRACK, ...held, ...pick(given, STAGE_ENDS) } : held;
    return mapValues(shape, (value, key) => layOver(value, given[key], [...path, key]));
  }
  if (!Array.isArray(held)) {
    if (typeof given === 'object') throw misshapen(path, 'a single value');
    return given;
  }
  if (!Array.isArray(given)) throw misshapen(path, 'a list');
  return OWN_LENGTH.includes(String(path.at(-1)))
    ? given
    : held.map((item, at) => layOver(item, given[at], [...path, at]));
}

/** One section of a file or a preset, in the shape that this logger returned. */
export function layOverSection(section: Section, held: JsonObject, given: JsonObject): JsonObject {
  if (!section.list) return layOver(held, given, [section.key]) as JsonObject;
  const { key, blank } = section.list;
  const path = [section.key, key];
  const entries = given[key] ?? held[key] ?? [];
  if (!Array.isArray(entries) || entries.length > LONGEST_LIST || !entries.every(isObject)) {
    throw misshapen(path, `a list of at most ${LONGEST_LIST} entries`);
  }
  const own = entryListOf(section, held);
  const shapeAt = (index: number) => ({ ...(own[index] ?? own[0]), ...(blank ?? NO_TRACK) });
  return {
    ...(layOver(held, omit(given, [key]), [section.key]) as JsonObject),
    [key]: entries.map((entry, index) => layOver(shapeAt(index), entry, [...path, index])),
  };
}

function unknownIn(given: JsonObject, held: JsonObject): JsonObject {
  const pairs = Object.entries(given).flatMap(([key, value]): [string, Json][] => {
    if (!(key in held)) return /^\d+$/.test(key) || sectionOf(key) ? [] : [[key, value]];
    return isObject(value) && key !== 'track' ? [[key, unknownIn(value, objectIn(held[key]))]] : [];
  });
  return Object.fromEntries(pairs);
}

function withoutCalibration(section: Section, given: JsonObject, held: JsonObject, note: (text: string) => void) {
  const field = CALIBRATIONS[section.key];
  if (!field) return given;
  const differs = (index: string) =>
    ![undefined, valueAt(held, [index, field])].includes(valueAt(given, [index, field]));
  if (Object.keys(held).some(differs)) note(`${section.title}: this logger keeps its own calibration.`);
  return mapValues(given, (entry) => (isObject(entry) ? omit(entry, [field]) : entry));
}

/** Lays a file, a backup or another logger's edits over what this logger holds. */
export function adopt(
  saved: SavedSetup,
  held: LoggerConfig,
  logger: { unitId: string; capabilities: Capabilities },
): Adopted {
  const notes: string[] = [];
  const note = (text: string) => void notes.push(text);
  const source = sourceOf(saved);
  const isSameUnit = source.unitId === logger.unitId;
  // That another logger had no streaming key is no reason to erase this one's.
  const setup = modernised(
    isSameUnit ? saved : withoutSecrets(saved, (secret) => secret === ''),
    source.firmware,
    held,
    note,
  );

  const config = { ...held };
  const [present, absent] = partition(
    SECTIONS.filter(({ key }) => setup[key]),
    ({ key }) => key in held,
  );
  for (const section of present) {
    const own = held[section.key];
    const given = withinLimits(section, setup[section.key], {
      from: source.capabilities,
      to: logger.capabilities,
      note,
    });
    config[section.key] = layOverSection(
      section,
      own,
      isSameUnit ? given : withoutCalibration(section, given, own, note),
    );
    for (const { name, isOn, partPath } of channelsIn(section, given)) {
      if (isOn && !valueAt(config[section.key], partPath))
        note(`${name} is left out: this logger has no input for it.`);
    }
  }
  if (absent.length) note(`Left out, as this logger has none: ${listed(absent.map(({ title }) => title))}.`);

  const unknown = unknownIn(omit(setup, ['ver', 'capabilities']), held) as LoggerConfig;
  const unwritable = Object.keys(held).filter(
    (key) => !sectionOf(key) && setup[key] && !isEqual(overlay(held[key], setup[key]), held[key]),
  );
  const unsent = uniq([...unwritable, ...leavesOf(unknown).map(({ path }) => path.filter(isString).join('.'))]);
  if (unsent.length)
    note(
      `Not sent, as no way to set them is known: ${unsent.slice(0, 8).join(', ')}${unsent.length > 8 ? ' and more' : ''}.`,
    );
  return { config, notes, unknown };
}
