import { isEqual } from 'es-toolkit';
import { perChannelList } from '../../channels/channel.ts';
import type { Sample, SampleBlock } from '../../channels/sample.ts';
import type { Fix } from '../fixes/fix.ts';
import { createFixReader, gpsBlocks } from '../fixes/fixReader.ts';
import { SensorLog } from './sensorLog.ts';
import { sensorNamesOf, sensorsOf } from './sensors.ts';

/** Below this a clutch slips, and a receiver hardly knows which way it is going. */
const SLOWEST_MPS = 4;

/**
 * Reads fixes, and logs the car's own sensors beside them. `row` is a fix's row in the log, or −1 where it has none.
 * Other sensors or another receiver begin another log.
 */
export function createSensedFixReader(
  onFix: (fix: Fix, log: SensorLog, row: number) => void,
  onSpeed?: (tMs: number, speedMps: number) => void,
  pickSensors = sensorsOf,
) {
  let sensors = sensorsOf([]);
  let names: string[] = [];
  let columns: number[] = [];
  let log = new SensorLog(sensors);
  let receiver = 0;
  /** While one is being added, and how many of its rows the log has read. */
  let block: SampleBlock | undefined;
  let readCount = 0;

  const followChannels = perChannelList((channels) => {
    const before = names;
    sensors = pickSensors(channels);
    columns = [...sensors.axes, ...sensors.shafts];
    names = columns.map((column) => channels[column].name);
    if (!isEqual(names, before)) log = new SensorLog(sensors);
  });

  function readUpTo({ tMs, columns: cells }: SampleBlock, untilMs: number) {
    let end = readCount;
    while (end < tMs.length && tMs[end] <= untilMs) end++;
    for (let sensor = 0; sensor < columns.length; sensor++) log.read(sensor, cells[columns[sensor]], readCount, end);
    readCount = end;
  }

  const reader = createFixReader((fix, rowMs) => {
    if (fix.receiver !== receiver) [receiver, log] = [fix.receiver, new SensorLog(sensors)];
    if (columns.length === 0) return onFix(fix, log, -1);
    if (block) readUpTo(block, rowMs);
    const isKept = fix.speedMps >= SLOWEST_MPS;
    log.close(rowMs, isKept ? fix : undefined);
    onFix(fix, log, isKept ? log.length - 1 : -1);
  }, onSpeed);

  return {
    ...reader,
    take(sample: Sample) {
      followChannels(sample.channels);
      for (let sensor = 0; sensor < columns.length; sensor++)
        log.read(sensor, sample.values, columns[sensor], columns[sensor] + 1);
      reader.take(sample);
    },
    add(added: SampleBlock) {
      followChannels(added.channels);
      [block, readCount] = [added, 0];
      reader.add(added);
      readUpTo(added, Infinity);
      block = undefined;
    },
  };
}

/** A session's samples with only the channels that tell how the car moved. */
export const motionBlocks: typeof gpsBlocks = (reader, sessionId, span, job, pickOthers) =>
  gpsBlocks(reader, sessionId, span, job, (channels) => [
    ...sensorNamesOf(channels),
    ...(pickOthers?.(channels) ?? []),
  ]);
