import { diskFile } from '@rtd/cli/diskFile';
import { messageOf, UserError } from '@rtd/core/base/errors';
import type { ParseArgsOptionsConfig } from 'node:util';
import { simulatedCar } from './car/car.ts';
import { libraryTrack } from './car/libraryTrack.ts';
import type { EmulatorOptions } from './emulator/emulator.ts';
import { MODELS } from './emulator/models.ts';
import { replay } from './emulator/sources/replay.ts';

export const EMULATOR_ARGUMENTS = {
  model: { type: 'string' },
  log: { type: 'string' },
  track: { type: 'string' },
  speed: { type: 'string' },
} satisfies ParseArgsOptionsConfig;

export function choiceOf<T extends object>(option: string, typed: string, choices: T) {
  if (Object.hasOwn(choices, typed)) return typed as keyof T;
  throw new UserError(`--${option} must be one of ${Object.keys(choices).join(', ')}, not "${typed}".`);
}

export function portOf(typed: string) {
  if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new UserError(`A port is a whole number up to 65535, not "${typed}".`);
}

type Typed = Partial<Record<keyof typeof EMULATOR_ARGUMENTS, string>>;

async function sourceOf({ log, track }: Typed) {
  if (log === undefined) return simulatedCar({ track: track === undefined ? undefined : libraryTrack(track) });
  if (track !== undefined) throw new UserError('Give --log or --track, not both: a log brings its own track.');
  return replay(await diskFile(log));
}

export async function emulatorOptionsOf(typed: Typed): Promise<EmulatorOptions> {
  const speed = Number(typed.speed ?? 1);
  if (!(speed > 0 && Number.isFinite(speed))) {
    throw new UserError(`--speed must be a number above 0, not "${typed.speed}".`);
  }
  return { speed, model: choiceOf('model', typed.model ?? 'pro-mk3', MODELS), source: await sourceOf(typed) };
}

export function exitWith(error: unknown): never {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exit(1);
}
