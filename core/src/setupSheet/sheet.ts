import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { CORNERS } from '../channels/wheels.ts';
import { defineEntries } from '../database/entry.ts';
import { defineCarList } from '../database/preferences.ts';
import { utcMsAt } from '../outings/history.ts';
import { outingAt, type Outing } from '../outings/outing.ts';
import type { Session } from '../sessions/session.ts';
import { carriedForMs, pressureField, valueSchema, type Field, type Value } from './fields.ts';

const saidSchema = z.object({ field: z.string().max(80), value: valueSchema });
export type Said = z.infer<typeof saidSchema>;

const sheetEntrySchema = saidSchema.extend({
  atMs: z.number(),
  /** Set on a copy of what an earlier session said at that date. It counts only where that session is missing. */
  carriedFromUtcMs: z.number().optional(),
});

/** One field of the outing that is nearest this moment, so that it survives re-timing. */
export type SheetEntry = z.infer<typeof sheetEntrySchema>;

/** Per session. */
export const sheetEntries = defineEntries('setupSheet', sheetEntrySchema, ({ field, atMs }) => `${field} ${atMs}`);

/** What has been set for an outing that has yet to begin. */
export const nextSheetPreference = defineCarList('nextSetupSheet', z.array(saidSchema), ({ field }) => field);

export interface SheetLine {
  value: Value;
  source: 'entered' | 'sensor' | 'carried';
  /** What it replaced, if that was something else. */
  was?: Value;
}

export type SetupSheet = Partial<Record<Field, SheetLine>>;

/** The last word on each field, and the date of the outing for which it was said. */
export type Standing = ReadonlyMap<string, { value: Value; utcMs: number }>;

export function numberIn(sheet: SetupSheet, field: Field) {
  const value = sheet[field]?.value;
  return typeof value === 'number' ? value : undefined;
}

/** For each outing, one for each field. Where outings have been joined, the one nearest the start counts. */
export function entriesByOuting({ outings }: Session, entries: readonly SheetEntry[]): SheetEntry[][] {
  const byOuting = groupBy(entries, ({ atMs }) => outings.indexOf(outingAt(outings, atMs)!));
  return outings.map(({ startMs }, index) => {
    const isCopy = ({ carriedFromUtcMs }: SheetEntry) => Number(carriedFromUtcMs !== undefined);
    const bestFirst = sortBy(byOuting[index] ?? [], [isCopy, ({ atMs }) => Math.abs(atMs - startMs), 'atMs']);
    return uniqBy(bestFirst, ({ field }) => field);
  });
}

/** What stands for an outing at this date, before anything is said of it. */
export const carriedTo = (utcMs: number, standing: Standing) =>
  new Map([...standing].filter(([field, said]) => Math.abs(utcMs - said.utcMs) < carriedForMs(field)));

/** The sheet of an outing at this date, and what stands after it. */
export function fillSheet(before: Standing, utcMs: number, said: readonly Omit<SheetEntry, 'atMs'>[]) {
  const standing = carriedTo(utcMs, before);
  const sheet: SetupSheet = {};
  for (const { field, value, carriedFromUtcMs } of said) {
    const held = standing.get(field);
    if (carriedFromUtcMs === undefined) {
      const isChange = held && held.value !== null && held.value !== value;
      sheet[field as Field] = { value, source: 'entered', ...(isChange && { was: held.value }) };
      standing.set(field, { value, utcMs });
    } else if (!held || held.utcMs < carriedFromUtcMs) standing.set(field, { value, utcMs: carriedFromUtcMs });
  }
  for (const [field, { value }] of standing) sheet[field as Field] ??= { value, source: 'carried' };
  return { sheet, standing: standing as Standing };
}

/** A sheet for each of the session's outings, and what stands after the last. */
export function fillSheets(before: Standing, session: Session, entries: readonly SheetEntry[]) {
  let standing = before;
  const sheets = entriesByOuting(session, entries).map((said, index) => {
    const filled = fillSheet(standing, utcMsAt(session, session.outings[index].startMs), said);
    standing = filled.standing;
    return filled.sheet;
  });
  return { sheets, standing };
}

/** What the car's own sensors read takes the place of what was carried, but not of what was entered. */
export function withSensors(sheet: SetupSheet, { coldKpa, hotKpa, vitals }: Outing): SetupSheet {
  const sensed: [Field, number | undefined][] = [['air', vitals.ambientTemp?.mean]];
  for (const wheel of CORNERS) {
    sensed.push([pressureField('cold', wheel), coldKpa[wheel]], [pressureField('hot', wheel), hotKpa[wheel]]);
  }
  const filled = { ...sheet };
  for (const [field, value] of sensed) {
    const isEntered = sheet[field]?.source === 'entered' && sheet[field].value !== null;
    if (value !== undefined && !isEntered) filled[field] = { value, source: 'sensor' };
  }
  return filled;
}
