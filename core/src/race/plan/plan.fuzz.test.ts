import { range, sumBy } from 'es-toolkit';
import {
  array,
  assert,
  boolean,
  constant,
  integer,
  nat,
  oneof,
  option,
  property,
  record,
  uniqueArray,
} from 'fast-check';
import { expect, test } from 'vitest';
import { minutes } from '../testing/briefs.ts';
import { isBrokenRule, planOf } from './plan.ts';
import { savingToSkipStop } from './questions.ts';

const time = (min, max) => integer({ min, max }).map(minutes);
const limit = (min, max) => oneof(constant(Infinity), time(min, max));
const maybe = (value) => option(value, { nil: undefined, freq: 2 });

const briefs = (longestMin, mostWishes) =>
  record({
    flagMs: time(10, longestMin),
    tankMs: time(40, 150),
    fuelShare: nat(100),
    lastLapMs: time(0, 3),
    limitMs: limit(45, 240),
    stopMs: time(0, 6),
    goneMs: time(0, 44),
    isOpen: boolean(),
    drivers: array(
      record({ leastMs: oneof(constant(0), time(0, 150)), mostMs: limit(150, 400), drivenMs: time(0, 150) }),
      { minLength: 2, maxLength: 4 },
    ),
    wishes: uniqueArray(
      record({
        number: integer({ min: 3, max: 9 }),
        driver: maybe(nat(1).map(String)),
        lengthMs: maybe(time(10, 240)),
        isAdded: boolean(),
      }),
      { selector: ({ number }) => number, maxLength: mostWishes },
    ),
  }).map(({ fuelShare, goneMs, isOpen, drivers, ...rest }) => ({
    ...rest,
    fromMs: 0,
    fuelMs: isOpen ? rest.tankMs : (rest.tankMs * fuelShare) / 100,
    seat: { number: 3, driver: '0', goneMs: isOpen ? 0 : goneMs, isOpen },
    drivers: drivers.map((driver, index) => ({ ...driver, name: String(index) })),
  }));

/** Drives the plan as a scrutineer would follow it, and gives the drivers' times that it breaks. */
function scrutinise(brief, { stints, stops }) {
  let [nowMs, fuelMs, made] = [0, brief.fuelMs, -1];
  for (const [index, stint] of stints.entries()) {
    expect(stint.startMs).toBeCloseTo(index === 0 ? -brief.seat.goneMs : nowMs, -1);
    expect(stint.endMs - stint.startMs).toBeLessThanOrEqual(brief.limitMs + 5);
    expect(stint.driver).not.toBe(index === 0 ? brief.seat.isOpen && '0' : stints[index - 1].driver);
    for (const inMs of [...stint.fuelStopsMs, stint.endMs]) {
      const spareMs = inMs > nowMs && ++made === stops ? brief.lastLapMs : 0;
      made += Number(inMs <= nowMs);
      expect(inMs - nowMs).toBeGreaterThanOrEqual(-5);
      expect(inMs - nowMs + spareMs).toBeLessThanOrEqual(fuelMs + 5);
      [nowMs, fuelMs] = [inMs + brief.stopMs, brief.tankMs];
    }
  }
  expect([made, stints.at(-1).endMs]).toEqual([stops, expect.closeTo(brief.flagMs, -1)]);
  return brief.drivers.flatMap(({ name, drivenMs, leastMs, mostMs }) => {
    const totalMs =
      drivenMs + sumBy(stints, ({ driver, startMs, endMs }) => (driver === name ? endMs - Math.max(0, startMs) : 0));
    return totalMs <= leastMs - 1000 ? `underLeast ${name}` : totalMs >= mostMs + 1000 ? `overMost ${name}` : [];
  });
}

test('a plan always keeps fuel, the stint limit and the stop, and names each driver’s time that it breaks', async () => {
  const check = (brief) => {
    const plan = planOf(brief);
    expect(plan.problems.filter(isBrokenRule).map(({ kind, driver }) => `${kind} ${driver}`)).toEqual(
      scrutinise(brief, plan),
    );
  };
  await assert(property(briefs(1440, 4), check), { numRuns: 300 });
});

test('no wish makes a plan break a rule, and one that is not kept is named', async () => {
  function check(brief) {
    const plan = planOf(brief);
    if (!planOf({ ...brief, wishes: [] }).problems.some(isBrokenRule))
      expect(plan.problems.filter(isBrokenRule)).toEqual([]);
    for (const { number, driver, startMs, endMs } of plan.stints.slice(1, -1)) {
      const wish = brief.wishes.find((each) => each.number === number) ?? {};
      const isKept = (wish.driver ?? driver) === driver && !(Math.abs(wish.lengthMs - (endMs - startMs)) >= 1000);
      expect(plan.problems.some((problem) => problem.number === number)).toBe(!isKept);
    }
  }
  await assert(property(briefs(720, 4), check), { numRuns: 200 });
});

/** Tries every order of drivers, with a change at each stop. */
function canBeDoneWith(stops, { seat, drivers, flagMs, stopMs, fuelMs, tankMs, limitMs, lastLapMs }) {
  const names = drivers.map(({ name }) => name);
  let orders = names.filter((name) => seat.isOpen !== (name === '0')).map((name) => [name]);
  for (let stop = 0; stop < stops; stop++)
    orders = orders.flatMap((order) => names.flatMap((name) => (name === order.at(-1) ? [] : [[...order, name]])));
  const longestMs = (index) =>
    Math.max(
      0,
      Math.min((index ? tankMs : fuelMs) - (index === stops ? lastLapMs : 0), limitMs - (index ? 0 : seat.goneMs)),
    );
  return orders.some((order) => {
    const ranges = drivers.map(({ name, drivenMs, leastMs, mostMs }) => {
      const own = range(stops + 1).filter((index) => order[index] === name);
      return [
        Math.max(leastMs - drivenMs, minutes(own.filter(Boolean).length)),
        Math.min(mostMs - drivenMs, sumBy(own, longestMs)),
      ];
    });
    const drivingMs = flagMs - stops * stopMs;
    return (
      ranges.every(([low, high]) => low <= high) &&
      sumBy(ranges, ([low]) => low) <= drivingMs &&
      drivingMs <= sumBy(ranges, ([, high]) => high)
    );
  });
}

test('wherever some order of drivers keeps every rule, so does the plan, with no more stops', async () => {
  function check(brief) {
    const fewest = range(7).find((stops) => canBeDoneWith(stops, brief));
    if (fewest === undefined) return;
    const plan = planOf(brief);
    expect(plan.problems).toEqual([]);
    expect(plan.stops).toBeLessThanOrEqual(fewest);
  }
  await assert(property(briefs(480, 0), check), { numRuns: 300 });
});

test('the saving that is advised does skip a stop', async () => {
  function check(brief) {
    const plan = planOf(brief);
    const { share } = savingToSkipStop(brief, plan);
    if (!share) return;
    const saving = { ...brief, fuelMs: brief.fuelMs / (1 - share), tankMs: brief.tankMs / (1 - share) };
    scrutinise(saving, planOf(saving));
    expect(planOf(saving).stops).toBeLessThan(plan.stops);
  }
  await assert(property(briefs(480, 1), check), { numRuns: 100 });
});
