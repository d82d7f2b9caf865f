import { compareLaps, usualReference } from '@rtd/core/analysis/comparison';
import { cornerMapsPreference } from '@rtd/core/analysis/debrief/corners';
import { costliestOf, debriefOf, type CornerLoss, type Debrief } from '@rtd/core/analysis/debrief/debrief';
import { describeFinding } from '@rtd/core/analysis/debrief/reasons';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { UserError } from '@rtd/core/base/errors';
import { UNIT_SYSTEMS } from '@rtd/core/channels/display';
import { countOf, formatDelta } from '@rtd/core/channels/numbers';
import { isDriversBest } from '@rtd/core/timing/laps/bests';
import { decimalsOf, formatTimeOf } from '@rtd/core/timing/laps/lap';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openDriving } from '../openDriving.ts';
import { TIME_OPTIONS, TIME_USAGE, timeOf } from '../timeOptions.ts';

export const usage = `debrief FILE --lap N [--against M] [--imperial] [--json] ${LINE_USAGE} ${TIME_USAGE}`;

const OPTIONS = {
  ...LINE_OPTIONS,
  ...TIME_OPTIONS,
  lap: { type: 'string' },
  against: { type: 'string' },
  imperial: { type: 'boolean' },
  json: { type: 'boolean' },
} as const;

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length === 0 || values.lap === undefined) throw new UserError(`Name a file and a lap: ${usage}`);
  const { sessions, session, ...log } = await openDriving(positionals, linesOf(values), timeOf(values));
  const laps = log.laps.map((each) => ({ ...each, sessionId: session.id }));

  const lap = lapNumbered(values.lap, laps);
  const reference = values.against === undefined ? usualReference(lap, laps) : lapNumbered(values.against, laps);
  if (!reference) throw new UserError(`There is no other lap to compare lap ${lap.number} with.`);
  const usesBestPasses = isDriversBest(lap, laps) && values.against === undefined;
  const cornerMaps = cornerMapsPreference.read(await log.entries.all(session.id));
  const comparison = await compareLaps(sessions, [lap, reference], laps, cornerMaps);
  const debrief = await debriefOf(sessions, comparison, usesBestPasses ? laps : undefined);

  function findingOf({ finding, against }: CornerLoss) {
    const words = describeFinding(finding, UNIT_SYSTEMS[values.imperial ? 'imperial' : 'metric']);
    return usesBestPasses ? `${words} (best pass: lap ${against.number})` : words;
  }
  if (values.json) {
    const corners = debrief.losses.map((loss) => {
      const { corner, lostMs, against } = loss;
      const [startM, endM] = [corner.startM, corner.endM].map(Math.round);
      const isSure = loss.finding.kind === 'measured';
      return { name: corner.name, startM, endM, lostMs, finding: findingOf(loss), isSure, againstLap: against.number };
    });
    console.log(JSON.stringify({ lap: lap.number, gapMs: debrief.gapMs, corners }));
  } else {
    const against = usesBestPasses ? 'the best pass through each corner' : `lap ${reference.number}`;
    console.log(
      `Lap ${lap.number}, ${formatTimeOf(lap, lap.timeMs)}: ${formatDelta(debrief.gapMs, decimalsOf([lap], 2))} s against ${against}`,
    );
    printCorners(debrief, findingOf);
  }
}

function lapNumbered(text: string, laps: SessionLap[]) {
  const lap = laps.find(({ number }) => number === Number(text));
  if (!lap) throw new UserError(`There is no lap ${text}: the log has ${countOf(laps.length, 'complete lap')}.`);
  return lap;
}

function printCorners(debrief: Debrief, findingOf: (loss: CornerLoss) => string) {
  const width = Math.max(...debrief.losses.map(({ corner }) => corner.name.length));
  for (const [title, losses] of Object.entries({
    'Costliest corners': costliestOf(debrief),
    'All corners': debrief.losses,
  })) {
    if (losses.length > 0) console.log(`\n${title}`);
    for (const loss of losses) {
      console.log(`  ${loss.corner.name.padEnd(width)} ${formatDelta(loss.lostMs).padStart(7)} s  ${findingOf(loss)}`);
    }
  }
}
