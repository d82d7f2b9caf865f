import type { Clock } from '../base/clock.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Flag } from '../race/flags.ts';
import { emptyMeeting, runOnShow, takeNews, type Meeting, type News } from './meeting.ts';
import type { Run } from './run.ts';

/** After this long without word, nobody is shown the feed's flag. */
export const FLAG_STALE_MS = 5000;
const MOST_WAITING = 200;

/** How much news the server holds, and how long ago the track gave its last heartbeat. */
export interface Latest {
  count: number;
  ageMs: number | null;
}

/** News that is too long to announce is left to be asked for. */
export type Announcement = Latest & { news?: News };

/** The news up to the latest. For one who is too far behind, it follows a meeting, or with null an empty one. */
export type Backlog = Latest & { start?: Meeting | null; news: News[] };

/** The meeting is changed in place, but it and the run are new objects after each change. */
export interface OfficialState {
  meeting: Meeting;
  /** The one under way, or the last. Null with no feed. */
  run: Run | null;
  /** When the last heartbeat was given, on this device's monotonic clock. */
  heardMs: number | null;
}

/** Null unless the feed has given a flag within the last 5 s. */
export function feedFlagOf({ meeting, heardMs }: OfficialState, monotonicMs: number): Flag | null {
  const flag = meeting.timeline.flags.at(-1)?.flag ?? 'none';
  return heardMs !== null && monotonicMs - heardMs <= FLAG_STALE_MS && flag !== 'none' ? flag : null;
}

/** Keeps a copy of a team's meeting, on a wall or in a server process. */
export function followMeeting(clock: Pick<Clock, 'monotonicMs'>, readAfter: (count: number) => Promise<Backlog>) {
  let [meeting, count] = [emptyMeeting(), 0];
  const state = watched<OfficialState>({ meeting, run: null, heardMs: null });
  let waiting: (Announcement & { atMs: number })[] = [];
  let reading: Promise<void> | undefined;

  function show(atMs: number, ageMs: number | null) {
    const run = runOnShow(meeting);
    state.set({ meeting: { ...meeting }, run: run ? { ...run } : null, heardMs: ageMs === null ? null : atMs - ageMs });
  }

  function hear(announced: Announcement, atMs = clock.monotonicMs()) {
    if (announced.count <= count) return;
    if (reading || !announced.news || announced.count > count + 1) {
      waiting = [...waiting.slice(-MOST_WAITING), { ...announced, atMs }];
      return;
    }
    takeNews(meeting, announced.news);
    count++;
    show(atMs, announced.ageMs);
  }

  async function read() {
    const [askedMs, askedAfter] = [clock.monotonicMs(), count];
    const backlog = await readAfter(count).finally(() => (reading = undefined));
    if (count !== askedAfter) return;
    if (backlog.start !== undefined) meeting = backlog.start ?? emptyMeeting();
    for (const news of backlog.news) takeNews(meeting, news);
    count = backlog.count;
    show(askedMs, backlog.ageMs);
    for (const each of waiting.splice(0)) hear(each, each.atMs);
  }

  return {
    state: state as Watched<OfficialState>,
    count: () => count,
    hear: (announced: Announcement) => hear(announced),
    /** For a server that may have been restored from a backup, and so hold less than it did. */
    meet(latest: Latest) {
      if (latest.count < count) [meeting, count, waiting] = [emptyMeeting(), 0, []];
      if (latest.count === count) show(clock.monotonicMs(), latest.ageMs);
      hear(latest);
    },
    isBehind: () => waiting.length > 0,
    catchUp: () => (reading ??= read()),
  };
}

export type MeetingFollower = ReturnType<typeof followMeeting>;
