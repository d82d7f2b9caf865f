import { formatClock } from '@rtd/core/channels/numbers';
import type { Problem } from '@rtd/core/race/plan/plan';
import type { Planned, Planning } from '@rtd/core/race/plan/planning';

/** "1 h 45 min". No plan is good to the second. */
export function formatMinutes(ms: number, toWhole = Math.round) {
  const minutes = toWhole(ms / 60_000);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

const CAUSES = {
  fuel: 'The fuel lasts no longer',
  limit: 'That is the stint limit',
  rest: 'The rest of the race does not fit otherwise',
};

export function wordsFor(problem: Problem) {
  switch (problem.kind) {
    case 'underLeast':
      return `${problem.driver} ends ${formatMinutes(problem.byMs, Math.ceil)} short of their least time.`;
    case 'overMost':
      return `${problem.driver} goes ${formatMinutes(problem.byMs, Math.ceil)} over their most time.`;
    case 'overLimit':
      return `This stint is ${formatClock(problem.byMs)} over the limit.`;
    case 'otherLength':
      return `Stint ${problem.number} is ${formatMinutes(problem.lengthMs)}, not the length asked for. ${CAUSES[problem.cause]}.`;
    case 'otherDriver':
      return `${problem.wished} does not fit in stint ${problem.number}.`;
  }
}

export const NO_PLAN: Record<Exclude<Planning, Planned>['phase'], { title: string; detail: string }> = {
  noLength: { title: 'No race to plan', detail: 'Enter the race length, or start the race clock.' },
  noLimits: { title: 'Nothing says when to stop', detail: 'Enter a stint limit, or the tank size.' },
  awaitsFuel: {
    title: 'The fuel range is not known',
    detail:
      'It needs the tank size, a use per lap and a lap time, measured or expected, and what went in at each stop.',
  },
  impossible: {
    title: 'No plan reaches the flag',
    detail: 'The fuel or the stint limit runs out first, with no room for the stops that it would take.',
  },
  over: { title: 'Time is up', detail: 'There is nothing left to plan.' },
};
