import { nearestBox, type Box } from '../base/boxes.ts';
import { GRID, movePanel, reorderPanel, resizePanel, stepPanel, type Layout, type PlacedPanel } from './layout.ts';

export interface Room {
  width: number;
  height: number;
  gap: number;
}

/** The least that a panel can be drawn in. */
export interface Needs {
  width: number;
  height: number;
  /** Absent if it takes any height that it is given, as a chart does. */
  contentHeight?: number;
}

type Step = -1 | 0 | 1;

/** A layout in a window, and what dragging and the arrow keys do to it there. Distances are in points. */
export interface Fitted {
  /** `flow` is the panels in their order, in as many equal columns as there is room for. */
  shape: 'grid' | 'flow';
  boxes: Box[];
  height: number;
  move(index: number, dx: number, dy: number): Layout;
  resize(index: number, dx: number, dy: number): Layout;
  stepPlace(index: number, across: Step, down: Step): Layout;
  stepSize(index: number, across: Step, down: Step): Layout;
}

type NeedsOf = (panel: PlacedPanel) => Needs;

const GRID_FROM_WIDTH = 576;
const LEAST_ROW_PITCH = 24;
const FLOW = { columnWidth: 340, rowPitch: 30 };

/** On the grid, unless that would leave a panel too narrow. */
export function fitLayout(layout: Layout, room: Room, needsOf: NeedsOf): Fitted {
  const grid = onGrid(layout, room, needsOf);
  const fits = layout.every((panel, index) => grid.boxes[index].width >= Math.min(needsOf(panel).width, room.width));
  return fits && room.width >= GRID_FROM_WIDTH ? grid : inFlow(layout, room, needsOf);
}

const heightOf = (boxes: Box[]) => Math.max(0, ...boxes.map(({ top, height }) => top + height));

function onGrid(layout: Layout, { width, height, gap }: Room, needsOf: NeedsOf): Fitted {
  const across = (width + gap) / GRID.columns;
  // In a low window the rows grow and the page scrolls, so that no panel is squashed.
  const needed = layout.map((panel) => (needsOf(panel).height + gap) / panel.rows);
  const down = Math.max((height + gap) / GRID.rows, LEAST_ROW_PITCH, ...needed);
  const boxes = layout.map(({ column, row, columns, rows }) => {
    const [left, top] = [Math.round(column * across), Math.round(row * down)];
    const [right, bottom] = [Math.round((column + columns) * across), Math.round((row + rows) * down)];
    return { left, top, width: right - left - gap, height: bottom - top - gap };
  });

  function moveBy(index: number, columns: number, rows: number) {
    const { id, column, row } = layout[index];
    return movePanel(layout, id, { column: column + columns, row: row + rows });
  }

  function resizeBy(index: number, columns: number, rows: number) {
    const panel = layout[index];
    const needs = needsOf(panel);
    return resizePanel(layout, panel.id, {
      columns: Math.max(panel.columns + columns, Math.min(panel.columns, Math.ceil((needs.width + gap + 1) / across))),
      rows: Math.max(panel.rows + rows, Math.min(panel.rows, Math.ceil((needs.height + gap) / down))),
    });
  }

  return {
    shape: 'grid',
    boxes,
    height: heightOf(boxes),
    move: (index, dx, dy) => moveBy(index, Math.round(dx / across), Math.round(dy / down)),
    resize: (index, dx, dy) => resizeBy(index, Math.round(dx / across), Math.round(dy / down)),
    stepPlace: (index, columns, rows) => (rows ? stepPanel(layout, layout[index].id, rows) : moveBy(index, columns, 0)),
    stepSize: resizeBy,
  };
}

function inFlow(layout: Layout, { width, gap }: Room, needsOf: NeedsOf): Fitted {
  const columns = Math.max(1, Math.min(layout.length, Math.floor((width + gap) / (FLOW.columnWidth + gap))));
  const across = (width + gap) / columns;
  const filled = Array<number>(columns).fill(0);
  const boxes = layout.map((panel) => {
    const needs = needsOf(panel);
    const height = Math.max(needs.height, needs.contentHeight ?? panel.rows * FLOW.rowPitch - gap);
    const top = Math.min(...filled);
    const column = filled.indexOf(top);
    filled[column] += height + gap;
    return { left: Math.round(column * across), top, width: Math.floor(across - gap), height };
  });

  function resizeBy(index: number, by: number) {
    const { id, columns, rows } = layout[index];
    const least = Math.ceil((needsOf(layout[index]).height + gap) / FLOW.rowPitch);
    return resizePanel(layout, id, { columns, rows: Math.max(least, Math.max(least, rows) + by) });
  }

  return {
    shape: 'flow',
    boxes,
    height: heightOf(boxes),
    move(index, dx, dy) {
      const { left, top, width } = boxes[index];
      return reorderPanel(layout, layout[index].id, nearestBox(boxes, left + width / 2 + dx, top + gap + dy));
    },
    resize: (index, _dx, dy) => resizeBy(index, Math.round(dy / FLOW.rowPitch)),
    stepPlace: (index, across, down) => reorderPanel(layout, layout[index].id, index + across + down),
    stepSize: (index, _across, down) => resizeBy(index, down),
  };
}
