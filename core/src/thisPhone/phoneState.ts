import type { SourceState } from '../sources/source.ts';
import type { Obstacle } from './gpsSwitch.ts';
import type { PhoneSensors } from './sensors.ts';

export type Doing = 'off' | 'searching' | 'giving' | 'tooRough' | 'away' | 'resting' | Obstacle;

export interface PhoneState extends SourceState {
  doing: Doing;
}

const ADVICE: Partial<Record<Doing, string>> = {
  unasked: 'Allow location, so that the phone can time your laps.',
  wouldNotStart: 'Its GPS can start only while the app is in view.',
  tooRough: 'Its position is too rough to time laps. Give it a clear view of the sky, and allow precise location.',
  away: 'Its GPS records by itself only at a known track, and elsewhere when you ask.',
  resting: 'Its GPS is off after a long rest, to spare the battery.',
};

const PHASES: Partial<Record<Doing, SourceState['phase']>> = {
  giving: 'connected',
  searching: 'searching',
  tooRough: 'searching',
};

export function phoneStateOf(doing: Doing, ofSystem?: PhoneSensors['advice']): PhoneState {
  const advice = { ...ADVICE, ...ofSystem }[doing] ?? null;
  return { doing, phase: PHASES[doing] ?? 'disconnected', isLogging: false, advice };
}
