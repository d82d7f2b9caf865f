import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOISY } from '../../../../dev/src/simulate.mjs';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';
import { FIELD, OVAL_LINES, ovalDrive, ovalLap, replayRows, simulated, timeRows } from '../testing/drives.ts';
import { timedCar } from '../testing/timedCar.ts';

/** 1.3 km at this speed, with a chicane on the back straight. One of 15 m adds 6 m, and is taken at 20 m/s. */
function lapWith({ chicaneM = 15, mps = 30, throughMps = chicaneM ? 20 : mps } = {}) {
  const chicane = range(21).map((step) => [
    50 - 5 * step,
    160 + chicaneM * Math.sin((Math.PI * step) / 20) ** 2,
    step ? throughMps : mps,
  ]);
  return ovalLap(40)
    .map(([x, y]) => [x, y, mps])
    .toSpliced(31, 0, ...chicane);
}

const [HONEST, FASTEST, MISSED] = [lapWith(), lapWith({ mps: 30.5 }), lapWith({ chicaneM: 0 })];
const RAN_WIDE = lapWith({ chicaneM: 35, throughMps: 12 });
const verdictsOf = ({ laps }) => laps.map(({ tags, isBest }) => (isBest ? 'best' : tags.join()));
const verdictsOn = async (laps, { hz = 10, ...options } = {}) =>
  verdictsOf(await timeRows(ovalDrive(laps, { hz }), options.chosen ? options : { lines: OVAL_LINES }));

test.each([1, 10, 25])(
  'at %i Hz, a missed chicane that saves 0.5% of the lap is cut, first, last or between',
  async (hz) => {
    expect(await verdictsOn([MISSED, HONEST, FASTEST], { hz })).toEqual(['cut', '', 'best']);
    expect(await verdictsOn([HONEST, MISSED, FASTEST, HONEST, MISSED], { hz })).toEqual(['', 'cut', 'best', '', 'cut']);
  },
);

test('it never becomes the reference', () => {
  const { shown, laps } = replayRows(ovalDrive([HONEST, FASTEST, MISSED, HONEST]), OVAL_LINES);
  const referencesMs = shown.filter(({ lap }) => lap === 4).map(({ predictedMs, deltaMs }) => predictedMs - deltaMs);
  expect(Math.min(...referencesMs)).toBeCloseTo(laps[1].timeMs, -1);
});

test('laps that ran wide do not make the others cut', async () => {
  expect(await verdictsOn([RAN_WIDE, FASTEST])).toEqual(['', 'best']);
  expect(await verdictsOn([RAN_WIDE, HONEST, RAN_WIDE, FASTEST, HONEST])).toEqual(['', '', '', 'best', '']);
});

test('of only two laps, the map tells which one left the road', async () => {
  const outline = [[0, 0], ...HONEST].map(([x, y]) => FIELD.toLatLon({ x, y }));
  const chosen = { ...bareTrack('line', OVAL_LINES), outline, sources: ['osm'] };
  expect(await verdictsOn([HONEST, MISSED], { chosen })).toEqual(['best', 'cut']);
  expect(await verdictsOn([RAN_WIDE, HONEST], { chosen })).toEqual(['', 'best']);
});

test('going straight on and giving the time back is no gain', async () => {
  expect(await verdictsOn([HONEST, lapWith({ chicaneM: 0, throughMps: 15 }), FASTEST])).toEqual(['', '', 'best']);
});

test('the first whole lap after a restart is held against those before it', async () => {
  const rows = ovalDrive([...Array(7).fill(HONEST), MISSED], { hz: 5 });
  const before = await timedCar();
  await before.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval' });
  await before.drive(rows.slice(0, -300));
  before.feed.stop();
  const car = await timedCar(before);
  await car.drive(rows.slice(-300));
  expect(car.state().laps.at(-1)).toMatchObject({ number: 8, tags: ['cut'] });
});

test.each([NOISY, { hz: 1, driftM: 2.5, wobbleM: 1, speedMps: 0.4 }, { driftM: 8, driftS: 20 }])(
  'poor GPS alone cuts no lap: %o',
  async (receiver) => {
    for (const seed of [1, 2, 3]) {
      const { rows, lines } = simulated({ seed, laps: 8, hz: 5, ...receiver });
      const { laps } = await timeRows(rows, { lines });
      expect(laps.map(({ tags }) => tags.includes('cut'))).toEqual(Array(8).fill(false));
    }
  },
);
