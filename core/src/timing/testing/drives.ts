import { simulate } from '../../../../dev/src/simulate.mjs';
import { channel } from '../../../../test/support/testCar.ts';
import { clockOf } from '../../base/clock.ts';
import { blockOf } from '../../channels/sample.ts';
import { createEngine } from '../../engine/engine.ts';
import { sessionEntriesOf } from '../../engine/sessionEntries.ts';
import { planeAt } from '../../tracks/geo.ts';
import { choosingLines } from '../laps/edits.ts';
import { surveyWholeDrive } from '../survey/wholeDrive.ts';

/** Far from any listed track. */
export const FIELD = planeAt({ lat: 45.1, lon: -122.3 });
export const lineAt = (x, y, headingDeg) => ({ ...FIELD.toLatLon({ x, y }), headingDeg });

export const CHANNELS = [
  channel('Interval', 'ms', 0),
  channel('Utc', 'ms', 0),
  channel('Latitude', 'Degrees', 8),
  channel('Longitude', 'Degrees', 8),
  channel('Speed', 'm/s', 3),
  channel('GPSQual', '', 0),
];

export const valuesOf = ({ tMs, utcMs = 1.7e12 + tMs, lat, lon, mps, quality = 2 }) =>
  Float64Array.of(tMs, utcMs, lat, lon, mps, quality);

const samplesOf = (rows, channels = CHANNELS) => rows.map((row) => ({ tMs: row.tMs, channels, values: valuesOf(row) }));

/** The simulated drive as rows, with its truth. */
export function simulated(options) {
  const run = simulate(options);
  const rows = run.csv
    .trim()
    .split('\n')
    .slice(1)
    .map((text) => {
      const [tMs, , lat, lon, mph] = text.split(',').map(Number);
      return { tMs, lat, lon, mps: mph * 0.44704 };
    });
  return { ...run, rows, lines: { startFinish: { ...run.track.startFinish, headingDeg: run.track.headingDeg } } };
}

/** A noiseless drive through waypoints `[x, y, mps, waitS]`: the speed is that of the leg up to the point. */
export function driveThrough(waypoints, { hz = 10, plane = FIELD, fromMs = 0 } = {}) {
  const rows = [];
  let [from, reachedMs, tMs] = [waypoints[0], fromMs, fromMs];
  for (const to of waypoints) {
    const [x, y, mps, waitS = 0] = to;
    const legMs = (1000 * Math.hypot(x - from[0], y - from[1])) / mps;
    for (; tMs < reachedMs + legMs + 1000 * waitS; tMs += 1000 / hz) {
      const share = legMs ? Math.min(1, (tMs - reachedMs) / legMs) : 1;
      const point = { x: from[0] + share * (x - from[0]), y: from[1] + share * (y - from[1]) };
      rows.push({ tMs, ...plane.toLatLon(point), mps: share < 1 ? mps : 0 });
    }
    [from, reachedMs] = [to, reachedMs + legMs + 1000 * waitS];
  }
  return rows;
}

export const OVAL_LINES = { startFinish: lineAt(0, 0, 90) };

/** One lap of two 400 m straights and two half circles, from the line at 0,0 eastwards and back to it. */
export function ovalLap(seconds, { radiusM = 80, halfStraightM = 200 } = {}) {
  const bend = (side) =>
    Array.from({ length: 31 }, (_, step) => [
      side * (halfStraightM + radiusM * Math.sin((step * Math.PI) / 30)),
      radiusM - side * radiusM * Math.cos((step * Math.PI) / 30),
    ]);
  const lengthM = 4 * halfStraightM + 120 * radiusM * Math.sin(Math.PI / 60);
  return [...bend(1), ...bend(-1), [0, 0]].map(([x, y]) => [x, y, lengthM / seconds]);
}

/** Laps given as waypoints or as seconds, with a run up to the line and away from it. */
export function ovalDrive(laps, options = {}) {
  const waypoints = laps.flatMap((lap) => (Array.isArray(lap) ? lap : ovalLap(lap, options)));
  return driveThrough([[-101, 0, waypoints[0][2]], ...waypoints, [100, 0, waypoints.at(-1)[2]]], options);
}

/** Laps of a library track's outline, from a little before its line. */
export function lapsOf({ outline }, count, { mps = 35, ...options } = {}) {
  const plane = planeAt(outline[0]);
  const lap = outline.map(plane.toPoint).map(({ x, y }) => [x, y, mps]);
  return driveThrough([...lap.slice(-4), ...Array(count).fill(lap).flat(), ...lap.slice(0, 4)], {
    hz: 5,
    plane,
    ...options,
  });
}

const engineFor = (lines, candidates, mustPause) =>
  createEngine({
    session: { id: 'drive', startMs: 0, startedUtcMs: 0 },
    entries: sessionEntriesOf(choosingLines(lines)),
    around: { candidates },
    mustPause,
  });

/** As a finished drive. */
export async function timeRows(rows, { candidates = [], tracks, channels, lines, hints, ...options } = {}) {
  const engine = engineFor(lines, []);
  engine.add(blockOf(samplesOf(rows, channels)));
  const [chosen = options.chosen] = engine.record().entries.chosenTrack;
  engine.settle(
    await surveyWholeDrive(
      engine.fixes,
      {
        tracksAround: async (places) => ({ candidates: (await tracks?.near(places)) ?? candidates }),
        hints,
        ...options,
        chosen,
      },
      { clock: clockOf(globalThis) },
    ),
  );
  engine.work();
  return engine.record().results;
}

/** What the dash showed at each row. */
export function replayRows(rows, lines, candidates = [], mustPause = undefined) {
  const engine = engineFor(lines, candidates, mustPause);
  const shown = samplesOf(rows).map((sample) => {
    engine.take(sample);
    return { lap: engine.timing().currentLap?.number ?? 0, ...engine.prediction() };
  });
  return { ...engine.record().results, engine, shown };
}

export const secondsOf = (laps) => laps.map(({ timeMs }) => Math.round(timeMs / 100) / 10);
