import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { Cancelled } from '../base/errors.ts';
import { loadTiming } from '../timing/laps/stored.ts';
import { lapsOf, lineAt, ovalDrive, replayRows, secondsOf } from '../timing/testing/drives.ts';
import { LIBRARY, listed, timedCar } from '../timing/testing/timedCar.ts';
import { bareTrack } from '../tracks/track.ts';

test('a survey that is put down after every step finds the same layout, laps and delta, only later', () => {
  const layouts = LIBRARY.filter(({ id }) => id.startsWith('us-sonoma'));
  const rows = lapsOf(listed('us-sonoma-raceway-with-7a'), 3).slice(0, -100);
  for (const candidates of [layouts, []]) {
    const [steady, hurried] = [false, true].map((mustPause) =>
      replayRows(rows, undefined, candidates, () => mustPause),
    );
    expect(steady.laps).toHaveLength(2);
    expect(hurried.engine.record()).toEqual(steady.engine.record());
    expect(hurried.shown.at(-1)).toEqual(steady.shown.at(-1));
    const [soonest, later] = [steady, hurried].map(({ shown }) => shown.findIndex(({ lap }) => lap === 2));
    // A listed line ends its lap at once. A loop has to be found first.
    expect(later > soonest).toBe(candidates.length === 0);
  }
});

test('a slow phone finishes its survey with no more samples, and announces the lap that it finds', async () => {
  const clock = testClock();
  let [lostMs, isSlow] = [0, false];
  const slow = { ...clock, monotonicMs: () => clock.monotonicMs() + (lostMs += isSlow ? 2 : 0) };
  const car = await timedCar({ clock: { ...slow, utcMs: () => clock.utcMs() + lostMs } });
  const announced = [];
  car.timing.onLap(({ lap }) => announced.push(lap.number));
  isSlow = true;
  await car.drive(ovalDrive([40, 40]).slice(0, 550));
  await clock.advance(1000);
  expect([secondsOf(car.state().laps), announced]).toEqual([[40], [1]]);
});

test('re-timing shows progress up to its end, and Cancel in its last stage changes nothing', async () => {
  const before = await timedCar();
  await before.drive(ovalDrive(Array(12).fill(40)));
  const { sessionId } = before.state();
  await before.recorder.end();
  const { editor, documents } = await timedCar(before);
  const [timed, moved] = [
    await loadTiming(documents, sessionId),
    bareTrack('line', { startFinish: lineAt(50, 0, 90) }),
  ];

  const cancel = new AbortController();
  const job = { signal: cancel.signal, onProgress: (fraction) => fraction > 0.9 && cancel.abort() };
  await expect(editor.retime(sessionId, moved, job)).rejects.toThrow(Cancelled);
  expect(await loadTiming(documents, sessionId)).toEqual(timed);

  const shown = [0];
  await editor.retime(sessionId, moved, { onProgress: (fraction) => shown.push(fraction) });
  const leaps = shown.slice(1).map((fraction, index) => fraction - shown[index]);
  expect([Math.min(...leaps) >= 0, Math.max(...leaps) < 0.2, shown.at(-1)]).toEqual([true, true, 1]);
});
