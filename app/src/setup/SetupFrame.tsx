import { useIsFocused } from '@react-navigation/native';
import { countChanges } from '@rtd/core/setup/review';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, type ReactNode } from 'react';
import { useConnectionSheet } from '../sources/ConnectionSheet';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { hasLogger } from '../state/sources';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState, Failure } from '../ui/EmptyState';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/stacks';
import { useWindowClass } from '../ui/useWindowClass';
import { FileActions } from './FileActions';
import { useIsConnected } from './opened/useOpenSetup';
import type { SetupPage } from './pages';
import { useBringOver } from './presets/vendorApp/useBringOver';
import { RevertButton } from './review/RevertButton';
import { isReviewing, useReview } from './review/reviewing';
import { ReviewSheet } from './ReviewSheet';

interface SetupFrameProps {
  title: string;
  hasFileActions?: boolean;
  onOpenPage(page: SetupPage): void;
  children: ReactNode;
}

/** Reads the logger when it comes into view, and keeps Write and Revert at hand while there are edits. */
export function SetupFrame({ title, hasFileActions, onOpenPage, children }: SetupFrameProps) {
  const { toastFailure } = useToasts();
  const { openReview } = useReview();
  const { setup } = useCockpit();
  const { size, isShort } = useWindowClass();
  const isFocused = useIsFocused();
  const isReviewOpen = useLive(isReviewing.get);
  const logger = useLive(({ connection }) => connection.logger);
  const isWriting = useLive((state) => state.setup.writing !== null);
  const opened = useLive((state) => state.setup.opened);
  const changes = countChanges(opened?.review ?? []);

  useEffect(() => {
    if (isFocused && !isWriting) setup.open().catch(toastFailure);
  }, [setup, isFocused, isWriting, logger, toastFailure]);

  const isCompact = size === 'compact' && !isShort;
  const writeButtons = changes > 0 && (
    <>
      <RevertButton label="Revert" />
      <Button kind="filled" label="Write" fill={isCompact} style={{ minWidth: 112 }} onPress={openReview} />
    </>
  );
  return (
    <Screen
      title={title}
      scroll={false}
      chip={changes > 0 && <Chip tone="warn" label={`${changes} unsaved`} />}
      actions={
        <>
          {opened && hasFileActions && <FileActions />}
          {!isCompact && writeButtons}
        </>
      }
      footer={isCompact && writeButtons}
    >
      {opened ? children : <NothingOpen />}
      {opened && isFocused && isReviewOpen && <ReviewSheet onOpenPage={onOpenPage} />}
    </Screen>
  );
}

function NothingOpen() {
  const { openConnectionSheet } = useConnectionSheet();
  const { setup } = useCockpit();
  const { reading, readError } = useLive((state) => state.setup);
  const { pickFile, sheet } = useBringOver();
  const isConnected = useIsConnected();
  if (!useLive(hasLogger)) {
    return (
      <EmptyState
        icon={Unplug}
        title="Setup is for a RaceCapture logger"
        detail="It changes the settings inside one. This car has none, and nothing else needs setting up here."
      >
        <Button label="Change what is in the car" onPress={openConnectionSheet} />
      </EmptyState>
    );
  }
  if (!isConnected) {
    return (
      <EmptyState
        icon={Unplug}
        title="No logger yet"
        detail="Connect one to see its settings. After that you can edit them without it."
      >
        <Button kind="filled" label="Find a logger" onPress={openConnectionSheet} />
        <Button label="Bring screens from the maker’s app" onPress={pickFile} />
        {sheet}
      </EmptyState>
    );
  }
  if (readError) return <Failure title="Could not read the logger" error={readError} onRetry={setup.readAgain} />;
  return (
    <Stack fill justify="center" style={{ width: '100%', maxWidth: 420, alignSelf: 'center' }}>
      <Progress label="Reading the logger" fraction={reading ?? 0} />
    </Stack>
  );
}
