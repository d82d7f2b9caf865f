import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldOf, rivalryOf } from './field.ts';
import { runOnShow, takeNews } from './meeting.ts';
import { outlooksOf } from './outlook.ts';
import { createRecordReader } from './records.ts';
import { predictRejoin } from './rejoin.ts';
import { createScoreboard } from './scoreboard.ts';
import { follow, laps, raceOf } from './testing/feeds.ts';
import { meetingOf } from './testing/relays.ts';
import { createTeller } from './word.ts';

const RACE = raceOf({ a: [...laps(3, 20), 90, 20], b: laps(8, 21) }).filter(
  (line, index) => !line.startsWith('$F') || index % 9 === 0,
);
const ODD = [
  '$I,"0","0"',
  '$B,2,"Test"',
  '$B,1,"Race"',
  '$C,1,"A"',
  '$COMP,"a","1",1,"","","",""',
  '$L,"a","P3","PIP"',
  '$H,1,"a",1,"00:00:20.000"',
  '$COR,"a","a",2,"00:00:42.000","+00:00:01.000"',
];

const spoiledLine = fc
  .tuple(
    fc.constantFrom(...RACE, ...ODD),
    fc.nat(50),
    fc.nat(3),
    fc.string({ unit: fc.constantFrom(...'$",:-.059\0é'), maxLength: 3 }),
  )
  .map(([line, at, cut, added]) => line.slice(0, at) + added + line.slice(at + cut));
const feed = fc
  .array(fc.tuple(fc.nat(RACE.length), fc.oneof(spoiledLine, fc.constantFrom(...ODD), fc.constantFrom(...RACE))), {
    size: 'medium',
  })
  .map((extras) => extras.reduce((lines, [at, line]) => lines.toSpliced(at, 0, line), RACE));

test('any damaged feed, cut anywhere, gives passings in order and a rejoin within the field', async () => {
  await fc.assert(
    fc.asyncProperty(feed, fc.integer({ min: 1, max: 300 }), async (lines, pieceBytes) => {
      const scoreboard = createScoreboard();
      const reader = createRecordReader(scoreboard.take);
      const bytes = Buffer.from(`${lines.join('\r\r\n')}\n`);
      for (let at = 0; at < bytes.length; at += pieceBytes) reader.take(bytes.subarray(at, at + pieceBytes));
      expect(scoreboard.scores).toEqual(follow(lines).scores);

      const cars = scoreboard.scores.runs.flatMap((run) => run.entrants.map((entrant) => ({ run, ...entrant })));
      expect(cars.flatMap(({ passings }) => passings).length).toBeGreaterThan(10);
      for (const { run, reg, passings } of cars) {
        const timesMs = passings.map(({ atMs }) => atMs);
        expect(timesMs).toEqual(timesMs.toSorted((a, b) => a - b));
        for (const place of Object.values(predictRejoin(run, reg, 30_000)?.overall ?? {})) {
          expect(place >= 1 && place <= run.entrants.length).toBe(true);
        }
      }
    }),
  );
});

test('the records that were no news can be left out', async () => {
  await fc.assert(
    fc.asyncProperty(feed, async (lines) => {
      const scoreboard = createScoreboard();
      const news = [];
      createRecordReader((record, line) => scoreboard.take(record) && news.push(line)).take(
        Buffer.from(`${lines.join('\n')}\n`),
      );
      expect(follow(news).scores).toEqual(scoreboard.scores);
    }),
  );
});

test('a meeting that is stored at any line goes on alike, and a wall and a car can be told of it', async () => {
  const stored = (value) => JSON.parse(JSON.stringify(value));
  await fc.assert(
    fc.asyncProperty(feed, fc.nat(RACE.length), async (lines, at) => {
      const meeting = meetingOf(lines.slice(at), stored(meetingOf(lines.slice(0, at))));
      expect(stored(meeting)).toEqual(stored(meetingOf(lines)));

      takeNews(meeting, { kind: 'missed', text: lines.join('\n') });
      const run = runOnShow(meeting);
      const rivalries = fieldOf(run).map(({ entrant }) => rivalryOf(run, outlooksOf(run), entrant, run.entrants[0]));
      const shown = [rivalries, createTeller({ id: 'ours', number: 'b' })(meeting, 0)];
      JSON.stringify(shown, (key, value) => (expect(value, key).not.toBeNaN(), value));
    }),
  );
});
