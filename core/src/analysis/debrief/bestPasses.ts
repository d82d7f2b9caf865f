import { orderBy, sortBy } from 'es-toolkit';
import { giveWay, inSteps, type Pacing } from '../../base/giveWay.ts';
import { isDrivenAlike } from '../../sessions/rivals.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { isClean } from '../../timing/laps/lap.ts';
import { alignLap, readDrivenLap, type AlignedLap } from '../alignment.ts';
import { isSameStretch, type SessionLap } from '../stretch.ts';
import type { Corner } from './corners.ts';
import { lastingGapOf } from './lasting.ts';
import { reachesOf } from './links.ts';
import { isSeenThrough, timeThrough } from './pass.ts';

/** The best pass through a corner is looked for in this many of the driver's fastest laps. */
const MOST_RIVALS = 50;
/** With this many laps, what a driver can do has been done twice. */
export const ENOUGH_TO_REPEAT = 5;

/**
 * For each corner, the lap to copy: one that was quicker there, and kept that through the corners linked to it.
 * Where there is none, it is the lap itself.
 */
export async function bestPassesOf(
  reader: SampleReader,
  own: AlignedLap,
  corners: Corner[],
  laps: readonly SessionLap[],
  pacing?: Pacing,
) {
  const isRival = (lap: SessionLap) => isClean(lap) && lap.cones === 0 && isDrivenAlike(lap, own.lap);
  const others = laps.filter((lap) => isRival(lap) && !isSameStretch(lap, own.lap));
  const rivals = sortBy(others, ['timeMs']).slice(0, MOST_RIVALS);
  const rank = rivals.length + 1 >= ENOUGH_TO_REPEAT ? 1 : 0;
  const reaches = reachesOf(corners, own.speed);
  let leaders = corners.map((): { rival: AlignedLap; gainMs: number }[] => []);
  for (const [done, lap] of rivals.entries()) {
    const driven = await readDrivenLap(reader, lap);
    if (driven.fixes.length === 0) continue;
    const rival = await inSteps(alignLap(driven, own), pacing);
    if (pacing) await giveWay(pacing, done / rivals.length);
    const { lostMs } = lastingGapOf(own, rival);
    leaders = corners.map((corner, index) => {
      const { from, to } = reaches[index].linked;
      const gainMs = lostMs(corner.startM, corner.endM);
      const isKept = timeThrough(own, from, to) - timeThrough(rival, from, to) >= gainMs / 2;
      if (gainMs <= 0 || !isKept || !isSeenThrough(rival, corner)) return leaders[index];
      return orderBy([...leaders[index], { rival, gainMs }], ['gainMs'], ['desc']).slice(0, rank + 1);
    });
  }
  return { rivals: leaders.map((passes) => passes.at(rank)?.rival ?? own), tried: Math.max(1, rivals.length) };
}
