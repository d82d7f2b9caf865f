import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { clockOf } from '../../base/clock.ts';
import { fileOf } from '../../logs/testing/logs.ts';
import { bitOrderWarning } from '../files/olderFiles.ts';
import { withEntries } from '../presets/presets.ts';
import { mappingSection } from '../sections/can.ts';
import { onTheBench } from '../testing/garage.ts';
import { readDbc, readDbcInSteps } from './dbc.ts';
import { bitsOf, decode, parseBytes } from './mapping.ts';
import { shortName } from './shortName.ts';

const signalsIn = (text) => [...readDbcInSteps(text)].flat();
const dbcOf = (...lines) => ['BO_ 513 Engine: 8 ECU', ...lines].join('\n');
const signalOf = (encoding, factors = '1,0') => signalsIn(dbcOf(` SG_ Value : ${encoding} (${factors}) [0|0] "" X`))[0];

/** Walks a signal bit by bit, as the DBC format defines it. Undefined where it leaves the frame. */
function walk(data, start, length, isIntel, isSigned) {
  let [value, at] = [0n, start];
  for (const step of range(length)) {
    if (at > 63) return undefined;
    const bit = BigInt((data[at >> 3] >> (at % 8)) & 1);
    value = isIntel ? value | (bit << BigInt(step)) : (value << 1n) | bit;
    at += isIntel ? 1 : at % 8 === 0 ? 15 : -1;
  }
  return Number(isSigned ? BigInt.asIntN(length, value) : value);
}

test('7|16@0+ marks bytes 0 and 1, and 02 EF decodes to a raw 751', () => {
  const { mapping } = signalOf('7|16@0+');
  expect(new Set(bitsOf(mapping).map(({ byte }) => byte))).toEqual(new Set([0, 1]));
  expect(decode(mapping, parseBytes('02 EF')).raw).toBe(751);
});

test('signals of 12 bits or any other length, in both byte orders, match an independent decoder', () => {
  const lengths = fc.oneof(fc.constant(12), fc.integer({ min: 1, max: 32 }));
  const frames = fc.uint8Array({ minLength: 8, maxLength: 8 });
  return fc.assert(
    fc.property(frames, fc.nat(63), lengths, fc.boolean(), fc.boolean(), (data, start, length, isIntel, isSigned) => {
      const { mapping } = signalOf(`${start}|${length}@${Number(isIntel)}${isSigned ? '-' : '+'}`);
      expect(mapping && decode(mapping, [...data]).raw).toBe(walk(data, start, length, isIntel, isSigned));
    }),
  );
});

test.each([
  ['4|12@1+', '2.18.4', true],
  ['7|12@0-', '2.18.4', true],
  ['7|12@0+', '2.18.4', false],
  ['8|16@1-', '2.18.4', false],
  ['4|12@1+', '2.19.0', false],
])('%s on firmware %s is warned about: %s', (encoding, firmware, isWarned) => {
  expect(Boolean(bitOrderWarning({ canChanCfg: { chans: [signalOf(encoding).mapping] } }, firmware))).toBe(isWarned);
});

test.each([
  ['0.25,-40', { mult: 0.25, div: 1, add: -40, prec: 2, min: -40, max: 16343.75 }],
  ['0.00390625,0', { mult: 1, div: 256 }],
  ['0.03333333,0', { mult: 1, div: 30 }],
  ['0.392156,0', { mult: 3.92156, div: 10 }],
  ['-1E-007,0', { mult: -1, div: 10_000_000 }],
])("the factors (%s) fit the logger's five decimals", (factors, expected) => {
  expect(signalOf('0|16@1+', factors).mapping).toMatchObject(expected);
});

test('extended IDs, floats, multiplexers and long names carry over, however the file is spaced', () => {
  const text = [
    'CM_ "A comment that quotes\r\nBO_ 1 Ghost: 8 X\r\n SG_ Ghost : 0|8@1+ (1,0) [0|0] X\r\n";',
    'BO_ 2566844926  Wheels : 8 ABS',
    '\tSG_ Page M : 0|8@1+ (1,0) [0|0] "" X',
    '',
    ' SG_ WheelSpeedFrontLeft m3: 8|32@1- ( 1 , 0 ) [0|3.4E+038] "km/h" X',
    ' SG_ WheelSpeedFrontRight m4 : 8|8@1+ (1,0) [0|250] "kilometres" X',
    'SIG_VALTYPE_ 2566844926 WheelSpeedFrontLeft : 1;',
    'VAL_ 2566844926 Page 3 "Left" 4 "Right";',
  ].join('\r\n');
  expect(signalsIn(text)).toMatchObject([
    { mapping: { nm: 'Page', id: 0x18fef1fe, subId: -1 }, caveat: expect.stringContaining('names of its values') },
    { mapping: { nm: 'WheelSpdFL', subId: 3, type: 2, ut: 'km/h' } },
    { mapping: { nm: 'WheelSpdFR', subId: 4, type: 0, ut: 'kilomet', max: 250 } },
  ]);
});

test.each([
  [dbcOf(' SG_ A : 0|40@1+ (1,0) [0|0] "" X'), /40 bits/],
  [dbcOf(' SG_ A : 60|8@1+ (1,0) [0|0] "" X'), /past the 8 bytes/],
  [dbcOf(' SG_ A : 0|8@1+ (0,0) [0|0] "" X'), /factor or offset/],
  [dbcOf(' SG_ A : 0|8@1+ (0,5,0) [0|0] "" X'), /Line 2 cannot be read/],
  [dbcOf(' SG_ P M : 0|4@1+ (1,0) [0|0] "" X', ' SG_ A m1 : 8|8@1+ (1,0) [0|0] "" X'), /whole of byte 0/],
  [dbcOf(' SG_ P M : 7|8@0+ (1,0) [0|0] "" X', ' SG_ A m128 : 8|8@1+ (1,0) [0|0] "" X'), /over 127/],
  [
    dbcOf(' SG_ P M : 0|8@1+ (1,0) [0|0] "" X', ' SG_ A m1 : 8|8@1+ (1,0) [0|0] "" X', 'SG_MUL_VAL_ 513 A P 1-5;'),
    /one value/,
  ],
  ['BO_ 0 Zero: 8 X\n SG_ A : 0|8@1+ (1,0) [0|0] "" X', /ID 0/],
])('a signal that cannot be expressed says why: %#', (text, reason) => {
  expect(signalsIn(text).at(-1)).toMatchObject({ name: 'A', reason: expect.stringMatching(reason) });
});

test.each(['', 'Time,RPM\n0,900', 'BO_ 1 Empty: 8 X'])('%j has no signals', (text) => {
  expect(() => signalsIn(text)).toThrow(/No signals were found/);
});

test('a file of 20 MB is read with pauses for other work, and a byte more is refused unread', async () => {
  const file = fileOf(dbcOf(' SG_ A : 0|8@1+ (1,0) [0|0] "" X'), 'car.dbc');
  let [nowMs, didOtherWork] = [0, false];
  const pacing = { clock: { ...clockOf(globalThis), monotonicMs: () => (nowMs += 20) } };
  setTimeout(() => (didOtherWork = true));
  expect(await readDbc({ ...file, sizeBytes: 20_000_000 }, pacing)).toHaveLength(1);
  expect(didOtherWork).toBe(true);
  await expect(readDbc({ name: 'car.dbc', sizeBytes: 20_000_001 }, pacing)).rejects.toThrow('limit of 20 MB');
});

test('a large file tells how far it has come, and stops on Cancel', async () => {
  const text = range(1, 2000).map((id) => `BO_ ${id} M: 8 X\n SG_ A : 0|8@1+ (1,0) [0|0] "" X`);
  const [controller, fractions] = [new AbortController(), []];
  function onProgress(fraction) {
    fractions.push(fraction);
    if (fraction > 0.5) controller.abort();
  }
  const job = { clock: clockOf(globalThis), signal: controller.signal, onProgress };
  await expect(readDbc(fileOf(text.join('\n')), job)).rejects.toThrow('Cancelled.');
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBeCloseTo(0.5);
});

test.each([
  ['WheelSpeedFL', 'WheelSpdFL'],
  ['WHEEL_SPEED_REAR_RIGHT', 'WheelSpdRR'],
  ['EngineCoolantTemperature', 'CoolantTemp'],
  ['Engine_Oil_Pressure', 'OilPress'],
  ['ThrottlePosition', 'TPS'],
  ['SteeringWheelAngle', 'SteerAngle'],
  ['LateralAcceleration', 'LatAccel'],
  ['BrakePressureFront', 'BrkPressF'],
  ['ExhaustGasTemperature12', 'EGT12'],
  ['BatteryVoltage', 'BattVolts'],
  ['WastegateDutyCycle', 'WastDutyCyc'],
  ['Wheel_FL', 'Wheel_FL'],
])('%s is called %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['02ef', [2, 239]],
  ['0x2, 0xEF', [2, 239]],
  ['2EF', undefined],
  ['00'.repeat(9), undefined],
])('%j typed as bytes is %j', (typed, bytes) => {
  expect(parseBytes(typed)).toEqual(bytes);
});

test.skipIf(!hasReferenceData).each([
  ['rusefi_can_verbose', 56, 48],
  ['mazda_rx8', 17, 17],
  ['bmw_e9x_e8x', 218, 218],
])('%s has %i signals, and a logger keeps the %i that are in a frame', async (name, count, expressible) => {
  const signals = signalsIn(readFileSync(referencePath('logs/dbc', `${name}.dbc`), 'utf8'));
  const mappings = signals.flatMap(({ mapping }) => mapping ?? []);
  expect([signals.length, mappings.length]).toEqual([count, expressible]);
  const { write } = await onTheBench();
  for (const from of range(0, mappings.length, 100)) {
    const chans = withEntries(mappingSection, [], mappings.slice(from, from + 100));
    expect(new Set(chans.map(({ nm }) => nm)).size).toBe(chans.length);
    await write({ canChanCfg: { en: 1, chans } });
  }
});
