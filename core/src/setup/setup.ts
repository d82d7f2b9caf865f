import type { Clock } from '../base/clock.ts';
import { UserError } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import type { Secrets } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Documents } from '../database/documents.ts';
import { LinkError } from '../links/problems.ts';
import type { Connection } from '../logger/connection.ts';
import type { LoggerIdentity } from '../logger/identity.ts';
import { hasUnsaved, WriteError } from './failure.ts';
import { sourceOf, unitIdOf } from './files/rcp.ts';
import { openConfigLink, type ConfigLink } from './reader.ts';
import { watchSilence } from './status/silence.ts';
import { createArchive } from './steps/archive.ts';
import { createEditing } from './steps/editing.ts';
import { createLoading } from './steps/loading.ts';
import { withStoredEdits, type SetupState } from './steps/openSetup.ts';
import { readFromLogger } from './steps/reading.ts';
import { writeToLogger } from './steps/writing.ts';
import { refuseOldFirmware } from './writer.ts';

interface Needs {
  clock: Clock;
  faults: Faults;
  documents: Documents;
  secrets: Secrets;
  connection: Pick<Connection, 'state' | 'request' | 'withoutSamples'>;
}

/** One connection to one logger. Its link dies with it, so nothing meant for this logger can reach the next. */
interface Visit {
  logger: LoggerIdentity;
  link: ConfigLink;
  read?: Promise<void>;
}

function visitTo(logger: LoggerIdentity, connection: Needs['connection']): Visit {
  const request: Connection['request'] = async (...args) => {
    if (connection.state.get().logger !== logger) throw new LinkError('lost');
    return connection.request(...args);
  };
  return { logger, link: openConfigLink({ request }, logger) };
}

const CLOSED: SetupState = {
  opened: null,
  isCurrent: false,
  reading: null,
  readError: null,
  storeError: null,
  writing: null,
  silent: null,
};

export function createSetup({ connection, faults, ...storage }: Needs) {
  const state = watched(CLOSED);
  const archive = createArchive(storage);
  const needs = { state, archive, clock: storage.clock };
  const silence = watchSilence((silent) => state.patch({ silent }));
  let visit: Visit | undefined;
  let writeInHand = new AbortController();

  const stopFollowing = connection.state.subscribe(({ logger }) => {
    if (logger === (visit?.logger ?? null)) return;
    visit = logger ? visitTo(logger, connection) : undefined;
    const { opened } = state.get();
    const isAnother = logger && opened?.logger.unitId !== unitIdOf(logger);
    state.patch({ isCurrent: false, readError: null, opened: isAnother ? null : opened });
    silence.startAgain();
    if (logger) readIfUpdated(logger).catch(faults.in('looking for a lost setup'));
  });

  async function read(from: Visit) {
    const isRead = await readFromLogger(from.logger, from.link, needs);
    state.patch(visit === from ? { isCurrent: isRead } : { readError: null });
    from.read = undefined;
  }

  async function readAgain() {
    if (visit && !state.get().writing) await (visit.read ??= read(visit));
  }

  async function readIfConnected() {
    await readAgain();
    const { readError } = state.get();
    if (visit && readError) throw new UserError(`Could not read the logger first. ${readError}`);
  }

  async function readIfUpdated(logger: LoggerIdentity) {
    const latest = await archive.latestSnapshot(unitIdOf(logger));
    if (latest && sourceOf(latest.setup).firmware !== logger.firmware) await readAgain();
  }

  async function openLastLogger() {
    const latest = await archive.latestSnapshot();
    const opened = latest && (await withStoredEdits(latest.setup, archive));
    if (opened && !visit && !state.get().opened) state.patch({ opened });
  }

  function writableLink() {
    const { opened, isCurrent, writing, reading } = state.get();
    if (!visit || !opened || !isCurrent) throw new LinkError('lost');
    if (writing || reading !== null) throw new UserError('The logger is busy. Try again in a moment.');
    refuseOldFirmware(opened.logger);
    return visit.link;
  }

  async function write(goal: 'edits' | 'restore') {
    const link = writableLink();
    writeInHand = new AbortController();
    state.patch({ writing: { step: 'backUp', applied: [], fraction: 0 } });
    try {
      await writeToLogger(goal, { ...link, withoutSamples: connection.withoutSamples }, writeInHand.signal, needs);
    } catch (error) {
      if (error instanceof WriteError) {
        state.patch({ writing: null, isCurrent: false });
        await readAgain();
      }
      throw error;
    } finally {
      state.patch({ writing: null });
      silence.startAgain();
    }
  }

  return {
    state: state as Watched<SetupState>,
    take: silence.take,
    ...createEditing(needs),
    ...createLoading(needs, readIfConnected),
    readAgain,

    /** Nothing is read until this is called, since a long reply costs samples on Bluetooth. */
    async open() {
      if (!visit && !state.get().opened) await openLastLogger();
      if (!state.get().isCurrent) await readAgain();
    },

    write: () => write('edits'),
    /** Takes back a write that did not finish. The edits stay. */
    restore: () => write('restore'),
    cancelWrite: () => writeInHand.abort(),

    /** Accepts the logger as it is. Its earlier setup stays among the snapshots. */
    async declineLostSetup() {
      const opened = state.get().opened!;
      state.patch({ opened: { ...opened, lostSetup: null } });
      await archive.takeSnapshot(opened.logger.unitId, { ...opened.held, ...opened.header }, 'read');
    },

    async calibrateImu() {
      const link = writableLink();
      // Saving the calibration would save the half-written settings with it.
      const { unfinished } = state.get().opened!;
      if (unfinished && hasUnsaved(unfinished)) throw new UserError('Retry or restore the unfinished write first.');
      await link.request('calImu', 1);
      await link.request('flashCfg');
      await readAgain();
    },

    stop() {
      stopFollowing();
      writeInHand.abort();
      return archive.settled();
    },
  };
}
