import { isEqual, union, without } from 'es-toolkit';
import { throwIfCancelled, UserError } from '../../base/errors.ts';
import type { ConfigLink } from '../reader.ts';
import { refuseProblems, reviewEdits } from '../review.ts';
import { carryOut, planWrite, type WriteError, type WriteFailure, type WriteProgress } from '../writer.ts';
import { editsOn, heldBefore, putDesk, rebased, type Desk, type DeskNeeds } from './desk.ts';

const CUT_OFF = 'The app closed during the write.';

const changesOn = ({ review }: Desk) => review.map(({ changes }) => changes);

/** Writes the edits or, to `restore`, what the logger held before a write that did not finish. */
export async function writeFromDesk(
  goal: 'edits' | 'restore',
  link: ConfigLink,
  signal: AbortSignal,
  needs: DeskNeeds,
) {
  const { state, archive } = needs;
  const reviewed = state.get().desk!;
  const { logger, header, unfinished } = reviewed;
  if (goal === 'edits') refuseProblems(reviewed.review);

  const now = await link.read();
  const desk = rebased(reviewed, await heldBefore(unfinished, now, archive));
  if (goal === 'edits' && !isEqual(changesOn(desk), changesOn(reviewed))) {
    await putDesk(desk, needs);
    throw new UserError('These settings changed on the logger since they were read. Nothing was sent: look again.');
  }
  const plan = planWrite(logger, now, goal === 'edits' ? desk.draft : desk.held, unfinished?.section);
  const snapshotId =
    unfinished?.snapshotId ?? (await archive.takeSnapshot(logger.unitId, { ...now, ...header }, 'read'));
  const touched = union(
    unfinished?.touched ?? [],
    plan.steps.map(({ section }) => section.key),
  );
  throwIfCancelled(signal);

  // What an earlier try applied is still on the logger, unless it has been switched off since.
  const stillApplied = reviewEdits(desk.held, now, logger.capabilities).map(({ title }) => title);
  function stoppedBy(failure: WriteFailure): Desk {
    const applied = without(union(stillApplied, goal === 'edits' ? failure.applied : []), failure.section ?? '');
    const isPartial = failure.isPartial || stillApplied.includes(failure.section ?? '');
    return { ...desk, unfinished: { ...failure, applied, isPartial, snapshotId, touched } };
  }

  async function onProgress(writing: WriteProgress) {
    const isNextSection = writing.step === 'flash' || writing.section !== state.get().writing?.section;
    state.patch({ writing });
    // Stored ahead of each section, in case the app does not live to see the end.
    const { section, applied } = writing;
    if (isNextSection) await putDesk(stoppedBy({ section, applied, reason: CUT_OFF, isPartial: true }), needs);
  }

  const held = await carryOut(plan, link, { signal, onProgress }).catch(async (error: WriteError) => {
    await putDesk(stoppedBy(error.failure), needs);
    throw error;
  });
  const finished = { ...desk, unfinished: null, lostSetup: null, notes: [] };
  await putDesk(rebased(finished, held, goal === 'edits' ? {} : editsOn(desk)), needs);
  await archive.takeSnapshot(logger.unitId, { ...held, ...header }, 'written');
}
