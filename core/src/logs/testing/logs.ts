import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { range } from 'es-toolkit';
import { clockOf } from '../../base/clock.ts';
import { openStorage } from '../../storage/storage.ts';
import { moved } from '../../tracks/geo.ts';
import { exportSession } from '../exportSession.ts';
import { importLogs } from '../importLogs.ts';
import { joinLogs } from '../joinLogs.ts';
import { openLog } from '../openLog.ts';

export function fileOf(content: string | Uint8Array, name = 'test.log', pieceBytes = 65_536) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    async *read() {
      for (let at = 0; at < bytes.length; at += pieceBytes) yield bytes.subarray(at, at + pieceBytes);
    },
    readAt: async (at, length) => bytes.subarray(at, at + length),
  };
}

/** Everything in a file as plain arrays, with null for an empty cell. */
export async function readAll(content, pieceBytes?, timeChoice?) {
  const blocks = [];
  const log = await openLog(fileOf(content, 'test.log', pieceBytes), undefined, undefined, () => timeChoice);
  const { files, ...joined } = await joinLogs([log], async (block) => void blocks.push(block));
  const { skippedRows, firstSkipped, textColumns, remarks } = files[0];
  const { channels } = blocks.at(-1);
  const valuesOf = (index) =>
    blocks.flatMap(({ columns }) => [...columns[index]].map((v) => (Number.isNaN(v) ? null : v)));
  return {
    ...joined,
    format: log.format.id,
    skippedRows,
    firstSkipped,
    textColumns,
    remarks,
    channels,
    tMs: blocks.flatMap(({ tMs }) => [...tMs]),
    values: Object.fromEntries(channels.map(({ name }, index) => [name, valuesOf(index)])),
  };
}

export const freshStorage = () => openStorage(nodeSqlite(), clockOf(globalThis));

export const importTexts = (...texts) => importWith({}, ...texts);

export async function importWith({ storage: given = undefined, ...options }, ...texts) {
  const storage = given ?? (await freshStorage());
  const imported = await importLogs(
    storage,
    texts.map((text, index) => (text.read ? text : fileOf(text, `rc_${index}.log`))),
    options,
  );
  const exportable = { ...storage, ...imported, reader: storage.sessions, title: 'A & <B>' };
  const exportAs = async (kind, lapNumbers?) => (await exportedFiles(exportable, { kind, lapNumbers }))[0].text;
  return { ...exportable, exportAs };
}

export const exportedFiles = (exportable, choice) =>
  Array.fromAsync(exportSession(exportable, choice, exportable), async ({ name, content }) => {
    const text = Buffer.concat(await Array.fromAsync(content)).toString();
    return { ...fileOf(text, name), text };
  });

export const CIRCLE_LAP_MS = 40_000;
const CIRCLE_RADIUS_M = 200;
const RUN_UP_MS = 5000;

export const placeOnCircle = (tMs, centre) => moved(centre, (360 * (tMs - RUN_UP_MS)) / CIRCLE_LAP_MS, CIRCLE_RADIUS_M);

/** A RaceCapture log at 10 Hz of laps of a circle, far from any listed track, with 5 s before the line and 5 s after. */
export function circleLog({ laps = 3, centre = { lat: 20, lon: -40 }, startedUtcMs = Date.UTC(2026, 5, 21, 12) } = {}) {
  const speedKmh = ((2 * Math.PI * CIRCLE_RADIUS_M) / CIRCLE_LAP_MS) * 3600;
  const rows = range(0, laps * CIRCLE_LAP_MS + 2 * RUN_UP_MS, 100).map((tMs) => {
    const { lat, lon } = placeOnCircle(tMs, centre);
    const lap = Math.floor((tMs - RUN_UP_MS) / CIRCLE_LAP_MS) + 1;
    return [7000 + tMs, startedUtcMs + tMs, lat.toFixed(7), lon.toFixed(7), speedKmh.toFixed(1), lap].join();
  });
  const header = [
    '"Interval"|"ms"|0|0|1,"Utc"|"ms"|0|0|1,"Latitude"|"Degrees"|-180|180|10,"Longitude"|"Degrees"|-180|180|10',
    '"Speed"|"kph"|0|150|10,"CurrentLap"|""|0|0|10',
  ];
  return `${header}\n${rows.join('\n')}\n`;
}
