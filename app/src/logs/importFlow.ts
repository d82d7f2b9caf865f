import { Cancelled, messageOf, UserError, type Job } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { SessionGain } from '@rtd/core/engine/copies/sessionCopy';
import { claimsFor, type Claim } from '@rtd/core/logs/claim';
import { withCompanions } from '@rtd/core/logs/companions';
import type { Imported } from '@rtd/core/logs/importLogs';
import type { Session } from '@rtd/core/sessions/session';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import { reportUsage } from '@rtd/core/usage/usage';
import { chunk, difference, filterAsync } from 'es-toolkit';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useLiveStore, type Store } from '../state/live';
import { defineShared } from '../state/shared';
import { askingTime } from './askingTime';

export interface Offered {
  file: InputFile;
  importedAs?: Session;
}

type ImportFlow =
  | { phase: 'idle' }
  | { phase: 'asking'; offered: Offered[] }
  | { phase: 'running'; label: string; fraction: number; onCancel(): void }
  /** `logs` were picked with the session files, and have yet to be imported. */
  | { phase: 'opened'; opened: SessionGain[]; failures: string[]; logs: InputFile[] }
  | { phase: 'done'; imported: Imported[]; claims: Claim[]; failures: string[] };

/** Kept outside any screen, so that an import goes on wherever the user goes. */
export const importFlow = defineShared<ImportFlow>('importFlow', { phase: 'idle' });

const loadImporter = () => import('@rtd/core/logs/importLogs');

function refuseWhileRunning({ getState }: Store) {
  if (importFlow.get(getState()).phase === 'running')
    throw new UserError('Wait for this import to finish, or cancel it.');
}

/** Session files go first. Of logs, one new one starts at once. Several, or one seen before, raise a question. */
async function offerFiles(cockpit: Cockpit, store: Store, files: InputFile[]) {
  if (files.length === 0) return;
  const sessionFiles = await filterAsync(files, isSessionFile);
  if (sessionFiles.length > 0) return openSessionFiles(cockpit, store, sessionFiles, difference(files, sessionFiles));
  const { findImported } = await loadImporter();
  const offered: Offered[] = [];
  for (const file of withCompanions(files)) offered.push({ file, importedAs: await findImported(cockpit, file) });
  refuseWhileRunning(store);
  if (offered.length > 1 || offered[0].importedAs) store.dispatch(importFlow.set({ phase: 'asking', offered }));
  else await runImport(cockpit, store, [[offered[0].file]]);
}

/** Makes one session of each group of files. One that fails does not stop the rest. */
async function inTurn<Made>(
  { dispatch }: Store,
  groups: InputFile[][],
  make: (files: InputFile[], job: Job) => Promise<Made>,
) {
  const controller = new AbortController();
  const onCancel = () => controller.abort();
  const made: Made[] = [];
  const failures: string[] = [];
  for (const [index, files] of groups.entries()) {
    const label = files.length > 1 ? `Joining ${files.length} files` : `Importing ${files[0].name}`;
    let shown: number | undefined;
    function onProgress(ofGroup: number) {
      const fraction = Math.floor((100 * (index + ofGroup)) / groups.length) / 100;
      if (fraction !== shown) dispatch(importFlow.set({ phase: 'running', label, fraction, onCancel }));
      shown = fraction;
    }
    onProgress(0);
    try {
      made.push(await make(files, { signal: controller.signal, onProgress }));
    } catch (error) {
      if (error instanceof Cancelled) break;
      failures.push(messageOf(error));
    }
  }
  return { made, failures };
}

async function openSessionFiles(cockpit: Cockpit, store: Store, files: InputFile[], logs: InputFile[]) {
  refuseWhileRunning(store);
  const { made: opened, failures } = await inTurn(store, chunk(files, 1), ([file], job) =>
    openSessionFile(cockpit, file, job),
  );
  const hasNews = opened.length + failures.length > 0;
  store.dispatch(importFlow.set(hasNews ? { phase: 'opened', opened, failures, logs } : { phase: 'idle' }));
}

async function runImport(cockpit: Cockpit, store: Store, groups: InputFile[][], asksAgain = false) {
  const { made: imported, failures } = await inTurn(store, groups, (files, job) =>
    askingTime({ preferences: cockpit.preferences, store, asksAgain }, async (chooseTime) =>
      (await loadImporter()).importLogs(cockpit, files, { ...job, chooseTime }),
    ),
  );
  const claims = (await claimsFor(cockpit, imported).catch(cockpit.faults.in('guessing whose laps'))) ?? [];
  const hasNews = imported.length + failures.length > 0;
  store.dispatch(importFlow.set(hasNews ? { phase: 'done', imported, claims, failures } : { phase: 'idle' }));
  for (const { laps } of imported) reportUsage(cockpit, { name: 'session_imported', laps: laps.length });
}

export function useImport() {
  const cockpit = useCockpit();
  const store = useLiveStore();
  const { openSession } = useSessionRoutes();
  const closeImport = () => store.dispatch(importFlow.set({ phase: 'idle' }));
  return {
    offerFiles: (files: InputFile[]) => offerFiles(cockpit, store, files),
    runImport: (groups: InputFile[][]) => runImport(cockpit, store, groups),
    /** Also the way to correct what was said of its time. */
    importAgain: (file: InputFile) => runImport(cockpit, store, [[file]], true),
    closeImport,
    openImported({ id }: Session) {
      closeImport();
      openSession(id);
    },
  };
}
