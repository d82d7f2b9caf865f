import { UserError } from '@rtd/core/base/errors';
import { countOf } from '@rtd/core/channels/numbers';
import { companionNameOf } from '@rtd/core/logs/companions';
import { EXPORT_FORMATS, exportSession, type ExportKind } from '@rtd/core/logs/exportSession';
import { fitInWords } from '@rtd/core/logs/sameDrive/fitReport';
import { partName } from '@rtd/core/logs/writers/parts';
import { sessionFileOf } from '@rtd/core/sharing/file/writeFile';
import { sumBy } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { checkTarget, writeWhole } from '../diskFile.ts';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openLogs } from '../openLogs.ts';
import { report } from '../terminal.ts';
import { TIME_OPTIONS, TIME_USAGE, timeOf } from '../timeOptions.ts';

const KINDS = [...(Object.keys(EXPORT_FORMATS) as ExportKind[]), 'session' as const];

export const usage = `convert FILE… --to ${KINDS.join('|')} --out PATH ${LINE_USAGE} ${TIME_USAGE} [--json]`;

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...LINE_OPTIONS,
      ...TIME_OPTIONS,
      to: { type: 'string' },
      out: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const { out } = values;
  const kind = KINDS.find((known) => known === values.to?.toLowerCase());
  if (!kind) throw new UserError(`--to must be one of ${KINDS.join(', ')}.`);
  if (!out) throw new UserError('--out must name the file to write.');
  await checkTarget(out, positionals);

  const opened = await openLogs(positionals, linesOf(values), timeOf(values));
  const { sessions, session, files, fits } = opened;
  const title = session.trackName ?? files[0].name;
  const parts: string[] = [];
  let count = 0;
  const written =
    kind === 'session'
      ? [sessionFileOf(opened, session, { audience: 'team' })]
      : exportSession({ ...opened, reader: sessions, title }, { kind }, opened);
  for await (const { content, ...file } of written) {
    const path = 'isCompanion' in file ? `${parts.at(-1)!.replace(/\.ld$/i, '')}.ldx` : partName(out, ++count);
    await checkTarget(path, [...positionals, ...positionals.flatMap((input) => companionNameOf(input) ?? [])]);
    await writeWhole(path, content);
    parts.push(path);
  }

  const [rows, skippedRows] = [sumBy(files, (each) => each.rows), sumBy(files, (each) => each.skippedRows)];
  await report(values.json, { out, parts, format: kind, rows, skippedRows, fits }, [
    ...fits.map(fitInWords),
    `Wrote ${parts.join(', ')} from ${countOf(rows, 'row')}; ${countOf(skippedRows, 'row')} skipped.`,
  ]);
}
