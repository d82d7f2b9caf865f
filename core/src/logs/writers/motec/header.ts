import { deburr } from 'es-toolkit';
import { DateTime } from 'luxon';
import { viewOf } from '../../native/bytes.ts';
import { HEADER, LD_MARK, RECORD } from '../../native/motec/layout.ts';
import type { LdColumn } from './plan.ts';

export interface LdDetails {
  startedUtcMs: number | null;
  driver: string;
  vehicle: string;
  venue: string;
  event: string;
  comment: string;
}

const EVENT = { pointer: 36, bytes: 1154, name: [0, 64], comment: [128, 1024] } as const;
/** As an ADL dash has them: its clock's rate, and its version. */
const DEVICE = { name: 'ADL', clockHz: 1_000_000, versionAt: 82, version: 420 };
const KIND_OF_SIZE = { 2: 3, 4: 5 };
const FIRST_ID = 12_001;

export const headerBytesFor = (channelCount: number) => HEADER.bytes + EVENT.bytes + channelCount * RECORD.bytes;

/** In Latin-1, with room for a closing NUL. */
function putText(bytes: Uint8Array, [at, room]: readonly [number, number], text: string) {
  const latin = text.replace(/[^\x20-\xff]/gu, (letter) => deburr(letter).replace(/[^\x20-\xff]/gu, '?'));
  bytes.set(
    Array.from(latin.slice(0, room - 1), (letter) => letter.charCodeAt(0)),
    at,
  );
}

/** MoTeC spells temperatures without the degree sign. */
const unitsOf = ({ channel }: LdColumn) => channel.units.replace(/^°(?=[CF]$)/, '').replace('²', '2');

/** All that comes before the samples, which follow column after column. */
export function ldHeader(details: LdDetails, columns: readonly (LdColumn & { count: number })[]) {
  const bytes = new Uint8Array(headerBytesFor(columns.length));
  const [view, firstRecord] = [viewOf(bytes), headerBytesFor(0)];
  view.setUint32(0, LD_MARK, true);
  view.setUint32(HEADER.firstChannel, firstRecord, true);
  view.setUint32(HEADER.firstData, bytes.length, true);
  view.setUint32(EVENT.pointer, HEADER.bytes, true);
  view.setUint32(HEADER.clock, DEVICE.clockHz, true);
  view.setUint16(DEVICE.versionAt, DEVICE.version, true);
  view.setUint16(HEADER.channelCount, columns.length, true);
  putText(bytes, HEADER.device, DEVICE.name);
  if (details.startedUtcMs !== null) {
    const started = DateTime.fromMillis(details.startedUtcMs, { locale: 'en' });
    putText(bytes, HEADER.date, started.toFormat('dd/MM/yyyy'));
    putText(bytes, HEADER.time, started.toFormat('HH:mm:ss'));
  }
  for (const field of ['driver', 'vehicle', 'venue'] as const) putText(bytes, HEADER[field], details[field]);
  putText(bytes.subarray(HEADER.bytes), EVENT.name, details.event);
  putText(bytes.subarray(HEADER.bytes), EVENT.comment, details.comment);

  let dataAt = bytes.length;
  columns.forEach((column, index) => {
    const { channel, count, size, rateHz, decimals } = column;
    const at = headerBytesFor(index);
    const [previous, next] = [index > 0 ? at - RECORD.bytes : 0, index + 1 < columns.length ? at + RECORD.bytes : 0];
    const longs = { previous, next, data: dataAt, count };
    const shorts = {
      id: FIRST_ID + index,
      kind: KIND_OF_SIZE[size],
      size,
      rateHz,
      multiplier: 1,
      divisor: 1,
      decimals,
    };
    for (const [field, value] of Object.entries(longs))
      view.setUint32(at + RECORD[field as keyof typeof longs], value, true);
    for (const [field, value] of Object.entries(shorts))
      view.setInt16(at + RECORD[field as keyof typeof shorts], value, true);
    putText(bytes.subarray(at), RECORD.name, channel.name);
    putText(bytes.subarray(at), RECORD.units, unitsOf(column));
    dataAt += count * size;
  });
  return bytes;
}

/** Beacons are in microseconds from the first sample. */
export function ldxText(beaconsMs: readonly number[]) {
  const markers = beaconsMs.map(
    (atMs, index) =>
      `     <Marker Version="100" ClassName="BCN" Name="${index}, id=99" Flags="13" Time="${Math.round(1000 * atMs)}"/>`,
  );
  return [
    '<?xml version="1.0"?>',
    '<LDXFile Locale="English_United States.1252" DefaultLocale="C" Version="1.6">',
    ' <Layers>',
    '  <Layer>',
    '   <MarkerBlock>',
    '    <MarkerGroup Name="Beacons" Index="0">',
    ...markers,
    '    </MarkerGroup>',
    '   </MarkerBlock>',
    '   <RangeBlock/>',
    '  </Layer>',
    ' </Layers>',
    '</LDXFile>',
    '',
  ].join('\r\n');
}
