import { followMeeting, type Announcement } from '@rtd/core/official/follower';
import type { Meeting, News } from '@rtd/core/official/meeting';
import type { Database } from '../database.ts';
import type { Relay } from '../wall/relay.ts';
import { meetingShelf } from './meetingShelf.ts';

/** Longer news would queue up in front of a wall's live values. */
const LONGEST_ANNOUNCED_CHARS = 6000;
/** A late viewer works through no more than this after the saved meeting. */
const SAVE_AFTER = { count: 600, chars: 500_000 };

const clock = { monotonicMs: () => performance.now() };
const topicOf = (teamId: string) => `official:${teamId}`;

function openMeeting(database: Database, relay: Relay, teamId: string) {
  const shelf = meetingShelf(database, teamId);
  const follower = followMeeting(clock, shelf.after);
  let unsavedChars = 0;

  async function now() {
    while (follower.isBehind()) await follower.catchUp();
    const { meeting, heardMs } = follower.state.get();
    return { meeting, ageMs: heardMs === null ? null : Math.round(clock.monotonicMs() - heardMs) };
  }

  /** `decide` is asked again if somebody else adds news first. */
  async function add<Verdict extends { news?: News; ageMs?: number }>(
    decide: (meeting: Meeting, ageMs: number) => Verdict,
  ): Promise<Verdict> {
    await now();
    const [{ meeting, heardMs }, count] = [follower.state.get(), follower.count()];
    const verdict = decide(meeting, clock.monotonicMs() - (heardMs ?? -Infinity));
    const { news } = verdict;
    if (!news) return verdict;
    const latest = await shelf.add(count, news, verdict.ageMs);
    if (!latest) return follower.catchUp().then(() => add(decide));

    follower.hear({ ...latest, news });
    const chars = JSON.stringify(news).length;
    const announced: Announcement = chars > LONGEST_ANNOUNCED_CHARS ? latest : { ...latest, news };
    for (const topic of [teamId, topicOf(teamId)]) await relay.publish(topic, { type: 'official', ...announced });
    if ((unsavedChars += chars) > SAVE_AFTER.chars || latest.count % SAVE_AFTER.count === 0) {
      unsavedChars = 0;
      await shelf.save(follower.count(), follower.state.get().meeting);
    }
    return verdict;
  }

  return { now, add, follower, close: relay.subscribe(topicOf(teamId), (json) => follower.hear(JSON.parse(json))) };
}

/** A process holds one copy of a team's meeting, for as long as any of its cars or relays has need of it. */
export function createMeetings(database: Database, relay: Relay) {
  const held = new Map<string, { users: number } & ReturnType<typeof openMeeting>>();

  /** It is let go once `until` settles. */
  return async function meetingOf(teamId: string, until: Promise<unknown>) {
    const copy = held.get(teamId) ?? { users: 0, ...openMeeting(database, relay, teamId) };
    held.set(teamId, copy);
    copy.users++;
    void until.finally(() => {
      if (--copy.users > 0) return;
      held.delete(teamId);
      copy.close();
    });
    await copy.follower.catchUp();
    return { now: copy.now, add: copy.add, topic: topicOf(teamId) };
  };
}

export type Meetings = ReturnType<typeof createMeetings>;
