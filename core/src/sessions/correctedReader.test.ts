import { diskFile } from '@rtd/cli/diskFile';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { displayOf, UNIT_SYSTEMS } from '../channels/display.ts';
import { findChannel } from '../channels/findChannel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { circleLog, exportedFiles, freshStorage, importTexts } from '../logs/testing/logs.ts';
import { withMath } from '../math/mathReader.ts';
import { createFuelLog } from '../race/fuel/fuelLog.ts';
import { readFixes } from '../timing/fixes/fixReader.ts';
import { withCorrections } from './correctedReader.ts';

async function imported(log, ...corrections) {
  const opened = await importTexts(log);
  return { ...opened, id: opened.session.id, reader: withCorrections(opened.sessions, () => corrections) };
}

/** Each row is a channel list and its values, a second after the one before. */
async function recorded(rows, ...corrections) {
  const { sessions } = await freshStorage();
  const { id } = await sessions.create({ source: 'live', status: 'recording', startedUtcMs: 0, startMs: 0 });
  for (const [row, [text, ...values]] of rows.entries()) {
    const columns = values.map((value) => Float64Array.of(value));
    await sessions.append(id, { channels: channelsOf(text), tMs: Float64Array.of(1000 * row), columns });
  }
  return { id, reader: withCorrections(sessions, () => corrections) };
}

const valuesOf = async ({ reader, id }, name) => [...((await reader.traces(id, [name]))[0]?.values ?? [])];

function resultsOf({ reader, id }, formula, inputs) {
  const definition = { id: 'a', name: 'Result', formula, inputUnits: channelsOf(inputs), units: '', precision: 2 };
  return valuesOf({ id, reader: withMath(reader, () => [definition]) }, 'Result');
}

async function exported(opened, kind) {
  return (await exportedFiles(opened, { kind }))[0].text;
}

test('timing and exports take the speed that the user named, in its true units', async () => {
  const log = circleLog({ laps: 1 }).replace('"Speed"|"kph"', '"Vitesse"|"mph"');
  const opened = await imported(log, { name: 'Vitesse', units: 'mph', meaning: 'speed', trueUnits: 'km/h' });
  // A circle of 200 m radius in 40 s, logged to one decimal.
  expect((await readFixes(opened.reader, opened.id)).at(0).speedMps).toBeCloseTo(113.1 / 3.6, 4);
  expect((await exported(opened, 'vbo')).split('[data]')[1].trim().split(' ')[4]).toBe('113.100');
});

test('fuel is read from the channel that the user named', async () => {
  const said = { name: 'Tank', units: 'Volts', meaning: 'fuelLevel', trueUnits: 'gal' };
  const { reader, id } = await recorded([['Tank[Volts]', 10]], said);
  const log = createFuelLog(0);
  await log.read(reader, id);
  expect(log.level.over(0, 0).mean).toBeCloseTo(37.854, 3);
});

test('a flipped channel is flipped once, also after it is exported and imported again', async () => {
  const said = { name: 'Volant', units: 'F', trueUnits: 'deg', isFlipped: true };
  const first = await imported('"Interval"|"ms"|0|0|1,"Volant"|"F"|-90|90|10\n0,30\n100,-12\n200,0\n', said);
  const again = await imported(await exported(first, 'racecapture'), said);
  expect(await valuesOf(first, 'Volant')).toEqual([-30, 12, 0]);
  expect(await valuesOf(again, 'Volant')).toEqual([-30, 12, 0]);
});

test('a channel renamed in mid-session, and then sent in other units, is whole under either name', async () => {
  const rows = [
    ['Coolant[C]', 80],
    ['H2O_T[C]', 90],
    ['H2O_T[F]', 212],
  ];
  const session = await recorded(rows, { name: 'H2O_T', units: 'C', formerNames: ['Coolant'] });
  const near = (...values) => values.map((value) => expect.closeTo(value));
  expect(await valuesOf(session, 'Coolant')).toEqual(near(80, 90, 100));
  expect(await valuesOf(session, 'H2O_T')).toEqual(near(80, 90, 100));
  expect(await resultsOf(session, 'Coolant - 70', 'Coolant[C]')).toEqual(near(10, 20, 30));
});

describe.skipIf(!hasReferenceData)('real logs', () => {
  const real = async (file, ...corrections) => imported(await diskFile(referencePath('logs', file)), ...corrections);
  const cellsOf = (file) =>
    readFileSync(referencePath('logs', file), 'latin1')
      .split(/\r?\n/)
      .map((line) => line.replaceAll('"', '').split(','));

  test("rc_adj's AFR is no volume, and its oil pressure is converted once its units are known", async () => {
    const opened = await real('racecapture/rc_adj.log', { name: 'OilPress', units: 'Units', trueUnits: 'psi' });
    const display = displayOf(channelThatMeans(opened.channels, 'afr'), UNIT_SYSTEMS.imperial);
    expect([display.toShown(12.04), display.units]).toEqual([12.04, '']);
    const mostPsi = Math.max(...cellsOf('racecapture/rc_adj.log').map((cells) => Number(cells[7]) || 0));
    expect(Math.max(...(await resultsOf(opened, 'OilPress', 'OilPress[bar]'))) / mostPsi).toBeCloseTo(1 / 14.5038, 6);
    expect(await resultsOf({ ...opened, reader: opened.sessions }, 'OilPress', 'OilPress[bar]')).toEqual([]);
  });

  test('RPM / Speed, written for a RaceCapture in mph, works on an AiM lap that has GPS_Speed in km/h', async () => {
    const rows = cellsOf('aim/imola-motorcycle-rs2.csv').filter((cells) => cells.length > 40);
    const [rpm, kmh] = ['RPM', 'GPS_Speed'].map((name) => rows[0].indexOf(name));
    const row = rows.filter(([time]) => /^\d/.test(time))[2000];
    const results = await resultsOf(await real('aim/imola-motorcycle-rs2.csv'), 'RPM / Speed', 'RPM Speed[mph]');
    expect(results[2000]).toBeCloseTo(row[rpm] / (row[kmh] / 1.609344), 6);
  });

  // Read from each file's header. A blank stands for one that it lacks.
  test.for([
    ['racecapture/saint-priest-2019-both-directions.log', 'RPM,TPS,WaterTemp,Speed,AccelY'],
    ['racecapture/transpolis-2022-57ch.log', 'RPM,TPS,WaterTemp,Speed,AccelY'],
    ['aim/kart-rs3-resaved-truncated.csv', 'Engine RPM,,Water Temp,GPS Speed,GPS LatAcc'],
    ['motec/fsae-i2-export.csv', 'Engine Speed,Throttle Position,Engine Coolant Temp,GPS Speed,ECU Lateral Accel'],
    ['racechrono/tianma-one-lap-v3.csv', 'rpm,throttle_pos,,speed,lateral_acc'],
    ['trackaddict/goodwood-obd.csv', 'Engine Speed *OBD,Throttle Position *OBD,Engine Coolant Temp *OBD,Speed,Accel Y'],
    ['vbo/road-america-vbox-hd2.vbo', 'Engine_Speed,Throttle_Pedal,,velocity,'],
  ])("what was set up on Sonoma's car finds its channels in %s", async ([file, names]) => {
    const { channels } = await real(file);
    const sonoma = channelsOf('RPM TPS[%] EngineTemp[F] Speed[MPH] AccelY[G]');
    expect(sonoma.map((wanted) => findChannel(channels, wanted)?.channel.name).join()).toBe(names);
  });
});
