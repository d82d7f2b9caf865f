import { compact, range } from 'es-toolkit';
import type { Alarm } from '../alarms/alarm.ts';
import { elapsedAt } from '../analysis/alignment.ts';
import type { Comparison } from '../analysis/comparison.ts';
import { shortWhen, titleOf } from '../analysis/sessionList.ts';
import { momentIn, type Stretch } from '../analysis/stretch.ts';
import { countOf } from '../channels/numbers.ts';
import { historyOfCar } from '../outings/history.ts';
import type { Session } from '../sessions/session.ts';
import { courseOf, lapWord, type Lap } from '../timing/laps/lap.ts';

/** A line of a report. It runs up to, but not into, `toMs`. */
export interface ReportRow {
  label: string;
  detail?: string;
  sessionId: string;
  fromMs: number;
  toMs: number;
  /** Rows with the same one should read alike. A row without is never unusual, and is left out of trends. */
  peers?: string;
  /** Its place in a trend, where that is not its place in the list. */
  ordinal?: number;
  alarms?: Alarm[];
}

/** An alarm is listed where it began. A stuck sensor spoils the figures of every lap that it lasts. */
const listedUntilMs = ({ side, startMs, endMs }: Alarm) => (side === 'stuck' ? (endMs ?? Infinity) : startMs);

export const withAlarms = (rows: readonly ReportRow[], sessionId: string, alarms: readonly Alarm[]) =>
  rows.map((row) => {
    const isDuring = (alarm: Alarm) => listedUntilMs(alarm) >= row.fromMs && alarm.startMs < row.toMs;
    return { ...row, alarms: row.sessionId === sessionId ? alarms.filter(isDuring) : [] };
  });

const isFlying = ({ tags }: Lap) => !tags.includes('in') && !tags.includes('out');

/** A row for each lap and for what lies before, between and after, since engines also boil in the paddock. */
export function lapRows({ sessionId, ...whole }: Stretch, laps: readonly Lap[], alarms: readonly Alarm[] = []) {
  const parts = laps.flatMap((lap, index): Omit<ReportRow, 'sessionId'>[] => [
    { label: index ? 'Between' : 'Before', fromMs: laps[index - 1]?.endMs ?? whole.startMs, toMs: lap.startMs },
    {
      ...{ label: `${lapWord(lap)} ${lap.number}`, fromMs: lap.startMs, toMs: lap.endMs, ordinal: lap.number },
      peers: isFlying(lap) ? courseOf(lap) : undefined,
    },
  ]);
  parts.push({
    label: laps.length ? 'After' : 'All',
    fromMs: laps.at(-1)?.endMs ?? whole.startMs,
    // While recording, an alarm is stored before the sample that raised it.
    toMs: Math.max(whole.endMs, alarms.at(-1)?.startMs ?? -Infinity) + 1,
  });
  return parts.filter(({ fromMs, toMs }) => toMs > fromMs).map((part): ReportRow => ({ ...part, sessionId }));
}

/** Each corner of each lap compared, from its braking to the next corner's. */
export const cornerRows = ({ corners, aligned }: Comparison): ReportRow[] =>
  corners
    .flatMap(({ shortName, ordinal, startM, endM }) =>
      aligned.map((each) => {
        const { lap } = each;
        const [fromMs, toMs] = [startM, endM].map((alongM) => momentIn(lap, elapsedAt(each, alongM)));
        const whose = lap.sessionId === aligned[0].lap.sessionId ? '' : ', other session';
        const detail = aligned.length > 1 ? `${lapWord(lap)} ${lap.number}${whose}` : undefined;
        return { label: shortName, detail, sessionId: lap.sessionId, fromMs, toMs, peers: `${ordinal}`, ordinal };
      }),
    )
    .filter(({ fromMs, toMs }) => toMs > fromMs);

export const outingRows = ({ id, outings }: Session): ReportRow[] =>
  range(outings.length).map((index) => {
    const { startMs, endMs, lapCount } = outings[index];
    const when = { sessionId: id, fromMs: startMs, toMs: endMs + 1 };
    return { label: `Outing ${index + 1}`, detail: countOf(lapCount, 'lap'), ...when, peers: 'outings' };
  });

/** All of its car's sessions that have a date, oldest first. None for a session that is not the user's own. */
export function seasonRows(session: Session, all: readonly Session[]): ReportRow[] {
  const history = session.whose === 'own' ? historyOfCar(session.carId, all) : [];
  return history.map((each) => ({
    label: shortWhen(each),
    detail: compact([each.id === session.id && 'This one', titleOf(each)])[0],
    ...{ sessionId: each.id, fromMs: each.startMs, toMs: each.endMs + 1 },
    peers: 'sessions',
  }));
}
