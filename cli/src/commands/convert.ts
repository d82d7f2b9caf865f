import { UserError } from '@rtd/core/base/errors';
import type { OutputFile } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import { EXPORT_FORMATS, exportSession, type ExportKind } from '@rtd/core/formats/exportSession';
import { sumBy } from 'es-toolkit';
import { rmSync, statSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openLogs } from '../openLogs.ts';

const KINDS = Object.keys(EXPORT_FORMATS) as ExportKind[];

export const usage = `convert FILE… --to ${KINDS.join('|')} --out PATH ${LINE_USAGE} [--json]`;

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { ...LINE_OPTIONS, to: { type: 'string' }, out: { type: 'string' }, json: { type: 'boolean' } },
  });
  const { out } = values;
  const kind = KINDS.find((known) => known === values.to?.toLowerCase());
  if (!kind) throw new UserError(`--to must be one of ${KINDS.join(', ')}.`);
  if (!out) throw new UserError('--out must name the file to write.');
  checkTarget(out, positionals);

  const { sessions, session, laps, timedTrack, files, clock } = await openLogs(positionals, linesOf(values));
  const title = session.trackName ?? files[0].name;
  const file = await exportSession(
    { reader: sessions, session, title, laps, track: timedTrack?.track },
    { kind },
    { clock },
  );
  await writeWhole(out, file);

  const [rows, skippedRows] = [sumBy(files, (each) => each.rows), sumBy(files, (each) => each.skippedRows)];
  if (values.json) console.log(JSON.stringify({ out, format: kind, rows, skippedRows }));
  else console.log(`Wrote ${out} from ${countOf(rows, 'row')}; ${countOf(skippedRows, 'row')} skipped.`);
}

/** By identity on the disk, so that no link or other spelling of an input's path gets past. */
function checkTarget(out: string, inputs: string[]) {
  const statOf = (path: string) => statSync(path, { throwIfNoEntry: false, bigint: true });
  if (!statOf(dirname(out))?.isDirectory()) throw new UserError(`The folder ${dirname(out)} does not exist.`);
  const target = statOf(out);
  if (target && !target.isFile()) throw new UserError(`${out} is not a file.`);
  if (target && inputs.map(statOf).some((input) => input?.dev === target.dev && input.ino === target.ino)) {
    throw new UserError(`${out} is an input, which is never overwritten. Choose another --out.`);
  }
}

/** The file takes its name only once it is whole. */
async function writeWhole(path: string, { content }: OutputFile) {
  const partial = `${path}.${process.pid}.partial`;
  process.once('exit', () => rmSync(partial, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  await writeFile(partial, content, { flush: true });
  await rename(partial, path);
}
