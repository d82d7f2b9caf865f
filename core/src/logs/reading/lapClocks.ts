import { indexOfMeaning } from '../../channels/meanings.ts';
import { distanceM, isPlace } from '../../tracks/geo.ts';
import { noteSkipped, type LogNotes, type Rows } from '../format.ts';
import { isLapClockName } from './clocks.ts';

/** A lap's first row, or a beacon, lies this near to the line. */
const NEAR_MS = 1000;
const DRIVING_MPS = 3;
const MOST_CROSSINGS = 10_000;
/** A lap's own clock may count minutes, seconds or milliseconds. */
const LAP_UNITS_MS = [60_000, 1000, 1];
const STEPS_TO_TRUST = 3;

const counterIn = ({ channels, columns }: Rows): Float64Array | undefined =>
  columns[indexOfMeaning(channels, 'currentLap')] ?? columns[indexOfMeaning(channels, 'lapCount')];

/** Some clocks stand at zero all through the out lap. Those rows have no time, and are skipped. */
export async function* fromClockStart(source: AsyncIterable<Rows>, notes: LogNotes) {
  let isWaiting: boolean | undefined;
  for await (const rows of source) {
    const counter = counterIn(rows);
    const started = isWaiting === false ? 0 : rows.tMs.findIndex((atMs, row) => atMs !== 0 || counter?.[row] !== 0);
    const waiting = started < 0 ? rows.tMs.length : started;
    isWaiting ??= waiting > 1 && counter?.[waiting] !== 0;
    if (!isWaiting) {
      yield rows;
      continue;
    }
    // The last of them is one step before the line, without which the first lap would have no crossing.
    const stepMs = rows.tMs[waiting + 1] - rows.tMs[waiting];
    const from = waiting > 0 && stepMs > 0 ? waiting - 1 : waiting;
    for (const line of rows.lineNumbers.subarray(0, from)) noteSkipped(notes, line, 'its clock had not started');
    if (started < 0) continue;
    isWaiting = false;
    const tMs = rows.tMs.slice(from);
    if (from < waiting) tMs[0] = tMs[1] - stepMs;
    const columns = rows.columns.map((column) => column.subarray(from));
    yield { ...rows, tMs, lineNumbers: rows.lineNumbers.subarray(from), columns };
  }
}

/**
 * Takes each block in turn, and carries on a clock that starts again at each lap. A logger that restarts looks the same
 * but for what goes with it: no new lap, and no car that drives straight on.
 */
export function acrossLaps(notes: LogNotes, restartsEachLap: boolean) {
  const hasBeacons = notes.crossingsMs.length > 0;
  let [lapStartMs, lastMs, stepMs] = [0, NaN, 0];
  let [lap, lapRoseMs] = [NaN, NaN];
  let fix: { lat: number; lon: number; atMs: number; mps: number } | undefined;

  function drivesOn(lat: number, lon: number) {
    if (!fix || !isPlace(lat, lon) || lastMs - fix.atMs > NEAR_MS || !(fix.mps > DRIVING_MPS)) return false;
    return distanceM(fix, { lat, lon }) <= (fix.mps * (lastMs - fix.atMs + Math.max(2 * stepMs, NEAR_MS))) / 1000;
  }

  return (rows: Rows): Rows => {
    const { channels, columns, tMs } = rows;
    const counter = counterIn(rows);
    const [lats, lons] = (['latitude', 'longitude'] as const).map((is) => columns[indexOfMeaning(channels, is)]);
    /** Only the last two fixes before a row matter, so they are looked up when needed. */
    function noteFixBefore(end: number) {
      const found: { lat: number; lon: number; atMs: number }[] = [];
      for (let row = end - 1; lats && lons && row >= 0 && found.length < 2; row--) {
        const [lat, lon] = [lats[row], lons[row]];
        if (!isPlace(lat, lon)) continue;
        if (found[0]?.lat === lat && found[0].lon === lon) found.pop();
        found.push({ lat, lon, atMs: tMs[row] });
      }
      const [last, before = fix] = found;
      if (last) fix = { ...last, mps: before ? (1000 * distanceM(before, last)) / (last.atMs - before.atMs) : NaN };
    }

    const runningMs = new Float64Array(tMs.length);
    for (let row = 0; row < tMs.length; row++) {
      const ownMs = tMs[row];
      if (counter && counter[row] !== lap && counter[row] >= 0) {
        if (counter[row] === lap + 1) lapRoseMs = lapStartMs + lastMs;
        lap = counter[row];
      }
      if (lastMs - ownMs > NEAR_MS && ownMs < Math.max(NEAR_MS, 2 * stepMs)) {
        noteFixBefore(row);
        const endMs = lapStartMs + lastMs;
        const isNewLap = endMs - lapRoseMs <= NEAR_MS || counter?.[row + 1] === lap + 1;
        // A row that has lost the first digits of its time is followed by the old clock.
        if (!(tMs[row + 1] >= lastMs) && (restartsEachLap || isNewLap || drivesOn(lats?.[row], lons?.[row]))) {
          const beaconMs = hasBeacons ? notes.crossingsMs.find((ms) => Math.abs(ms - endMs) <= NEAR_MS) : undefined;
          const isSameRow = ownMs === 0 && fix?.atMs === lastMs && fix.lat === lats[row] && fix.lon === lons[row];
          lapStartMs = beaconMs ?? endMs + (isSameRow ? 0 : Math.max(0, stepMs - ownMs));
          if (!counter && !hasBeacons && notes.crossingsMs.length < MOST_CROSSINGS) notes.crossingsMs.push(lapStartMs);
        }
      } else if (ownMs > lastMs && ownMs - lastMs <= 2 * NEAR_MS) {
        stepMs = stepMs ? stepMs + (ownMs - lastMs - stepMs) / 8 : ownMs - lastMs;
      }
      lastMs = ownMs;
      runningMs[row] = lapStartMs + ownMs;
    }
    noteFixBefore(tMs.length);
    return { ...rows, tMs: runningMs };
  };
}

/** Takes each block in turn. Where no column counts laps, one that times the lap under way tells when each began. */
export function notingLapStarts(notes: LogNotes, timeName: string) {
  const hasBeacons = notes.crossingsMs.length > 0;
  let last = { atMs: NaN, value: NaN };
  let lap = { startMs: NaN, steps: 0 };

  return (rows: Rows): Rows => {
    const clock = rows.columns[rows.channels.findIndex(({ name }) => name !== timeName && isLapClockName(name))];
    if (!clock || hasBeacons || counterIn(rows)) return rows;
    clock.forEach((value, row) => {
      if (Number.isNaN(value) || value === last.value) return;
      const atMs = rows.tMs[row];
      const tickMs = (atMs - last.atMs) / (value - last.value);
      const unitMs = LAP_UNITS_MS.find((ms) => tickMs > ms / 1.5 && tickMs < ms * 1.5);
      if (value < last.value) lap = { startMs: NaN, steps: 0 };
      else if (unitMs && ++lap.steps <= STEPS_TO_TRUST) {
        // A value is written some time after it is read, so the earliest start is the truest.
        lap.startMs = Math.min(lap.startMs || Infinity, atMs - value * unitMs);
        if (lap.steps === STEPS_TO_TRUST && notes.crossingsMs.length < MOST_CROSSINGS)
          notes.crossingsMs.push(lap.startMs);
      }
      last = { atMs, value };
    });
    return rows;
  };
}
