import { messageOf } from '../../base/errors.ts';
import type { LoggerIdentity } from '../../logger/identity.ts';
import { adopt } from '../files/adopt.ts';
import { savedSetupOf, sourceOf } from '../files/rcp.ts';
import type { ConfigLink } from '../reader.ts';
import { reviewEdits } from '../review.ts';
import type { Archive } from './archive.ts';
import { openDesk, rebased, splitSetup, type Desk, type DeskNeeds } from './desk.ts';

/** A firmware update erases the settings, so other firmware with other settings has probably lost them. */
async function findLostSetup({ logger, held }: Pick<Desk, 'logger' | 'held'>, archive: Archive) {
  const latest = await archive.latestSnapshot(logger.unitId);
  if (!latest) return null;
  const { firmware } = sourceOf(latest.setup);
  if (firmware === logger.firmware) return null;
  const differences = reviewEdits(held, adopt(latest.setup, held, logger).config, logger.capabilities);
  return differences.length ? { id: latest.id, utcMs: latest.utcMs, firmware } : null;
}

/** Puts the connected logger's settings on the desk, under the edits that were made for that same logger. */
export async function readOntoDesk(identity: LoggerIdentity, link: ConfigLink, { state, archive }: DeskNeeds) {
  state.patch({ reading: 0, readError: null });
  try {
    const setup = savedSetupOf(identity, await link.read(undefined, (reading) => state.patch({ reading })));
    const read = splitSetup(setup);
    const stored = await openDesk(setup, archive);
    const lostSetup = await findLostSetup(read, archive);
    if (!lostSetup && !stored.unfinished) await archive.takeSnapshot(read.logger.unitId, setup, 'read');

    // The user may have typed on while the logger was being read.
    const open = state.get().desk;
    const { logger, header, held } = stored;
    const desk = open?.logger.unitId === logger.unitId ? rebased({ ...open, logger, header }, held) : stored;
    state.patch({ desk: { ...desk, lostSetup }, reading: null });
    return true;
  } catch (error) {
    state.patch({ reading: null, readError: messageOf(error) });
    return false;
  }
}
