import { compact } from 'es-toolkit';
import { formatMeasure, type UnitChoice } from '../../channels/display.ts';
import { countOf } from '../../channels/numbers.ts';
import { utcMsAt } from '../../outings/history.ts';
import { isUndated } from '../../sessions/dating.ts';
import type { Session } from '../../sessions/session.ts';
import { minutesOf, timeOfDay } from '../sessionList.ts';

/** "10:42 · 18 min · 8 laps · 32 km" */
export function describeOuting(session: Session, number: number, choice: UnitChoice) {
  const outing = session.outings[number - 1];
  return compact([
    timeOfDay({ ...session, hasDate: !isUndated(session), startedUtcMs: utcMsAt(session, outing.startMs) }),
    minutesOf(outing),
    countOf(outing.lapCount, 'lap'),
    formatMeasure(outing.distanceM / 1000, 'km', outing.distanceM < 10_000 ? 1 : 0, choice),
  ]).join(' · ');
}
