import { ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { withHabit } from '@rtd/core/coach/testing/habits';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { run } from './commands/coach.ts';
import { printedBy } from './testing/printedBy.ts';

const printed = printedBy(run);
const folder = mkdtempSync(path.join(tmpdir(), 'coach-'));
const OVAL = [path.join(folder, 'oval.log'), '--line=45.1,-122.3,90'];
writeFileSync(OVAL[0], ovalLog(withHabit([{}, { brakesEarlyM: 20 }])));
afterAll(() => rmSync(folder, { recursive: true }));

test('a habit is printed with its evidence and the potential', async () => {
  const advice = 'Turn B: brake about 20 m later. You did on laps 4 and 6, and gained 0.5 s.';
  expect(await printed(...OVAL)).toBe(`Outing 1, laps 1 to 8\n\n1. ${advice}\n\nPotential: 0.5 s`);
  const { lengthM, potentialMs, tips } = JSON.parse(await printed(...OVAL, '--json'));
  expect([lengthM, potentialMs]).toEqual([expect.closeTo(1200 + 100 * Math.PI, -1), expect.closeTo(500, -2)]);
  expect(tips).toMatchObject([{ corner: 'Turn B', endM: lengthM, lostMs: potentialMs, advice, modelLaps: [4, 6] }]);
});

test('against a lap that is no better, it says that nothing shows', async () => {
  expect(await printed(...OVAL, '--against', '2')).toMatch(/no habit that surely costs time against lap 2\.$/);
});

test.each([
  [['--against', '9'], 'The log has no clean lap 9.'],
  [['--against', 'Sam'], 'The log has no clean lap by Sam.'],
  [['--outing', '2'], 'The log has no clean lap with GPS positions in outing 2.'],
])('%j is refused with the cause', async (args, message) => {
  await expect(printed(...OVAL, ...args)).rejects.toThrow(message);
});
