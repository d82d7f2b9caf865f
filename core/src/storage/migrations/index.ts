import documents from './001-documents.ts';
import sessions from './002-sessions.ts';

/** In order. A released step is never changed: add another. */
export const MIGRATIONS: readonly string[] = [documents, sessions];
