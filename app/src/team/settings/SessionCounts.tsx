import { stageOf } from '@rtd/core/base/giveWay';
import { countOf } from '@rtd/core/channels/numbers';
import type { TeamSession, TeamState } from '@rtd/core/team/teamState';
import { useCockpit } from '../../state/contexts';
import { allSessions, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Progress } from '../../ui/Progress';
import { useJob } from '../../ui/useJob';

export function SessionCounts({ team }: { team: TeamState }) {
  const { teamLibrary } = useCockpit();
  const { progress, run } = useJob();
  const here = new Set(useStored(allSessions).data?.map(({ id }) => id));
  const idsOf = (isMeant: (each: TeamSession, id: string) => boolean) =>
    [...team.sessions].flatMap(([id, each]) => (isMeant(each, id) ? id : []));
  const held = idsOf(({ standing }) => standing === 'held');
  const absent = idsOf((each, id) => each.standing === 'held' && each.hasSamples && !here.has(id));
  const waiting = idsOf(({ standing }) => standing === 'waiting');
  const expired = idsOf(({ standing }, id) => standing === 'expired' && here.has(id));

  const fetchAll = () =>
    run(async (job) => {
      for (const [done, id] of absent.entries())
        await teamLibrary.team(team.key).fetch(id, stageOf(job, done / absent.length, (done + 1) / absent.length));
    });
  const sendAgain = () => Promise.all(expired.map(teamLibrary.team(team.key).send));

  return (
    <>
      <ListRow
        title={`${countOf(held.length, 'session')} in the library`}
        detail={
          absent.length > 0 ? `${absent.length} not on this device. Analysis fetches each as you open it.` : undefined
        }
        trailing={absent.length > 0 && !progress && <Button label="Fetch all" onPress={fetchAll} />}
      />
      {progress && <Progress label="Fetching" {...progress} />}
      {waiting.length > 0 && <ListRow title={`${countOf(waiting.length, 'session')} still to send`} />}
      {expired.length > 0 && (
        <ListRow
          title={`${countOf(expired.length, 'session')} no longer on the server`}
          detail="It keeps sessions only for a time. This device’s copies stay."
          trailing={<Button label="Send again" onPress={sendAgain} />}
        />
      )}
    </>
  );
}
