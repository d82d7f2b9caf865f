import { expect } from 'vitest';
import { lineAt, OVAL_LINES, ovalDrive, ovalLap } from '../../timing/testing/drives.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';
import { raceCar } from './raceCar.ts';

// The oval's home straight runs east along y = 0, and its pit lane beside it.
export const OVAL = { ...bareTrack('line', OVAL_LINES), id: 'own:oval' };
export const withPitLines = (exitX = -100) => ({
  ...OVAL,
  pitEntry: lineAt(-400, -20, 90),
  pitExit: lineAt(exitX, -20, 90),
});
const SHAPE = { halfStraightM: 1200 };
export const lap = (seconds = 100) => ovalLap(seconds, SHAPE);

/** The first bend at this speed, with a wait at its apex. */
export const slowLap = (mps, waitS = 0) =>
  lap().map(([x, y, usualMps], index) =>
    index > 0 && index <= 30 ? [x, y, mps, index === 15 ? waitS : 0] : [x, y, usualMps],
  );

/** 300 m of lane at 10 m/s, with a halt for each wait. */
export function inLap(waitsS, { y = -20, before = lap(), mps = 10 } = {}) {
  const racingMps = before.at(-1)[2];
  const halts = waitsS.map((waitS, index) => [-250 + 100 * index, y, mps, waitS]);
  const lane = [[-480, 0, racingMps], [-400, y, Math.min(30, racingMps)], ...halts, [-100, y, mps], [-40, 0, 30]];
  return [...before.slice(0, -1), ...lane, [0, 0, 50]];
}

export async function driveOval(laps, { track = withPitLines(), ...options } = {}) {
  const car = await raceCar(options);
  async function raceOn(own) {
    await car.entries.of(ownTracks).put(own);
    await car.timing.chooseTrack(own);
  }
  await raceOn(track);
  await car.drive(ovalDrive(laps, { ...SHAPE, hz: 5 }).map(options.distort ?? ((row) => row)));
  expect(car.faults.recent.get()).toEqual([]);
  return { ...car, raceOn };
}
