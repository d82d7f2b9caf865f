import { UserError } from '@rtd/core/base/errors';
import { parseTyped } from '@rtd/core/channels/typed';
import { clockStartSchema, lineSchema, type Line, type Lines } from '@rtd/core/tracks/track';

export const LINE_OPTIONS = {
  line: { type: 'string' },
  finish: { type: 'string' },
  start: { type: 'string' },
} as const;
export const LINE_USAGE = '[--line LAT,LON,HEADING [--finish LAT,LON,HEADING [--start beam|launch]]]';

/** Without a heading, the path driven supplies it. */
function parseLine(option: string, text: string): Line {
  const [lat, lon, heading, ...extra] = text.split(',').map((part) => parseTyped(part, { largest: 360 }));
  const line = lineSchema.safeParse({
    lat,
    lon,
    ...(heading !== undefined && { headingDeg: heading < 0 ? heading + 360 : heading }),
  });
  if (line.success && extra.length === 0) return line.data;
  throw new UserError(
    `--${option} must be LAT,LON,HEADING in degrees, such as 38.16153,-122.45462,309, not "${text}".`,
  );
}

export function linesOf({
  line,
  finish,
  start,
}: {
  line?: string;
  finish?: string;
  start?: string;
}): Lines | undefined {
  if (line === undefined && finish !== undefined) throw new UserError('--finish needs --line for the start.');
  if (finish === undefined && start !== undefined) throw new UserError('--start is for a course with a --finish.');
  const { success, data: clockStart } = clockStartSchema.optional().safeParse(start);
  if (!success) throw new UserError(`--start must be beam or launch, not "${start}".`);
  if (line === undefined) return undefined;
  const startFinish = parseLine('line', line);
  return finish === undefined ? { startFinish } : { startFinish, finish: parseLine('finish', finish), clockStart };
}
