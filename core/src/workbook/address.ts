import { compact, isEqual, round, uniq } from 'es-toolkit';
import { MOST_COMPARED } from '../analysis/comparison.ts';
import { firstChoice, usualPicks, type Picks } from '../analysis/picks.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import { sizeOf, type Range } from '../channels/scale.ts';

/** All that says what a workbook shows, as it stands in a browser's address. Whatever is absent is as usual. */
export interface Address {
  /** The chosen lap's number, or 0 for the whole session. */
  lap?: string;
  /** The reference, picked by hand, and any other laps: `3~7~2-SESSION`. */
  against?: string;
  /** The same, where the reference gives way once another lap is chosen. */
  beside?: string;
  /** What the debrief is against: `corners`, for the best pass through each, or `lap`. */
  debrief?: string;
  sheet?: string;
  /** The one that has the page to itself. */
  panel?: string;
  /** Fractions of the axis: `0.25-0.4`. */
  zoom?: string;
  /** The ordinal of the one that is opened. */
  corner?: string;
  /** Where the cursor begins, on the session's clock. */
  at?: string;
}

export const LAP_PARTS = ['lap', 'against', 'beside', 'debrief'] as const;
export const ADDRESS_PARTS = [...LAP_PARTS, 'sheet', 'panel', 'zoom', 'corner', 'at'] as const;

const NONE = 'none';
const ZOOM_DECIMALS = 6;

export const lapInAddress = ({ number, sessionId }: { number?: number; sessionId: string }, ownId: string) =>
  sessionId === ownId ? `${number}` : `${number}-${sessionId}`;

function namedIn({ lap, against, beside }: Address) {
  const others = against ?? beside ?? NONE;
  return { chosen: lap, others: others === NONE ? [] : uniq(compact(others.split('~'))).slice(0, MOST_COMPARED - 1) };
}

/** The other sessions whose laps it names. */
export function sessionsIn(address: Address): string[] {
  const { chosen = '', others } = namedIn(address);
  return uniq(compact([chosen, ...others].map((name) => /^\d+-(.+)/.exec(name)?.[1])));
}

/** `laps` are the open session's, and `ofOthers` those of `sessionsIn`. It counts the laps named that are not there. */
export function picksAt(address: Address, laps: readonly SessionLap[], ofOthers: readonly SessionLap[] = []) {
  const find = (name: string) => [...laps, ...ofOthers].find((lap) => lapInAddress(lap, laps[0]?.sessionId) === name);
  const named = namedIn(address);
  const chosen = named.chosen === undefined ? firstChoice(laps) : find(named.chosen);
  const usual = usualPicks(chosen, laps);
  if (!chosen) return { picks: usual, lost: Number(laps.length > 0 && named.chosen !== '0') };

  const found = compact(named.others.map(find));
  const isNamed = found.length > 0 || (address.against ?? address.beside) === NONE;
  const keepsReference = isNamed && address.against !== undefined;
  const picks: Picks = {
    laps: isNamed ? uniq([chosen, ...found]) : usual.laps,
    usesBestPasses: address.debrief ? address.debrief === 'corners' : usual.usesBestPasses && !keepsReference,
    keepsReference,
  };
  return { picks, lost: named.others.length - found.length };
}

/** The shortest that gives these picks back. */
export function addressOf(picks: Picks, laps: readonly SessionLap[]): Address {
  const namesOf = (some: Picks) => some.laps.map((lap) => lapInAddress(lap, laps[0]?.sessionId));
  const [lap = '0', ...rest] = namesOf(picks);
  const usual = usualPicks(picks.laps[0], laps);
  const others = rest.join('~') || NONE;
  const { keepsReference, usesBestPasses } = picks;
  const isUsualDebrief = usesBestPasses === (usual.usesBestPasses && !keepsReference);
  return {
    lap,
    at: undefined,
    against: keepsReference ? others : undefined,
    beside: keepsReference || isEqual(namesOf(picks), namesOf(usual)) ? undefined : others,
    debrief: isUsualDebrief ? undefined : usesBestPasses ? 'corners' : 'lap',
  };
}

export const zoomOf = (window: Range) =>
  sizeOf(window) < 1 ? [window.from, window.to].map((end) => round(end, ZOOM_DECIMALS)).join('-') : undefined;

/** All of the axis, unless it names a part. */
export function windowAt(zoom = ''): Range {
  const [from, to] = zoom.split('-').map(Number);
  return from >= 0 && from < to && to <= 1 ? { from, to } : { from: 0, to: 1 };
}
