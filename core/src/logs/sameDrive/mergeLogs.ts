import { difference, sortBy, uniqBy } from 'es-toolkit';
import type { Pacing } from '../../base/giveWay.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { mergeGaps } from '../../sessions/copies/mergeGaps.ts';
import { endToEnd, joinLogs, nothingJoined, type Joined } from '../joinLogs.ts';
import type { Log } from '../openLog.ts';
import { shifting, signatureOf } from './fit.ts';
import { asSource, mergeRuns, newSourceId } from './mergeRuns.ts';
import { reportFit, sortOut, type Beside, type Outlined } from './sortOut.ts';

/** `isMerged` tells that the blocks come from several sources. */
type OnBlock = (block: SampleBlock, isMerged: boolean) => Promise<void>;

/** The files of one source, which follow each other. */
interface Run {
  logs: Log[];
  sourceId: string;
  outlines: Outlined['outline'][];
  endMs: number;
  shiftAt(ownMs: number): number;
}

/** Reads the logs onto one clock that starts at 0: side by side where they surely ran together, and otherwise end to end. */
export async function mergeLogs(logs: readonly Log[], pacing: Pacing | undefined, onBlock: OnBlock): Promise<Joined> {
  const distinct = uniqBy(logs, ({ fingerprint }) => fingerprint);
  const sorted = distinct.length > 1 ? await sortOut(distinct, pacing) : undefined;
  const joined = sorted?.beside.length
    ? await sideBySide(sorted, pacing, onBlock)
    : await joinLogs(distinct, (block) => onBlock(block, false));
  return { ...joined, copies: difference(logs, distinct).map(({ file }) => file.name) };
}

async function leadingRun(leading: Outlined[]) {
  const logs = leading.map(({ log }) => log);
  const files = leading.length > 1 ? (await joinLogs(logs, async () => {})).files : [];
  const offsetOf = ({ log }: Outlined) => files.find((file) => file.fingerprint === log.fingerprint)?.offsetMs ?? 0;
  const endMs = Math.max(...leading.map((each) => offsetOf(each) + each.outline.endMs));
  const run: Run = {
    logs,
    sourceId: 'logger',
    outlines: leading.map(({ outline }) => outline),
    endMs,
    shiftAt: () => 0,
  };
  return { run, offsetOf };
}

function runBeside({ log, outline, fits }: Beside, earlier: Run[], offsetOf: (leader: Outlined) => number): Run {
  const anchors = fits.flatMap(({ anchors: own, against }) =>
    own.map(({ atMs, shiftMs }) => ({ atMs, shiftMs: shiftMs + offsetOf(against) })),
  );
  const shiftAt = shifting(sortBy(anchors, ['atMs']), outline);
  const { endMs } = outline;
  const isApart = (other: Run) =>
    other.shiftAt(0) > endMs + shiftAt(endMs) || other.endMs + other.shiftAt(other.endMs) < shiftAt(0);
  // One device's next file keeps its channels' names.
  const fellows = earlier.slice(1).filter(({ outlines }) => signatureOf(outlines[0]) === signatureOf(outline));
  const sourceId = fits.every(({ isSameLogger }) => isSameLogger)
    ? 'logger'
    : ((fellows.every(isApart) ? fellows[0]?.sourceId : undefined) ?? newSourceId(earlier.map((run) => run.sourceId)));
  return { logs: [log], sourceId, outlines: [outline], endMs, shiftAt };
}

async function sideBySide(
  { leading, beside }: Awaited<ReturnType<typeof sortOut>>,
  pacing: Pacing | undefined,
  onBlock: OnBlock,
) {
  const { run: first, offsetOf } = await leadingRun(leading);
  const runs = [first];
  for (const each of beside) runs.push(runBeside(each, runs, offsetOf));
  const leadMs = -Math.min(...runs.map(({ shiftAt }) => shiftAt(0)));

  const taken: SampleBlock['channels'][] = [];
  const parts = runs.map(({ logs, sourceId, outlines, endMs, shiftAt }) => {
    const source = asSource(sourceId, taken.flat(), (ownMs) => shiftAt(ownMs) + leadMs);
    taken.push(...outlines.map(({ channels }) => source.named(channels)));
    const joined = nothingJoined();
    const place = (ownMs: number) => ownMs + shiftAt(ownMs) + leadMs;
    return { joined, endMs, place, blocks: source.place(endToEnd(logs, joined)) };
  });
  const blocks = parts.map((part) => part.blocks);
  for await (const block of mergeRuns(blocks, pacing)) await onBlock(block, true);

  const fits = beside.map(({ log, outline, fits: [fit] }) => ({
    ...reportFit(log.file.name, outline, fit.against.outline, fit),
    against: fit.against.log.file.name,
  }));
  const placed = parts.map(onSessionClock);
  const whole = placed.reduce(together);
  const bySatellites = placed.find((_, at) => runs[at].outlines.some(({ satellite }) => satellite.tMs.length > 0));
  return { ...whole, startedUtcMs: bySatellites?.startedUtcMs ?? whole.startedUtcMs, fits };
}

type Placed = Joined & { startMs: number; endMs: number };

function onSessionClock({
  joined,
  endMs,
  place,
}: {
  joined: Joined;
  endMs: number;
  place(ownMs: number): number;
}): Placed {
  const { files, gaps, hints, startedUtcMs } = joined;
  return {
    ...joined,
    ...{ startMs: place(0), endMs: place(endMs), startedUtcMs: startedUtcMs && startedUtcMs - place(0) },
    files: files.map((file) => ({ ...file, offsetMs: place(file.offsetMs ?? 0) })),
    gaps: gaps.map((gap) => ({ ...gap, fromMs: place(gap.fromMs), toMs: place(gap.toMs) })),
    hints: {
      ...hints,
      laps: hints.laps.map((lap) => ({ startMs: place(lap.startMs), endMs: place(lap.endMs) })),
      crossingsMs: hints.crossingsMs.map(place),
    },
  };
}

/** What the better one says stands, and the other fills in the rest. */
function together(better: Placed, other: Placed): Placed {
  const { laps, crossingsMs } =
    better.hints.laps.length > 0 || other.hints.laps.length === 0 ? better.hints : other.hints;
  const { startFinish, finish } = better.hints.startFinish ? better.hints : other.hints;
  return {
    ...better,
    ...{ startMs: Math.min(better.startMs, other.startMs), endMs: Math.max(better.endMs, other.endMs) },
    files: [...better.files, ...other.files],
    gaps: mergeGaps(better, other),
    hints: { ...better.hints, laps, crossingsMs, startFinish, finish, traps: better.hints.traps ?? other.hints.traps },
    startedUtcMs: better.startedUtcMs ?? other.startedUtcMs,
    driver: better.driver ?? other.driver,
    car: better.car ?? other.car,
  };
}
