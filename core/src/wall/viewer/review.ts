import { storedLapValues } from '../../analysis/lapValues.ts';
import { firstChoice } from '../../analysis/picks.ts';
import type { SessionLap } from '../../analysis/stretch.ts';
import { withMath } from '../../math/mathReader.ts';
import { withCorrections } from '../../sessions/correctedReader.ts';
import { recordOf, type Archive } from './archive.ts';
import type { WatchedCar } from './watchedCar.ts';

interface Wanted {
  car: WatchedCar;
  /** By default the one that it is driving, or else its last. */
  sessionId?: string;
  against?: WatchedCar;
}

/** Reads each session on the server as its car does: corrected, and with its math channels. */
export function asCarsRead(archive: Archive, carOf: (sessionId: string) => WatchedCar) {
  const corrected = withCorrections(archive.reader, (sessionId) => carOf(sessionId).state.get().corrections);
  const fetched = new Map<string, SessionLap[]>();
  const lapValues = storedLapValues(corrected, async (sessionId, untilMs) => {
    const reachedMs = fetched.get(sessionId)?.at(-1)?.endMs ?? -Infinity;
    if (reachedMs < untilMs) fetched.set(sessionId, await lapsOnServer(archive, sessionId));
    return fetched.get(sessionId)!;
  });
  return withMath(corrected, (sessionId) => carOf(sessionId).formulas(), undefined, lapValues);
}

export const lapsOnServer = async (archive: Archive, sessionId: string): Promise<SessionLap[]> =>
  recordOf(await archive.pages(sessionId)).laps.map((lap) => ({ ...lap, sessionId }));

/** One of a car's sessions, among all the team's, and the best lap of the car that it is set against. Null if it has none. */
export async function openReview(archive: Archive, { car, sessionId, against }: Wanted) {
  const all = await archive.sessions();
  function sessionOf({ id: carId, state }: WatchedCar, wanted = state.get().sessionId) {
    const own = all.filter((session) => session.carId === carId);
    return own.find(({ id }) => id === wanted) ?? own.at(0);
  }
  const [session, other] = [sessionOf(car, sessionId), against && sessionOf(against)];
  if (!session) return null;
  const reference = other && firstChoice(await lapsOnServer(archive, other.id));
  return { all, session, reference, ...recordOf(await archive.pages(session.id)) };
}
