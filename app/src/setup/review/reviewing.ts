import { WriteError } from '@rtd/core/setup/failure';
import { countChanges, needsRestart } from '@rtd/core/setup/review';
import { useDispatch } from 'react-redux';
import { useCockpit } from '../../state/contexts';
import { defineShared } from '../../state/shared';

export const isReviewing = defineShared('isReviewingSetup', false);

/** The write that has just succeeded, while the review is still open. */
export const lastWrite = defineShared<{ changes: number; needsRestart: boolean } | null>('lastSetupWrite', null);

/** The open setup holds a failed write, and FailureNotice shows it. */
export function leaveToNotice(error: unknown) {
  if (!(error instanceof WriteError)) throw error;
}

export function useReview() {
  const { setup } = useCockpit();
  const dispatch = useDispatch();

  function openReview() {
    dispatch(lastWrite.set(null));
    dispatch(isReviewing.set(true));
  }

  async function writeEdits() {
    const { review } = setup.state.get().opened!;
    const outcome = { changes: countChanges(review), needsRestart: needsRestart(review) };
    openReview();
    await setup.write().then(() => dispatch(lastWrite.set(outcome)), leaveToNotice);
  }

  return { openReview, closeReview: () => dispatch(isReviewing.set(false)), writeEdits };
}
