import { clamp, range, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { newId } from '../base/ids.ts';

/** So many columns fill a window's width, and so many rows its height. Further rows scroll. */
export const GRID = { columns: 24, rows: 24 };
export const MOST_PANELS = 40;
const MOST_ROWS = 2 * GRID.rows;

const placedPanelSchema = z.object({
  id: z.string().max(40),
  /** Its key in a catalogue. */
  kind: z.string().max(40),
  column: z.int().min(0),
  row: z.int().min(0),
  columns: z.int().min(1).max(GRID.columns),
  rows: z.int().min(1).max(MOST_ROWS),
  options: z.record(z.string(), z.unknown()).optional(),
});

export type PlacedPanel = z.infer<typeof placedPanelSchema>;
export type PanelOptions = NonNullable<PlacedPanel['options']>;
export type Cell = Pick<PlacedPanel, 'column' | 'row'>;
export type Span = Pick<PlacedPanel, 'columns' | 'rows'>;

/** A wide window follows the cells. One too narrow for them follows the order. */
export type Layout = readonly PlacedPanel[];

export const layoutSchema: z.ZodType<Layout> = z
  .array(placedPanelSchema)
  .max(MOST_PANELS)
  .refine((panels) => new Set(panels.map(({ id }) => id)).size === panels.length, 'Two panels have one id')
  .transform((panels) => settle(panels));

const fromTheTop = (layout: Layout) => sortBy(layout, ['row', 'column']);
const columnsOf = ({ column, columns }: PlacedPanel) => range(column, column + columns);
const shareColumns = (a: PlacedPanel, b: PlacedPanel) =>
  a.column < b.column + b.columns && b.column < a.column + a.columns;
const overlap = (a: PlacedPanel, b: PlacedPanel) =>
  shareColumns(a, b) && a.row < b.row + b.rows && b.row < a.row + a.rows;

export const rowsOf = (layout: Layout) => Math.max(0, ...layout.map(({ row, rows }) => row + rows));

/** Each panel in turn rises until it meets one that went before, so none overlaps another or hangs below a gap. */
function settle(layout: Layout, inTurn: Layout = fromTheTop(layout)): Layout {
  const filled = Array<number>(GRID.columns).fill(0);
  const settled = new Map<string, PlacedPanel>();
  for (const wanted of inTurn) {
    const panel = { ...wanted, column: clamp(wanted.column, 0, GRID.columns - wanted.columns) };
    panel.row = Math.max(...columnsOf(panel).map((column) => filled[column]));
    filled.fill(panel.row + panel.rows, panel.column, panel.column + panel.columns);
    settled.set(panel.id, panel);
  }
  return layout.map(({ id }) => settled.get(id)!);
}

/** A ready-made layout. Each panel goes beneath those before it, and is named for its kind unless it has an id. */
export function layoutOf(panels: readonly (Omit<PlacedPanel, 'id' | 'row'> & { id?: string })[]): Layout {
  const placed = panels.map((panel) => ({ id: panel.kind, ...panel, row: 0 }));
  return settle(placed, placed);
}

/** In the first gap that is large enough, or else at the foot. */
export function addPanel(layout: Layout, wanted: Omit<PlacedPanel, 'id' | keyof Cell>, id = newId()): Layout {
  if (layout.length >= MOST_PANELS) throw new Error(`There is room for ${MOST_PANELS} panels. Remove one first.`);
  const places = range(rowsOf(layout) + 1).flatMap((row) =>
    range(GRID.columns - wanted.columns + 1).map((column) => ({ ...wanted, id, row, column })),
  );
  return [...layout, places.find((place) => !layout.some((other) => overlap(place, other)))!];
}

export const removePanel = (layout: Layout, id: string) => settle(layout.filter((panel) => panel.id !== id));

export const setPanelOptions = (layout: Layout, id: string, options: PanelOptions): Layout =>
  layout.map((panel) => (panel.id === id ? { ...panel, options } : panel));

/** It goes beneath each panel whose middle it has passed, and pushes the others down. */
export function movePanel(layout: Layout, id: string, { column, row }: Cell): Layout {
  const panel = layout.find((other) => other.id === id)!;
  const moved = { ...panel, column: clamp(column, 0, GRID.columns - panel.columns) };
  if (moved.column === panel.column && row === panel.row) return layout;
  const others = fromTheTop(layout.filter((other) => other !== panel));
  // One that lies lower is passed by the panel's foot, and any other by its head.
  const edgeAt = (other: PlacedPanel) => row + (other.row > panel.row && shareColumns(other, panel) ? panel.rows : 0);
  const isPassed = (other: PlacedPanel) => shareColumns(other, moved) && other.row + other.rows / 2 < edgeAt(other);
  const turn = others.map(isPassed).lastIndexOf(true) + 1;
  return settle(layout, [...others.slice(0, turn), moved, ...others.slice(turn)]);
}

/** Past the next panel above or below, if there is one. */
export function stepPanel(layout: Layout, id: string, by: 1 | -1): Layout {
  const index = layout.findIndex((panel) => panel.id === id);
  const { column, row } = layout[index];
  for (const to of range(row + by, by > 0 ? rowsOf(layout) + 1 : -1, by)) {
    const moved = movePanel(layout, id, { column, row: to });
    if (moved[index].row !== row) return moved;
  }
  return layout;
}

/** Its top left corner stays, and what it comes to cover is pushed down. */
export function resizePanel(layout: Layout, id: string, { columns, rows }: Span): Layout {
  const panel = layout.find((other) => other.id === id)!;
  const resized = {
    ...panel,
    columns: clamp(columns, 1, GRID.columns - panel.column),
    rows: clamp(rows, 1, MOST_ROWS),
  };
  const others = fromTheTop(layout.filter((other) => other !== panel));
  const isAbove = (other: PlacedPanel) => other.row + other.rows <= panel.row;
  return settle(layout, [...others.filter(isAbove), resized, ...others.filter((other) => !isAbove(other))]);
}

/** Changes what a narrow window shows, and leaves a wide one as it is. */
export function reorderPanel(layout: Layout, id: string, to: number): Layout {
  const others = layout.filter((panel) => panel.id !== id);
  const at = clamp(to, 0, others.length);
  return [...others.slice(0, at), layout.find((panel) => panel.id === id)!, ...others.slice(at)];
}
