import { sortBy } from 'es-toolkit';
import { sessionAlarms } from '../../alarms/alarm.ts';
import type { Outgoing } from '../../backup/sessionParts.ts';
import { UserError } from '../../base/errors.ts';
import type { Span } from '../../channels/sample.ts';
import type { Entry } from '../../database/entry.ts';
import { itemsOf } from '../../database/shelf.ts';
import { touchesAny } from '../../engine/chosenLaps.ts';
import { itemsIn, resultsIn } from '../../engine/copies/sessionCopy.ts';
import { timedWith } from '../../engine/editing/timedWith.ts';
import { judgeSession } from '../../engine/results.ts';
import { sessionEntriesOf } from '../../engine/sessionEntries.ts';
import { NO_RESULTS, summaryOf } from '../../engine/storedRecord.ts';
import { spansOf } from '../../logs/exportSession.ts';
import { sessionLegs } from '../../outings/leg.ts';
import { outingAt, sessionOutings } from '../../outings/outing.ts';
import { sessionSightings, sessionStops } from '../../race/stops/stop.ts';
import { isUndated } from '../../sessions/dating.ts';
import { guessedSpells, isLeftOut, sessionGaps, type Gap } from '../../sessions/gaps.ts';
import { spanOf } from '../../sessions/packing/packedBlock.ts';
import type { SessionStore } from '../../sessions/session.ts';
import { sheetEntries } from '../../setupSheet/sheet.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import { sessionLaps, sessionTrack } from '../../timing/laps/stored.ts';
import { sessionHints } from '../../timing/survey/wholeDrive.ts';
import { rowsIn, rowsOf } from './rows.ts';

type Spans = Required<Span>[];

/** These laps under their own numbers, with the stops that touch them, and nothing of what happened in between. */
export async function cutToLaps(
  sessions: SessionStore,
  whole: Outgoing,
  lapNumbers: readonly number[],
): Promise<Outgoing> {
  const { session } = whole;
  const before = resultsIn(whole);
  const laps = before.laps.filter(({ number }) => lapNumbers.includes(number)).map(standingAlone);
  if (laps.length === 0) throw new UserError('Choose at least one lap.');
  const spans = spansOf(laps).map(({ fromMs, toMs }) => ({
    fromMs: Math.max(fromMs, session.startMs),
    toMs: Math.min(toMs, session.endMs),
  }));
  const within = <T extends Parameters<typeof touchesAny>[1]>(all: readonly T[]) =>
    all.filter((each) => touchesAny(spans, each));
  const { legs, sheets } = sheetsFor(laps, whole);
  const entries = [
    ...whole.entries.filter((entry) => entry.kind !== sheetEntries.name && bearsOn(spans, entry)),
    ...sheets,
  ];
  const measured = { ...NO_RESULTS, timedTrack: before.timedTrack, laps, legs, sightings: within(before.sightings) };
  const results = judgeSession(measured, sessionEntriesOf(entries));
  const hints = itemsIn(whole, sessionHints).map((stated) => ({
    ...stated,
    laps: stated.laps?.filter(({ startMs, endMs }) => holds(spans, startMs) && holds(spans, endMs)),
    crossingsMs: stated.crossingsMs?.filter((atMs) => holds(spans, atMs)),
  }));
  const { fromMs: startMs } = await trimmed(sessions, session.id, spans[0]);
  const { toMs: endMs } = await trimmed(sessions, session.id, spans[spans.length - 1]);

  async function* samples() {
    for (const span of spans) yield* sessions.asSent.packed(session.id, span);
  }

  return {
    session: {
      ...{ ...session, ...summaryOf(results), startMs, endMs },
      startedUtcMs: session.startedUtcMs + startMs - session.startMs,
      hasDate: !isUndated(session),
    },
    entries,
    documents: [
      ...rowsIn(whole.documents, [sessionTrack, timedWith, guessedSpells]),
      ...rowsOf(sessionLaps, results.laps),
      ...rowsOf(sessionSightings, results.sightings),
      ...rowsOf(sessionStops, results.stops),
      ...rowsOf(sessionLegs, results.legs),
      ...rowsOf(sessionOutings, results.outings),
      ...rowsOf(sessionAlarms, within(itemsIn(whole, sessionAlarms))),
      ...rowsOf(sessionHints, hints),
    ],
    samples: samples(),
    async gaps() {
      const gaps = itemsIn({ ...whole, documents: await whole.gaps() }, sessionGaps);
      return rowsOf(sessionGaps, gapsAround(spans, gaps, { fromMs: session.startMs, toMs: session.endMs }));
    },
  };
}

/** From its first sample to its last. */
async function trimmed({ asSent }: SessionStore, sessionId: string, span: Required<Span>) {
  let held: Required<Span> | undefined;
  for await (const block of asSent.blocks(sessionId, span, []))
    held = { ...spanOf(block), fromMs: held?.fromMs ?? block.tMs[0] };
  return held ?? span;
}

/** Who drove a lap follows from the stops before it, and its tags from the laps beside it. */
function standingAlone(lap: Lap): Lap {
  const { driverId: id, driver: name, tags } = lap;
  return { ...lap, inWhole: { driver: id && name ? { id, name } : null, tags } };
}

/** A setup sheet belongs to an outing, so the laps take theirs along only where it has one. */
function sheetsFor(laps: readonly Lap[], whole: Outgoing) {
  const { legs, outings } = resultsIn(whole);
  const driven = laps.map(({ halfwayMs }) => outingAt(outings, halfwayMs));
  const outingsOf = (entry: Entry) => itemsOf(sheetEntries, [entry]).map(({ atMs }) => outingAt(outings, atMs));
  const sheets = whole.entries.filter(
    (entry) => entry.kind === sheetEntries.name && driven.includes(outingsOf(entry)[0]),
  );
  const withSheets = sheets.flatMap(outingsOf);
  return { sheets, legs: legs.filter(({ startMs }) => withSheets.includes(outingAt(outings, startMs))) };
}

const holds = (spans: Spans, atMs: number) => spans.some(({ fromMs, toMs }) => fromMs <= atMs && atMs <= toMs);

/** False of what was said of another part of the session. */
function bearsOn(spans: Spans, entry: Entry) {
  const { lapEdits, driverChanges, fuelDips, handStarts, stopEdits, flagChanges } = sessionEntriesOf([entry]);
  // Each lap carries its own tags, and a flag without its end would fly for ever.
  return (
    flagChanges.length === 0 &&
    [...lapEdits, ...driverChanges, ...fuelDips, ...handStarts].every(({ atMs }) => holds(spans, atMs)) &&
    stopEdits.every(({ of }) => touchesAny(spans, of))
  );
}

/** The recording's own gaps that touch the spans, and one for each stretch that is left out. */
function gapsAround(spans: Spans, gaps: readonly Gap[], held: Required<Span>): Gap[] {
  const kept = gaps.filter(({ fromMs, toMs }) => touchesAny(spans, { startMs: fromMs, endMs: toMs }));
  const reach = [held, ...gaps.filter(isLeftOut)];
  const endMs = Math.max(...reach.map(({ toMs }) => toMs));
  let fromMs = Math.min(...reach.map((each) => each.fromMs));
  const holes: Gap[] = [];
  for (const next of sortBy([...spans, ...kept, { fromMs: endMs, toMs: endMs }], ['fromMs'])) {
    if (fromMs < next.fromMs) holes.push({ fromMs, toMs: next.fromMs, cause: 'leftOut' });
    fromMs = Math.max(fromMs, next.toMs);
  }
  return sortBy([...kept, ...holes], ['fromMs']);
}
