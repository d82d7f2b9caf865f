import { messageOf, UserError } from '../base/errors.ts';
import type { Sql } from '../database/database.ts';

const IN_WORDS = {
  full: 'Storage is full. Delete a session, or make room on this device.',
  damaged: 'Stored data is damaged. See Settings, Your data.',
  failing: 'This device’s storage is not working. Try again, or restart the app.',
  newer: 'Your data was saved by a newer version of the app. It is untouched: update the app to open it.',
  absent: 'The app is running without storage, so nothing can be saved.',
};

export type StorageProblem = keyof typeof IN_WORDS;

export class StorageError extends UserError {
  readonly problem: StorageProblem;

  constructor(problem: StorageProblem, cause?: unknown) {
    super(IN_WORDS[problem], { cause });
    this.problem = problem;
  }
}

export const problemOf = (error: unknown) => (error instanceof StorageError ? error.problem : undefined);

// expo-sqlite gives no codes in a browser, so SQLite's own words are all that every platform shares.
const SAYS_FULL = /disk is full|quota|no space/i;
/** A damaged header can also claim a format that may not be written, or read. */
const SAYS_DAMAGED = /image is malformed|malformed database|not a database|unsupported file format|readonly database/;

export function plainError(error: unknown): UserError {
  if (error instanceof UserError) return error;
  const words = messageOf(error);
  return new StorageError(SAYS_FULL.test(words) ? 'full' : SAYS_DAMAGED.test(words) ? 'damaged' : 'failing', error);
}

export function throwPlainly(error: unknown): never {
  throw plainError(error);
}

export const withPlainErrors = (sql: Sql): Sql => ({
  exec: (statements) => sql.exec(statements).catch(throwPlainly),
  run: (statement, ...values) => sql.run(statement, ...values).catch(throwPlainly),
  all: (query, ...values) => sql.all<never>(query, ...values).catch(throwPlainly),
});
