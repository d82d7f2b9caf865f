import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { NOT_A_NUMBER } from '../alarms/rule.ts';
import { CORNERS } from '../channels/wheels.ts';
import { defineCarList, defineDeviceSetting, definePreference } from '../database/preferences.ts';

export const MOST_SCREENS = 100;
export const MOST_ZONES = 16;
export const LONGEST_TITLE = 24;
export const COLUMNS = 4;
/** Four rows of four still read on a phone on its side. */
export const CELLS = 16;
const MOST_GAUGES = CELLS + 2;

const cornerSchema = z.object({ zones: z.array(z.string()).max(MOST_ZONES), pressure: z.string().nullable() });

export const gaugeSchema = z
  .object({
    id: z.string(),
    /** A key of the app's gauge catalogue. One from a later version is kept, though it cannot be drawn. */
    type: z.string(),
    /** Blank for the channel's own name. */
    label: z.string().max(LONGEST_TITLE).default(''),
    channel: z.string(),
    /** The centre of a rev counter, or the lengthwise axis of a g-g circle. */
    secondChannel: z.string().nullable().default(null),
    span: z.number().int().min(1).max(COLUMNS).default(1),
    /** 0 is a thin strip across the screen. */
    rows: z.number().int().min(0).max(4).default(1),
    /** Of `min`, `max` and `redline`. */
    units: z.string(),
    min: z.number(),
    max: z.number(),
    redline: z.number().nullable().default(null),
    /** Whole numbers, in place of the channel's precision. */
    isRounded: z.boolean().default(false),
    corners: z.partialRecord(z.enum(CORNERS), cornerSchema).default({}),
    /** Zone 1 is the outer edge, not the inner. */
    isFlipped: z.boolean().default(false),
    showScale: z.boolean().default(true),
  })
  .refine(({ min, max }) => min < max, { path: ['max'], message: 'Must be above the minimum.' });

export const titleSchema = z.string().trim().min(1, 'A screen needs a name.').max(LONGEST_TITLE);

const screenSchema = z.object({
  id: z.string(),
  title: titleSchema,
  /** Each takes the first free place that fits it. */
  gauges: z.array(gaugeSchema).max(MOST_GAUGES),
  /** A ready-made screen chosen before the car was heard, to be fitted when it is. */
  fitLater: z.string().optional(),
  /** The kinds of source that gave it its shape meanwhile. Absent for a logger. */
  shapedFor: z.array(z.string()).optional(),
});

export type Gauge = z.infer<typeof gaugeSchema>;
export type DashScreen = z.infer<typeof screenSchema>;

export const screensSchema = z.array(screenSchema).max(MOST_SCREENS);

export const screensPreference = defineCarList('dashScreens', screensSchema, ({ id }) => id);
/** The id of the screen in view. */
export const pagePreference = defineDeviceSetting('dashPage', z.string(), '');
export const bottomBarPreference = definePreference('bottomBar', z.boolean(), true);

export const fitsOneScreen = (gauges: readonly Gauge[]) =>
  gauges.length <= MOST_GAUGES && sumBy(gauges, ({ span, rows }) => span * rows) <= CELLS;

type GaugeProblems = Partial<Record<'min' | 'max' | 'redline' | 'size', string>>;

/** What stops a gauge being saved beside the others on its screen, by field. */
export function gaugeProblems(gauge: Gauge, others: readonly Gauge[]): GaugeProblems {
  const { min, max, redline } = gauge;
  const problems: GaugeProblems = {};
  if (min >= max) problems.max = 'Must be above the minimum.';
  if (!Number.isFinite(min)) problems.min = NOT_A_NUMBER;
  if (!Number.isFinite(max)) problems.max = NOT_A_NUMBER;
  if (redline !== null && !(redline >= min && redline <= max)) {
    problems.redline = 'Must be between the minimum and the maximum.';
  }
  if (!fitsOneScreen([...others, gauge])) problems.size = 'No room on this screen. Make it smaller, or remove another.';
  return problems;
}

export function withMoved<T>(items: readonly T[], from: number, to: number): T[] {
  const others = items.filter((_, index) => index !== from);
  others.splice(Math.max(0, to), 0, items[from]);
  return others;
}

/** Replaces the item with the same id, or adds it at the end. */
export const withItem = <T extends { id: string }>(items: readonly T[], item: T): T[] =>
  items.some(({ id }) => id === item.id) ? items.map((each) => (each.id === item.id ? item : each)) : [...items, item];
