import { createBacklog } from '../../wall/relay/backlog.ts';
import { emptyMeeting, takeNews } from '../meeting.ts';
import { judgeOffer, offerSchema } from '../offers.ts';
import { parseRecord } from '../records.ts';
import { createScoreboard } from '../scoreboard.ts';

export function meetingOf(lines, meeting = emptyMeeting()) {
  takeNews(meeting, { kind: 'lines', text: lines.join('\n'), relay: { id: 'only', next: 0 } });
  return meeting;
}

/** A server and its relays with no sockets between them. A second passes at each heartbeat. */
export function paddock() {
  const meeting = emptyMeeting();
  let [nowMs, heardMs] = [0, -Infinity];

  function addRelay(relayId) {
    const [backlog, known] = [createBacklog({ monotonicMs: () => nowMs }), createScoreboard()];
    return {
      hear(line) {
        const record = parseRecord(line);
        if (record && known.take(record)) backlog.add(line, record.kind === 'heartbeat');
      },
      /** Until it gets no further. */
      offer({ losesAnswer = false } = {}) {
        backlog.step();
        while (backlog.waitedMs() !== undefined) {
          const offer = offerSchema.parse({ relayId, ...backlog.offer() });
          const { news, ageMs, next } = judgeOffer(meeting, nowMs - heardMs, offer);
          if (news) takeNews(meeting, JSON.parse(JSON.stringify(news)));
          if (ageMs !== undefined) heardMs = nowMs - ageMs;
          if (losesAnswer || next === offer.first) return;
          backlog.forgetBefore(next);
        }
      },
    };
  }

  /** `step` is given each line, and the seconds gone. */
  function play(lines, step) {
    for (const line of lines) {
      if (line.startsWith('$F')) nowMs += 1000;
      step(line, nowMs / 1000);
    }
    nowMs += 5000;
  }
  return { meeting, addRelay, play };
}

export const lapsOf = ({ entrants }) =>
  Object.fromEntries(
    entrants.map(({ reg, passings }) => [
      reg,
      passings.map(({ atMs, laps, lapMs, kind }) => [atMs, laps, lapMs, kind]),
    ]),
  );
