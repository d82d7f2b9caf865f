import { z } from 'zod';
import { formatLapTime } from '../../channels/numbers.ts';
import { SOURCE_KINDS } from '../../channels/sourceKinds.ts';
import { driverSchema } from '../../garage/drivers.ts';
import { directionSchema } from '../../tracks/direction.ts';

const LAP_TAGS = ['out', 'in', 'cut', 'estimated', 'invalid', 'flag'] as const;
export type LapTag = (typeof LAP_TAGS)[number];

const crossingSchema = z.object({
  /** From the middle of the line, positive to the right of its heading. */
  offsetM: z.number(),
  speedMps: z.number(),
  /** How wrong the moment may be, where it fell in a gap between fixes. Otherwise 0. */
  doubtMs: z.number(),
});

export type Crossing = z.infer<typeof crossingSchema>;

export const measuredLapSchema = z.object({
  /** From 1. What comes before the first crossing is no lap. */
  number: z.number().int(),
  /** On the session clock. */
  startMs: z.number(),
  endMs: z.number(),
  /** When half its distance was driven. An edit or a driver belongs to the lap that holds this moment. */
  halfwayMs: z.number(),
  /** By GPS time, so not always `endMs − startMs`. Without penalties. */
  timeMs: z.number(),
  /** They add up to `timeMs`. Empty where the track has no sectors, or a split was missed. */
  sectorMs: z.array(z.number()),
  /** Differs within a session only between point-to-point courses that lie side by side. */
  trackId: z.string(),
  direction: directionSchema,
  /** 0 without GPS. */
  distanceM: z.number(),
  /** The position leapt, or fixes are missing for long enough to hide a short cut. */
  hasGap: z.boolean(),
  /** The crossings that began and ended it. Absent for runs, and without GPS. */
  entry: crossingSchema.optional(),
  exit: crossingSchema.optional(),
  didNotFinish: z.boolean(),
  /** A run whose clock could not be started in the way that its course says. */
  isStartInDoubt: z.literal(true).optional(),
  /** It gained time by leaving the path of the laps around it. */
  hasShortCut: z.literal(true).optional(),
  /** The sources whose fixes it holds, in the order in which they came in. Absent for a logger or a log alone. */
  timedBy: z.array(z.enum(SOURCE_KINDS)).optional().catch(undefined),
  /** One of its ends was timed by a phone, or by fixes as far apart as a phone's, so it is good to a tenth or so. */
  isInTenths: z.literal(true).optional(),
  /** Of a lap that was shared without the rest of its session: what only the rest could tell of it. */
  inWhole: z
    .object({ driver: driverSchema.nullable(), tags: z.array(z.enum(LAP_TAGS)) })
    .partial()
    .optional(),
});

/** What the samples say of one lap. */
export type MeasuredLap = z.infer<typeof measuredLapSchema>;

export const lapSchema = measuredLapSchema.extend({
  tags: z.array(z.enum(LAP_TAGS)),
  /** Not tagged invalid. */
  valid: z.boolean(),
  /** The session's fastest clean lap of its course and direction, penalties counted. */
  isBest: z.boolean(),
  /** Only where the session has laps of several courses or directions. */
  courseName: z.string().optional(),
  /** The name. */
  driver: z.string().nullable(),
  driverId: z.string().nullable().default(null),
  excluded: z.boolean(),
  cones: z.number().int(),
  penaltyMs: z.number(),
});

/** A complete lap, or a point-to-point run. */
export type Lap = z.infer<typeof lapSchema>;

/** Only a clean, full, flying lap can be a best or a reference. */
export const isClean = (lap: Lap) => lap.tags.length === 0 && !lap.excluded && !lap.didNotFinish;

export const isRun = (lap: Lap) => !lap.entry && lap.distanceM > 0;

export const lapWord = (lap: Lap | undefined) => (lap && isRun(lap) ? 'Run' : 'Lap');

export const scoredMs = (lap: Lap) => lap.timeMs + lap.penaltyMs;

export type Precise = Pick<Lap, 'isInTenths'>;

type Among = readonly (Precise | null | undefined)[];

export const isInTenths = (laps: Among) => laps.some((lap) => lap?.isInTenths);

/** How many decimals a time has that was worked out from these laps. */
export const decimalsOf = (laps: Among, most = 3) => (isInTenths(laps) ? Math.min(most, 1) : most);

/** One of a lap's times, with no more digits than it has. */
export const formatTimeOf = (lap: Precise, ms: number, most = 3) => formatLapTime(ms, decimalsOf([lap], most));

export type OnCourse = Pick<Lap, 'trackId' | 'direction'>;

/** Laps may be compared only where this is the same. */
export const courseOf = (lap: OnCourse) => `${lap.trackId} ${lap.direction}`;

export const isSameCourse = (one: OnCourse, other: OnCourse) =>
  one.trackId === other.trackId && one.direction === other.direction;

export const holdsMoment = (lap: MeasuredLap, atMs: number) => lap.startMs < atMs && atMs <= lap.endMs;
