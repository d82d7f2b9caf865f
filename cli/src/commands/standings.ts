import { UserError } from '@rtd/core/base/errors';
import { countOf, formatLapTime, formatSplit } from '@rtd/core/channels/numbers';
import { readRecording } from '@rtd/core/official/recording';
import { predictRejoin, type Place } from '@rtd/core/official/rejoin';
import type { Run } from '@rtd/core/official/run';
import { gapBetween, standingsOf } from '@rtd/core/official/standings';
import { stopsOf } from '@rtd/core/official/stops';
import { compact, sortBy } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { diskFile } from '../diskFile.ts';
import { report, table } from '../terminal.ts';

export const usage = `standings FILE [--rejoin REG,LOSS_S] [--json]
  The order and stops in a saved RMonitor timing feed, or where a car would come out of a stop that loses that long.`;

export async function run(args: string[]) {
  const options = { json: { type: 'boolean' }, rejoin: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
  if (positionals.length !== 1) throw new UserError('Name one saved timing feed.');
  const stop = values.rejoin === undefined ? undefined : stopIn(values.rejoin);
  const { runs, damagedLines } = await readRecording(await diskFile(positionals[0]));
  if (stop) return reportRejoin(runs, stop, values.json);
  const skipped = damagedLines > 0 && `Skipped ${countOf(damagedLines, 'damaged line')}.`;
  await report(values.json, { runs: runs.map(forPrograms), damagedLines }, [
    ...runs.flatMap(forPeople),
    ...compact([skipped]),
  ]);
}

function stopIn(text: string) {
  const [, reg, lossS] = /^(.+),\s*(\d{1,5}(?:\.\d+)?)$/.exec(text) ?? [];
  if (!reg) throw new UserError('--rejoin needs a car and the seconds that it loses, such as 70,95.');
  return { reg: reg.trim(), lossMs: 1000 * Number(lossS) };
}

function forPrograms(timed: Run) {
  const stops = timed.entrants.flatMap((entrant) =>
    stopsOf(timed, entrant).map((stop) => ({ ...stop, reg: entrant.reg })),
  );
  return {
    id: timed.id ?? null,
    name: timed.name,
    order: standingsOf(timed).map(({ entrant: { reg, number, name, standing, best }, ...row }) => ({
      reg,
      number,
      name,
      class: row.className ?? null,
      position: row.position,
      classPosition: row.classPosition,
      laps: standing?.laps ?? null,
      totalMs: standing?.totalMs ?? null,
      bestMs: best?.timeMs ?? null,
      bestPosition: best?.position ?? null,
    })),
    stops: sortBy(stops, ['endMs']).map(({ reg, lap = null, lostMs }) => ({ reg, lap, lostMs })),
    flags: timed.flags,
  };
}

function forPeople(timed: Run) {
  const standings = standingsOf(timed);
  const rows = standings.map(({ entrant, position, className = '' }, index) => {
    const gap = index > 0 ? gapBetween(standings[0].entrant, entrant) : undefined;
    return [
      `${position}`,
      entrant.number,
      entrant.name.slice(0, 30),
      className,
      `${entrant.standing?.laps ?? ''}`,
      gap ? (gap.laps > 0 ? countOf(gap.laps, 'lap') : formatSplit(gap.ms, 3)) : '',
      entrant.best?.timeMs ? formatLapTime(entrant.best.timeMs) : '',
      `${stopsOf(timed, entrant).length}`,
    ];
  });
  return [
    compact([timed.name, timed.trackName, countOf(rows.length, 'car')]).join(', '),
    ...table(['Pos', 'Car', 'Name', 'Class', 'Laps', 'Gap', 'Best', 'Stops'], rows),
    '',
  ];
}

const placeText = ({ likeliest, best, worst }: Place) =>
  `P${likeliest}${best < worst ? ` (P${best} to P${worst})` : ''}`;

function reportRejoin(runs: Run[], { reg, lossMs }: ReturnType<typeof stopIn>, asJson?: boolean) {
  const timed = runs.findLast(({ entrants }) => entrants.some((each) => each.reg === reg && each.passings.length > 1));
  const rejoin = timed && predictRejoin(timed, reg, lossMs);
  if (!rejoin) throw new UserError(`Car ${reg} has no timed lap in this feed.`);
  const { overall, inClass, ahead = null, behind = null } = rejoin;
  const isGreen = timed.heartbeat?.flag === 'green';
  const facts = { position: overall.likeliest, classPosition: inClass.likeliest, overall, inClass, isGreen };
  return report(asJson, isGreen ? { ...facts, ahead, behind } : facts, [
    `Three laps on: ${placeText(overall)}, and ${placeText(inClass)} in class.`,
    ...compact([
      !isGreen && 'That assumes racing, but the flag is not green.',
      isGreen && ahead && `About ${Math.round(ahead.gapMs / 1000)} s behind ${ahead.reg}, if it stays out.`,
      isGreen && behind && `About ${Math.round(-behind.gapMs / 1000)} s ahead of ${behind.reg}, if it stays out.`,
    ]),
  ]);
}
