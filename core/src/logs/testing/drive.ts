import { range } from 'es-toolkit';
import { fileInMemory } from '../../base/files.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { moved } from '../../tracks/geo.ts';
import { importLogs } from '../importLogs.ts';

// One drive round a circle, whose speed is known at every moment, and the files that devices would write of it.

const RADIUS_M = 200;
export const DRIVE_UTC_MS = Date.UTC(2026, 5, 21, 12);

/** Metres a second and radians a second. Laps resemble each other, but no two are the same. */
const wavesOf = (seed) => [
  [9, 0.45],
  [4, 0.9],
  [1.5, 0.171 + 0.013 * seed],
  [1, 0.613 + 0.029 * seed],
  [0.8, 1.037 + 0.041 * seed],
  [0.5, 1.391 - 0.037 * seed],
  [1.5, 0.3347 - 0.017 * seed],
];
export const speedAt = (tMs, seed = 0) =>
  wavesOf(seed).reduce((sum, [by, rate]) => sum + by * Math.sin((rate * tMs) / 1000), 30);
const metresAt = (tMs, seed) =>
  wavesOf(seed).reduce((sum, [by, rate]) => sum + (by / rate) * (1 - Math.cos((rate * tMs) / 1000)), 0.03 * tMs);
export const placeAt = (tMs, seed = 0) =>
  moved({ lat: 20, lon: -40 }, (metresAt(tMs, seed) / RADIUS_M) * (180 / Math.PI), RADIUS_M);
const noiseAt = (tMs) => Math.sin(tMs * 12.9898) * 0.5;

export function loggerLog({
  fromMs = 0,
  toMs = 240_000,
  stepMs = 100,
  seed = 0,
  utcMs = DRIVE_UTC_MS,
  isHeard = (_tMs) => true,
} = {}) {
  const rows = range(fromMs, toMs + 1, stepMs)
    .filter(isHeard)
    .map((tMs) => {
      const { lat, lon } = placeAt(tMs, seed);
      const gps =
        tMs % 100 === 0 ? [lat.toFixed(7), lon.toFixed(7), (3.6 * speedAt(tMs, seed)).toFixed(1)] : ['', '', ''];
      return [7000 + tMs, utcMs + tMs, ...gps, (tMs / 10_000).toFixed(3)].join();
    });
  const header = `"Interval"|"ms"|0|0|1,"Utc"|"ms"|0|0|1,"Latitude"|"Degrees"|-180|180|10,"Longitude"|"Degrees"|-180|180|10,"Speed"|"kph"|0|150|10,"Ramp"|""|0|0|${1000 / stepMs}`;
  return `${header}\n${rows.join('\n')}\n`;
}

/** With no date, and noisy wheels that read 2% high. `Mark` is the drive's true time. */
export function ecuLog({ fromMs = 37_300, toMs = 230_000, seed = 0, drift = 0, speed = speedAt } = {}) {
  const rows = range(fromMs, toMs, 50).map((tMs) =>
    [
      (((tMs - fromMs) * (1 + drift)) / 1000).toFixed(3),
      (2.28 * speed(tMs, seed) + noiseAt(tMs)).toFixed(1),
      tMs,
    ].join(),
  );
  return `Time (s),Speed (mph),Mark\n${rows.join('\n')}\n`;
}

export function gpxLog({ fromMs = 37_300, toMs = 200_000, seed = 0, behindMs = 0 } = {}) {
  const points = range(fromMs, toMs, 1000).map((tMs) => {
    const { lat, lon } = placeAt(tMs - behindMs, seed);
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${new Date(DRIVE_UTC_MS + tMs).toISOString()}</time></trkpt>`;
  });
  return `<?xml version="1.0"?><gpx version="1.1"><trk><trkseg>${points.join('\n')}</trkseg></trk></gpx>`;
}

/** What a phone heard of the drive from 10 s on, with its link down from 100 to 150 s. */
export async function recordedWithGap(storage, isHeard = (tMs) => tMs <= 100_000 || tMs >= 150_000) {
  const recorded = await importLogs(storage, [
    fileInMemory('heard.log', new TextEncoder().encode(loggerLog({ fromMs: 10_000, isHeard }))),
  ]);
  await storage.documents.of(sessionGaps, recorded.session.id).put({ fromMs: 90_000, toMs: 140_000, cause: 'link' });
  await storage.sessions.update(recorded.session.id, { source: 'live' });
  return recorded;
}
