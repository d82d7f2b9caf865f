import { DAY_MS } from '@rtd/core/base/dates';
import { noise } from '../car/noise.ts';
import { fixOf } from './satellites.ts';
import { createStandIn } from './standIn.ts';
import type { Moment, World } from './world.ts';

const RECEIVER = { seed: 7000, driftM: 0.5, speedNoiseMps: 0.06 };
const PERIOD_MS = 40;
/** GPS time began on this Sunday, and has since missed 18 leap seconds. */
const GPS_ZERO_UTC_MS = Date.UTC(1980, 0, 6) - 18_000;
const BATTERY_LASTS_MS = 20 * 3_600_000;

export function raceBoxPacket(id: number, payload: Uint8Array, packetClass = 0xff) {
  const body = [packetClass, id, payload.length & 0xff, payload.length >> 8, ...payload];
  const checksum = body.reduce(([a, b], byte) => [a + byte, a + byte + b], [0, 0]);
  return Buffer.from([0xb5, 0x62, ...body, ...checksum]);
}

/** It lies flat, with X forward and Y to the left. */
function dataOf(moment: Moment) {
  const { state, utcMs, driveMs } = moment;
  const [fix, date, data] = [fixOf(moment, RECEIVER), new Date(utcMs), Buffer.alloc(80)];
  const shake = (curve: number) => noise(RECEIVER.seed + 8 + curve, driveMs / PERIOD_MS) * (0.1 + fix.speedMps / 40);
  data.writeUInt32LE((utcMs - GPS_ZERO_UTC_MS) % (7 * DAY_MS), 0);
  data.writeUInt16LE(date.getUTCFullYear(), 4);
  data.set(
    [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()],
    6,
  );
  data[11] = 0b111;
  data.writeInt32LE(date.getUTCMilliseconds() * 1e6, 16);
  data.set([3, 1, 0xe0, fix.satellites], 20);
  const inMm = [fix.altitudeM - 32, fix.altitudeM, 0.5 * fix.dop, fix.dop, fix.speedMps].map((m) => m * 1000);
  const longs = [fix.lon * 1e7, fix.lat * 1e7, ...inMm, fix.headingDeg * 1e5, 100, 50_000];
  longs.forEach((value, index) => data.writeInt32LE(Math.round(value), 24 + 4 * index));
  data.writeUInt16LE(Math.round(fix.dop * 100), 64);
  data[67] = Math.max(1, Math.round(89 - (100 * driveMs) / BATTERY_LASTS_MS));
  const inMilliG = [state.forwardG, -state.rightG, 1].map((g, axis) => 1000 * g + 40 * shake(axis));
  const inCentiDeg = [0, 0, -state.yawDegPerS].map((rate, axis) => 100 * (rate + shake(3 + axis)));
  [...inMilliG, ...inCentiDeg].forEach((value, index) => data.writeInt16LE(Math.round(value), 68 + 2 * index));
  return data;
}

/** 25 fixes a second, 40 to 80 ms late, each cut in two somewhere. */
export const raceBoxStandIn = (world: World) =>
  createStandIn(world, 'racebox', 'RaceBox Mini S 0000000001', (send) => ({
    onMoment(moment) {
      if (moment.driveMs % PERIOD_MS !== 0) return;
      const packet = raceBoxPacket(0x01, dataOf(moment));
      const chance = Math.abs(noise(RECEIVER.seed + 15, moment.driveMs));
      const cut = 1 + Math.floor(chance * (packet.length - 2));
      send(packet.subarray(0, cut), 40);
      send(packet.subarray(cut), 30 + 50 * chance);
    },
  }));
