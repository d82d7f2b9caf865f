import { describeFailure } from '@rtd/core/setup/writer';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenSetup } from '../opened/useOpenSetup';
import { leaveToNotice, useReview } from './reviewing';

export function FailureNotice() {
  const { toast } = useToasts();
  const { openReview, writeEdits } = useReview();
  const { setup } = useCockpit();
  const { unfinished, review } = useOpenSetup();
  const isCurrent = useLive((state) => state.setup.isCurrent);
  const isWriting = useLive((state) => state.setup.writing !== null);
  if (!unfinished || isWriting) return null;

  function restore() {
    openReview();
    return setup.restore().then(() => toast('The logger is as it was before the write.'), leaveToNotice);
  }

  const { title, detail } = describeFailure(unfinished);
  return (
    <Notice tone="bad" title={title} detail={review.length ? `${detail} Your edits are kept.` : detail}>
      <Button label="Restore" disabled={!isCurrent} onPress={restore} />
      {review.length > 0 && <Button label="Retry" disabled={!isCurrent} onPress={writeEdits} />}
    </Notice>
  );
}
