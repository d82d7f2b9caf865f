import type { Sql } from '@rtd/core/database/database';
import { memoize } from 'es-toolkit';
import { DatabaseSync } from 'node:sqlite';

export function nodeSqlite(path = ':memory:'): Sql & { close(): void } {
  const database = new DatabaseSync(path);
  const prepared = memoize((statement: string) => database.prepare(statement));
  return {
    exec: async (statements) => database.exec(statements),
    run: async (statement, ...values) => void prepared(statement).run(...values),
    all: async (query, ...values) => prepared(query).all(...values) as never[],
    close: () => database.close(),
  };
}
