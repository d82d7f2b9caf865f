import { union } from 'es-toolkit';
import { hhmmssToMs } from '../../base/dates.ts';
import type { Job } from '../../base/errors.ts';
import { perChannelList, type Channel } from '../../channels/channel.ts';
import { gpsColumnsOf } from '../../channels/gps.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { Sample, SampleBlock, Span } from '../../channels/sample.ts';
import { blocksAsJob } from '../../sessions/blocksAsJob.ts';
import type { SampleReader } from '../../sessions/session.ts';
import type { Fix } from './fix.ts';
import { FASTEST_MPS, GAP_AFTER_MS } from './fixChecks.ts';
import { createFixCleaner } from './fixCleaner.ts';
import { FixLog } from './fixLog.ts';

function columnsOf(channels: readonly Channel[]) {
  const utc = indexOfMeaning(channels, 'utc');
  // Early firmware logs GPS time as hhmmss.sss.
  const time = channels.findIndex(({ name, units }) => name === 'Time' && /^(time)?$/i.test(units));
  return { ...gpsColumnsOf(channels), time: utc >= 0 ? utc : time, toGpsMs: utc >= 0 ? Number : hhmmssToMs };
}

type Columns = ReturnType<typeof columnsOf>;

const fixColumnsOf = (at: Columns) => [
  at.latitude,
  at.longitude,
  at.speed,
  at.quality,
  at.time,
  at.source,
  at.accuracy,
];

export const fixNamesOf = (channels: readonly Channel[]) =>
  fixColumnsOf(columnsOf(channels)).flatMap((column) => channels[column]?.name ?? []);

/** Finds the fixes and speeds among samples, which come one by one or in blocks. */
export function createFixReader(
  onFix: (fix: Fix, rowMs: number) => void,
  onSpeed?: (tMs: number, speedMps: number) => void,
) {
  const columnsIn = perChannelList(columnsOf);
  const clean = createFixCleaner();
  const held = { speedMps: NaN, speedMs: -Infinity, quality: NaN };
  let [receiver, accuracyM] = [0, NaN];

  /** Comes before a row with a position. Without a stated accuracy, the source's rate tells how good it is. */
  function takeSource(at: Columns, source: number, statedM: number) {
    if (receiver > 0 && (source || at.onlySource) !== receiver)
      Object.assign(held, { speedMs: -Infinity, quality: NaN });
    receiver = source || at.onlySource;
    accuracyM = statedM;
  }

  /** Each is as it was logged, or NaN. */
  function takeRow(at: Columns, tMs: number, lat: number, lon: number, speed: number, quality: number, time: number) {
    const speedMps = at.toMps(speed);
    if (speedMps >= 0 && speedMps <= FASTEST_MPS) {
      held.speedMps = speedMps;
      held.speedMs = tMs;
    }
    if (quality >= 0) held.quality = quality;
    if (Number.isFinite(lat) && held.quality !== 0) {
      const heldMps = tMs - held.speedMs <= GAP_AFTER_MS ? held.speedMps : NaN;
      const fix = clean({ tMs, lat, lon, speedMps: heldMps, gpsMs: at.toGpsMs(time), receiver, accuracyM });
      if (fix) onFix(fix, tMs);
    }
    if (speedMps >= 0) onSpeed?.(tMs, speedMps);
  }

  return {
    take({ tMs, channels, values }: Sample) {
      const at = columnsIn(channels);
      if (!(values[at.latitude] > -Infinity || values[at.speed] > -Infinity || values[at.quality] > -Infinity)) return;
      if (values[at.latitude]) takeSource(at, values[at.source], values[at.accuracy]);
      takeRow(
        at,
        tMs,
        values[at.latitude],
        values[at.longitude],
        values[at.speed],
        values[at.quality],
        values[at.time],
      );
    },
    add({ tMs, channels, columns }: SampleBlock) {
      const at = columnsIn(channels);
      const absent = new Float64Array(tMs.length).fill(NaN);
      const [lat, lon, speed, quality, time, source, accuracy] = fixColumnsOf(at).map(
        (column) => columns[column] ?? absent,
      );
      for (let row = 0, count = tMs.length, lowest = -Infinity; row < count; row++) {
        // Most rows have only faster channels.
        if (lowest < lat[row] || lowest < speed[row] || lowest < quality[row]) {
          if (lat[row]) takeSource(at, source[row], accuracy[row]);
          takeRow(at, tMs[row], lat[row], lon[row], speed[row], quality[row], time[row]);
        }
      }
    },
  };
}

/** A session's samples with only the channels that fixes are made from, and any others that are picked. */
export async function* gpsBlocks(
  reader: SampleReader,
  sessionId: string,
  span: Span = {},
  job: Job = {},
  pickOthers?: (channels: readonly Channel[]) => string[],
) {
  const channels = await reader.channels(sessionId);
  const names = fixNamesOf(channels);
  yield* blocksAsJob(reader.blocks(sessionId, span, union(names, pickOthers?.(channels) ?? [])), span, job);
}

export async function readFixes(reader: SampleReader, sessionId: string, span?: Span, job?: Job) {
  const fixes = new FixLog();
  const { add } = createFixReader((fix) => fixes.push(fix));
  for await (const block of gpsBlocks(reader, sessionId, span, job)) add(block);
  return fixes;
}

/** Reaches the fix on the far side of each line, and lets the clocks be compared before the lap begins. */
const LAP_MARGIN_MS = 15_000;

export async function readLapFixes(reader: SampleReader, sessionId: string, lap: { startMs: number; endMs: number }) {
  const span = { fromMs: lap.startMs - LAP_MARGIN_MS, toMs: lap.endMs + LAP_MARGIN_MS };
  return (await readFixes(reader, sessionId, span)).ofLap(lap);
}
