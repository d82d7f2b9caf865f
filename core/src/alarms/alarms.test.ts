import { describe, expect, test } from 'vitest';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { sessionAlarms } from './alarm.ts';
import { ruleFor } from './fitting.ts';
import { speakAlarmsPreference } from './liveAlarms.ts';
import { blankRule, ruleProblems, rulesPreference } from './rule.ts';
import { suggestRules } from './suggestions.ts';
import { describeAlarm, describeRule } from './wording.ts';

const [OIL, RPM, SPEED] = [channel('OilPress', 'psi', 0), channel('RPM', 'rpm', 0), channel('Speed', 'kph')];
const HOT = channel('EngineTemp', 'F', 0);
const { metric, imperial } = UNIT_SYSTEMS;

const lowOil = { ...blankRule(OIL), low: { warn: 25, alarm: 15 }, raiseAfterMs: 300, clearAfterMs: 1000 };
const whileRunning = { ...lowOil, when: { channel: 'RPM', units: 'rpm', is: 'above', value: 2000 } };

async function carWith(...rules) {
  const said = [];
  const car = await testCar({}, { speech: { say: (words, how) => said.push([words, how.urgent]) } });
  await car.preferences.set(rulesPreference, rules);
  const { alarms } = car;
  async function drive(ms, values, channels = [OIL, RPM, SPEED]) {
    for (let gone = 0; gone < ms; gone += 100) {
      car.send(channels, values);
      await car.clock.advance(100);
    }
  }
  const raised = () => alarms.state.get().raised;
  return { ...car, alarms, said, drive, raised, levels: () => raised().map(({ level }) => level) };
}

describe('raising and clearing', () => {
  test('oil surge shorter than the delay raises nothing, and a real loss does', async () => {
    const { drive, levels } = await carWith(lowOil);
    for (const psi of [8, 50, 8, 50]) await drive(300, [psi, 5000, 0]);
    expect(levels()).toEqual([]);
    await drive(400, [20, 5000, 0]);
    expect(levels()).toEqual(['warn']);
    await drive(400, [8, 5000, 0]);
    expect(levels()).toEqual(['alarm']);
    await drive(1000, [50, 5000, 0]);
    expect(levels()).toEqual(['alarm']);
    await drive(100, [50, 5000, 0]);
    expect(levels()).toEqual([]);
  });

  test('one over-rev inside a burst of samples is caught', async () => {
    const { send, raised } = await carWith({ ...blankRule(RPM), high: { warn: null, alarm: 8000 } });
    for (let index = 0; index < 500; index++) send([RPM], [index === 250 ? 9100 : 6000]);
    expect(raised()).toMatchObject([{ side: 'high', limit: 8000, worst: 9100 }]);
  });

  test('a silent sensor never clears an alarm, even after one healthy reading', async () => {
    const { drive, levels, clock } = await carWith(lowOil);
    await drive(400, [8, 5000, 0]);
    await drive(100, [50, 5000, 0]);
    await drive(10_000, [NaN, 5000, 0]);
    await clock.advance(60_000);
    await drive(100, [50, 5000, 0]);
    expect(levels()).toEqual(['alarm']);
  });

  test('one bad reading from a sensor that then dies raises nothing', async () => {
    const { drive, levels } = await carWith(lowOil);
    await drive(100, [0, 5000, 0]);
    await drive(5000, [NaN, 5000, 0]);
    expect(levels()).toEqual([]);
  });

  test.each([
    ['at idle', [8, 900, 0], []],
    ['at speed', [8, 5000, 100], ['alarm']],
    ['parked with the rev counter silent', [8, NaN, 0], []],
    ['moving with the rev counter silent', [8, NaN, 100], ['alarm']],
  ])('low oil pressure above 2,000 rpm, %s', async (_, values, expected) => {
    const { drive, levels } = await carWith(whileRunning);
    await drive(1000, values);
    expect(levels()).toEqual(expected);
  });

  test('a range alarms on either side, and says which', async () => {
    const { drive, raised } = await carWith({ ...lowOil, high: { warn: null, alarm: 90 } });
    await drive(400, [95, 0, 0]);
    expect(describeAlarm(raised()[0], imperial)).toEqual({ title: 'Oil pressure high', detail: 'Above 90 psi' });
    await drive(400, [5, 0, 0]);
    expect(describeAlarm(raised()[0], metric)).toEqual({ title: 'Oil pressure low', detail: 'Below 1.03 bar' });
  });

  test('a limit keeps its meaning when the logger changes units', async () => {
    const { drive, levels } = await carWith({ ...blankRule(HOT), high: { warn: null, alarm: 230 } });
    const inCelsius = [channel('EngineTemp', 'C', 0)];
    await drive(200, [200], [HOT]);
    await drive(200, [110], inCelsius);
    expect(levels()).toEqual([]);
    await drive(200, [111], inCelsius);
    expect(levels()).toEqual(['alarm']);
  });

  test('our own values alarm with the logger off, but hidden times never do', async () => {
    const stint = channel('Stint', 'ms', 0, { shownAs: 'clock' });
    const over = (watched) => ({ ...blankRule(watched), high: { warn: null, alarm: 500 } });
    const { readings, clock, raised, preferences } = await carWith(over(stint), over(TIMING_CHANNELS.delta));
    await preferences.set(hideTimesPreference, true);
    for (const watched of [stint, TIMING_CHANNELS.delta]) readings.publish(watched, 900);
    await clock.advance(200);
    expect(raised().map((alarm) => alarm.channel.name)).toEqual(['Stint']);
  });

  test('editing another rule leaves an alarm alone, and deleting its own ends it', async () => {
    const { drive, levels, preferences } = await carWith(lowOil);
    await drive(400, [8, 0, 0]);
    await preferences.set(rulesPreference, [{ ...lowOil }, { ...lowOil, channel: 'FuelPress' }]);
    expect(levels()).toEqual(['alarm']);
    await preferences.set(rulesPreference, []);
    expect(levels()).toEqual([]);
  });
});

describe('telling the driver', () => {
  test('an alarm interrupts, repeats until silenced, and sounds again the next time', async () => {
    const { drive, said, alarms, raised } = await carWith(lowOil);
    await drive(15_000, [8, 0, 0]);
    expect(said).toEqual(Array(2).fill(['Alarm. Oil pressure low.', true]));
    alarms.silence(raised()[0].id);
    await drive(30_000, [8, 0, 0]);
    expect(said).toHaveLength(2);
    expect(raised()).toMatchObject([{ level: 'alarm', isSilenced: true }]);
    await drive(2000, [50, 0, 0]);
    await drive(400, [8, 0, 0]);
    expect(said).toHaveLength(3);
  });

  test('a warning is said once, and nothing is with speech off', async () => {
    const { drive, said, preferences } = await carWith(lowOil);
    await drive(30_000, [20, 0, 0]);
    await preferences.set(speakAlarmsPreference, false);
    await drive(1000, [8, 0, 0]);
    expect(said).toEqual([['Warning. Oil pressure low.', false]]);
  });

  test('a trial is shown and spoken, ends by itself, and is not stored', async () => {
    const { alarms, raised, said, clock, recorder, documents } = await carWith(lowOil);
    recorder.begin();
    alarms.tryOut(lowOil, OIL);
    expect(raised()).toMatchObject([{ level: 'alarm', isTrial: true, limit: 15 }]);
    await clock.advance(9000);
    expect([raised(), said.length]).toEqual([[], 1]);
    expect(await documents.of(sessionAlarms, recorder.state.get().session.id).all()).toEqual([]);
  });

  test('the session keeps each alarm with its worst reading, including one from before it began', async () => {
    const { drive, recorder, documents } = await carWith({ ...lowOil, low: { warn: null, alarm: 15 } });
    await drive(1000, [9, 0, 0]);
    for (const psi of [4, 50, 50, 12, 7]) await drive(1000, [psi, 0, 100]);
    const { id } = recorder.state.get().session;
    await recorder.end();
    const [first, second, ...rest] = await documents.of(sessionAlarms, id).all();
    expect([first.worst, first.endMs - first.startMs]).toEqual([4, 2700]);
    expect([second.worst, second.endMs, rest]).toEqual([7, null, []]);
  });
});

describe('rules', () => {
  const range = { min: 0, max: 100 };
  test.each([
    [{ high: { warn: 120, alarm: null } }, ['high.warn']],
    [{ high: { warn: 90, alarm: 80 } }, ['high.warn']],
    [{ high: { warn: 100, alarm: 100 } }, []],
    [{ high: { warn: NaN, alarm: -1 } }, ['high.warn', 'high.alarm']],
    [{ low: { warn: 12.5, alarm: 11.8 } }, []],
    [{ low: { warn: 11.8, alarm: 12.5 } }, ['low.warn']],
    [{ low: { warn: null, alarm: 60 }, high: { warn: 50, alarm: 70 } }, ['low.alarm']],
    [{ ...lowOil, raiseAfterMs: 600_000, clearAfterMs: 600_001 }, ['clearAfterMs']],
    [{ ...whileRunning, when: { ...whileRunning.when, value: NaN } }, ['when']],
  ])('%j has problems in %j', (fields, expected) => {
    expect(Object.keys(ruleProblems({ ...blankRule(OIL), ...fields }, range))).toEqual(expected);
  });

  const suggestions = (channels, choice, rules = []) =>
    suggestRules(channels, rules, choice).map((rule) => {
      const watched = channels.find(({ name }) => name === rule.channel);
      return describeRule(ruleFor([rule], watched), watched, choice);
    });

  test('suggestions are round numbers in the units on show', () => {
    expect(suggestions([HOT, OIL, RPM], imperial)).toEqual([
      'Warning above 220 °F, alarm above 235 °F',
      'Warning below 22 psi, alarm below 15 psi while RPM is above 2000',
    ]);
    expect(suggestions([HOT, OIL, SPEED], metric)).toEqual([
      'Warning above 105 °C, alarm above 112 °C',
      'Warning below 1.5 bar, alarm below 1 bar while Speed is above 60 km/h',
    ]);
  });

  test('nothing is suggested for unknown units, a watched channel, or with no sign that the engine runs', () => {
    expect(suggestions([channel('OilPress', 'Units'), RPM], metric)).toEqual([]);
    expect(suggestions([OIL, RPM], metric, [lowOil])).toEqual([]);
    expect(suggestions([OIL], metric)).toEqual([]);
  });
});
