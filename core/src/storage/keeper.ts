import { once } from 'es-toolkit';
import { pause, type Clock } from '../base/clock.ts';
import type { Job } from '../base/errors.ts';
import { createFaults } from '../base/faults.ts';
import type { OutputFile } from '../base/files.ts';
import { giveWay } from '../base/giveWay.ts';
import type { Database } from '../database/database.ts';
import type { Preferences } from '../database/preferences.ts';
import { cars, FIRST_CARS_NAME } from '../garage/cars.ts';
import { checkBeforeStart, checksAfterStart } from './checks.ts';
import { listDatabases, type Disk } from './disk.ts';
import { PAGE_BYTES } from './migrate.ts';
import { problemOf, throwPlainly } from './problems.ts';
import { openPages } from './rescue/pages.ts';
import {
  createRescuer,
  RETRY_AFTER_MS,
  StillBeingRescued,
  type DeriveResults,
  type RescueNeeds,
} from './rescue/rescuer.ts';
import { createMakingRoom, keepReserve } from './room.ts';
import { createSoundDatabase } from './soundDatabase.ts';
import { storageOn, type Storage } from './storage.ts';

/** The longest that the dash is kept waiting for the samples of the session that it is taking up. */
const START_WAITS_MS = 3000;
const READS_SAMPLES = /\b(chunks|channel_lists)\b/;

interface Program<App> {
  /** Called a second time, without storage, if the first fails. */
  start(storage: Storage): Promise<App>;
  deriveResults: DeriveResults<App>;
}

/** Starts the app come what may: a damaged database is rescued, and where there is none to be had the app runs without. */
export async function startOnDisk<App>({ disk, clock }: { disk: Disk; clock: Clock }, program: Program<App>) {
  const faults = createFaults(clock);
  let hasStarted = false;
  let needs: RescueNeeds | undefined;

  const sound = createSoundDatabase({
    ...{ disk, clock, faults },
    areReadsVital: () => !hasStarted,
    async onFile(opened) {
      await rescuer.takeUp(opened);
      if (needs) void rescuer.run(needs);
    },
  });
  const rescuer = createRescuer({ disk, clock, faults, database: sound.database });

  const patience = once(() => pause(clock, START_WAITS_MS));
  function samplesOf(sessionId: string) {
    const arriving = rescuer.waitFor(sessionId);
    const giveUp = () => (hasStarted ? arriving : Promise.reject(new StillBeingRescued()));
    return hasStarted ? arriving : Promise.race([arriving, patience().then(giveUp)]);
  }

  // A session that is only half rescued must not be read, backed up or sent as if that were all of it.
  const database: Database = {
    ...sound.database,
    async all(query, ...values) {
      const awaitedId = () => {
        const id = values.find((value) => rescuer.state.get()?.awaited.has(value as string));
        return typeof id === 'string' && READS_SAMPLES.test(query) ? id : undefined;
      };
      for (;;) {
        const rows = await sound.database.all<never>(query, ...values);
        const id = awaitedId();
        if (!id) return rows;
        await samplesOf(id);
      }
    },
  };

  async function startOnStorage(): Promise<App> {
    const kept = await storageOn({ clock, faults, database, makingRoom: createMakingRoom(disk, sound.database) });
    const storage = { ...kept, preferences: lastingUntilClosed(kept.preferences) };
    needs = { storage, deriveResults: async (id) => program.deriveResults(await starting, id) };
    void rescuer.run(needs);
    return program.start(storage);
  }

  /** With data on disk the app must restart to take up its settings. With none, it can simply begin to keep them. */
  async function awaitFirstDatabase({ entries, preferences, garage }: Storage) {
    const hasData = (await listDatabases(disk)).some(
      ({ main, log }) => main.sizeBytes + (log?.sizeBytes ?? 0) > PAGE_BYTES,
    );
    if (hasData) return;
    while (sound.state.get().phase === 'absent') await pause(clock, RETRY_AFTER_MS).then(sound.open);
    await entries.of(cars).replaceAll([{ id: garage.carId(), name: FIRST_CARS_NAME }]);
    await preferences.storeAgain();
  }

  async function lookAfter() {
    if (sound.state.get().phase === 'absent') await awaitFirstDatabase(needs!.storage);
    if (sound.state.get().phase === 'absent') return;
    await keepReserve(disk).catch(() => {});
    for (const inspect of checksAfterStart((await listDatabases(disk)).at(0)?.main.sizeBytes ?? 0)) {
      if ((rescuer.state.get()?.phase ?? 'done') === 'done') await sound.check(false, inspect);
    }
  }

  await sound.open();
  await sound.check(true, (opened) => checkBeforeStart(opened, disk)).catch(faults.in('checking the database'));
  const starting = startOnStorage().catch(async (error) => {
    rescuer.stop();
    await sound.doWithout(error);
    return startOnStorage();
  });
  const app = await starting;
  hasStarted = true;

  const keeper = {
    state: sound.state,
    rescue: rescuer.state,
    /** Settles once the checks that follow a start are over. */
    checked: lookAfter().catch(faults.in('checking the database')),
    markRescueSeen: rescuer.markSeen,
    pauseRescue: rescuer.pause,
    carryOnRescue: rescuer.carryOn,
    removeDamagedFiles: () => rescuer.removeDamagedFiles(needs!).catch(throwPlainly),
    /** The latest, as it was left. */
    async damagedFile({ signal, onProgress }: Job = {}): Promise<OutputFile> {
      const [, damaged] = await listDatabases(disk);
      const pages = await openPages(damaged, () => giveWay({ clock, signal }));
      async function* content() {
        for (let page = 1; page <= pages.count; page++) {
          yield pages.read(page);
          onProgress?.(page / pages.count);
        }
      }
      return { name: `damaged-${damaged.main.name}`, mimeType: 'application/octet-stream', content: content() };
    },
    /** Damaged files too. Nothing can be written afterwards, so a write still under way cannot bring data back. */
    async erase() {
      rescuer.stop();
      await sound.erase();
    },
  };
  return { app, keeper };
}

export type Keeper = Awaited<ReturnType<typeof startOnDisk>>['keeper'];

/** A banner says that there is no storage, so a change of setting need not fail to say it again. */
function lastingUntilClosed(preferences: Preferences): Preferences {
  const quietly =
    (store: Preferences['set']): Preferences['set'] =>
    (preference, value) =>
      store(preference, value).catch((error) => {
        if (problemOf(error) !== 'absent') throw error;
      });
  return { ...preferences, set: quietly(preferences.set), suggest: quietly(preferences.suggest) };
}
