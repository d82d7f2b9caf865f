import { messageOf, UserError } from '../../base/errors.ts';
import { countOf } from '../../channels/numbers.ts';
import { adopt } from '../files/adopt.ts';
import { formatRcp, type SavedSetup } from '../files/rcp.ts';
import { overlay, withValue, type Json, type JsonObject, type Path } from '../json.ts';
import { entryListOf, type Section } from '../section.ts';
import { sectionOf } from '../sections/index.ts';
import { refuseOldFirmware } from '../writer.ts';
import { editsOn, keepEdits, rebased, withDraft, type OpenSetup, type StepNeeds } from './openSetup.ts';

/** Changes to the draft. None reaches the logger; each shows at once, and is then stored. */
export function createEditing(needs: StepNeeds) {
  const { state, archive } = needs;

  function change(next: (opened: OpenSetup) => OpenSetup) {
    const { opened, writing } = state.get();
    if (!opened) throw new UserError('Connect a logger first.');
    if (writing) throw new UserError('Wait for the write to finish.');
    keepEdits(next(opened), needs).then(
      () => state.patch({ storeError: null }),
      (error) => state.patch({ storeError: messageOf(error) }),
    );
  }

  const update = (section: Section, next: (value: JsonObject, opened: OpenSetup) => JsonObject) =>
    change((opened) => {
      refuseOldFirmware(opened.logger);
      return withDraft(opened, { ...opened.draft, [section.key]: next(opened.draft[section.key], opened) });
    });

  /** A file is laid over the edits so far, as it may hold only some sections. */
  const load = (saved: SavedSetup) =>
    change((opened) => {
      refuseOldFirmware(opened.logger);
      const { config, notes, unknown } = adopt(saved, opened.draft, opened.logger);
      return withDraft({ ...opened, notes, unknown }, config);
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

    undo: (key: string) => change((opened) => withDraft(opened, { ...opened.draft, [key]: opened.held[key] })),

    /** Gives a function that brings the edits back. A write that left its mark stays unfinished until it is restored. */
    revert() {
      const before = state.get().opened!;
      change((opened) => {
        const leftMark = opened.unfinished && (opened.unfinished.isPartial || opened.unfinished.applied.length > 0);
        return withDraft(
          { ...opened, notes: [], unknown: {}, unfinished: leftMark ? opened.unfinished : null },
          opened.held,
        );
      });
      return () =>
        change((opened) =>
          opened.logger.unitId === before.logger.unitId ? rebased(opened, opened.held, editsOn(before)) : opened,
        );
    },

    dismissNotes: () => change((opened) => ({ ...opened, notes: [] })),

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
      const { unknown, draft, review, header } = state.get().opened!;
      const edited = review.map(({ key }) => [key, { ...draft[key], ...sectionOf(key)?.settle?.(draft[key]) }]);
      return formatRcp({ ...overlay(unknown, { ...draft, ...Object.fromEntries(edited) }), ...header }, options);
    },
  };
}
