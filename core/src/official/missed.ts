/** A relay that was cut off from the server may hold what the one that stood in for it never heard. */
import type { Flag } from '../race/flags.ts';
import type { Beat, FeedRecord } from './records.ts';
import { countUpTo, MOST_FLAGS, OUTAGE_MS, type Run } from './run.ts';
import { judgeLap, PACE_LAPS } from './stops.ts';
import { takeMissedPassing } from './takeRecord.ts';
import { msAfter, onTimeline, SAME_MOMENT_MS, type Timeline } from './timeline.ts';

/** The spell with no known flag that holds this moment, if it has ended. */
function silenceAt(flags: Run['flags'], atMs: number) {
  const index = flags.findLastIndex(({ fromMs }) => fromMs < atMs);
  return flags[index]?.flag === 'none' && flags[index + 1]?.fromMs > atMs ? index : undefined;
}

const momentOf = (timeline: Timeline, beat: Beat) => (timeline.anchor?.atMs ?? 0) + msAfter(timeline, beat);

export const wasMissed = (timeline: Timeline, beat: Beat) =>
  beat.flag !== 'none' && silenceAt(timeline.flags, momentOf(timeline, beat)) !== undefined;

/** The silence now begins after this heartbeat. */
function fillFlag(flags: Run['flags'], flag: Flag, atMs: number) {
  const index = silenceAt(flags, atMs);
  if (index === undefined) return;
  const wasSilent = atMs - flags[index].fromMs > OUTAGE_MS;
  const heard = wasSilent || flags[index - 1]?.flag !== flag ? [{ flag, fromMs: atMs }] : [];
  if (flags.length < MOST_FLAGS)
    flags.splice(index, 1, ...(wasSilent ? [flags[index]] : []), ...heard, { flag: 'none', fromMs: atMs });
}

/** Once too little of a silence is left for a flag to have come and gone. */
function closeUp(flags: Run['flags'], atMs: number) {
  const index = silenceAt(flags, atMs + 1);
  if (index === undefined || flags[index + 1].fromMs - atMs > SAME_MOMENT_MS) return;
  flags.splice(index, flags[index - 1]?.flag === flags[index + 1].flag ? 2 : 1);
}

/** Adds the flags and passings. The standings stay, as they are newer. */
export function fillIn(timeline: Timeline, runs: readonly Run[], records: readonly FeedRecord[]) {
  const filled = new Map<Run, { fromMs: number; toMs: number }>();
  let waiting: FeedRecord[] = [];
  let lastMs: number | undefined;
  for (const record of records) {
    if (record.kind !== 'heartbeat') {
      waiting.push(record);
      continue;
    }
    const [{ flag, raceMs }, atMs, before] = [record, momentOf(timeline, record), waiting];
    waiting = [];
    if (!wasMissed(timeline, record)) continue;
    fillFlag(timeline.flags, flag, (lastMs = atMs));
    const run = runs.find((each) => Math.abs(onTimeline(each, raceMs)! - atMs) < SAME_MOMENT_MS);
    if (!run) continue;
    fillFlag(run.flags, flag, raceMs);
    for (const each of before) takeMissedPassing(run, each);
    filled.set(run, { fromMs: filled.get(run)?.fromMs ?? raceMs - SAME_MOMENT_MS, toMs: raceMs });
  }

  if (lastMs !== undefined) closeUp(timeline.flags, lastMs);
  for (const [run, { fromMs, toMs }] of filled) {
    closeUp(run.flags, toMs);
    for (const entrant of run.entrants) {
      const { passings } = entrant;
      const end = Math.min(passings.length, countUpTo(passings, toMs) + PACE_LAPS);
      for (let index = countUpTo(passings, fromMs); index < end; index++) {
        Object.assign(passings[index], judgeLap(run, entrant, index));
      }
    }
  }
}
