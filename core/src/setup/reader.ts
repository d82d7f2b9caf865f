import { pickBy } from 'es-toolkit';
import { UserError, type Job } from '../base/errors.ts';
import { problemOf } from '../links/problems.ts';
import type { Requester } from '../logger/client.ts';
import { hasFlag, ignoreRefusal, isFirmwareBefore, type LoggerIdentity } from '../logger/identity.ts';
import { LoggerRefusal } from '../logger/refusal.ts';
import { isObject } from './json.ts';
import type { LoggerConfig, Section } from './section.ts';
import { SECTIONS } from './sections/index.ts';

const FIRST_UNSEEN_FIRMWARE = '2.20.0';
const FIRST_ASK = { tries: 1, timeoutMs: 2000 };

/** Any other refusal would leave a hole in a backup. */
function ignoreUnknownCommand(error: unknown) {
  if (!(error instanceof LoggerRefusal && error.rc === 0)) throw error;
}

/** A logger's settings over one connection. */
export interface ConfigLink extends Requester {
  read(sections?: Section[], onProgress?: Job['onProgress']): Promise<LoggerConfig>;
}

/** Newer loggers give everything to `getCfg`. Others are asked section by section. */
export function openConfigLink(
  { request }: Requester,
  { capabilities, firmware }: Pick<LoggerIdentity, 'capabilities' | 'firmware'>,
): ConfigLink {
  let answersWhole: boolean | undefined;
  const offered = new Set(
    SECTIONS.filter(({ flag, isNewer }) =>
      isNewer ? !isFirmwareBefore(firmware, FIRST_UNSEEN_FIRMWARE) : !flag || hasFlag(capabilities, flag),
    ),
  );
  const answered = new Set<string>();

  /** For a request that this logger may never have heard of. */
  async function tryAsking(name: string) {
    if (answered.has(name)) return request(name);
    const reply = await request(name, null, FIRST_ASK).catch(
      (error) => problemOf(error) === 'silent' || ignoreRefusal(error),
    );
    if (isObject(reply)) answered.add(name);
    return reply;
  }

  async function readWhole() {
    const reply = await tryAsking('getCfg');
    const config = (isObject(reply) ? pickBy(reply, isObject) : {}) as LoggerConfig;
    answersWhole = SECTIONS.some(({ key }) => key in config);
    return config;
  }

  async function read(sections = [...offered], onProgress?: Job['onProgress']) {
    const whole = answersWhole !== false && (await readWhole());
    if (whole && answersWhole) return whole;
    const config: LoggerConfig = {};
    for (const [index, section] of sections.entries()) {
      const { key, wire, isNewer } = section;
      onProgress?.(index / sections.length);
      const reply = await (isNewer ? tryAsking(wire.get) : request(wire.get).catch(ignoreUnknownCommand));
      if (isObject(reply)) config[key] = reply;
      else if (isNewer) offered.delete(section);
    }
    if (Object.keys(config).length === 0) throw new UserError('The logger would not tell its settings.');
    return config;
  }

  return { request, read };
}
