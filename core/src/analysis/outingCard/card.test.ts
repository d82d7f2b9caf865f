import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { logbook } from '../../season/testing/logbook.ts';
import { readOutingCard } from './card.ts';
import { describeVital, unusualVitals } from './unusualVitals.ts';

async function secondsOn(book, session, number) {
  const { best, last, beatenMs } = await readOutingCard(book, session.id, number);
  return [best?.timeMs, last?.timeMs, beatenMs].map((ms) => ms && Math.round(ms / 1000));
}

test('a card has the best lap, the last outing’s, and the personal best that it beat', async () => {
  const book = await logbook();
  const first = await book.addDay(1, [
    [64, 62],
    [63, 65],
  ]);
  const second = await book.addDay(8, [
    [66, 64],
    [61, 62],
  ]);
  await book.addDay(15, [[55]]);
  expect(await secondsOn(book, first, 1)).toEqual([62, undefined, undefined]);
  expect(await secondsOn(book, first, 2)).toEqual([63, 62, undefined]);
  expect(await secondsOn(book, second, 1)).toEqual([64, 63, undefined]);
  expect(await secondsOn(book, second, 2)).toEqual([61, 64, 62]);
});

test('it is held against no other car, driver or conditions, nor a friend', async () => {
  const book = await logbook();
  await book.addDay(1, [[65]]);
  await book.addDay(2, [[55]], { whose: 'someoneElses' });
  await book.addDay(3, [[56]], { carId: await book.garage.add('Kart') });
  await book.addDay(4, [[80]], { conditions: 'wet' });
  const today = await book.addDay(5, [[57], [63]]);
  await book.editor.editLap(today.id, (await readOutingCard(book, today.id, 1)).best, { driver: 'Instructor' });
  expect(await secondsOn(book, today, 2)).toEqual([63, 65, 65]);
});

test('a faster lap with no date leaves no personal best to claim, and someone else has none', async () => {
  const book = await logbook();
  await book.addDay(20, [[60]], { hasDate: false });
  expect(await secondsOn(book, await book.addDay(1, [[65], [63]]), 2)).toEqual([63, 65, undefined]);
  expect(await secondsOn(book, await book.addDay(2, [[58], [57]], { whose: 'someoneElses' }), 2)).toEqual([
    57,
    58,
    undefined,
  ]);
});

test('a hot engine is told from the car’s earlier outings, with no samples read', async () => {
  const book = await logbook();
  const coolant = (degrees) => ({ sensors: [['Coolant', 'C', ({ tMs }) => degrees + Math.sin(tMs / 20_000)]] });
  const laps = Array(5).fill(60);
  await book.addDay(1, [laps, laps], coolant(92));
  const usual = await book.addDay(2, [laps, laps], coolant(95));
  const hot = await book.addDay(3, [laps], coolant(107));
  await book.sql.run('DELETE FROM chunks');
  expect((await readOutingCard(book, usual.id, 2)).unusual).toEqual([]);
  expect(
    (await readOutingCard(book, hot.id, 1)).unusual.map((vital) => describeVital(vital, UNIT_SYSTEMS.metric)),
  ).toEqual([{ title: 'Coolant reached 108 °C', detail: 'At most 96 °C in the 4 outings before' }]);
});

describe('a vital', () => {
  const coolant = (high, more = {}) => ({
    vitals: { coolant: { sensor: 'Coolant C', readings: 600, low: 70, mean: 80, high, ...more } },
  });
  const thrice = (outing) => [outing, outing, outing];

  test.for([
    ['there are only two outings to go by', [coolant(90), coolant(90)]],
    ['earlier outings differ by as much among themselves', [coolant(85), coolant(101), coolant(93)]],
    ['it is only a little beyond them', thrice(coolant(105))],
    ['they had another sensor', thrice(coolant(90, { sensor: 'ECT F' }))],
    ['they were too short to warm the car', thrice(coolant(90, { readings: 100 }))],
    ['their sensor never moved', thrice(coolant(70))],
  ])('is not called unusual where %s', ([, earlier]) => expect(unusualVitals(coolant(110), earlier)).toEqual([]));

  test('that is low is told too: oil pressure, and a battery that is not being charged', () => {
    const outing = (kPa, volts) => ({
      vitals: {
        oilPressure: { sensor: 'OilPress psi', readings: 600, low: kPa, mean: 400, high: 500 },
        battery: { sensor: 'Battery V', readings: 600, low: 12, mean: volts, high: 14.4 },
      },
    });
    const found = unusualVitals(
      outing(138, 12.3),
      range(4).map((index) => outing(276 + index, 14)),
    );
    expect(found.map((vital) => describeVital(vital, UNIT_SYSTEMS.imperial).title)).toEqual([
      'Oil pressure fell to 20 psi',
      'Battery averaged 12.3 V',
    ]);
  });
});
