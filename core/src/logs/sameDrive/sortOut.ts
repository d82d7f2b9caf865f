import { sortBy } from 'es-toolkit';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import type { Log } from '../openLog.ts';
import { findFit, shifting, type Fit } from './fit.ts';
import type { FitReport } from './fitReport.ts';
import { sharedKeys, type Outline } from './outline.ts';
import { firstChannelsOf, outlineLog } from './outlineLog.ts';

export interface Outlined {
  log: Log;
  outline: Outline;
}

/** A file that runs alongside one or more of those that are placed end to end. */
export interface Beside extends Outlined {
  fits: (Fit & { against: Outlined })[];
}

export function reportFit(name: string, own: Outline, other: Outline, { anchors, ...fit }: Fit): FitReport {
  const shiftAt = shifting(anchors, own);
  const [fromMs, toMs] = [own.startMs, own.endMs].map((atMs) => atMs + shiftAt(atMs));
  const sharedMs = Math.min(toMs, other.endMs) - Math.max(fromMs, other.startMs);
  return {
    name,
    by: fit.by,
    withinMs: fit.withinMs,
    isSameLogger: fit.isSameLogger,
    offsetMs: fromMs - other.startMs,
    sharedMs,
  };
}

/** Fixes a second, as far as an outline tells them apart. */
const fixRateOf = ({ lat, endMs }: Outline) => Math.round((1000 * lat.tMs.length) / (endMs + 1) / 3);

/** Parts files that follow each other from those that run alongside. The one with the best positions leads. */
export async function sortOut(logs: readonly Log[], pacing?: Pacing) {
  const lists = [];
  for (const log of logs) lists.push(await firstChannelsOf(log));
  const keys = sharedKeys(lists);
  const all: Outlined[] = [];
  for (const log of logs) all.push({ log, outline: await outlineLog(log, keys) });

  const [leading, beside] = [[] as Outlined[], [] as Beside[]];
  const bestFirst = sortBy(all, [
    ({ outline }) => outline.lat.tMs.length === 0,
    ({ outline }) => -fixRateOf(outline),
    ({ outline }) => -outline.channels.length,
    ({ log }) => -log.file.sizeBytes,
  ]);
  for (const each of bestFirst) {
    const fits: Beside['fits'] = [];
    for (const against of leading) {
      const fit = await inSteps(findFit(each.outline, against.outline), pacing);
      if (fit) fits.push({ ...fit, against });
    }
    if (fits.length > 0) beside.push({ ...each, fits });
    else leading.push(each);
  }
  return { leading, beside };
}
