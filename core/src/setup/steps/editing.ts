import { isEqual } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { countOf } from '../../channels/numbers.ts';
import { finerFactorsIn, withExactFactors, withFactors, type ExactFactor } from '../can/factors.ts';
import { hasUnsaved, leftItsMark } from '../failure.ts';
import type { SavedSetup } from '../files/rcp.ts';
import { withValue, type Json, type JsonObject, type Path } from '../json.ts';
import { mappedAs, withEntries } from '../presets/presets.ts';
import { entryListOf, type Section } from '../section.ts';
import { refuseOldFirmware } from '../writer.ts';
import { changeOpenSetup, editsOn, withDraft, withEdits, type OpenSetup, type StepNeeds } from './openSetup.ts';

/** Changes to the draft. None reaches the logger. */
export function createEditing(needs: StepNeeds) {
  const change = (next: (opened: OpenSetup) => OpenSetup) => changeOpenSetup(needs, next);

  const update = (section: Section, next: (value: JsonObject, opened: OpenSetup) => JsonObject) =>
    change((opened) => {
      refuseOldFirmware(opened.logger);
      return withDraft(opened, { ...opened.draft, [section.key]: next(opened.draft[section.key], opened) });
    });

  /** Adding to a list that is switched off switches it on. */
  const setEntries = (section: Section, next: (entries: JsonObject[]) => JsonObject[]) =>
    update(section, (value, { logger }) => {
      const { key, noun, capacity } = section.list!;
      const entries = next(entryListOf(section, value));
      if (entries.length <= entryListOf(section, value).length) return { ...value, [key]: entries };
      const room = capacity(logger.capabilities);
      if (entries.length > room)
        throw new UserError(`That makes ${countOf(entries.length, noun)}, and this logger holds ${room}.`);
      return { ...value, ...(value.en === 0 && { en: 1 }), [key]: entries };
    });

  return {
    update,
    setEntries,

    set: (section: Section, ...values: [Path, Json][]) =>
      update(section, (value) =>
        values.reduce((edited, [path, to]) => (section.edit ?? withValue)(edited, path, to), value),
      ),

    /** Passes over each signal that the list reads already, and gives the names that it has for those. */
    addEntries(section: Section, offered: JsonObject[]) {
      const entries = entryListOf(section, needs.state.get().opened!.draft[section.key]);
      const names = offered.map(mappedAs(entries));
      const unmapped = offered.filter((_, at) => names[at] === undefined);
      setEntries(section, () => withEntries(section, entries, unmapped));
      return names.filter((name) => name !== undefined);
    },

    /** The user vouches that these are exactly what the logger prints. */
    confirmFactors: (...confirmed: ExactFactor[]) =>
      change((opened) => withDraft({ ...opened, factors: withFactors(opened.factors, confirmed) }, opened.draft)),

    /** Takes nothing from the file but the factors that the logger prints rounded. */
    recoverFactors: (saved: SavedSetup) =>
      change((opened) => {
        const draft = withExactFactors(opened.draft, finerFactorsIn(saved));
        if (isEqual(draft, opened.draft)) throw new UserError('That file has none of these factors to more decimals.');
        return withDraft(opened, draft);
      }),

    undo: (key: string) => change((opened) => withDraft(opened, { ...opened.draft, [key]: opened.held[key] })),

    /** Gives a function that brings the edits back. A write that left its mark stays unfinished until it is restored. */
    revert() {
      const before = needs.state.get().opened!;
      change(({ unfinished, ...opened }) => {
        const left = unfinished && leftItsMark(unfinished) ? unfinished : null;
        return withDraft({ ...opened, notes: [], unknown: {}, unfinished: left }, opened.held);
      });
      return () =>
        change((opened) =>
          opened.logger.unitId === before.logger.unitId
            ? withDraft(opened, withEdits(opened.held, editsOn(before)))
            : opened,
        );
    },

    dismissNotes: () => change((opened) => ({ ...opened, notes: [] })),
    dismissPasswords: () => change((opened) => ({ ...opened, missingPasswords: [] })),
    /** Ends the notice of a write that has left nothing unsaved on the logger. */
    acceptWrite: () =>
      change((opened) =>
        opened.unfinished && !hasUnsaved(opened.unfinished) ? { ...opened, unfinished: null } : opened,
      ),
  };
}
