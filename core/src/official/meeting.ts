import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { fillIn } from './missed.ts';
import { LONGEST_NAME_CHARS, recordsIn } from './records.ts';
import { countPassings, emptyRun, MOST_RUN_PASSINGS, type Entrant, type Run } from './run.ts';
import { createScoreboard, type Scores } from './scoreboard.ts';
import { advance, type Timeline } from './timeline.ts';

const RUNS_KEPT = 12;
export const MOST_RIVALS = 8;
/** The timekeeper's program closes a run by beginning one of this number. */
const CLOSING_RUN = 95;

const entrantKeySchema = z.object({
  reg: z.string().max(LONGEST_NAME_CHARS),
  number: z.string().max(LONGEST_NAME_CHARS),
});
export type EntrantKey = z.infer<typeof entrantKeySchema>;

/** What the crew says of one of its cars: which entrant it is, and whom it is racing. */
export const choiceSchema = z.object({ role: z.enum(['ours', 'rival', 'other']), entrant: entrantKeySchema });
export type Choice = z.infer<typeof choiceSchema>;

/** The relay whose lines were taken last, and the number of the piece that it owes. */
export interface RelayTurn {
  id: string;
  next: number;
}

/** All that a team has heard of official timing in the last few days. It is plain data. */
export interface Meeting {
  scores: Scores;
  timeline: Timeline;
  relay?: RelayTurn;
  /** By the id of the team's car. */
  choices: Record<string, { ours?: EntrantKey; rivals: EntrantKey[] } | undefined>;
}

/** Whoever takes the same news in the same order holds the same meeting. */
export type News =
  | { kind: 'lines'; text: string; relay: RelayTurn }
  /** Lines from a time in which the feed seemed to be down. */
  | { kind: 'missed'; text: string }
  | ({ kind: 'choice'; carId: string } & Choice);

export const emptyMeeting = (): Meeting => ({
  scores: { runs: [emptyRun()] },
  timeline: { nowMs: 0, flags: [] },
  choices: {},
});

export function takeNews(meeting: Meeting, news: News) {
  if (news.kind === 'choice') return choose(meeting, news.carId, news);
  if (news.kind === 'missed') return fillIn(meeting.timeline, meeting.scores.runs, recordsIn(news.text));

  const scoreboard = createScoreboard(meeting.scores);
  for (const record of recordsIn(news.text)) {
    scoreboard.take(record);
    if (record.kind === 'heartbeat') advance(meeting.timeline, scoreboard.current(), record);
  }
  meeting.relay = news.relay;
  const { runs } = meeting.scores;
  while (runs.length > RUNS_KEPT || sumBy(runs, countPassings) > MOST_RUN_PASSINGS) runs.shift();
}

function choose({ choices }: Meeting, carId: string, { role, entrant }: Choice) {
  const { ours, rivals = [] } = choices[carId] ?? {};
  const others = rivals.filter(({ number }) => number !== entrant.number);
  choices[carId] = {
    ours: role === 'ours' ? entrant : ours,
    rivals: role === 'rival' ? [...others, entrant].slice(-MOST_RIVALS) : others,
  };
}

const isListed = ({ standing, best }: Entrant) => standing !== undefined || best !== undefined;

/** The run that is under way or, between runs, the last one's result. */
export const runOnShow = ({ scores: { runs } }: Meeting) =>
  runs.findLast(({ id, entrants, flags }) => id !== CLOSING_RUN && (flags.length > 0 || entrants.some(isListed))) ??
  runs.findLast(({ entrants }) => entrants.some(isListed));

/** A car keeps its number from run to run, but perhaps not its `reg`. Of two with one number, neither is guessed. */
function findEntrant({ entrants }: Run, { reg, number }: Partial<EntrantKey>) {
  const alike = entrants.filter(
    (entrant) => isListed(entrant) && entrant.number.toLowerCase() === number?.toLowerCase(),
  );
  return alike.length === 1 ? alike[0] : alike.find((entrant) => entrant.reg === reg);
}

export interface TeamCar {
  id: string;
  number: string;
}

/** The one that the crew chose, or else the one with the car's number. */
export const entrantOf = ({ choices }: Meeting, run: Run, { id, number }: TeamCar) =>
  findEntrant(run, choices[id]?.ours ?? { number });

export const rivalsOf = ({ choices }: Meeting, run: Run, { id }: TeamCar) =>
  (choices[id]?.rivals ?? []).flatMap((key) => findEntrant(run, key) ?? []);
