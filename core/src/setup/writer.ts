import { compact, partition, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { messageOf, throwIfCancelled, UserError } from '../base/errors.ts';
import { isFirmwareBefore, MINIMUM_FIRMWARE, type LoggerIdentity } from '../logger/identity.ts';
import { LoggerRefusal } from '../logger/refusal.ts';
import { listed } from './fields.ts';
import type { ConfigLink } from './reader.ts';
import { changesBetween, messagesFor, refuseProblems, reviewEdits } from './review.ts';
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

export const writeFailureSchema = z.object({
  /** Absent where it was saving that failed. */
  section: z.string().optional(),
  reason: z.string(),
  applied: z.array(z.string()),
  /** Some of the failed section may have reached the logger. */
  isPartial: z.boolean(),
});

export type WriteFailure = z.infer<typeof writeFailureSchema>;

export function describeFailure({ section, reason, applied, isPartial }: WriteFailure) {
  const [saved, unsaved] = partition(applied, (title) =>
    SECTIONS.some((each) => each.title === title && each.savesItself),
  );
  const outcome = compact([
    unsaved.length && `Applied but not saved: ${listed(unsaved)}.`,
    saved.length && `Applied and saved: ${listed(saved)}.`,
    section && isPartial && `Part of ${section} may have been applied.`,
  ]);
  return {
    title: section ? `Could not write ${section}.` : 'Could not save to flash.',
    detail: `${reason} ${outcome.join(' ') || 'Nothing was applied.'}`,
  };
}

export class WriteError extends UserError {
  readonly failure: WriteFailure;

  constructor(failure: WriteFailure) {
    super(Object.values(describeFailure(failure)).join(' '));
    this.failure = failure;
  }
}

export function refuseOldFirmware({ firmware }: Logger) {
  if (!isFirmwareBefore(firmware)) return;
  throw new UserError(
    `Setup is read-only on firmware ${firmware}. Update to ${MINIMUM_FIRMWARE} or later, and save the setup first: updating erases it.`,
  );
}

/** Refuses unless every message is sound. `cutShort` names a section whose last write did not finish. */
export function planWrite(logger: Logger, held: LoggerConfig, wanted: LoggerConfig, cutShort?: string) {
  refuseOldFirmware(logger);
  const review = reviewEdits(held, wanted, logger.capabilities);
  refuseProblems(review);
  const isDue = ({ key, title, savesItself }: Section) =>
    review.some((changed) => changed.key === key) || (savesItself && title === cutShort);
  const steps = SECTIONS.filter(isDue).map((section) => ({
    section,
    bodies: messagesFor(section, wanted[section.key], held[section.key]),
  }));
  return { logger, held, wanted, review, steps };
}

type Plan = ReturnType<typeof planWrite>;

/** The logger says "accepted" to most bad values and then alters them, so only reading back proves a write. */
function prove(section: Section, readBack: LoggerConfig, { wanted, logger }: Plan) {
  const [miss] = changesBetween(section, readBack[section.key] ?? {}, wanted[section.key], logger.capabilities).filter(
    ({ isWriteOnly }) => !isWriteOnly,
  );
  if (!miss) return;
  const what = compact([miss.subject, miss.label]).join(', ');
  const how =
    miss.was === undefined ? `was not ${miss.now.toLowerCase()}` : `reads back as ${miss.was}, not ${miss.now}`;
  throw new UserError(`${what} ${how}.`.replaceAll('\n', ', '));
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
      prove(section, await link.read([section]), plan);
      applied = [...applied, section.title];
    }
    inHand = undefined;
    await begin('flash');
    await link.request('flashCfg');

    // A Bluetooth module keeps the link up while the logger behind it restarts and forgets what it was sent.
    const saved = sections.length ? await link.read(sections) : {};
    for (inHand of sections) prove(inHand, saved, plan);
    return { ...plan.held, ...saved };
  } catch (error) {
    const section = inHand?.title;
    throw new WriteError({
      section,
      reason: messageOf(error),
      applied: applied.filter((title) => title !== section),
      isPartial,
    });
  }
}
