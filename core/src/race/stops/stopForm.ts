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

/** Only what was retyped is changed. */
export function readStopForm(form: StopForm, stop: PitStop, setting: Setting) {
  const { session, stops } = setting;
  const before = stopFormOf(stop, setting);
  const startMs = form.cameIn === before.cameIn ? stop.startMs : session.startMs + parseClock(form.cameIn);
  const endMs = stop.endMs === null ? null : startMs + (form.laneMs ?? 0);
  const isMoved = startMs !== stop.startMs || endMs !== stop.endMs;
  const clash = stops.find((other) => other.id !== stop.id && other.confirmed && overlapMs(other, { startMs, endMs }));

  const errors: Partial<Record<keyof StopForm, string>> = {};
  if (isMoved && startMs > session.endMs) errors.cameIn = 'The session is not that long.';
  if (clash) errors.cameIn = `That overlaps the stop on lap ${clash.lapNumber}.`;
  if (endMs !== null && (form.stationaryMs ?? 0) > endMs - startMs)
    errors.stationaryMs = 'That is longer than the stop.';
  for (const { path, message } of formSchema.safeParse(form).error?.issues ?? [])
    errors[path[0] as keyof StopForm] = message;

  const fuel = form.addedL === null && !isFilled(form) ? null : { addedL: form.addedL, isFull: isFilled(form) };
  const times = { startMs, ...(endMs !== null && { endMs, stationaryMs: form.stationaryMs ?? 0 }) };
  return { errors, startMs, changes: { ...pickBy(times, (value, field) => value !== stop[field]), fuel } };
}
