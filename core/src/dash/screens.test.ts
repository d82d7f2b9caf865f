import { range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { nearestBox } from '../base/boxes.ts';
import { displayOf, UNIT_SYSTEMS } from '../channels/display.ts';
import { labelOf } from '../channels/labels.ts';
import { fitGauge } from './fitting.ts';
import { newGauge, rangeOf } from './gauge.ts';
import { placeOnGrid } from './grid.ts';
import { readyMadeScreens } from './readyMade.ts';
import { fitsOneScreen, gaugeProblems, screensSchema } from './screens.ts';
import { findCorners, zonesAcross } from './thermal.ts';

const { metric } = UNIT_SYSTEMS;
const named = (names) => names.split(' ').map((name) => channel(name));
const gauge = (fields) => newGauge({ channel: 'OilTemp', units: 'C', min: 0, max: 100, ...fields });

describe('the grid', () => {
  test('a small gauge fills the place left beside a tall one when the phone is upright', () => {
    const sizes = [
      { span: 1, rows: 2 },
      { span: 2, rows: 2 },
      { span: 1, rows: 1 },
    ];
    const boxes = placeOnGrid(sizes, { width: 210, height: 430, columns: 2, gap: 10 });
    expect(boxes).toEqual([
      { left: 0, top: 0, width: 100, height: 210 },
      { left: 0, top: 220, width: 210, height: 210 },
      { left: 110, top: 0, width: 100, height: 100 },
    ]);
    expect([nearestBox(boxes, 50, 300), nearestBox(boxes, 300, 20)]).toEqual([1, 2]);
  });

  test('gauges never overlap or leave the page', async () => {
    const size = fc.record({ span: fc.integer({ min: 1, max: 4 }), rows: fc.nat(4) });
    await fc.assert(
      fc.property(fc.array(size, { maxLength: 8 }), fc.constantFrom(2, 4), (sizes, columns) => {
        const boxes = placeOnGrid(sizes, { width: 820, height: 700, columns, gap: 8 });
        const isBefore = (a, b) => a.left + a.width < b.left || a.top + a.height < b.top;
        return boxes.every(
          (box) =>
            box.left + box.width <= 820 &&
            box.top + box.height <= 700 &&
            boxes.every((other) => other === box || isBefore(box, other) || isBefore(other, box)),
        );
      }),
    );
  });
});

describe('ready-made screens', () => {
  const numbered = (count) => [...named('Interval Utc'), ...range(count).map((index) => channel(`Sensor${index}`))];
  const counts = (id, channels) => readyMadeScreens(id, channels, metric).map(({ gauges }) => gauges.length);

  test("enabled channels come in eights, without the logger's clocks", () => {
    expect(counts('enabled', numbered(12))).toEqual([8, 4]);
    expect(counts('enabled', numbered(320))).toHaveLength(40);
    expect(counts('all', numbered(20))).toEqual([16, 4]);
  });

  test("what a driver watches comes first, and the logger's own sensors last", () => {
    const [{ gauges }] = readyMadeScreens(
      'enabled',
      named('ElapsedTime AccelX Yaw Lambda OilPress MAP RPM Speed'),
      metric,
    );
    expect(gauges.map(({ channel: name }) => name).join(' ')).toBe(
      'Speed RPM OilPress Lambda MAP ElapsedTime AccelX Yaw',
    );
  });

  test('there is no tyre screen for a car without tyre sensors', () => {
    expect(counts('tyres', named('RPM Speed'))).toEqual([]);
    expect(counts('tyres', named('TirePrsLF TirePrsRF TirePrsLR TirePrsRR'))).toEqual([4]);
  });

  const usual = named(
    'RPM Speed Gear TPS Brake Coolant OilTemp OilPress FuelLevel FuelPress Battery AccelX AccelY Latitude TireTmpFL1 BrakeTmpFL',
  );
  test.each(['race', 'timer', 'endurance', 'engine', 'tyres', 'driver', 'all', 'enabled'])(
    '"%s" fills the page without holes, whichever channels the car has',
    async (id) => {
      const fills = (channels, columns) =>
        screensSchema.parse(readyMadeScreens(id, channels, metric)).every(({ gauges }) => {
          const boxes = placeOnGrid(gauges, { width: 800, height: 600, columns, gap: 0 });
          const isAtHand = ({ channel: name }) => !usual.some((each) => each.name === name && !channels.includes(each));
          return (
            fitsOneScreen(gauges) && gauges.every(isAtHand) && sumBy(boxes, (box) => box.width * box.height) === 480_000
          );
        });
      await fc.assert(fc.property(fc.subarray(usual, { minLength: 1 }), fc.constantFrom(2, 4), fills));
    },
  );
});

describe('gauges', () => {
  test("a range is the channel's own, put in order and made round in the units on show", () => {
    expect(rangeOf(channel('Yaw', 'Deg/Sec', 0, { min: 300, max: -300 }), metric)).toMatchObject({
      min: -300,
      max: 300,
    });
    expect(rangeOf(channel('LapCount'), metric)).toMatchObject({ min: 0, max: 100 });
    const oil = channel('OilPress', 'psi', 0, { max: 100 });
    expect(displayOf(oil, metric).toShown(rangeOf(oil, metric).max)).toBeCloseTo(7);
  });

  test('a range keeps its meaning when the logger changes units', () => {
    expect(fitGauge(gauge({}), [channel('OilTemp', 'F')]).gauge).toMatchObject({
      min: expect.closeTo(32),
      max: expect.closeTo(212),
    });
  });

  test('a screen holds sixteen cells and a strip', () => {
    const others = [gauge({ span: 4, rows: 0 }), gauge({ span: 4, rows: 3 })];
    expect(gaugeProblems(gauge({ span: 4 }), others)).toEqual({});
    expect(gaugeProblems(gauge({ span: 4 }), [...others, gauge({})])).toHaveProperty('size');
  });

  test.each([
    [{ min: 100 }, ['max']],
    [{ min: NaN }, ['min']],
    [{ max: null }, ['max']],
    [{ redline: 101 }, ['redline']],
  ])('%j cannot be saved', (fields, expected) => {
    expect(Object.keys(gaugeProblems({ ...gauge({}), ...fields }, []))).toEqual(expected);
  });

  test('names are spelled out', () => {
    const labels = ['OilPress', 'RPM', 'GPSSats', 'TireTmpFL1', 'Brake_F', 'Lap delta'].map(labelOf);
    expect(labels).toEqual(['Oil pressure', 'RPM', 'GPS sats', 'Tyre temp FL1', 'Brake F', 'Lap delta']);
  });
});

describe('thermal zones', () => {
  test('are found under each spelling, in order, with their pressures', () => {
    const channels = [
      ...named('TireTmpFL10 TireTmpFL2 TireTmpFL1 TirePressFL TireTmp_RF1 BrakeTmp_LF Brake_RR Height_LR TpmsTempRR'),
      ...['RL Tyre Temp Outer', 'RL Tyre Temp Inner', 'RL Tyre Temp Centre'].map((name) => channel(name)),
    ];
    expect(findCorners(channels, 'tyres')).toEqual({
      FL: { zones: ['TireTmpFL1', 'TireTmpFL2', 'TireTmpFL10'], pressure: 'TirePressFL' },
      FR: { zones: ['TireTmp_RF1'], pressure: null },
      RL: { zones: ['RL Tyre Temp Inner', 'RL Tyre Temp Centre', 'RL Tyre Temp Outer'], pressure: null },
      RR: { zones: ['TpmsTempRR'], pressure: null },
    });
    expect(findCorners(channels, 'brakes')).toEqual({ FL: { zones: ['BrakeTmp_LF'], pressure: null } });
  });

  test('stop at sixteen', () => {
    const channels = range(1, 18).map((zone) => channel(`TireTmpFL${zone}`));
    expect(findCorners(channels, 'tyres').FL.zones).toHaveLength(16);
  });

  test('have zone 1 towards the middle of the car, unless flipped', () => {
    const corners = { FL: { zones: ['1', '2'] }, FR: { zones: ['1', '2'] } };
    const axle = (isFlipped) => ['FL', 'FR'].flatMap((corner) => zonesAcross({ corners, isFlipped }, corner)).join('');
    expect([axle(false), axle(true)]).toEqual(['2112', '1221']);
  });
});
