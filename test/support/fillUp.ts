const TEXT = 'json_quote(hex(zeroblob(? / 2)))';
const BALLAST = [
  `documents VALUES ('ballast', '', random(), ${TEXT})`,
  `entries VALUES ('ballast', '', random(), ${TEXT}, 0)`,
  `tail_chunks VALUES ('ballast', 0, 0, 0, 0, zeroblob(?), 0)`,
];

/** A really full database: it can take no page more, and those that it writes to have no room left. Gives the way back. */
export async function fillUp(sql) {
  await sql.exec('PRAGMA max_page_count = 1');
  for (const ballast of BALLAST) {
    for (let bytes = 4096; bytes >= 1;) await sql.run(`INSERT INTO ${ballast}`, bytes).catch(() => (bytes /= 8));
  }
  return () => sql.exec('PRAGMA max_page_count = 1000000000');
}
