import { Cancelled, messageOf, UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { claimsFor, type Claim } from '@rtd/core/logs/claim';
import type { Imported } from '@rtd/core/logs/importLogs';
import type { Session } from '@rtd/core/sessions/session';
import { reportUsage } from '@rtd/core/usage/usage';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useLiveStore, type Store } from '../state/live';
import { defineShared } from '../state/shared';

export interface Offered {
  file: InputFile;
  importedAs?: Session;
}

type ImportFlow =
  | { phase: 'idle' }
  | { phase: 'asking'; offered: Offered[] }
  | { phase: 'running'; label: string; fraction: number; onCancel(): void }
  | { phase: 'done'; imported: Imported[]; claims: Claim[]; failures: string[] };

/** Kept outside any screen, so that an import goes on wherever the user goes. */
export const importFlow = defineShared<ImportFlow>('importFlow', { phase: 'idle' });

const loadImporter = () => import('@rtd/core/logs/importLogs');

/** One new file starts at once. Several, or one seen before, raise a question first. */
async function offerFiles(cockpit: Cockpit, store: Store, files: InputFile[]) {
  if (files.length === 0) return;
  const { findImported } = await loadImporter();
  const offered: Offered[] = [];
  for (const file of files) offered.push({ file, importedAs: await findImported(cockpit, file) });
  if (importFlow.get(store.getState()).phase === 'running')
    throw new UserError('Wait for this import to finish, or cancel it.');
  if (files.length > 1 || offered[0].importedAs) store.dispatch(importFlow.set({ phase: 'asking', offered }));
  else await runImport(cockpit, store, [files]);
}

/** Makes one session of each group of files. One that fails does not stop the rest. */
async function runImport(cockpit: Cockpit, { dispatch }: Store, groups: InputFile[][]) {
  const controller = new AbortController();
  const onCancel = () => controller.abort();
  const imported: Imported[] = [];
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
      const { importLogs } = await loadImporter();

      imported.push(await importLogs(cockpit, files, { signal: controller.signal, onProgress }));
    } catch (error) {
      if (error instanceof Cancelled) break;
      failures.push(messageOf(error));
    }
  }
  const claims = (await claimsFor(cockpit, imported).catch(cockpit.faults.in('guessing whose laps'))) ?? [];
  const hasNews = imported.length + failures.length > 0;
  dispatch(importFlow.set(hasNews ? { phase: 'done', imported, claims, failures } : { phase: 'idle' }));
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
    closeImport,
    openImported({ id }: Session) {
      closeImport();
      openSession(id);
    },
  };
}
