import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { formatClock } from '../../channels/numbers.ts';
import { parseTyped } from '../../channels/typed.ts';
import { lengthMs, litresSchema, overlapMs, type PitStop } from './stop.ts';

/** "1:12:05", "4:30" or "45", in milliseconds. NaN for anything else. */
export function parseClock(text: string) {
  const seconds = parseTyped(text, { unit: 's' });
  return seconds >= 0 ? 1000 * seconds : NaN;
}

const timeSchema = z.number('Enter a time.').min(0, 'A time cannot be negative.');

const formSchema = z.object({
  cameIn: z.string().refine((text) => parseClock(text) >= 0, 'Enter a time such as 1:12:05.'),
  laneMs: timeSchema,
  stationaryMs: timeSchema,
  addedL: litresSchema.nullable(),
});

export interface StopForm {
  /** From the start of the session. */
  cameIn: string;
  laneMs: number | null;
  stationaryMs: number | null;
  addedL: number | null;
  /** Null until it is said: fuel that is added usually fills the tank. */
  isFull: boolean | null;
}

interface Setting {
  session: { startMs: number; endMs: number };
  stops: readonly PitStop[];
}

export const stopFormOf = (stop: PitStop, { session }: Setting): StopForm => ({
  cameIn: formatClock(stop.startMs - session.startMs),
  laneMs: lengthMs(stop, session.endMs),
  stationaryMs: stop.stationaryMs,
  addedL: stop.fuel?.addedL ?? null,
  isFull: stop.fuel?.isFull ?? null,
});

export const isFilled = ({ isFull, addedL }: StopForm) => isFull ?? (addedL ?? 0) > 0;

/** A new length moves the end, unless it was the start that went unseen. */
function timesOf(form: StopForm, stop: PitStop, setting: Setting) {
  const isStartRetyped = form.cameIn !== stopFormOf(stop, setting).cameIn;
  const startMs = isStartRetyped ? setting.session.startMs + parseClock(form.cameIn) : stop.startMs;
  const [{ endMs }, laneMs] = [stop, form.laneMs ?? 0];
  if (endMs === null) return { startMs, endMs };
  if (stop.accuracy === 'atLeast' && !isStartRetyped) return { startMs: endMs - laneMs, endMs };
  return { startMs, endMs: startMs + laneMs };
}

/** Only what was retyped is changed. */
export function readStopForm(form: StopForm, stop: PitStop, setting: Setting) {
  const { session, stops } = setting;
  const { startMs, endMs } = timesOf(form, stop, setting);
  // One that was timed with the logger off may lie beyond the last sample.
  const lastMs = Math.max(session.endMs, stops.find(({ id }) => id === stop.id)?.endMs ?? -Infinity);
  const clash = stops.find((other) => other.id !== stop.id && other.confirmed && overlapMs(other, { startMs, endMs }));

  const errors: Partial<Record<keyof StopForm, string>> = {};
  if (startMs > lastMs) errors.cameIn = 'The session is not that long.';
  else if (endMs !== null && endMs > lastMs) errors.laneMs = 'That runs past the end of the session.';
  else if (startMs < session.startMs) errors.laneMs = 'That goes back before the start of the session.';
  if (clash) errors.cameIn = `That overlaps the stop on lap ${clash.lapNumber}.`;
  if (endMs !== null && (form.stationaryMs ?? 0) > endMs - startMs)
    errors.stationaryMs = 'That is longer than the stop.';
  for (const { path, message } of formSchema.safeParse(form).error?.issues ?? [])
    errors[path[0] as keyof StopForm] = message;

  const fuel = form.addedL === null && !isFilled(form) ? null : { addedL: form.addedL, isFull: isFilled(form) };
  const times = { startMs, ...(endMs !== null && { endMs, stationaryMs: form.stationaryMs ?? 0 }) };
  const isLengthRetyped = lengthMs({ startMs, endMs }, lastMs) !== lengthMs(stop, lastMs);
  const said = { ...times, ...(isLengthRetyped && { accuracy: 'exact' as const }) };
  return { errors, startMs, changes: { ...pickBy(said, (value, field) => value !== stop[field]), fuel } };
}
