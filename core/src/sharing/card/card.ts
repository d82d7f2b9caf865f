import { compact, maxBy, minBy, uniq, upperFirst } from 'es-toolkit';
import { DateTime } from 'luxon';
import { titleOf } from '../../analysis/sessionList.ts';
import { nameOf } from '../../analysis/stretch.ts';
import { UserError } from '../../base/errors.ts';
import { displayOf, unitsPreference, type UnitChoice } from '../../channels/display.ts';
import { formatLapTime, formatSplit } from '../../channels/numbers.ts';
import { loadResults } from '../../engine/storedRecord.ts';
import { exportName } from '../../logs/exportSession.ts';
import { lapsOfOuting, type Outing } from '../../outings/outing.ts';
import { carNameOf } from '../../sessions/cars.ts';
import { dateOf } from '../../sessions/dating.ts';
import { areRivals, bestsOf } from '../../sessions/rivals.ts';
import type { Session } from '../../sessions/session.ts';
import { timedCourseOf } from '../../sessions/timedCourse.ts';
import type { Storage } from '../../storage/storage.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { readLapFixes } from '../../timing/fixes/fixReader.ts';
import { consistencyOf } from '../../timing/laps/consistency.ts';
import { decimalsOf, formatTimeOf, isClean, isSameCourse, lapWord, scoredMs, type Lap } from '../../timing/laps/lap.ts';
import { namedTrack, type TimedTrack } from '../../tracks/timedTrack.ts';
import { holdsPlaceAway } from '../file/outsiders.ts';

const MOST_SECTORS_SHOWN = 3;

export interface CardSubject {
  of: 'lap' | 'outing';
  number: number;
}

export interface CardFigure {
  label: string;
  value: string;
  units?: string;
}

/** All that a picture of a lap or an outing says. */
export interface Card {
  fileName: string;
  /** "Lap 5" */
  subject: string;
  title: string;
  layout?: string;
  date?: string;
  isSimulated: boolean;
  /** The lap itself, or the outing's best. */
  lap: Lap;
  caption: string;
  time: string;
  honour?: 'Personal best' | 'Session best';
  /** Of that lap. */
  fixes: readonly Fix[];
  /** Where it was driven is no track, so its shape could give away a place. */
  isAwayFromTrack: boolean;
  /** Those of an outing. */
  laps?: readonly Lap[];
  figures: CardFigure[];
  /** The drivers, the car, and whether it was wet. */
  credits: string[];
}

/** An outing has a card if it has one of these. */
export const bestOfOuting = (outing: Pick<Outing, 'startMs' | 'endMs'>, laps: readonly Lap[]) =>
  minBy(lapsOfOuting(outing, laps).filter(isClean), scoredMs);

export async function cardOf(storage: Storage, session: Session, { of, number }: CardSubject): Promise<Card> {
  const { garage, preferences, sessions } = storage;
  const { laps: all, outings, timedTrack } = await loadResults(storage, session.id);
  const outing = of === 'outing' ? outings.find((each) => each.number === number) : undefined;
  const lap = of === 'lap' ? all.find((each) => each.number === number) : outing && bestOfOuting(outing, all);
  if (!lap) throw new UserError(`That ${of} has no time to show.`);

  const laps = outing && lapsOfOuting(outing, all).filter((each) => isSameCourse(each, lap));
  const fixes = await readLapFixes(sessions, session.id, lap);
  const units = preferences.get(unitsPreference);
  const subject = outing ? `outing ${number}` : nameOf(lap);
  const [track, startedUtcMs] = [namedTrack(timedTrack), dateOf(session)];
  const fastest = maxBy(fixes, ({ speedMps }) => speedMps);
  return {
    fileName: exportName({ title: titleOf(session), session }, ` ${subject}.png`),
    subject: upperFirst(subject),
    title: track?.name ?? (session.name || 'Unlisted track'),
    layout: track?.layout,
    date:
      startedUtcMs === null
        ? undefined
        : DateTime.fromMillis(startedUtcMs + lap.startMs - session.startMs).toFormat('d LLLL yyyy'),
    isSimulated: session.source === 'simulated',
    ...{ lap, laps, fixes },
    caption: outing ? `Best ${lapWord(lap).toLowerCase()}` : `${lapWord(lap)} time`,
    time: lap.didNotFinish ? 'DNF' : formatTimeOf(lap, scoredMs(lap)),
    honour: honourOf(lap, session, timedTrack, await sessions.list()),
    isAwayFromTrack: await holdsPlaceAway(storage, session.id, fixes),
    figures:
      outing && laps
        ? figuresOfOuting(outing, laps, units)
        : [...sectorsOf(lap), ...(fastest ? speedsOf(lap, fastest, units) : [])].slice(0, MOST_SECTORS_SHOWN + 1),
    credits: compact([
      uniq(compact([lap, ...(laps ?? [])].map(({ driver }) => driver))).join(', '),
      carNameOf(session, garage.state.get().all),
      session.conditions === 'wet' && 'Wet',
    ]),
  };
}

/** A first visit's best has beaten nothing, and neither has a session's only lap. */
function honourOf(
  lap: Lap,
  session: Session,
  timedTrack: TimedTrack | null,
  among: readonly Session[],
): Card['honour'] {
  if (!isClean(lap) || lap.inWhole) return undefined;
  const attempt = { session, course: timedCourseOf(timedTrack, lap), driverId: lap.driverId };
  const rivals = among.flatMap(bestsOf).filter((best) => areRivals(best, attempt));
  const hasHistory = rivals.some((best) => best.session.id !== session.id);
  if (hasHistory && rivals.every(({ timeMs }) => timeMs >= scoredMs(lap))) return 'Personal best';
  return lap.isBest && session.lapCount > 1 ? 'Session best' : undefined;
}

function measure(label: string, value: number, units: string, precision: number, choice: UnitChoice): CardFigure {
  const display = displayOf({ units, precision }, choice);
  return { label, value: display.format(value), units: display.units };
}

const sectorsOf = ({ sectorMs, ...lap }: Lap): CardFigure[] =>
  sectorMs.length > MOST_SECTORS_SHOWN
    ? []
    : sectorMs.map((ms, at) => ({ label: `Sector ${at + 1}`, value: formatSplit(ms, decimalsOf([lap], 2)) }));

const speedsOf = ({ distanceM, timeMs }: Lap, fastest: Fix, choice: UnitChoice) => [
  measure('Top speed', 3.6 * fastest.speedMps, 'km/h', 0, choice),
  measure('Average', (3600 * distanceM) / timeMs, 'km/h', 0, choice),
  measure('Distance', distanceM / 1000, 'km', 2, choice),
];

function figuresOfOuting(outing: Outing, laps: readonly Lap[], choice: UnitChoice): CardFigure[] {
  const [steady, decimals] = [consistencyOf(laps), decimalsOf(laps, 2)];
  return compact([
    { label: `${lapWord(laps[0])}s`, value: `${laps.length}` },
    steady && { label: 'Pace', value: formatLapTime(steady.meanMs, decimals) },
    steady && { label: 'Consistency', value: `±${formatSplit(steady.deviationMs, decimals)}`, units: 's' },
    measure('Distance', outing.distanceM / 1000, 'km', 1, choice),
  ]);
}
