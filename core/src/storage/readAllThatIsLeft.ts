import type { Clock } from '../base/clock.ts';
import { UserError } from '../base/errors.ts';
import { createFaults } from '../base/faults.ts';
import { checkBeforeStart, checksAfterStart } from './checks.ts';
import type { Disk } from './disk.ts';
import { StorageError } from './problems.ts';
import { createRescuer, type DeriveResults } from './rescue/rescuer.ts';
import { createSoundDatabase } from './soundDatabase.ts';
import { storageOn, type Storage } from './storage.ts';

/** For a command, which can wait where the dash cannot: checks the whole database, and sees any rescue to its end. */
export async function readAllThatIsLeft(disk: Disk, clock: Clock, deriveResults: DeriveResults<Storage>) {
  // Nothing else needs a turn, and nothing is worth trying again.
  const timeless = { ...clock, monotonicMs: () => 0, after: () => () => {} };
  const ports = { disk, clock: timeless, faults: createFaults(clock) };
  const sound = createSoundDatabase({ ...ports, areReadsVital: () => true, onFile: (file) => rescuer.takeUp(file) });
  const { database } = sound;
  const rescuer = createRescuer({ ...ports, database });

  await sound.open();
  const state = sound.state.get();
  if (state.phase === 'absent') throw new UserError(state.reason);
  await sound.check(true, (opened) => checkBeforeStart(opened, disk));
  for (const inspect of checksAfterStart(0))
    if (rescuer.state.get()?.phase !== 'running') await sound.check(true, inspect);

  const isDamaged = rescuer.state.get()?.phase === 'running';
  const storage = await storageOn({ ...ports, database, makingRoom: (work) => work(database) });
  await new Promise((resolve, reject) => {
    rescuer.state.subscribe((now) => now?.phase === 'stalled' && reject(new StorageError(now.problem)));
    void rescuer.run({ storage, deriveResults: (id) => deriveResults(storage, id) }).then(resolve);
  });
  return { storage, losses: isDamaged ? rescuer.state.get()!.losses : null };
}
