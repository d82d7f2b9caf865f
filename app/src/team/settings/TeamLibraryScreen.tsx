import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Toggle } from '../../ui/Toggle';
import { JoinPanel } from './JoinPanel';
import { TeamPanels } from './TeamPanels';

export function TeamLibraryScreen() {
  const { teamLibrary } = useCockpit();
  const teams = useLive((state) => state.teamLibrary.teams);
  return (
    <Screen title="Team library" subtitle="Your sessions on every device of the team" narrow>
      {teams.length > 0 && (
        <Panel>
          <Toggle
            label="Sync with the team"
            help="Turn it off to save mobile data. Nothing is lost meanwhile."
            value={teams[0].phase !== 'paused'}
            onChange={teamLibrary.setOn}
          />
        </Panel>
      )}
      {teams.map((team) => (
        <TeamPanels key={team.key} team={team} />
      ))}
      <JoinPanel teams={teams} />
    </Screen>
  );
}
