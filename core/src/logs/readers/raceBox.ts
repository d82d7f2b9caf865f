import { plainName } from '../../channels/meanings.ts';
import type { LogFormat } from '../format.ts';
import { columnsOf, findSheet, sheetReader } from '../reading/sheet.ts';

/** Speed and altitude follow the owner's settings, so they are not here. */
const UNITS: [name: RegExp, units: string][] = [
  [/^(latitude|longitude|heading|leanangle)$/, 'deg'],
  [/^gforce/, 'G'],
  [/^gyro/, 'deg/s'],
];

export const raceBox: LogFormat = {
  id: 'racebox',
  name: 'RaceBox',
  heightFollowsSpeed: true,
  open(head) {
    const isRaceBox = /\bformat\W{1,5}racebox|\brecord\W{1,5}time\W{1,5}latitude\b|\bgforcez\b.{0,200}\brecord\b/i.test(
      head.text,
    );
    const sheet = isRaceBox ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    const unitsOf = (name: string) => UNITS.find(([pattern]) => pattern.test(plainName(name)))?.[1];
    const columns = columnsOf(sheet).map(({ name, units }) => ({ name, units: units || unitsOf(name) }));
    return sheetReader(sheet, columns);
  },
};
