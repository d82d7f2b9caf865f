import { z } from 'zod';
import { defineDeviceSetting } from '../../database/preferences.ts';
import { layoutOf, layoutSchema, type Layout } from '../../panels/layout.ts';

export const PRESETS = ['crewChief', 'engineer', 'phone'] as const;
export type Preset = (typeof PRESETS)[number];
/** `pair` is each half of two cars side by side. */
export type BoardName = Preset | 'pair';

/** A narrow window shows each in the order listed. */
export const READY_MADE: Record<BoardName, Layout> = {
  crewChief: layoutOf([
    { kind: 'lap', column: 0, columns: 8, rows: 4 },
    { kind: 'nextStop', column: 17, columns: 7, rows: 4 },
    { kind: 'stintAndFuel', column: 8, columns: 9, rows: 4 },
    { kind: 'messages', column: 17, columns: 7, rows: 16 },
    { kind: 'vitals', column: 0, columns: 8, rows: 5 },
    { kind: 'strategy', column: 0, columns: 8, rows: 11 },
    { kind: 'rivals', column: 8, columns: 9, rows: 8 },
    { kind: 'laps', column: 8, columns: 9, rows: 8 },
    { kind: 'stints', column: 0, columns: 24, rows: 4 },
    { kind: 'standings', column: 0, columns: 10, rows: 22 },
    { kind: 'flag', column: 17, columns: 7, rows: 11 },
    { kind: 'map', column: 10, columns: 7, rows: 11 },
    { kind: 'plan', column: 10, columns: 7, rows: 11 },
    { kind: 'raceControls', column: 17, columns: 7, rows: 11 },
  ]),
  engineer: layoutOf([
    { kind: 'vitals', column: 0, columns: 15, rows: 10 },
    { kind: 'lap', column: 15, columns: 9, rows: 4 },
    { kind: 'laps', column: 15, columns: 9, rows: 20 },
    { kind: 'map', column: 0, columns: 8, rows: 14 },
    { kind: 'messages', column: 8, columns: 7, rows: 14 },
  ]),
  phone: layoutOf([
    { kind: 'lap', column: 0, columns: 12, rows: 4 },
    { kind: 'stintAndFuel', column: 12, columns: 12, rows: 4 },
    { kind: 'nextStop', column: 12, columns: 12, rows: 4 },
    { kind: 'rivals', column: 0, columns: 12, rows: 8 },
    { kind: 'vitals', column: 0, columns: 12, rows: 5 },
    { kind: 'messages', column: 12, columns: 12, rows: 16 },
    { kind: 'strategy', column: 12, columns: 12, rows: 11 },
    { kind: 'map', column: 0, columns: 12, rows: 8 },
    { kind: 'laps', column: 0, columns: 12, rows: 13 },
    { kind: 'stints', column: 12, columns: 12, rows: 6 },
    { kind: 'standings', column: 0, columns: 12, rows: 14 },
    { kind: 'flag', column: 12, columns: 12, rows: 7 },
  ]),
  pair: layoutOf([
    { kind: 'lap', column: 0, columns: 12, rows: 5 },
    { kind: 'nextStop', column: 12, columns: 12, rows: 5 },
    { kind: 'stintAndFuel', column: 12, columns: 12, rows: 6 },
    { kind: 'vitals', column: 0, columns: 12, rows: 6 },
    { kind: 'laps', column: 0, columns: 24, rows: 13 },
    { kind: 'rivals', column: 0, columns: 24, rows: 8 },
  ]),
};

/** Null follows the window. */
export const presetPreference = defineDeviceSetting('wallPreset', z.enum(PRESETS).nullable(), null);

/** Null until the viewer changes it, so that until then it gains the panels of a newer app. */
export const arrangedPreference = (board: BoardName) =>
  defineDeviceSetting(`wallBoard.${board}`, layoutSchema.nullable(), null);
