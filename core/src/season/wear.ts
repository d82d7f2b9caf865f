import { compact, mapValues, round, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { displayOf, formatMeasure, type UnitChoice } from '../channels/display.ts';
import { formatNumber } from '../channels/numbers.ts';
import { defineCarList } from '../database/preferences.ts';
import { utcMsAt } from '../outings/history.ts';
import { isUndated } from '../sessions/dating.ts';
import type { Wear } from '../sessions/figures.ts';
import type { Session } from '../sessions/session.ts';
import { LONGEST_TEXT } from '../setupSheet/fields.ts';

export const MOST_PARTS = 100;
export const HOUR_MS = 3_600_000;
const SOON_FROM = 0.9;

export const totalWear = (parts: readonly Wear[]): Wear => ({
  distanceM: sumBy(parts, ({ distanceM }) => distanceM),
  engineMs: sumBy(parts, ({ engineMs }) => engineMs),
});

const amount = z.number('Enter a number.');
const lifeSchema = amount.positive('It must be above zero.').nullable();
const doneSchema = amount.min(0, 'It cannot be negative.').nullable();

const partSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(LONGEST_TEXT),
  /** It falls due at whichever comes first. */
  lifeMs: lifeSchema,
  lifeM: lifeSchema,
  fittedUtcMs: z.number(),
  /** What it had done by then. */
  earlier: z.object({ distanceM: doneSchema, engineMs: doneSchema }),
});

/** Anything that is replaced or serviced by engine hours or distance. */
export type Part = z.infer<typeof partSchema>;

export const partsPreference = defineCarList('parts', z.array(partSchema).max(MOST_PARTS), ({ id }) => id);

export const renewed = (part: Omit<Part, 'fittedUtcMs' | 'earlier'>, utcMs: number): Part => ({
  ...part,
  fittedUtcMs: utcMs,
  earlier: { distanceM: null, engineMs: null },
});

/** By the name of the amount. */
export function problemsWith(part: Part): Partial<Record<'lifeMs' | 'lifeM' | keyof Wear, string>> {
  const issues = partSchema.omit({ name: true }).safeParse(part).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.at(-1), message]));
}

/** A part that was fitted between two outings has done only the later ones. */
function wearSince(utcMs: number, session: Session): readonly Wear[] {
  if (isUndated(session)) return [];
  if (session.startedUtcMs >= utcMs) return [session];
  return session.outings.flatMap((outing) => {
    const share = Math.min(1, (utcMsAt(session, outing.endMs) - utcMs) / (outing.endMs - outing.startMs));
    return share > 0 ? { distanceM: share * outing.distanceM, engineMs: share * outing.engineMs } : [];
  });
}

/** `sessions` are the car's own. */
export function lifeOf(part: Part, sessions: readonly Session[]) {
  const earlier = mapValues(part.earlier, (value) => value ?? 0);
  const done = totalWear([earlier, ...sessions.flatMap((session) => wearSince(part.fittedUtcMs, session))]);
  const usedShare = Math.max(done.engineMs / (part.lifeMs ?? Infinity), done.distanceM / (part.lifeM ?? Infinity));
  const standing = usedShare >= 1 ? 'due' : usedShare >= SOON_FROM ? 'soon' : 'good';
  return { part, done, usedShare, standing } as const;
}

export type PartLife = ReturnType<typeof lifeOf>;

export const formatHours = (ms: number) => formatNumber(ms / HOUR_MS, 1);

/** "7.2 of 10 h · 640 of 1500 km" */
export function describeLife({ part: { lifeMs, lifeM }, done }: PartLife, choice: UnitChoice) {
  const driven = displayOf({ units: 'km', precision: 0 }, choice).format(done.distanceM / 1000);
  return compact([
    lifeMs && `${formatHours(done.engineMs)} of ${round(lifeMs / HOUR_MS, 2)} h`,
    lifeM && `${driven} of ${formatMeasure(lifeM / 1000, 'km', 0, choice)}`,
  ]).join(' · ');
}
