import { SECRET_NAMES, type Secrets } from '../base/ports.ts';
import type { Database } from '../database/database.ts';

/** Leaves an empty file, as on a new install. The tables go too, so a write still under way cannot bring data back. */
export async function deleteAll({ database, secrets }: { database: Database; secrets: Secrets }) {
  for (const name of SECRET_NAMES) await secrets.set(name, null);
  await database.exec('PRAGMA secure_delete = ON; PRAGMA foreign_keys = OFF');
  await database.transaction(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) await sql.exec(`DROP TABLE "${name}"`);
    await sql.exec('PRAGMA user_version = 0');
  });
  await database.exec('PRAGMA incremental_vacuum; PRAGMA wal_checkpoint(TRUNCATE)');
}
