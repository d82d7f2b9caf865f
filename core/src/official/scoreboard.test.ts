import { expect, test } from 'vitest';
import { parseRecord } from './records.ts';
import { createScoreboard } from './scoreboard.ts';
import { gapBetween, standingsOf } from './standings.ts';
import { MOST_ENTRANTS } from './takeRecord.ts';
import { follow, heartbeat, laps, raceOf } from './testing/feeds.ts';

const twoLaps = raceOf({ a: laps(2, 100), b: laps(2, 110) });
const lapsOf = (lines, reg = 'a') =>
  follow(lines)
    .current()
    .entrants.find((each) => each.reg === reg)
    .passings.map((each) => [each.laps, each.lapMs]);
const A_LAPS = [
  [0, undefined],
  [1, 100_000],
  [2, 100_000],
];

test('times may be negative, pass a day, or stand for no value', () => {
  expect(parseRecord('$F,9999,"00:00:00","08:59:12","00:00:-47","      "')).toEqual({
    kind: 'heartbeat',
    dayMs: ((8 * 60 + 59) * 60 + 12) * 1000,
    flag: 'none',
    raceMs: -47_000,
  });
  expect(parseRecord('$G,3,"7x",-2,"25:00:01.500",surplus')).toMatchObject({ laps: -2, totalMs: 90_001_500 });
  expect(parseRecord('$H,3,"7x",0,"00:59:59.999"').timeMs).toBeUndefined();
});

test('a name keeps its commas and markup as text, and loses what would steer a terminal', () => {
  const { name } = parseRecord('$A,"1","1",,"<b>Smith, Jones</b>","\x1b[2J\u202eMiata","",2');
  expect(name).toBe('<b>Smith, Jones</b> [2J Miata');
});

test.each([
  '$J,"9","00:01:50.000","01:5',
  '$J,"9","00:01:50.000","02:1$RMLT,9,16109"',
  '$G,1,"9"',
  '$G,x,"9",1,"00:01:00.000"',
])('the damaged line %s is dropped', (line) => expect(parseRecord(line)).toBeUndefined());

test('a passing that is stated again, a stale row and a time penalty make no lap', () => {
  const noise = [
    '$J,"a","00:01:40.000","00:03:21.150"',
    '$G,1,"a",1,"00:01:41.000"',
    '$G,1,"a",2,"00:03:21.000"',
    '$G,2,"a",2,"00:03:51.000"',
  ];
  expect(lapsOf([...twoLaps, ...noise])).toEqual(A_LAPS);
});

test('a lap with no passing is timed by its standing, but laps that were missed are not', () => {
  const later = ['$G,1,"a",3,"00:05:02.000"', '$G,1,"a",6,"00:10:02.000"'];
  expect(lapsOf([...twoLaps, ...later]).slice(3)).toEqual([
    [3, 101_000],
    [6, undefined],
  ]);
});

test('a reset in mid-race keeps the laps, never shows the grid that is listed first, and removes a car that is not listed', () => {
  const scoreboard = follow([
    ...twoLaps,
    '$I, "00:00:00", "0/0/0000"',
    '$B,1,"Race"',
    '$COMP,"a","44",1,"A","","",""',
    '$G,2,"a",,"00:00:00.000"',
    heartbeat(223),
  ]);
  const shown = () =>
    standingsOf(scoreboard.current()).map(({ entrant }) => [
      entrant.number,
      entrant.standing.laps,
      entrant.passings.length,
    ]);
  expect(shown()).toEqual([
    ['a', 2, 3],
    ['b', 2, 3],
  ]);
  follow(['$G,1,"a",2,"00:03:21.000"', heartbeat(224)], scoreboard);
  expect(shown()).toEqual([['44', 2, 3]]);
});

test('standings that come between a reset and a new run belong to the new run', () => {
  const { runs } = follow([
    ...twoLaps,
    '$I,"12:00:00","1 Jan 27"',
    '$G,1,"c",,"00:00:00.000"',
    heartbeat(0, ''),
    '$B,2,"Next"',
    heartbeat(0, ''),
  ]).scores;
  expect(runs.map((run) => standingsOf(run).map(({ entrant }) => entrant.reg))).toEqual([['a', 'b'], ['c']]);
});

test('a race that is started again keeps the first attempt apart', () => {
  const { runs } = follow([...twoLaps, ...raceOf({ a: [105], b: [106] })]).scores;
  expect(runs.map(({ name, entrants }) => [name, entrants[0].passings.length])).toEqual([
    ['Race', 3],
    ['Race', 2],
  ]);
});

test('the flag is unknown while the feed is down', () => {
  expect(follow([heartbeat(10), heartbeat(11), heartbeat(400, 'Yellow')]).current().flags).toEqual([
    { flag: 'green', fromMs: 10_000 },
    { flag: 'none', fromMs: 11_000 },
    { flag: 'yellow', fromMs: 400_000 },
  ]);
});

test('a gap is taken at the line, with any whole laps', () => {
  const [a, b, c] = follow(raceOf({ a: laps(4, 100), b: laps(3, 110), c: laps(2, 160) })).current().entrants;
  expect([gapBetween(a, b), gapBetween(a, c), gapBetween(b, a)]).toEqual([
    { laps: 0, ms: 31_000 },
    { laps: 1, ms: 22_000 },
    undefined,
  ]);
});

test('scores that were saved in mid-race go on as if they had not been', () => {
  const saved = JSON.stringify(follow(twoLaps.slice(0, 150)).scores);
  expect(follow(twoLaps.slice(150), createScoreboard(JSON.parse(saved))).scores).toEqual(follow(twoLaps).scores);
});

test('a feed cannot list cars without end', () => {
  const lines = Array.from({ length: 2000 }, (_, reg) => `$G,1,"${reg}",1,"00:01:00.000"`);
  expect(follow(lines).current().entrants).toHaveLength(MOST_ENTRANTS);
});
