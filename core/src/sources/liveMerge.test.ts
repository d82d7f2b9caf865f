import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { bursts, dropOf, framesOf, jitter, merged, most, stall } from './testing/arrivals.ts';

const logger = (more = {}) => framesOf('logger', { hz: 50, ...more });
const receiver = (more = {}) => framesOf('receiver', { hz: 25, ...more });
const phone = (more = {}) => framesOf('phone', { hz: 1, ...more });
const dongle = (more = {}) => framesOf('dongle', { hz: 10, fromMs: 7, clock: null, ...more });

const from = (fromMs, frames) => frames.filter(({ trueMs }) => trueMs >= fromMs);
const stepsOf = (frames) => uniq(frames.slice(1).map(({ tMs }, index) => tMs - frames[index].tMs));

/** How far apart the two put the same instant, at worst. */
function apartMs(frames, others) {
  const placed = new Map(others.map(({ trueMs, tMs }) => [trueMs, tMs]));
  return Math.max(...frames.map(({ trueMs, tMs }) => Math.abs(tMs - placed.get(trueMs))));
}

describe.each([
  ['the only source', ['logger']],
  ['a source whose fellows never speak', ['logger', 'phone']],
])('%s', (_name, sourceIds) => {
  test('gives each frame as it arrives, at the time on its own clock', () => {
    const frames = logger({ delay: bursts(700) });
    const { samples } = merged([frames], { sourceIds });
    expect(samples.map(({ tMs, outMs }) => [tMs, outMs])).toEqual(frames.map(({ atMs }, index) => [index * 20, atMs]));
    expect(samples.at(-1).channels).toBe(frames[0].frame.channels);
  });

  test('is timed by the phone wherever its clock restarts or leaps by hours, but not for one frame without it', () => {
    const readings = [5000, 5090, 40, 130, 9e6, 9e6 + 90, undefined, 9e6 + 270, 9e6 + 360];
    const { samples } = merged([logger({ hz: 10, toMs: 900, clock: (ms) => readings[ms / 100] })], { sourceIds });
    expect(samples.map(({ tMs }) => tMs)).toEqual([0, 90, 190, 280, 380, 470, 470, 650, 740]);
  });

  test('is timed by the phone once its clock has gone for good, and no time is lost', () => {
    const { of } = merged([logger({ clock: (ms) => (ms < 10_000 ? ms : undefined) })], { sourceIds });
    expect([of('logger').length, most(from(13_100, of('logger')), 'errorMs')]).toEqual([3000, 0]);
  });
});

describe('placing', () => {
  test('frames that come in bursts keep their own times, whichever source sends them', () => {
    const { of } = merged([logger({ delay: bursts(300) }), receiver({ delay: bursts(800) })]);
    expect([of('logger').length, of('receiver').length]).toEqual([3000, 1500]);
    expect(most(from(1, [...of('logger'), ...of('receiver')]), 'errorMs')).toBe(0);
  });

  test('150 ms of jitter on both links changes no step by more than a millisecond', () => {
    const { of } = merged([logger({ delay: jitter(150) }), receiver({ delay: (ms) => jitter(150)(ms * 3) })]);
    expect([of('logger').length, of('receiver').length]).toEqual([3000, 1500]);
    expect(most(of('logger'), 'errorMs')).toBe(0);
    expect([39, 40, 41]).toEqual(expect.arrayContaining(stepsOf(of('receiver'))));
    expect(most(of('receiver'), 'errorMs')).toBeLessThan(150 / 2);
  });

  test('a source that joins with a backlog is set by its newest frame, and what is past is left out', () => {
    const { of, tooLate } = merged([logger(), receiver({ fromMs: 28_000, delay: stall(0, 30_000) })]);
    expect([of('receiver')[0].trueMs, tooLate('receiver')]).toEqual([30_000, 50]);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(1);
  });

  test.each([1.0001, 0.9999, 1.005, 0.995])('a logger whose clock runs at %f stays in line with a receiver', (rate) => {
    const toMs = 600_000;
    const { of } = merged([logger({ toMs, clock: (ms) => ms * rate }), receiver({ toMs })]);
    expect(of('receiver')).toHaveLength(15_000);
    // Left alone, they would part by ten minutes' drift. They may by that of 15 s, and by rounding.
    expect(apartMs(of('receiver'), of('logger'))).toBeLessThanOrEqual(Math.abs(rate - 1) * 15_000 + 2);
  });

  test('a receiver whose clock restarts, or leaps ahead, loses nothing', () => {
    const clock = (ms) => (ms < 20_000 ? ms + 500_000 : ms < 40_000 ? ms : ms + 30_000);
    const { of, gaps } = merged([logger(), receiver({ clock })]);
    expect([of('receiver').length, gaps]).toEqual([1500, []]);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(1);
  });

  test('when the logger’s clock leaps by 30 s, the receiver is back in line within 15 s', () => {
    const { of } = merged([logger({ clock: (ms) => (ms < 20_000 ? ms : ms + 30_000) }), receiver()]);
    expect([of('logger').length, from(35_200, of('receiver')).length]).toEqual([3000, 620]);
    expect(apartMs(from(35_200, of('receiver')), of('logger'))).toBeLessThanOrEqual(1);
  });

  test('a logger whose clock stands still does not stop the session’s', () => {
    const { of } = merged([logger({ clock: (ms) => Math.min(ms, 20_000) }), receiver()]);
    expect(of('receiver')).toHaveLength(1500);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(1);
  });

  test('a dongle with no clock is placed by arrival, less the lag that it states', () => {
    const { of } = merged([logger(), dongle({ fromMs: 1007, delay: () => 300, lag: () => 300 })]);
    expect(of('dongle')).toHaveLength(590);
    // Nothing waited for the frames that were on their way when it first spoke.
    expect(most(from(1307, of('dongle')), 'errorMs')).toBe(0);
    expect(most(of('logger').slice(0, -20), 'ageMs')).toBe(300);
  });

  test('fixes that come 200 to 900 ms late, and say so, lie where they were measured', () => {
    const lag = (ms) => 200 + jitter(700)(ms);
    const { of } = merged([logger(), phone({ fromMs: 1000, delay: lag, lag })]);
    expect(of('phone').map(({ tMs }) => tMs)).toEqual(range(2000, 60_000, 1000));
  });

  test('a simulated car at twenty times speed keeps its sources in line', () => {
    const spedUp = (frames) => frames.map((each) => ({ ...each, atMs: each.atMs / 20 }));
    const { of } = merged([spedUp(logger()), spedUp(receiver())]);
    expect([of('logger').length, of('receiver').length]).toEqual([3000, 1500]);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(1);
  });
});

describe('leading', () => {
  test('a logger that joins a jittery receiver soon has its own spacing to the millisecond', () => {
    const { of } = merged([receiver({ delay: jitter(150) }), logger({ fromMs: 10_000 })]);
    expect(stepsOf(from(16_000, of('logger')))).toEqual([20]);
  });

  test('a logger that is off for five minutes leaves no gap, and the clock does not leap as it goes or returns', () => {
    const toMs = 400_000;
    const { of, gaps } = merged([
      logger({ toMs: 30_000 }),
      dropOf('logger', 30_500),
      logger({ fromMs: 330_000, toMs, clock: (ms) => ms - 325_000, delay: stall(0, 331_000) }),
      phone({ toMs }),
    ]);
    expect([gaps, of('phone').length, from(331_000, of('logger')).length]).toEqual([[], 400, 3450]);
    expect(most([...of('logger'), ...of('phone')], 'errorMs')).toBeLessThanOrEqual(1);
  });

  test.each([1.005, 0.995])('a logger at %f that drifted while out of reach comes back in line', (rate) => {
    const clock = (ms) => ms * rate;
    const { of } = merged([
      logger({ toMs: 1000, clock }),
      dropOf('logger', 1000),
      logger({ fromMs: 600_000, toMs: 602_000, clock }),
      dongle({ fromMs: 0, toMs: 602_000 }),
    ]);
    expect(of('logger')).toHaveLength(150);
    // Its clock is 3 s out by then.
    expect(apartMs(from(600_000, of('dongle')), of('logger'))).toBeLessThanOrEqual(11);
  });

  test('a gap is a stretch in which no source spoke', () => {
    const { gaps } = merged([
      logger({ toMs: 10_000 }),
      receiver({ toMs: 20_000 }),
      receiver({ fromMs: 25_000, toMs: 30_000 }),
      logger({ fromMs: 50_000, clock: (ms) => ms - 49_000 }),
    ]);
    expect(gaps).toEqual([
      { fromMs: 19_960, toMs: 25_000, cause: 'link' },
      { fromMs: 29_960, toMs: 50_000, cause: 'loggerRestart' },
    ]);
  });
});

describe('waiting', () => {
  const heldUp = (frames) => from(1000, frames).filter(({ ageMs }) => ageMs > 50);

  test('a 1 Hz phone and a dongle do not hold up the logger between their frames', () => {
    const { of } = merged([logger(), phone({ toMs: 61_000 }), dongle({ hz: 0.5 })]);
    expect([of('logger').length, heldUp(of('logger'))]).toEqual([3000, []]);
  });

  test.each([true, false])('a source that falls silent holds up the others once, for a second (timers: %s)', (isOn) => {
    const { of } = merged([logger(), receiver({ toMs: 30_000 })], { isTicking: () => isOn });
    expect(most(of('logger'), 'ageMs')).toBe(1000);
    expect(heldUp(from(31_000, of('logger')))).toEqual([]);
  });

  test('a source that joins far behind cannot keep a frame waiting afresh', () => {
    const late = () => 1201;
    const { of } = merged([
      logger({ toMs: 40 }),
      phone({ fromMs: 51, toMs: 52 }),
      receiver({ toMs: 1, delay: late, lag: late }),
    ]);
    expect(of('phone')).toMatchObject([{ tMs: 51 }]);
  });

  test('a source whose link has dropped holds up nothing', () => {
    const { of } = merged([logger(), receiver({ toMs: 30_000 }), dropOf('receiver', 29_990)]);
    expect([of('logger').length, heldUp(of('logger'))]).toEqual([3000, []]);
  });

  test('frames that come after the wait are counted and left out, never put at a false time', () => {
    const { of, tooLate } = merged([logger(), receiver({ delay: stall(20_000, 28_000) })]);
    expect([of('receiver').length, tooLate('receiver')]).toEqual([1301, 199]);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(1);
  });

  test('a backlog that takes twenty seconds to drain is not mistaken for the present', () => {
    const delay = (ms) => (ms > 10_000 && ms < 50_000 ? 20_000 - (ms - 10_000) / 2 : 0);
    const { of } = merged([logger(), receiver({ delay })]);
    expect(from(50_000, of('receiver'))).toHaveLength(250);
    expect(most(of('receiver'), 'errorMs')).toBeLessThanOrEqual(20);
  });

  test.each([
    [30_000, 30_040],
    [30_040, 30_000],
  ])('an app frozen for ten seconds loses nothing, whichever backlog it reads first', (loggerMs, receiverMs) => {
    const { of } = merged(
      [logger({ delay: stall(20_020, loggerMs) }), receiver({ delay: stall(20_000, receiverMs) })],
      { isTicking: (atMs) => atMs <= 20_000 || atMs >= 30_000 },
    );
    expect([of('logger').length, of('receiver').length]).toEqual([3000, 1500]);
    expect(most([...of('logger'), ...of('receiver')], 'errorMs')).toBeLessThanOrEqual(1);
  });
});
