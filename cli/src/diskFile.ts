import { UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

const PIECE_BYTES = 512 * 1024;

export async function diskFile(path: string): Promise<InputFile> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new UserError(`${path} does not exist.`) : error;
  });
  if (!stats.isFile()) throw new UserError(`${path} is not a file.`);
  return {
    name: basename(path),
    sizeBytes: stats.size,
    read: () => createReadStream(path, { highWaterMark: PIECE_BYTES }),
  };
}
