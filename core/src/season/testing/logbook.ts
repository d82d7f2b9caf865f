import { rowsOf, switchedOffAtRest, trackDay } from '../../outings/testing/trackDay.ts';
import { importRows, trackDayCar } from '../../outings/testing/trackDayCar.ts';

export const dayUtcMs = (day) => Date.UTC(2020, 5, day, 12);

/** A test car that takes in the user's own track days. */
export async function logbook() {
  const car = await trackDayCar();
  /** Each outing's lap times. */
  async function addDay(day, outings, { sensors = [], ...details } = {}) {
    const rows = switchedOffAtRest(rowsOf(trackDay(outings), { hz: 1 }));
    const { session } = await importRows(rows, { storage: car, sensors, utcMs: dayUtcMs(day) });
    await car.sessions.update(session.id, { whose: 'own', ...details });
    return car.sessions.get(session.id);
  }
  return { ...car, addDay };
}
