import { UserError } from '@rtd/core/base/errors';
import { isDeviceKind, PROTOCOLS } from '@rtd/core/devices/devices';
import { DEVICE_KINDS, zeroPackets, type Decoded } from '@rtd/core/devices/linked/protocol';
import { createCaptureReader } from '@rtd/core/logger/capture';
import { compact } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { oneLine, print } from '../terminal.ts';

const KINDS = ['logger', ...DEVICE_KINDS];

export const usage = `decode [--from ${KINDS.join('|')}] [--detail] [--json] < CAPTURE
  The frames in a capture of a device's bytes, a line each.`;

const presentIn = ({ frame }: Decoded) =>
  (frame?.channels ?? [])
    .map((channel, index) => ({ ...channel, value: frame!.values[index] }))
    .filter(({ value }) => !Number.isNaN(value));

const asJson = (decoded: Decoded) =>
  JSON.stringify({
    ...Object.fromEntries(presentIn(decoded).map(({ name, value }) => [name, value])),
    ...decoded.detail,
  });

const asText = (decoded: Decoded) =>
  oneLine(
    [
      ...presentIn(decoded).map(({ name, value, units }) => `${name} ${value} ${units}`.trim()),
      ...Object.entries(decoded.detail ?? {}).map(([name, value]) => `${name} ${value}`),
    ].join(', ') || 'No values',
  );

interface Reader {
  take(bytes: Uint8Array): void;
  /** Hands on the last frames, and then throws, or gives what should be said beside them. */
  end(): (string | false)[];
}

const nothingIn = (unreadable: number) =>
  new UserError(unreadable ? 'The capture holds only unreadable data.' : 'The capture is empty.');

function loggerReader(onDecoded: (decoded: Decoded) => void): Reader {
  const capture = createCaptureReader((frame) => onDecoded({ frame }));
  return {
    take: capture.take,
    end() {
      const { frames, messages, unreadableLines, unmatchedFrames } = capture.end();
      if (messages === 0) throw nothingIn(unreadableLines);
      if (frames === 0 && unmatchedFrames > 0) {
        throw new UserError(
          'The capture has no channel list that fits its frames. It must include the reply to getMeta.',
        );
      }
      return [
        unreadableLines + unmatchedFrames > 0 &&
          `Skipped unreadable lines: ${unreadableLines}. Frames that fit no channel list: ${unmatchedFrames}.`,
      ];
    },
  };
}

function readerFor(kind: string, onDecoded: (decoded: Decoded) => void): Reader {
  if (kind === 'logger') return loggerReader(onDecoded);
  if (!isDeviceKind(kind)) throw new UserError(`--from must be one of ${KINDS.join(', ')}, not "${kind}".`);
  const [counts, advised] = [zeroPackets(), new Set<string>()];
  const capture = PROTOCOLS[kind].decode({ counts, report: ({ advice }) => advice && advised.add(advice) }, onDecoded);
  return {
    take: capture.take,
    end() {
      capture.end();
      if (counts.sound === 0) throw nothingIn(counts.passedOver);
      return [...advised, counts.passedOver > 0 && `Packets passed over: ${counts.passedOver}.`];
    },
  };
}

export async function run(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { from: { type: 'string', default: 'logger' }, detail: { type: 'boolean' }, json: { type: 'boolean' } },
  });
  const spell = values.json ? asJson : asText;
  const lines: string[] = [];
  const reader = readerFor(values.from, ({ frame, detail }) => {
    if (values.detail) lines.push(spell({ frame, detail }));
    else if (frame) lines.push(spell({ frame }));
  });
  if (process.stdin.isTTY) throw new UserError('Give decode a capture on standard input: decode < CAPTURE');

  for await (const bytes of process.stdin) {
    reader.take(bytes);
    await print(lines.splice(0));
  }
  const remarks = compact(reader.end());
  await print(lines.splice(0));
  for (const remark of remarks) console.error(remark);
}
