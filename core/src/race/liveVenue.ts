import type { Faults } from '../base/faults.ts';
import type { Documents } from '../database/documents.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { FixLog } from '../timing/fixes/fixLog.ts';
import { readLapFixes } from '../timing/fixes/fixReader.ts';
import type { Lap } from '../timing/laps/lap.ts';
import type { LiveTiming } from '../timing/liveTiming.ts';
import type { TimingState } from '../timing/timingState.ts';
import { learnedAt, learnedLanes, type LearnedLane } from './tracker/pitLane.ts';
import type { PitTracker } from './tracker/pitTracker.ts';
import { typicalLaps } from './tracker/racingLine.ts';

export interface VenueNeeds {
  faults: Faults;
  documents: Documents;
  sessions: SampleReader;
  timing: Pick<LiveTiming, 'state'>;
}

const LONGEST_LAP_MS = 15 * 60_000;

/** Keeps the tracker told of the track, racing line and pit lane. A slow disk holds up nothing that is in memory. */
export function createLiveVenue(
  { faults, documents, sessions, timing }: VenueNeeds,
  sessionId: string,
  tracker: PitTracker,
) {
  const onFault = faults.in('reading the racing line');
  const latest = new FixLog();
  let lanes: LearnedLane[] = [];
  let lapFixes = new Map<number, Fix[]>();
  let told: TimingState | undefined;

  /** A lap from before a restart has none until they have been read. */
  function fixesOf(lap: Lap) {
    if (latest.reachesBackTo(lap.startMs)) return latest.ofLap(lap);
    readLapFixes(sessions, sessionId, lap).then((fixes) => {
      lapFixes.set(lap.startMs, fixes);
      told = undefined;
    }, onFault);
    return [];
  }

  function tell({ track, laps }: TimingState) {
    const typical = typicalLaps(laps);
    lapFixes = new Map(typical.map((lap) => [lap.startMs, lapFixes.get(lap.startMs) ?? fixesOf(lap)]));
    tracker.setVenue({
      track,
      laps: [...lapFixes.values()],
      learned: track ? learnedAt(track, lanes) : undefined,
      isReversed: typical.at(-1)?.direction === 'reverse',
    });
  }

  async function readLanes() {
    lanes = await documents.of(learnedLanes).all();
    told = undefined;
  }

  const followLanes = () => void readLanes().catch(onFault);
  followLanes();

  return {
    followLanes,
    takeFix(fix: Fix) {
      const now = timing.state.get();
      latest.push(fix);
      if (now.track !== told?.track || now.laps !== told.laps) tell((told = now));
      latest.forgetBefore(fix.tMs - LONGEST_LAP_MS);
      tracker.takeFix(fix);
    },
  };
}
