import { z } from 'zod';
import { defineCollection } from '../../database/documents.ts';
import { isStanding, type Fix } from '../../timing/fixes/fix.ts';
import { gateOf, type Gate } from '../../timing/laps/gate.ts';
import { bearingDeg, roundedPlace, stepM, type LatLon } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import { lineSchema, MOST_OUTLINE_POINTS, trackSchema, type Line, type Track } from '../../tracks/track.ts';

/** A shorter way off the racing line was a lay-by. */
const SHORTEST_LANE_M = 50;
/** How far to each side a pit line reaches. */
export const PIT_LINE_REACH_M = 30;
/** Of the start/finish, or of any part of them. */
export const PITS_WITHIN_M = 300;
const ON_PATH_M = 10;
const BESIDE_CIRCUIT_M = 40;

const learnedLaneSchema = z.object({
  trackId: z.string(),
  /** The stop that it was learned from. */
  stopId: z.string(),
  entry: lineSchema,
  exit: lineSchema,
  /** From entry to the last halt, by way of the paddock if the car went there, and from that halt to exit. */
  wayIn: trackSchema.shape.outline,
  wayOut: trackSchema.shape.outline,
});

export type LearnedLane = z.infer<typeof learnedLaneSchema>;

export const learnedLanes = defineCollection('pitLanes', learnedLaneSchema, ({ trackId }) => trackId);

/** A venue's layouts share their pits. */
export function learnedAt(track: Track, lanes: readonly LearnedLane[]) {
  const road = track.outline.length > 1 && routeOf(track.outline);
  const isBeside = (line: Line) => road && road.nearest(line).awayM <= BESIDE_CIRCUIT_M;
  return (
    lanes.find(({ trackId }) => trackId === track.id) ??
    lanes.findLast(({ entry, exit }) => isBeside(entry) && isBeside(exit))
  );
}

/** `path` is the drive from the start of a stop to its end. */
export function laneDriven(path: readonly Fix[]): Omit<LearnedLane, 'trackId' | 'stopId'> | undefined {
  const lastHalt = path.findLastIndex(isStanding);
  if (lastHalt < 0 || path.length > MOST_OUTLINE_POINTS) return undefined;
  const { lineAt, lengthM } = routeOf(path);
  const [entry, exit] = [lineAt(0), lineAt(lengthM)];
  if (stepM(entry, exit) < SHORTEST_LANE_M) return undefined;
  const places = path.map(roundedPlace);
  return { entry, exit, wayIn: places.slice(0, lastHalt + 1), wayOut: places.slice(lastHalt) };
}

/** The track's own pit lines, each with a heading, the way round that it is being driven. */
function mappedLines({ pitEntry, pitExit, outline }: Track, isReversed: boolean) {
  function headingAt(line: Line) {
    if (outline.length < 2) return pitEntry && pitExit && bearingDeg(pitEntry, pitExit);
    const road = routeOf(outline);
    return road.lineAt(road.nearest(line).alongM).headingDeg;
  }
  return (isReversed ? [pitExit, pitEntry] : [pitEntry, pitExit]).map((line) => {
    const headingDeg = line && (line.headingDeg ?? headingAt(line));
    return line && headingDeg !== undefined ? { ...line, headingDeg: headingDeg + (isReversed ? 180 : 0) } : undefined;
  });
}

const hasPassed = (gate: Gate, drive: readonly Fix[]) =>
  gate.beyondM(drive[drive.length - 1]) >= 0 && drive.slice(1).some((fix, index) => gate.crossing(drive[index], fix));

/** The library's or the user's lines come before learned ones. Undefined until both ends are known. */
export function pitLaneOf(track: Track, learned: LearnedLane | undefined, isReversed: boolean) {
  const [entry = learned?.entry, exit = learned?.exit] = mappedLines(track, isReversed);
  if (!entry || !exit) return undefined;
  const path = learned && routeOf([...learned.wayIn, ...learned.wayOut]);
  const wayOut = learned && routeOf(learned.wayOut);
  const straight = routeOf([entry, exit]);

  return {
    entry: gateOf(entry),
    exit: gateOf(exit),
    exitPlace: exit as LatLon,
    spanM: stepM(entry, exit),
    /** From the straight line between the two. Infinity for a place that lies beyond either end. */
    besideM(place: LatLon) {
      const { share, awayM } = straight.nearest(place);
      return share > 0 && share < 1 ? awayM : Infinity;
    },
    /** Undefined until the lane has been driven. */
    awayM: (place: LatLon) => path?.nearest(place).awayM,
    /**
     * From the end of this drive, and never more than the car must go: off the way that it has left by before, a
     * straight line. A box beyond the mapped exit has only the learned one ahead of it, or none.
     */
    toExitM(drive: readonly Fix[]) {
      const box = drive[drive.length - 1];
      const ahead = [exit, learned?.exit].find((line) => line && !hasPassed(gateOf(line), drive));
      if (!ahead) return undefined;
      const here = wayOut?.nearest(box);
      const drivenM = wayOut && here && here.awayM <= ON_PATH_M ? wayOut.nearest(ahead).alongM - here.alongM : 0;
      return Math.max(drivenM, stepM(box, ahead));
    },
  };
}

export type PitLane = NonNullable<ReturnType<typeof pitLaneOf>>;
