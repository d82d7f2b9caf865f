import { createTurns } from '../base/turns.ts';

export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection, as expo-sqlite or node:sqlite gives it. */
export interface Sql {
  exec(statements: string): Promise<void>;
  run(statement: string, ...values: SqlValue[]): Promise<void>;
  all<Row>(query: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  /**
   * All or nothing. Everything else waits, recording included: keep it short, and use only `within` inside. One that is
   * begun on `within` is part of this one. Work that meets damage is run again, on a sound copy of the database.
   */
  transaction<T>(work: (within: Database) => Promise<T>): Promise<T>;
  /** Runs the action once what has been written is kept: at once, outside a transaction. */
  afterCommit(action: () => void): void;
}

/** Runs work that frees space, even on a disk with no room to note what is changing. It may be run more than once. */
export type MakingRoom = <T>(work: (database: Database) => Promise<T>) => Promise<T>;

/** Callers take turns, so that nobody's statement lands inside another's transaction. */
export function takingTurns(sql: Sql): Database {
  const inTurn = createTurns();
  return {
    exec: (statements) => inTurn(() => sql.exec(statements)),
    run: (statement, ...values) => inTurn(() => sql.run(statement, ...values)),
    all: (query, ...values) => inTurn(() => sql.all(query, ...values)),
    afterCommit: (action) => action(),
    async transaction(work) {
      const actions: (() => void)[] = [];
      const within: Database = {
        ...sql,
        transaction: (part) => part(within),
        afterCommit: (action) => void actions.push(action),
      };
      const result = await inTurn(() => allOrNothing(sql, () => work(within)));
      for (const action of actions) action();
      return result;
    },
  };
}

/** Without storage every read finds nothing. For work to which that would mean that nothing is stored. */
export const requireStorage = (database: Database) => database.transaction(async () => {});

/** For long work, which waiting for the disk at each commit would slow. A kill still loses nothing of a recording. */
export async function inBulk<T>(database: Database, work: () => Promise<T>) {
  try {
    await database.exec('PRAGMA synchronous = NORMAL');
    return await work();
  } finally {
    await database.exec('PRAGMA synchronous = FULL');
  }
}

async function allOrNothing<T>(sql: Sql, work: () => Promise<T>) {
  await sql.exec('BEGIN');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it twice.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
