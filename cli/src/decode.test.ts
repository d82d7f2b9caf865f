import { line, listOf, sparse } from '@rtd/core/logger/testing/wire';
import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const decode = (input, ...args) =>
  spawnSync(process.execPath, [`${import.meta.dirname}/main.ts`, 'decode', ...args], { input, encoding: 'utf8' });

const CAPTURE = `4,3]}}\r\n${line({ meta: listOf(['RPM', 'TPS']) })}${line(sparse([6400, 87.5]))}${line(sparse([null, 0])).trim()}`;

test('a capture gives a line for each frame, with what was skipped kept apart', () => {
  expect(decode(CAPTURE, '--json')).toMatchObject({
    status: 0,
    stdout: '{"RPM":6400,"TPS":87.5}\n{"TPS":0}\n',
    stderr: expect.stringContaining('unreadable lines: 1'),
  });
  expect(decode(CAPTURE).stdout).toBe('RPM 6400, TPS 87.5\nTPS 0\n');
});

test('a dongle’s capture gives a line for each reply, and its errors as advice', () => {
  const capture = '7E804410C1AF8\r7E903410D64\r\r>NO DATA\r\r>';
  expect(decode(capture, '--from', 'elm327', '--json')).toMatchObject({
    status: 0,
    stdout: '{"RPM":1726}\n{"Speed":100}\n',
    stderr: expect.stringContaining('Turn the ignition on'),
  });
  expect(decode(capture, '--from', 'racebox')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching('unreadable'),
  });
});

test.each([
  ['', /^The capture is empty\.\n$/],
  ['\x00\x01 noise', /^.*only unreadable data\.\n$/],
  [line(sparse([1])), /^.*no channel list.*\n$/],
])('%j fails with one line that names the cause', (input, cause) => {
  expect(decode(input, '--json')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(cause) });
});
