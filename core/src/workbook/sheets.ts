import { differenceBy, isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import { defineCarList } from '../database/preferences.ts';
import { layoutSchema, type Layout } from '../panels/layout.ts';
import { LONGEST_NAME } from './panelOptions.ts';

export const MOST_SHEETS = 30;

export const sheetName = z.string().trim().min(1, 'Give it a name.').max(LONGEST_NAME);

/** One of the user's own, or what they have changed of a ready-made one, whose id it then has. */
const keptSchema = z.object({
  id: z.string().max(40),
  name: sheetName,
  /** A ready-made sheet has none until it is arranged, and until then goes on being fitted to each session. */
  layout: layoutSchema.optional(),
  /** Meanwhile, the options of each panel that the user has changed, by its id. */
  options: z.record(z.string(), z.record(z.string(), z.unknown())).optional(),
});

export type KeptSheet = z.infer<typeof keptSchema>;

export const keptSheets = defineCarList(
  'workbookSheets',
  z.array(keptSchema).max(MOST_SHEETS, `A car can have ${MOST_SHEETS} sheets.`),
  ({ id }) => id,
);

export interface WorkSheet {
  id: string;
  name: string;
  layout: Layout;
  isReadyMade?: boolean;
}

/** The ready-made ones, as the user has left them, and then their own. */
export function sheetsOf(readyMade: readonly WorkSheet[], kept: readonly KeptSheet[]): WorkSheet[] {
  const changed = readyMade.map((sheet) => {
    const { name = sheet.name, layout, options = {} } = kept.find(({ id }) => id === sheet.id) ?? {};
    const fitted = sheet.layout.map((panel) => ({ ...panel, options: options[panel.id] ?? panel.options }));
    return { ...sheet, name, layout: layout ?? fitted };
  });
  const own = differenceBy(kept, readyMade, ({ id }) => id).flatMap(({ id, name, layout }) =>
    layout ? { id, name, layout } : [],
  );
  // Two devices may each have made one of the same name.
  const names: string[] = [];
  return [...changed, ...own].map((sheet) => {
    names.push(freeName(sheet.name, names));
    return { ...sheet, name: names.at(-1)! };
  });
}

export function freeName(wanted: string, taken: readonly string[]): string {
  let name = wanted;
  for (let count = 2; taken.includes(name); count++) name = `${wanted.slice(0, LONGEST_NAME - 3)} ${count}`;
  return name;
}

function withChange(kept: readonly KeptSheet[], { id, name }: WorkSheet, change: Partial<KeptSheet>): KeptSheet[] {
  if (kept.some((sheet) => sheet.id === id)) return kept.map((was) => (was.id === id ? { ...was, ...change } : was));
  return [...kept, { id, name, ...change }];
}

export const withName = (kept: readonly KeptSheet[], sheet: WorkSheet, name: string) =>
  withChange(kept, sheet, { name });

const placesOf = (layout: Layout) => layout.map((panel) => omit(panel, ['options']));

export function withLayout(kept: readonly KeptSheet[], sheet: WorkSheet, layout: Layout): KeptSheet[] {
  const before = kept.find(({ id }) => id === sheet.id);
  const isStillFitted = sheet.isReadyMade && !before?.layout && isEqual(placesOf(layout), placesOf(sheet.layout));
  if (!isStillFitted) return withChange(kept, sheet, { layout, options: undefined });
  const changed = layout.filter(({ options }, index) => !isEqual(options, sheet.layout[index].options));
  const options = Object.fromEntries(changed.map((panel) => [panel.id, panel.options ?? {}]));
  return withChange(kept, sheet, { options: { ...before?.options, ...options } });
}

/** A ready-made one is then as it came. */
export const withoutSheet = (kept: readonly KeptSheet[], id: string) => kept.filter((sheet) => sheet.id !== id);
