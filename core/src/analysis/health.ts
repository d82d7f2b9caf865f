import type { Alarm } from '../alarms/alarm.ts';
import { throwIfCancelled } from '../base/errors.ts';
import type { SampleReader } from '../sessions/session.ts';
import { lapWord, type Lap } from '../timing/laps/lap.ts';
import { inPieces } from './longStretch.ts';
import { brokenAtGaps } from './series.ts';
import { createSummary } from './spread.ts';
import type { Stretch } from './stretch.ts';

export interface HealthRow {
  label: string;
  fromMs: number;
  toMs: number;
  alarms: Alarm[];
}

/** An alarm is listed where it began. A stuck sensor spoils the figures of every lap that it lasts. */
const listedUntilMs = ({ side, startMs, endMs }: Alarm) => (side === 'stuck' ? (endMs ?? Infinity) : startMs);

/** A row for each lap and for what lies before, between and after, since engines also boil in the paddock. */
export function healthRowsOf(whole: Stretch, laps: readonly Lap[], alarms: readonly Alarm[]): HealthRow[] {
  const parts = laps.flatMap(({ number, startMs, endMs }, index) => [
    { label: index ? 'Between' : 'Before', fromMs: laps[index - 1]?.endMs ?? whole.startMs, toMs: startMs },
    { label: `${lapWord(laps[index])} ${number}`, fromMs: startMs, toMs: endMs },
  ]);
  parts.push({
    label: laps.length ? 'After' : 'All',
    fromMs: laps.at(-1)?.endMs ?? whole.startMs,
    // While recording, an alarm is stored before the sample that raised it.
    toMs: Math.max(whole.endMs, alarms.at(-1)?.startMs ?? -Infinity) + 1,
  });
  return parts
    .filter(({ fromMs, toMs }) => toMs > fromMs)
    .map((part) => ({
      ...part,
      alarms: alarms.filter((alarm) => listedUntilMs(alarm) >= part.fromMs && alarm.startMs < part.toMs),
    }));
}

/** Minimum, mean and maximum by channel name. */
export async function readHealth(
  reader: SampleReader,
  sessionId: string,
  { fromMs, toMs }: HealthRow,
  names: string[],
  signal?: AbortSignal,
) {
  const summaries = new Map(names.map((name) => [name, createSummary()]));
  for await (const pieces of inPieces(reader, sessionId, names, { fromMs, toMs })) {
    throwIfCancelled(signal);
    for (const piece of pieces) summaries.get(piece.channel.name)!.add(brokenAtGaps(piece));
  }
  return new Map([...summaries].map(([name, { figures }]) => [name, figures()]));
}
