import { createTurns } from '../base/turns.ts';

export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection, as expo-sqlite or node:sqlite gives it. */
export interface Sql {
  exec(statements: string): Promise<void>;
  run(statement: string, ...values: SqlValue[]): Promise<void>;
  all<Row>(query: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  /** All or nothing. Everything else waits, recording included: keep it short, and use only `sql` inside. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

/** Callers take turns, so that nobody's statement lands inside another's transaction. */
export function takingTurns(sql: Sql): Database {
  const inTurn = createTurns();
  return {
    exec: (statements) => inTurn(() => sql.exec(statements)),
    run: (statement, ...values) => inTurn(() => sql.run(statement, ...values)),
    all: (query, ...values) => inTurn(() => sql.all(query, ...values)),
    transaction: (work) =>
      inTurn(async () => {
        await sql.exec('BEGIN');
        try {
          const result = await work(sql);
          await sql.exec('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and refuses to do it twice.
          await sql.exec('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
