import { noop } from 'es-toolkit';
import { UserError, type Job } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { giveWay, inSteps, pacedFile, type Pacing } from '../../base/giveWay.ts';
import { blockWithin } from '../../channels/blocks.ts';
import { sourceOf } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { selectDocumentRows } from '../../database/documents.ts';
import { jsonOf } from '../../database/shelf.ts';
import type { Editor } from '../../engine/editing/editor.ts';
import { addedLogs, MOST_ADDED_LOGS, type AddedLog } from '../../sessions/addedLogs.ts';
import { isUndated } from '../../sessions/dating.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { packInChunks } from '../../sessions/packing/packedBlock.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { importedFiles, importedInto } from '../importedFiles.ts';
import { findStart } from '../joinLogs.ts';
import { refuseTooManyChannels } from '../limits.ts';
import { openLog, type Log } from '../openLog.ts';
import type { ChooseTime } from '../reading/timeChoice.ts';
import { findFit, shifting, type Fit } from './fit.ts';
import type { FitReport } from './fitReport.ts';
import { asSource, mergeRuns, newSourceId } from './mergeRuns.ts';
import { outlineOf, sharedKeys, type Outline } from './outline.ts';
import { firstChannelsOf, outlineLog } from './outlineLog.ts';
import { reportFit } from './sortOut.ts';

/** A logger may have been on for this long before the phone began to record. */
const STARTS_EARLIER_BY_MS = 4 * 3_600_000;
/** A phone's date, by which a session is listed, may be out by this much. */
const DATES_AGREE_MS = 300_000;
const MOST_TRIED = 4;

/** A file that is surely of a stored session's drive. */
export interface Match {
  file: InputFile;
  session: Session;
  report: FitReport;
  fit: Fit;
  outline: Outline;
  chooseTime?: ChooseTime;
  /** The part of the session's clock that the file may fill. */
  span: Required<Span>;
}

type Reading = Job & { chooseTime?: ChooseTime };

const openPaced = (file: InputFile, { chooseTime, ...pacing }: Pacing & Reading) =>
  openLog(pacedFile(file, pacing, noop), pacing, noop, chooseTime);
const endUtcMsOf = ({ startedUtcMs, startMs, endMs }: Session) => startedUtcMs + endMs - startMs;

async function whyClosed({ documents }: Storage, { id, status }: Session) {
  if (status !== 'complete') return 'Add a file once the session has ended.';
  if ((await documents.of(sessionGaps, id).all()).some(({ cause }) => cause === 'leftOut' || cause === 'unsent'))
    return 'Only part of this session is on this device. Add the file where the whole of it is.';
  if ((await documents.of(addedLogs, id).all()).length >= MOST_ADDED_LOGS)
    return `A session takes up to ${MOST_ADDED_LOGS} more files.`;
  return undefined;
}

function spansOf({ outline, fit, span }: Pick<Match, 'outline' | 'fit' | 'span'>): AddedLog['spans'] {
  const shiftAt = shifting(fit.anchors, outline);
  const edges = [outline.startMs, ...outline.gaps.flatMap(({ fromMs, toMs }) => [fromMs, toMs]), outline.endMs];
  const placed = edges.map((atMs) => Math.min(span.toMs, Math.max(span.fromMs, atMs + shiftAt(atMs))));
  return placed.flatMap((fromMs, at) => (at % 2 === 0 && fromMs < placed[at + 1] ? [[fromMs, placed[at + 1]]] : []));
}

async function matchWith(storage: Storage, session: Session, file: InputFile, log: Log, pacing: Pacing) {
  const { documents, sessions } = storage;
  const channels = await sessions.channels(session.id);
  const keys = sharedKeys([await firstChannelsOf(log), channels]);
  const outline = await outlineLog(log, keys);
  const gaps = await documents.of(sessionGaps, session.id).all();
  const stored = { ...(await outlineOf(sessions.blocks(session.id), keys)), gaps };
  const fit = await inSteps(findFit(outline, stored), pacing);
  if (!fit) return undefined;

  // It stops where the car's next session starts, so that no lap is held twice.
  const later = (await sessions.list()).filter(
    (other) => other.carId === session.carId && !isUndated(other) && other.startedUtcMs >= endUtcMsOf(session),
  );
  const roomMs = Math.min(...later.map(({ startedUtcMs }) => startedUtcMs - endUtcMsOf(session)));
  const span = { fromMs: Math.round(session.startMs), toMs: Math.round(session.endMs + roomMs) };
  const report = reportFit(file.name, outline, stored, fit);
  const spans = spansOf({ outline, fit, span });
  if (spans.length === 0) return undefined;
  const [[firstMs], [, lastMs]] = [spans[0], spans[spans.length - 1]];
  const overlapsMs = gaps.flatMap((gap) =>
    spans.map(([from, to]) => Math.min(to, gap.toMs) - Math.max(from, gap.fromMs)),
  );
  const effect = {
    remarks: outline.remarks,
    leftOutMs: Math.max(0, outline.endMs - outline.startMs - (lastMs - firstMs)),
    filledMs: overlapsMs.reduce((total, ms) => total + Math.max(0, ms), 0),
    longerMs: Math.max(0, lastMs - session.endMs),
  };
  return { file, session, report: { ...report, effect }, fit, outline, span } satisfies Match;
}

/** Lines a file up with this session, or says why it cannot be. Nothing is stored. */
export async function matchSession(
  storage: Storage,
  session: Session,
  file: InputFile,
  job: Reading = {},
): Promise<Match> {
  const pacing = { ...job, clock: storage.clock };
  const closed = await whyClosed(storage, session);
  if (closed) throw new UserError(closed);
  const log = await openPaced(file, pacing);
  const isAdded = await storage.documents.of(addedLogs, session.id).get(log.fingerprint);
  if (isAdded || (await storage.documents.of(importedFiles).get(log.fingerprint))?.sessionId === session.id)
    throw new UserError(`${file.name} is in this session already.`);
  const match = await matchWith(storage, session, file, log, pacing);
  if (match) return { ...match, chooseTime: job.chooseTime };
  throw new UserError(
    `${file.name} cannot be lined up with this session. They need the same satellite times and places, or a minute of driving in a channel that both have, such as speed or RPM.`,
  );
}

/** The recorded sessions that a dated file is of. One that cannot be read has none, and its import will say why. */
export async function findMatches(storage: Storage, file: InputFile, job: Reading = {}): Promise<Match[]> {
  const pacing = { ...job, clock: storage.clock };
  const dated = (await storage.sessions.list()).filter((each) => !isUndated(each) && each.source === 'live');
  if (dated.length === 0) return [];
  const log = await openPaced(file, pacing);
  const holder = await storage.documents.of(importedFiles).get(log.fingerprint);
  if (holder && (await storage.sessions.get(holder.sessionId))) return [];
  const { utcMs } = await findStart(log);
  const near = dated.filter(
    (session) => utcMs > session.startedUtcMs - STARTS_EARLIER_BY_MS && utcMs < endUtcMsOf(session) + DATES_AGREE_MS,
  );
  const matches: Match[] = [];
  const endUtcMs = near.length > 0 ? utcMs + (await outlineLog(log, [])).endMs : NaN;
  for (const session of near
    .filter(({ startedUtcMs }) => startedUtcMs < endUtcMs + DATES_AGREE_MS)
    .slice(-MOST_TRIED)) {
    const isAdded = await storage.documents.of(addedLogs, session.id).get(log.fingerprint);
    const match =
      !isAdded && !(await whyClosed(storage, session)) && (await matchWith(storage, session, file, log, pacing));
    if (match) matches.push({ ...match, chooseTime: job.chooseTime });
  }
  return matches;
}

async function* within(blocks: AsyncIterable<SampleBlock>, span: Required<Span>) {
  for await (const block of blocks) {
    if (block.tMs[0] > span.toMs) return;
    yield blockWithin(block, span);
  }
}

/** Its logger's card fills that logger's channels. A logger that the session lacked becomes its best source. */
function sourceIdFor({ fit }: Match, log: Log, channels: SampleBlock['channels']) {
  const taken = channels.map(sourceOf);
  const isItsLogger = fit.isSameLogger || (log.format.id === 'racecapture' && !taken.includes('logger'));
  return isItsLogger ? 'logger' : newSourceId(taken);
}

/** The session keeps its id, clock, entries and every value that it had. A failure or Cancel changes nothing. */
export async function addToSession(storage: Storage & { editor: Editor }, match: Match, job: Job = {}) {
  const { clock, database, documents, editor, entries, sessions } = storage;
  const [pacing, { id }] = [{ ...job, clock }, match.session];
  const session = await sessions.get(id);
  if (!session) throw new UserError('That session has been deleted.');
  const [log, channels] = [
    await openPaced(match.file, { ...pacing, chooseTime: match.chooseTime }),
    await sessions.asSent.channels(id),
  ];
  const added: AddedLog = { fingerprint: log.fingerprint, spans: spansOf(match) };
  const span = { fromMs: added.spans[0][0], toMs: added.spans[added.spans.length - 1][1] };
  const source = asSource(sourceIdFor(match, log, channels), channels, shifting(match.fit.anchors, match.outline));
  refuseTooManyChannels(new Set([...channels, ...source.named(match.outline.channels)].map(({ name }) => name)).size);

  async function* samples() {
    const runs = [sessions.asSent.blocks(id, span), within(source.place(log.blocks()), span)];
    for await (const block of mergeRuns(runs, pacing)) {
      await giveWay(pacing, (0.9 * (block.tMs[0] - span.fromMs)) / (span.toMs - span.fromMs));
      yield* await inSteps(packInChunks(block), pacing);
    }
  }
  const record = async () => ({
    session,
    entries: await entries.all(id),
    documents: [
      ...(await selectDocumentRows(database, id)),
      { collection: addedLogs.name, id: added.fingerprint, json: jsonOf(addedLogs, added) },
    ],
  });
  async function* copies() {
    yield { id, samples: samples(), record };
  }
  const gains = await editor.takeInCopies(copies());
  await documents.of(importedFiles).put(importedInto(id, log));
  return { gainsSamples: gains.some(({ gainsSamples }) => gainsSamples) };
}
