import { range } from 'es-toolkit';
import { z } from 'zod';
import { isFloat, numberProblem, sameFloat, type Field } from '../fields.ts';
import { leavesOf, objectIn, valueAt, type Json } from '../json.ts';

export const TABLE_POINTS = 5;
export const TABLE_DECIMALS = 2;

const column = z.array(z.union([z.number(), z.nan(), z.null()])).length(TABLE_POINTS);
const tableSchema = z.object({ raw: column, scal: column });

/** Volts and the value at each. A cell is null or NaN while it is being typed. */
export type Table = z.infer<typeof tableSchema>;

export const tableIn = (value: Json) => tableSchema.safeParse(value).data;

export const tableField: Field = {
  kind: 'table',
  path: ['map'],
  label: 'Table',
  problem(value) {
    const table = tableIn(value);
    if (!table) return `must have ${TABLE_POINTS} voltages and ${TABLE_POINTS} values`;
    for (const [index, cell] of [...table.raw, ...table.scal].entries()) {
      const problem = numberProblem(cell, { decimals: TABLE_DECIMALS, isExact: true });
      if (problem) return `point ${(index % TABLE_POINTS) + 1} ${problem}`;
    }
    const { raw, scal } = table;
    const follows = (at: number) => raw[at]! > raw[at - 1]! || (raw[at] === raw[at - 1] && scal[at] === scal[at - 1]);
    if (raw[0] === raw.at(-1) || !range(1, TABLE_POINTS).every(follows)) {
      return 'voltages must rise from each point to the next, unless a point is repeated';
    }
  },
  isHoldable: (value) => Boolean(tableIn(value)) && leavesOf(value).every((leaf) => isFloat(leaf.value)),
  nearest(value) {
    const { raw, scal } = objectIn(value);
    if (!Array.isArray(raw) || !Array.isArray(scal) || raw.length !== scal.length || raw.length > TABLE_POINTS) return;
    const padded = (cells: Json[]) => range(TABLE_POINTS).map((at) => cells[Math.min(at, cells.length - 1)]);
    return { raw: padded(raw), scal: padded(scal) };
  },
  show(value, beside = null) {
    const [points, others] = [value, beside].map((table) => {
      const { raw = [], scal = [] } = tableIn(table) ?? {};
      return raw.map((volts, index) => `${volts} V = ${scal[index]}`);
    });
    return points.filter((point, index) => point !== others[index]).join('\n') || 'Unreadable';
  },
  same: (one, other) =>
    leavesOf(one).every(({ path, value }) => sameFloat(value, valueAt(other, path) ?? null, TABLE_DECIMALS)),
};
