import { Cancelled, messageOf, UserError, type Job } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { giveWay } from '@rtd/core/base/giveWay';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { SessionGain } from '@rtd/core/engine/copies/sessionCopy';
import { claimsFor, type Claim } from '@rtd/core/logs/claim';
import type { Imported } from '@rtd/core/logs/importLogs';
import type { Match } from '@rtd/core/logs/sameDrive/addToSession';
import { rememberedTime } from '@rtd/core/logs/timeAnswers';
import type { Session } from '@rtd/core/sessions/session';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import { reportUsage } from '@rtd/core/usage/usage';
import { chunk, compact, difference, filterAsync, uniqBy } from 'es-toolkit';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useLiveStore, type Store } from '../state/live';
import { defineShared } from '../state/shared';
import { askingTime } from './askingTime';

export interface Offered {
  file: InputFile;
  importedAs?: Session;
}

interface Outcome {
  imported: Imported[];
  failures: string[];
}

/** A folder or a zip. */
export interface Bundle {
  fresh: Offered[];
  knownCount: number;
  troubles: string[];
}

/** `groups` are the same files, as they would be imported apart. `outcome` is that of those picked with them. */
export interface Matched {
  matches: Match[];
  groups: InputFile[][];
  failures: string[];
  outcome: Outcome;
}

export type Added = Match & { gainsSamples: boolean };

type ImportFlow =
  | { phase: 'idle' }
  | { phase: 'asking'; offered: Offered[] }
  | ({ phase: 'bundle' } & Bundle)
  | ({ phase: 'matched' } & Matched)
  | { phase: 'added'; added: Added[]; failures: string[]; outcome: Outcome }
  | { phase: 'running'; label: string; fraction: number; onCancel(): void }
  /** `logs` were picked with the session files, and have yet to be imported. */
  | { phase: 'opened'; opened: SessionGain[]; failures: string[]; logs: InputFile[]; isBundle: boolean }
  | { phase: 'done'; imported: Imported[]; claims: Claim[]; failures: string[] };

/** Kept outside any screen, so that an import goes on wherever the user goes. */
export const importFlow = defineShared<ImportFlow>('importFlow', { phase: 'idle' });

const loadImporter = () => import('@rtd/core/logs/importLogs');
const loadOpener = () => import('@rtd/core/logs/openLog');
const loadBundles = () => import('@rtd/core/logs/bundles/gather');
const loadSameDrive = () => import('@rtd/core/logs/sameDrive/addToSession');

function refuseWhileRunning({ getState }: Store) {
  if (importFlow.get(getState()).phase === 'running')
    throw new UserError('Wait for this import to finish, or cancel it.');
}

/** Zips are opened, and session files go first. Of logs, one new one starts at once. Anything else raises a question. */
async function offerFiles(cockpit: Cockpit, store: Store, given: InputFile[], wasBundle = false) {
  if (given.length === 0) return;
  const { files, troubles, ...gathered } = await (await loadBundles()).gather(given, { clock: cockpit.clock });
  const isBundle = wasBundle || gathered.isBundle;
  const sessionFiles = await filterAsync(files, (file) => isSessionFile(file).catch(() => false));
  refuseWhileRunning(store);
  if (sessionFiles.length > 0)
    return openSessionFiles(cockpit, store, sessionFiles, {
      logs: difference(files, sessionFiles),
      isBundle,
      troubles,
    });
  if (isBundle) return offerBundle(cockpit, store, files, troubles);
  const { findImported } = await loadImporter();
  const offered: Offered[] = [];
  for (const file of files) offered.push({ file, importedAs: await findImported(cockpit, file) });
  refuseWhileRunning(store);
  if (offered.length > 1 || offered[0].importedAs) store.dispatch(importFlow.set({ phase: 'asking', offered }));
  else await runImport(cockpit, store, [[offered[0].file]]);
}

/** What a session holds already, second copies and what is no log are skipped. */
async function offerBundle(cockpit: Cockpit, store: Store, files: InputFile[], troubles: string[]) {
  const [{ lookUp }, { refuseNonLog }] = [await loadImporter(), await loadOpener()];
  async function look([file]: InputFile[], job: Job) {
    const pacing = { signal: job.signal, clock: cockpit.clock };
    await giveWay(pacing);
    const found = await lookUp(cockpit, file).catch((error) => {
      throw new UserError(`${file.name} cannot be opened. ${messageOf(error)}`);
    });
    if (!found.importedAs) await refuseNonLog(file, pacing);
    return { file, ...found };
  }
  const { made, failures, isCancelled } = await inTurn(store, chunk(files, 1), look, 'Checking');
  const fresh = uniqBy(made, ({ fingerprint }) => fingerprint).filter(({ importedAs }) => !importedAs);
  const bundle = { fresh, knownCount: made.length - fresh.length, troubles: [...troubles, ...failures] };
  store.dispatch(importFlow.set(isCancelled ? { phase: 'idle' } : { phase: 'bundle', ...bundle }));
}

/** Makes one session of each group of files. One that fails does not stop the rest. */
async function inTurn<Made>(
  { dispatch }: Store,
  groups: InputFile[][],
  make: (files: InputFile[], job: Job) => Promise<Made>,
  doing = 'Importing',
) {
  const controller = new AbortController();
  const onCancel = () => controller.abort();
  const made: Made[] = [];
  const failures: string[] = [];
  for (const [index, files] of groups.entries()) {
    const label = files.length > 1 ? `Joining ${files.length} files` : `${doing} ${files[0].name}`;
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
  return { made, failures, isCancelled: controller.signal.aborted };
}

async function openSessionFiles(
  cockpit: Cockpit,
  store: Store,
  files: InputFile[],
  { troubles, ...rest }: { logs: InputFile[]; isBundle: boolean; troubles: string[] },
) {
  const { made: opened, failures } = await inTurn(store, chunk(files, 1), ([file], job) =>
    openSessionFile(cockpit, file, job),
  );
  failures.push(...troubles);
  const hasNews = opened.length + failures.length > 0;
  store.dispatch(importFlow.set(hasNews ? { phase: 'opened', opened, failures, ...rest } : { phase: 'idle' }));
}

async function showOutcome(cockpit: Cockpit, store: Store, { imported, failures }: Outcome) {
  const claims = (await claimsFor(cockpit, imported).catch(cockpit.faults.in('guessing whose laps'))) ?? [];
  const hasNews = imported.length + failures.length > 0;
  store.dispatch(importFlow.set(hasNews ? { phase: 'done', imported, claims, failures } : { phase: 'idle' }));
}

/** Empty unless every one of the files is of a drive that was recorded. One that cannot be read is left to its import. */
async function matchesOf(cockpit: Cockpit, files: InputFile[], job: Job) {
  const { findMatches } = await loadSameDrive();
  const matches: Match[] = [];
  for (const file of files) {
    const own = await findMatches(cockpit, file, { ...job, chooseTime: rememberedTime(cockpit.preferences) }).catch(
      () => [],
    );
    if (own.length === 0) return [];
    matches.push(...own);
  }
  return matches;
}

/** Files of a recorded drive are held back for a question. `earlier` is what came of the others, once that is answered. */
async function runImport(
  cockpit: Cockpit,
  store: Store,
  groups: InputFile[][],
  { earlier, asksAgain }: { earlier?: Outcome; asksAgain?: boolean } = {},
) {
  const held: Pick<Matched, 'matches' | 'groups'> = { matches: [], groups: [] };
  const leftOut: string[] = [];
  const { made, failures, isCancelled } = await inTurn(store, groups, async (files, job) => {
    const matches = earlier ? [] : await matchesOf(cockpit, files, job);
    if (matches.length === 0) {
      const { importLogs } = await loadImporter();
      const asking = {
        preferences: cockpit.preferences,
        store,
        asksAgain,
        onLeftOut: (why: string) => leftOut.push(why),
      };
      return askingTime(asking, files, (kept, chooseTime) => importLogs(cockpit, kept, { ...job, chooseTime }));
    }
    held.matches.push(...matches);
    held.groups.push(files);
  });
  const imported = compact(made);
  const outcome = {
    imported: [...(earlier?.imported ?? []), ...imported],
    failures: [...(earlier?.failures ?? []), ...leftOut, ...failures],
  };
  if (held.matches.length > 0 && !isCancelled)
    store.dispatch(importFlow.set({ phase: 'matched', ...held, outcome, failures: [] }));
  else await showOutcome(cockpit, store, outcome);
  for (const { laps } of imported) reportUsage(cockpit, { name: 'session_imported', laps: laps.length });
}

async function offerToSession(cockpit: Cockpit, store: Store, session: Session, given: InputFile[]) {
  const [{ matchSession }, { gather }] = [await loadSameDrive(), await loadBundles()];
  const { files, troubles } = await gather(given, { clock: cockpit.clock });
  refuseWhileRunning(store);
  const lineUp = (one: InputFile[], job: Job) =>
    askingTime({ preferences: cockpit.preferences, store }, one, ([file], chooseTime) =>
      matchSession(cockpit, session, file, { ...job, chooseTime }),
    );
  const { made: matches, failures, isCancelled } = await inTurn(store, chunk(files, 1), lineUp, 'Lining up');
  const rest = { failures: [...troubles, ...failures], outcome: { imported: [], failures: [] } };
  const groups = matches.map(({ file }) => [file]);
  const next: ImportFlow =
    matches.length > 0 ? { phase: 'matched', matches, groups, ...rest } : { phase: 'added', added: [], ...rest };
  store.dispatch(importFlow.set(isCancelled ? { phase: 'idle' } : next));
}

async function addMatches(cockpit: Cockpit, store: Store, { matches, outcome }: Matched) {
  const { addToSession } = await loadSameDrive();
  const waiting = [...matches];
  async function add(_files: InputFile[], job: Job) {
    const match = waiting.shift()!;
    return { ...match, ...(await addToSession(cockpit, match, job)) };
  }
  const { made: added, failures } = await inTurn(
    store,
    matches.map(({ file }) => [file]),
    add,
    'Adding',
  );
  store.dispatch(importFlow.set({ phase: 'added', added, failures, outcome }));
}

export function useImport() {
  const cockpit = useCockpit();
  const store = useLiveStore();
  const { openSession } = useSessionRoutes();
  const closeImport = () => store.dispatch(importFlow.set({ phase: 'idle' }));
  return {
    offerFiles: (files: InputFile[], isBundle?: boolean) => offerFiles(cockpit, store, files, isBundle),
    runImport: (groups: InputFile[][]) => runImport(cockpit, store, groups),
    /** Also the way to correct what was said of its time. */
    importAgain: (file: InputFile) => runImport(cockpit, store, [[file]], { asksAgain: true }),
    offerToSession: (session: Session, files: InputFile[]) => offerToSession(cockpit, store, session, files),
    addMatches: (matched: Matched) => addMatches(cockpit, store, matched),
    keepSeparate: ({ groups, outcome }: Matched) => runImport(cockpit, store, groups, { earlier: outcome }),
    showOutcome: (outcome: Outcome) => showOutcome(cockpit, store, outcome),
    closeImport,
    openImported({ id }: Session) {
      closeImport();
      openSession(id);
    },
  };
}
