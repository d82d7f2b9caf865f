import { messageOf, UserError } from '@rtd/core/base/errors';
import { countOf } from '@rtd/core/channels/numbers';
import { openClient } from '@rtd/core/logger/client';
import { identify, type LoggerIdentity } from '@rtd/core/logger/identity';
import { factorsIn, finerFactorsIn, withExactFactors } from '@rtd/core/setup/can/factors';
import { listed } from '@rtd/core/setup/fields';
import { adopt } from '@rtd/core/setup/files/adopt';
import { stillBlank } from '@rtd/core/setup/files/passwords';
import {
  formatRcp,
  readRcp,
  readWholeRcp,
  savedSetupOf,
  unitIdOf,
  vouchedFor,
  type RcpFile,
  type SavedSetup,
} from '@rtd/core/setup/files/rcp';
import { openConfigLink, type ConfigLink } from '@rtd/core/setup/reader';
import { describeChange, effectsOf } from '@rtd/core/setup/review';
import { carryOut, planWrite } from '@rtd/core/setup/writer';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkTarget, diskFile, writeWhole } from '../diskFile.ts';
import { nodeClock } from '../nodeClock.ts';
import { tcpTransport } from '../tcpTransport.ts';
import { report } from '../terminal.ts';

export const usage = `config read HOST:PORT --out FILE [--secrets] [--json]
  Saves a Wi-Fi logger's setup as an .rcp file. Keys, serial and passwords go in only with --secrets.
config write HOST:PORT FILE [--dry-run] [--secrets] [--factors FILE] [--confirm-factors] [--json]
  Backs the logger up, writes the sections that differ, reads each back, and saves them to flash.
  The logger prints CAN factors to five decimals. --factors takes them in full from another .rcp file, and
  --confirm-factors accepts them as printed.`;

const OPTIONS = {
  out: { type: 'string' },
  secrets: { type: 'boolean' },
  'dry-run': { type: 'boolean' },
  factors: { type: 'string' },
  'confirm-factors': { type: 'boolean' },
  json: { type: 'boolean' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];
type Task = (logger: LoggerIdentity, link: ConfigLink) => Promise<{ facts: object; lines: string[] }>;

const save = (file: string, setup: SavedSetup, withSecrets = false) =>
  writeWhole(file, formatRcp(vouchedFor(setup), { withSecrets }), withSecrets ? 0o600 : 0o666);

const reading =
  (out: string, withSecrets?: boolean): Task =>
  async (logger, link) => {
    await checkTarget(out);
    const config = await link.read();
    await save(out, savedSetupOf(logger, config), withSecrets);
    const sections = Object.keys(config);
    return { facts: { sections, file: out }, lines: [`Saved ${countOf(sections.length, 'section')} to ${out}.`] };
  };

const ON_FACTORS =
  'Type each such factor in full in the file, or add --factors with a file that has it, or --confirm-factors.';

const writing =
  ({ setup: saved, appPrefs }: RcpFile, { secrets, 'dry-run': isDryRun = false, ...options }: Options): Task =>
  async (logger, link) => {
    const exact = options.factors ? finerFactorsIn(await readRcp(await diskFile(options.factors))) : [];
    const { config, held, notes, onceHeld, missingPasswords } = adopt(
      saved,
      withExactFactors(await link.read(), exact),
      { ...logger, unitId: unitIdOf(logger) },
      exact,
    );
    const factors = options['confirm-factors'] ? factorsIn(held) : [];
    const plan = planWrite(logger, held, config, { onceHeld, factors }, ON_FACTORS);
    const untyped = stillBlank(missingPasswords, config).map(({ label }) => label);
    if (untyped.length) notes.push(`To type again, as neither the file nor the logger has them: ${listed(untyped)}.`);
    if (appPrefs) notes.push('To bring over the screens and alerts in this file, load it in the app.');
    const { review } = plan;

    const snapshot = isDryRun ? null : path.join(await mkdtemp(path.join(tmpdir(), 'logger-setup-')), 'before.rcp');
    if (snapshot) {
      await save(snapshot, savedSetupOf(logger, held), secrets);
      await carryOut(plan, link).catch((error) => {
        throw new UserError(`${messageOf(error)} Run this again to retry, or write ${snapshot} to restore.`);
      });
    }

    const cautions = [...review.flatMap(({ warnings }) => warnings), ...effectsOf(review)];
    const remarks = [...notes, ...cautions.map(({ title, detail }) => `${title} ${detail}`)];
    const sections = review.map(({ key, title, changes }) => ({ key, title, changes: changes.map(describeChange) }));
    const count = countOf(sections.length, 'section');
    const outcome =
      sections.length > 0
        ? `${count} written, read back and saved. Backup: ${snapshot}`
        : 'Nothing differs. The setup is saved.';
    return {
      facts: { sections, notes: remarks, written: !isDryRun, snapshot },
      lines: [
        ...sections.flatMap(({ title, changes }) => [title, ...changes.map((change) => `  ${change}`)]),
        ...remarks,
        isDryRun ? `${count} would change. Nothing was sent.` : outcome,
      ],
    };
  };

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [verb, address, file] = positionals;
  let task: Task;
  if (verb === 'read' && positionals.length === 2 && values.out) task = reading(values.out, values.secrets);
  else if (verb === 'write' && positionals.length === 3)
    task = writing(await readWholeRcp(await diskFile(file)), values);
  else throw new UserError('Use "config read HOST:PORT --out FILE" or "config write HOST:PORT FILE".');

  const client = await openClient({ transport: tcpTransport, address, clock: nodeClock() });
  try {
    const logger = await identify(client);
    const { model, firmware } = logger;
    const { facts, lines } = await task(logger, openConfigLink(client, logger));
    await report(values.json, { model, firmware, ...facts }, [`${model}, firmware ${firmware}`, ...lines]);
  } finally {
    await client.close();
  }
}
