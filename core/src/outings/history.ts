import { sortBy } from 'es-toolkit';
import { isUndated } from '../sessions/dating.ts';
import type { Session } from '../sessions/session.ts';

export const sessionsOfCar = (carId: string, all: readonly Session[]) =>
  all.filter((session) => session.whose === 'own' && session.carId === carId);

/** The car's sessions that have a place in time, oldest first. */
export const historyOfCar = (carId: string, all: readonly Session[]) =>
  sortBy(
    sessionsOfCar(carId, all).filter((session) => !isUndated(session)),
    ['startedUtcMs'],
  );

/** What the same car did earlier, oldest first. Nothing is known to come before an undated session, or someone else's. */
export function sessionsBefore(session: Session, all: readonly Session[]) {
  if (session.whose !== 'own' || isUndated(session)) return [];
  return historyOfCar(session.carId, all).filter(({ startedUtcMs }) => startedUtcMs < session.startedUtcMs);
}

export const utcMsAt = ({ startedUtcMs, startMs }: Session, atMs: number) => startedUtcMs + atMs - startMs;
