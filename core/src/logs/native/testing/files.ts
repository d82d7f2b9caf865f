// Made-up files, written from the formats' layouts and sharing no code with the readers.
import { range } from 'es-toolkit';

const sized = (size, write) => (value) => {
  const bytes = Buffer.alloc(size);
  bytes[write](value);
  return bytes;
};
const [u16, i16, i32, f32] = [
  sized(2, 'writeUInt16LE'),
  sized(2, 'writeInt16LE'),
  sized(4, 'writeInt32LE'),
  sized(4, 'writeFloatLE'),
];
const [u16Big, i16Big, i32Big] = [sized(2, 'writeUInt16BE'), sized(2, 'writeInt16BE'), sized(4, 'writeInt32BE')];
const join = (...parts) => Buffer.concat(parts.flat(3).map((part) => Buffer.from(part, 'latin1')));
export const numbers = { u16, i16, i32, f32 };

/** `fields` are by offset. */
function record(size, fields) {
  const bytes = Buffer.alloc(size);
  for (const [at, field] of Object.entries(fields)) join(field).copy(bytes, Number(at));
  return bytes;
}

const byte = (value) => Buffer.of(value);

function tagged(name, ...content) {
  const [tag, payload] = [name.padEnd(4, '\0'), join(...content)];
  const sum = payload.reduce((total, each) => total + each, 0) & 0xffff;
  return join('<h', tag, i32(payload.length), '\0>', payload, '<', tag, u16(sum), '>');
}

export const aim = {
  tagged,
  channel: (index, name, { unit = 0, encoding = 6, size = 4, periodMs = 10 } = {}) =>
    tagged(
      'CHS',
      record(112, {
        0: u16(index),
        12: byte(unit),
        20: byte(encoding),
        32: name,
        64: i32(1000 * periodMs),
        72: byte(size),
      }),
    ),
  single: (atMs, index, value) => join('(S', i32(atMs), u16(index), value, ')'),
  many: (atMs, index, values) => join('(M', i32(atMs), u16(index), u16(values.length), values, ')'),
  /** On the equator at Greenwich, going north at 20 m/s, from noon on 21 June 2026. */
  gps: (atMs, sinceNoonMs) =>
    tagged(
      'GPS',
      record(56, {
        0: i32(atMs),
        4: i32(43_218_000 + sinceNoonMs),
        12: u16(2424),
        14: byte(3),
        16: i32(637_813_700),
        24: i32(2 * sinceNoonMs),
        40: i32(2000),
        51: byte(9),
      }),
    ),
};

/** Three seconds from 5000 on the logger's clock, with crossings 0.5 s and 1.5 s in. */
export const xrkFile = () =>
  join(
    tagged(
      'CNF',
      aim.channel(0, 'RPM', { unit: 15, encoding: 1, size: 2, periodMs: 50 }),
      aim.channel(1, 'Battery', { unit: 0x95 }),
      aim.channel(2, 'Water', { unit: 17, encoding: 20, size: 2 }),
      tagged('GRP', u16(0), u16(2), u16(1), u16(2)),
    ),
    tagged('TRK', record(44, { 0: 'Equator', 36: i32(1000), 40: i32(2000) })),
    range(0, 3000, 500).map((ms) => [
      aim.gps(5000 + ms, ms),
      join('(G', i32(5003 + ms), u16(0), f32(13_320), u16(0x5548), ')'),
      aim.many(
        5000 + ms,
        0,
        range(10).map((step) => u16(6000 + ms / 50 + step)),
      ),
    ]),
    [5500, 6500, 7950].map((endMs, number) => tagged('LAP', record(20, { 2: u16(number), 16: i32(endMs) }))),
    tagged('RCR', 'Ana\0'),
    tagged('VEH', 'Miata\0'),
  );

export const LD_RECORDS_AT = 1762;

/** Each channel has `name`, `hz` and `samples` as bytes, and may have `units`, `kind` and a `scale`. */
export function ldFile(channels) {
  let dataAt = LD_RECORDS_AT + 124 * channels.length;
  const records = channels.map(({ name, units = '', hz, kind = 3, samples, scale = [0, 1, 1, 0] }, index) => {
    const next = index + 1 < channels.length ? LD_RECORDS_AT + 124 * (index + 1) : 0;
    const place = [i32(next), i32(dataAt), i32(samples.length), u16(index), u16(kind), u16(samples[0].length), u16(hz)];
    dataAt += samples.length * samples[0].length;
    return record(124, { 4: [...place, ...scale.map(i16)], 32: name, 72: units });
  });
  const header = {
    0: i32(64),
    8: i32(LD_RECORDS_AT),
    74: 'ADL',
    94: '01/06/2026',
    126: '12:00:00',
    158: 'Ana',
    222: 'Miata',
  };
  return join(
    record(LD_RECORDS_AT, header),
    records,
    channels.map(({ samples }) => Buffer.concat(samples)),
  );
}

export const smallLd = () =>
  ldFile([
    { name: 'Speed', units: 'km/h', hz: 4, samples: range(720, 752).map(i16), scale: [0, 1, 1, 1] },
    { name: 'Lambda', hz: 3, kind: 7, samples: range(24).map((step) => f32(0.9 + step / 100)) },
    { name: 'Beacon', hz: 1, samples: [0, 0, -8192, 16_384 + 250, 100, -8192, 16_384 + 500, 56].map(i16) },
  ]);

export const ldxFile = (...seconds) =>
  `<?xml version="1.0"?><LDXFile>${seconds.map((each) => `<Marker ClassName="BCN" Time="${(1e6 * each).toExponential()}"/>`).join('')}</LDXFile>`;

function item(key, type, rowBytes, ...content) {
  const data = join(...content);
  return join(key, type, byte(rowBytes), u16Big(data.length / rowBytes), data, Buffer.alloc(-data.length & 3));
}

const payloadAt = (second) =>
  item(
    'DEVC',
    '\0',
    4,
    item(
      'STRM',
      '\0',
      4,
      item('GPSF', 'L', 4, i32Big(3)),
      item('GPSU', 'U', 16, `26062112000${second}.000`),
      item('SCAL', 'l', 4, [1e7, 1e7, 1000, 1000, 100].map(i32Big)),
      item(
        'GPS5',
        'l',
        20,
        range(2).map((row) => [455_000_000 + 900 * (2 * second + row), -732_500_000, 0, 20_000, 2000].map(i32Big)),
      ),
    ),
    item(
      'STRM',
      '\0',
      4,
      item('ORIN', 'c', 1, 'YxZ'),
      item('SCAL', 's', 2, i16Big(100)),
      item('ACCL', 's', 6, [100, 200, 981].map(i16Big)),
    ),
  );

const box = (type, ...content) => join(i32Big(join(...content).length + 8), type, ...content);
const table = (type, ...values) => box(type, [0, ...values.flat()].map(i32Big));

/** A video of three seconds, with the index first or last, and this much picture before the telemetry. */
export function videoFile({ pictureBytes = 100, isIndexFirst = false, handler = 'gpmd' } = {}) {
  const payloads = range(3).map(payloadAt);
  const long = (value) => [Math.floor(value / 2 ** 32), value | 0];
  const index = (at) =>
    box(
      'moov',
      box(
        'trak',
        box(
          'mdia',
          table('mdhd', 0, 0, 1000, 3000),
          box(
            'minf',
            box(
              'stbl',
              box('stsd', Buffer.alloc(12), handler),
              table('stts', 1, 3, 1000),
              table('stsc', 2, [1, 2, 1], [2, 1, 1]),
              table(
                'stsz',
                0,
                3,
                payloads.map(({ length }) => length),
              ),
              table('co64', 2, long(at), long(at + 2 * payloads[0].length)),
            ),
          ),
        ),
      ),
    );
  const telemetryAt = 32 + pictureBytes + (isIndexFirst ? index(0).length : 0);
  const mediaBytes = 16 + pictureBytes + join(payloads).length;
  const before = join(
    box('ftyp', 'mp41mp41'),
    isIndexFirst ? index(telemetryAt) : '',
    i32Big(1),
    'mdat',
    long(mediaBytes).map(i32Big),
  );
  const after = join(payloads, isIndexFirst ? '' : index(telemetryAt));
  const sizeBytes = telemetryAt + after.length;
  const file = {
    name: 'GX010001.MP4',
    sizeBytes,
    bytesRead: 0,
    async readAt(at, length) {
      const bytes = Buffer.alloc(Math.max(0, Math.min(length, sizeBytes - at)));
      if (at < before.length) before.copy(bytes, 0, at);
      if (at + bytes.length > telemetryAt)
        after.copy(bytes, Math.max(0, telemetryAt - at), Math.max(0, at - telemetryAt));
      file.bytesRead += bytes.length;
      return bytes;
    },
    async *read() {
      for (let at = 0; at < sizeBytes; at += 65_536) yield await file.readAt(at, 65_536);
    },
  };
  return file;
}

export const videoBytes = (options?) => videoFile(options).readAt(0, Infinity);
