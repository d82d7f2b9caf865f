import { isMistimed, timeAgain, timedWith } from '@rtd/core/engine/editing/timedWith';
import { useCockpit } from '../state/contexts';
import { useStored, writesToShelf } from '../state/stored';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { useJob } from '../ui/useJob';

/** For a session whose re-timing after a correction was cancelled or cut short, or that came from another device. */
export function MistimedNotice({ sessionId }: { sessionId: string }) {
  const cockpit = useCockpit();
  const { progress, run } = useJob();
  const { data: isWrong } = useStored({
    queryKey: ['mistimed', sessionId],
    read: (storage) => isMistimed(storage, sessionId),
    follows: writesToShelf(timedWith, sessionId),
  });
  if (progress) return <Progress label="Timing it again" {...progress} />;
  if (!isWrong) return null;
  return (
    <Notice
      tone="warn"
      title="Its laps and stops may be wrong"
      detail="They were found before its speed or position was corrected."
    >
      <Button label="Time it again" onPress={() => run((job) => timeAgain(cockpit, job, [sessionId]))} />
    </Notice>
  );
}
