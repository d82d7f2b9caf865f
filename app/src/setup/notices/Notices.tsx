import { isFirmwareBefore, MINIMUM_FIRMWARE } from '@rtd/core/logger/identity';
import { bitOrderWarning } from '@rtd/core/setup/files/olderFiles';
import { sourceOf } from '@rtd/core/setup/files/rcp';
import { pendingCollection } from '@rtd/core/setup/steps/archive';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { documentsOf, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Notice } from '../../ui/Notice';
import { useOpenSetup, useIsConnected } from '../opened/useOpenSetup';
import { FailureNotice } from '../review/FailureNotice';
import { MissingPasswords } from '../review/MissingPasswords';
import { isReviewing, useReview } from '../review/reviewing';

/** What the user must know on any page of Setup. */
export function Notices() {
  const { openReview } = useReview();
  const { setup } = useCockpit();
  const { logger, held, lostSetup, notes } = useOpenSetup();
  const readError = useLive((state) => state.setup.readError);
  const storeError = useLive((state) => state.setup.storeError);
  const isReviewOpen = useLive(isReviewing.get);
  const bitOrder = bitOrderWarning(held, logger.firmware);
  return (
    <>
      {!isReviewOpen && <FailureNotice />}
      {!useIsConnected() && (
        <Notice title={`${logger.model} is not connected.`} detail="Edits are kept until it is back." />
      )}
      {readError && (
        <Notice tone="bad" title="Could not read the logger." detail={readError}>
          <Button label="Try again" onPress={setup.readAgain} />
        </Notice>
      )}
      {storeError && (
        <Notice
          tone="bad"
          title="Your edits could not be stored."
          detail={`Save them to a file before closing the app. ${storeError}`}
        />
      )}
      {isFirmwareBefore(logger.firmware) && (
        <Notice
          tone="warn"
          title={`Read-only: update the firmware to ${MINIMUM_FIRMWARE} or later.`}
          detail={`This logger runs ${logger.firmware}. Updating erases its settings, so Save them first.`}
        />
      )}
      {bitOrder && <Notice tone="warn" title="Some CAN values may be wrong." detail={bitOrder} />}
      {lostSetup && (
        <Notice
          tone="warn"
          title="This logger's setup has changed with its firmware."
          detail={`Updates erase the settings. Its last backup, from ${lostSetup.firmware}, can be put back.`}
        >
          <Button kind="plain" label="Keep as it is" onPress={setup.declineLostSetup} />
          <Button label="Show differences" onPress={() => setup.loadSnapshot(lostSetup.id).then(openReview)} />
        </Notice>
      )}
      {notes.length > 0 && !isReviewOpen && (
        <Notice title="Adapted to this logger." detail={notes.join('\n')}>
          <Button kind="plain" label="Dismiss" onPress={setup.dismissNotes} />
        </Notice>
      )}
      {!isReviewOpen && <MissingPasswords />}
      <OtherEdits />
    </>
  );
}

function OtherEdits() {
  const { openReview } = useReview();
  const { setup } = useCockpit();
  const { logger } = useOpenSetup();
  const others = useStored(documentsOf(pendingCollection)).data?.filter(({ unitId }) => unitId !== logger.unitId);
  return others?.map(({ unitId, setup: edits }) => (
    <Notice
      key={unitId}
      title="You have edits for another logger."
      detail={`They are kept for that ${sourceOf(edits).model}, and go to this one only if you ask.`}
    >
      <ConfirmButton
        label="Discard them"
        title="Discard those edits?"
        detail="They were never saved to that logger."
        action="Discard edits"
        onConfirm={() => setup.discardEditsFor(unitId)}
      />
      <Button label="Use them here" onPress={() => setup.takeOverEdits(unitId).then(openReview)} />
    </Notice>
  ));
}
