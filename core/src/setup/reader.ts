import { pickBy } from 'es-toolkit';
import { UserError, type Job } from '../base/errors.ts';
import { problemOf } from '../links/problems.ts';
import type { Requester } from '../logger/client.ts';
import { ignoreRefusal, type Capabilities } from '../logger/identity.ts';
import { LoggerRefusal } from '../logger/refusal.ts';
import { isObject } from './json.ts';
import type { LoggerConfig, Section } from './section.ts';
import { SECTIONS } from './sections/index.ts';
import { tpmsSection } from './sections/tpms.ts';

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
export function openConfigLink({ request }: Requester, { flags }: Capabilities): ConfigLink {
  let answersWhole: boolean | undefined;
  // The oldest firmware lists no flags.
  const offered = SECTIONS.filter(
    (section) => section !== tpmsSection && (!section.flag || !flags.length || flags.includes(section.flag)),
  );

  async function readWhole() {
    const reply = await (answersWhole
      ? request('getCfg')
      : request('getCfg', null, FIRST_ASK).catch((error) => problemOf(error) === 'silent' || ignoreRefusal(error)));
    const config = (isObject(reply) ? pickBy(reply, isObject) : {}) as LoggerConfig;
    answersWhole = SECTIONS.some(({ key }) => key in config);
    return config;
  }

  async function read(sections = offered, onProgress?: Job['onProgress']) {
    const whole = answersWhole !== false && (await readWhole());
    if (whole && answersWhole) return whole;
    const config: LoggerConfig = {};
    for (const [index, { key, wire }] of sections.entries()) {
      onProgress?.(index / sections.length);
      const reply = await request(wire.get).catch(ignoreUnknownCommand);
      if (isObject(reply)) config[key] = reply;
    }
    if (Object.keys(config).length === 0) throw new UserError('The logger would not tell its settings.');
    return config;
  }

  return { request, read };
}
