import { clamp, maxBy, mean, range, sum } from 'es-toolkit';
import { z } from 'zod';
import type { Range } from '../../channels/scale.ts';
import { referenceLapOf, valueAlong } from '../../timing/delta/referenceLap.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { RAD_PER_DEG, wrapDeg } from '../../tracks/geo.ts';

/** Direction is taken over a chord this long: short on a kart track, long on a big circuit. */
const CHORD = { ofLap: 1 / 160, shortestM: 6, longestM: 28 };
const STEPS_PER_CHORD = 8;
/** Turning less than this in a chord is going straight. */
const STRAIGHT_DEG = 3;
const SLIGHTEST_BEND_DEG = 22;
/** A bend that opens out this far between two tight parts is two. */
const OPENS_TO = 0.4;
/** Quick flicks one after another are driven as one corner: a chicane, esses or a slalom. */
const FLICK = { mostDeg: 75, mostChords: 8, apartChords: 1.5 };

export const bendSchema = z.object({
  /** Its middle. */
  lat: z.number(),
  lon: z.number(),
  lengthM: z.number(),
  /** The user's own; blank until given. */
  name: z.string(),
  number: z.string().optional(),
});

/** A corner as a place on the ground, which any lap of the layout passes. */
export type Bend = z.infer<typeof bendSchema>;

/** The bends of a lap, from its shape alone, in the order driven. */
export function findBends(fixes: readonly Fix[]): Bend[] {
  const path = referenceLapOf(fixes);
  const { lengthM, plane } = path;
  const pointAt = (atM: number) => ({ x: valueAlong(path, path.x, atM), y: valueAlong(path, path.y, atM) });
  function headingDeg(fromM: number, toM: number) {
    const [from, to] = [pointAt(Math.max(0, fromM)), pointAt(Math.min(toM, lengthM))];
    return Math.atan2(to.x - from.x, to.y - from.y) / RAD_PER_DEG;
  }

  const chordM = Math.max(clamp(lengthM * CHORD.ofLap, CHORD.shortestM, CHORD.longestM), lengthM / fixes.length);
  const stepM = chordM / STEPS_PER_CHORD;
  const placeM = (step: number) => chordM / 2 + step * stepM;
  const roughDeg = range(Math.floor((lengthM - chordM) / stepM))
    .map(placeM)
    .map((atM) => wrapDeg(headingDeg(atM, atM + chordM) - headingDeg(atM - chordM, atM)));
  const half = STEPS_PER_CHORD / 2;
  const turnsDeg = roughDeg.map((_, step) => mean(roughDeg.slice(Math.max(0, step - half), step + half + 1)));
  const sharpness = turnsDeg.map(Math.abs);

  const runs = turningRuns(turnsDeg)
    .flatMap((run) => splitWhereOpen(run, sharpness))
    .filter((run) => totalDeg(run, sharpness) >= SLIGHTEST_BEND_DEG);
  return joinFlicks(runs, sharpness).map(({ from, to }) => ({
    ...plane.toLatLon(pointAt(placeM((from + to - 1) / 2))),
    lengthM: (to - from) * stepM,
    name: '',
  }));
}

const totalDeg = ({ from, to }: Range, sharpness: number[]) => sum(sharpness.slice(from, to)) / STEPS_PER_CHORD;

/** The runs of steps that turn one way. `to` is the step after. */
function turningRuns(turnsDeg: number[]): Range[] {
  const sides = turnsDeg.map((turnDeg) => (Math.abs(turnDeg) < STRAIGHT_DEG ? 0 : Math.sign(turnDeg)));
  const runs: Range[] = [];
  sides.forEach((side, step) => {
    if (side === 0) return;
    if (side === sides[step - 1]) runs[runs.length - 1].to++;
    else runs.push({ from: step, to: step + 1 });
  });
  return runs;
}

function splitWhereOpen(run: Range, sharpness: number[]): Range[] {
  const tightest = (from: number, to: number) => Math.max(...sharpness.slice(from, to));
  const relief = (step: number) => Math.min(tightest(run.from, step), tightest(step, run.to)) / sharpness[step];
  const at = maxBy(range(run.from + 1, run.to), relief);
  if (at === undefined || relief(at) < 1 / OPENS_TO) return [run];
  return [
    { ...run, to: at },
    { ...run, from: at },
  ].flatMap((part) => splitWhereOpen(part, sharpness));
}

function joinFlicks(runs: Range[], sharpness: number[]): Range[] {
  const isFlick = (run: Range) =>
    totalDeg(run, sharpness) <= FLICK.mostDeg && run.to - run.from <= FLICK.mostChords * STEPS_PER_CHORD;
  const joined: Range[] = [];
  runs.forEach((run, index) => {
    const before = runs[index - 1];
    const followsOn = before && run.from - before.to <= FLICK.apartChords * STEPS_PER_CHORD;
    if (followsOn && isFlick(before) && isFlick(run)) joined[joined.length - 1].to = run.to;
    else joined.push({ ...run });
  });
  return joined;
}
