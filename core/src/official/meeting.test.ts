import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { checkClock } from './clockCheck.ts';
import { fieldOf, rivalryOf } from './field.ts';
import { entrantOf, rivalsOf, runOnShow, takeNews } from './meeting.ts';
import { outlooksOf } from './outlook.ts';
import { clock, heartbeat, laps, raceOf } from './testing/feeds.ts';
import { lapsOf, meetingOf, paddock } from './testing/relays.ts';
import { onTimeline } from './timeline.ts';
import { createTeller, historyAfter, NO_HISTORY } from './word.ts';

const NOON_MS = 12 * 3_600_000;
const OURS = { id: 'car', number: '42' };
const beat = (dayS, raceS, flag) =>
  `$F,9999,"00:00:00","${clock(dayS).slice(0, 8)}","${clock(raceS).slice(0, 8)}","${flag}"`;
const entry = (reg, number, classId = 1) => `$COMP,"${reg}","${number}",${classId},"Team ${number}","","",""`;

describe('the timeline', () => {
  test('runs on through midnight, and through a red flag that halts the official clock', () => {
    const halted = Array.from({ length: 600 }, (_, second) => beat(86_390 + second, 100, 'Red   '));
    const meeting = meetingOf([
      beat(86_389, 99, 'Green '),
      ...halted,
      beat(86_990, 101, 'Green '),
      beat(86_991, 102, 'Green '),
    ]);
    expect(meeting.timeline.flags).toEqual([
      { flag: 'green', fromMs: 86_389_000 },
      { flag: 'red', fromMs: 86_390_000 },
      { flag: 'green', fromMs: 86_990_000 },
    ]);
    const run = runOnShow(meeting);
    expect(onTimeline(run, 50_000)).toBe(86_340_000);
    expect(Math.abs(onTimeline(run, 102_000) - 86_991_000)).toBeLessThan(3000);
  });

  test('goes by the official clock where the time of day stands still, and not back where that is set back', () => {
    expect(meetingOf([beat(0, 10, 'Green '), beat(0, 30, 'Yellow')]).timeline.flags[1].fromMs).toBe(20_000);
    const autumn = meetingOf([beat(7199, 10, 'Green '), beat(3600, 11, 'Green '), beat(3605, 16, 'Yellow')]);
    expect(autumn.timeline.flags[1].fromMs).toBe(7_204_000);
  });
});

describe('two relays', () => {
  const flagAt = (second) => (second >= 400 && second < 520 ? 'Yellow' : 'Green ');
  const RACE = raceOf({ 42: laps(9, 100), 7: [...laps(5, 101), 190, ...laps(2, 101)], 9: laps(8, 104) }, { flagAt });
  const whole = meetingOf(RACE);

  test('one that was cut off fills in what its late stand-in never heard', () => {
    const { meeting, addRelay, play } = paddock();
    const [laptop, phone] = ['laptop', 'phone'].map(addRelay);
    play(RACE, (line, second) => {
      laptop.hear(line);
      if (second > 720) phone.hear(line);
      phone.offer();
      if (second === 800) expect(meeting.timeline.flags.map(({ flag }) => flag)).toEqual(['green', 'none', 'green']);
      if (second < 250 || second > 800) laptop.offer();
    });
    phone.offer();
    expect(meeting.relay.id).toBe('phone');
    expect(meeting.timeline.flags).toEqual([
      { flag: 'green', fromMs: NOON_MS },
      { flag: 'yellow', fromMs: NOON_MS + 400_000 },
      { flag: 'green', fromMs: NOON_MS + 520_000 },
    ]);
    expect(lapsOf(runOnShow(meeting))).toEqual(lapsOf(runOnShow(whole)));
    expect(fieldOf(runOnShow(meeting)).map(({ entrant, stops }) => [entrant.reg, stops.length])).toContainEqual([
      '7',
      1,
    ]);
  });

  test('the next morning’s is heeded, though its time of day is earlier', () => {
    const { meeting, addRelay, play } = paddock();
    const [saturday, sunday] = ['saturday', 'sunday'].map(addRelay);
    play(RACE, (line) => (saturday.hear(line), saturday.offer()));
    play(laps(60, '$F'), () => {});
    play(['$B,2,"Sunday"', beat(8 * 3600, 1, 'Green ')], (line) => (sunday.hear(line), sunday.offer()));
    expect(runOnShow(meeting).name).toBe('Sunday');
    expect(meeting.timeline.nowMs).toBe(32 * 3_600_000);
  });
});

test('our car is the one with its number, unless two have that or the crew says otherwise', () => {
  const meeting = meetingOf([entry('a', '42'), entry('b', '7'), ...raceOf({ a: [100], b: [101], c: [102] })]);
  const ours = () => entrantOf(meeting, runOnShow(meeting), OURS)?.reg;
  const choose = (role, reg, number) =>
    takeNews(meeting, { kind: 'choice', carId: OURS.id, role, entrant: { reg, number } });
  expect(ours()).toBe('a');
  meetingOf([entry('c', '42', 2)], meeting);
  expect(ours()).toBeUndefined();
  choose('ours', 'c', '42');
  choose('rival', 'b', '7');
  expect(ours()).toBe('c');

  meetingOf(['$B,95,"Race"', '$G,1,"a",1,"00:01:41.000"'], meeting);
  expect(runOnShow(meeting).id).toBe(1);
  meetingOf(
    ['$I,"0","0"', '$B,2,"Next"', entry('x', '42'), entry('y', '7'), ...raceOf({ x: [90], y: [91] }).slice(1)],
    meeting,
  );
  expect(ours()).toBe('x');
  expect(rivalsOf(meeting, runOnShow(meeting), OURS).map(({ reg }) => reg)).toEqual(['y']);
});

test('a car is told its place and gaps in class, and of its history only what is new', () => {
  const classes = [entry('1', '1', 2), entry('7', '7'), entry('42', '42'), entry('9', '9')];
  const lines = [...classes, ...raceOf({ 1: laps(4, 99), 7: laps(4, 100), 42: laps(4, 101), 9: laps(4, 104) })];
  const [meeting, wordOf] = [meetingOf(lines.slice(0, lines.indexOf(heartbeat(350)))), createTeller(OURS)];
  const first = wordOf(meeting, 0);
  // The third laps end at 302, 307 and 315 s.
  expect(first.place).toEqual({
    ...{ position: 3, classPosition: 2, laps: 3 },
    ahead: { number: '7', gapMs: 5000, atMs: NOON_MS + 307_000 },
    behind: { number: '9', gapMs: 8000, atMs: NOON_MS + 315_000 },
  });
  expect(JSON.stringify(wordOf(meeting, 0)).length).toBeLessThan(350);
  const later = wordOf(meetingOf(lines.slice(lines.indexOf(heartbeat(350))), meeting), 0);
  expect(later.laps).toMatchObject({ kept: 4, added: [{ laps: 4, timeMs: 101_000, position: 3, classPosition: 2 }] });
  expect([first, later].reduce(historyAfter, NO_HISTORY).laps.map((lap) => lap.laps)).toEqual([0, 1, 2, 3, 4]);
});

test('a practice is ranked by best lap, whoever has done most', () => {
  const bests = ['$H,1,"9",1,"00:01:35.000"', '$H,2,"42",2,"00:01:40.000"'];
  const meeting = meetingOf(['$B,1,"Qualifying"', ...raceOf({ 42: laps(3, 100), 9: [95] }).slice(1), ...bests]);
  expect(fieldOf(runOnShow(meeting)).map(({ entrant, gap }) => [entrant.reg, gap?.ms])).toEqual([
    ['9', undefined],
    ['42', 5000],
  ]);
  const { place, laps: told } = createTeller(OURS)(meeting, 0);
  expect(place).toMatchObject({ classPosition: 2, ahead: { gapMs: 5000 }, behind: null });
  expect(told.added.map(({ position }) => position)).toEqual([null, null, null, null]);
});

test('a rival’s gap has a trend only over racing laps, and it is due after as long as its last stint', () => {
  const field = {
    42: laps(18, 100),
    ahead: [70, ...laps(17, 101)],
    lapped: [...laps(10, 99), 260, ...laps(6, 99)],
    fresh: [...laps(15, 100), 180, 100],
  };
  const run = runOnShow(meetingOf(raceOf(field, { untilS: 1802 })));
  const [ours, ahead, lapped, fresh] = Object.keys(field).map((reg) =>
    run.entrants.find((entrant) => entrant.reg === reg),
  );
  const against = (rival) => rivalryOf(run, outlooksOf(run), rival, ours);
  // At 1,789 s against our 1,801.
  expect(against(ahead)).toMatchObject({
    isAhead: true,
    gap: { laps: 0, ms: 12_000 },
    slowerByMs: 1000,
    trendMs: -1000,
  });
  // Its stop ended at 1,253 s, after a stint of 990.
  expect(against(lapped)).toMatchObject({
    isAhead: false,
    gap: { laps: 1 },
    trendMs: -1000,
    due: { inMs: 441_000, by: 'lastStint' },
  });
  expect(against(fresh)).toMatchObject({ paceMs: 100_000, trendMs: undefined, stops: [{ lap: 16, isByLoops: false }] });
});

test('the official clock checks ours, with or without a time to go', () => {
  const runAt = (toGo) => runOnShow(meetingOf([`$F,9999,"${toGo}","12:10:00","00:10:00","Green "`]));
  const ours = { startMs: 412_000, endMs: 4_012_000 };
  const official = { startMs: 400_000, endMs: 4_000_000 };
  expect(checkClock(runAt('00:50:00'), 1_000_000, ours, null)).toEqual({
    official,
    endsLateByMs: 12_000,
    agrees: false,
  });
  expect(checkClock(runAt('00:00:00'), 1_011_000, ours, null).agrees).toBe(true);
  expect(checkClock(runAt('00:00:00'), 1_000_000, null, 3_600_000)).toMatchObject({ official, agrees: false });
  expect(checkClock(runAt('00:00:00'), 1_000_000, null, null).official).toBeNull();
});

test.skipIf(!hasReferenceData)(
  'every recorded feed comes through a relay that is often cut off, with its last runs in their final order',
  () => {
    const { _rules, ...recordings } = JSON.parse(readFileSync(referencePath('timing-feed', 'expected.json'), 'utf8'));
    for (const [file, expected] of Object.entries(recordings)) {
      const lines = String(gunzipSync(readFileSync(referencePath('timing-feed', file)))).match(/\$.*/g);
      const { meeting, addRelay, play } = paddock();
      const relay = addRelay('laptop');
      play([...lines, lines.findLast((line) => line.startsWith('$F'))], (line, second) => {
        relay.hear(line);
        if (second % 600 === 0) relay.offer();
      });
      relay.offer();
      const { runs } = meeting.scores;
      const orders = runs.map(({ entrants }) =>
        entrants
          .flatMap(({ reg, standing }) => (standing ? `${standing.position} ${reg} ${standing.laps ?? null}` : []))
          .sort(),
      );
      expect(orders, file).toEqual(
        expected.runs
          .slice(-runs.length)
          .map(({ finalOrder }) => finalOrder.map(({ pos, reg, laps }) => `${pos} ${reg} ${laps}`).sort()),
      );
    }
  },
  120_000,
);
