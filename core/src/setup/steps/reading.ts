import { messageOf } from '../../base/errors.ts';
import type { LoggerIdentity } from '../../logger/identity.ts';
import { adopt } from '../files/adopt.ts';
import { savedSetupOf, sourceOf } from '../files/rcp.ts';
import type { ConfigLink } from '../reader.ts';
import { reviewEdits } from '../review.ts';
import type { Archive } from './archive.ts';
import { withStoredEdits, rebased, splitSetup, type OpenSetup, type StepNeeds } from './openSetup.ts';

/** A firmware update erases the settings, so other firmware with other settings has probably lost them. */
async function findLostSetup({ logger, held }: Pick<OpenSetup, 'logger' | 'held'>, archive: Archive) {
  const latest = await archive.latestSnapshot(logger.unitId);
  if (!latest) return null;
  const { firmware } = sourceOf(latest.setup);
  if (firmware === logger.firmware) return null;
  const differences = reviewEdits(held, adopt(latest.setup, held, logger).config, logger.capabilities);
  return differences.length ? { id: latest.id, utcMs: latest.utcMs, firmware } : null;
}

/** Opens the connected logger's settings, under the edits that were made for that same logger. */
export async function readFromLogger(identity: LoggerIdentity, link: ConfigLink, { state, archive }: StepNeeds) {
  state.patch({ reading: 0, readError: null });
  try {
    const setup = savedSetupOf(identity, await link.read(undefined, (reading) => state.patch({ reading })));
    const read = splitSetup(setup);
    const stored = await withStoredEdits(setup, archive);
    const lostSetup = await findLostSetup(read, archive);
    if (!lostSetup && !stored.unfinished) await archive.takeSnapshot(read.logger.unitId, setup, 'read');

    // The user may have typed on while the logger was being read.
    const open = state.get().opened;
    const { logger, header, held } = stored;
    const opened = open?.logger.unitId === logger.unitId ? rebased({ ...open, logger, header }, held) : stored;
    state.patch({ opened: { ...opened, lostSetup }, reading: null });
    return true;
  } catch (error) {
    state.patch({ reading: null, readError: messageOf(error) });
    return false;
  }
}
