import { chunk } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { sessionAlarms } from '../alarms/alarm.ts';
import { blankRule, rulesPreference } from '../alarms/rule.ts';
import { offerDebriefs } from '../analysis/offer.ts';
import { loadResults } from '../engine/storedRecord.ts';
import { PIT_CHANNELS } from '../race/channels.ts';
import { lengthMs } from '../race/stops/stop.ts';
import { OVAL } from '../race/testing/oval.ts';
import { raceCar } from '../race/testing/raceCar.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { CHANNELS, ovalDrive, valuesOf } from '../timing/testing/drives.ts';
import { ownTracks } from '../tracks/library.ts';

const [MINUTE, HOUR] = [60_000, 3_600_000];
const LAPS = ovalDrive([24, 24.2, 24.5, 24.4]);
// prettier-ignore
const TRUE_LAPS = [[24, true], [24.2, false], [24.5, false], [24.4, false]];
const lapping = (trueMs) => LAPS[trueMs / 100];
const at = (kmh) => () => ({ lat: 0, lon: 0, mps: kmh / 3.6 });

/** A logger that keeps true time, at ten frames a second, and a phone that does not. */
async function onTrack(settings = {}) {
  const logger = { onSinceMs: -10 * MINUTE, fixFromMs: settings.hasGpsTime === false ? Infinity : 0 };
  const track = { car: await raceCar(settings), drive, powerOn, kill, sleep, moveDate };
  const { clock } = track.car;
  await track.car.entries.of(ownTracks).put(OVAL);
  await track.car.timing.chooseTrack(OVAL);

  async function drive(seconds, rowAt) {
    track.car.connection.state.patch({ phase: 'connected' });
    for (let frame = 0; frame < 10 * seconds; frame++) {
      const trueMs = clock.trueMs();
      const clocks = { tMs: trueMs - logger.onSinceMs, utcMs: trueMs >= logger.fixFromMs ? 1.7e12 + trueMs : 0 };
      track.car.send(CHANNELS, valuesOf({ ...rowAt(trueMs), ...clocks }));
      await clock.advance(100);
    }
    await track.car.recorder.flush();
    expect(track.car.faults.recent.get()).toEqual([]);
  }

  function powerOn({ agoMs = 2000, fixInMs = 0 } = {}) {
    Object.assign(logger, { onSinceMs: clock.trueMs() - agoMs, fixFromMs: clock.trueMs() + fixInMs });
  }

  function moveDate(byMs) {
    clock.setUtc(clock.utcMs() + byMs);
  }

  async function kill(forMs, dateMovedMs = 0) {
    await track.car.stop();
    await clock.advance(forMs);
    moveDate(dateMovedMs);
    track.car = await raceCar({ sql: track.car.sql, clock });
  }

  function sleep(forMs, dateMovedMs = 0) {
    track.car.connection.state.patch({ phase: 'searching' });
    moveDate(dateMovedMs);
    clock.sleep(forMs);
  }

  return track;
}

const lapsOf = (laps) => laps.map(({ timeMs, tags, isBest }) => [Math.round(timeMs / 10) / 100, ...tags, isBest]);
const stopsOf = (stops) => stops.map((stop) => [Math.round(lengthMs(stop) / 1000), stop.accuracy]);
const raceSeconds = ({ car }) => Math.round(car.pitGauge('race') / 1000);
const sessionCount = async ({ car }) => (await car.sessions.list()).length;

describe('across a restart of the app', () => {
  /** Frames stop for 4.9 s, in the third lap. */
  async function killedInLapThree(dateMovedMs, settings, meanwhile = (_track) => {}) {
    const track = await onTrack(settings);
    await track.drive(60, lapping);
    await track.kill(3800, dateMovedMs);
    await track.car.clock.advance(1000);
    meanwhile(track);
    await track.drive(36, lapping);
    return track;
  }

  test.for([-3000, 3000, -HOUR, HOUR])('the logger’s clock outvotes a date that moved by %i ms', async (movedMs) => {
    const track = await killedInLapThree(movedMs);
    expect([lapsOf(track.car.state().laps), await sessionCount(track)]).toEqual([TRUE_LAPS, 1]);
  });

  test.for([-3000, -HOUR])('it needs no GPS time to outvote one that moved by %i ms', async (movedMs) => {
    const { car } = await killedInLapThree(movedMs, { hasGpsTime: false });
    expect(lapsOf(car.state().laps)).toEqual(TRUE_LAPS);
  });

  test.for([-3000, HOUR])('with the logger restarted too, GPS time outvotes a move of %i ms', async (movedMs) => {
    const { car } = await killedInLapThree(movedMs, {}, (track) => track.powerOn());
    expect(lapsOf(car.state().laps)).toEqual(TRUE_LAPS);
  });

  test('a lap that only the date could time is tagged and is no best, however often it is timed again', async () => {
    const track = await killedInLapThree(-500, {}, ({ powerOn }) => powerOn({ fixInMs: Infinity }));
    const tagged = TRUE_LAPS.with(2, [expect.closeTo(24, 0), 'estimated', false]);
    expect(lapsOf(track.car.state().laps)).toEqual(tagged);

    await track.kill(0);
    await track.drive(1, lapping);
    const [{ car }, id] = [track, track.car.sessionId()];
    expect(lapsOf(car.state().laps)).toEqual(tagged);
    await car.recorder.end();
    await track.kill(0);
    await track.car.editor.retime(id, OVAL);
    expect(lapsOf((await loadResults(car, id)).laps)).toEqual(tagged);
  });

  test('it is tagged even if the date was right, since nothing says so', async () => {
    const { car } = await killedInLapThree(0, {}, ({ powerOn }) => powerOn({ fixInMs: Infinity }));
    expect(car.state().laps.map(({ tags }) => tags)).toEqual([[], [], ['estimated'], []]);
  });

  test('no alarm is raised by an hour that the logger then says did not pass', async () => {
    const track = await onTrack({ race: { stintLimitMin: 30 } });
    const rule = { ...blankRule(PIT_CHANNELS.stintLeft), low: { warn: null, alarm: MINUTE }, isSpoken: true };
    await track.car.preferences.set(rulesPreference, [rule]);
    await track.drive(5, at(100));
    await track.kill(3000, HOUR);
    await track.car.clock.advance(2000);
    await track.drive(5, at(100));
    expect([track.car.alarms.state.get().raised, track.car.spoken]).toEqual([[], []]);
  });

  test('a session that the date says is over ends soon, if no logger says otherwise', async () => {
    const track = await onTrack();
    await track.drive(5, at(100));
    await track.kill(2 * HOUR);
    await track.car.clock.advance(MINUTE);
    expect(await track.car.sessions.list()).toMatchObject([{ status: 'complete' }]);
  });

  test('a race that is started meanwhile gets a session of its own, and its clock stays put', async () => {
    const track = await onTrack();
    await track.drive(5, at(100));
    await track.kill(5000, HOUR);
    const startMs = track.car.feed.nowMs();
    await track.car.race.setRaceClock({ startMs, endMs: startMs + HOUR });
    await track.drive(30, at(100));
    expect([await sessionCount(track), raceSeconds(track)]).toEqual([2, expect.toBeOneOf([29, 30])]);
  });
});

describe.for(['kill', 'sleep'])('through a %s in a pit stop', (away) => {
  /** The car stands for 340 s, of which the app misses 300. */
  async function stopped(dateMovedMs, loggerRestart) {
    const track = await onTrack();
    await track.car.race.setRaceClock({ startMs: 0, endMs: 8 * HOUR });
    await track.drive(20, at(100));
    await track.drive(20, at(0));
    await track[away](5 * MINUTE - 1000, dateMovedMs);
    await track.car.clock.advance(1000);
    if (loggerRestart) track.powerOn(loggerRestart);
    await track.drive(20, at(0));
    await track.drive(20, at(100));
    const { stops, isClockGuessed } = track.car.status();
    return [...stopsOf(stops).flat(), raceSeconds(track), isClockGuessed];
  }

  test.for([
    ['the logger’s clock', 0],
    ['the logger’s clock, against a date an hour on', HOUR],
    ['the logger’s clock, against a date an hour back', -HOUR],
    ['GPS time, against a date an hour on', HOUR, {}],
    ['the date, which GPS time later bears out', 0, { fixInMs: 10_000 }],
  ])('time is kept exactly by %s', async ([, dateMovedMs, loggerRestart]) => {
    expect(await stopped(dateMovedMs, loggerRestart)).toEqual([340, 'exact', 380, false]);
  });

  test.for([
    ['nothing bears the date out', 0, Infinity, 0],
    ['GPS time later shows it a minute slow, which is made up', -MINUTE, 10_000, 0],
    ['GPS time later shows it a minute fast', MINUTE, 10_000, 60],
  ])('the doubt shows if %s', async ([, dateMovedMs, fixInMs, errorS]) => {
    expect(await stopped(dateMovedMs, { fixInMs })).toEqual([340 + errorS, 'about', 380 + errorS, true]);
  });

  test('with the logger still off, the clocks go by the date and say so', async () => {
    const track = await onTrack({ rules: { targetStopS: 400 } });
    await track.drive(20, at(100));
    await track.drive(20, at(0));
    await track[away](5 * MINUTE);
    await track.car.clock.advance(500);
    expect(track.car.pitGauge('leaveIn')).toBe(80_000);
    await track.car.race.endStop();
    expect(stopsOf(track.car.status().stops)).toEqual([[expect.toBeOneOf([320, 321]), 'about']]);
  });

  test.for([
    ['stayed on', undefined],
    ['has just been switched on', { fixInMs: Infinity }],
    ['has been on again for longer than before', { agoMs: 15 * MINUTE }],
  ])('two hours part two sessions, if the logger %s', async ([, loggerRestart]) => {
    const track = await onTrack();
    await track.drive(5, at(100));
    await track[away](2 * HOUR);
    if (loggerRestart) track.powerOn(loggerRestart);
    await track.drive(5, at(100));
    const [later, earlier] = await track.car.sessions.list();
    expect(later.startMs - earlier?.endMs).toBeCloseTo(2 * HOUR, -3);
  });
});

test.for([
  ['the logger’s clock', undefined],
  ['GPS time', {}],
  ['the date', { fixInMs: Infinity }],
])('frames that waited through a sleep hide none of it from %s', async ([, loggerRestart]) => {
  const track = await onTrack();
  const { car } = track;
  await track.drive(5, at(100));
  car.clock.sleep(20 * MINUTE, 5 * MINUTE);
  for (const trueMs of [5000, 5100])
    car.send(CHANNELS, valuesOf({ ...at(100)(), tMs: 10 * MINUTE + trueMs, utcMs: 1.7e12 + trueMs }));
  car.connection.state.patch({ phase: 'searching' });
  await car.clock.advance(5100);
  if (loggerRestart) track.powerOn(loggerRestart);
  await track.drive(5, at(100));
  expect(await car.documents.of(sessionGaps, car.sessionId()).all()).toMatchObject([
    { fromMs: 5100, toMs: 20 * MINUTE + 10_100 },
  ]);
});

describe('on waking to a date that is an hour ahead, until the logger is heard', () => {
  async function woken(track) {
    track.sleep(12_000, HOUR);
    await track.car.clock.advance(2000);
    expect(track.car.feed.nowMs()).toBeGreaterThan(HOUR);
  }

  test('the driver is not told to leave the pits', async () => {
    const track = await onTrack({ rules: { targetStopS: 60 } });
    await track.drive(20, at(100));
    await track.drive(10, at(0));
    await woken(track);
    await track.drive(50, at(0));
    expect(track.car.spoken).toEqual(['Thirty seconds', 'Ten seconds', 'Leave now']);
  });

  test('an alarm whose rule is removed does not gain that hour', async () => {
    const track = await onTrack();
    const { preferences, documents } = track.car;
    const speed = CHANNELS.find(({ name }) => name === 'Speed');
    await preferences.set(rulesPreference, [{ ...blankRule(speed), high: { warn: null, alarm: 10 } }]);
    await track.drive(5, at(100));
    await woken(track);
    await preferences.set(rulesPreference, []);
    await track.drive(5, at(100));
    const [{ endMs }] = await documents.of(sessionAlarms, track.car.sessionId()).all();
    expect(endMs).toBeLessThanOrEqual(10_000);
  });

  test('the offer of a debrief does not use up the laps of the hour to come', async () => {
    const track = await onTrack();
    const offered = [];
    offerDebriefs(track.car, (lap) => lap && offered.push(lap.number));
    await track.drive(55, lapping);
    const parked = () => ({ ...lapping(55_000), mps: 0 });
    await track.drive(4, parked);
    await woken(track);
    await track.drive(45, (trueMs) => lapping(trueMs - 18_000));
    await track.drive(15, () => ({ ...lapping(100_000), mps: 0 }));
    expect(offered).toHaveLength(2);
  });
});

test('a phone that dozes between bursts of frames times its laps, and casts no doubt on them later', async () => {
  const { car } = await onTrack();
  for (const burst of chunk(LAPS, 10)) {
    car.clock.sleep(1000, 200);
    for (const row of burst) car.send(CHANNELS, valuesOf(row));
  }
  car.connection.state.patch({ phase: 'searching' });
  await car.clock.advance(10_000);
  expect(lapsOf(car.state().laps)).toEqual(TRUE_LAPS);
});

test('a date that is set an hour on while the app runs moves no clock', async () => {
  const track = await onTrack({ rules: { targetStopS: 300 } });
  await track.drive(10, at(100));
  track.moveDate(HOUR);
  await track.drive(10, at(100));
  await track.drive(20, at(0));
  track.car.connection.state.patch({ phase: 'searching' });
  await track.car.clock.advance(30_000);
  track.moveDate(HOUR);
  await track.car.clock.advance(30_000);
  track.powerOn({ fixInMs: 5000 });
  await track.drive(20, at(0));
  await track.drive(5, at(100));
  expect([stopsOf(track.car.status().stops), track.car.spoken]).toEqual([[[100, 'exact']], []]);
});

test.for([
  ['no values', CHANNELS.map(() => NaN)],
  ['no clock', CHANNELS.map(({ name }) => (name === 'GPSQual' ? 2 : NaN))],
])('frames with %s, at the head of a burst, add nothing to a lap', async ([, odd]) => {
  const { car } = await onTrack();
  for (const [index, row] of LAPS.entries()) {
    if (index % 10 === 0) await car.clock.advance(1000);
    if (index === 600 || index === 610) car.send(CHANNELS, odd);
    car.send(CHANNELS, valuesOf(row));
  }
  expect(lapsOf(car.state().laps)[2]).toEqual([24.5, false]);
});
