import { memoize } from 'es-toolkit';
import { DAY_MS, unwrapping } from '../../base/dates.ts';
import { NORDIC_UART } from '../../links/gatt.ts';
import type { Frame } from '../../sources/source.ts';
import { channelOf, createRatedChannels, FIX_CHANNELS, NO_FIX_ADVICE, QUALITY, valuesOf } from '../linked/frames.ts';
import { listen } from '../linked/listen.ts';
import { recogniserOf, type Protocol } from '../linked/protocol.ts';
import { batteryOf, DATA_BYTES, hasFix, LIVE_DATA, readData, STORED_DATA, utcOf, type Data } from './data.ts';
import { createPacketReader } from './packets.ts';

const CHANNELS = [
  ...FIX_CHANNELS,
  channelOf('GPSAccuracy', 'm', 3, 0, 10),
  ...['AccelX', 'AccelY', 'AccelZ'].map((name) => channelOf(name, 'g', 3, -3, 3)),
  ...['Roll', 'Pitch', 'Yaw'].map((name) => channelOf(name, 'deg/s', 2, -120, 120)),
];
const USUAL_HZ = 25;

const placeIn = (data: Data) => ({
  Latitude: data.lat,
  Longitude: data.lon,
  Speed: data.speedMps * 3.6,
  Heading: data.headingDeg,
  Altitude: data.altitudeM,
  GPSQual: QUALITY.full,
  GPSDOP: data.pdop,
  GPSAccuracy: data.accuracyM,
});

function createFramer() {
  const channelsAt = createRatedChannels(CHANNELS, USUAL_HZ);
  const unwrap = unwrapping(7 * DAY_MS);
  return function frameOf(data: Data): Frame {
    const [clockMs, gpsMs] = [unwrap(data.weekMs), utcOf(data)];
    const channels = channelsAt(clockMs);
    const values = valuesOf(channels, {
      ...(hasFix(data) ? placeIn(data) : { GPSQual: QUALITY.none }),
      ...{ Utc: gpsMs, GPSSats: data.satellites, AccelX: data.xG, AccelY: data.yG, AccelZ: data.zG },
      ...{ Roll: data.rollDegPerS, Pitch: data.pitchDegPerS, Yaw: data.yawDegPerS },
    });
    return { channels, values, clockMs, gpsMs };
  };
}

/** The Mini, Mini S and Micro. They speak as soon as they are listened to. */
export const raceBox: Protocol = {
  links: ['ble'],
  wanted: {
    isItsName: (name) => /^RaceBox /i.test(name),
    ble: { services: [NORDIC_UART], createRecogniser: recogniserOf(createPacketReader) },
  },

  create({ counts, onFrame, report }, clock) {
    const frameOf = createFramer();
    return (line) => {
      const batteryAt = memoize((power: number) => batteryOf(power, line.deviceName));
      let lastWeekMs: number | undefined;
      const reader = createPacketReader(counts, ({ id, payload }) => {
        const data = id === LIVE_DATA && payload.byteLength === DATA_BYTES ? readData(payload) : undefined;
        if (!data || data.weekMs === lastWeekMs) return void counts.passedOver++;
        lastWeekMs = data.weekMs;
        report({ battery: batteryAt(data.power), advice: hasFix(data) ? null : NO_FIX_ADVICE });
        onFrame(frameOf(data));
      });
      return listen(line, reader, counts, clock);
    };
  },

  decode({ counts }, onDecoded) {
    const frameOf = createFramer();
    return createPacketReader(counts, ({ id, payload }) => {
      const isData = (id === LIVE_DATA || id === STORED_DATA) && payload.byteLength === DATA_BYTES;
      const data = isData ? readData(payload) : undefined;
      onDecoded({ frame: data && frameOf(data), detail: { id, length: payload.byteLength, ...data } });
    });
  },
};
