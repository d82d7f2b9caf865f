import { range } from 'es-toolkit';
import { driveThrough } from './drives.ts';

const LAUNCH_MPS2 = 5;

/** A slalom north from the start at 0,0, a sweeper, and offsets south to the finish at 120,20. */
const CONES = [
  ...range(0, 200).map((y) => [y < 20 ? 0 : 6 * Math.sin(((y - 20) * Math.PI) / 30), y]),
  ...range(0, 180, 3).map((deg) => [
    60 - 60 * Math.cos((deg * Math.PI) / 180),
    200 + 60 * Math.sin((deg * Math.PI) / 180),
  ]),
  ...range(200, 19, -1).map((y) => [y < 50 ? 120 : 120 + 14 * Math.sin(((200 - y) * Math.PI) / 50), y]),
];

/** From the grid to the start, a run at up to this speed, and slowly back to the grid. */
const runAt = (mps, gridS) => [
  [0, -60, 3],
  [0, 0, 3, 6],
  ...CONES.slice(1).map(([x, y], step) => [
    x,
    y,
    Math.min(mps, Math.sqrt(LAUNCH_MPS2 / 2) * (Math.sqrt(step) + Math.sqrt(step + 1))),
  ]),
  [120, 0, 12],
  [120, -10, 8],
  [120, -60, 3],
  [50, -60, 3, gridS],
];

/** One run for each top speed. */
export const autocrossDay = (speedsMps, { gridS = 20, ...options } = {}) =>
  driveThrough([[50, -60, 3, gridS], ...speedsMps.flatMap((mps) => runAt(mps, gridS))], options);
