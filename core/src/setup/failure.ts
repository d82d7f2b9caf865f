import { compact, partition } from 'es-toolkit';
import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import { listed } from './fields.ts';
import type { Note } from './section.ts';
import { SECTIONS } from './sections/index.ts';

export const writeFailureSchema = z.object({
  /** The title of the first that did not get through. Absent where all did. */
  section: z.string().optional(),
  reason: z.string(),
  /** The link ended, so the logger may since have lost its power and all that it had not saved. */
  isCutOff: z.boolean().default(false),
  applied: z.array(z.string()),
  /** Some of the failed section may have reached the logger. */
  isPartial: z.boolean(),
  /** Whether what was applied is in the logger's flash. */
  saved: z.enum(['no', 'unconfirmed', 'yes']).default('no'),
});

export type WriteFailure = z.infer<typeof writeFailureSchema>;

export const leftItsMark = ({ applied, isPartial }: WriteFailure) => isPartial || applied.length > 0;

export const hasUnsaved = (failure: WriteFailure) => leftItsMark(failure) && failure.saved !== 'yes';

/** Only the last check was missed. */
export const gotThrough = ({ section, saved }: WriteFailure) => !section && saved === 'yes';

const TITLES = {
  no: 'Could not save to flash.',
  unconfirmed: 'The logger did not confirm saving to flash.',
  yes: 'The logger saved the whole write.',
};

const APPLIED = { no: 'Applied but not saved', unconfirmed: 'Applied, and perhaps saved', yes: 'Applied and saved' };

export function describeFailure(failure: WriteFailure): Note {
  const { section, reason, applied, isPartial, isCutOff, saved } = failure;
  const [safe, others] = partition(
    applied,
    (title) => saved === 'yes' || SECTIONS.some((each) => each.title === title && each.savesItself),
  );
  const isInDoubt = isCutOff && saved === 'no';
  const outcome = compact([
    others.length &&
      `${isInDoubt ? 'Sent, and forgotten if the logger lost power' : APPLIED[saved]}: ${listed(others)}.`,
    safe.length && `${APPLIED.yes}: ${listed(safe)}.`,
    section && isPartial && `Part of ${section} may have been applied.`,
    section && !leftItsMark(failure) && 'The logger has none of the changes.',
  ]);
  return {
    title: section ? `Could not write ${section}.` : TITLES[saved],
    detail: compact([reason, ...outcome]).join(' '),
  };
}

export class WriteError extends UserError {
  readonly failure: WriteFailure;

  constructor(failure: WriteFailure) {
    super(Object.values(describeFailure(failure)).join(' '));
    this.failure = failure;
  }
}
