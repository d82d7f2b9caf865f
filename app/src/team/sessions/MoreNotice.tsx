import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useFetchAndOpen } from './FetchSheet';

/** For a session that was fetched while it ran, or before all of it had reached the server. */
export function MoreNotice({ sessionId }: { sessionId: string }) {
  const teams = useLive(({ teamLibrary }) => teamLibrary.teams);
  const fetchAndOpen = useFetchAndOpen();
  return teams.map(({ key, sessions }) => {
    const theirs = sessions.get(sessionId);
    return (
      theirs?.standing === 'held' &&
      theirs.lacksSome && (
        <Notice key={key} title="The team has more of this session">
          <Button label="Fetch the rest" onPress={() => fetchAndOpen({ ...theirs, teamKey: key })} />
        </Notice>
      )
    );
  });
}
