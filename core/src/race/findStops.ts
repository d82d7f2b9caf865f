import { gpsColumnsOf } from '../channels/gps.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import type { FixLog } from '../timing/fixes/fixLog.ts';
import { judgeLaps } from '../timing/laps/judge.ts';
import { sessionMarks, type Mark } from '../timing/stored.ts';
import type { TimedSession } from '../timing/survey/wholeDrive.ts';
import { pitRulesPreference, type PitRules } from './rules.ts';
import { isChangeDue } from './stints.ts';
import { sessionStops, stopOf, stopsMade, type PitStop, type Sighting } from './stops/stop.ts';
import { PitTracker } from './tracker/pitTracker.ts';
import { typicalLaps } from './tracker/racingLine.ts';
import { SILENT_AFTER_MS } from './tracker/visit.ts';

interface StoredDrive extends TimedSession {
  session: { id: string; endMs: number };
  fixes: FixLog;
}

/** A stored session's stops, even with the dash's timer turned off. Speed is read only where there are no fixes. */
export async function findStops(reader: SampleReader, drive: StoredDrive, rules: PitRules): Promise<PitStop[]> {
  const { session, fixes, timedTrack, laps } = drive;
  const found = new Map<string, Sighting>();
  const tracker = new PitTracker(
    { ...rules, enabled: true },
    {
      onStop: (stop) => found.set(stop.id, stop),
      onWithdrawn: (id) => found.delete(id),
    },
  );
  const typical = typicalLaps(laps);
  tracker.setVenue({
    track: timedTrack?.track,
    laps: typical.map((lap) => fixes.ofLap(lap)),
    isReversed: typical.at(-1)?.direction === 'reverse',
  });

  const channels = await reader.channels(session.id);
  const speed = channels[gpsColumnsOf(channels).speed];
  async function takeSpeeds(fromMs: number, toMs: number) {
    for await (const { tMs, channels, columns } of reader.blocks(session.id, { fromMs, toMs }, [speed.name])) {
      const { toMps } = gpsColumnsOf(channels);
      columns[0]?.forEach((value, row) => tMs[row] < toMs && tracker.takeSpeed(tMs[row], toMps(value)));
    }
  }

  let heardMs = 0;
  for (let index = 0; index <= fixes.length; index++) {
    const fix = index < fixes.length ? fixes.at(index) : undefined;
    const atMs = fix?.tMs ?? session.endMs + 1;
    if (speed && atMs - heardMs > SILENT_AFTER_MS) await takeSpeeds(heardMs, atMs);
    if (fix) tracker.takeFix(fix);
    heardMs = atMs;
  }
  tracker.finish(session.endMs);
  return [...found.values()].map((stop) => stopOf(stop, laps));
}

/** Finds and stores an imported session's stops and stints. Gives its laps with those in and out tagged. */
export async function importStops({ sessions, documents, preferences }: Storage, drive: StoredDrive) {
  const rules = preferences.get(pitRulesPreference);
  const stops = await findStops(sessions, drive, rules);
  const marks = stopsMade(stops).flatMap((stop): Mark[] => [
    { kind: 'pit', atMs: stop.startMs, untilMs: stop.endMs },
    ...(isChangeDue(stop, rules) ? [{ kind: 'driver' as const, atMs: stop.startMs, driver: null }] : []),
  ]);
  await documents.of(sessionStops, drive.session.id).replaceAll(stops);
  await documents.of(sessionMarks, drive.session.id).replaceAll(marks);
  return { stops, laps: judgeLaps(drive.laps, { track: drive.timedTrack?.track, marks }) };
}
