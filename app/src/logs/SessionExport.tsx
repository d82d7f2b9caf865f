import { titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import { sessionTrack } from '@rtd/core/timing/laps/stored';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useHidesTimes, useLaps } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { documentsOf, useStored } from '../state/stored';
import { Button, IconButton } from '../ui/Button';
import { useWindowClass } from '../ui/useWindowClass';
import { ExportSheet } from './ExportSheet';

export function SessionExport({ session, onClose }: { session: Session; onClose(): void }) {
  const { reader } = useCockpit().math;
  const timedTrack = useStored(documentsOf(sessionTrack, session.id)).data?.[0];
  const { data: laps } = useLaps(session.id);
  const hidesTimes = useHidesTimes(session);
  return (
    laps && (
      <ExportSheet
        {...{ reader, session, timedTrack, onClose }}
        laps={hidesTimes ? [] : laps}
        title={titleOf(session)}
      />
    )
  );
}

export function ExportButton({ session }: { session: Session }) {
  const [isOpen, setOpen] = useState(false);
  const button = { label: 'Export', icon: Share, onPress: () => setOpen(true) };
  return (
    <>
      {useWindowClass().size === 'wide' ? <Button {...button} /> : <IconButton tone="text" {...button} />}
      {isOpen && <SessionExport session={session} onClose={() => setOpen(false)} />}
    </>
  );
}
