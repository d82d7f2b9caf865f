import { hhmmssToMs } from '../../base/dates.ts';
import { throwIfCancelled, type Job } from '../../base/errors.ts';
import { perChannelList, type Channel } from '../../channels/channel.ts';
import { gpsColumnsOf } from '../../channels/gps.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { Sample, SampleBlock, Span } from '../../channels/sample.ts';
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

/** Finds the fixes and speeds among samples, which come one by one or in blocks. */
export function createFixReader(onFix: (fix: Fix) => void, onSpeed?: (tMs: number, speedMps: number) => void) {
  const columnsIn = perChannelList(columnsOf);
  const clean = createFixCleaner();
  const held = { speedMps: NaN, speedMs: -Infinity, quality: NaN };

  function hold(tMs: number, speedMps: number, quality: number) {
    if (speedMps >= 0 && speedMps <= FASTEST_MPS) [held.speedMps, held.speedMs] = [speedMps, tMs];
    if (quality >= 0) held.quality = quality;
  }

  function takePosition(tMs: number, lat: number, lon: number, gpsMs: number) {
    if (held.quality === 0) return;
    const fix = clean({ tMs, lat, lon, speedMps: tMs - held.speedMs <= GAP_AFTER_MS ? held.speedMps : NaN, gpsMs });
    if (fix) onFix(fix);
  }

  return {
    take({ tMs, channels, values }: Sample) {
      const at = columnsIn(channels);
      const [lat, speedMps] = [values[at.latitude], at.toMps(values[at.speed])];
      hold(tMs, speedMps, values[at.quality]);
      if (Number.isFinite(lat)) takePosition(tMs, lat, values[at.longitude], at.toGpsMs(values[at.time]));
      if (speedMps >= 0) onSpeed?.(tMs, speedMps);
    },
    add({ tMs, channels, columns }: SampleBlock) {
      const at = columnsIn(channels);
      const [lat, lon, speed, quality, time] = [at.latitude, at.longitude, at.speed, at.quality, at.time].map(
        (column): Float64Array | undefined => columns[column],
      );
      for (let row = 0; row < tMs.length; row++) {
        const speedMps = speed ? at.toMps(speed[row]) : NaN;
        hold(tMs[row], speedMps, quality ? quality[row] : NaN);
        if (lat && lon && Number.isFinite(lat[row])) {
          takePosition(tMs[row], lat[row], lon[row], time ? at.toGpsMs(time[row]) : NaN);
        }
        if (speedMps >= 0) onSpeed?.(tMs[row], speedMps);
      }
    },
  };
}

/** A session's samples with only the channels that the engine reads. */
export async function* gpsBlocks(reader: SampleReader, sessionId: string, span: Span = {}, job: Job = {}) {
  const channels = await reader.channels(sessionId);
  const at = columnsOf(channels);
  const names = [at.latitude, at.longitude, at.speed, at.quality, at.time].flatMap((one) => channels[one]?.name ?? []);
  const { fromMs = 0, toMs = Infinity } = span;
  for await (const block of reader.blocks(sessionId, span, names)) {
    throwIfCancelled(job.signal);
    yield block;
    job.onProgress?.((block.tMs[0] - fromMs) / (toMs - fromMs) || 0);
  }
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
