import { expect, test } from 'vitest';
import { channelThatMeans } from '../../channels/meanings.ts';
import { convert } from '../../channels/units.ts';
import { readAll } from '../testing/logs.ts';
import { nmeaSentence, SAMPLES } from '../testing/samples.ts';

const { haltech, ...withPositions } = SAMPLES;

test.for(Object.entries(withPositions))(
  '%s is told by its content, and gives time, place and speed',
  async ([id, text]) => {
    const { format, tMs, channels, values, skippedRows, startedUtcMs } = await readAll(text);
    const [lat, lon, speed] = ['latitude', 'longitude', 'speed'].map((meaning) => channelThatMeans(channels, meaning));
    expect({ format, tMs, skippedRows }).toEqual({ format: id, tMs: [0, 100, 200], skippedRows: 0 });
    expect([values[lat.name][2], values[lon.name][2]]).toEqual([45.500036, -73.25]);
    expect(convert(values[speed.name][0], speed.units, 'km/h')).toBeCloseTo(72, 2);
    expect(startedUtcMs).toBe(
      ['aim', 'motec'].includes(id) ? new Date(2026, 5, 21, 12).getTime() : Date.UTC(2026, 5, 21, 12),
    );
  },
);

test('a RaceCapture channel keeps its name, units, range and rate, and takes its precision from its digits', async () => {
  const { channels, values } = await readAll(SAMPLES.racecapture);
  expect(channels[4]).toEqual({ name: 'Speed', units: 'kph', min: 0, max: 150.5, rateHz: 10, precision: 2 });
  expect(values.RPM).toEqual([6100, null, 6150]);
});

test.for(['Speed|"mph"|0|150|50,RPM|""|0|9000|10', '"Speed"|"mph"|50,"RPM"|""|10'])(
  'under the header %s, with no clock, rows come at the fastest rate',
  async (header) => {
    const { tMs, channels } = await readAll(`${header}\n10,900\n11,\noops\n13,\n`);
    expect(tMs).toEqual([0, 20, 60]);
    expect(channels[0]).toMatchObject({ name: 'Speed', units: 'mph', rateHz: 50 });
  },
);

test('Haltech’s whole numbers are scaled by their type, and a fault code is no value', async () => {
  const { format, tMs, values, channels, startedUtcMs } = await readAll(haltech);
  expect([format, tMs, startedUtcMs]).toEqual(['haltech', [0, 100, 200], new Date(2026, 5, 21, 12).getTime()]);
  expect(channels.map(({ units }) => units)).toEqual(['s', 'km/h', '°C', 'kPa', '']);
  expect(values).toMatchObject({
    'Vehicle Speed': [72, 72.2, 72.5],
    'Coolant Temperature': [90.05, null, 90.15],
    'Oil Pressure': [400, null, 0],
    Status: [7, 7, 7],
  });
});

test('repeated names stay apart', async () => {
  const { values } = await readAll('"Interval"|"ms"|0|0|1,"RPM"|""|0|1|1,"RPM"|""|0|1|1\n0,1,2\n');
  expect(values).toEqual({ Interval: [0], RPM: [1], 'RPM 2': [2] });
});

test('a VBO gives its exponents, its units and its line, whichever coordinate comes first', async () => {
  const { values, channels, hints } = await readAll(SAMPLES.vbo);
  expect(values.Throttle).toEqual([56, 0.08442395, 100]);
  expect(channels.at(-1).units).toBe('%');
  expect(hints.startFinish).toEqual({ lat: 45.5, lon: -73.25 });
  const across = await readAll(SAMPLES.vbo.replace(/Start \+.*/, 'Start +2730 +4394.97 +2730 +4395.03 ¬ Line'));
  expect(across.hints.startFinish).toEqual({ lat: 45.5, lon: expect.closeTo(-73.25, 9) });
});

test('RaceChrono version 2 has its units and sources in the names, and may name a trap on any row', async () => {
  const quiet = Array.from({ length: 300 }, (_, row) => `${1782043200 + row},0,1,,20,90\n`).join('');
  const { format, channels, skippedRows } = await readAll(
    `Time (s),Session fragment #,Lap #,Trap name,Speed (m/s),Coolant temp (.C) *OBD\n${quiet}1782043500,0,2,Start/Finish,20,90\n`,
  );
  expect([format, skippedRows, channelThatMeans(channels, 'coolant').units]).toEqual(['racechrono', 0, '°C']);
});

test('TrackAddict has a position only where the fix is new', async () => {
  const { values, hints, channels } = await readAll(SAMPLES.trackaddict);
  expect(values.Latitude).toEqual([45.5, null, 45.500036]);
  expect(values[channelThatMeans(channels, 'rpm').name]).toEqual([6100, 6120, 6150]);
  expect(hints.startFinish).toEqual({ lat: 45.5, lon: -73.25, headingDeg: 10 });
});

test('Race Studio 2 is Latin-1, restarts its time at each beacon, and ends on a marker that is no lap', async () => {
  const text = `"Format","AIM CSV File"\n"Beacon Markers","2.050, 5.100, 6.100"\n\n"Time","T° Water",\n"Time","T° Water",\n"sec","°C",\n"","1",\n
0,80\n1,80\n2,80\n0,81\n1,81\n2,81\n3,81\n0,82\n1,82\n`;
  const { tMs, hints, channels, skippedRows } = await readAll(Buffer.from(text, 'latin1'));
  expect(tMs).toEqual([0, 1000, 2000, 2050, 3050, 4050, 5050, 5100, 6100]);
  expect(hints.laps).toEqual([{ startMs: 2050, endMs: 5100 }]);
  expect([channels[1].name, channels[1].units, skippedRows]).toEqual(['T° Water', '°C', 0]);
});

test('a GPX without speed gets it from its positions', async () => {
  const { values } = await readAll(SAMPLES.gpx.replace(/<extensions>.*<\/extensions>/, ''));
  expect(values.Speed).toEqual([null, expect.closeTo(72, 0), expect.closeTo(72, 0)]);
});

test('NMEA joins a GGA to the fix of its moment, and counts a wrong checksum but not a lack of fix', async () => {
  const more = nmeaSentence('GNRMC,120000.30,V,,,,,,,210626,,,N') + SAMPLES.nmea.split('\n')[1].replace('4530', '4531');
  const { values, firstSkipped } = await readAll(SAMPLES.nmea + more);
  expect(values.Satellites).toEqual([9, null, 10]);
  expect(firstSkipped.map(({ line }) => line)).toEqual([8]);
});

test('NMEA with GGA alone runs through midnight, south and east', async () => {
  const at = (time) => nmeaSentence(`GPGGA,${time},3330.000,S,15115.000,E,1,09,0.9,31.5,M,,M,,`);
  const { tMs, values } = await readAll(at('235959.5') + at('000000.5'));
  expect([tMs, values.Latitude[0], values.Longitude[0]]).toEqual([[0, 1000], -33.5, 151.25]);
});

test.for([
  ['time', '12.5', '13', '14.5'],
  ['Time [ms]', '0', '500', '2000'],
  ['time_ms', '0', '500', '2000'],
  ['millis', '100', '600', '2100'],
  ['xtime [ s]', '12.5', '13', '14.5'],
  ['logger_ms', '100', '600', '2100'],
  ['Sampled at', '14:00:00.0', '14:00:00.5', '14:00:02.0'],
  ['UTC', '140259.5', '140300.0', '140301.5'],
  ['timestamp', '1782043200', '1782043200.5', '1782043202'],
  ['timestamp', '1782043200000000', '1782043200500000', '1782043202000000'],
  ['Elapsed time', '0:59.0', '0:59.5', '1:01.0'],
  ['Time', '59:59.0', '59:59.5', '00:01.0'],
  ['TIME', '23:59:59', '23:59:59.5', '00:00:01'],
  ['Time', '11:59:59 AM', '11:59:59.5 AM', '12:00:01 PM'],
  ['Date/Time', '01/02/2026 23:59:59', '01/02/2026 23:59:59.5', '01/03/2026 00:00:01'],
  ['datetime', '2026-06-21 23:59:59+02:00', '2026-06-21T21:59:59.5Z', '2026-06-22 00:00:01+0200'],
  ['Date', '46194.5', '46194.500005787', '46194.500023148'],
])('plain CSV reads %s spelled as %s', async ([name, ...times]) => {
  const { tMs } = await readAll(`RPM,${name}\n${times.map((time) => `900,${time}\n`).join('')}`);
  expect(tMs).toEqual([0, 500, 2000]);
});

test('plain CSV leaves out text and says so, and knows the usual words for a value', async () => {
  const { values, textColumns } = await readAll('Time (s),Note,ABS,Oil\n0,"wet, cold",true,NaN\n1,dry,FALSE,3.5\n');
  expect(values).toEqual({ Time: [0, 1], ABS: [1, 0], Oil: [null, 3.5] });
  expect(textColumns).toEqual(['Note']);
});

test('in RaceChrono’s VBO, the calculated g and the OBD channels have their meanings, with their units', async () => {
  const header = ['time', 'velocity mph', 'latacc g', 'latacc-calc g', 'speed-obd kmh', 'throttle_pos-obd %'];
  const names = header.map((line) => line.split(' ')[0]).join(' ');
  const { channels } = await readAll(
    `[header]\n${header.join('\n')}\n[column names]\n${names}\n[data]\n120000 1 0 1 1 1`,
  );
  expect(['speed', 'lateralG', 'throttle'].map((meaning) => channelThatMeans(channels, meaning))).toMatchObject([
    { name: 'velocity', units: 'mph' },
    { name: 'latacc-calc', units: 'g' },
    { name: 'throttle_pos-obd', units: '%' },
  ]);
});
