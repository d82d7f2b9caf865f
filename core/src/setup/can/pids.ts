import { PID_TABLE } from '../../channels/standardPids.ts';
import { convert } from '../../channels/units.ts';
import type { JsonObject } from '../json.ts';
import { BLANK_MAPPING } from './mapping.ts';

/** An answer is `length, 0x41, PID, A, B, …` from the engine's controller. */
export const BLANK_PID = {
  ...BLANK_MAPPING,
  nm: 'Custom',
  id: 0x7e8,
  bigEndian: true,
  offset: 3,
  pid: 0,
  mode: 1,
  pass: false,
};

type PidEntry = typeof BLANK_PID;

/** The logger converts bar to psi, so kPa is first divided down to bar. */
function inImperial(entry: PidEntry): PidEntry {
  const ranged = (ut: string) => ({
    ...entry,
    ut,
    min: Math.round(convert(entry.min, entry.ut, ut)),
    max: Math.round(convert(entry.max, entry.ut, ut)),
  });
  if (entry.ut === 'C') return { ...ranged('F'), filtId: 1 };
  if (entry.ut === 'kPa') return { ...ranged('psi'), div: entry.div * 100, prec: 1, filtId: 3 };
  return entry.ut === 'kph' ? { ...ranged('mph'), filtId: 5 } : entry;
}

export const STANDARD_PIDS = PID_TABLE.map(({ pid, description: meaning, channel, ...scale }) => {
  const { name: nm, units: ut, min, max, precision: prec, rateHz: sr } = channel;
  const { valueBytes: len, times: mult, over: div, plus: add } = scale;
  const metric: PidEntry = { ...BLANK_PID, nm, ut, min, max, prec, sr, len, mult, div, add, pid };
  return { pid, meaning, metric, imperial: inImperial(metric) };
});

/** What a racer watches. No car answers every PID. */
export const COMMON_PIDS = STANDARD_PIDS.slice(0, 6);

export const asksFor = (entries: JsonObject[], standardPid: number) =>
  entries.some(({ pid, mode }) => pid === standardPid && mode === BLANK_PID.mode);
