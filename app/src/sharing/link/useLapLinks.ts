import { lapLinksOf } from '@rtd/core/sharing/link/lapLinks';
import { compact, uniqBy } from 'es-toolkit';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';

export const NEEDS_TEAM =
  'A link is kept on your team’s server, and this device is not in a team. A team can be just you. A picture or a session file needs none.';

/** For each team that this device is in, through its pit wall or its library. */
export function useLapLinks() {
  const cockpit = useCockpit();
  const onWall = useLive(({ wall }) => wall.team);
  const hasLibrary = useLive(({ teamLibrary }) => teamLibrary.teams.length) > 0;
  const members = compact([
    onWall && { ...onWall, ...cockpit.wall.credentials() },
    ...(hasLibrary ? cockpit.teamLibrary.credentials() : []),
  ]);
  const teams = members.map((member) => ({
    key: `${member.serverUrl} ${member.teamName}`,
    name: member.teamName,
    links: lapLinksOf(cockpit, member),
  }));
  return uniqBy(teams, ({ key }) => key);
}

export type TeamLinks = ReturnType<typeof useLapLinks>[number];
