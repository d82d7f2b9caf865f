import { formatClock, formatNumber } from '../../channels/numbers.ts';
import type { Fit } from './fit.ts';

/** How a file was lined up, for people to judge. */
export interface FitReport extends Omit<Fit, 'anchors'> {
  name: string;
  /** The file that it was held against. Without one, a session. */
  against?: string;
  /** From the other's first sample to this file's. */
  offsetMs: number;
  /** For how long both have samples. */
  sharedMs: number;
  /** Of one that joins a stored session: the gaps that it fills, how far it runs on, and how much of it lies outside. */
  effect?: { filledMs: number; longerMs: number; leftOutMs: number; remarks: string[] };
}

export function fitInWords({
  name,
  against = 'the session',
  offsetMs,
  sharedMs,
  by,
  withinMs,
  isSameLogger,
  effect,
}: FitReport) {
  const start =
    offsetMs === 0 ? 'with' : `${formatNumber(Math.abs(offsetMs) / 1000, 3)} s ${offsetMs > 0 ? 'after' : 'before'}`;
  const means = by
    ? `${by.name}, ${formatNumber(Math.floor(1000 * by.likeness + 1e-6) / 10, 1)}% alike`
    : 'satellite time';
  const sureness = isSameLogger ? 'then by the logger’s own clock' : `steady to ${Math.max(1, Math.ceil(withinMs))} ms`;
  const fit = `${name} starts ${start} ${against}. Lined up over ${formatClock(sharedMs)} by ${means}, ${sureness}.`;
  return [fit, ...(effect ? effectInWords(effect) : [])].join(' ');
}

/** The names of the files that were placed end to end, if there are several. */
export function followingIn({ files, fits }: { files: readonly { name: string }[]; fits: readonly FitReport[] }) {
  const names = files.map(({ name }) => name).filter((name) => !fits.some((fit) => fit.name === name));
  return names.length > 1 ? names : [];
}

export const placedInWords = (names: readonly string[]) =>
  `Placed one after another, since nothing shows that they ran at the same time: ${names.join(', ')}.`;

const NOTED_FROM_MS = 1000;

function effectInWords({ filledMs, longerMs, leftOutMs, remarks }: NonNullable<FitReport['effect']>) {
  return [
    filledMs >= NOTED_FROM_MS ? `It fills ${formatClock(filledMs)} of gaps.` : [],
    longerMs >= NOTED_FROM_MS ? `It makes the session ${formatClock(longerMs)} longer.` : [],
    leftOutMs >= NOTED_FROM_MS ? `${formatClock(leftOutMs)} of it lies outside the session, and is left out.` : [],
    remarks,
  ].flat();
}
