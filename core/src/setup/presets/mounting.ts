import { valueAt, type Json, type JsonObject, type Path } from '../json.ts';

const [X, Y, Z, YAW, PITCH, ROLL] = [0, 1, 2, 3, 4, 5];
const RATE_ABOUT = [ROLL, PITCH, YAW];
const MODE = { normal: 1, inverted: 2 };

/** The logger's axis, and its sign, that points to the car's front and to its right. */
const FACINGS = {
  Forward: [X, 1, Y, 1],
  Right: [Y, -1, X, 1],
  Back: [X, -1, Y, -1],
  Left: [Y, 1, X, -1],
};

export interface Mounting {
  /** Where the logger's own front points. */
  facing: keyof typeof FACINGS;
  isUpsideDown: boolean;
}

export const FACING_NAMES = Object.keys(FACINGS) as Mounting['facing'][];

/** The IMU settings that turn the logger's axes into the car's: X forward, Y right, Z down. */
export function settingsFor({ facing, isUpsideDown }: Mounting): [Path, Json][] {
  const [frontAxis, frontSign, rightAxis, rightSign] = FACINGS[facing];
  const sources = [
    [frontAxis, frontSign],
    [rightAxis, rightSign],
    [Z, 1],
  ];
  return sources.flatMap(([axis, sign], carAxis): [Path, Json][] => {
    const mode = sign > 0 === (isUpsideDown && axis !== X) ? MODE.inverted : MODE.normal;
    return [
      [[carAxis, 'chan'], axis],
      [[carAxis, 'mode'], mode],
      [[RATE_ABOUT[carAxis], 'chan'], RATE_ABOUT[axis]],
      [[RATE_ABOUT[carAxis], 'mode'], mode],
    ];
  });
}

/** Undefined where the axes were set one by one to something else. */
export const mountingOf = (imu: JsonObject) =>
  FACING_NAMES.flatMap((facing) => [false, true].map((isUpsideDown): Mounting => ({ facing, isUpsideDown }))).find(
    (mounting) => settingsFor(mounting).every(([path, value]) => valueAt(imu, path) === value),
  );
