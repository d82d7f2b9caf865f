import { lengthOf } from '@rtd/core/analysis/alignment';
import { UserError } from '@rtd/core/base/errors';
import { UNIT_SYSTEMS } from '@rtd/core/channels/display';
import { coach } from '@rtd/core/coach/coaching';
import { followUp } from '@rtd/core/coach/followUp';
import { modelChoice } from '@rtd/core/coach/model';
import { readPractices, readTellingLaps } from '@rtd/core/coach/practice';
import * as words from '@rtd/core/coach/wording';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openDriving } from '../openDriving.ts';
import type { OpenedLogs } from '../openLogs.ts';
import { oneLine } from '../terminal.ts';
import { TIME_OPTIONS, TIME_USAGE, timeOf } from '../timeOptions.ts';

export const usage = `coach FILE… [--outing N] [--driver NAME] [--against LAP|NAME] [--imperial] [--json] ${LINE_USAGE} ${TIME_USAGE}`;

const OPTIONS = {
  ...LINE_OPTIONS,
  ...TIME_OPTIONS,
  outing: { type: 'string' },
  driver: { type: 'string' },
  against: { type: 'string' },
  imperial: { type: 'boolean' },
  json: { type: 'boolean' },
} as const;

const isCalled = (driver: string | null, name: string) => driver?.toLowerCase() === name.toLowerCase();
const numbersOf = (laps: readonly { number: number }[]) => laps.map(({ number }) => number).sort((a, b) => a - b);

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const log = await openDriving(positionals, linesOf(values), timeOf(values));
  const practice = await practiceIn(log, values);
  if (values.against !== undefined) await holdAgainst(log, values.against);
  const [coaching, last] = [await coach(log, practice), await followUp(log, practice)];
  const units = UNIT_SYSTEMS[values.imperial ? 'imperial' : 'metric'];

  const tips = coaching.tips.map((tip) => ({
    corner: tip.corner.name,
    startM: Math.round(tip.span.from),
    endM: Math.round(tip.span.to),
    lostMs: tip.lostMs,
    advice: words.describeTip(tip, coaching, units),
    action: tip.action,
    habitLaps: numbersOf(tip.usualLaps),
    modelLaps: numbersOf(tip.modelLaps),
  }));
  const lastTips = (last?.verdicts ?? []).map((verdict) => ({
    corner: verdict.tip.corner.name,
    action: verdict.tip.action,
    outcome: verdict.kind,
    verdict: `${verdict.tip.corner.name}: ${words.describeAction(verdict.tip, units)}. ${words.describeVerdict(verdict)}`,
  }));
  if (values.json) {
    const [lengthM, laps] = [Math.round(lengthOf(coaching.study.reference)), numbersOf(practice.laps)];
    console.log(
      JSON.stringify({ lengthM, potentialMs: coaching.potentialMs, tips, outing: practice.outing, laps, lastTips }),
    );
    return;
  }
  const lines = [words.describePractice(practice), '', ...tips.map(({ advice }, at) => `${at + 1}. ${advice}`)];
  lines.push(...(tips.length ? ['', `Potential: ${words.describePotential(coaching)}`] : [words.whyNoTips(coaching)]));
  if (last && lastTips.length) lines.push('', words.describeLastTime(last), ...lastTips.map(({ verdict }) => verdict));
  for (const line of lines) console.log(oneLine(line));
}

async function practiceIn(
  { documents, session }: OpenedLogs,
  { outing, driver }: { outing?: string; driver?: string },
) {
  const practice = (await readPractices(documents, session.id)).findLast(
    (each) =>
      (outing === undefined || each.outing === Number(outing)) &&
      (driver === undefined || isCalled(each.laps[0].driver, driver)),
  );
  if (practice) return practice;
  const which = `${driver === undefined ? '' : ` by ${driver}`}${outing === undefined ? '' : ` in outing ${outing}`}`;
  throw new UserError(`The log has no clean lap with GPS positions${which}.`);
}

async function holdAgainst({ documents, entries, session }: OpenedLogs, against: string) {
  const takes = /^\d+$/.test(against) ? 'lap' : 'driver';
  const lap = (await readTellingLaps(documents, session.id)).find(({ number, driver }) =>
    takes === 'lap' ? number === Number(against) : isCalled(driver, against),
  );
  if (!lap) throw new UserError(`The log has no clean lap ${takes === 'lap' ? '' : 'by '}${against}.`);
  await entries.of(modelChoice, session.id).put({ sessionId: session.id, atMs: lap.halfwayMs, takes });
}
