import { differsOnlyInStart } from '@rtd/core/sessions/timedCourse';
import { sessionTrack } from '@rtd/core/timing/laps/stored';
import { allSessions, documentsOf, useStored } from '../../state/stored';
import { useTrackChange } from '../../tracks/editor/useTrackChange';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';

/** Offers to time another session of the same track as the open one is timed. */
export function OtherLineNotice({ ownId, otherId }: { ownId: string; otherId: string }) {
  const all = useStored(allSessions).data;
  const track = useStored(documentsOf(sessionTrack, ownId)).data?.[0]?.track;
  const { progress, choose } = useTrackChange(otherId);
  const courses = all?.find(({ id }) => id === otherId)?.courses;
  if (progress) return <Progress label="Timing the session again" {...progress} />;
  if (!track || !courses?.every((course) => differsOnlyInStart(course, track))) return null;
  return (
    <Notice tone="warn" title="That session was timed from another start">
      <Button label="Time it like this one" onPress={() => choose(track)} />
    </Notice>
  );
}
