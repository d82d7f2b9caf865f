import { pick, range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { channel } from '../../../../test/support/testCar.ts';
import { sideBreached } from '../../alarms/rule.ts';
import { describeRule } from '../../alarms/wording.ts';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { fileOf } from '../../logs/testing/logs.ts';
import { readWholeRcp } from '../files/rcp.ts';
import { AMBER, colour, GREEN, popup, RED, VENDOR_FILE, vendorAlert, vendorGauge } from '../testing/vendorFile.ts';
import { belongingsIn } from './bringOver.ts';

const brought = (appPrefs, heard = [], setup = {}) => belongingsIn({ setup, appPrefs }, heard, UNIT_SYSTEMS.imperial);
const alertsOn = (name, alerts, ...more) => brought({ alerts: { [name]: { alert_rules: alerts } } }, ...more).alerts[0];
const sketchOf = ({ gauges }) => gauges.map(({ type, channel: name, span, rows }) => `${type} ${name} ${span}x${rows}`);

for (const [whose, textOf, isAtHand] of [
  ['our own', () => JSON.stringify(VENDOR_FILE), true],
  ['the reference', () => readFileSync(referencePath('inputs/rcp-firmware-2.23.rcp'), 'utf8'), hasReferenceData],
]) {
  test.skipIf(!isAtHand)(`${whose} file gives its three screens and its one alarm, with no logger about`, async () => {
    const { dashes, alerts } = belongingsIn(await readWholeRcp(fileOf(textOf())), [], UNIT_SYSTEMS.metric);
    const [main, timer, everything] = dashes.flatMap(({ screens }) => screens);
    expect(sketchOf(main)).toEqual([
      'shift RPM 4x0',
      'bar RPM 4x1',
      'round Speed 2x2',
      'digital Coolant 2x1',
      'digital TPressLF 2x1',
    ]);
    expect(main.gauges.slice(0, 2)).toMatchObject([
      { min: 6800, max: 7200 },
      { min: 0, max: 7600 },
    ]);
    expect(sketchOf(timer)).toEqual([
      'delta Lap delta 4x1',
      'digital Predicted lap 4x2',
      'digital Best lap 2x1',
      'digital Last lap 2x1',
    ]);
    expect(everything).toMatchObject({ title: 'Everything', fitLater: 'all' });
    expect(alerts.map(({ rule }) => rule)).toMatchObject([
      { channel: 'Coolant', high: { warn: null, alarm: 228 }, raiseAfterMs: 0 },
      undefined,
    ]);
  });
}

test.each([
  [
    'ranges that climb to a popup',
    [
      vendorAlert(110, '-', 119.9, [colour(AMBER)]),
      vendorAlert(120, '-', 129.9, [colour(RED)]),
      vendorAlert(130, '>=', 0, [popup('PIT')]),
    ],
    { high: { warn: 110, alarm: 130 } },
    [/from 120 to 129.9 is left out/, /in place of "PIT"/],
  ],
  [
    'a low side, and a green range that is normal',
    [
      vendorAlert(0, '<=', 15, [colour(RED)]),
      vendorAlert(15, '-', 25, [colour(AMBER)]),
      vendorAlert(25, '>=', 0, [colour(GREEN)]),
    ],
    { low: { warn: 25, alarm: 15 }, high: { warn: null, alarm: null } },
    [/from 25 is left out/],
  ],
  [
    'a range to the top of the scale, with a light',
    [vendorAlert(140, '-', 150, [{ led_alertaction: { color: AMBER } }])],
    { high: { warn: 140, alarm: null } },
    [/ShiftX/],
  ],
  ['a range in the middle', [vendorAlert(40, '-', 60, [popup('')])], undefined, [/from 40 to 60 is left out/]],
  ['one that is off', [vendorAlert(130, '>=', 0, [popup('')], { enabled: false })], undefined, [/switched off/]],
  ['one of an unknown kind', [vendorAlert(130, '!=', 0, [popup('')])], undefined, [/could not be read/]],
  ['one in other units', [vendorAlert(270, '>=', 0, [popup('')])], { high: { alarm: 270 } }, [/Check its units/]],
])('alerts: %s', (_, alerts, expected, told) => {
  const { rule, notes } = alertsOn('OilTemp', alerts, [channel('OilTemp', 'C', 0, { max: 150 })]);
  expect({ rule, notes }).toMatchObject({ rule: expected, notes: told.map((note) => expect.stringMatching(note)) });
});

test("limits are in the file's units, whatever the logger sends now", () => {
  const setup = { analogCfg: { 0: { nm: 'OilTemp', ut: 'F', sr: 1, min: 0, max: 300 } } };
  const { rule } = alertsOn('OilTemp', [vendorAlert(270, '>=', 0, [popup('')])], [channel('OilTemp', 'C')], setup);
  expect(rule).toMatchObject({ units: 'F', high: { alarm: 270 } });
});

test("a negative delay is none, as in the vendor's app, and of two delays the shorter is taken and told", () => {
  const after = (...delays) =>
    alertsOn('Battery', [
      vendorAlert(16, '>=', null, [popup('')], { activate_sec: delays[0] }),
      vendorAlert(null, '<=', 12, [popup('')], { activate_sec: delays[1] }),
    ]);
  expect(after(-4, 0)).toMatchObject({ rule: { raiseAfterMs: 0 }, notes: [] });
  expect(after(1, 10)).toMatchObject({ rule: { raiseAfterMs: 1000 }, notes: [expect.stringMatching(/1 and 10 s/)] });
});

test("the channels that the vendor's app last heard give the units that the setup lacks, and show up old alerts", () => {
  const last_channel_meta = JSON.stringify([
    { nm: 'Speed', ut: 'mph', max: 150 },
    { nm: 'DiffTemp', ut: 'F', max: 300 },
  ]);
  const over = (limit) => ({ alert_rules: [vendorAlert(limit, '>=', null, [popup('')])] });
  const { alerts } = brought(
    {
      general_prefs: { dashboard_preferences: { last_channel_meta } },
      alerts: { Speed: over(35), diffTemp: over(250), OilTemp: over(13) },
    },
    [channel('Speed', 'kph'), channel('OilTemp', 'C')],
    { gpsCfg: { sr: 10, speed: 1 } },
  );
  expect(alerts).toMatchObject([
    { rule: { units: 'mph' }, isDoubtful: false },
    { rule: { channel: 'DiffTemp', units: 'F' }, isDoubtful: false },
    { isDoubtful: true, notes: [expect.stringMatching(/no longer had this channel/)] },
  ]);
});

test('the bar under the screens comes too, unless it was switched off', () => {
  const gauges = ['Battery', 'Speed', 'Boost'].map((name) => pick(vendorGauge('Tiny Digital', name, []), ['config']));
  const withBar = (bottom_gauge_bar_enabled?) =>
    brought({
      dashboard_bar: { gauges: { gauges } },
      general_prefs: { dashboard_preferences: { bottom_gauge_bar_enabled } },
    }).dashes.map(({ name, screens }) => [name, ...screens[0].gauges.map((gauge) => gauge.channel)]);
  expect(withBar()).toEqual([['Bottom bar', 'Battery', 'Speed', 'Boost']]);
  expect(withBar('0')).toEqual([]);
});

test('an alert on a switch is raised by the switch', () => {
  const { rule } = alertsOn('LowWater', [vendorAlert(1, '>=', 0, [popup('')])]);
  expect([0, 1].map((value) => sideBreached(rule, 'alarm', value))).toEqual([undefined, 'high']);
});

test('and its limit does not read as one that a switch never passes', () => {
  const lamp = channel('OilLight', '', 0, { max: 1 });
  const { rule } = alertsOn('OilLight', [vendorAlert(1, '>=', 0, [popup('')])], [lamp]);
  expect(describeRule(rule, lamp, UNIT_SYSTEMS.metric)).toBe('Alarm above 0.5');
});

test('whole psi do not become whole bar', () => {
  const gauges = [vendorGauge('Digital', 'OilPress', [0, 0, 1, 1], { precision: 0 })];
  const file = { setup: {}, appPrefs: { dashboard: { one: { gauges } } } };
  const isRoundedIn = (choice) =>
    belongingsIn(file, [channel('OilPress', 'PSI')], choice).dashes[0].screens[0].gauges[0].isRounded;
  expect([UNIT_SYSTEMS.imperial, UNIT_SYSTEMS.metric].map(isRoundedIn)).toEqual([true, false]);
});

test('a crowded screen is split, and each gauge that cannot come as it is gets a note', () => {
  const gauges = [
    ...range(20).map((at) => vendorGauge('Digital', `C${at}`, [(at % 4) / 4, Math.floor(at / 4) / 5, 0.25, 0.2])),
    vendorGauge('Line Chart', 'AFR', [0, 0.9, 0.2, 0.1]),
    vendorGauge('Image', undefined, [0, 0, 1, 1]),
    { config: 7 },
  ];
  const [{ screens, notes }] = brought({ dashboard: { big: { dash_name: 'Big', gauges } } }).dashes;
  expect(screens.map(({ title, gauges: own }) => [title, own.length])).toEqual([
    ['Big 1', 16],
    ['Big 2', 5],
  ]);
  expect(screens[0].gauges.map((gauge) => gauge.channel)).toEqual(range(16).map((at) => `C${at}`));
  expect(notes.join()).toMatch(/AFR shows as a number.*"Image" is left out.*could not be read.*becomes 2/);
});
