import { attempt, pickBy } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { readText, type InputFile } from '../../base/files.ts';
import { fingerprintOf } from '../../logger/devices.ts';
import { identityOf, type LoggerIdentity } from '../../logger/identity.ts';
import { marksIn } from '../checks.ts';
import { isObject, objectIn, sortedKeys, type Json, type JsonObject } from '../json.ts';
import { withoutSecrets } from '../secrets.ts';
import type { LoggerConfig } from '../section.ts';
import { SECTIONS } from '../sections/index.ts';
import { passwordsIn } from './passwords.ts';

/** What an .rcp file holds: sections, beside the `ver` and `capabilities` of the logger they came from. */
export type SavedSetup = LoggerConfig;

const LIMIT_MB = 2;
const DEEPEST_NESTING = 16;

/** Names a logger without giving away its serial. */
export const unitIdOf = (logger: Pick<LoggerIdentity, 'serial' | 'modelCode'>) =>
  `${logger.modelCode}-${fingerprintOf(logger).toString(36)}`;

export const savedSetupOf = (logger: LoggerIdentity, config: LoggerConfig): SavedSetup => ({
  ...config,
  ver: { ...objectIn(logger.replies.ver as Json), unit: unitIdOf(logger) },
  capabilities: objectIn(logger.replies.capabilities as Json),
});

/** What a saved setup says of its logger. What it leaves out reads as blank or 0. */
export function sourceOf({ ver = {}, capabilities }: SavedSetup) {
  const source = identityOf({ ver: { ...ver, name: typeof ver.name === 'string' ? ver.name : '' }, capabilities });
  return { ...source, unitId: source.serial ? unitIdOf(source) : ver.unit };
}

/** Marks the odd values that its logger held, so that they can be told from any that are typed into it later. */
export const vouchedFor = (setup: SavedSetup, onceHeld = marksIn(setup, sourceOf(setup).capabilities)): SavedSetup => ({
  ...setup,
  ver: { ...setup.ver, onceHeld },
});

const isTooDeep = (value: Json, depthLeft: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depthLeft === 0 || Object.values(value).some((item) => isTooDeep(item, depthLeft - 1)));

/** The parser's own message stays out of the error, since it quotes the file, passwords and all. */
export async function readJsonFile(file: InputFile, kind: string): Promise<JsonObject> {
  const text = await readText(file, LIMIT_MB);
  if (!text.trim()) throw new UserError(`${file.name} is empty.`);
  const [, parsed] = attempt((): Json => JSON.parse(text));
  if (!isObject(parsed)) throw new UserError(`${file.name} is not ${kind}: it is not whole, valid JSON in UTF-8.`);
  if (isTooDeep(parsed, DEEPEST_NESTING)) throw new UserError(`${file.name} is nested over ${DEEPEST_NESTING} deep.`);
  return parsed;
}

export interface RcpFile {
  setup: SavedSetup;
  /** The vendor's app keeps its screens and alerts here. */
  appPrefs?: Json;
}

export const readRcp = async (file: InputFile) => (await readWholeRcp(file)).setup;

export async function readWholeRcp(file: InputFile): Promise<RcpFile> {
  const { rcpCfg, app_prefs: appPrefs } = await readJsonFile(file, 'a saved setup');
  const content = objectIn(rcpCfg);
  const present = SECTIONS.filter(({ key }) => (content[key] ?? null) !== null);
  if (present.length === 0 && !isObject(content.autoLoggerCfg))
    throw new UserError(`${file.name} is not a saved setup: it has no sections under "rcpCfg".`);
  const broken = present.find(({ key }) => !isObject(content[key]));
  if (broken) throw new UserError(`In ${file.name}, ${broken.key} must be a group of settings.`);
  return { setup: pickBy(content, isObject) as SavedSetup, appPrefs };
}

/** As the vendor's app writes it: keys sorted, two spaces. */
export function formatRcp(setup: SavedSetup, { withSecrets = false } = {}) {
  const rcpCfg = withSecrets ? setup : withoutSecrets({ ...setup, ver: { ...setup.ver, leftOut: passwordsIn(setup) } });
  return `${JSON.stringify({ rcpCfg }, sortedKeys, 2)}\n`;
}
