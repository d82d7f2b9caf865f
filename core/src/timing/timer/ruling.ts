/** What a pass of the start/finish line means on a circuit. */
import type { Track } from '../../tracks/track.ts';
import { FASTEST_MPS } from '../fixes/fixChecks.ts';
import type { Crossing } from '../laps/lap.ts';
import type { OpenLap } from './openLap.ts';
import type { LinePass } from './startFinish.ts';

const MOST_OF_A_LAP = 0.75;
const OVERRULED_WITHIN_LAPS = 0.5;
/** On a track of unknown length. No circuit is shorter. */
const OVERRULED_WITHIN_M = 200;
/** A position that slips back just after the line crosses it again within this. */
const LONGEST_SLIP_MS = 10_000;
/** The opposite straight can pass within the line's width too, but further from its middle. */
const OTHER_ROAD_M = 5;

/** How things stand once the line has been crossed. */
export type Lapping = Readonly<{
  lap: OpenLap;
  number: number;
  /** A doubtful start is overruled by a sure pass soon after. `ended` is the lap before, which then runs on to it. */
  start: { trust: 'sure' } | { trust: 'doubtful'; ended?: OpenLap };
  /** Begun by a crossing the other way. It takes over if the next crossing goes that way too. */
  turned?: OpenLap;
}>;

export type Ruling =
  | { kind: 'nothing' }
  /** The next lap begins there. */
  | { kind: 'endsLap'; lap: OpenLap }
  /** The lap before was ended too soon, and what has been driven since belongs to it. */
  | { kind: 'endsLapBefore'; lap: OpenLap }
  /** What was under way is no lap: it began at a false crossing which had ended no other, or it is a hole in the data. */
  | { kind: 'restartsLap' }
  | { kind: 'turnsRound' }
  | { kind: 'turnsBack' };

/** No lap is quicker. It is 0 on a track of unknown length. */
export const quickestLapMs = ({ lengthM }: Track) => (1000 * (lengthM ?? 0)) / FASTEST_MPS;

const asideM = (crossing?: Crossing) => Math.abs(crossing?.offsetM ?? 0);

export function beginsFirstLap({ trust, direction }: LinePass, { lengthM }: Track) {
  const leavesPits = trust === 'wide' && direction === 'forward' && lengthM !== null;
  return trust === 'sure' || leavesPits;
}

/** After a gap, even a sure pass may have been made by a stale position. */
export const startAt = (pass: LinePass, ended?: OpenLap): Lapping['start'] =>
  pass.trust === 'sure' && !ended?.hasGap ? { trust: 'sure' } : { trust: 'doubtful', ended };

export function rulingOn(pass: LinePass, lapping: Lapping, track: Track): Ruling {
  const { lap } = lapping;
  if (!pass.crossing.doubtMs && !lap.entry?.doubtMs && lap.isHoleUpTo(pass.at)) return { kind: 'restartsLap' };
  return pass.direction === lap.course.direction ? onSameWay(pass, lapping, track) : onOtherWay(pass, lapping);
}

function onSameWay(pass: LinePass, { lap, start }: Lapping, track: Track): Ruling {
  // Until the length of a lap is known, the line is never due.
  const lapsDriven = track.lengthM === null ? 0 : lap.drivenM(pass.at) / track.lengthM;
  if (pass.trust !== 'sure') return lapsDriven >= MOST_OF_A_LAP ? { kind: 'endsLap', lap } : { kind: 'nothing' };

  const isSoon =
    track.lengthM === null ? lap.drivenM(pass.at) < OVERRULED_WITHIN_M : lapsDriven < OVERRULED_WITHIN_LAPS;
  if (start.trust === 'doubtful' && isSoon) {
    return start.ended ? { kind: 'endsLapBefore', lap: start.ended } : { kind: 'restartsLap' };
  }
  const isSlip = pass.at.tMs - lap.start.tMs < Math.min(quickestLapMs(track), LONGEST_SLIP_MS);
  return lap.hasBeenAway && !isSlip ? { kind: 'endsLap', lap } : { kind: 'turnsBack' };
}

function onOtherWay(pass: LinePass, { lap, number, turned }: Lapping): Ruling {
  if (pass.trust !== 'sure') return { kind: 'nothing' };
  if (turned?.hasBeenAway) return { kind: 'endsLap', lap: turned };
  const beganOnOtherRoad = number === 1 && asideM(lap.entry) - asideM(pass.crossing) > OTHER_ROAD_M;
  return { kind: beganOnOtherRoad ? 'restartsLap' : 'turnsRound' };
}

/** A car that came back over the line on the same road is taken to have turned round. */
export const likelierLap = ({ lap, turned }: Lapping) =>
  turned && Math.abs(asideM(turned.entry) - asideM(lap.entry)) < OTHER_ROAD_M ? turned : lap;
