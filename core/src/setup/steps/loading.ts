import { union } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { finerFactorsIn, withFactors } from '../can/factors.ts';
import { marksIn } from '../checks.ts';
import { adopt } from '../files/adopt.ts';
import { passwordsLostBy } from '../files/passwords.ts';
import { formatRcp, vouchedFor, type SavedSetup } from '../files/rcp.ts';
import { overlay } from '../json.ts';
import { sectionOf } from '../sections/index.ts';
import { refuseOldFirmware } from '../writer.ts';
import { changeOpenSetup, editsOn, withDraft, withEdits, type StepNeeds } from './openSetup.ts';

/** What becomes of the unwritten edits. Those that are kept go on top of what is loaded. */
export type EditsFate = 'keep' | 'discard';

/** Files and backups. Another device may have changed the logger, so each first waits for `readIfConnected`. */
export function createLoading(needs: StepNeeds, readIfConnected: () => Promise<void>) {
  const { state, archive } = needs;

  async function load(saved: SavedSetup, fate: EditsFate = 'keep') {
    await readIfConnected();
    changeOpenSetup(needs, (opened) => {
      refuseOldFirmware(opened.logger);
      const { config, onceHeld, missingPasswords, ...told } = adopt(saved, opened.held, opened.logger, opened.factors);
      return withDraft(
        {
          ...opened,
          ...told,
          factors: withFactors(opened.factors, finerFactorsIn(told.held)),
          onceHeld: union(opened.onceHeld, onceHeld),
          missingPasswords: union(opened.missingPasswords, missingPasswords),
        },
        fate === 'keep' ? withEdits(config, editsOn(opened)) : config,
      );
    });
  }

  return {
    load,

    async loadSnapshot(id: string, fate?: EditsFate) {
      const { setup } = (await archive.snapshot(id)) ?? {};
      if (!setup) throw new UserError('That backup is gone.');
      await load(vouchedFor({ ...setup, ver: { ...setup.ver, leftOut: passwordsLostBy(setup) } }), fate);
    },

    /** Moves here the edits that were made for another logger. */
    async takeOverEdits(unitId: string) {
      const pending = await archive.pending(unitId);
      if (!pending) return;
      await load(vouchedFor(pending.setup, pending.onceHeld));
      if (!pending.unfinished) await archive.dropPending(unitId);
    },

    discardEditsFor: archive.dropPending,

    /** The draft, as an .rcp file's text. */
    async toRcp(options?: { withSecrets?: boolean }) {
      await readIfConnected();
      const { logger, unknown, held, draft, review, header, onceHeld } = state.get().opened!;
      const edited = review.map(({ key }) => [key, { ...draft[key], ...sectionOf(key)?.settle?.(draft[key]) }]);
      const setup = { ...overlay(unknown, { ...draft, ...Object.fromEntries(edited) }), ...header };
      return formatRcp(vouchedFor(setup, union(marksIn(held, logger.capabilities), onceHeld)), options);
    },
  };
}
