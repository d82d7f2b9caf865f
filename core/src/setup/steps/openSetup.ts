import { isEqual, pick } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { messageOf, UserError } from '../../base/errors.ts';
import type { Settable } from '../../base/watched.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { withExactFactors, type ExactFactor } from '../can/factors.ts';
import { sourceOf, type SavedSetup } from '../files/rcp.ts';
import { overlay, patchBetween } from '../json.ts';
import { mergeList } from '../lists.ts';
import { reviewEdits, type SectionReview } from '../review.ts';
import { entryListOf, type LoggerConfig } from '../section.ts';
import { SECTIONS } from '../sections/index.ts';
import type { WriteProgress } from '../writer.ts';
import type { Archive, Snapshot, UnfinishedWrite } from './archive.ts';

/** One logger's settings, open for editing whether or not it is connected. */
export interface OpenSetup {
  logger: { unitId: string; model: string; firmware: string; capabilities: Capabilities };
  /** Its `ver` and `capabilities`, as they head a saved file. */
  header: SavedSetup;
  /** What it held when last read, but for what a write has applied and not saved. */
  held: LoggerConfig;
  /** The same with the edits. */
  draft: LoggerConfig;
  /** Empty unless the setup is dirty. */
  review: SectionReview[];
  unfinished: UnfinishedWrite | null;
  /** From the last file or backup loaded. */
  notes: string[];
  unknown: LoggerConfig;
  /** The marks of the odd values among the edits that a logger once held. */
  onceHeld: number[];
  /** The places of those that a file or backup could not bring back. */
  missingPasswords: string[];
  factors: ExactFactor[];
  /** Offered back where the logger has returned with other firmware and other settings. */
  lostSetup: (Pick<Snapshot, 'id' | 'utcMs'> & { firmware: string }) | null;
}

export interface SetupState {
  opened: OpenSetup | null;
  /** Its logger is connected, and was read over this connection. */
  isCurrent: boolean;
  /** From 0 to 1. */
  reading: number | null;
  readError: string | null;
  /** The latest edit is held in memory only. */
  storeError: string | null;
  writing: WriteProgress | null;
  /** Channels that have given nothing but 0. Null while it is too soon to say. */
  silent: string[] | null;
}

export interface StepNeeds {
  state: Settable<SetupState>;
  archive: Archive;
  clock: Clock;
}

interface Edits {
  /** Only the values that were edited. A list is whole. */
  patch: LoggerConfig;
  /** The lists that were edited, as they were before. */
  lists: LoggerConfig;
}

const listsIn = (patch: LoggerConfig) => SECTIONS.filter(({ key, list }) => list && patch[key]?.[list.key]);

export function editsOn({ held, draft, review }: OpenSetup): Edits {
  const keysOf = (sections: { key: string }[]) => sections.map(({ key }) => key);
  const patch = patchBetween(held, pick(draft, keysOf(review)));
  return { patch, lists: pick(held, keysOf(listsIn(patch))) };
}

export function withEdits(config: LoggerConfig, { patch, lists }: Edits): LoggerConfig {
  const edited = overlay(config, pick(patch, Object.keys(config)));
  for (const section of listsIn(patch).filter(({ key }) => config[key] && lists[key])) {
    const [base, own, latest] = [lists, patch, config].map((each) => entryListOf(section, each[section.key]));
    const { key, idsOf } = section.list!;
    edited[section.key] = { ...edited[section.key], [key]: mergeList({ base, edited: own, latest }, idsOf) };
  }
  return edited;
}

export const withDraft = (opened: OpenSetup, draft: LoggerConfig): OpenSetup => ({
  ...opened,
  draft,
  review: reviewEdits(opened.held, draft, opened.logger.capabilities, opened),
});

/** Lays the edits over newly read settings, so that what another device changed meanwhile survives. */
export const rebased = (opened: OpenSetup, held: LoggerConfig, edits = editsOn(opened)) =>
  withDraft({ ...opened, held }, withEdits(held, edits));

function splitSetup({ ver, capabilities, ...held }: SavedSetup) {
  const header = { ver, capabilities };
  const source = sourceOf(header);
  const logger = { ...pick(source, ['model', 'firmware', 'capabilities']), unitId: String(source.unitId) };
  return { logger, header, held };
}

/** The logger as it was before the write's first try. */
export const snapshotBefore = async (write: UnfinishedWrite | null, archive: Archive): Promise<LoggerConfig> =>
  (write && (await archive.snapshot(write.snapshotId))?.setup) ?? {};

/** The logger with a write that did not finish taken back. */
export function takenBack(write: UnfinishedWrite | null, now: LoggerConfig, before: LoggerConfig) {
  const titles = [...(write?.applied ?? []), write?.isPartial && write.section];
  const reached = SECTIONS.flatMap(({ key, title }) => (titles.includes(title) ? key : []));
  return overlay(now, pick(before, reached));
}

/** A write that was cut short must not make its edits look saved. */
export const lastSaved = (write: UnfinishedWrite | null, now: LoggerConfig, before: LoggerConfig) =>
  write?.saved === 'yes' ? now : takenBack(write, now, before);

/** With the edits that were stored for that logger. */
export async function withStoredEdits(setup: SavedSetup, archive: Archive): Promise<OpenSetup> {
  const { logger, header, held: read } = splitSetup(setup);
  const { factors = [], missingPasswords = [] } = (await archive.notes(logger.unitId)) ?? {};
  const pending = await archive.pending(logger.unitId);
  const { setup: patch = {}, lists = {}, onceHeld = [], unfinished = null } = pending ?? {};
  const now = withExactFactors(read, factors);
  const held = lastSaved(unfinished, now, await snapshotBefore(unfinished, archive));
  const notes = pending?.lostSecrets ? ['A password or key that you had typed was not stored. Type it again.'] : [];
  const known = { logger, header, unfinished, notes, onceHeld, missingPasswords, factors };
  return rebased({ ...known, held, draft: held, review: [], unknown: {}, lostSetup: null }, held, { patch, lists });
}

/** Shows it at once, and resolves when its edits are stored. */
export async function keepEdits(opened: OpenSetup, { state, archive }: StepNeeds) {
  const [was, notes] = [state.get().opened ?? opened, opened].map((each) =>
    pick(each, ['factors', 'missingPasswords']),
  );
  state.patch({ opened });
  const { header, review, onceHeld, unfinished } = opened;
  const { unitId } = opened.logger;
  const { patch, lists } = editsOn(opened);
  await Promise.all([
    review.length === 0 && !unfinished
      ? archive.dropPending(unitId)
      : archive.keepPending({ unitId, setup: { ...patch, ...header }, lists, onceHeld, unfinished }),
    isEqual(was, notes) || archive.keepNotes({ unitId, ...notes }),
  ]);
}

/** A change by the user. It shows at once, and is then stored. */
export function changeOpenSetup(needs: StepNeeds, next: (opened: OpenSetup) => OpenSetup) {
  const { state } = needs;
  const { opened, writing } = state.get();
  if (!opened) throw new UserError('Connect a logger first.');
  if (writing) throw new UserError('Wait for the write to finish.');
  keepEdits(next(opened), needs).then(
    () => state.patch({ storeError: null }),
    (error) => state.patch({ storeError: messageOf(error) }),
  );
}
