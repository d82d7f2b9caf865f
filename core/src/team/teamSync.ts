import { memoize, noop } from 'es-toolkit';
import { ZodError } from 'zod';
import { Cancelled, throwIfCancelled, UserError, type Job } from '../base/errors.ts';
import { createTurns } from '../base/turns.ts';
import { GARAGE } from '../database/entries.ts';
import { tryEach } from '../wall/uplink/errand.ts';
import { keepLinked } from '../wall/uplink/keepLinked.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { SHELVES } from '../wall/wire/listing.ts';
import type { OpenSocket } from '../wall/wire/socket.ts';
import { createChores, guarded } from './chores.ts';
import { createDeletions } from './deletions.ts';
import { dropPartFetched, fetchSession } from './fetchSession.ts';
import { deletionOf, openLedger, UNCOMPARED, type Note } from './ledger.ts';
import { createListing } from './listing.ts';
import type { LibraryMembership } from './memberships.ts';
import type { CopyNeeds } from './ourCopy.ts';
import { createSessionSync, maySync } from './sessionSync.ts';
import { createSharedGarage, teamCarsOf } from './sharedGarage.ts';
import { standingOf, type TeamSession, type TeamState } from './teamState.ts';

const REDIAL_WITHIN_MS = 15_000;
/** The server tells of each change, so asking only finds a dead link, or a quota that has been raised. */
const ASK_EVERY_MS = 30_000;
/** A session must not be sent before the team's deletions are known, nor before its car. */
const RANKS = { news: 0, deletions: 1, garage: 2, car: 3, survey: 4, edited: 5, found: 6 };

export interface SyncNeeds extends CopyNeeds {
  openSocket: OpenSocket;
  /** Resolves once the car has nothing on its way to the pit wall. */
  afterLiveData(): Promise<void> | void;
  onGarageTraded(): Promise<void>;
  onRevoked(): void;
}

/** Keeps this device and one team's library the same. Samples have a queue of their own, so no edit waits for them. */
export async function startTeamSync(needs: SyncNeeds, membership: LibraryMembership) {
  const { clock, faults, editor, entries, positionRule, preferences, sessions } = needs;
  const { key, teamName, serverUrl, deviceId } = membership;
  const onFault = faults.in('syncing with the team');
  const ledger = await openLedger(needs.documents, key);
  const teamCars = teamCarsOf(preferences, key);
  const [edits, samples] = [createChores(needs), createChores(needs)];
  const fetchTurnsOf = memoize((_sessionId: string) => createTurns());
  let askedMs = -Infinity;
  let noting = Promise.resolve();

  const server = keepLinked(needs, membership, REDIAL_WITHIN_MS, {
    onWelcome: lookAtAll,
    onEdited: readNews,
    onRevoked: needs.onRevoked,
    onRoom() {
      for (const chores of [edits, samples]) chores.tryAgain();
      survey();
    },
  });
  const sharedGarage = createSharedGarage(needs, key, ledger);
  const sync = createSessionSync(needs, { ledger, sharedGarage, isFull: server.isFull, onCarNeeded: tradeGarage });
  const deletions = createDeletions(needs, {
    ledger,
    belongs: sync.belongs,
    onMarked: tradeDeletions,
    onRestored: look,
  });
  const refresh = createListing(ledger, {
    onListed: (id) => look(id),
    onGone: (id) => dropPartFetched(needs, id).then(() => look(id)),
    onShelf(name) {
      if (name === SHELVES.deletions) tradeDeletions();
      else if (name === SHELVES.garage) tradeGarage();
      else tradeCars(name, ({ shelf }) => shelf === name);
    },
  });

  function readNews() {
    askedMs = clock.monotonicMs();
    edits.add({ name: 'news', rank: RANKS.news, work: refresh });
  }

  function tradeDeletions() {
    edits.add({ name: 'deletions', rank: RANKS.deletions, work: deletions.trade });
  }

  /** Cars that this link has yet to compare follow it. */
  const comparedCars = new Set<string>();
  function tradeGarage() {
    async function work(link: Asking) {
      tradeCars('new', ({ shelf }) => !comparedCars.has(shelf));
      await sharedGarage.tradeGarage(link);
      await needs.onGarageTraded();
    }
    edits.add({ name: 'garage', rank: RANKS.garage, work });
  }

  function tradeCars(name: string, isMeant: (car: { shelf: string; carId: string }) => boolean) {
    async function work(link: Asking) {
      const meant = (await sharedGarage.carShelves()).filter(isMeant);
      await tryEach(meant.map((car) => () => sharedGarage.tradeCar(link, car).then(() => comparedCars.add(car.shelf))));
    }
    edits.add({ name: `cars ${name}`, rank: RANKS.car, work });
  }

  function look(id: string, rank = RANKS.edited) {
    async function work(link: Asking) {
      await noting;
      await sync.tradeRecord(link, id);
      const { owesSamples, lacksSome, listed, stamp } = ledger.get(id);
      if (owesSamples) samples.add({ name: `send ${id}`, rank, work: (on) => sync.sendSamples(on, id) });
      // One that is still growing is fetched again only when asked for, since its results are made anew each time.
      if (lacksSome && listed?.isWhole && stamp !== null) samples.add({ name: `fetch ${id}`, rank, work: topUp(id) });
    }
    edits.add({ name: `session ${id}`, rank, work });
  }

  function survey() {
    const work = async () => (await sync.findChanged()).forEach((id) => look(id, RANKS.found));
    edits.add({ name: 'survey', rank: RANKS.survey, work });
  }

  function lookAtAll() {
    comparedCars.clear();
    for (const each of [readNews, tradeDeletions, tradeGarage]) each();
  }

  async function fetchOn(link: Asking, id: string, job: Job) {
    const note = ledger.get(id);
    if (!note.listed || deletionOf(note)) throw new UserError('The team no longer has that session.');
    const wasHere = Boolean(await sessions.get(id));
    await fetchSession(needs, link, note.listed, job);
    await ledger.patch({ id, lacksSome: false, ...(!wasHere && { wasWhole: true }) });
  }

  const topUp = (id: string) => (link: Asking) =>
    fetchTurnsOf(id)(async () => {
      // Taking in a copy would bring back one that has been deleted meanwhile.
      const stillHere = async () => (await sessions.get(id)) ?? Promise.reject(new Cancelled());
      if (ledger.get(id).lacksSome && (await sessions.get(id))) await fetchOn(guarded(link, stillHere), id, {});
    });

  const politeLink = () => {
    const link = server.link();
    return link && guarded(link, needs.afterLiveData);
  };

  async function onSessionChange(id: string) {
    if (ledger.has(id)) await sync.keepIfDeleted(id).then(() => deletions.obey(id));
  }

  async function reviewHeldBack() {
    const held = ledger.all().filter(({ isHeldBack }) => isHeldBack);
    await ledger.patch(...held.map(({ id }) => ({ id, isHeldBack: false, owesSamples: true, ...UNCOMPARED })));
    tradeGarage();
    for (const { id } of held) look(id, RANKS.found);
  }

  let standings: Map<string, TeamSession> | undefined;
  const standingsOf = new WeakMap<Note, TeamSession | undefined>();
  function readStandings() {
    const all = new Map<string, TeamSession>();
    for (const note of ledger.all()) {
      if (!standingsOf.has(note)) standingsOf.set(note, standingOf(note));
      const standing = standingsOf.get(note);
      if (standing) all.set(note.id, standing);
    }
    return all;
  }

  const subscriptions = [
    ledger.onChange(() => (standings = undefined)),
    sessions.onChange((id) => {
      noting = Promise.all([noting, onSessionChange(id).catch(onFault)]).then(noop);
      look(id);
    }),
    entries.onChange(({ owner }) => {
      if (owner === GARAGE) tradeGarage();
      else if (needs.garage.state.get().all.some(({ id }) => id === owner))
        tradeCars(owner, ({ carId }) => carId === owner);
      else look(owner);
    }),
    editor.onCopiesTakenIn(survey),
    positionRule.onGroundsChange(() => void reviewHeldBack().catch(onFault)),
  ];
  for (const { id, marker } of ledger.all()) if (marker) deletions.obey(id).catch(onFault);
  survey();

  return {
    step() {
      server.step();
      const link = politeLink();
      if (!link) return;
      if (clock.monotonicMs() - askedMs >= ASK_EVERY_MS) readNews();
      edits.step(link);
      samples.step(link);
    },
    pause: server.hangUp,
    networkChanged: server.networkChanged,

    state: (isOn: boolean): TeamState => ({
      ...{ key, teamName, serverUrl, deviceId },
      phase: !isOn
        ? 'paused'
        : !server.link()
          ? 'offline'
          : edits.isIdle() && samples.isIdle()
            ? 'upToDate'
            : 'syncing',
      problem: server.problem() ?? edits.problem() ?? samples.problem() ?? null,
      isFull: server.isFull(),
      sharedCarIds: teamCars.get().shared,
      sessions: (standings ??= readStandings()),
    }),

    actions: {
      /** Whether what is entered in it goes to the team. */
      isKeptUp: sync.belongs,

      async shareCars(carIds: string[]) {
        await teamCars.patch({ shared: carIds });
        lookAtAll();
        survey();
      },

      /** For one that would not go by itself: someone else's, another car's, or one that the server has dropped. */
      async send(id: string) {
        const session = await sessions.get(id);
        if (!session || !maySync(session)) throw new UserError('That session cannot go to the team.');
        await ledger.patch({ id, isChosen: true, wasWhole: false, owesSamples: true, ...UNCOMPARED });
        look(id);
      },

      fetch: (id: string, job: Job = {}) =>
        fetchTurnsOf(id)(async () => {
          const link = politeLink();
          if (!link) throw new UserError(`There is no link to ${teamName}’s server. Check your signal.`);
          await ledger.patch({ id, isChosen: true });
          // An original that was deleted a moment ago is still there, and must not pass for a fetched copy.
          if (!ledger.get(id).aside) await sessions.restore(id);
          await fetchOn(cancellable(link, job), id, job).catch((error) => {
            if (error instanceof ZodError) throw new UserError('The server’s copy is damaged, or is from a newer app.');
            if (!(error instanceof Cancelled) || job.signal?.aborted) throw error;
            throw new UserError('The link to the server was lost. What has come so far is kept.');
          });
        }),

      deleteForTeam: deletions.remove,
      restore: deletions.restore,
      erase: deletions.erase,
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      server.hangUp();
    },

    /** Once stopped. Every session that is here stays. */
    async forget() {
      await deletions.bringAllBack();
      for (const { id, isChosen, lacksSome } of ledger.all())
        if (isChosen || lacksSome) await dropPartFetched(needs, id);
      await Promise.all([ledger.erase(), teamCars.forget()]);
    },
  };
}

export type TeamSync = Awaited<ReturnType<typeof startTeamSync>>;

/** Cancel does not wait for an answer that is slow to come. */
function cancellable(link: Asking, { signal }: Job): Asking {
  return {
    ...link,
    ask: (message, payload) =>
      new Promise((resolve, reject) => {
        const cancel = () => reject(new Cancelled());
        throwIfCancelled(signal);
        signal?.addEventListener('abort', cancel);
        void link
          .ask(message, payload)
          .then(resolve, reject)
          .finally(() => signal?.removeEventListener('abort', cancel));
      }),
  };
}
