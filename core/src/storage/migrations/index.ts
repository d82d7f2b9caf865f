import type { Sql } from '../../database/database.ts';
import documents from './001-documents.ts';
import sessions from './002-sessions.ts';
import entries from './003-entries.ts';

/** In order. A released step is never changed: add another. */
export const MIGRATIONS: readonly (string | ((sql: Sql) => Promise<void>))[] = [documents, sessions, entries];
