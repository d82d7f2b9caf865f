import { UserError } from '@rtd/core/base/errors';
import type { InputFile, OutputFile } from '@rtd/core/base/files';
import { constants, createReadStream, rmSync } from 'node:fs';
import { access, open, rename, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { getSystemErrorMessage } from 'node:util';

const PIECE_BYTES = 512 * 1024;

const cannotBe = (done: 'read' | 'written', path: string) => (error: NodeJS.ErrnoException) => {
  throw error.errno ? new UserError(`${path} cannot be ${done}: ${getSystemErrorMessage(error.errno)}.`) : error;
};

export async function diskFile(path: string): Promise<InputFile> {
  await access(path, constants.R_OK).catch(cannotBe('read', path));
  const stats = await stat(path);
  if (!stats.isFile()) throw new UserError(`${path} is not a file.`);
  return {
    name: basename(path),
    sizeBytes: stats.size,
    async *read(pieceBytes = PIECE_BYTES) {
      yield* createReadStream(path, { highWaterMark: pieceBytes });
    },
    async readAt(at, length) {
      const handle = await open(path);
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(length), 0, length, at)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** Inputs are known by identity on the disk, so that no link or other spelling of a path gets past. */
export async function checkTarget(path: string, inputs: readonly string[] = []) {
  await access(`${dirname(path)}/`, constants.W_OK).catch(cannotBe('written', path));
  const [target, ...sources] = await Promise.all(
    [path, ...inputs].map((each) => stat(each, { bigint: true }).catch(() => undefined)),
  );
  if (!target) return;
  if (!target.isFile()) throw new UserError(`${path} is not a file.`);
  if (sources.some((source) => source?.dev === target.dev && source.ino === target.ino)) {
    throw new UserError(`${path} is an input, which is never overwritten. Choose another --out.`);
  }
}

const leftovers: string[] = [];

/** Also when the command is interrupted. */
export function removeOnExit(path: string) {
  if (leftovers.push(path) > 1) return;
  process.once('exit', () => leftovers.forEach((each) => rmSync(each, { recursive: true, force: true })));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
}

/** The file takes its name only once it is whole. */
export async function writeWhole(path: string, content: OutputFile['content'] | string, mode?: number) {
  const partial = join(dirname(path), `.${crypto.randomUUID()}.partial`);
  removeOnExit(partial);
  await writeFile(partial, content, { mode, flush: true }).catch(cannotBe('written', path));
  await rename(partial, path).catch(cannotBe('written', path));
}
