/** Keeps a session's flags and official laps as entries, on its own clock. */
import { dropWhile, isEqual, keyBy } from 'es-toolkit';
import { deleting, entering, type EntryChange } from '../database/entry.ts';
import type { SessionEntries } from '../engine/sessionEntries.ts';
import { flagChanges, flagSpellsOf, type FlagChange } from '../race/flags.ts';
import { officialLaps } from '../race/officialLaps.ts';
import { SAME_MOMENT_MS } from './timeline.ts';
import type { History } from './word.ts';

/** Ends a flag of which there is no more word, until there is. A yellow would otherwise fly all through a dead spot. */
const UNHEARD = 'unheard';

export interface Heard {
  history: History;
  /** Of the entrant whose laps they are. */
  number: string;
  /** The last heartbeat, on the feed's timeline and on the session's clock. */
  atMs: number;
  sessionMs: number;
  /** What is held from after this moment of the timeline may have been placed by a word that came late. */
  doubtedFromMs: number;
}

export interface Situation {
  startMs: number;
  /** Or the present. */
  endMs: number;
  /** Absent until the feed has been heard since the app started. */
  heard?: Heard;
  isFeedHeard: boolean;
  isCrewHeard: boolean;
}

type Held = Pick<SessionEntries, 'flagChanges' | 'officialLaps'>;

/** Only what differs. An entry keeps the moment that it was first given, unless a late word gave it. */
export const changesToKeep = (held: Held, situation: Situation): EntryChange[] =>
  [...feedFlags(held, situation), ...silenceOf('crew', held, situation), ...laps(held, situation)].map((change) => ({
    ...change,
    isSuggested: true,
  }));

function silenceOf(by: FlagChange['by'], held: Held, { endMs, isCrewHeard }: Situation) {
  const marker = held.flagChanges.find((change) => change.by === by && change.key === UNHEARD);
  if (by === 'crew' && isCrewHeard) return marker ? [deleting(flagChanges, marker)] : [];
  const flying = flagSpellsOf(held.flagChanges).find((spell) => spell.by === by && spell.endMs === null);
  return flying
    ? [entering(flagChanges, { by, key: UNHEARD, flag: 'none', atMs: Math.max(endMs, flying.startMs + 1) })]
    : [];
}

function feedFlags(held: Held, situation: Situation) {
  const { heard, startMs, endMs, isFeedHeard } = situation;
  if (!heard) return silenceOf('feed', held, situation);
  const told = [
    ...heard.history.flags.map((change) => ({ ...change, key: `${change.fromMs} ${change.flag}` })),
    ...(isFeedHeard ? [] : [{ flag: 'none' as const, fromMs: heard.atMs + 1000, key: UNHEARD }]),
  ].map(({ fromMs, ...change }): FlagChange => ({ ...change, by: 'feed', atMs: onSession(heard, fromMs) }));
  const within = told.filter(
    ({ atMs }, index) => atMs <= endMs + SAME_MOMENT_MS && !(told[index + 1]?.atMs <= startMs),
  );
  const wanted = dropWhile(within, ({ flag }) => flag === 'none');

  const ofFeed = held.flagChanges.filter(({ by }) => by === 'feed');
  const [heldBy, wantedBy] = [ofFeed, wanted].map((changes) => keyBy(changes, ({ key = '' }) => key));
  const changes = ofFeed.flatMap((change) =>
    change.flag === 'none' && !wantedBy[change.key!] ? deleting(flagChanges, change) : [],
  );
  let leastMs = startMs;
  for (const change of wanted) {
    const known = wellPlaced(heldBy[change.key!], change.atMs, heard);
    const atMs = Math.max(leastMs, change.atMs);
    const stands = known && (change.key !== UNHEARD || (known.atMs >= leastMs && atMs - known.atMs < SAME_MOMENT_MS));
    if (!stands) changes.push(entering(flagChanges, { ...change, atMs }));
    leastMs = (stands ? known.atMs : atMs) + 1;
  }
  return changes;
}

function laps(held: Held, { heard, startMs, endMs }: Situation) {
  if (!heard) return [];
  const isOurs = ({ number }: { number: string }) => number.toLowerCase() === heard.number.toLowerCase();
  const heldBy = keyBy(held.officialLaps.filter(isOurs), ({ key }) => key);
  return [
    ...held.officialLaps.flatMap((lap) => (isOurs(lap) ? [] : deleting(officialLaps, lap))),
    ...heard.history.laps.flatMap((lap) => {
      // A passing that is stated again may move by a few tenths.
      const second = Math.round(lap.atMs / 1000);
      const known = heldBy[second] ?? heldBy[second - 1] ?? heldBy[second + 1];
      const [key, reckonedMs] = [known?.key ?? String(second), onSession(heard, lap.atMs)];
      const atMs = wellPlaced(known, reckonedMs, heard)?.atMs ?? reckonedMs;
      const isWithin = atMs >= startMs && atMs <= endMs + SAME_MOMENT_MS;
      return isWithin && !isEqual(known, { ...lap, key, atMs }) ? entering(officialLaps, { ...lap, key, atMs }) : [];
    }),
  ];
}

function wellPlaced<Entry extends { atMs: number }>(known: Entry | undefined, atMs: number, heard: Heard) {
  const isDoubted = atMs > onSession(heard, heard.doubtedFromMs);
  // Words that are in step may still differ by one such margin on either side.
  return known && isDoubted && Math.abs(known.atMs - atMs) > 2 * SAME_MOMENT_MS ? undefined : known;
}

const onSession = ({ atMs, sessionMs }: Heard, timelineMs: number) => Math.round(sessionMs + timelineMs - atMs);
