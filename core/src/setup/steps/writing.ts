import { isEqual, pick, union, without } from 'es-toolkit';
import { throwIfCancelled, UserError } from '../../base/errors.ts';
import type { Stream } from '../../logger/stream.ts';
import { factorsIn, finerFactorsIn, withExactFactors, withFactors } from '../can/factors.ts';
import { hasUnsaved, leftItsMark, type WriteError, type WriteFailure } from '../failure.ts';
import type { ConfigLink } from '../reader.ts';
import { refuseProblems } from '../review.ts';
import { carryOut, stepsBetween, type WriteProgress } from '../writer.ts';
import { keepEdits, takenBack, withDraft, type OpenSetup, type StepNeeds } from './openSetup.ts';
import { catchingUp } from './reading.ts';

const APP_CLOSED = { reason: 'The app closed during the write.', isCutOff: false, isPartial: true };

const changesOn = ({ review }: OpenSetup) => review.map(({ changes }) => changes);

/** Writes the edits or, to `restore`, what the logger held before a write that did not finish. */
export async function writeToLogger(
  goal: 'edits' | 'restore',
  link: ConfigLink & Stream,
  signal: AbortSignal,
  needs: StepNeeds,
) {
  const { state, archive, clock } = needs;
  const reviewed = state.get().opened!;
  const { logger, header } = reviewed;
  if (goal === 'edits') refuseProblems(reviewed.review);

  const { now, before, catchUp } = await catchingUp(reviewed, await link.read(), link, needs);
  const opened = catchUp(reviewed);
  const isAsReviewed = isEqual(changesOn(opened), changesOn(reviewed));
  if (goal === 'edits' && !(isAsReviewed && opened.review.every(({ problems }) => problems.length === 0))) {
    await keepEdits(opened, needs);
    throw new UserError('These settings changed on the logger since they were read. Nothing was sent: look again.');
  }

  const { unfinished, draft } = opened;
  // A factor that has been typed in full was on the logger before, too.
  const wanted =
    goal === 'edits'
      ? draft
      : withExactFactors(takenBack(unfinished, now, before), [...finerFactorsIn(draft), ...opened.factors]);
  const steps = stepsBetween(logger, now, wanted, unfinished?.isPartial ? unfinished.section : undefined);
  const sent = steps.map(({ section }) => section.key);
  /** An earlier try that is still on the logger. */
  const earlier = unfinished && (goal === 'restore' ? leftItsMark : hasUnsaved)(unfinished) ? unfinished : null;
  const snapshotId = earlier?.snapshotId ?? (await archive.takeSnapshot(logger.unitId, { ...now, ...header }, 'read'));
  const attempt = { snapshotId, touched: union(earlier?.touched ?? [], sent), utcMs: clock.utcMs() };
  throwIfCancelled(signal);

  function stoppedBy(failure: WriteFailure): OpenSetup {
    const { section = '' } = failure;
    const reached = [...(earlier?.applied ?? []), ...(earlier?.isPartial && earlier.section ? [earlier.section] : [])];
    const applied = without(union(reached, goal === 'edits' ? failure.applied : []), section);
    const isPartial = failure.isPartial || reached.includes(section);
    return { ...opened, unfinished: { ...failure, ...attempt, applied, isPartial } };
  }

  async function onProgress(writing: WriteProgress) {
    const { step, section, applied } = writing;
    const isNextSection = step === 'flash' || section !== state.get().writing?.section;
    state.patch({ writing });
    // Stored ahead of each section, in case the app does not live to see the end.
    const saved = step === 'flash' ? 'unconfirmed' : 'no';
    if (isNextSection) await keepEdits(stoppedBy({ ...APP_CLOSED, section, applied, saved }), needs);
  }

  const held = await link.withoutSamples(() =>
    carryOut({ logger, held: now, wanted, steps }, link, { signal, onProgress }).catch(async (error: WriteError) => {
      await keepEdits(stoppedBy(error.failure), needs);
      throw error;
    }),
  );
  const factors = withFactors(opened.factors, factorsIn(pick(held, sent)));
  const finished = { ...opened, held, factors, unfinished: null, lostSetup: null, notes: [] };
  await keepEdits(
    goal === 'edits' ? withDraft({ ...finished, onceHeld: [] }, held) : withDraft(finished, draft),
    needs,
  );
  await archive.takeSnapshot(logger.unitId, { ...held, ...header }, 'written');
}
