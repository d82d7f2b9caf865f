import { countOf } from '@rtd/core/channels/numbers';
import { countChanges, effectsOf } from '@rtd/core/setup/review';
import type { WriteProgress } from '@rtd/core/setup/writer';
import Info from 'lucide-react-native/icons/info';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useIsConnected, useOpenSetup } from './opened/useOpenSetup';
import { pageOf, type SetupPage } from './pages';
import { FailureNotice } from './review/FailureNotice';
import { MissingPasswords } from './review/MissingPasswords';
import { RevertButton } from './review/RevertButton';
import { lastWrite, useReview } from './review/reviewing';
import { SectionChanges } from './review/SectionChanges';
import { WriteSteps } from './review/WriteSteps';

export function ReviewSheet({ onOpenPage }: { onOpenPage(page: SetupPage): void }) {
  const writing = useLive((state) => state.setup.writing);
  const written = useLive(lastWrite.get);
  if (written) return <Written {...written} />;
  return writing ? <Writing {...writing} /> : <Review onOpenPage={onOpenPage} />;
}

function Review({ onOpenPage }: { onOpenPage(page: SetupPage): void }) {
  const { closeReview, writeEdits } = useReview();
  const { review, notes, unfinished } = useOpenSetup();
  const isCurrent = useLive((state) => state.setup.isCurrent);
  const readError = useLive((state) => state.setup.readError);
  const isMoving = useLive((state) => state.feed.isMoving);
  const isConnected = useIsConnected();
  const changes = countOf(countChanges(review), 'change');
  const isSound = review.every(({ problems }) => problems.length === 0);
  const leading = (
    <>
      <FailureNotice />
      {isConnected && readError && <Notice tone="bad" title="Could not read the logger." detail={readError} />}
      {!isConnected && (
        <Notice tone="warn" title="The logger is not connected." detail="You can write once it is back." />
      )}
      {notes.length > 0 && <Notice title="Adapted to this logger." detail={notes.join('\n')} />}
      <MissingPasswords />
    </>
  );
  if (review.length === 0) {
    return (
      <Sheet
        title="No changes"
        subtitle={
          unfinished
            ? undefined
            : isCurrent
              ? 'The logger already has this setup.'
              : 'The logger had this setup when it was last read.'
        }
        onClose={closeReview}
      >
        {leading}
      </Sheet>
    );
  }

  function fix(key: string) {
    closeReview();
    onOpenPage(pageOf(key));
  }

  return (
    <Sheet
      title={`Review ${changes}`}
      subtitle={unfinished ? undefined : 'Nothing has been sent to the logger yet.'}
      onClose={closeReview}
      footer={
        <>
          <RevertButton label="Revert all" />
          <Button
            kind="filled"
            label={`Write ${changes}`}
            fill
            disabled={!isSound || !isCurrent}
            onPress={writeEdits}
          />
        </>
      }
    >
      {isMoving && (
        <Notice
          tone="warn"
          title="The car is moving."
          detail="Its alarms and gauges go blind during the write, and CAN channels for a few seconds more."
        />
      )}
      {leading}
      {review.map((section) => (
        <SectionChanges
          key={section.key}
          review={section}
          icon={pageOf(section.key).icon}
          onFix={() => fix(section.key)}
        />
      ))}
      <Text kind="label">What Write does</Text>
      <WriteSteps />
      <Stack gap={0}>
        {effectsOf(review).map((effect) => (
          <ListRow key={effect.title} icon={Info} {...effect} />
        ))}
      </Stack>
      <Text kind="small" align="center">
        The current setup stays in Backups.
      </Text>
    </Sheet>
  );
}

const DOING = { backUp: 'Backing up', send: 'Sending', readBack: 'Reading back', flash: 'Saving to flash' };

function Writing({ step, section = '', fraction }: WriteProgress) {
  const { closeReview } = useReview();
  const { setup } = useCockpit();
  return (
    <Sheet title="Writing" subtitle="Keep the logger switched on." onClose={closeReview}>
      <WriteSteps reached={step} />
      <Progress label={`${DOING[step]} ${section}`} fraction={fraction} onCancel={setup.cancelWrite} />
    </Sheet>
  );
}

function Written({ changes, needsRestart }: { changes: number; needsRestart: boolean }) {
  const { closeReview } = useReview();
  const { connection } = useCockpit();
  const restart = () => connection.send('sysReset', { loader: 0, delay: 0 }).then(closeReview);
  return (
    <Sheet
      title={`${countOf(changes, 'change')} written`}
      subtitle="Read back from the logger, and saved to its flash."
      onClose={closeReview}
      footer={<Button kind="filled" label="Done" fill onPress={closeReview} />}
    >
      <WriteSteps reached="done" />
      {needsRestart && (
        <Notice title="Some of it waits for a restart." detail="Values and logging stop for a few seconds.">
          <Button label="Restart the logger" onPress={restart} />
        </Notice>
      )}
    </Sheet>
  );
}
