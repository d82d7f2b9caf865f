import { distanceM } from '@rtd/core/tracks/geo';
import { minBy } from 'es-toolkit';
import type { Flash, LoggerTrack, Settings } from '../settings/factory.ts';
import type { Fix } from './senses.ts';

const M_PER_DEGREE = 110_574;
const DETECT_WITHIN_M = 5000;
const SHORTEST_LAP_M = 100;
const STANDING_MPS = 1;
const FIRST_PREDICTION_MS = 500;

const TRACK_STATUS = { waiting: 0, fixed: 1, detected: 2, setByClient: 3 };

const isSet = (point?: { lat: number; lon: number }) => Boolean(point?.lat || point?.lon);

interface Lap {
  startMs: number;
  sectorStartMs: number;
  hasBeenAway: boolean;
  /** The time into the lap at each metre of it. */
  timesMs: number[];
}

/** The logger's own lap timer: a lap or sector ends at the first fix inside a circle. */
export class LapTimer {
  lapCount = 0;
  currentLap = 0;
  sector = -1;
  distanceM = 0;
  elapsedMs = 0;
  lastLapMs = 0;
  lastSectorMs = 0;
  predictedMs = 0;
  sessionStartMs = 0;

  readonly #settings: Settings;
  readonly #flash: Flash;
  #active?: { track: LoggerTrack; radiusM: number; status: number };
  #lap?: Lap;
  #best?: { lapMs: number; timesMs: number[] };
  #armedMs?: number;
  #lastFix?: { atMs: number; speedMps: number };

  constructor(settings: Settings, flash: Flash) {
    this.#settings = settings;
    this.#flash = flash;
  }

  get inLap() {
    return this.#lap !== undefined;
  }

  get bestLapMs() {
    return this.#best?.lapMs ?? 0;
  }

  status() {
    return {
      status: this.#active?.status ?? TRACK_STATUS.waiting,
      valid: isSet(this.#active?.track.points[0]),
      trackId: this.#active?.track.id ?? 0,
      inLap: Number(this.inLap),
      armed: Number(this.#armedMs !== undefined),
    };
  }

  activate(track: LoggerTrack, radiusM = this.#configuredRadiusM) {
    this.#clear();
    this.#active = { track, radiusM, status: TRACK_STATUS.setByClient };
  }

  /** The track is chosen again at the next fix. */
  forgetTrack() {
    this.#clear();
    this.#active = undefined;
  }

  resetSession(nowMs: number) {
    this.#clear();
    this.sessionStartMs = nowMs;
  }

  /** The lap being driven carries on. */
  zeroCounts() {
    this.lapCount = this.currentLap = this.distanceM = 0;
  }

  follow(fix: Fix, atMs: number) {
    const last = this.#lastFix ?? { atMs, speedMps: 0 };
    this.distanceM += ((fix.speedMps + last.speedMps) / 2) * ((atMs - last.atMs) / 1000);
    this.#lastFix = { atMs, speedMps: fix.speedMps };

    const { track, radiusM } = (this.#active ??= this.#chooseTrack(fix));
    const isNear = (index: number, radii = 1) =>
      isSet(track.points[index]) && distanceM(fix, track.points[index]) <= radiusM * radii;
    const finish = track.type === 0 ? 0 : 1;
    const lap = this.#lap ?? this.#awaitStart(isNear(0), fix, atMs);
    if (!lap) return;

    lap.hasBeenAway ||= !isNear(finish, 2);
    this.#time(lap, atMs);
    if (isNear(finish + 1 + this.sector)) this.#endSector(lap, atMs);
    if (!lap.hasBeenAway || this.distanceM < SHORTEST_LAP_M || !isNear(finish)) return;
    this.#endLap(lap, atMs);
    if (finish === 0) this.#beginLap(atMs, 0);
  }

  get #configuredRadiusM() {
    return this.#settings.track.rad * M_PER_DEGREE;
  }

  #chooseTrack(fix: Fix) {
    const { autoDetect, track } = this.#settings.track;
    const radiusM = this.#configuredRadiusM;
    if (!autoDetect) return { track, radiusM, status: TRACK_STATUS.fixed };
    const awayM = ({ points }: LoggerTrack) => distanceM(fix, points[0]);
    const near = this.#flash.tracks.filter((listed) => awayM(listed) <= DETECT_WITHIN_M);
    return { track: minBy(near, awayM) ?? track, radiusM, status: TRACK_STATUS.detected };
  }

  /** A first lap shows once the car leaves the start circle, and counts from entering it or last standing in it. */
  #awaitStart(inCircle: boolean, { speedMps }: Fix, atMs: number) {
    const armedMs = this.#armedMs;
    if (inCircle) this.#armedMs = speedMps < STANDING_MPS ? atMs : (armedMs ?? atMs);
    else if (armedMs !== undefined) this.#beginLap(armedMs, (speedMps * (atMs - armedMs)) / 1000);
    return this.#lap;
  }

  #beginLap(startMs: number, coveredM: number) {
    this.#lap = { startMs, sectorStartMs: startMs, hasBeenAway: false, timesMs: [] };
    this.#armedMs = undefined;
    this.currentLap++;
    this.sector = this.elapsedMs = 0;
    this.distanceM = coveredM;
  }

  #time(lap: Lap, atMs: number) {
    this.elapsedMs = atMs - lap.startMs;
    while (lap.timesMs.length <= this.distanceM) lap.timesMs.push(this.elapsedMs);
    if (!this.#best || this.elapsedMs < FIRST_PREDICTION_MS) return;
    const { lapMs, timesMs } = this.#best;
    this.predictedMs = lapMs + this.elapsedMs - (timesMs[Math.floor(this.distanceM)] ?? lapMs);
  }

  #endSector(lap: Lap, atMs: number) {
    this.lastSectorMs = atMs - lap.sectorStartMs;
    lap.sectorStartMs = atMs;
    this.sector++;
  }

  #endLap(lap: Lap, atMs: number) {
    this.#endSector(lap, atMs);
    this.lastLapMs = atMs - lap.startMs;
    this.lapCount++;
    this.#lap = undefined;
    if (this.lastLapMs < (this.#best?.lapMs ?? Infinity)) this.#best = { lapMs: this.lastLapMs, timesMs: lap.timesMs };
  }

  #clear() {
    this.zeroCounts();
    this.lastLapMs = this.lastSectorMs = this.predictedMs = 0;
    this.sector = -1;
    this.#lap = this.#best = this.#armedMs = undefined;
  }
}
