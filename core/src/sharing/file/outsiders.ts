import { sessionAlarms } from '../../alarms/alarm.ts';
import type { Outgoing } from '../../backup/sessionParts.ts';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import { joinBlocks } from '../../channels/blocks.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import type { Collection } from '../../database/documents.ts';
import { itemsIn, resultsIn } from '../../engine/copies/sessionCopy.ts';
import { timedWith } from '../../engine/editing/timedWith.ts';
import { ENGINE_ENTRIES } from '../../engine/sessionEntries.ts';
import { RESULT_COLLECTIONS, summaryOf } from '../../engine/storedRecord.ts';
import { createPositionRule, type PositionRule } from '../../privacy/positionRule.ts';
import { runsOf } from '../../sessions/copies/runs.ts';
import { DETAILS_KIND, type Details } from '../../sessions/details.ts';
import { guessedSpells } from '../../sessions/gaps.ts';
import { packInChunks } from '../../sessions/packing/packedBlock.ts';
import type { SessionStore } from '../../sessions/session.ts';
import { sheetEntries } from '../../setupSheet/sheet.ts';
import type { Storage } from '../../storage/storage.ts';
import { sessionHints } from '../../timing/survey/wholeDrive.ts';
import { rowsIn, rowsOf } from './rows.ts';

/** What someone outside the team gets only if it is chosen. */
export interface Extras {
  notes: boolean;
  setupSheets: boolean;
  positionsAway: boolean;
}

export const NO_EXTRAS: Extras = { notes: false, setupSheets: false, positionsAway: false };

// Whatever is not listed here stays with the team, so a new kind of entry or document cannot leak by being forgotten.
const OPEN_ENTRIES = Object.values(ENGINE_ENTRIES).filter(({ mayLeaveTeam }) => mayLeaveTeam);
const OPEN_DETAILS: (keyof Details)[] = ['name', 'carId', 'theirCar', 'conditions', 'whose'];
const OPEN_DOCUMENTS: Collection<unknown>[] = [
  ...RESULT_COLLECTIONS,
  sessionAlarms,
  sessionHints,
  timedWith,
  guessedSpells,
];

export function withoutPrivateParts(whole: Outgoing, { notes, setupSheets }: Extras): Outgoing {
  const details: string[] = notes ? [...OPEN_DETAILS, 'notes'] : OPEN_DETAILS;
  const kinds = [...OPEN_ENTRIES, ...(setupSheets ? [sheetEntries] : [])].map(({ name }) => name);
  return {
    ...whole,
    entries: whole.entries.filter(({ kind, id }) =>
      kind === DETAILS_KIND ? details.includes(id) : kinds.includes(kind),
    ),
    documents: rowsIn(whole.documents, OPEN_DOCUMENTS),
  };
}

/** Of a session's track, say, or a lap's fixes. */
export async function holdsPlaceAway(storage: Storage, sessionId: string, item: unknown) {
  const rule = createPositionRule(storage);
  try {
    await rule.learnFrom(sessionId);
    return (await rule.forResults(sessionId, [item])).length === 0;
  } finally {
    rule.stop();
  }
}

interface Needs extends Pacing {
  rule: PositionRule;
  sessions: SessionStore;
}

/** Takes a session that has been through `withoutPrivateParts`. */
export async function withoutPositionsAway(whole: Outgoing, needs: Needs): Promise<Outgoing> {
  const { rule, sessions } = needs;
  const { id } = whole.session;
  await rule.learnFrom(id);
  const telling = rule.tellingNames(await sessions.channels(id), await sessions.settingsOf(id));
  const alarms = itemsIn(whole, sessionAlarms).filter(({ channel }) => !telling.includes(channel.name));
  const documents = [];
  for (const collection of OPEN_DOCUMENTS) {
    const items = collection === sessionAlarms ? alarms : itemsIn(whole, collection);
    documents.push(rowsOf(collection, await rule.forResults(id, items)));
  }
  const record = { ...whole, entries: await rule.forEntries(whole.entries), documents: documents.flat() };
  return {
    ...record,
    session: { ...whole.session, ...summaryOf(resultsIn(record)) },
    samples: samplesAtTrack(whole, needs),
  };
}

/** A block that has nothing to hide goes as it is stored. */
async function* samplesAtTrack({ session: { id }, samples }: Outgoing, { rule, ...pacing }: Needs) {
  async function isHeldBackIn(span: Required<Span>) {
    for await (const { heldBackMs } of rule.forStored(id, span, 'position')) if (heldBackMs.length > 0) return true;
    return false;
  }

  for await (const { blocks, fromMs, toMs } of runsOf(samples)) {
    if (!(await isHeldBackIn({ fromMs, toMs }))) {
      yield* blocks;
      continue;
    }
    const byList: SampleBlock[][] = [];
    for await (const block of rule.forStored(id, { fromMs, toMs })) {
      if (byList.at(-1)?.[0].channels === block.channels) byList[byList.length - 1].push(block);
      else byList.push([block]);
    }
    for (const alike of byList) yield* await inSteps(packInChunks(joinBlocks(alike)), pacing);
  }
}
