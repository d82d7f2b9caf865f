import { UserError } from '@rtd/core/base/errors';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits.ts';

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  DATABASE_SCHEMA: z
    .string()
    .regex(/^[a-z][a-z0-9_]*$/, 'use small letters, digits and _')
    .optional(),
  JOIN_CODE: z.string().trim().min(12, 'use 12 characters or more').max(200).optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().optional(),
  RETENTION_DAYS: z.coerce.number().int().min(1).max(36_500).optional(),
  TEAM_QUOTA_MB: z.coerce
    .number()
    .int()
    .min(1)
    .default(LIMITS.bytesPerTeam / 1e6),
});

/** A blank variable counts as unset. */
export function settingsFrom(environment: NodeJS.ProcessEnv) {
  const { data, error } = environmentSchema.safeParse(pickBy(environment, Boolean));
  if (error) throw new UserError(`${error.issues[0].path.join()} is wrong: ${error.issues[0].message}.`);
  return {
    databaseUrl: data.DATABASE_URL,
    schema: data.DATABASE_SCHEMA,
    joinCode: data.JOIN_CODE,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    retentionDays: data.RETENTION_DAYS,
    limits: { bytesPerTeam: 1e6 * data.TEAM_QUOTA_MB },
  };
}
