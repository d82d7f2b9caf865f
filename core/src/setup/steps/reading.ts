import { messageOf } from '../../base/errors.ts';
import type { LoggerIdentity } from '../../logger/identity.ts';
import { statusSchema } from '../../logger/status.ts';
import { withExactFactors } from '../can/factors.ts';
import { adopt } from '../files/adopt.ts';
import { savedSetupOf, sourceOf, vouchedFor } from '../files/rcp.ts';
import type { ConfigLink } from '../reader.ts';
import { reviewEdits } from '../review.ts';
import type { LoggerConfig } from '../section.ts';
import { asFound } from './aftermath.ts';
import type { Archive, UnfinishedWrite } from './archive.ts';
import {
  keepEdits,
  lastSaved,
  rebased,
  snapshotBefore,
  takenBack,
  withStoredEdits,
  type OpenSetup,
  type StepNeeds,
} from './openSetup.ts';

/** A firmware update erases the settings, so other firmware with other settings has probably lost them. */
async function findLostSetup({ logger, held }: OpenSetup, archive: Archive) {
  const latest = await archive.latestSnapshot(logger.unitId);
  if (!latest) return null;
  const { firmware } = sourceOf(latest.setup);
  if (firmware === logger.firmware) return null;
  const differences = reviewEdits(held, adopt(vouchedFor(latest.setup), held, logger).config, logger.capabilities);
  return differences.length ? { id: latest.id, utcMs: latest.utcMs, firmware } : null;
}

/** A logger that does not tell its uptime is not taken to have restarted. */
async function hasRestartedSince({ utcMs }: UnfinishedWrite, link: ConfigLink, { clock }: StepNeeds) {
  const status = await link.request('getStatus', null, { tries: 1 }).catch(() => ({}));
  const uptimeMs = statusSchema.safeParse(status).data?.system?.uptime;
  return utcMs !== undefined && uptimeMs !== undefined && clock.utcMs() - uptimeMs >= utcMs;
}

/** Gives a function that brings an open setup, and its notice of an unfinished write, up to what was just read. */
export async function catchingUp(open: OpenSetup, read: LoggerConfig, link: ConfigLink, needs: StepNeeds) {
  const now = withExactFactors(read, open.factors);
  const before = takenBack(open.unfinished, now, await snapshotBefore(open.unfinished, needs.archive));
  const hasRestarted = open.unfinished !== null && (await hasRestartedSince(open.unfinished, link, needs));

  function catchUp(opened: OpenSetup) {
    const findings = { before, now, wanted: opened.draft, capabilities: opened.logger.capabilities, hasRestarted };
    const unfinished = opened.unfinished && asFound(opened.unfinished, findings);
    return rebased({ ...opened, unfinished }, lastSaved(unfinished, now, before));
  }
  return { now, before, catchUp };
}

/** Opens the connected logger's settings, under the edits that were made for that same logger. */
export async function readFromLogger(identity: LoggerIdentity, link: ConfigLink, needs: StepNeeds) {
  const { state, archive } = needs;
  state.patch({ reading: 0, readError: null });
  try {
    const read = await link.read(undefined, (reading) => state.patch({ reading }));
    const stored = await withStoredEdits(savedSetupOf(identity, read), archive);
    const { logger, header } = stored;
    const { now, catchUp } = await catchingUp(stored, read, link, needs);
    const lostSetup = await findLostSetup(stored, archive);
    const isWhole = !stored.unfinished || catchUp(stored).unfinished?.saved === 'yes';
    if (!lostSetup && isWhole) await archive.takeSnapshot(logger.unitId, { ...now, ...header }, 'read');

    // The user may have typed on while the logger was being read.
    const open = state.get().opened;
    const opened = catchUp({ ...(open?.logger.unitId === logger.unitId ? open : stored), logger, header, lostSetup });
    state.patch({ opened, reading: null });
    if (opened.unfinished) await keepEdits(opened, needs);
    return true;
  } catch (error) {
    state.patch({ reading: null, readError: messageOf(error) });
    return false;
  }
}
