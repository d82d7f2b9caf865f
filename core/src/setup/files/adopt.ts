import { isEqual, mapValues, omit, partition, uniq } from 'es-toolkit';
import type { LoggerIdentity } from '../../logger/identity.ts';
import { finerFactorsIn, nearFactorsIn, withExactFactors, type ExactFactor } from '../can/factors.ts';
import { channelsIn } from '../channelList.ts';
import { listed } from '../fields.ts';
import { isObject, leavesOf, overlay, valueAt, type Json, type JsonObject, type Path } from '../json.ts';
import { withoutSecrets } from '../secrets.ts';
import type { LoggerConfig, Section } from '../section.ts';
import { sectionOf, SECTIONS } from '../sections/index.ts';
import { layOverSection } from './layOver.ts';
import { mended, type Provenance } from './mend.ts';
import { modernised } from './olderFiles.ts';
import { withinLimits, withoutFiller } from './otherModels.ts';
import { passwordsLeftOutOf, stillBlank } from './passwords.ts';
import { withoutQuirks } from './quirks.ts';
import { sourceOf, type SavedSetup } from './rcp.ts';

type Logger = Pick<LoggerIdentity, 'model' | 'firmware' | 'capabilities'> & { unitId: string };

interface Adopted {
  config: LoggerConfig;
  /** What the logger holds, with the factors that the file gives in full. */
  held: LoggerConfig;
  /** What was changed or left out on the way. */
  notes: string[];
  /** Sections and fields that this logger does not know. They are never sent, but go back into a saved file. */
  unknown: LoggerConfig;
  /** The marks of the odd values in `config` that a logger once held. */
  onceHeld: number[];
  /** The places of those that neither the file nor the logger has. */
  missingPasswords: string[];
}

/** They belong to one unit and its mounting. */
const CALIBRATIONS: Record<string, string | undefined> = { analogCfg: 'cal', imuCfg: 'zeroVal' };

function unknownIn(given: JsonObject, held: JsonObject): JsonObject {
  const pairs = Object.entries(given).flatMap(([key, value]): [string, Json][] => {
    if (!(key in held)) return /^\d+$/.test(key) || sectionOf(key) ? [] : [[key, value]];
    return isObject(value) && isObject(held[key]) && key !== 'track' ? [[key, unknownIn(value, held[key])]] : [];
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

function provenanceOf(saved: SavedSetup, logger: Logger): Provenance {
  const { modelCode, model, firmware, unitId } = sourceOf(saved);
  const isAlike = model === logger.model && firmware === logger.firmware;
  if ((!modelCode && !saved.ver?.major) || (isAlike && saved.ver.onceHeld)) return 'typed';
  return isAlike && unitId === logger.unitId ? 'thisLogger' : 'anotherLogger';
}

/** What the file sets, and no known request does. */
function unsentIn(setup: SavedSetup, held: LoggerConfig, unknown: LoggerConfig) {
  const differs = (key: string, ...path: string[]) =>
    !isEqual(valueAt(overlay(held[key], setup[key] ?? {}), path), valueAt(held[key], path));
  const unwritable = Object.keys(held).flatMap((key) => {
    const section = sectionOf(key);
    if (!section) return differs(key) ? key : [];
    return (section.passedThrough ?? []).flatMap((inner) => (differs(key, inner) ? `${key}.${inner}` : []));
  });
  const firstUnknown = (path: Path) =>
    path.slice(0, path.findIndex((_, at) => valueAt(held, path.slice(0, at + 1)) === undefined) + 1);
  return uniq([...unwritable, ...leavesOf(unknown).map(({ path }) => firstUnknown(path).join('.'))]);
}

const MOST_UNSENT_NAMED = 40;

/** Lays a file, a backup or another logger's edits over what this logger holds. */
export function adopt(
  saved: SavedSetup,
  held: LoggerConfig,
  logger: Logger,
  factors: readonly ExactFactor[] = [],
): Adopted {
  const notes: string[] = [];
  const note = (text: string) => void notes.push(text);
  const { capabilities } = logger;
  const source = sourceOf(saved);
  const isSameUnit = source.unitId === logger.unitId;
  const provenance = provenanceOf(saved, logger);
  const isTyped = provenance !== 'anotherLogger';
  const marks = saved.ver?.onceHeld;
  const isVouchedFor = Array.isArray(marks);
  const onceHeld = isVouchedFor ? marks.filter((mark) => typeof mark === 'number') : [];
  const move = { from: source.capabilities, to: capabilities, isTyped, note };
  // That another logger had no streaming key is no reason to erase this one's.
  const brought = isSameUnit ? saved : withoutSecrets(withoutFiller(saved, move), (secret) => secret === '');
  const setup = modernised(brought, {
    firmware: source.firmware,
    held,
    isTyped: provenance === 'typed',
    note,
  });
  const onMisshapen = isTyped ? undefined : (problem: string) => note(`Passed over, since ${problem}.`);

  const config = { ...held };
  const [present, absent] = partition(
    SECTIONS.filter(({ key }) => setup[key]),
    ({ key }) => key in held,
  );
  for (const section of present) {
    const own = held[section.key];
    const target = { held: own, capabilities, note };
    const fitted = withinLimits(section, setup[section.key], move);
    const given = withoutQuirks(section, fitted, { ...target, isVouchedFor });
    const laid = layOverSection(
      section,
      own,
      isSameUnit ? given : withoutCalibration(section, given, own, note),
      onMisshapen,
    );
    for (const { name, isOn, partPath } of channelsIn(section, given)) {
      if (isOn && !valueAt(laid, partPath)) note(`${name} is left out: this logger has no such channel.`);
    }
    config[section.key] = mended(section, laid, { ...target, provenance, onceHeld });
  }
  if (absent.length) note(`Left out, as this logger has none: ${listed(absent.map(({ title }) => title))}.`);

  const unknown = unknownIn(omit(setup, ['ver', 'capabilities']), held) as LoggerConfig;
  const unsent = unsentIn(setup, held, unknown);
  const more = unsent.splice(MOST_UNSENT_NAMED).length ? ' and more' : '';
  if (unsent.length) note(`Not sent, as no way to set them on this logger is known: ${unsent.join(', ')}${more}.`);

  return {
    // A file that was read from a logger has its factors rounded.
    config: withExactFactors(config, [...finerFactorsIn(held), ...factors]),
    held: withExactFactors(held, nearFactorsIn(config)),
    ...{ notes: uniq(notes), unknown, onceHeld },
    missingPasswords: stillBlank(passwordsLeftOutOf(saved), config).map(({ place }) => place),
  };
}
