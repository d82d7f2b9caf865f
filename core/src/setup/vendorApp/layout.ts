import { minBy, range, sortBy } from 'es-toolkit';
import { CELLS, COLUMNS } from '../../dash/screens.ts';

interface Stretch {
  from: number;
  to: number;
}

/** Either in shares of the screen, or in cells. */
export interface Area {
  across: Stretch;
  down: Stretch;
}

const AXES = ['across', 'down'] as const;

const lengthOf = ({ from, to }: Stretch) => to - from;
const cellsIn = ({ across, down }: Area) => lengthOf(across) * lengthOf(down);

const reachOf = (boxes: Area[], axis: keyof Area): Stretch => ({
  from: Math.min(...boxes.map((box) => box[axis].from)),
  to: Math.max(...boxes.map((box) => box[axis].to)),
});

/** Cuts the cells in two where a line best parts the boxes, and so on down, which leaves no cell empty. */
function share<T extends Area>(boxes: T[], cells: Area): { box: T; cells: Area }[] {
  if (boxes.length === 1) return [{ box: boxes[0], cells }];
  const cuts = AXES.flatMap((axis) => {
    const sorted = sortBy(boxes, [(box) => box[axis].from + box[axis].to]);
    const [whole, { from, to }] = [reachOf(boxes, axis), cells[axis]];
    return range(1, boxes.length).flatMap((count) => {
      const [first, second] = [sorted.slice(0, count), sorted.slice(count)];
      const [end, start] = [reachOf(first, axis).to, reachOf(second, axis).from];
      const overlap = Math.max(0, end - start) / lengthOf(whole);
      const place = ((end + start) / 2 - whole.from) / lengthOf(whole);
      return range(from + 1, to).map((at) => ({
        cost: 10 * overlap + Math.abs((at - from) / (to - from) - place),
        halves: [
          { boxes: first, cells: { ...cells, [axis]: { from, to: at } } },
          { boxes: second, cells: { ...cells, [axis]: { from: at, to } } },
        ],
      }));
    });
  });
  const roomy = cuts.filter(({ halves }) => halves.every((half) => half.boxes.length <= cellsIn(half.cells)));
  return minBy(roomy, ({ cost }) => cost || 0)!.halves.flatMap((half) => share(half.boxes, half.cells));
}

/** Sizes for up to a screenful of freely placed boxes, in the order that brings each closest to where it was. */
export function onTheGrid<T extends Area>(boxes: T[]) {
  const whole = reachOf(boxes, 'down');
  const layouts = range(Math.ceil(boxes.length / COLUMNS), CELLS / COLUMNS + 1).map((rows) => {
    const placed = share(boxes, { across: { from: 0, to: COLUMNS }, down: { from: 0, to: rows } });
    const shifts = placed.flatMap(({ box, cells }) =>
      (['from', 'to'] as const).flatMap((edge) => [
        cells.across[edge] / COLUMNS - box.across[edge],
        cells.down[edge] / rows - (box.down[edge] - whole.from) / lengthOf(whole),
      ]),
    );
    return { placed, error: Math.hypot(...shifts) || 0 };
  });
  return sortBy(minBy(layouts, ({ error }) => error)!.placed, [
    ({ cells }) => cells.down.from * COLUMNS + cells.across.from,
  ]).map(({ box, cells }) => ({ box, span: lengthOf(cells.across), rows: lengthOf(cells.down) }));
}
