import { groupBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineCarList } from '../database/preferences.ts';
import { historyOfCar } from '../outings/history.ts';
import type { Session } from '../sessions/session.ts';
import { LONGEST_TEXT } from '../setupSheet/fields.ts';
import { fillSheets, type SheetEntry, type Standing } from '../setupSheet/sheet.ts';
import { totalWear } from './wear.ts';

export const MOST_EARLIER_CYCLES = 999;

export const tyreSetSchema = z.object({
  name: z.string().min(1).max(LONGEST_TEXT),
  /** Those that no session shows. */
  earlierCycles: z.int().min(0).max(MOST_EARLIER_CYCLES).default(0),
  /** It is no longer offered on a setup sheet. */
  isRetired: z.boolean().default(false),
});

export type TyreSet = z.infer<typeof tyreSetSchema>;

/** A set exists once a setup sheet names it. This holds what else has been said of it. */
export const tyreSetsPreference = defineCarList('tyreSets', z.array(tyreSetSchema), ({ name }) => name);

/** By session: the set that each of its outings ran on, where that is known. */
export type TyresRun = ReadonlyMap<string, readonly (string | undefined)[]>;

/** `said` is the sheets' `tyreSet` field, by session. */
export function tyresRun(sessions: readonly Session[], said: Record<string, SheetEntry[] | undefined>): TyresRun {
  const run = new Map<string, (string | undefined)[]>();
  function follow(history: readonly Session[]) {
    let standing: Standing = new Map();
    for (const session of history) {
      const filled = fillSheets(standing, session, said[session.id] ?? []);
      run.set(
        session.id,
        filled.sheets.map(({ tyreSet }) => tyreSet?.value?.toString()),
      );
      standing = filled.standing;
    }
  }
  for (const carId of uniq(sessions.map((session) => session.carId))) follow(historyOfCar(carId, sessions));
  for (const session of sessions) if (!run.has(session.id)) follow([session]);
  return run;
}

/** `sessions` are the car's own, newest first. A heat cycle is an outing with a timed lap. */
export function tyreSetLives(sessions: readonly Session[], run: TyresRun, known: readonly TyreSet[]) {
  const outings = sessions.flatMap(({ id, outings: listed }) =>
    listed.map((outing, index) => ({ outing, name: run.get(id)?.[index] })).reverse(),
  );
  const onEach = groupBy(outings, ({ name }) => (name ? ` ${name}` : ''));
  const names = uniq([...outings, ...known].flatMap(({ name }) => name ?? []));
  return names.map((name) => {
    const set = known.find((each) => each.name === name) ?? { name, earlierCycles: 0, isRetired: false };
    const driven = (onEach[` ${name}`] ?? []).map(({ outing }) => outing);
    const heatCycles = set.earlierCycles + driven.filter(({ lapCount }) => lapCount > 0).length;
    return { set, heatCycles, distanceM: totalWear(driven).distanceM };
  });
}

export type TyreSetLife = ReturnType<typeof tyreSetLives>[number];
