import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fillUp } from '../../../test/support/fillUp.ts';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { mathChannelsPreference } from './mathChannel.ts';

const MINUTE_MS = 60_000;
const CHANNELS = [channel('Flow'), channel('Slow')];
const math = (name, formula) => ({ id: name, name, formula, inputUnits: [], units: '', precision: 1 });

/** Three hours at 2 Hz. Flow is 1 and 3 by turns, so it adds up to 2 each second. */
async function storedRace(definitions, isSilent = () => false) {
  const car = await testCar();
  await car.preferences.set(mathChannelsPreference, definitions);
  const { id } = await car.sessions.create({ source: 'imported', status: 'complete', startMs: 0, startedUtcMs: 0 });
  const tMs = Float64Array.from(range(0, 180 * MINUTE_MS, 500).filter((atMs) => !isSilent(atMs)));
  const columns = [
    tMs.map((atMs) => (atMs % 1000 ? 3 : 1)),
    tMs.map((atMs) => (atMs % 2000 === 1500 ? atMs % 7 : NaN)),
  ];
  await car.sessions.append(id, { channels: CHANNELS, tMs, columns });
  return reading(car, id);
}

function reading(car, id) {
  const counts = { rows: 0 };
  const { asSent } = car.sessions;
  const { blocks } = asSent;
  asSent.blocks = async function* (...asked) {
    for await (const block of blocks(...asked)) yield ((counts.rows += block.tMs.length), block);
  };
  async function minuteOf(name, minute) {
    const span = { fromMs: minute * MINUTE_MS, toMs: (minute + 1) * MINUTE_MS };
    return (await car.math.reader.traces(id, [name], span))[0];
  }
  return { ...car, id, counts, minuteOf };
}

test('twenty late laps of an integral go through the session once, and never again, even after a restart', async () => {
  const race = await storedRace([math('Used', 'integral(Flow)')]);
  const page = await Promise.all(range(155, 175).map((minute) => race.minuteOf('Used', minute)));
  expect(page.map(({ values }) => values[0])).toEqual(range(155, 175).map((minute) => 120 * minute));
  expect(race.counts.rows).toBeLessThan(1.5 * 120 * 180);

  const again = reading(await testCar(race), race.id);
  expect((await again.minuteOf('Used', 170.5)).values[0]).toBe(120 * 170.5);
  expect(again.counts.rows).toBeLessThan(3 * 120);
});

test.each([
  'integral(Flow * Slow)',
  'integral(smooth(integral(Flow - Slow), 45))',
  'derivative(integral(Inner, Slow = 9)) + smooth(Slow, 60)',
])('%s is the same in any minute read alone as in the whole session', async (formula) => {
  const isSilent = (atMs) => atMs > 20.5 * MINUTE_MS && atMs < 31.5 * MINUTE_MS;
  const race = await storedRace([math('Out', formula), math('Inner', 'smooth(Slow, 20)')], isSilent);
  const [whole] = await race.math.reader.traces(race.id, ['Out']);
  for (const minute of [31, 90.25, 3, 179]) {
    const { tMs, values } = await race.minuteOf('Out', minute);
    const first = whole.tMs.indexOf(tMs[0]);
    expect(values.length).toBeGreaterThan(10);
    expect(values).toEqual(whole.values.slice(first, first + values.length));
  }
});

test('totals are worked out afresh when the formula or its input changes', async () => {
  const { minuteOf, preferences } = await storedRace([math('Used', 'integral(Inner)'), math('Inner', 'Flow')]);
  const totalAtAnHour = async () => (await minuteOf('Used', 60)).values[0];
  expect(await totalAtAnHour()).toBe(7200);
  await preferences.set(mathChannelsPreference, [math('Used', 'integral(Inner)'), math('Inner', 'Flow * 2')]);
  expect(await totalAtAnHour()).toBe(14_400);
  await preferences.set(correctionsPreference, [{ name: 'Flow', units: '', isFlipped: true }]);
  expect(await totalAtAnHour()).toBe(-14_400);
});

test('a disk that takes no writes still gives the right total', async () => {
  const { minuteOf, database } = await storedRace([math('Used', 'integral(Flow)')]);
  await fillUp(database);
  expect((await minuteOf('Used', 60)).values[0]).toBe(7200);
});
