import { titleOf } from '@rtd/core/analysis/sessionList';
import { carNameOf } from '@rtd/core/sessions/cars';
import type { Session } from '@rtd/core/sessions/session';
import { sessionTrack } from '@rtd/core/timing/laps/stored';
import FileOutput from 'lucide-react-native/icons/file-output';
import { useState } from 'react';
import { useGarage } from '../garage/useGarage';
import { useHidesTimes, useLaps } from '../sessions/useSession';
import { FileSheet } from '../sharing/file/FileSheet';
import { useCockpit } from '../state/contexts';
import { documentsOf, useStored } from '../state/stored';
import { bestLapNumbers } from '../timing/laps/LapChoices';
import { Button, IconButton } from '../ui/Button';
import { useWindowClass } from '../ui/useWindowClass';
import { ExportSheet } from './ExportSheet';

export function SessionExport({ session, onClose }: { session: Session; onClose(): void }) {
  const { reader } = useCockpit().math;
  const timedTrack = useStored(documentsOf(sessionTrack, session.id)).data?.[0];
  const { data: timed } = useLaps(session.id);
  const laps = useHidesTimes(session) ? [] : timed;
  const { all } = useGarage();
  const [wantsFile, setWantsFile] = useState(false);
  if (!laps) return null;
  if (wantsFile) return <FileSheet {...{ session, laps, onClose }} lapNumbers={bestLapNumbers(laps)} />;
  return (
    <ExportSheet
      {...{ reader, session, timedTrack, laps, onClose }}
      title={titleOf(session)}
      carName={carNameOf(session, all)}
      onSessionFile={() => setWantsFile(true)}
    />
  );
}

export function ExportButton({ session }: { session: Session }) {
  const [isOpen, setOpen] = useState(false);
  const button = { label: 'Export', icon: FileOutput, onPress: () => setOpen(true) };
  return (
    <>
      {useWindowClass().size === 'wide' ? <Button {...button} /> : <IconButton tone="text" {...button} />}
      {isOpen && <SessionExport session={session} onClose={() => setOpen(false)} />}
    </>
  );
}
