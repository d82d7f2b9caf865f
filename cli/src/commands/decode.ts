import { UserError } from '@rtd/core/base/errors';
import { createCaptureReader } from '@rtd/core/logger/capture';
import type { Frame } from '@rtd/core/sources/source';
import { parseArgs } from 'node:util';
import { oneLine, print } from '../terminal.ts';

export const usage = "decode [--json] < CAPTURE\n  The frames in a capture of the logger's bytes, a line each.";

const presentIn = ({ channels, values }: Frame) =>
  channels.map((channel, index) => ({ ...channel, value: values[index] })).filter(({ value }) => !Number.isNaN(value));

const asJson = (frame: Frame) =>
  JSON.stringify(Object.fromEntries(presentIn(frame).map(({ name, value }) => [name, value])));

const asText = (frame: Frame) =>
  oneLine(
    presentIn(frame)
      .map(({ name, value, units }) => `${name} ${value} ${units}`.trim())
      .join(', '),
  );

export async function run(args: string[]) {
  const { values } = parseArgs({ args, options: { json: { type: 'boolean' } } });
  if (process.stdin.isTTY) throw new UserError('Give decode a capture on standard input: decode < CAPTURE');

  const spell = values.json ? asJson : asText;
  const lines: string[] = [];
  const capture = createCaptureReader((frame) => lines.push(spell(frame)));
  for await (const bytes of process.stdin) {
    capture.take(bytes);
    await print(lines.splice(0));
  }
  const { frames, messages, unreadableLines, unmatchedFrames } = capture.end();
  await print(lines.splice(0));

  if (messages === 0) {
    throw new UserError(unreadableLines ? 'The capture holds only unreadable data.' : 'The capture is empty.');
  }
  if (frames === 0 && unmatchedFrames > 0) {
    throw new UserError('The capture has no channel list that fits its frames. It must include the reply to getMeta.');
  }
  if (unreadableLines + unmatchedFrames > 0) {
    console.error(`Skipped unreadable lines: ${unreadableLines}. Frames that fit no channel list: ${unmatchedFrames}.`);
  }
}
