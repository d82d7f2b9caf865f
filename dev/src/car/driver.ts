import { RAD_PER_DEG } from '@rtd/core/tracks/geo';
import { clamp, range } from 'es-toolkit';
import { round, type Course } from './course.ts';
import { mix, noise } from './noise.ts';

export interface PlannedStop {
  /** The car pits at the end of this lap. Lap 1 begins at the first crossing of the line. */
  afterLap: number;
  stopS: number;
}

/** What really happened, in drive time. The departure from the box at the start is not a stop. */
export interface Truth {
  crossingsMs: number[];
  pitStops: { entryMs: number; haltMs?: number; leaveMs?: number; exitMs?: number }[];
}

/** Each is by the distance from the line at the start of the drive. */
export interface Style {
  /** The share of the highest possible speed that is used. */
  commitment(atM: number): number;
  /** Braking is over this many metres too soon or, if negative, the throttle opens this many too late. */
  cautionM(atM: number): number;
}

interface DriverOptions {
  style?: Style;
  seed: number;
  pitLimitMps: number;
  stops: Iterator<PlannedStop, void>;
}

export const STEP_MS = 20;
export const STEP_S = STEP_MS / 1000;

const GRIP_MPS2 = 11.5;
const BRAKING_MPS2 = 9.5;
const PIT_BRAKING_MPS2 = 5;
const TOP_SPEED_MPS = 62;
const FIRST_WAIT_MS = 3000;
const CAUTION_STEPS = 30;

/** Acceleration at full throttle: limited by traction, then by power. */
export const fullThrottleMps2 = (speedMps: number) => Math.min(5, 115 / speedMps);
export const dragMps2 = (speedMps: number) => fullThrottleMps2(TOP_SPEED_MPS) * (speedMps / TOP_SPEED_MPS) ** 2;

const approachMps = (arriveMps: number, brakingMps2: number, aheadM: number) =>
  Math.sqrt(arriveMps ** 2 + 2 * brakingMps2 * Math.max(0, aheadM));

/** The share of the tyres' grip that cornering leaves for braking or driving. */
const spareGrip = (speedMps: number, curvature: number) =>
  Math.sqrt(Math.max(0.1, 1 - ((speedMps ** 2 * curvature) / GRIP_MPS2) ** 2));

/** The highest speed at each station from which the car can still make the corners ahead. */
function speedLimits({ curvatures, stationM }: Course) {
  const limits = curvatures.map((curvature) => Math.min(TOP_SPEED_MPS, Math.sqrt(GRIP_MPS2 / Math.abs(curvature))));
  for (let back = 2 * limits.length - 1; back >= 0; back--) {
    const index = back % limits.length;
    const nextMps = round(limits, index + 1);
    const brakingMps2 = BRAKING_MPS2 * spareGrip(nextMps, curvatures[index]);
    limits[index] = Math.min(limits[index], approachMps(nextMps, brakingMps2, stationM));
  }
  return limits;
}

type Visit = { lineM: number } & (
  | { phase: 'planned' | 'arriving'; stopS: number }
  | { phase: 'halted'; untilMs: number }
  | { phase: 'leaving' | 'rejoining' }
);

/** Moves the car round the course and through its pit stops, a step at a time. */
export class Driver {
  readonly truth: Truth = { crossingsMs: [], pitStops: [] };
  timeMs = 0;
  speedMps = 0;
  accelMps2 = 0;
  /** As under a yellow flag. */
  heldToMps = Infinity;
  readonly #course: Course;
  readonly #options: DriverOptions;
  readonly #limitsMps: number[];
  #atM: number;
  #visit?: Visit = { phase: 'halted', lineM: 0, untilMs: FIRST_WAIT_MS };

  constructor(course: Course, options: DriverOptions) {
    this.#course = course;
    this.#options = options;
    this.#limitsMps = speedLimits(course);
    this.#atM = course.pitLane.boxM;
  }

  /** Clockwise from north. */
  get headingDeg() {
    const [behind, ahead] = [this.#atM - 1, this.#atM + 1].map((atM) => this.#course.placeAt(atM, this.#leftAt(atM)));
    const east = (ahead.lon - behind.lon) * Math.cos(ahead.lat * RAD_PER_DEG);
    return (Math.atan2(east, ahead.lat - behind.lat) / RAD_PER_DEG + 360) % 360;
  }

  get place() {
    return this.#course.placeAt(this.#atM, this.#leftAt(this.#atM));
  }

  get curvature() {
    return this.#along(this.#course.curvatures);
  }

  get isInBox() {
    return this.#visit?.phase === 'halted';
  }

  /** Cuts short the halt under way. */
  leaveBox() {
    if (this.#visit?.phase === 'halted') this.#visit.untilMs = this.timeMs;
  }

  step() {
    const { speedMps } = this;
    const { lapM, stretchAt } = this.#course;
    const mostMps2 = fullThrottleMps2(speedMps) * spareGrip(speedMps, this.curvature) - dragMps2(speedMps);
    const flaggedMps = Math.max(this.heldToMps, speedMps - PIT_BRAKING_MPS2 * STEP_S);
    const wantedMps = Math.min(this.#racingMps(), this.#pitMps(), flaggedMps);
    this.accelMps2 = clamp((wantedMps - speedMps) / STEP_S, -GRIP_MPS2, mostMps2);
    this.speedMps = Math.max(0, speedMps + this.accelMps2 * STEP_S);

    const fromM = this.#atM;
    this.#atM += (this.speedMps * STEP_S) / stretchAt(fromM, this.#leftAt);
    const lineM = Math.floor(this.#atM / lapM) * lapM;
    if (fromM < lineM) this.truth.crossingsMs.push(this.timeMs + (STEP_MS * (lineM - fromM)) / (this.#atM - fromM));
    this.timeMs += STEP_MS;
    this.#visit &&= this.#nextPhase(this.#visit);
  }

  #along(byStation: number[], aheadM = 0) {
    const station = (this.#atM + aheadM) / this.#course.stationM;
    const index = Math.floor(station);
    return mix(round(byStation, index), round(byStation, index + 1), station - index);
  }

  readonly #leftAt = (atM: number) =>
    noise(this.#options.seed + 1, atM / 200) + (this.#visit ? this.#course.pitLane.leftAt(atM - this.#visit.lineM) : 0);

  /** The driver's commitment varies from corner to corner, and more slowly over a stint. */
  #racingMps() {
    const { seed, style } = this.#options;
    if (style) {
      const cautionM = style.cautionM(this.#atM);
      const heeded = range(CAUTION_STEPS + 1).map((step) =>
        this.#along(this.#limitsMps, (cautionM * step) / CAUTION_STEPS),
      );
      return Math.min(...heeded) * style.commitment(this.#atM);
    }
    const commitment = 0.96 + 0.025 * noise(seed + 2, this.#atM / 350) + 0.015 * noise(seed + 3, this.#atM / 9000);
    return this.#along(this.#limitsMps) * commitment;
  }

  #pitMps() {
    const visit = this.#visit;
    if (!visit || visit.phase === 'rejoining') return Infinity;
    if (visit.phase === 'halted') return 0;
    const { entryM, boxM } = this.#course.pitLane;
    const inLapM = this.#atM - visit.lineM;
    const laneMps = approachMps(this.#options.pitLimitMps, PIT_BRAKING_MPS2, entryM - inLapM);
    return visit.phase === 'arriving' ? Math.min(laneMps, approachMps(0, PIT_BRAKING_MPS2, boxM - inLapM)) : laneMps;
  }

  #nextPhase(visit: Visit): Visit | undefined {
    const { entryM, exitM, rejoinM } = this.#course.pitLane;
    const { lineM } = visit;
    const inLapM = this.#atM - lineM;
    const stop: Partial<Truth['pitStops'][0]> = this.truth.pitStops.at(-1) ?? {};
    switch (visit.phase) {
      case 'planned':
        if (inLapM < entryM) return visit;
        this.truth.pitStops.push({ entryMs: this.timeMs });
        return { ...visit, phase: 'arriving' };
      case 'arriving':
        if (this.speedMps > 0) return visit;
        stop.haltMs = this.timeMs;
        return { phase: 'halted', lineM, untilMs: this.timeMs + visit.stopS * 1000 };
      case 'halted':
        if (this.timeMs < visit.untilMs) return visit;
        stop.leaveMs = this.timeMs;
        return { phase: 'leaving', lineM };
      case 'leaving':
        if (inLapM < exitM) return visit;
        stop.exitMs = this.timeMs;
        return { phase: 'rejoining', lineM };
      case 'rejoining':
        return inLapM < rejoinM ? visit : this.#nextVisit();
    }
  }

  #nextVisit(): Visit | undefined {
    const next = this.#options.stops.next();
    if (next.done) return undefined;
    const { lapM, pitLane } = this.#course;
    const firstCrossingM = pitLane.boxM < 0 ? 0 : lapM;
    return { phase: 'planned', lineM: firstCrossingM + next.value.afterLap * lapM, stopS: next.value.stopS };
  }
}
