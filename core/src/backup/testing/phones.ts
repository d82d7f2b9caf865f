import { encode } from '@msgpack/msgpack';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import CRC32 from 'crc-32';
import { z } from 'zod';
import { channel } from '../../../../test/support/testCar.ts';
import { testClock } from '../../../../test/support/testClock.ts';
import { definePreference } from '../../database/preferences.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { openStorage } from '../../storage/storage.ts';
import { backupOf } from '../backUp.ts';

export const team = definePreference('team', z.string(), '');
export const GAP = { fromMs: 200, toMs: 5000, cause: 'link' };

export const newPhone = (sql = nodeSqlite()) => openStorage(sql, testClock());

export const oilBlock = (tMs, values, units = 'psi') => ({
  channels: [channel('OilPress', units, 1)],
  tMs: Float64Array.from(tMs),
  columns: [Float64Array.from(values)],
});

/** One session, still recording, whose channel list changed midway. */
export async function usedPhone() {
  const phone = await newPhone();
  await phone.preferences.set(team, 'Late Apex');
  await phone.sessions.create({
    id: 'race',
    name: 'Sunday',
    source: 'live',
    status: 'recording',
    startMs: 0,
    startedUtcMs: 1,
  });
  await phone.sessions.append('race', oilBlock([0, 100, 200], [58.1, NaN, 57.4]));
  await phone.sessions.append('race', { ...oilBlock([5000], [6400]), channels: [channel('RPM', '', 0)] });
  await phone.documents.of(sessionGaps, 'race').put(GAP);
  return phone;
}

export const backupBytes = async (phone) => Buffer.concat(await Array.fromAsync(backupOf(phone).content));

export const fileOf = (bytes, pieceBytes = 97) => ({
  name: 'season.rtdbackup',
  sizeBytes: bytes.length,
  async *read() {
    for (let at = 0; at < bytes.length; at += pieceBytes) yield new Uint8Array(bytes.subarray(at, at + pieceBytes));
  },
  readAt: async (at, length) => new Uint8Array(bytes.subarray(at, at + length)),
});

export const backupFile = async (phone) => fileOf(await backupBytes(phone), 4099);

/** With right checksums. A part is given as a value, or as its bytes. */
export function craftedBackup(version, ...parts) {
  let checksum = 0;
  const sealed = [...parts, { kind: 'end' }]
    .map((part) => (part instanceof Uint8Array ? part : encode(part)))
    .map((bytes) => encode([(checksum = CRC32.buf(bytes, checksum)), bytes]));
  return fileOf(Buffer.concat([encode(['Race Telemetry Dashboard backup', version]), ...sealed]), 500_000);
}

export async function rowCount({ database }) {
  const counts = [
    'documents',
    'sessions',
    'channel_lists',
    "entries WHERE kind != 'cars'",
    'chunks',
    'tail_chunks',
  ].map((t) => `(SELECT count(*) FROM ${t})`);
  return (await database.all(`SELECT ${counts.join(' + ')} AS rows`))[0].rows;
}
