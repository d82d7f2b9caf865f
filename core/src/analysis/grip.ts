import type { Channel } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import { forEachSample } from '../channels/sample.ts';
import { G_MPS2 } from '../channels/units.ts';
import { isLimited } from '../math/limit.ts';
import type { SampleReader } from '../sessions/session.ts';
import { referenceLapOf, valueAlong } from '../timing/delta/referenceLap.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { readOverlays } from './comparison.ts';
import { axesOf, createMountingFinder, gAlong, statedMounting, type Direction } from './mounting.ts';
import { valueAt, type Series } from './series.ts';
import { momentIn, type Stretch } from './stretch.ts';

/** Both against milliseconds into the lap. Turning right and speeding up are positive. */
type Grip = readonly [lateral: Series, longitudinal: Series];

/** From GPS alone, each value taken over one second. */
export function gripOf(fixes: readonly Fix[]): Grip {
  const path = referenceLapOf(fixes);
  const x = Float64Array.from(fixes, ({ trueMs }) => trueMs - fixes[0].trueMs);
  const speedsMps = Float64Array.from(fixes, ({ speedMps }) => speedMps);
  const headings = Float64Array.from(fixes, (fix) =>
    valueAlong(path, path.heading, fix.odometerM - fixes[0].odometerM),
  );
  const change = (y: Float64Array, atMs: number) => valueAt({ x, y }, atMs + 500) - valueAt({ x, y }, atMs - 500);
  return [
    { x, y: x.map((atMs, index) => (-speedsMps[index] * change(headings, atMs)) / G_MPS2) },
    { x, y: x.map((atMs) => change(speedsMps, atMs) / G_MPS2) },
  ];
}

/** A lap alone may be too short to tell how the logger is mounted. */
const AROUND_MS = 60_000;

async function findMounting(reader: SampleReader, { sessionId, startMs, endMs }: Stretch, channels: Channel[]) {
  const axes = axesOf(channels);
  const finder = createMountingFinder(axes);
  const names = [...gpsNamesOf(channels), ...axes.map(({ channel }) => channel.name)];
  for await (const block of reader.blocks(sessionId, { fromMs: startMs - AROUND_MS, toMs: endMs + AROUND_MS }, names)) {
    forEachSample(block, finder.take);
    if (finder.hasPlenty()) break;
  }
  const finding = finder.finding();
  return finding.phase === 'found' ? finding.mounting : undefined;
}

function gpsNamesOf(channels: Channel[]) {
  const { latitude, longitude, speed, quality } = gpsColumnsOf(channels);
  return [latitude, longitude, speed, quality].flatMap((column) => channels[column]?.name ?? []);
}

async function readSensedGrip(reader: SampleReader, stretch: Stretch): Promise<Grip | undefined> {
  const channels = await reader.channels(stretch.sessionId);
  const axes = axesOf(channels);
  const mounting = axes.length > 0 && (statedMounting(axes) ?? (await findMounting(reader, stretch, channels)));
  if (!mounting) return undefined;
  const wanted = axes.map(({ channel }) => channel);
  const signals = (await readOverlays(reader, [stretch], wanted)).map((overlay) => overlay.signals[0]!);
  const { x } = signals[mounting[0].weights.findIndex(Boolean)];
  const along = (direction: Direction) => ({
    x,
    y: x.map((atMs) => gAlong(direction, axes, (axis) => valueAt(signals[axis], atMs))),
  });
  return [along(mounting[0]), along(mounting[1])];
}

/** From the accelerometer where its axes are known, or else from a lap's `fixes`. Undefined with neither. */
export async function readGrip(reader: SampleReader, stretch: Stretch, fixes?: readonly Fix[]) {
  const sensed = await readSensedGrip(reader, stretch);
  if (sensed) return { source: 'sensor' as const, grip: sensed };
  if (!fixes?.length) return undefined;
  const [lateral, longitudinal] = gripOf(fixes);
  const moments = lateral.x.map((elapsedMs) => momentIn(stretch, elapsedMs));
  const y = isLimited(reader) ? await reader.keepCounted(stretch.sessionId, moments, lateral.y) : lateral.y;
  return { source: 'gps' as const, grip: [{ x: lateral.x, y }, longitudinal] as Grip };
}
