import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { atOnce } from '../../base/steps.ts';
import { openLog } from '../openLog.ts';
import { fileOf } from '../testing/logs.ts';
import { fitByChannel } from './fitByChannel.ts';
import { valueAt } from './outline.ts';
import { outlineLog } from './outlineLog.ts';

const REFERENCE_DATA = process.env.REFERENCE_DATA;
const part = ({ tMs, values }, fromMs, toMs) => {
  const rows = range(tMs.length).filter((row) => tMs[row] >= fromMs && tMs[row] < toMs);
  return { tMs: rows.map((row) => tMs[row]), values: rows.map((row) => values[row]) };
};

test
  .skipIf(!REFERENCE_DATA)
  .each(['racecapture/sonoma.log', 'vbo/lignano-kart-racebox.vbo', 'vbo/road-america-vbox-hd2.vbo'])(
  'in %s a noisy copy of the speed finds its place, and no stretch passes for another',
  async (path) => {
    const log = await openLog(fileOf(readFileSync(`${REFERENCE_DATA}/logs/${path}`)));
    const { compared, endMs } = await outlineLog(log, ['speed']);
    const speed = compared.get('speed');
    const tMs = range(0, endMs - 60_000, 50);
    const values = tMs.map((atMs) => 1.03 * valueAt(speed, atMs + 37_300) + 0.3 * Math.sin(atMs * atMs));
    for (const { shiftMs } of atOnce(fitByChannel({ tMs, values }, speed)).anchors)
      expect(Math.abs(shiftMs - 37_300)).toBeLessThan(25);

    for (const forMs of [55_000, 130_000]) {
      for (const atMs of range(forMs, endMs - forMs, 2 * forMs)) {
        const [earlier, later] = [part(speed, atMs - forMs, atMs), part(speed, atMs, atMs + 2.5 * forMs)];
        expect(atOnce(fitByChannel(earlier, later))).toBeUndefined();
      }
    }
  },
);
