import { expect, test } from 'vitest';
import { displayOf, UNIT_SYSTEMS } from './display.ts';
import { findChannel } from './findChannel.ts';
import { KNOWN_MEANINGS, VAGUE_NAMES } from './knownMeanings.ts';
import { channelThatMeans, meaningOf, quantityOf } from './meanings.ts';
import { channelsOf } from './testing/channelsOf.ts';

test.each([
  ['Engine_Coolant_Temp[F]', 'coolant', 'temperature'],
  ['WaterTemp[?C]', 'coolant', 'temperature'],
  ['OilPress[Units]', 'oilPressure', 'pressure'],
  ['OilPress[Volts]', 'oilPressure', 'voltage'],
  ['AFR[L]', 'afr', 'number'],
  ['Fuel[L]', 'fuelLevel', 'volume'],
  ['Fuel[Pct]', 'fuelLevel', 'share'],
  ['Fuel[psi]', undefined, 'pressure'],
  ['Lat[G]', undefined, 'acceleration'],
  ['WheelSpeed[rpm]', undefined, 'revs'],
  ['Spray', undefined, undefined],
  ['constructor', undefined, undefined],
])('%s means %s, and measures %s', (text, meaning, quantity) => {
  const [channel] = channelsOf(text);
  expect([meaningOf(channel), quantityOf(channel)]).toEqual([meaning, quantity]);
});

test('no name has two meanings, and each vague one has one', () => {
  const names = Object.values(KNOWN_MEANINGS).flatMap((known) => known.names);
  expect(names).toEqual([...new Set(names)]);
  expect(names).toEqual(expect.arrayContaining([...VAGUE_NAMES]));
});

test("the GPS speaks for speed before a wheel or a dongle, whatever the list's order", () => {
  expect(channelThatMeans(channelsOf('Speed*OBD WheelSpeed GPS_Speed'), 'speed').name).toBe('GPS_Speed');
  expect(channelThatMeans(channelsOf('speed Speed'), 'speed').name).toBe('speed');
});

test("a second source's channel has its meaning under the name that keeps it apart", () => {
  const phones = { name: 'Speed (phone)', units: 'm/s', source: 'phone' };
  expect(channelThatMeans([...channelsOf('WheelSpeed'), phones], 'speed')).toBe(phones);
  expect(channelThatMeans([...channelsOf('Speed'), phones], 'speed').name).toBe('Speed');
});

test.each([
  ['AFR[L]', 12.04, '12.04 '],
  ['Steering[C]', 30, '30.00 '],
  ['Fuel[L]', 37.854, '10.000 gal'],
  ['WaterTemp[?C]', 100, '212.00 °F'],
  ['TPS[Volts]', 2.5, '2.50 Volts'],
])('a label is converted only where the meaning allows it: %s', (text, value, shown) => {
  const { format, units } = displayOf(channelsOf(text)[0], UNIT_SYSTEMS.imperial);
  expect(`${format(value)} ${units}`).toBe(shown);
});

test.each([
  ['Speed[km/h]', 'WheelSpeed[kph] GPS_Speed[m/s]', 'GPS_Speed', 36],
  ['Speed[km/h]', 'GPS_Speed[km/h] speed[m/s]', 'speed', 36],
  ['Coolant[F]', 'OilTemp[F] WaterTemp[C]', 'WaterTemp', 50],
  ['OilPress[kPa]', 'OilPress[Volts] OilPressure[bar]', 'OilPressure', 1000],
  ['Fuel[L]', 'Fuel[psi] FuelLevel[litres]', 'FuelLevel', 10],
  ['RPM', 'Engine_Speed[tr/min]', 'Engine_Speed', 10],
  ['TPS[%]', 'Throttle[Pct]', 'Throttle', 10],
  ['AccelY[m/s2]', 'LatAcc', 'LatAcc', 98.0665],
  ['Gear', 'Gear_Position', 'Gear_Position', 10],
  ['AFR[ratio]', 'AFR[L]', 'AFR', 10],
  ['AFR[gal]', 'AFR[L]', 'AFR', 10],
  ['Yaw[Deg/Sec]', 'Yaw[Deg_Sec]', 'Yaw', 10],
  ['Damper', 'Damper[mm]', 'Damper', 10],
])('%s among %s is %s, whose 10 reads as %d', (wanted, channels, name, value) => {
  const { channel, toWanted, fromWanted } = findChannel(channelsOf(channels), channelsOf(wanted)[0]);
  expect([channel.name, toWanted(10), fromWanted(value)]).toEqual([name, expect.closeTo(value), expect.closeTo(10)]);
});

test.each([
  ['another meaning', 'Coolant[C]', 'OilTemp[C]'],
  ['another quantity under the same name', 'Analog1[C]', 'Analog1[psi]'],
  ['another quantity of the same meaning', 'Brake[bar]', 'BrakePos[%]'],
  ['litres for a share of the tank', 'FuelLevel[%]', 'FuelLevel[L]'],
  ['units that nobody knows', 'OilPress[psi]', 'OilPress[Units]'],
  ['units that have gone', 'OilPress[psi]', 'OilPress'],
  ['lambda for a ratio', 'AFR[ratio]', 'AFR[lambda]'],
  ['another sensor, for limits in no units', 'Coolant', 'WaterTemp[F]'],
  ['another sensor, where neither has units', 'Coolant', 'WaterTemp'],
  ["the running lap for the logger's last", 'LapTime[Min]', 'Lap_time[ms]'],
])('nothing is found in %s', (_, wanted, channels) => {
  expect(findChannel(channelsOf(channels), channelsOf(wanted)[0])).toBeUndefined();
});

test('a channel goes to one of the names used together: its own, or else the best for its meaning', () => {
  const both = channelsOf('WheelSpeed[kph] Speed[kph]');
  const foundIn = (text) => both.map((wanted) => findChannel(channelsOf(text), wanted, both)?.channel.name);
  expect(foundIn('GPS_Speed[kph]')).toEqual([undefined, 'GPS_Speed']);
  expect(foundIn('WheelSpeed[kph]')).toEqual(['WheelSpeed', undefined]);
  expect(foundIn('GPS_Speed[kph] WheelSpeed[kph]')).toEqual(['WheelSpeed', 'GPS_Speed']);
});
