import { sortBy } from 'es-toolkit';
import { record, timeOf } from './rmonitor.ts';

export const CLASSES = ['GT', 'Touring', 'Club'];

export interface Entry {
  number: string;
  team: string;
  /** From 1. */
  classId: number;
}

interface Card extends Entry {
  reg: string;
  /** −1 until it first crosses the line. */
  laps: number;
  totalMs?: number;
  best?: { lap: number; timeMs: number };
}

/** Scores passings as a timekeeper's program does, and gives the records that it would send. */
export function createTimekeeper(runId: number, runName: string) {
  const cards: Card[] = [];

  const entryOf = ({ reg, number, team, classId }: Card) => [
    record('A', reg, number, 7_000_000 + Number(reg), team, '', '', classId),
    record('COMP', reg, number, classId, team, '', '', ''),
  ];
  const order = () => sortBy(cards, [({ laps }) => -laps, ({ totalMs }) => totalMs ?? Infinity]);
  const rankings = () => [
    ...order().map(({ reg, laps, totalMs }, index) =>
      record('G', index + 1, reg, laps > 0 ? laps : null, timeOf(totalMs)),
    ),
    ...sortBy(cards, [({ best }) => best?.timeMs ?? Infinity]).map(({ reg, best }, index) =>
      record('H', index + 1, reg, best?.lap ?? 0, timeOf(best?.timeMs)),
    ),
  ];

  return {
    order,
    enter(entry: Entry) {
      const card: Card = { ...entry, reg: String(101 + cards.length), laps: -1 };
      cards.push(card);
      return {
        renumber: (number: string) => entryOf(Object.assign(card, { number })),
        pass(atMs: number) {
          const [before, totalMs] = [rankings(), Math.round(atMs)];
          const timeMs = totalMs - (card.totalMs ?? totalMs);
          Object.assign(card, { laps: card.laps + 1, totalMs });
          if (timeMs > 0 && timeMs < (card.best?.timeMs ?? Infinity)) card.best = { lap: card.laps, timeMs };
          return [
            record('J', card.reg, timeOf(timeMs), timeOf(totalMs)),
            ...rankings().filter((line) => !before.includes(line)),
          ];
        },
      };
    },
    listing: () => [
      record('B', runId, runName),
      ...CLASSES.map((name, index) => record('C', index + 1, name)),
      ...cards.flatMap(entryOf),
      ...rankings(),
    ],
  };
}
