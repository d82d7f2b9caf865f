import { textCell } from '../base/spreadsheetText.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { PIT_CHANNELS } from './channels.ts';
import { FLAG_NAMES, isCaution } from './flags.ts';
import type { RaceReport } from './report.ts';
import { ACCURACY_WORDS } from './stops/accuracy.ts';
import { lengthMs, type Accuracy } from './stops/stop.ts';

type Line = { kind: string; driver?: string | null; accuracy?: Accuracy } & Partial<
  Record<(typeof NUMBERS)[number][0], number | null>
>;

const NUMBERS = [
  ['number', 'Number', ''],
  ['lapNumber', 'Lap', ''],
  ['fromMs', 'Start', 's'],
  ['drivenMs', 'Duration', 's'],
  ['stationaryMs', 'Stationary', 's'],
  ['laps', 'Laps', ''],
  ['cleanLaps', 'Clean laps', ''],
  ['bestMs', 'Best lap', 's'],
  ['meanMs', 'Average lap', 's'],
  ['deviationMs', 'Standard deviation', 's'],
  ['fuelPerLapL', 'Fuel per lap', 'fuel'],
  ['addedL', 'Fuel added', 'fuel'],
] as const;

/** One table, with a row for each stint, stop, driver and caution. Times count from the start of the session. */
export function reportCsv(report: RaceReport, sessionStartMs: number, units: UnitChoice): string {
  const { stints, stops, drivers, pitAccuracy } = report;
  const cautions = report.official.flags.filter(({ flag }) => isCaution(flag));
  const fuel = displayOf(PIT_CHANNELS.fuelPerLap, units);
  const formats = {
    '': { suffix: '', spell: String },
    s: { suffix: ' (s)', spell: (ms: number) => (ms / 1000).toFixed(3) },
    fuel: { suffix: ` (${fuel.units})`, spell: (litres: number) => fuel.toShown(litres).toFixed(2) },
  };
  const timesOf = (spell: Parameters<typeof lengthMs>[0]) => ({
    fromMs: spell.startMs - sessionStartMs,
    drivenMs: lengthMs(spell),
  });
  const lines: Line[] = [
    ...stints.map((stint) => ({ kind: 'Stint', ...stint, ...timesOf(stint) })),
    ...stops.map((stop, index) => ({ kind: 'Stop', number: index + 1, ...stop, ...timesOf(stop), ...stop.fuel })),
    ...drivers.map((driver) => ({ kind: 'Driver', ...driver })),
    ...cautions.map((spell) => ({ kind: FLAG_NAMES[spell.flag], laps: spell.laps, ...timesOf(spell) })),
  ];
  const header = ['Kind', 'Driver', ...NUMBERS.map(([, title, format]) => title + formats[format].suffix)];
  const rows = lines.map((line) => [
    line.kind,
    textCell(line.driver ?? ''),
    ...NUMBERS.map(([field, , format]) => (Number.isFinite(line[field]) ? formats[format].spell(line[field]!) : '')),
  ]);
  if (pitAccuracy !== 'exact') {
    header.push('Duration is');
    lines.forEach(({ accuracy }, index) => rows[index].push(accuracy ? ACCURACY_WORDS[accuracy] : ''));
  }
  return [header, ...rows].map((cells) => `${cells.join()}\n`).join('');
}
