import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createFixFramer, withSpeed } from './frames.ts';

const FIX = { lat: 45, lon: 7, speedMps: 10, headingDeg: null, altitudeM: 200, accuracyM: 4 };

/** A fix a second, which arrives 400 and 700 ms late in turn. Both errors are functions of the true time. */
function framed({ dateOut = (_ms) => 0, stampOut = dateOut }) {
  let nowMs = 0;
  const frameOf = createFixFramer({ monotonicMs: () => nowMs, utcMs: () => nowMs + dateOut(nowMs) });
  const frames = range(0, 20_000, 1000).flatMap((ms) => {
    nowMs = ms + (ms % 2000 ? 700 : 400);
    return frameOf({ ...FIX, stampMs: ms + stampOut(ms) }) ?? [];
  });
  return {
    count: frames.length,
    stepsMs: uniq(frames.slice(1).map(({ clockMs }, before) => clockMs - frames[before].clockMs)),
    lagsMs: frames.slice(-2).map(({ lagMs }) => lagMs),
  };
}

test('stamps by the phone’s date tell how late each fix is, however wrong that date', () => {
  expect(framed({ dateOut: () => 90_000 })).toEqual({ count: 20, stepsMs: [1000], lagsMs: [400, 700] });
});

test('satellite stamps under a wrong date keep their spacing, and are not taken to be a minute late', () => {
  const { stepsMs, lagsMs } = framed({ dateOut: () => 60_000, stampOut: () => 0 });
  expect([stepsMs, lagsMs]).toEqual([[1000], [300, 600]]);
});

test.each([5000, -5000])(
  'a date that is set by %d ms in mid-lap moves nothing, whichever the stamps follow',
  (byMs) => {
    const dateOut = (ms) => (ms >= 9900 ? byMs : 0);
    expect([framed({ dateOut }).stepsMs, framed({ dateOut, stampOut: () => 0 }).stepsMs]).toEqual([[1000], [1000]]);
  },
);

test('a first fix that the phone had kept from an hour ago is left out', () => {
  expect(framed({ stampOut: (ms) => (ms === 0 ? -3_600_000 : 0) })).toMatchObject({ count: 19, stepsMs: [1000] });
});

test('a fix that the next one has overtaken is left out, and does not set the clock back', () => {
  let nowMs = 0;
  const frameOf = createFixFramer({ monotonicMs: () => nowMs, utcMs: () => nowMs });
  const frames = [0, 1000, 3000, 2000, 4000].flatMap((stampMs) => {
    nowMs = Math.max(nowMs + 50, stampMs + 400);
    return frameOf({ ...FIX, stampMs }) ?? [];
  });
  expect(frames.map(({ clockMs }) => clockMs)).toEqual([0, 1000, 3000, 4000]);
});

test('without a speed, the ground covered gives one, unless the move is within the fix’s own error', () => {
  const speedAfter = (metres, accuracyM) =>
    withSpeed({ ...FIX, lat: 45 + metres / 111_195, speedMps: null, accuracyM, stampMs: 1000 }, { ...FIX, stampMs: 0 })
      .speedMps;
  expect([speedAfter(30, 5), speedAfter(30, 40)]).toEqual([expect.closeTo(30), null]);
});
