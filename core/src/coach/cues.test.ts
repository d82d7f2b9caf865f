import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { cornerMapsPreference } from '../analysis/debrief/corners.ts';
import { ovalLog } from '../analysis/testing/ovalLog.ts';
import { entering } from '../database/entry.ts';
import { flagChanges } from '../race/flags.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { OVAL_LINES, simulated } from '../timing/testing/drives.ts';
import '../timing/testing/timedCar.ts';
import { bareTrack } from '../tracks/track.ts';
import { cuesPreference } from './cue.ts';
import { isCueFor, planCue } from './planCue.ts';
import { coached } from './testing/coached.ts';
import { IDENTICAL_LAPS, withHabit } from './testing/habits.ts';

const EARLY = [{}, { brakesEarlyM: 20 }];
const CALL = 'Turn B. Brake later.';
/** At an unhurried 140 words a minute. */
const lastsMs = (words) => (60_000 * words.split(' ').length) / 140;

async function cueFrom(log, options) {
  const coaching = await coached(log, options);
  return planCue(coaching.tips[0], coaching, coaching.session);
}

const COACHING = await coached(ovalLog(withHabit(EARLY)));
const CUE = planCue(COACHING.tips[0], COACHING, COACHING.session);

/** Plays a log to the real cockpit in real time. `meanwhile` is called before each row. */
async function drive(log, { cue = CUE, lines = OVAL_LINES, meanwhile } = {}) {
  const [header, ...rows] = log.trim().split('\n');
  const channels = header.split(',').map((cell) => channel(cell.split('"')[1], cell.split('"')[3], 7));
  const brakeAt = channels.findIndex(({ name }) => name === 'Brake');
  const [said, brakingMs] = [[], []];
  let atMs = 0;
  const car = await testCar({}, { speech: { say: (words) => said.push({ words, atMs }) } });
  await car.timing.chooseTrack(bareTrack('line', lines));
  await car.preferences.set(cuesPreference, cue ? [cue] : []);
  for (const values of rows.map((row) => row.split(',').map(Number))) {
    [atMs] = values;
    await meanwhile?.(car, atMs, values);
    if (values[brakeAt] > 0) brakingMs.push(atMs);
    car.send(channels, values);
    await car.clock.advance(100);
  }
  expect(car.faults.recent.get()).toEqual([]);
  const overBraking = said.filter((each) =>
    brakingMs.some((ms) => each.atMs <= ms && ms <= each.atMs + lastsMs(each.words)),
  );
  return { said, words: said.map(({ words }) => words), overBraking, brakingMs };
}

const USUAL = await drive(ovalLog([EARLY, [], [], EARLY]));
const CALL_MS = USUAL.said.find(({ words }) => words === CALL).atMs;

test('a cue ends shortly before the braking, a better pass gets a word, and no more is then asked for', () => {
  const again = 'Turn B. Same again.';
  // The log opens too late for a call, and takes the corner well.
  expect(USUAL.words).toEqual([['Better.'], [again], [CALL, 'Better.'], [again, 'Better.'], [again]].flat());
  expect(USUAL.overBraking).toEqual([]);
  expect(USUAL.brakingMs.find((ms) => ms > CALL_MS) - CALL_MS).toBeLessThan(6000);
});

test('the first corner is called on the straight that crosses the line', async () => {
  const habit = [{ powerLateM: 20 }];
  const { words, overBraking } = await drive(ovalLog([habit, []]), { cue: await cueFrom(ovalLog(withHabit(habit))) });
  expect(words.slice(0, 3)).toEqual(['Turn A. Throttle sooner.', 'Turn A. Throttle sooner.', 'Better.']);
  expect(overBraking).toEqual([]);
});

test('among close corners and with a real receiver’s noise, nothing is said over any braking', async () => {
  const habit = { fraction: 0.201, slowerBy: 0.08 };
  const [before, now] = [
    { seed: 71, laps: 8, habits: [{ ...habit, laps: [0, 1, 3, 4, 6] }] },
    { seed: 72, laps: 3, habits: [{ ...habit, laps: [0, 1] }] },
  ].map((options) => simulated({ ...IDENTICAL_LAPS, pace: 0.01, sensors: true, ...options }));
  const { words, overBraking } = await drive(now.csv, { ...now, cue: await cueFrom(before.csv, before) });
  expect(words).toEqual([...Array(3).fill(expect.stringMatching(/Carry more speed/)), 'Better.']);
  expect(overBraking).toEqual([]);
});

const LAP = ovalLog([EARLY]);
const LAP_CALL_MS = (await drive(LAP)).said.at(-1).atMs;
const callsIn = ({ said }) =>
  sumBy(said, ({ words, atMs }) => Number(/^Turn/.test(words) && atMs >= LAP_CALL_MS - 1000));
const justBefore = (act) => (car, atMs) => atMs === LAP_CALL_MS - 500 && act(car);
const LIMITS = { low: { warn: null, alarm: null }, high: { warn: 100, alarm: 110 }, isSpoken: false };

test.each(
  Object.entries({
    'it was not asked for': { cue: null },
    'it is for another driver': { cue: { ...CUE, driverId: 'sam' } },
    'it is for another layout': { cue: { ...CUE, trackId: 'us-road-america' } },
    'it is for the wet': { cue: { ...CUE, conditions: 'wet' } },
    'times are hidden': { meanwhile: justBefore((car) => car.preferences.set(hideTimesPreference, true)) },
    'an alarm is up': { meanwhile: justBefore((car) => car.alarms.tryOut(LIMITS, channel('Coolant', 'C'))) },
    'a message is up': {
      meanwhile: justBefore((car) =>
        car.message.receive({ source: 'wall', text: 'Box', expiresInMs: 60_000, onDisplayed() {} }),
      ),
    },
    'the crew has called a yellow': {
      meanwhile: justBefore(async ({ sessions, editor }) => {
        const [{ id }] = await sessions.list();
        await editor.correct(id, (_record, atMs) => [entering(flagChanges, { atMs, flag: 'yellow', by: 'crew' })]);
      }),
    },
    'other words would make it late': {
      meanwhile: justBefore(({ alarms }) => {
        const warning = { ...LIMITS, high: { warn: 100, alarm: null }, isSpoken: true };
        for (const name of ['Coolant', 'OilTemp', 'GearboxTemp']) alarms.tryOut(warning, channel(name, 'C'));
      }),
    },
    'the brake is on': { meanwhile: (_car, atMs, values) => atMs > LAP_CALL_MS - 500 && values.splice(4, 1, 30) },
  }),
)('a cue is not said when %s', async (_reason, options) => {
  expect(callsIn(await drive(LAP, options))).toBe(0);
});

test('a cue calls its corner by the number that it has been given since', async () => {
  const { cornerMap } = COACHING.study;
  const numbered = { ...cornerMap, bends: cornerMap.bends.map((bend, at) => ({ ...bend, number: `${at + 7}` })) };
  const { words } = await drive(LAP, {
    meanwhile: justBefore((car) => car.preferences.set(cornerMapsPreference, [numbered])),
  });
  expect(words.at(-1)).toBe('Turn 8. Brake later.');
});

test('a cue is off once its corner’s name is too long to say in time', () => {
  const [tip] = COACHING.tips;
  const tight = { ...CUE, before: { ...CUE.before, lengthM: 2.5 * CUE.before.topMps } };
  const isOnAs = (shortName) => isCueFor(tight, { ...tip, corner: { ...tip.corner, shortName } }, COACHING);
  expect(['Turn B', 'The one past the old barn'].map(isOnAs)).toEqual([true, false]);
});

test('a cue is not said just after a slow spell on the circuit, and is again a lap later', async () => {
  const log = ovalLog([EARLY, EARLY, [{ apexMps: 6 }, EARLY[1]], EARLY]);
  expect([callsIn(await drive(log)), callsIn(USUAL)]).toEqual([3, 4]);
});
