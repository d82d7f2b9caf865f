import { pick } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import { createTurns } from '../../base/turns.ts';
import type { Documents } from '../../database/documents.ts';
import type { Entry } from '../../database/entry.ts';
import { isEntryOf } from '../../database/preferences.ts';
import { holdingCountdown } from '../../engine/editing/corrections.ts';
import type { Editor } from '../../engine/editing/editor.ts';
import { pitRulesPreference } from '../../race/rules.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStore } from '../../sessions/session.ts';
import { PAGED } from '../wire/record.ts';
import type { Holdings } from '../wire/spans.ts';
import type { SessionOnWire } from '../wire/uplink.ts';
import { WALL_ENTRY_KINDS } from '../wire/wallEntries.ts';
import { backfill } from './backfill.ts';
import { openDebts, type Debt } from './debts.ts';
import { createErrand, tryEach } from './errand.ts';
import { exchangeEntries, fitToSend } from './exchangeEntries.ts';
import { sendPages, wallPagesOf } from './sendPages.ts';
import { followServerDate } from './serverDate.ts';
import type { ServerLink } from './serverLink.ts';
import { takeEarlyWord, type EarlyWordNeeds } from './takeEarlyWord.ts';
import { createWallSettings, type SettingsNeeds } from './wallSettings.ts';

const PAGED_COLLECTIONS = Object.values(PAGED).map(({ name }) => name);

export type OutboxNeeds = SettingsNeeds &
  EarlyWordNeeds & {
    clock: Clock;
    faults: Faults;
    recorder: Pick<Recorder, 'state' | 'flush'>;
    sessions: SessionStore;
    documents: Documents;
    editor: Pick<Editor, 'mergeEntries'>;
  };

const forWall = (entries: readonly Entry[]) => entries.filter(({ kind }) => WALL_ENTRY_KINDS.includes(kind));

/**
 * Sends what is stored, and takes in what others have entered. A new lap and the team's edits have errands of their own,
 * so that they never wait for a long back-fill.
 */
export function createOutbox(needs: OutboxNeeds, carId: string) {
  const { faults, recorder, sessions, documents, entries, positionRule, editor } = needs;
  const debts = openDebts(documents, carId);
  const settings = createWallSettings(needs);
  const [sessionsInTurn, settingsInTurn] = [createTurns(), createTurns()];
  const date = followServerDate(needs.clock);
  const earlyWord = createErrand(needs, 'taking the crew’s word');
  const errand = () => createErrand(needs, 'back-filling the pit wall');
  const errands = [errand(), errand(), errand(), errand()];
  const [news, carSettings, runningRecord, owed] = errands;
  const onFault = faults.in('noting what the pit wall lacks');
  const lookAgain = () => errands.forEach(({ wake }) => wake());
  /** For each session, how far its held-back position has been looked at since the tracks last changed. */
  let reviewedMs = new Map<string, number>();

  async function sendSamples(link: ServerLink, session: SessionOnWire, untilMs: number) {
    const reviewed = reviewedMs;
    const ours: Holdings = { spans: [[session.startMs, untilMs]], withoutPosition: [] };
    await backfill({ link, positionRule }, session, ours, reviewed.get(session.id));
    reviewed.set(session.id, untilMs);
  }

  const sendResults = async (link: ServerLink, session: SessionOnWire) =>
    sendPages(link, session, await wallPagesOf(needs, session.id));

  const tradeEntries = (link: ServerLink, session: SessionOnWire, wasSent = false) =>
    sessionsInTurn(async () =>
      exchangeEntries(link, session, {
        ours: await fitToSend(positionRule, forWall(await entries.all(session.id))),
        takeIn: async (newer) => editor.mergeEntries(session.id, forWall(newer), await date.arePrompt(link, newer)),
        wasSent,
      }),
    );

  const tradeSettings = (link: ServerLink) =>
    settingsInTurn(() =>
      settings.trade(link, async (newer) => {
        const isLate = !(await date.arePrompt(
          link,
          newer.filter((entry) => isEntryOf(pitRulesPreference, entry)),
        ));
        const { session } = recorder.state.get();
        if (session && isLate) await editor.correct(session.id, holdingCountdown);
      }),
    );

  async function takeEditsOf(link: ServerLink, sessionId: string) {
    const { session: running } = recorder.state.get();
    if (running?.id === sessionId) return tradeEntries(link, running);
    const isOurs = (await debts.list()).some((debt) => debt.sessionId === sessionId);
    const stored = isOurs && (await sessions.get(sessionId));
    return stored && tradeEntries(link, pick(stored, ['id', 'startMs', 'startedUtcMs']), true);
  }

  /** Sessions come before settings, since a session's entries say from when a changed rule holds. */
  async function readNews(link: ServerLink) {
    const changes = await link.ask({ type: 'changes', editedAfter: await debts.lastEditSeen() });
    for (const { id } of changes.sessions) if (id !== recorder.state.get().session?.id) await oweRecord(id);
    const trades = [
      ...changes.sessions.map(
        ({ id }) =>
          () =>
            takeEditsOf(link, id),
      ),
      ...changes.shelves.map(() => () => tradeSettings(link)),
    ];
    await tryEach(trades);
    if (trades.length > 0) await link.ask({ type: 'editsTaken', lastEdit: changes.lastEdit });
    await debts.noteSeen(changes.lastEdit);
    if (changes.hasMore) news.wake();
  }

  async function sendRunningRecord(link: ServerLink) {
    const { session } = recorder.state.get();
    if (session) await tryEach([() => sendResults(link, session), () => tradeEntries(link, session)]);
  }

  async function send(link: ServerLink, { sessionId, of }: Debt, settledMs: number) {
    const stored = await sessions.get(sessionId);
    const isRunning = sessionId === recorder.state.get().session?.id || stored?.status === 'recording';
    if (!stored) return isRunning ? undefined : debts.writeOff(sessionId);

    const session = pick(stored, ['id', 'startMs', 'startedUtcMs']);
    if (isRunning) return sendSamples(link, session, Math.min(stored.endMs, settledMs));
    await debts.pay(sessionId, async () => {
      let isWanted = true;
      await tryEach([
        async () => (isWanted = await tradeEntries(link, session, of === 'edits')),
        async () => isWanted && sendResults(link, session),
        async () => isWanted && sendSamples(link, session, stored.endMs),
      ]);
    });
  }

  async function sendOwed(link: ServerLink, settledMs: number) {
    await recorder.flush();
    await tryEach((await debts.list()).map((debt) => () => send(link, debt, settledMs)));
  }

  function oweRunningSession() {
    const { session } = recorder.state.get();
    if (session) debts.oweEverything(session.id).catch(onFault);
    owed.wake();
  }

  async function oweRecord(sessionId: string) {
    if (sessionId === recorder.state.get().session?.id) return runningRecord.wake();
    owed.wake();
    await debts.oweEdits(sessionId);
  }
  const onRecordChange = (sessionId: string) => void oweRecord(sessionId).catch(onFault);

  const subscriptions = [
    recorder.state.subscribe(oweRunningSession),
    sessions.onChange(owed.wake),
    positionRule.onChange(() => {
      reviewedMs = new Map();
      lookAgain();
    }),
    documents.onChange(
      ({ collection, sessionId }) => PAGED_COLLECTIONS.includes(collection) && onRecordChange(sessionId),
    ),
    entries.onChange(({ kind, owner }) => WALL_ENTRY_KINDS.includes(kind) && onRecordChange(owner)),
    settings.onChange(carSettings.wake),
    settings.onChange(earlyWord.wake),
    recorder.state.subscribe(earlyWord.wake),
  ];
  oweRunningSession();

  return {
    samplesMissed: owed.wake,
    teamEdited: news.wake,
    lookAgain,
    roomWasMade() {
      for (const { endPause } of errands) endPause();
      lookAgain();
    },
    /** What the car has already been told needs no link. */
    stepAlone: () => earlyWord.runIfDue(() => takeEarlyWord(needs, date.utcMs())),
    step(link: ServerLink, settledMs: number) {
      runningRecord.runIfDue(() => sendRunningRecord(link));
      news.runIfDue(() => readNews(link));
      carSettings.runIfDue(() => tradeSettings(link));
      owed.runIfDue(() => sendOwed(link, settledMs));
    },
    isIdle: () => [...errands, earlyWord].every(({ isIdle }) => isIdle()),
    isSending: () => errands.some(({ isRunning }) => isRunning()),
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
