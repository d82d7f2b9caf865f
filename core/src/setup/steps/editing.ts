import { messageOf, UserError } from '../../base/errors.ts';
import { countOf } from '../../channels/numbers.ts';
import { adopt } from '../files/adopt.ts';
import { formatRcp, type SavedSetup } from '../files/rcp.ts';
import { overlay, withValue, type Json, type JsonObject, type Path } from '../json.ts';
import { entryListOf, type Section } from '../section.ts';
import { sectionOf } from '../sections/index.ts';
import { refuseOldFirmware } from '../writer.ts';
import { editsOn, putDesk, rebased, withDraft, type Desk, type DeskNeeds } from './desk.ts';

/** Changes to the draft. None reaches the logger; each shows at once, and is then stored. */
export function createEditing(needs: DeskNeeds) {
  const { state, archive } = needs;

  function change(next: (desk: Desk) => Desk) {
    const { desk, writing } = state.get();
    if (!desk) throw new UserError('Connect a logger first.');
    if (writing) throw new UserError('Wait for the write to finish.');
    putDesk(next(desk), needs).then(
      () => state.patch({ storeError: null }),
      (error) => state.patch({ storeError: messageOf(error) }),
    );
  }

  const update = (section: Section, next: (value: JsonObject, desk: Desk) => JsonObject) =>
    change((desk) => {
      refuseOldFirmware(desk.logger);
      return withDraft(desk, { ...desk.draft, [section.key]: next(desk.draft[section.key], desk) });
    });

  /** A file is laid over the edits so far, as it may hold only some sections. */
  const load = (saved: SavedSetup) =>
    change((desk) => {
      refuseOldFirmware(desk.logger);
      const { config, notes, unknown } = adopt(saved, desk.draft, desk.logger);
      return withDraft({ ...desk, notes, unknown }, config);
    });

  return {
    update,
    load,

    set: (section: Section, ...values: [Path, Json][]) =>
      update(section, (value) =>
        values.reduce((edited, [path, to]) => (section.edit ?? withValue)(edited, path, to), value),
      ),

    /** Adding to a list that is switched off switches it on. */
    setEntries: (section: Section, next: (entries: JsonObject[]) => JsonObject[]) =>
      update(section, (value, { logger }) => {
        const { key, noun, capacity } = section.list!;
        const entries = next(entryListOf(section, value));
        if (entries.length <= entryListOf(section, value).length) return { ...value, [key]: entries };
        const room = capacity(logger.capabilities);
        if (entries.length > room)
          throw new UserError(`That makes ${countOf(entries.length, noun)}, and this logger holds ${room}.`);
        return { ...value, ...(value.en === 0 && { en: 1 }), [key]: entries };
      }),

    undo: (key: string) => change((desk) => withDraft(desk, { ...desk.draft, [key]: desk.held[key] })),

    /** Gives a function that brings the edits back. A write that left its mark stays unfinished until it is restored. */
    revert() {
      const before = state.get().desk!;
      change((desk) => {
        const leftMark = desk.unfinished && (desk.unfinished.isPartial || desk.unfinished.applied.length > 0);
        return withDraft({ ...desk, notes: [], unknown: {}, unfinished: leftMark ? desk.unfinished : null }, desk.held);
      });
      return () =>
        change((desk) =>
          desk.logger.unitId === before.logger.unitId ? rebased(desk, desk.held, editsOn(before)) : desk,
        );
    },

    dismissNotes: () => change((desk) => ({ ...desk, notes: [] })),

    async loadSnapshot(id: string) {
      const snapshot = await archive.snapshot(id);
      if (!snapshot) throw new UserError('That backup is gone.');
      load(snapshot.setup);
    },

    /** Moves here the edits that were made for another logger. */
    async takeOverEdits(unitId: string) {
      const pending = await archive.pending(unitId);
      if (!pending) return;
      load(pending.setup);
      if (!pending.unfinished) await archive.dropPending(unitId);
    },

    discardEditsFor: archive.dropPending,

    /** The draft, as an .rcp file's text. */
    toRcp(options?: { withSecrets?: boolean }) {
      const { unknown, draft, review, header } = state.get().desk!;
      const edited = review.map(({ key }) => [key, { ...draft[key], ...sectionOf(key)?.settle?.(draft[key]) }]);
      return formatRcp({ ...overlay(unknown, { ...draft, ...Object.fromEntries(edited) }), ...header }, options);
    },
  };
}
