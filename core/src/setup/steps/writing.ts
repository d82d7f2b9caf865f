import { isEqual, union, without } from 'es-toolkit';
import { throwIfCancelled, UserError } from '../../base/errors.ts';
import type { ConfigLink } from '../reader.ts';
import { refuseProblems, reviewEdits } from '../review.ts';
import { carryOut, planWrite, type WriteError, type WriteFailure, type WriteProgress } from '../writer.ts';
import { editsOn, heldBefore, keepEdits, rebased, type OpenSetup, type StepNeeds } from './openSetup.ts';

const CUT_OFF = 'The app closed during the write.';

const changesOn = ({ review }: OpenSetup) => review.map(({ changes }) => changes);

/** Writes the edits or, to `restore`, what the logger held before a write that did not finish. */
export async function writeToLogger(
  goal: 'edits' | 'restore',
  link: ConfigLink,
  signal: AbortSignal,
  needs: StepNeeds,
) {
  const { state, archive } = needs;
  const reviewed = state.get().opened!;
  const { logger, header, unfinished } = reviewed;
  if (goal === 'edits') refuseProblems(reviewed.review);

  const now = await link.read();
  const opened = rebased(reviewed, await heldBefore(unfinished, now, archive));
  if (goal === 'edits' && !isEqual(changesOn(opened), changesOn(reviewed))) {
    await keepEdits(opened, needs);
    throw new UserError('These settings changed on the logger since they were read. Nothing was sent: look again.');
  }
  const plan = planWrite(logger, now, goal === 'edits' ? opened.draft : opened.held, unfinished?.section);
  const snapshotId =
    unfinished?.snapshotId ?? (await archive.takeSnapshot(logger.unitId, { ...now, ...header }, 'read'));
  const touched = union(
    unfinished?.touched ?? [],
    plan.steps.map(({ section }) => section.key),
  );
  throwIfCancelled(signal);

  // What an earlier try applied is still on the logger, unless it has been switched off since.
  const stillApplied = reviewEdits(opened.held, now, logger.capabilities).map(({ title }) => title);
  function stoppedBy(failure: WriteFailure): OpenSetup {
    const applied = without(union(stillApplied, goal === 'edits' ? failure.applied : []), failure.section ?? '');
    const isPartial = failure.isPartial || stillApplied.includes(failure.section ?? '');
    return { ...opened, unfinished: { ...failure, applied, isPartial, snapshotId, touched } };
  }

  async function onProgress(writing: WriteProgress) {
    const isNextSection = writing.step === 'flash' || writing.section !== state.get().writing?.section;
    state.patch({ writing });
    // Stored ahead of each section, in case the app does not live to see the end.
    const { section, applied } = writing;
    if (isNextSection) await keepEdits(stoppedBy({ section, applied, reason: CUT_OFF, isPartial: true }), needs);
  }

  const held = await carryOut(plan, link, { signal, onProgress }).catch(async (error: WriteError) => {
    await keepEdits(stoppedBy(error.failure), needs);
    throw error;
  });
  const finished = { ...opened, unfinished: null, lostSetup: null, notes: [] };
  await keepEdits(rebased(finished, held, goal === 'edits' ? {} : editsOn(opened)), needs);
  await archive.takeSnapshot(logger.unitId, { ...held, ...header }, 'written');
}
