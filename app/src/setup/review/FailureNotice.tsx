import { describeFailure, gotThrough, hasUnsaved, leftItsMark } from '@rtd/core/setup/failure';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenSetup } from '../opened/useOpenSetup';
import { leaveToNotice, useReview } from './reviewing';

const UNREAD = { title: 'A write did not finish.', detail: 'What the logger kept of it shows once it is read again.' };

export function FailureNotice() {
  const { toast } = useToasts();
  const { openReview, closeReview, writeEdits } = useReview();
  const { setup } = useCockpit();
  const { unfinished, review } = useOpenSetup();
  const isCurrent = useLive((state) => state.setup.isCurrent);
  const isWriting = useLive((state) => state.setup.writing !== null);
  if (!unfinished || isWriting) return null;

  function restore() {
    openReview();
    return setup.restore().then(() => toast('The logger is as it was before the write.'), leaveToNotice);
  }

  function accept() {
    setup.acceptWrite();
    closeReview();
  }

  const restoring = leftItsMark(unfinished) && <Button label="Restore" disabled={!isCurrent} onPress={restore} />;
  if (gotThrough(unfinished) && isCurrent) {
    return (
      <Notice tone="good" {...describeFailure(unfinished)}>
        {restoring}
        <Button label="Keep it" onPress={accept} />
      </Notice>
    );
  }
  const { title, detail } = isCurrent ? describeFailure(unfinished) : UNREAD;
  return (
    <Notice tone="bad" title={title} detail={review.length ? `${detail} Your edits are kept.` : detail}>
      {restoring}
      {review.length > 0 && <Button label="Retry" disabled={!isCurrent} onPress={writeEdits} />}
      {review.length === 0 && isCurrent && !hasUnsaved(unfinished) && <Button label="Dismiss" onPress={accept} />}
    </Notice>
  );
}
