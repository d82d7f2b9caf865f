import { titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Progress } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import type { useJob } from '../ui/useJob';

export interface Sharing {
  session: Session;
  laps: readonly Lap[];
  /** The laps that are chosen to begin with, the one in view first. */
  lapNumbers: readonly number[];
  onClose(): void;
}

interface ShareFrameProps extends Pick<Sharing, 'session' | 'onClose'> {
  title: string;
  action: ComponentProps<typeof Button>;
  progress?: ReturnType<typeof useJob>['progress'];
  scroll?: boolean;
  children: ReactNode;
}

/** The sheet of one way to share. Its button gives way to the progress, and closing it cancels. */
export function ShareFrame({ session, action, progress, onClose, ...sheet }: ShareFrameProps) {
  function close() {
    progress?.onCancel();
    onClose();
  }
  const footer = progress ? (
    <Stack fill>
      <Progress label="Preparing" {...progress} />
    </Stack>
  ) : (
    <Button kind="filled" fill {...action} />
  );
  return <Sheet {...sheet} subtitle={titleOf(session)} footer={footer} onClose={close} />;
}
