import { watched } from '@rtd/core/base/watched';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { countChanges, needsRestart } from '@rtd/core/setup/review';
import { WriteError } from '@rtd/core/setup/writer';

export const isReviewing = watched(false);

/** The write that has just succeeded, while the review is still open. */
export const lastWrite = watched<{ changes: number; needsRestart: boolean } | null>(null);

export function openReview() {
  lastWrite.set(null);
  isReviewing.set(true);
}

export const closeReview = () => isReviewing.set(false);

/** The open setup holds a failed write, and FailureNotice shows it. */
export function leaveToNotice(error: unknown) {
  if (!(error instanceof WriteError)) throw error;
}

export async function writeEdits(setup: Cockpit['setup']) {
  const { review } = setup.state.get().opened!;
  const outcome = { changes: countChanges(review), needsRestart: needsRestart(review) };
  openReview();
  await setup.write().then(() => lastWrite.set(outcome), leaveToNotice);
}
