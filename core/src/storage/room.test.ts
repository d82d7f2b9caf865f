import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { testDisk } from './testing/disks.ts';

/** Linux lets any user mount a file system in memory, which only this command sees. */
const onSmallDisk = (folder, commands) =>
  spawnSync('unshare', ['-rm', 'sh', '-c', `mount -t tmpfs -o size=16m none "$DISK" && { ${commands}; }`], {
    env: { ...process.env, DISK: folder, NODE: process.execPath, APP: `${import.meta.dirname}/testing/onSmallDisk.ts` },
    encoding: 'utf8',
  });

test('on a disk without one free byte, the app stops sharing, starts after a kill, deletes, records and deletes all', ({
  skip,
}) => {
  const folder = testDisk().pathOf('');
  skip(onSmallDisk(folder, 'true').status !== 0, 'No file system can be mounted here.');
  const { stdout, stderr } = onSmallDisk(folder, '"$NODE" "$APP" "$DISK" fill; "$NODE" "$APP" "$DISK"');
  expect(stdout.trim().split('\n').map(JSON.parse), stderr).toEqual([
    { problem: 'full', freeBytes: 0 },
    { isSharing: false },
    { listed: 2, left: 0, resumed: true, files: ['photos', 'reserve.db'] },
  ]);
});
