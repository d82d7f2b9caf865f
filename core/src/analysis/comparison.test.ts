import { describe, expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { lineAt } from '../timing/testing/drives.ts';
import { axisOf, plottedOf } from './chart/strips.ts';
import { chosenChannels, rememberedAfter, stripChannels } from './choices.ts';
import { readOverlays, wholeSession } from './comparison.ts';
import { readGrip } from './grip.ts';
import { usualPicks, withLap } from './picks.ts';
import { valueAt } from './series.ts';
import { wholeOf } from './stretch.ts';
import { opened } from './testing/opened.ts';
import { ovalLog, SIDEWAYS } from './testing/ovalLog.ts';

async function stripsFor(reader, comparison, name) {
  const wanted = (await reader.channels(comparison.stretches[0].sessionId)).filter((each) => each.name === name);
  return plottedOf(
    comparison,
    await readOverlays(reader, comparison.stretches, wanted),
    'distance',
    UNIT_SYSTEMS.metric,
  );
}

describe('laps of two sessions', () => {
  test('line up by position, whatever their names and units for speed', async () => {
    const mine = await opened(ovalLog([[{ apexMps: 10 }]]));
    const columns = { '"GPS_Speed"|"mph"': ({ mps }) => (mps / 0.44704).toFixed(2) };
    const theirs = await opened(ovalLog([[]], { columns }), mine);
    const [delta, speed] = await stripsFor(mine.reader, await mine.compare(mine.laps[0], theirs.laps[0]), 'Speed');
    const speedsAt = (alongM) => speed.lines.map((line) => Math.round(valueAt(line, alongM)));
    expect([delta.label, speed.units]).toEqual(['Delta', 'km/h']);
    expect([380, 750, 1140].map(speedsAt)).toEqual([
      [36, 72],
      [144, 144],
      [72, 72],
    ]);
  });

  test.each([
    ['they follow different layouts', { radiusM: 70 }, lineAt(0, 0, 90)],
    ['their start lines are in different places', {}, lineAt(100, 100, 270)],
    ['their start lines are in different places', {}, lineAt(50, 0, 90)],
  ])('are refused where %s', async (reason, options, startFinish) => {
    const mine = await opened(ovalLog([[]]));
    const theirs = await opened(ovalLog([[], []], options), { storage: mine.storage, lines: { startFinish } });
    await expect(mine.compare(mine.laps[0], theirs.laps[0])).rejects.toThrow(reason);
  });
});

test('a session with no laps or GPS opens whole against time, and its gap stays a gap', async () => {
  const rows = [0, 100, 200, 300, 5300, 5400].map((tMs) => `${tMs},0.0,0.0,${1000 + tMs}`);
  const header = ['Interval"|"ms', 'Latitude"|"', 'Longitude"|"', 'RPM"|"'].map((name) => `"${name}"|0|0|10`);
  const { reader, session } = await opened([header, ...rows].join('\n'));
  const whole = await wholeSession(reader, wholeOf(session));
  const [rpm] = await stripsFor(reader, whole, 'RPM');
  expect(whole.lines).toEqual([]);
  expect(axisOf(whole, 'distance')).toMatchObject({ kind: 'time', length: 5400 });
  expect([0, 150, 2000, 5400].map((atMs) => valueAt(rpm.lines[0], atMs))).toEqual([1000, 1150, NaN, 6400]);
});

test('the g-g diagram is the right way up for a logger mounted sideways', async () => {
  const { laps, reader } = await opened(ovalLog([[]], { columns: SIDEWAYS }));
  const [across, up] = (await readGrip(reader, laps[0])).grip;
  // Braking at 8 m/s², then turning left at 20 m/s on a radius of 50 m.
  expect([valueAt(up, 7000), valueAt(across, 12_000)]).toEqual(Array(2).fill(expect.closeTo(-8 / 9.81, 1)));
});

test('the g-g diagram comes from GPS where the accelerometer does not follow the car', async () => {
  const { laps, reader, compare } = await opened(
    ovalLog([[]], { columns: { ...SIDEWAYS, '"AccelY"|"m/s2"': () => 1 } }),
  );
  const { source, grip } = await readGrip(reader, laps[0], (await compare(laps[0])).aligned[0].fixes);
  const g = expect.closeTo(-8 / 9.81, 1);
  expect([source, valueAt(grip[1], 7000), valueAt(grip[0], 12_000)]).toEqual(['gps', g, g]);
});

test("another maker's lateral g is not drawn over an axis that may point anywhere", async () => {
  const mine = await opened(ovalLog([[]], { columns: SIDEWAYS }));
  const theirs = await opened(ovalLog([[]], { columns: { '"LatAcc"|"g"': () => 1 } }), mine);
  const [, strip] = await stripsFor(mine.reader, await mine.compare(mine.laps[0], theirs.laps[0]), 'AccelY');
  expect(strip.lines.map(Boolean)).toEqual([true, false]);
});

test('a lap is held against the best until a reference is picked by hand', async () => {
  const { laps } = await opened(ovalLog([30, 0, 10, 20].map((powerLateM) => [{ powerLateM }])));
  const numbersOf = (picks) => picks.laps.map(({ number }) => number);
  const best = usualPicks(laps[1], laps);
  expect([numbersOf(best), best.usesBestPasses]).toEqual([[2, 3], true]);
  const first = withLap(best, 0, laps[0], laps);
  expect([numbersOf(first), first.usesBestPasses]).toEqual([[1, 2], false]);
  const byHand = withLap(first, 1, laps[3], laps);
  expect(numbersOf(withLap(byHand, 0, laps[2], laps))).toEqual([3, 4]);
  expect(numbersOf(withLap(byHand, 0, laps[3], laps))).toEqual([4, 1]);
  expect(numbersOf(withLap(byHand, 2, laps[3], laps))).toEqual([1, 4]);
});

test("remembered channels outlast a visit to a friend's log that lacks them", () => {
  const theirs = ['Time', 'GPS_Speed', 'Lambda'].map((name) => channel(name));
  const namesOf = (channels, remembered) => chosenChannels(channels, remembered, stripChannels).map(({ name }) => name);
  expect(namesOf(theirs, ['Speed', 'OilPress'])).toEqual(['GPS_Speed']);
  const remembered = rememberedAfter(['GPS_Speed', 'Lambda'], theirs, ['Speed', 'OilPress']);
  expect(namesOf([channel('OilPress'), channel('Speed'), channel('RPM')], remembered)).toEqual(['Speed', 'OilPress']);
});
