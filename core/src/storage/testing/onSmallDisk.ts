// Runs on a file system of a few megabytes, fills it to the last byte, and prints what the app can still do.
import { nodeDisk } from '@rtd/cli/nodeDisk';
import { attempt } from 'es-toolkit';
import { appendFileSync } from 'node:fs';
import { testClock } from '../../../../test/support/testClock.ts';
import { podiumOnPreference } from '../../podium/podium.ts';
import { deleteAll } from '../deleteAll.ts';
import { carOn } from './season.ts';

const [folder, act] = process.argv.slice(2);
const disk = nodeDisk(folder);
const takeTheRest = () => attempt(() => appendFileSync(`${folder}/photos`, Buffer.alloc(32e6)));
const isRecording = ({ recorder }) => recorder.state.get().session !== null && !recorder.state.get().isBlocked;

if (act === 'fill') {
  const car = await carOn(disk);
  await car.preferences.set(podiumOnPreference, true);
  await car.driveLaps(Array(10).fill(30));
  await car.recorder.end('rest');
  takeTheRest();
  do await car.driveLaps([30]);
  while (isRecording(car));
  console.log(JSON.stringify({ problem: car.keeper.state.get().lastProblem, freeBytes: await disk.freeBytes() }));
  await car.preferences.set(podiumOnPreference, false).catch(() => {});
  process.kill(process.pid, 'SIGKILL');
}

takeTheRest();
const car = await carOn(disk, testClock(Date.UTC(2028, 0)));
await car.keeper.checked;
console.log(JSON.stringify({ isSharing: car.preferences.get(podiumOnPreference) }));
const before = await car.sessions.list();
takeTheRest();
await car.sessions.remove(before[1].id);
await car.sessions.purge(before[1].id);
await car.driveLaps([10]);
const outcome = { listed: before.length, left: await car.sessions.rowCount(before[1].id), resumed: isRecording(car) };
takeTheRest();
await deleteAll(car);
console.log(JSON.stringify({ ...outcome, files: (await disk.list()).map(({ name }) => name) }));
