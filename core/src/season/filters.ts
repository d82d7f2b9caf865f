import { compact, uniq } from 'es-toolkit';
import { trackNameOf } from '../analysis/sessionList.ts';
import { isUndated } from '../sessions/dating.ts';
import { CONDITION_NAMES, WHOSE_NAMES } from '../sessions/details.ts';
import type { Session } from '../sessions/session.ts';
import type { TyresRun } from './tyreSets.ts';

export type Facet = 'Track' | 'Car' | 'Driver' | 'Tyres' | 'Conditions' | 'Year' | 'Whose';
export type Filter = Partial<Record<Facet, string>>;

export interface Known {
  carNameOf(session: Session): string;
  tyres: TyresRun;
}

/** Each gives the names under which a session is found. */
const FACETS: Record<Facet, (session: Session, known: Known) => string[]> = {
  Track: (session) => [trackNameOf(session)],
  Car: (session, { carNameOf }) => compact([carNameOf(session)]),
  Driver: ({ drivers }) => drivers.map(({ name }) => name),
  Tyres: ({ id }, { tyres }) => compact(tyres.get(id) ?? []),
  Conditions: ({ conditions }) => [CONDITION_NAMES[conditions]],
  Year: (session) => [isUndated(session) ? 'Undated' : String(new Date(session.startedUtcMs).getFullYear())],
  Whose: ({ whose }) => [WHOSE_NAMES[whose]],
};

const FACET_NAMES = Object.keys(FACETS) as Facet[];

export const filterSessions = <T extends Session>(sessions: readonly T[], filter: Filter, known: Known) =>
  sessions.filter((session) =>
    FACET_NAMES.every((facet) => filter[facet] === undefined || FACETS[facet](session, known).includes(filter[facet])),
  );

/** The facets that are in use or would narrow the list, each with how many sessions its names would leave. */
export function choicesFor(sessions: readonly Session[], filter: Filter, known: Known) {
  return FACET_NAMES.flatMap((facet) => {
    const others = filterSessions(sessions, { ...filter, [facet]: undefined }, known);
    const counts = new Map<string, number>();
    for (const session of others) {
      for (const name of uniq(FACETS[facet](session, known))) counts.set(name, (counts.get(name) ?? 0) + 1);
    }
    const narrows = [...counts.values()].some((count) => count < others.length);
    return narrows || filter[facet] !== undefined ? { facet, counts: [...counts] } : [];
  });
}
