import { compact, sumBy } from 'es-toolkit';
import { messageOf, throwIfCancelled, UserError } from '../base/errors.ts';
import { LinkError } from '../links/problems.ts';
import { isFirmwareBefore, MINIMUM_FIRMWARE, type LoggerIdentity } from '../logger/identity.ts';
import { LoggerRefusal } from '../logger/refusal.ts';
import { asWritten } from './can/factors.ts';
import { WriteError, type WriteFailure } from './failure.ts';
import type { ConfigLink } from './reader.ts';
import { changesBetween, messagesFor, refuseProblems, reviewEdits, unconfirmedIn, type Known } from './review.ts';
import type { LoggerConfig, Section } from './section.ts';
import { SECTIONS } from './sections/index.ts';

type Logger = Pick<LoggerIdentity, 'firmware' | 'capabilities'>;

export interface WriteProgress {
  step: 'backUp' | 'send' | 'readBack' | 'flash';
  /** The title of the one in hand. */
  section?: string;
  /** The titles of those that were sent and read back. */
  applied: string[];
  fraction: number;
}

export function refuseOldFirmware({ firmware }: Logger) {
  if (!isFirmwareBefore(firmware)) return;
  throw new UserError(
    `Setup is read-only on firmware ${firmware}. Update to ${MINIMUM_FIRMWARE} or later, and save the setup first: updating erases it.`,
  );
}

/** `cutShort` names a section whose last write did not finish. */
export function stepsBetween({ capabilities }: Logger, held: LoggerConfig, wanted: LoggerConfig, cutShort?: string) {
  return SECTIONS.flatMap((section) => {
    const [from, to] = [held[section.key], wanted[section.key]];
    if (!from || !to) return [];
    const isDue =
      (section.savesItself && section.title === cutShort) ||
      (from !== to && changesBetween(section, from, to, capabilities).length > 0);
    return isDue ? { section, bodies: messagesFor(section, to, from) } : [];
  });
}

interface Plan {
  logger: Logger;
  held: LoggerConfig;
  wanted: LoggerConfig;
  steps: ReturnType<typeof stepsBetween>;
}

/** Refuses unless all that was changed is sound. `onFactors` says how to settle one that may be rounded. */
export function planWrite(logger: Logger, held: LoggerConfig, wanted: LoggerConfig, known?: Known, onFactors?: string) {
  refuseOldFirmware(logger);
  const review = reviewEdits(held, wanted, logger.capabilities, known);
  refuseProblems(review, unconfirmedIn(review).length ? onFactors : undefined);
  return { logger, held, wanted, review, steps: stepsBetween(logger, held, wanted) };
}

/** The logger says "accepted" to most bad values and then alters them, so only reading back proves a write. */
function missIn(section: Section, readBack: LoggerConfig, { wanted, logger }: Plan) {
  const [miss] = changesBetween(section, readBack[section.key] ?? {}, wanted[section.key], logger.capabilities).filter(
    ({ isWriteOnly }) => !isWriteOnly,
  );
  if (!miss) return undefined;
  const what = compact([miss.subject, miss.label]).join(', ');
  const how =
    miss.was === undefined ? `was not ${miss.now.toLowerCase()}` : `reads back as ${miss.was}, not ${miss.now}`;
  return new UserError(`${what} ${how}.`.replaceAll('\n', ', '));
}

interface Watching {
  signal?: AbortSignal;
  onProgress?(progress: WriteProgress): unknown;
}

/** Gives what the logger then holds, or rejects with a WriteError. */
export async function carryOut(plan: Plan, link: ConfigLink, { signal, onProgress }: Watching = {}) {
  const sections = plan.steps.map(({ section }) => section);
  const exchanges = sumBy(plan.steps, ({ bodies }) => bodies.length + 1) + 1;
  let [applied, done, isPartial] = [[] as string[], 0, false];
  let inHand: Section | undefined;
  let saved: WriteFailure['saved'] = 'no';
  const readBack = async (some: Section[]) => asWritten(await link.read(some), plan.wanted);

  async function begin(step: WriteProgress['step']) {
    throwIfCancelled(signal);
    await onProgress?.({ step, section: inHand?.title, applied, fraction: done++ / exchanges });
  }

  try {
    for (const { section, bodies } of plan.steps) {
      [inHand, isPartial] = [section, false];
      for (const body of bodies) {
        await begin('send');
        await link.request(section.wire.set, body).catch((error) => {
          isPartial ||= !(error instanceof LoggerRefusal);
          throw error;
        });
        isPartial = true;
      }
      await begin('readBack');
      const miss = missIn(section, await readBack([section]), plan);
      if (miss) throw miss;
      applied = [...applied, section.title];
    }
    [inHand, isPartial] = [undefined, false];
    await begin('flash');
    await link.request('flashCfg').catch((error) => {
      if (!(error instanceof LoggerRefusal)) saved = 'unconfirmed';
      throw error;
    });
    saved = 'yes';

    // A Bluetooth module keeps the link up while the logger behind it restarts and forgets what it was sent.
    const kept = sections.length ? await readBack(sections) : {};
    applied = sections.filter((section) => !missIn(section, kept, plan)).map(({ title }) => title);
    inHand = sections.find(({ title }) => !applied.includes(title));
    if (!inHand) return { ...plan.held, ...kept };
    isPartial = true;
    throw missIn(inHand, kept, plan);
  } catch (error) {
    const isCutOff = error instanceof LinkError;
    throw new WriteError({ section: inHand?.title, reason: messageOf(error), isCutOff, applied, isPartial, saved });
  }
}
