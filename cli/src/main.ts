import { messageOf, UserError } from '@rtd/core/base/errors';
import { TimeQuestion } from '@rtd/core/logs/reading/timeChoice';
import { readdirSync } from 'node:fs';
import { createRequire, enableCompileCache } from 'node:module';
import { oneLine } from './terminal.ts';
import { TIME_ADVICE } from './timeOptions.ts';

/** Each file in commands/ is one, named after it. Only the one asked for is loaded. */
export interface Command {
  usage: string;
  run(args: string[]): Promise<void>;
}

const names = readdirSync(new URL('commands', import.meta.url)).flatMap((file) => /^(\w+)\.ts$/.exec(file)?.[1] ?? []);
// Node loads a graph of modules a quarter faster when it need not wait between them.
const load = (name: string): Command => createRequire(import.meta.url)(`./commands/${name}.ts`);
const [name = 'help', ...args] = process.argv.slice(2);

enableCompileCache();
// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  if (['help', '--help', '-h'].includes(name)) for (const each of names) console.log(load(each).usage);
  else if (!names.includes(name)) throw new UserError(`Unknown command "${name}". Try ${names.join(', ')}.`);
  else if (args.includes('--help')) console.log(load(name).usage);
  else await load(name).run(args);
} catch (error) {
  console.error(oneLine(error instanceof TimeQuestion ? `${error.message} ${TIME_ADVICE}` : messageOf(error)));
  process.exitCode = 1;
}
