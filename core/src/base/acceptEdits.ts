import type { z } from 'zod';

interface Verdict<T> {
  /** What was stored, with every edit that the schema takes. */
  accepted: T;
  /** Why each of the others was left out. */
  refusals: Partial<Record<keyof T, string>>;
}

/** One wrong field holds back no other. An edit that is right only beside another is taken with it. */
export function acceptEdits<T extends object>(
  schema: z.ZodType<T>,
  stored: T,
  edits: [keyof T, unknown][],
): Verdict<T> {
  const refusals: Verdict<T>['refusals'] = {};
  for (const [key, value] of edits) {
    const { data, error } = schema.safeParse({ ...stored, [key]: value });
    const others = edits.filter(([other]) => other !== key);
    if (!error) return acceptEdits(schema, data, others);
    refusals[key] = error.issues[0].message;
  }
  return { accepted: stored, refusals };
}
