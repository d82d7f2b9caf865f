import { difference, noop } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { UserError } from '../../base/errors.ts';
import { createTurns } from '../../base/turns.ts';
import { watched, type Watched } from '../../base/watched.ts';
import { entryKey, newerEntries, type Entry, type EntryChange } from '../../database/entry.ts';
import type { Api } from '../../ourServer/api.ts';
import type { RaceEdit, RaceHeld, RaceNews, StoredEdit } from '../wire/raceEdits.ts';
import { digestedEntry } from '../wire/record.ts';
import { inBuckets, summaryOf, type Difference } from '../wire/summary.ts';

export interface TeamEntriesState extends Record<keyof StoredEdit, readonly EntryChange[]> {
  /** False until the server has said what it holds for this session. */
  isLoaded: boolean;
  /** Edits that are on their way to the server, and those that it holds for the car. */
  sending: number;
  waiting: number;
  /** Rises with each word from the server. */
  version: number;
}

const withLatest = <Each extends EntryChange>(all: Each[]) => [
  ...new Map(all.map((each) => [entryKey(each), each])).values(),
];

const replaced = (ours: Entry[], { buckets, held }: Difference<Entry>) => [
  ...difference(ours, inBuckets(buckets, ours, digestedEntry)),
  ...held,
];

/** A wall's copy of a car's settings and of one session's entries, with its own edits laid over them until they are stored. */
export function createTeamEntries(clock: Clock, call: Api, carId: string, crewName: () => string) {
  const state = watched<TeamEntriesState>({
    settings: [],
    entries: [],
    isLoaded: false,
    sending: 0,
    waiting: 0,
    version: 0,
  });
  const inTurn = createTurns();
  let sessionId: string | null = null;
  let held: StoredEdit = { settings: [], entries: [] };
  let unsent: RaceEdit[] = [];
  let gathering: { edit: RaceEdit; stored: Promise<void> } | undefined;
  let asking: 'due' | 'asked' | 'askedAndDue' | 'upToDate' = 'due';
  let serverAheadMs = 0;

  function show(news?: Partial<TeamEntriesState>) {
    const ofSession = unsent.filter((edit) => edit.sessionId === sessionId);
    state.patch({
      settings: withLatest([...held.settings, ...unsent.flatMap(({ settings }) => settings)]),
      entries: withLatest([...held.entries, ...ofSession.flatMap(({ entries }) => entries)]),
      sending: unsent.length,
      ...news,
    });
  }

  async function send(edit: RaceEdit) {
    const { version, waiting } = state.get();
    let news: Partial<TeamEntriesState> | undefined;
    try {
      const stored = await call<StoredEdit>('POST', `cars/${carId}/edits`, edit);
      const merged = (part: keyof StoredEdit) => withLatest([...held[part], ...newerEntries(held[part], stored[part])]);
      held = { settings: merged('settings'), entries: edit.sessionId === sessionId ? merged('entries') : held.entries };
      // It counts as waiting until the server has been asked again, whichever answer comes first.
      news = { waiting: state.get().version === version ? waiting + 1 : Math.max(1, state.get().waiting) };
      miss();
    } finally {
      unsent = difference(unsent, [edit]);
      show(news);
    }
  }

  function gather() {
    const edit: RaceEdit = { sessionId, settings: [], entries: [], name: crewName().trim() || undefined };
    unsent = [...unsent, edit];
    const stored = Promise.resolve().then(() => {
      gathering = undefined;
      return inTurn(() => send(edit));
    });
    // Each part's caller is given the failure, but not every one waits for it.
    stored.catch(noop);
    return { edit, stored };
  }

  function miss() {
    asking = asking === 'asked' || asking === 'askedAndDue' ? 'askedAndDue' : 'due';
  }

  return {
    state: state as Watched<TeamEntriesState>,
    serverUtcMs: () => Math.round(clock.monotonicMs() + serverAheadMs),

    /** Shows at once. All that is entered before the next wait is one edit, which is stored whole or taken back whole. */
    enter({ settings = [], entries = [], undoes }: Partial<RaceEdit>) {
      if (!state.get().isLoaded) throw new UserError('The race is still loading. Try again in a moment.');
      if (settings.length + entries.length === 0) return gathering?.stored ?? Promise.resolve();
      const { edit, stored } = (gathering ??= gather());
      edit.settings.push(...settings);
      edit.entries.push(...entries);
      edit.undoes ??= undoes;
      show();
      return stored;
    },

    turnTo(id: string | null) {
      if (id === sessionId) return;
      [sessionId, held] = [id, { ...held, entries: [] }];
      miss();
      show({ isLoaded: false });
    },
    miss,
    /** The socket is new, so no answer is on its way. */
    startAgain: () => void (asking = 'due'),
    /** Says what the wall holds, if it may have missed something and is not waiting to hear. */
    toCatchUp(): RaceHeld[] {
      if (asking !== 'due') return [];
      asking = 'asked';
      const summary = (part: keyof StoredEdit) => summaryOf(held[part].map(digestedEntry));
      return [{ carId, sessionId, settings: summary('settings'), entries: summary('entries') }];
    },
    take({ ofSessionId, settings, entries, waiting, utcMs }: RaceNews) {
      asking = asking === 'asked' || asking === 'upToDate' ? 'upToDate' : 'due';
      if (ofSessionId !== sessionId) return;
      held = { settings: replaced(held.settings, settings), entries: replaced(held.entries, entries) };
      serverAheadMs = utcMs - clock.monotonicMs();
      show({ isLoaded: true, waiting, version: state.get().version + 1 });
    },
  };
}

export type TeamEntries = ReturnType<typeof createTeamEntries>;
