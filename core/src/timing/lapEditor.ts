import { Mutex } from 'es-toolkit';
import { UserError, type Job } from '../base/errors.ts';
import type { Preferences } from '../database/preferences.ts';
import type { TrackLibrary } from '../tracks/library.ts';
import type { Track } from '../tracks/track.ts';
import { readFixes } from './fixes/fixReader.ts';
import { judgeLaps } from './laps/judge.ts';
import { holdsMoment, type Lap } from './laps/lap.ts';
import type { LiveSession } from './liveSession.ts';
import { conePenaltyPreference, driverNamesPreference, MOST_DRIVERS } from './preferences.ts';
import { loadTiming, saveTiming, type TimingStorage } from './saveTiming.ts';
import { sessionMarks, type LapEdit, type Mark } from './stored.ts';
import { timeWholeSession, type TimedSession } from './survey/wholeDrive.ts';

type Needs = TimingStorage & { preferences: Preferences; tracks: TrackLibrary };

interface Live {
  /** The session on the dash, if this is it. */
  sessionWith(id: string): LiveSession | undefined;
  refresh(): void;
}

/** Corrections to the laps of any session, be it stored or still running. */
export function createLapEditor(needs: Needs, live: Live) {
  const { documents, sessions, preferences, tracks } = needs;
  const turns = new Mutex();

  async function judgeAndSave(sessionId: string, { timedTrack, laps }: TimedSession) {
    const marks = await documents.of(sessionMarks, sessionId).all();
    const judging = { track: timedTrack?.track, marks, conePenaltyMs: 1000 * preferences.get(conePenaltyPreference) };
    await saveTiming(needs, sessionId, { timedTrack, laps: judgeLaps(laps, judging) });
  }

  async function changeMarks(sessionId: string, change: (marks: Mark[]) => Mark[]) {
    await turns.acquire();
    try {
      const shelf = documents.of(sessionMarks, sessionId);
      const marks = change(await shelf.all());
      await shelf.replaceAll(marks);
      const running = live.sessionWith(sessionId);
      running?.judge({ marks });
      live.refresh();
      await (running ? running.save() : judgeAndSave(sessionId, await loadTiming(documents, sessionId)));
    } finally {
      turns.release();
    }
  }

  async function rememberName(driver: string | null | undefined) {
    const names = preferences.get(driverNamesPreference);
    if (!driver || names.includes(driver)) return;
    await preferences.set(driverNamesPreference, [...names, driver].slice(-MOST_DRIVERS));
  }

  return {
    rememberName,

    async editLap(sessionId: string, lap: Lap, edit: LapEdit) {
      const isOfLap = (mark: Mark) => mark.kind === 'lap' && holdsMoment(lap, mark.atMs);
      await changeMarks(sessionId, (marks) => [
        ...marks.filter((mark) => !isOfLap(mark)),
        Object.assign({}, ...marks.filter(isOfLap), edit, { kind: 'lap', atMs: lap.halfwayMs }),
      ]);
      await rememberName(edit.driver);
    },

    /** Who drove from this moment until the next change. `undefined` removes the change made at that moment. */
    async setDriverFrom(sessionId: string, atMs: number, driver: string | null | undefined) {
      await changeMarks(sessionId, (marks) => [
        ...marks.filter((mark) => mark.kind !== 'driver' || mark.atMs !== atMs),
        ...(driver === undefined ? [] : [{ kind: 'driver' as const, atMs, driver }]),
      ]);
      await rememberName(driver);
    },

    /** All of a session's confirmed pit visits. The laps around each are tagged in and out. */
    setPitVisits: (sessionId: string, visits: readonly { startMs: number; endMs: number }[]) =>
      changeMarks(sessionId, (marks) => [
        ...marks.filter(({ kind }) => kind !== 'pit'),
        ...visits.map(({ startMs, endMs }) => ({ kind: 'pit' as const, atMs: startMs, untilMs: endMs })),
      ]),

    /** Times a session that has ended again from its samples. With null, the track is detected afresh. */
    async retimeStored(sessionId: string, track: Track | null, job?: Job) {
      const session = await sessions.get(sessionId);
      const fixes = await readFixes(sessions, sessionId, { fromMs: session?.startMs, toMs: session?.endMs }, job);
      if (fixes.length === 0) throw new UserError('This session has no GPS positions to time laps from.');
      const chosen = track ? await tracks.withOutline(track) : undefined;
      await judgeAndSave(sessionId, await timeWholeSession(fixes, { tracks, chosen }));
    },
  };
}
