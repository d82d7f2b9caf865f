import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { testClock } from '../../../test/support/testClock.ts';
import { createEmulator } from './emulator.ts';
import { wiredTo } from './sources/wired.ts';
import { clientOf, decoded } from './testing/client.ts';

const folder = referencePath('logger-protocol/transcripts');
const files = hasReferenceData ? readdirSync(folder) : ['each transcript'];

/**
 * Every other value must match to the byte. `Utc` and `Damper` were made up for the recording. `Distance` (miles) also
 * counts fixes that were not recorded, and `PredTime` (minutes) comes from a method that is not documented.
 */
const TOLERANCES = { Utc: Infinity, Damper: Infinity, Distance: 0.01, PredTime: 0.04 };

const START_UP_MS = 2999;

const isFrame = (line) => line.startsWith('{"s":');
const isWrite = ({ send }) => /^\{"set\w+Cfg"/.test(send);
const frameOf = (line) => JSON.parse(line).s;
const uptimeOf = (line) => frameOf(line).d[0];

/** All but frames, whole or cut, without clock readings and debug text. */
const repliesIn = (lines) =>
  lines
    .filter((line) => !isFrame(line) && !/^[-\d.,]+\]/.test(line))
    .map((line) => line.replace(/"(uptime|dur|hb)":\d+/g, '$1').replace(/^\{"logfile":".+"\}/, 'debug text'));

/** The steps on links that the emulator has, each with its frames' values by name. */
function readSteps(file) {
  const steps = readFileSync(`${folder}/${file}`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const listsFrom = (index) =>
    steps.slice(index).flatMap(({ recv }) => recv.filter((line) => line.includes('"meta":[')));
  let [list = ''] = listsFrom(0);
  for (const [index, step] of steps.entries()) {
    if (isWrite(step)) list = listsFrom(index)[0] ?? list;
    const names = [...list.matchAll(/"nm":"(.*?)"/g)].map((match) => match[1]);
    step.decoded = step.recv.filter(isFrame).map((line) => decoded(names, frameOf(line).d));
  }
  return steps.filter(({ link }) => link !== 'udp' && link !== 'sd');
}

/** Gives the emulator's GPS receiver the fix that the next recorded frame shows. */
function recordedVehicle(steps, uptimeMs) {
  const frames = steps.flatMap((step) => step.decoded).filter((frame) => 'GPSQual' in frame);
  function fixNow() {
    const frame = frames.find(({ Interval }) => Interval >= uptimeMs());
    if (!frame?.GPSQual || uptimeMs() < START_UP_MS) return undefined;
    const { Latitude: lat, Longitude: lon, GPSSats: satellites, GPSQual: quality, GPSDOP: dop } = frame;
    return { lat, lon, satellites, quality, dop, speedMps: frame.Speed * 0.44704, altitudeM: frame.Altitude * 0.3048 };
  }
  return wiredTo({ sense: () => ({ batteryVolts: 13.6, imu: [0, 0, -1], fix: fixNow() }) });
}

/** When the firmware must have received a request, going by the frames around it. */
function receivedAtMs([step, ...later]) {
  if (isFrame(step.send)) return uptimeOf(step.recv.at(-1));
  if (step.link === 'bluetooth') {
    const before = step.recv[step.recv.findIndex((line) => !isFrame(line)) - 1];
    return before ? uptimeOf(before) + 1 : 0;
  }
  // `t` counts from the last write to a channel.
  const untilReboot = later.slice(
    0,
    [...later, { event: 'end' }].findIndex(({ event }) => event),
  );
  const streamed = [step, ...untilReboot].flatMap(({ recv }) => recv).find((line) => isFrame(line) && frameOf(line).t);
  return streamed && isWrite(step) ? uptimeOf(streamed) - frameOf(streamed).t : 0;
}

function expectSameFrames(lines, step, where) {
  const recorded = step.recv.filter(isFrame);
  const sent = lines.filter((line) => isFrame(line) && recorded.length && uptimeOf(line) >= uptimeOf(recorded[0]));
  expect(sent.length, where).toBe(recorded.length);
  recorded.forEach((line, index) => {
    const [[head, ...values], [ourHead, ...ours]] = [line, sent[index]].map((text) => text.split(/"d":\[|,(?=[^"]*$)/));
    Object.keys(step.decoded[index]).forEach((name, at) => {
      if (Math.abs(ours[at] - values[at]) <= TOLERANCES[name]) ours[at] = values[at];
    });
    expect(ours, `${where}, at ${values[0]} ms`).toEqual(values);
    // Until logging restarts it, Bluetooth's frame count depends on how long the module took to start.
    const countIsMadeUp = step.link === 'bluetooth' && frameOf(line).t > 50;
    if (!countIsMadeUp) expect(ourHead, where).toBe(head);
  });
}

test.skipIf(!hasReferenceData).each(files)('the emulator answers as the firmware did in %s', async (file) => {
  const steps = readSteps(file);
  const clock = testClock();
  let bootMs = 0;
  let clients = {};
  const uptimeMs = () => clock.monotonicMs() - bootMs;
  const runTo = (ms) => clock.advance(Math.max(0, ms - uptimeMs()));
  const model = /pro-mk2|track-mk2|track/.exec(file)?.[0] ?? 'pro-mk3';
  const emulator = createEmulator({
    clock,
    model,
    source: recordedVehicle(steps, uptimeMs),
    batchMs: 1,
    serial: 'AAABBBCCCDDDEEEFFF000111',
  });

  for (const [index, step] of steps.entries()) {
    if (step.event === 'reboot') {
      emulator.powerCycle();
      [bootMs, clients] = [clock.monotonicMs(), {}];
    }
    await runTo(START_UP_MS);
    if (step.note.includes('loses its fix')) emulator.freezeGps();
    const client = (clients[step.link] ??= clientOf(emulator, step.link.replace(/\d/, '')));
    if (step.send) await runTo(receivedAtMs(steps.slice(index)));
    for (const frame of step.can ?? []) emulator.putOnCanBus({ ...frame, data: Buffer.from(frame.data, 'hex') });
    if (step.send) client.pipe.write(Buffer.from(step.send, 'latin1'));
    await (step.recv.length || !step.send
      ? runTo(Math.max(...step.recv.filter(isFrame).map(uptimeOf)))
      : clock.advance(600));

    const lines = await client.lines();
    const where = `step ${index}: ${step.note}`;
    expect(repliesIn(lines), where).toEqual(repliesIn(step.recv));
    expectSameFrames(lines, step, where);
  }
});
