import { mapValues } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { testClock } from '../../../test/support/testClock.ts';
import { createCaptureReader } from './capture.ts';
import { openClient } from './client.ts';
import { rateLeaders } from './frame.ts';
import { identify, isFirmwareBefore } from './identity.ts';
import { statusSchema } from './status.ts';
import { byName } from './testing/wire.ts';

const FOLDER = referencePath('logger-protocol/transcripts');

const stepsOf = (file) =>
  readFileSync(`${FOLDER}/${file}`, 'utf8')
    .trim()
    .split('\n')
    .map((step) => JSON.parse(step));

const bytesOf = ({ recv }) => Buffer.from(recv.join(''), 'latin1');

function clientOf(steps) {
  const open = async (_address, { onBytes }) => ({
    write: async (sent) => onBytes(bytesOf(steps.find(({ send }) => send === Buffer.from(sent).toString()))),
  });
  return openClient({ transport: { open }, address: '', clock: testClock() });
}

describe.skipIf(!hasReferenceData)('the real firmware', () => {
  test('every frame with known values decodes exactly', () => {
    let checked = 0;
    for (const file of readdirSync(FOLDER)) {
      const frames = [];
      const capture = createCaptureReader((frame) => frames.push(byName(frame)));
      for (const step of stepsOf(file)) {
        frames.length = 0;
        capture.take(bytesOf(step));
        capture.end();
        if (!step.decoded) continue;
        expect(frames, `${file}: ${step.note}`).toEqual(
          step.decoded.map((each) => mapValues(each, (value) => value + 0)),
        );
        checked += frames.length;
      }
    }
    expect(checked).toBeGreaterThan(100);
  });

  test('channels of one rate always come together', () => {
    const frames = [];
    const capture = createCaptureReader((frame) => frames.push(frame));
    for (const step of ['laps.jsonl', 'stream-wide.jsonl', 'stream-usb.jsonl'].flatMap(stepsOf))
      capture.take(bytesOf(step));
    expect(frames.length).toBeGreaterThan(100);
    for (const { channels, values } of frames) {
      expect(rateLeaders(channels).map((leader) => isNaN(values[leader]))).toEqual([...values].map(isNaN));
    }
  });

  test.each([
    ['pro-mk2', 'RCP_MK2', { analog: 8, pwm: 4, canChan: 100 }, 50],
    ['pro-mk3', 'RCP_MK3', { analog: 9, pwm: 0, canChan: 100 }, 50],
    ['track', 'RCT', { analog: 1, timer: 0, canChan: 10 }, 0],
    ['track-mk2', 'RCT_MK2', { analog: 1, gpio: 0, canChan: 100 }, 0],
  ])('of a %s is recognised, and its status read whole', async (model, modelCode, channels, tracks) => {
    const client = await clientOf(stepsOf(`defaults-${model}.jsonl`));
    expect(await identify(client)).toMatchObject({
      modelCode,
      firmware: '2.19.0',
      capabilities: { channels, db: { tracks } },
    });
    const status = await client.request('getStatus');
    expect(
      JSON.stringify(statusSchema.parse(status))
        .match(/"\w+":/g)
        .sort(),
    ).toEqual(
      JSON.stringify(status)
        .match(/"\w+":/g)
        .sort(),
    );
  });
});

test('firmware versions compare as numbers', () => {
  const versions = ['1.99.9', '2.9.0', '2.18.4', '2.19.0', '2.100.0', '3.0.0'];
  expect(versions.filter((version) => isFirmwareBefore(version))).toEqual(['1.99.9', '2.9.0', '2.18.4']);
});
