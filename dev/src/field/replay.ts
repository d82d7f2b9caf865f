import { diskFile } from '@rtd/cli/diskFile';
import type { Clock } from '@rtd/core/base/clock';
import { UserError } from '@rtd/core/base/errors';
import { refuseOversize } from '@rtd/core/base/files';
import { createListeners } from '@rtd/core/base/listeners';
import { once } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { TimingFeed } from './rmonitor.ts';

const MOST_MB = 400;
const STEP_MS = 50;
/** What a timekeeper's refresh repeats, and the fields that tell one such record from another. */
const LISTED = /^\$(?:(A|COMP|C|E),([^,]*)|(G|H),[^,]*,([^,]*)|(B),)/;

/** Plays a recording once, damaged lines and all, at a heartbeat a second. It begins with its first client. */
export async function replayedFeed(path: string, clock: Clock, speed = 1): Promise<TimingFeed> {
  refuseOversize(await diskFile(path), MOST_MB);
  const bytes = await readFile(path);
  const text = String(path.endsWith('.gz') ? gunzipSync(bytes, { maxOutputLength: MOST_MB * 1e6 }) : bytes);
  if (!text.includes('$F,')) throw new UserError(`${path} is not an RMonitor timing feed.`);

  // What comes before a record is the recorder's.
  const lines = text.matchAll(/\$.*/g);
  const { emit, subscribe } = createListeners<string[]>();
  const listed = new Map<string, string>();
  let [playedMs, timeOfDay] = [0, ''];

  /** Tells whether there is more. */
  function playUntil(untilMs: number) {
    const played: string[] = [];
    while (playedMs < untilMs) {
      const line = lines.next().value?.[0];
      if (line === undefined) break;
      played.push(line);
      const key = LISTED.exec(line)?.slice(1).join();
      if (key) listed.set(key, line);
      if (line.startsWith('$I,')) listed.clear();
      const beat = line.startsWith('$F,') ? line.split(',')[3] : timeOfDay;
      if (beat !== timeOfDay) [playedMs, timeOfDay] = [playedMs + 1000, beat];
    }
    if (played.length > 0) emit(played);
    return playedMs >= untilMs;
  }

  const begin = once(() => {
    const startMs = clock.monotonicMs();
    const stop = clock.every(STEP_MS, () => playUntil((clock.monotonicMs() - startMs) * speed) || stop());
  });
  return { onLines: subscribe, listing: () => (begin(), [...listed.values()]) };
}
