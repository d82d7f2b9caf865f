import { Cancelled, messageOf, UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { watched } from '@rtd/core/base/watched';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { Imported } from '@rtd/core/logs/importLogs';
import type { Session } from '@rtd/core/sessions/session';
import { reportUsage } from '@rtd/core/usage/usage';
import { openScreen } from '../navigation/routes';

export interface Offered {
  file: InputFile;
  importedAs?: Session;
}

type ImportFlow =
  | { phase: 'idle' }
  | { phase: 'asking'; offered: Offered[] }
  | { phase: 'running'; label: string; fraction: number; onCancel(): void }
  | { phase: 'done'; imported: Imported[]; failures: string[] };

/** Kept outside any screen, so that an import goes on wherever the user goes. */
export const importFlow = watched<ImportFlow>({ phase: 'idle' });

export const closeImport = () => importFlow.set({ phase: 'idle' });

export function openImported({ id }: Session) {
  closeImport();
  openScreen('Session', { sessionId: id });
}

const loadImporter = () => import('@rtd/core/logs/importLogs');

/** One new file starts at once. Several, or one seen before, raise a question first. */
export async function offerFiles(cockpit: Cockpit, files: InputFile[]) {
  if (files.length === 0) return;
  const { findImported } = await loadImporter();
  const offered: Offered[] = [];
  for (const file of files) offered.push({ file, importedAs: await findImported(cockpit, file) });
  if (importFlow.get().phase === 'running') throw new UserError('Wait for this import to finish, or cancel it.');
  if (files.length > 1 || offered[0].importedAs) importFlow.set({ phase: 'asking', offered });
  else await runImport(cockpit, [files]);
}

/** Makes one session of each group of files. One that fails does not stop the rest. */
export async function runImport(cockpit: Cockpit, groups: InputFile[][]) {
  const controller = new AbortController();
  const imported: Imported[] = [];
  const failures: string[] = [];
  for (const [index, files] of groups.entries()) {
    const label = files.length > 1 ? `Joining ${files.length} files` : `Importing ${files[0].name}`;
    const shareAt = (fraction: number) => Math.floor((100 * (index + fraction)) / groups.length) / 100;
    importFlow.set({ phase: 'running', label, fraction: shareAt(0), onCancel: () => controller.abort() });
    try {
      const { importLogs } = await loadImporter();
      const onProgress = (fraction: number) => importFlow.patch({ fraction: shareAt(fraction) });
      imported.push(await importLogs(cockpit, files, { signal: controller.signal, onProgress }));
    } catch (error) {
      if (error instanceof Cancelled) break;
      failures.push(messageOf(error));
    }
  }
  importFlow.set(imported.length + failures.length > 0 ? { phase: 'done', imported, failures } : { phase: 'idle' });
  for (const { laps } of imported) reportUsage(cockpit, { name: 'session_imported', laps: laps.length });
}
