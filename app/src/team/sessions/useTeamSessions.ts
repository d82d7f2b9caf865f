import type { Session } from '@rtd/core/sessions/session';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useLive } from '../../state/live';

/** One that a team's server has. */
export interface RemoteSession {
  teamKey: string;
  session: Session;
  bytes: number;
  hasSamples: boolean;
}

const NONE: Session[] = [];

/** This device's sessions with those that are only in a team's library, newest first. `remote` has the second kind. */
export function useWithTeamSessions(here: readonly Session[] = NONE) {
  const keys = useLive(({ teamLibrary }) => teamLibrary.teams.map(({ key }) => key), shallowEqual);
  const libraries = useLive(({ teamLibrary }) => teamLibrary.teams.map(({ sessions }) => sessions), shallowEqual);
  return useMemo(() => {
    const remote = new Map<string, RemoteSession>();
    libraries.forEach((library, index) => {
      for (const [id, each] of library) if (each.standing === 'held') remote.set(id, { ...each, teamKey: keys[index] });
    });
    for (const { id } of here) remote.delete(id);
    const all = [...here, ...[...remote.values()].map(({ session }) => session)];
    return { remote, sessions: orderBy(all, ['startedUtcMs', 'updatedUtcMs'], ['desc']) };
  }, [here, keys, libraries]);
}

/** Whether deleting it here would leave it with a team. */
export const useIsWithTeam = (sessionId: string) =>
  useLive(({ teamLibrary }) => teamLibrary.teams.some(({ sessions }) => sessions.get(sessionId)?.standing === 'held'));
