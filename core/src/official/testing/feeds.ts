import { sortBy } from 'es-toolkit';
import { createRecordReader } from '../records.ts';
import { createScoreboard } from '../scoreboard.ts';

export const clock = (seconds: number) => new Date(seconds * 1000).toISOString().slice(11, 23);
export const heartbeat = (seconds: number, flag = 'Green ') =>
  `$F,9999,"00:00:00","${clock(43_200 + seconds).slice(0, 8)}","${clock(seconds).slice(0, 8)}","${flag}"`;

export function follow(lines: readonly string[], scoreboard = createScoreboard()) {
  createRecordReader(scoreboard.take).take(new TextEncoder().encode(`${lines.join('\r\n')}\r\n`));
  return scoreboard;
}

/** A race in which each car crosses the line a second after the one before, and then takes these seconds for its laps. */
export function raceOf(lapsS: Record<string, number[]>, { flagAt = (_: number) => 'Green ', untilS = Infinity } = {}) {
  const passings = Object.entries(lapsS).flatMap(([reg, laps], grid) => {
    let atS = grid + 1;
    return [0, ...laps].map((lapS, count) => ({ reg, lapS, count, atS: (atS += lapS) }));
  });
  const endS = Math.min(untilS, Math.max(...passings.map(({ atS }) => atS)));
  const lines = ['$B,1,"Race"'];
  for (let nowS = 0; nowS <= endS; nowS++) {
    lines.push(heartbeat(nowS, flagAt(nowS)));
    for (const { reg, lapS, count } of passings.filter(({ atS }) => atS === nowS)) {
      const rank = sortBy(
        passings.filter((other) => other.count === count),
        ['atS'],
      ).findIndex((other) => other.reg === reg);
      lines.push(
        `$J,"${reg}","${clock(lapS)}","${clock(nowS)}"`,
        `$G,${rank + 1},"${reg}",${count || ''},"${clock(nowS)}"`,
      );
    }
  }
  return lines;
}

export const laps = (count: number, seconds: number) => Array<number>(count).fill(seconds);
