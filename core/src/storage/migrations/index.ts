import documents from './001-documents.ts';

/** In order. A released step is never changed: add another. */
export const MIGRATIONS: readonly string[] = [documents];
