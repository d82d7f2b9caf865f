import type { Stop } from '../base/listeners.ts';
import type { Watched } from '../base/watched.ts';
import type { LatLon } from '../tracks/geo.ts';

/** Null is what the system does not say. */
export interface PhoneFix extends LatLon {
  /** When it was taken. A phone does not say whether that is by its own date or by the satellites. */
  stampMs: number;
  /** The system's guess at a radius that holds the true place. */
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  altitudeM: number | null;
}

type Axes = readonly [right: number, top: number, outOfScreen: number];

export interface PhoneMotion {
  /** The sensor's own, which counts from when the phone started. */
  clockMs: number;
  /** With gravity, so that a phone on its back gives 0, 0, 1. */
  accelG: Axes;
  turnDegPerS: Axes | null;
}

export type LocationObstacle = 'unasked' | 'refused' | 'approximate' | 'switchedOff';

/** The GPS and motion sensors of the device that the app runs on. */
export interface PhoneSensors {
  obstacle(): Promise<LocationObstacle | null>;
  /** What to change, in this system's words. */
  advice: Partial<Record<LocationObstacle, string>>;
  /** Shows the system's question, if it will still ask. */
  askForLocation(): Promise<unknown>;
  /** It goes on with the screen off, but a phone lets it start only while the app is in view. */
  startGps(onFix: (fix: PhoneFix) => void): Promise<void>;
  /** Also ends what the system has kept going since the app last ran. */
  stopGps(): Promise<void>;
  watchMotion?(onMotion: (motion: PhoneMotion) => void): Stop;
  isInView: Watched<boolean>;
}
