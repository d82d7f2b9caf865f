import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { isBlank, ruleProblems, rulesSchema, type Rule } from '../alarms/rule.ts';
import { UserError } from '../base/errors.ts';
import { readText, type InputFile } from '../base/files.ts';
import { newId } from '../base/ids.ts';
import { fitsOneScreen, screensSchema, type DashScreen } from './screens.ts';

const FORMAT = 'race-telemetry-screens';
const VERSION = 1;
const LIMIT_MB = 4;

export interface ScreenSet {
  screens: DashScreen[];
  /** The warnings and alarms that the gauges show. */
  rules: Rule[];
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.number() });
const bodySchema = z.object({ screens: screensSchema.min(1), rules: rulesSchema.default([]) });

export const screensText = (set: ScreenSet) => JSON.stringify({ format: FORMAT, version: VERSION, ...set }, null, 2);

function faultIn({ screens, rules }: ScreenSet) {
  const crowded = screens.find(({ gauges }) => !fitsOneScreen(gauges));
  if (crowded) return `The gauges of "${crowded.title}" do not fit one screen.`;
  for (const rule of rules) {
    const [problem] = Object.entries(ruleProblems(rule));
    if (problem) return `${rule.channel}, ${problem.join(': ')}`;
  }
}

/** Everything gets a new id, so that a file can be added beside the screens it was saved from. */
export async function readScreensFile(file: InputFile): Promise<ScreenSet> {
  const text = await readText(file, LIMIT_MB);
  const [syntax, json] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  if (syntax) throw new UserError(`${file.name} is not a screens file, or is damaged. ${syntax.message}`);
  const header = headerSchema.safeParse(json);
  if (!header.success)
    throw new UserError(`${file.name} is not a screens file: it lacks the format's name and version.`);
  if (header.data.version > VERSION) throw new UserError(`${file.name} needs a newer version of this app.`);

  const { data, error } = bodySchema.safeParse(json);
  const fault = data ? faultIn(data) : `${error.issues[0].path.join('.')}: ${error.issues[0].message}`;
  if (!data || fault) throw new UserError(`${file.name} cannot be used. ${fault}`);
  return {
    screens: data.screens.map((screen) => ({
      ...screen,
      id: newId(),
      gauges: screen.gauges.map((gauge) => ({ ...gauge, id: newId() })),
    })),
    rules: data.rules.filter((rule) => !isBlank(rule)),
  };
}
