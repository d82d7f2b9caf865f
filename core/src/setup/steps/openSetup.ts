import { pick } from 'es-toolkit';
import type { Settable } from '../../base/watched.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { sourceOf, type SavedSetup } from '../files/rcp.ts';
import { overlay, patchBetween } from '../json.ts';
import { reviewEdits, type SectionReview } from '../review.ts';
import type { LoggerConfig } from '../section.ts';
import type { WriteProgress } from '../writer.ts';
import type { Archive, Snapshot, UnfinishedWrite } from './archive.ts';

/** One logger's settings, open for editing whether or not it is connected. */
export interface OpenSetup {
  logger: { unitId: string; model: string; firmware: string; capabilities: Capabilities };
  /** Its `ver` and `capabilities`, as they head a saved file. */
  header: SavedSetup;
  /** What it held when last read or, after a write that did not finish, before that write. */
  held: LoggerConfig;
  /** The same with the edits. */
  draft: LoggerConfig;
  /** Empty unless the setup is dirty. */
  review: SectionReview[];
  unfinished: UnfinishedWrite | null;
  /** From the last file or backup loaded. */
  notes: string[];
  unknown: LoggerConfig;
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
}

export const editsOn = ({ held, draft, review }: OpenSetup) =>
  patchBetween(
    held,
    pick(
      draft,
      review.map(({ key }) => key),
    ),
  );

export const withDraft = (opened: OpenSetup, draft: LoggerConfig): OpenSetup => ({
  ...opened,
  draft,
  review: reviewEdits(opened.held, draft, opened.logger.capabilities),
});

/** Lays the edits over newly read settings, so that what another device changed meanwhile survives. */
export const rebased = (opened: OpenSetup, held: LoggerConfig, edits = editsOn(opened)) =>
  withDraft({ ...opened, held }, overlay(held, pick(edits, Object.keys(held))));

export function splitSetup({ ver, capabilities, ...held }: SavedSetup) {
  const header = { ver, capabilities };
  const source = sourceOf(header);
  const logger = { ...pick(source, ['model', 'firmware', 'capabilities']), unitId: String(source.unitId) };
  return { logger, header, held };
}

/** A write that was cut short must not make its edits look saved, so its sections count as they were before it. */
export async function heldBefore(unfinished: UnfinishedWrite | null, read: LoggerConfig, archive: Archive) {
  const before = unfinished && (await archive.snapshot(unfinished.snapshotId));
  return before ? overlay(read, pick(before.setup, unfinished.touched)) : read;
}

/** With the edits that were stored for that logger. */
export async function withStoredEdits(setup: SavedSetup, archive: Archive): Promise<OpenSetup> {
  const { logger, header, held } = splitSetup(setup);
  const { setup: edits = {}, unfinished = null, lostSecrets } = (await archive.pending(logger.unitId)) ?? {};
  const notes = lostSecrets ? ['A password or key that you had typed was not stored. Type it again.'] : [];
  const opened = { logger, header, held, draft: held, review: [], unfinished, notes, unknown: {}, lostSetup: null };
  return rebased(opened, await heldBefore(unfinished, held, archive), edits);
}

/** Shows it at once, and resolves when its edits are stored. */
export function keepEdits(opened: OpenSetup, { state, archive }: StepNeeds) {
  state.patch({ opened });
  const { logger, header, review, unfinished } = opened;
  if (review.length === 0 && !unfinished) return archive.dropPending(logger.unitId);
  return archive.keepPending(logger.unitId, { ...editsOn(opened), ...header }, unfinished);
}
