import { sumBy } from 'es-toolkit';
import { newerEntries, type Entry } from '../database/entry.ts';
import { ownCarOf } from '../sessions/cars.ts';
import { isLeftOut, sessionGaps } from '../sessions/gaps.ts';
import type { Session } from '../sessions/session.ts';
import { backfill } from '../wall/uplink/backfill.ts';
import { exchangeEntries, fitToSend } from '../wall/uplink/exchangeEntries.ts';
import { sendPages } from '../wall/uplink/sendPages.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import type { ListedSession } from '../wall/wire/listing.ts';
import { digestedEntry, sessionIdSchema } from '../wall/wire/record.ts';
import { lengthMsOf, notIn, type Holdings } from '../wall/wire/spans.ts';
import { digestOf } from '../wall/wire/summary.ts';
import { logsOwed, logsToFetch, sendAddedLogs } from './addedSamples.ts';
import { guarded } from './chores.ts';
import { deletionOf, hasExpired, UNCOMPARED, type Ledger } from './ledger.ts';
import { hasArrived } from './listing.ts';
import { allPagesOf, cardOf, holdingsOf, onWire, readStamps, type CopyNeeds, type Fetched } from './ourCopy.ts';
import type { SharedGarage } from './sharedGarage.ts';

interface Team {
  ledger: Ledger;
  sharedGarage: SharedGarage;
  isFull(): boolean;
  /** A session that is kept up whatever its car has named another. */
  onCarNeeded(): void;
}

class NoLongerWanted extends Error {}

const sumOf = (entries: readonly Entry[]) => sumBy(entries, (entry) => digestedEntry(entry).digest);
const isFetched = (ours: Holdings | Fetched) => 'positionsAdded' in ours;

const lacksSomeOf = (listed: ListedSession, ours: Holdings | Fetched) =>
  listed.heldMs > lengthMsOf(ours.spans) ||
  (isFetched(ours) && ours.withoutPosition.length > 0 && ours.positionsAdded !== listed.positionsAdded);

/** The sample session never goes to a team. */
export const maySync = ({ id, source }: Session) => source !== 'simulated' && sessionIdSchema.safeParse(id).success;

/** Makes the server's copy of a session and ours agree. */
export function createSessionSync(needs: CopyNeeds, { ledger, sharedGarage, isFull, onCarNeeded }: Team) {
  const { database, documents, editor, entries, garage, positionRule, sessions } = needs;
  const carOf = (session: Session) => ownCarOf(session, garage.state.get().all);

  function belongs(session: Session) {
    const car = carOf(session);
    return maySync(session) && (ledger.get(session.id).isChosen || (car !== undefined && sharedGarage.isShared(car)));
  }

  async function wanted(id: string) {
    const [session, note] = [await sessions.get(id), ledger.get(id)];
    const isWanted = session && session.status !== 'importing' && belongs(session);
    return isWanted && !deletionOf(note) && !hasExpired(note) ? session : undefined;
  }

  /** Nothing more of it leaves once it has been deleted, or its car is no longer shared. */
  async function whileWanted(link: Asking, id: string, work: (link: Asking, session: Session) => Promise<unknown>) {
    const stillWanted = async () => (await wanted(id)) ?? Promise.reject(new NoLongerWanted());
    try {
      await work(guarded(link, stillWanted), await stillWanted());
    } catch (error) {
      if (!(error instanceof NoLongerWanted)) throw error;
      await ledger.patch({ id, stamp: null, owesSamples: false });
    }
  }

  /** Tells whether we gained any, and whether some must stay here. */
  async function tradeEntries(link: Asking, session: Session) {
    const { listed, wasWhole } = ledger.get(session.id);
    const all = await entries.all(session.id);
    const ours = await fitToSend(positionRule, all);
    const outcome = { hasGained: false, isHeldBack: ours.length < all.length };
    async function takeIn(newer: Entry[]) {
      outcome.hasGained = newerEntries(all, newer).length > 0;
      if (outcome.hasGained) await editor.mergeEntries(session.id, newer);
    }
    const isThere =
      sumOf(ours) === listed?.entriesSum ||
      (await exchangeEntries(link, onWire(session), { ours, takeIn, wasSent: wasWhole }));
    if (!isThere) throw new NoLongerWanted();
    return outcome;
  }

  /** A copy that lacks samples or positions may have worse results than the server's, so it leaves those alone. */
  async function speaksFor(session: Session, ours: Holdings | Fetched) {
    const { listed, lacksSome } = ledger.get(session.id);
    if (!hasArrived(listed)) return true;
    if (isFetched(ours)) return listed.isWhole && !lacksSome && ours.withoutPosition.length === 0;
    return !lacksSome && !(await documents.of(sessionGaps, session.id).all()).some(isLeftOut);
  }

  /** Those of a running session are the pit wall's to send. The card goes last, as it vouches for the pages. */
  async function sendResults(link: Asking, session: Session) {
    const { card, isHeldBack } = await cardOf(needs, session);
    if (session.status === 'complete') await sendPages(link, onWire(session), await allPagesOf(needs, session.id));
    const isNew = digestOf(card) !== digestOf(ledger.get(session.id).listed?.card ?? null);
    if (isNew) await link.ask({ type: 'card', session: onWire(session), card });
    return isHeldBack;
  }

  async function tradeRecord(link: Asking, session: Session): Promise<void> {
    const { id } = session;
    const note = ledger.get(id);
    const { listed } = note;
    const hasEnded = session.status === 'complete';
    if (!listed && (!hasEnded || isFull())) return ledger.patch({ id, owesSamples: hasEnded });

    // It came from the pit wall as a guest, and its own phone has since named its car.
    const isGuestNoMore = session.guestCar !== undefined && listed?.card && !('guestCar' in listed.card.fields);
    if (isGuestNoMore && isFetched(await holdingsOf(needs, session)))
      return sessions.update(id, { guestCar: null as unknown as undefined });

    const carId = (note.isChosen && carOf(session)?.id) || '';
    await ledger.patch({ id, carId });
    if (carId !== note.carId) onCarNeeded();

    // Taken first, so that whatever is entered from here on is still news.
    const stamp = (await readStamps(database, id))(session);
    if (note.stamp === null && hasEnded) await positionRule.learnFrom(id);
    const traded = await tradeEntries(link, session);
    if (traded.hasGained) return whileWanted(link, id, tradeRecord);

    const ours = await holdingsOf(needs, session);
    const keptSome = stamp !== note.stamp && (await speaksFor(session, ours)) && (await sendResults(link, session));
    const lacksOurs = !listed || listed.heldMs < lengthMsOf(ours.spans) || (!listed.isWhole && !isFetched(ours));
    const lacksLogs = (await logsOwed(needs, id, listed)).length > 0;
    await ledger.patch({
      ...{ id, stamp, seenEdit: listed?.lastEdit ?? null },
      ...(hasEnded && (lacksOurs || lacksLogs) && { owesSamples: true }),
      ...((traded.isHeldBack || keptSome) && { isHeldBack: true }),
    });
  }

  async function sendLeftovers(link: Asking, id: string) {
    const note = ledger.get(id);
    if (note.unsent.length === 0 || !note.listed) return;
    const ours = await fitToSend(positionRule, note.unsent);
    await exchangeEntries(link, onWire(note.listed), { ours, takeIn: async () => {}, wasSent: true });
    if (ledger.get(id).unsent === note.unsent) await ledger.patch({ id, unsent: [] });
  }

  return {
    belongs,

    /** Those in which anything has changed, here or on the server, since they last agreed. */
    async findChanged() {
      const stampOf = await readStamps(database);
      const hasChanged = (session: Session) => {
        const { stamp, seenEdit, listed } = ledger.get(session.id);
        return (belongs(session) && stamp !== stampOf(session)) || (listed && seenEdit !== listed.lastEdit);
      };
      const waiting = ledger.all().filter((note) => note.owesSamples || note.lacksSome || note.unsent.length > 0);
      return [...(await sessions.list()).filter(hasChanged), ...waiting].map(({ id }) => id);
    },

    /** All but its samples. */
    async tradeRecord(link: Asking, id: string) {
      await sendLeftovers(link, id);
      const [session, { listed }] = [await sessions.get(id), ledger.get(id)];
      const ours = listed && session?.status === 'complete' && (await holdingsOf(needs, session));
      // A copy may have been fetched before signing out, or by the device whose backup it came in.
      if (ours) {
        const lacksSome = lacksSomeOf(listed, ours) || (await logsToFetch(needs, listed)).length > 0;
        await ledger.patch({ id, lacksSome, ...(isFetched(ours) && { isChosen: true }) });
      }
      await whileWanted(link, id, tradeRecord);
    },

    sendSamples: (link: Asking, id: string) =>
      whileWanted(link, id, async (asking, session) => {
        if (isFull() || !ledger.get(id).owesSamples || ledger.get(id).stamp === null) return;
        const ours = await holdingsOf(needs, session);
        const { lackedPosition, hadBefore } = await backfill({ link: asking, positionRule }, onWire(session), ours);
        await sendAddedLogs(needs, asking, ledger.get(id).listed, id, notIn(ours.spans, hadBefore));
        await asking.ask({ type: 'sentWhole', sessionId: id });
        await ledger.patch({ id, owesSamples: false, ...(lackedPosition && { isHeldBack: true }) });
      }),

    /** What was entered in a session still goes to the team after it has been deleted here. */
    async keepIfDeleted(id: string) {
      const [all, session] = await Promise.all([entries.all(id), sessions.get(id)]);
      const { listed, unsent, aside } = ledger.get(id);
      if (session || aside) return;
      const kept = sumOf(all) === listed?.entriesSum ? unsent : newerEntries([], [...unsent, ...all]);
      await ledger.patch({ id, unsent: listed ? kept : [], owesSamples: false, lacksSome: false, ...UNCOMPARED });
    },
  };
}
