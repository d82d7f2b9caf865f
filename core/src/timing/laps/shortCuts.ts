import { once } from 'es-toolkit';
import { routeOf } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import type { Fix } from '../fixes/fix.ts';
import { furthestM, gainsOn, lapPathOf, type LapPath, type Parting } from './gains.ts';
import { isSameCourse, type MeasuredLap } from './lap.ts';

/** A lap is held against this many before it, and as many after. */
const NEIGHBOURS = 5;
/** Against one other lap, it may be that one which left the road. */
const FEWEST_WITNESSES = 2;

interface Watched {
  lap: MeasuredLap;
  path: LapPath;
  /** By the other lap's number. Each is worked out when it is first needed. */
  gains: Map<number, () => Parting[]>;
}

const gainsOnceNeeded = (own: LapPath, other: LapPath) => once(() => gainsOn(own, other));

/** Holds each lap against those around it. It has a short cut where it gained on most of them at one place. */
export function createShortCutWatch(tracks: readonly Track[]) {
  let recent: Watched[] = [];

  /** Gives the laps that this one bears on, by number, and whether each now has a short cut. */
  return function add(lap: MeasuredLap, trail: readonly Fix[]): Map<number, boolean> {
    recent = recent.filter((each) => each.lap.number !== lap.number);
    if (lap.hasGap || lap.didNotFinish) return new Map();
    const added: Watched = { lap, path: lapPathOf(trail), gains: new Map() };
    const neighbours = recent.filter((each) => isSameCourse(each.lap, lap));
    for (const other of neighbours) {
      added.gains.set(other.lap.number, gainsOnceNeeded(added.path, other.path));
      other.gains.set(lap.number, gainsOnceNeeded(other.path, added.path));
    }
    recent = [...recent.filter((each) => each !== neighbours.at(-NEIGHBOURS)), added];
    const track = tracks.find(({ id }) => id === lap.trackId);
    return new Map([...neighbours, added].map((each) => [each.lap.number, hasShortCut(each, track)]));
  };
}

const overlaps = ({ own: one }: Parting, { own: other }: Parting) =>
  one[0].tMs < other.at(-1)!.tMs && other[0].tMs < one.at(-1)!.tMs;

function hasShortCut({ gains }: Watched, track?: Track) {
  const onEach: Parting[][] = [];
  for (const gainsOnOther of gains.values()) {
    onEach.push(gainsOnOther());
    // Half the laps are enough to clear it.
    if (2 * onEach.filter(({ length }) => length === 0).length >= gains.size) return false;
  }
  return onEach.flat().some((gain) => {
    const witnesses = onEach.filter((partings) => partings.some((parting) => overlaps(parting, gain))).length;
    return 2 * witnesses > onEach.length && (witnesses >= FEWEST_WITNESSES || mapAgrees(gain, track));
  });
}

/** An outline from the library is a witness too. One that was drawn from these laps is not. */
function mapAgrees({ own, other, allowedM }: Parting, track?: Track) {
  if (!track?.sources || track.outline.length < 2) return false;
  const mapped = routeOf(track.outline);
  return furthestM(own, mapped) - furthestM(other, mapped) > allowedM / 2;
}
