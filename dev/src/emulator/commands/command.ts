import { upperFirst } from 'es-toolkit';
import type { Logger } from '../logger.ts';
import type { Port } from '../port.ts';
import type { Token } from '../wire/tokens.ts';

export const RC = {
  accepted: 1,
  unknown: 0,
  badParameter: -1,
  malformed: -2,
  notOnThisLink: -3,
  failed: -99,
  unspecified: -100,
};

/** A result code, a message, exact text, or silence. */
export type Reply = number | object | string | undefined;

export type Command = (body: Token, logger: Logger, port: Port) => Reply;
export type Commands = Record<string, Command>;

/** The getter and setter of one section. `get` gives the content, or a result code if it fails. */
export function section(name: string, get: (body: Token, logger: Logger) => number | object, set: Command): Commands {
  return {
    [`get${upperFirst(name)}Cfg`](body, logger) {
      const content = get(body, logger);
      return typeof content === 'number' ? content : { [`${name}Cfg`]: content };
    },
    [`set${upperFirst(name)}Cfg`]: set,
  };
}

/** A command that cannot fail. */
export const action =
  (act: (body: Token, logger: Logger) => void): Command =>
  (body, logger) => {
    act(body, logger);
    return RC.accepted;
  };
