import { labelsOf, relabelSession, type Labels } from '@rtd/core/engine/editing/relabel';
import type { Session } from '@rtd/core/sessions/session';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useStored } from '../state/stored';
import { DraftSheet } from '../ui/DraftSheet';
import { Progress } from '../ui/Progress';
import { useJob } from '../ui/useJob';
import { WhoseFields } from './WhoseFields';

export const useLabels = (session: Session) =>
  useStored({
    queryKey: ['labels', session.id],
    read: (storage) => labelsOf(storage, session.id),
    follows: ({ owner }) => owner === session.id,
  }).data;

function fixedBecause({ status, source }: Session) {
  if (source === 'simulated') return 'The sample is nobody’s.';
  return status === 'recording' ? 'Its car can be changed once it has ended.' : undefined;
}

export function WhoseSheet({ session, labels, onClose }: { session: Session; labels: Labels; onClose(): void }) {
  const cockpit = useCockpit();
  const { progress, run } = useJob();
  const [initial] = useState(labels);
  const [draft, setDraft] = useState(initial);
  return (
    <DraftSheet
      title="Car, drivers and conditions"
      pinned={progress && progress.fraction > 0 && <Progress label="Timing it again" {...progress} />}
      isChanged={!isEqual(draft, initial)}
      canSave={!progress}
      onSave={() => run((job) => relabelSession(cockpit, session.id, draft, job))}
      onClose={onClose}
    >
      <WhoseFields value={draft} fixedBecause={fixedBecause(session)} onChange={setDraft} />
    </DraftSheet>
  );
}
