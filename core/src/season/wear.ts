import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCarList } from '../database/preferences.ts';
import { utcMsAt } from '../outings/history.ts';
import { isUndated } from '../sessions/dating.ts';
import type { Wear } from '../sessions/figures.ts';
import type { Session } from '../sessions/session.ts';
import { LONGEST_TEXT } from '../setupSheet/fields.ts';

export const MOST_PARTS = 100;
const SOON_FROM = 0.9;

export const totalWear = (parts: readonly Wear[]): Wear => ({
  distanceM: sumBy(parts, ({ distanceM }) => distanceM),
  engineMs: sumBy(parts, ({ engineMs }) => engineMs),
});

const partSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(LONGEST_TEXT),
  /** It falls due at whichever comes first. */
  lifeMs: z.number().positive().nullable(),
  lifeM: z.number().positive().nullable(),
  fittedUtcMs: z.number(),
  /** What it had done by then. */
  earlier: z.object({ distanceM: z.number().min(0), engineMs: z.number().min(0) }),
});

/** Anything that is replaced or serviced by engine hours or distance. */
export type Part = z.infer<typeof partSchema>;

export const partsPreference = defineCarList('parts', z.array(partSchema).max(MOST_PARTS), ({ id }) => id);

export const renewed = (part: Part, utcMs: number): Part => ({ ...part, fittedUtcMs: utcMs, earlier: totalWear([]) });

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
  const done = totalWear([part.earlier, ...sessions.flatMap((session) => wearSince(part.fittedUtcMs, session))]);
  const usedShare = Math.max(done.engineMs / (part.lifeMs ?? Infinity), done.distanceM / (part.lifeM ?? Infinity));
  const standing = usedShare >= 1 ? 'due' : usedShare >= SOON_FROM ? 'soon' : 'good';
  return { part, done, usedShare, standing } as const;
}

export type PartLife = ReturnType<typeof lifeOf>;
